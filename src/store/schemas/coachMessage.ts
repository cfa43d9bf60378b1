import * as z from 'zod/mini';

import { ESCALATION_LEVELS } from '@domain/contracts/coachReply';
import { localDateSchema } from '@domain/time/localDate';

/** The whole thread is one partition, which is read when the Coach tab opens. */
export const THREAD_PARTITION_ID = 'thread';

export const coachMessageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'coach']),
  text: z.string(),
  createdAt: z.iso.datetime(),
  date: localDateSchema,
  topicId: z.nullable(z.string()),
  escalationLevel: z.enum(ESCALATION_LEVELS),
  suggestions: z.array(z.string()),
});

export type CoachMessage = z.infer<typeof coachMessageSchema>;
