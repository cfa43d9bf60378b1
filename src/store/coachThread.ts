import type { CallableResponse } from '@domain/contracts/callables';
import { getRoutineDate, toIsoString } from '@domain/time/zonedTime';

import type { Database } from './database';
import { THREAD_PARTITION_ID, type CoachMessage } from './schemas/coachMessage';
import type { StoreServices } from './storeServices';

/** An even number, so that a question and its reply leave the thread together. */
export const MAX_THREAD_LENGTH = 200;

type MessageServices = Pick<StoreServices, 'clock' | 'system'>;

export function createReplyMessage(
  { clock, system }: MessageServices,
  reply: CallableResponse<'coachReply'>,
): CoachMessage {
  const now = clock.getNow();
  return {
    ...reply,
    id: system.createId(),
    role: 'coach',
    createdAt: toIsoString(now),
    date: getRoutineDate(now),
  };
}

export function createQuestionMessage(services: MessageServices, text: string): CoachMessage {
  return {
    ...createReplyMessage(services, {
      text,
      topicId: null,
      escalationLevel: 'none',
      suggestions: [],
    }),
    role: 'user',
  };
}

/** Appends the `newMessages` that `thread` lacks, and keeps the last MAX_THREAD_LENGTH. */
export function mergeMessages(
  thread: readonly CoachMessage[],
  newMessages: readonly CoachMessage[],
): CoachMessage[] {
  const existingIds = new Set(thread.map(({ id }) => id));
  const missingMessages = newMessages.filter(({ id }) => !existingIds.has(id));
  return [...thread, ...missingMessages].slice(-MAX_THREAD_LENGTH);
}

export function saveMessages(
  { coachMessages }: Database,
  messages: readonly CoachMessage[],
): Promise<void> {
  return coachMessages.update(THREAD_PARTITION_ID, (thread) => mergeMessages(thread, messages));
}

export function removeThread({ coachMessages }: Database): Promise<void> {
  return coachMessages.update(THREAD_PARTITION_ID, () => []);
}
