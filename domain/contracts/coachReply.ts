import * as z from 'zod/mini';

import { skinAnswersSchema } from '../profile/profile';
import { checkInSummarySchema } from '../progress/checkIn';
import { routinePlansSchema } from '../routine/routine';
import { countCharacters } from '../text/phrases';
import { localDateSchema } from '../time/localDate';
import { scanSummarySchema } from './analyzeSkin';

export const MAX_MESSAGE_LENGTH = 1000;
export const DAILY_MESSAGE_LIMIT = 50;
export const MAX_RECENT_TURN_COUNT = 6;
export const MAX_CONTEXT_SCAN_COUNT = 2;
export const MAX_CONTEXT_CHECK_IN_COUNT = 14;

export const ESCALATION_LEVELS = ['none', 'dermatologist', 'urgent'] as const;

const messageSchema = z.string().check(
  z.refine((message) => message.trim() !== '', 'message must not be blank'),
  z.refine(
    (message) => countCharacters(message) <= MAX_MESSAGE_LENGTH,
    `message must have at most ${MAX_MESSAGE_LENGTH} characters`,
  ),
);

const turnSchema = z.object({
  role: z.enum(['user', 'coach']),
  text: z.string().check(z.maxLength(2 * MAX_MESSAGE_LENGTH)),
  topicId: z.nullable(z.string().check(z.maxLength(100))),
});

/** Every list is ordered from oldest to newest. */
export const coachReplyRequestSchema = z.object({
  message: messageSchema,
  recentTurns: z.array(turnSchema).check(z.maxLength(MAX_RECENT_TURN_COUNT)),
  today: localDateSchema,
  profile: skinAnswersSchema,
  routines: routinePlansSchema,
  scans: z.array(scanSummarySchema).check(z.maxLength(MAX_CONTEXT_SCAN_COUNT)),
  checkIns: z.array(checkInSummarySchema).check(z.maxLength(MAX_CONTEXT_CHECK_IN_COUNT)),
  progress: z.object({
    currentStreak: z.int(),
    longestStreak: z.int(),
    xp: z.int(),
    level: z.int(),
  }),
});

export const coachReplyResponseSchema = z.object({
  text: z.string().check(z.minLength(1)),
  topicId: z.nullable(z.string()),
  escalationLevel: z.enum(ESCALATION_LEVELS),
  /** Follow-up questions, each worded as a message that the user can send. */
  suggestions: z.array(z.string()),
});
