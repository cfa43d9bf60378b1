import { needsGentleCare } from '../profile/profile';
import { ACTIVES, canIrritate, isStrongActive, type ActiveId } from '../routine/actives';
import { getRankedConcerns } from '../routine/concerns';
import { listCandidateActives } from '../routine/eligibility';
import { createTreatmentStep } from '../routine/planRoutines';
import type { Period } from '../routine/routine';
import type { Proposal } from './planChanges';
import { isUsedConsistently, type Treatment, type Week } from './week';

const MIN_DAYS_FOR_DOUBLE_DECREASE = 5;

export function proposeFrequency(
  treatment: Treatment,
  daysPerWeek: number,
  reason: string,
): Proposal {
  const after = { ...createTreatmentStep(treatment.activeId), daysPerWeek };
  return { period: treatment.period, stepType: 'treatment', after, reason };
}

function proposeActive(period: Period, activeId: ActiveId, reason: string): Proposal {
  return { period, stepType: 'treatment', after: createTreatmentStep(activeId), reason };
}

/** Returns no proposal when `treatment` is already at one day a week. */
export function proposeDecrease(treatment: Treatment, reason: string): Proposal[] {
  const { daysPerWeek } = treatment;
  const decrement = daysPerWeek >= MIN_DAYS_FOR_DOUBLE_DECREASE ? 2 : 1;
  return daysPerWeek > 1 ? [proposeFrequency(treatment, daysPerWeek - decrement, reason)] : [];
}

export function isBelowMaximum({ activeId, daysPerWeek }: Treatment): boolean {
  return daysPerWeek < ACTIVES[activeId].maximumDaysPerWeek;
}

/** Returns no proposal unless the user kept to the current frequency and it may still increase. */
export function proposeIncrease(week: Week, treatment: Treatment, reason: string): Proposal[] {
  const { activeId, daysPerWeek } = treatment;
  if (!isBelowMaximum(treatment) || !isUsedConsistently(treatment)) return [];
  if (isStrongActive(activeId) && needsGentleCare(week.answers)) return [];
  const increment = canIrritate(activeId) ? 1 : 2;
  const nextDaysPerWeek = Math.min(daysPerWeek + increment, ACTIVES[activeId].maximumDaysPerWeek);
  return [proposeFrequency(treatment, nextDaysPerWeek, reason)];
}

function hasActive(week: Week, activeId: ActiveId): boolean {
  return week.treatments.some((treatment) => treatment.activeId === activeId);
}

/** Proposes the best less irritating active for the user's concerns, or else a hydrating serum. */
export function proposeGentlerActive(week: Week, treatment: Treatment, reason: string): Proposal {
  const gentlerId = listCandidateActives(week.answers, treatment.period).find(
    (activeId) =>
      ACTIVES[activeId].irritationLevel < ACTIVES[treatment.activeId].irritationLevel &&
      !hasActive(week, activeId),
  );
  return proposeActive(treatment.period, gentlerId ?? 'hyaluronicAcid', reason);
}

/**
 * True when swapping `treatment` for `activeId` leaves the leading concern and each of the week's
 * signals as well covered as before. An active that the user builds up gradually is never replaced
 * this way, because it needs months to show a result.
 */
function isReplaceable(week: Week, treatment: Treatment, activeId: ActiveId): boolean {
  if (canIrritate(treatment.activeId)) return false;
  const otherIds = week.treatments
    .filter((other) => other !== treatment)
    .map((other) => other.activeId);
  const coveredConcerns = [activeId, ...otherIds].flatMap((id) => ACTIVES[id].helpsWith);
  const requiredConcerns = [
    getRankedConcerns(week.answers)[0],
    ...week.signals.map(({ kind }) => kind),
  ];
  return ACTIVES[treatment.activeId].helpsWith.every(
    (concern) => !requiredConcerns.includes(concern) || coveredConcerns.includes(concern),
  );
}

/** Proposes gentle `activeId` for a period without a treatment, then instead of the mildest one. */
export function proposeNewActive(week: Week, activeId: ActiveId, reason: string): Proposal[] {
  const { periods } = ACTIVES[activeId];
  const vacantPeriods = periods.filter(
    (period) => !week.treatments.some((treatment) => treatment.period === period),
  );
  const replaceablePeriods = week.treatments
    .filter((treatment) => !hasActive(week, activeId) && isReplaceable(week, treatment, activeId))
    .map(({ period }) => period)
    .filter((period) => periods.includes(period))
    .reverse();
  return [...vacantPeriods, ...replaceablePeriods].map((period) =>
    proposeActive(period, activeId, reason),
  );
}
