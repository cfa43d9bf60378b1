import * as z from 'zod/mini';

import { countCharacters } from '../text/phrases';
import { localDateSchema } from '../time/localDate';

export const CHECK_IN_TAGS = ['tight', 'oily', 'itchy', 'breakout', 'calm'] as const;
export const MAX_NOTE_LENGTH = 500;

/** The word for each feel score, from 1 at index 0 to 5 at index 4. */
export const FEEL_LABELS = ['Rough', 'Not great', 'Okay', 'Good', 'Great'] as const;

/** A check-in without its note, which is never sent to the server. */
export const checkInSummarySchema = z.object({
  date: localDateSchema,
  feelScore: z.int().check(z.gte(1), z.lte(5)),
  tags: z.array(z.enum(CHECK_IN_TAGS)).check(z.maxLength(CHECK_IN_TAGS.length)),
});

export const checkInSchema = z.extend(checkInSummarySchema, {
  id: z.string(),
  note: z.string().check(z.refine((note) => countCharacters(note) <= MAX_NOTE_LENGTH)),
});

export type CheckInTag = (typeof CHECK_IN_TAGS)[number];
export type CheckInSummary = z.infer<typeof checkInSummarySchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
