import type { RoutineLog } from '@domain/progress/routineLog';
import { PERIODS, type Period, type RoutinePlans, type StepType } from '@domain/routine/routine';
import { listDates } from '@domain/time/localDate';

export const WEEK_DATES = listDates('2027-01-04', 7);

/** Returns the logs of a week in which each step is scheduled on its first `daysPerWeek` days. */
export function createWeekLogs(
  plans: RoutinePlans,
  isSkipped: (period: Period, stepType: StepType, dayIndex: number) => boolean,
): RoutineLog[] {
  return WEEK_DATES.flatMap((date, dayIndex) =>
    PERIODS.map((period) => ({
      date,
      period,
      routineId: period,
      status: 'complete',
      completedAt: null,
      steps: plans[period]
        .filter((step) => dayIndex < step.daysPerWeek)
        .map(({ stepType, activeIngredientId }) => ({
          stepType,
          activeIngredientId,
          status: isSkipped(period, stepType, dayIndex) ? 'skipped' : 'done',
        })),
    })),
  );
}
