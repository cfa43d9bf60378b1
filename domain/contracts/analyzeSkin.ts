import * as z from 'zod/mini';

import { skinAnswersSchema } from '../profile/profile';
import { routinePlansSchema } from '../routine/routine';
import { localDateSchema } from '../time/localDate';

export const DAILY_SKIN_SCAN_LIMIT = 20;

export const SUB_SCORES = ['hydration', 'texture', 'clarity', 'evenness'] as const;
export const VISIBLE_CONCERNS = [
  'dryness',
  'oiliness',
  'acne',
  'darkSpots',
  'redness',
  'wrinkles',
] as const;
export const FACE_REGIONS = ['forehead', 'nose', 'cheeks', 'chin', 'eyeArea'] as const;
export const REJECTION_REASONS = [
  'noFace',
  'multipleFaces',
  'tooDark',
  'blurred',
  'tooFar',
  'turnedAway',
] as const;

const scoreSchema = z.pipe(
  z.number(),
  z.transform((score) => Math.min(100, Math.max(0, Math.round(score)))),
);

/** Parsing clamps each score to the range 0 to 100. */
export const skinScoresSchema = z.object({
  overall: scoreSchema,
  hydration: scoreSchema,
  texture: scoreSchema,
  clarity: scoreSchema,
  evenness: scoreSchema,
});

export const visibleConcernSchema = z.object({
  type: z.enum(VISIBLE_CONCERNS),
  severity: z.int().check(z.gte(0), z.lte(3)),
  regions: z.array(z.enum(FACE_REGIONS)).check(z.maxLength(FACE_REGIONS.length)),
});

const visibleConcernsSchema = z
  .array(visibleConcernSchema)
  .check(z.maxLength(VISIBLE_CONCERNS.length));

export const skinAnalysisSchema = z.extend(skinScoresSchema, {
  concerns: visibleConcernsSchema,
  recommendations: z.array(z.string()),
});

/** A finished scan as the coach and the weekly plan receive it. */
export const scanSummarySchema = z.extend(skinScoresSchema, {
  date: localDateSchema,
  concerns: visibleConcernsSchema,
});

export const analyzeSkinRequestSchema = z.object({
  photoRef: z.string().check(z.maxLength(300)),
  profile: skinAnswersSchema,
  /** The active routines. Without them, recommendations refer to the routines of `profile`. */
  routines: z.optional(routinePlansSchema),
});

export const analyzeSkinResponseSchema = z.discriminatedUnion('status', [
  z.extend(skinAnalysisSchema, { status: z.literal('done') }),
  z.object({ status: z.literal('rejected'), reason: z.enum(REJECTION_REASONS) }),
]);

export type SubScore = (typeof SUB_SCORES)[number];
export type FaceRegion = (typeof FACE_REGIONS)[number];
export type RejectionReason = (typeof REJECTION_REASONS)[number];
export type SkinScores = z.infer<typeof skinScoresSchema>;
export type VisibleConcern = z.infer<typeof visibleConcernSchema>;
export type SkinAnalysis = z.infer<typeof skinAnalysisSchema>;
export type ScanSummary = z.infer<typeof scanSummarySchema>;

/**
 * The largest change of each score between two scans that is reported as "about the same".
 * It covers 95% of the differences between two photos of one person (docs/skin-scan.md).
 */
export const SCORE_NOISE: SkinScores = {
  overall: 5,
  hydration: 8,
  texture: 6,
  clarity: 6,
  evenness: 7,
};
