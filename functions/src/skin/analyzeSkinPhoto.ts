import type { CallableResponse } from '@domain/contracts/callables';
import type { SkinAnswers } from '@domain/profile/profile';
import { planRoutines } from '@domain/routine/planRoutines';
import type { RoutinePlans } from '@domain/routine/routine';

import { findConcerns } from './concerns';
import { measurePhoto } from './measurePhoto';
import { createRecommendations } from './recommendations';
import { computeScores } from './scores';

/**
 * Scores and concerns depend on `image` alone; `context` only shapes the recommendations.
 * Throws `invalidInput` when `image` is corrupt or exceeds a size limit.
 */
export async function analyzeSkinPhoto(
  image: Buffer,
  context: { profile: SkinAnswers; routines?: RoutinePlans },
): Promise<CallableResponse<'analyzeSkin'>> {
  const measurement = await measurePhoto(image);
  if (measurement.status === 'rejected') return measurement;

  const { profile, routines = planRoutines(profile) } = context;
  const concerns = findConcerns(measurement.regions);
  return {
    status: 'done',
    ...computeScores(measurement.contrasts),
    concerns,
    recommendations: createRecommendations(concerns, profile, routines),
  };
}
