import { ACTIVES, isStrongActive } from '../routine/actives';
import { formatFrequency } from '../routine/frequency';
import { PERIODS, type RoutinePlans } from '../routine/routine';
import { findStep } from '../routine/routineDiff';
import type { LocalDate } from '../time/localDate';
import type { Progress } from './progress';

const MIN_LAPSE_MISSED_DAYS = 3;
const MIN_LAPSE_STREAK = 3;
/** After a gap this long, the skin may have lost its tolerance of a strong active. */
const LONG_GAP_MISSED_DAYS = 14;

type Lapse = Pick<Progress, 'missedDayCount' | 'latestStreak' | 'lastActiveDate'>;

export function isLapsed({ missedDayCount, latestStreak }: Lapse): boolean {
  const hasStreakEnded = missedDayCount > 0 && latestStreak >= MIN_LAPSE_STREAK;
  return hasStreakEnded || missedDayCount >= MIN_LAPSE_MISSED_DAYS;
}

/** A lapse is identified by its `lastActiveDate`, and shows Comeback once. */
export function isComebackDue(lapse: Lapse, acknowledgedLapseDate: LocalDate | null): boolean {
  return isLapsed(lapse) && lapse.lastActiveDate !== acknowledgedLapseDate;
}

/** Returns how to restart the strong active of `plans`, or null when no care is needed. */
export function getRestartAdvice(plans: RoutinePlans, missedDayCount: number): string | null {
  if (missedDayCount < LONG_GAP_MISSED_DAYS) return null;
  for (const period of PERIODS) {
    const step = findStep(plans[period], 'treatment');
    if (!step?.activeIngredientId || !isStrongActive(step.activeIngredientId)) continue;
    const { name, startingDaysPerWeek } = ACTIVES[step.activeIngredientId];
    const frequency = formatFrequency(Math.min(step.daysPerWeek, startingDaysPerWeek), period);
    return `Your skin has had a break from ${name}. Keep it to ${frequency} for the first two weeks, and skip it if it stings.`;
  }
  return null;
}
