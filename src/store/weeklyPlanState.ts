import { PLAN_WINDOW_DAYS } from '@domain/contracts/weeklyPlan';
import type { CheckInSummary } from '@domain/progress/checkIn';
import { addDays, getWeekStart, type LocalDate } from '@domain/time/localDate';
import { applyPlanChanges } from '@domain/weeklyPlan/applyPlanChanges';

import type { Database } from './database';
import { getRoutinePlans, type Regimen } from './profileStore';
import type { WeeklyPlan } from './schemas/weeklyPlan';

/** Both routines always have the same version. */
export function getRoutineVersion(regimen: Regimen): number {
  return regimen.routines.AM.version;
}

/** Returns the stored `plan` if it holds in the week of `today`, with its effective state. */
export function getCurrentPlan(
  plan: WeeklyPlan | null,
  regimen: Regimen,
  today: LocalDate,
): WeeklyPlan | null {
  if (plan?.weekStart !== getWeekStart(today)) return null;
  if (plan.state === 'declined') return plan;
  // An acceptance counts only once the routine version has advanced. See acceptPlan.
  if (plan.routineVersion === getRoutineVersion(regimen)) return { ...plan, state: 'proposed' };
  return plan.state === 'accepted' ? plan : null;
}

/** The window excludes the days before an accepted change, so no evidence is acted on twice. */
export function getEvidenceStartDate(plan: WeeklyPlan | null, today: LocalDate): LocalDate {
  const windowStartDate = addDays(today, 1 - PLAN_WINDOW_DAYS);
  const changeDate = plan?.lastChangeDate;
  return changeDate && changeDate >= windowStartDate && changeDate <= today
    ? addDays(changeDate, 1)
    : windowStartDate;
}

/** False when one of `checkIns` was added or edited after `plan` was proposed. */
export function coversCheckIns(plan: WeeklyPlan, checkIns: readonly CheckInSummary[]): boolean {
  return checkIns.every(({ date, feelScore, tags }) =>
    plan.checkIns.some(
      (covered) =>
        covered.date === date &&
        covered.feelScore === feelScore &&
        covered.tags.join() === tags.join(),
    ),
  );
}

/**
 * Stores the answer before the new routine version. If the app is killed between the two writes,
 * `plan` is still proposed for the same version. The other order would void it, and its
 * replacement would apply the same evidence again.
 */
export async function acceptPlan(
  { weeklyPlan, profile }: Database,
  plan: WeeklyPlan,
  today: LocalDate,
): Promise<void> {
  const regimen = profile.regimen.getState();
  if (!regimen || getRoutineVersion(regimen) !== plan.routineVersion) return;
  const lastChangeDate = plan.changes.length > 0 ? today : plan.lastChangeDate;
  await weeklyPlan.update(() => ({ ...plan, state: 'accepted', lastChangeDate }));
  await profile.activatePlans(applyPlanChanges(getRoutinePlans(regimen), plan.changes));
}

export function declinePlan({ weeklyPlan }: Database, plan: WeeklyPlan): Promise<void> {
  return weeklyPlan.update(() => ({ ...plan, state: 'declined' }));
}
