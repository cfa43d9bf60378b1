import type { CallableRequest } from '@domain/contracts/callables';
import { coachReplyRequestSchema } from '@domain/contracts/coachReply';
import type { SkinAnswers } from '@domain/profile/profile';
import { planRoutines } from '@domain/routine/planRoutines';

/** Returns the validated request of a user who has the routines of `profile` and no history. */
export function createRequest(
  message: string,
  profile: SkinAnswers,
): CallableRequest<'coachReply'> {
  return coachReplyRequestSchema.parse({
    message,
    recentTurns: [],
    // Without scans or check-ins, no reply depends on the date.
    today: '2026-01-01',
    profile,
    routines: planRoutines(profile),
    scans: [],
    checkIns: [],
    progress: { currentStreak: 0, longestStreak: 0, xp: 0, level: 1 },
  });
}
