import { getAccessStatus } from '@domain/entitlement/access';
import { getCompletionFraction } from '@domain/progress/dailyRoutine';
import { getProgress } from '@domain/progress/progress';
import type { Period } from '@domain/routine/routine';
import { getMonth } from '@domain/time/localDate';
import { getRoutineDate, type ZonedTime } from '@domain/time/zonedTime';
import { createSnapshot, type Snapshot } from '@domain/widgets/snapshot';

import type { Session } from '@/providers/session';

/** Keeps an open routine whose required steps are all done from looking complete. */
const MAX_OPEN_FRACTION = 0.99;

/** Reads from memory only. Returns null while there is no profile. */
export function readSnapshot({ database, entitlements }: Session, now: ZonedTime): Snapshot | null {
  const { profile, activity, travelLog } = database;
  const routines = profile.regimen.getState()?.routines;
  if (!routines) return null;

  const date = getRoutineDate(now);
  const isPro = getAccessStatus(entitlements.lastKnown.getState(), now.epochMs) === 'pro';
  const logs = activity.routineLogs.state.getState().partitions[getMonth(date)] ?? [];
  const getFraction = (period: Period): number => {
    const log = logs.find((candidate) => candidate.date === date && candidate.period === period);
    const fraction = getCompletionFraction(log, { routine: routines[period], date, isPro });
    return log?.status === 'complete' ? 1 : Math.min(fraction, MAX_OPEN_FRACTION);
  };
  const { excusedDates } = travelLog.state.getState();
  const progress = getProgress(activity.summaries.getState(), excusedDates, date);
  return createSnapshot(date, { AM: getFraction('AM'), PM: getFraction('PM') }, progress);
}
