import { selectPicks } from '@domain/catalog/selectPicks';
import { ACTIVES, type ActiveId } from '@domain/routine/actives';
import { formatFrequency } from '@domain/routine/frequency';
import {
  PERIOD_LABELS,
  PERIODS,
  type Period,
  type RoutinePlans,
  type StepPlan,
} from '@domain/routine/routine';
import { capitalizeText, formatList } from '@domain/text/phrases';

import type { CoachRequest } from './question';

export function getPeriodName(period: Period): string {
  return PERIOD_LABELS[period].toLowerCase();
}

export function getStepName(step: StepPlan): string {
  return step.activeIngredientId ? ACTIVES[step.activeIngredientId].name : step.stepType;
}

export function listRoutineActives(routines: RoutinePlans): ActiveId[] {
  const activeIds = [...routines.AM, ...routines.PM].map((step) => step.activeIngredientId);
  return [...new Set(activeIds)].filter((activeId) => activeId !== null);
}

export function describeAbsence(name: string): string {
  const verb = name === ACTIVES.peptides.name ? "aren't" : "isn't";
  return `${capitalizeText(name)} ${verb} in your routine.`;
}

export function formatActiveNames(activeIds: readonly ActiveId[]): string {
  return formatList(activeIds.map((activeId) => ACTIVES[activeId].name));
}

/** Formats when `routines` use `activeId`, as in "every morning and 3 nights a week". */
export function formatSchedule(routines: RoutinePlans, activeId: ActiveId): string {
  return formatList(
    PERIODS.flatMap((period) =>
      routines[period]
        .filter((step) => step.activeIngredientId === activeId)
        .map((step) => formatFrequency(step.daysPerWeek, period).toLowerCase()),
    ),
  );
}

/** Formats `activeIds` with their schedules, as in "niacinamide every morning". */
export function formatScheduledActives(
  routines: RoutinePlans,
  activeIds: readonly ActiveId[],
): string {
  return formatList(
    activeIds.map((activeId) => `${ACTIVES[activeId].name} ${formatSchedule(routines, activeId)}`),
  );
}

/** Formats the first pick of the first step that satisfies `isMatch`, or returns null. */
export function formatPick(
  request: CoachRequest,
  isMatch: (step: StepPlan) => boolean,
): string | null {
  const step = [...request.routines.AM, ...request.routines.PM].find(isMatch);
  const pick = step && selectPicks(request.profile, step, step.stepType)[0];
  return pick ? `${pick.brand} ${pick.name} (about $${Math.round(pick.approxPrice)})` : null;
}
