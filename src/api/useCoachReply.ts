import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CallableRequest, CallableResponse } from '@domain/contracts/callables';
import { MAX_RECENT_TURN_COUNT } from '@domain/contracts/coachReply';

import { useSession } from '@/providers/session';
import type { CoachMessage } from '@/store/schemas/coachMessage';

import { CALLABLE_TIMEOUTS_MS } from './apiClient';

/** The user's data, as every coach request carries it. */
export type CoachContext = Omit<CallableRequest<'coachReply'>, 'message' | 'recentTurns'>;

/** Requests the reply to a question that follows `thread`. */
export function useCoachReply(
  context: CoachContext,
  thread: readonly CoachMessage[],
): UseMutationResult<CallableResponse<'coachReply'>, Error, CoachMessage> {
  const { api } = useSession();
  return useMutation({
    mutationFn: (question) =>
      api.call('coachReply', {
        ...context,
        message: question.text,
        recentTurns: thread
          .slice(-MAX_RECENT_TURN_COUNT)
          .map(({ role, text, topicId }) => ({ role, text, topicId })),
      }),
    // After `reset`, react-query polls a pending mutation once per gcTime, whose default here is 0.
    gcTime: CALLABLE_TIMEOUTS_MS.coachReply,
  });
}
