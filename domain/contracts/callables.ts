import * as z from 'zod/mini';

import { analyzeSkinRequestSchema, analyzeSkinResponseSchema } from './analyzeSkin';
import { coachReplyRequestSchema, coachReplyResponseSchema } from './coachReply';
import { rateIngredientsRequestSchema, rateIngredientsResponseSchema } from './rateIngredients';
import { recognizeLabelRequestSchema, recognizeLabelResponseSchema } from './recognizeLabel';
import { weeklyPlanRequestSchema, weeklyPlanResponseSchema } from './weeklyPlan';

export const CALLABLES = {
  analyzeSkin: { request: analyzeSkinRequestSchema, response: analyzeSkinResponseSchema },
  recognizeLabel: { request: recognizeLabelRequestSchema, response: recognizeLabelResponseSchema },
  rateIngredients: {
    request: rateIngredientsRequestSchema,
    response: rateIngredientsResponseSchema,
  },
  coachReply: { request: coachReplyRequestSchema, response: coachReplyResponseSchema },
  weeklyPlan: { request: weeklyPlanRequestSchema, response: weeklyPlanResponseSchema },
  deleteAccount: { request: z.object({}), response: z.object({}) },
};

export type CallableName = keyof typeof CALLABLES;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['response']
>;
