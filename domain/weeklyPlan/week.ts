import type { CallableRequest } from '../contracts/callables';
import type { SkinAnswers } from '../profile/profile';
import type { RoutineLog } from '../progress/routineLog';
import { ACTIVES, type ActiveId } from '../routine/actives';
import { PERIODS, type Period, type RoutinePlans, type StepPlan } from '../routine/routine';
import { findStep } from '../routine/routineDiff';
import { detectCalmWeek, detectSignals, type Signal, type SignalKind } from './signals';

const MIN_SKIPPED_COUNT = 2;
const MIN_CONSISTENT_SHARE = 2 / 3;

export interface StepUsage {
  doneCount: number;
  skippedCount: number;
}

export interface Treatment extends StepUsage {
  period: Period;
  activeId: ActiveId;
  daysPerWeek: number;
}

/** What the rules know about the last 7 days. */
export interface Week {
  answers: SkinAnswers;
  plans: RoutinePlans;
  signals: Signal[];
  /** Null unless the week was calm and has no signal. */
  calmEvidence: string | null;
  /** The treatments of both periods, most irritating first. */
  treatments: Treatment[];
  sunscreenUsage: StepUsage;
}

function countUsage(
  logs: RoutineLog[],
  period: Period,
  step: Pick<StepPlan, 'stepType' | 'activeIngredientId'>,
): StepUsage {
  const stepLogs = logs
    .filter((log) => log.period === period)
    .flatMap((log) => log.steps)
    .filter(
      ({ stepType, activeIngredientId }) =>
        stepType === step.stepType && activeIngredientId === step.activeIngredientId,
    );
  const doneCount = stepLogs.filter(({ status }) => status === 'done').length;
  return { doneCount, skippedCount: stepLogs.length - doneCount };
}

function listTreatments(plans: RoutinePlans, logs: RoutineLog[]): Treatment[] {
  return PERIODS.flatMap((period) => {
    const step = findStep(plans[period], 'treatment');
    if (!step?.activeIngredientId) return [];
    const { activeIngredientId: activeId, daysPerWeek } = step;
    return [{ period, activeId, daysPerWeek, ...countUsage(logs, period, step) }];
  }).sort(
    (first, second) =>
      ACTIVES[second.activeId].irritationLevel - ACTIVES[first.activeId].irritationLevel,
  );
}

export function analyzeWeek(request: CallableRequest<'weeklyPlan'>): Week {
  const { profile, routines, logs, checkIns, scans } = request;
  const signals = detectSignals(checkIns, scans);
  return {
    answers: profile,
    plans: routines,
    signals,
    calmEvidence: signals.length === 0 ? detectCalmWeek(checkIns) : null,
    treatments: listTreatments(routines, logs),
    sunscreenUsage: countUsage(logs, 'AM', { stepType: 'sunscreen', activeIngredientId: null }),
  };
}

export function hasSignal(week: Week, ...kinds: SignalKind[]): boolean {
  return week.signals.some(({ kind }) => kinds.includes(kind));
}

export function isOftenSkipped({ doneCount, skippedCount }: StepUsage): boolean {
  return skippedCount >= MIN_SKIPPED_COUNT && skippedCount > doneCount;
}

/** False without any log, because the user may have applied the treatment without logging it. */
export function isAlwaysSkipped({ doneCount, skippedCount }: StepUsage): boolean {
  return doneCount === 0 && skippedCount > 0;
}

export function isUsedConsistently({ doneCount, daysPerWeek }: Treatment): boolean {
  return doneCount >= daysPerWeek * MIN_CONSISTENT_SHARE;
}
