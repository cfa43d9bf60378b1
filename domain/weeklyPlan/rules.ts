import { isClogProne } from '../profile/profile';
import { ACTIVES, canIrritate, type ActiveId } from '../routine/actives';
import { createCoreStep } from '../routine/planRoutines';
import { findStep } from '../routine/routineDiff';
import { formatCount } from '../text/phrases';
import type { Proposal } from './planChanges';
import {
  isBelowMaximum,
  proposeDecrease,
  proposeFrequency,
  proposeGentlerActive,
  proposeIncrease,
  proposeNewActive,
} from './proposals';
import type { Signal, SignalKind } from './signals';
import { hasSignal, isAlwaysSkipped, isOftenSkipped, type Treatment, type Week } from './week';

const MIN_DAYS_AFTER_SKIPPING = 2;

type ConcernKind = Exclude<SignalKind, 'irritation' | 'dryness'>;

/** The gentle active that answers each signal, and the clause that says why. */
const REMEDIES: Record<ConcernKind, { activeId: ActiveId; benefit: string }> = {
  acne: { activeId: 'azelaicAcid', benefit: 'azelaic acid helps keep pores clear' },
  oiliness: { activeId: 'niacinamide', benefit: 'niacinamide may reduce oil' },
  texture: { activeId: 'polyhydroxyAcid', benefit: 'this is the mildest way to smooth skin' },
  darkSpots: { activeId: 'niacinamide', benefit: 'niacinamide helps even out tone' },
};

function getActiveName({ activeId }: Treatment): string {
  return ACTIVES[activeId].name;
}

function hasMorningCleanser(week: Week): boolean {
  return findStep(week.plans.AM, 'cleanser') !== null;
}

function respondToIrritation(week: Week, evidence: string): Proposal[] {
  const cause = week.treatments.find(
    (treatment) => ACTIVES[treatment.activeId].irritationLevel > 0 && !isAlwaysSkipped(treatment),
  );
  if (!cause) return [];
  return [
    ...proposeDecrease(cause, `${evidence}, and this is the step most likely to irritate.`),
    proposeGentlerActive(
      week,
      cause,
      `${evidence}, even with ${getActiveName(cause)} down to once a week.`,
    ),
  ];
}

function respondToDryness(week: Week, evidence: string): Proposal[] {
  const dryingTreatments = week.treatments.filter(
    (treatment) => canIrritate(treatment.activeId) && !isAlwaysSkipped(treatment),
  );
  const decreaseDrying = (treatment: Treatment): Proposal[] =>
    proposeDecrease(treatment, `${evidence}, and ${getActiveName(treatment)} can be drying.`);
  const hydrationReason = `${evidence}, and a hydrating serum helps skin hold water.`;
  const canDropCleanser =
    hasMorningCleanser(week) && !isClogProne(week.answers) && !hasSignal(week, 'acne', 'oiliness');
  const cleanserRemoval: Proposal = {
    period: 'AM',
    stepType: 'cleanser',
    after: null,
    reason: `${evidence}, and washing once a day leaves more of your skin’s own oil.`,
  };
  return [
    ...dryingTreatments
      .filter(({ activeId, daysPerWeek }) => daysPerWeek > ACTIVES[activeId].startingDaysPerWeek)
      .flatMap(decreaseDrying),
    ...week.treatments
      .filter(({ activeId }) => activeId === 'hyaluronicAcid')
      .flatMap((treatment) => proposeIncrease(week, treatment, hydrationReason)),
    ...proposeNewActive(week, 'hyaluronicAcid', hydrationReason),
    ...dryingTreatments.flatMap(decreaseDrying),
    ...(canDropCleanser ? [cleanserRemoval] : []),
  ];
}

function respondToConcern(week: Week, kind: ConcernKind, evidence: string): Proposal[] {
  // Irritated skin gets nothing extra until it has settled.
  if (hasSignal(week, 'irritation')) return [];
  if ((kind === 'acne' || kind === 'oiliness') && !hasMorningCleanser(week)) {
    const reason = `${evidence}, and a morning wash clears the night’s oil.`;
    return [{ period: 'AM', stepType: 'cleanser', after: createCoreStep('cleanser'), reason }];
  }

  const isTolerated = (activeId: ActiveId): boolean =>
    !canIrritate(activeId) || !hasSignal(week, 'dryness');
  const matchingTreatments = week.treatments.filter(({ activeId }) =>
    ACTIVES[activeId].helpsWith.includes(kind),
  );
  if (matchingTreatments.some(isBelowMaximum)) {
    return matchingTreatments
      .filter(({ activeId }) => isTolerated(activeId))
      .flatMap((treatment) =>
        proposeIncrease(week, treatment, `${evidence}, and you’re tolerating this treatment well.`),
      );
  }

  const { activeId, benefit } = REMEDIES[kind];
  const isAlreadyUsed = matchingTreatments.some((treatment) => treatment.activeId === activeId);
  if (isAlreadyUsed || !isTolerated(activeId) || matchingTreatments.some(isOftenSkipped)) return [];
  return proposeNewActive(week, activeId, `${evidence}, and ${benefit}.`);
}

function respondToSignal(week: Week, { kind, evidence }: Signal): Proposal[] {
  if (kind === 'irritation') return respondToIrritation(week, evidence);
  if (kind === 'dryness') return respondToDryness(week, evidence);
  return respondToConcern(week, kind, evidence);
}

function respondToSkipping(week: Week, treatment: Treatment): Proposal[] {
  const { period, activeId, daysPerWeek, doneCount, skippedCount } = treatment;
  const evidence = `You skipped it ${skippedCount} times out of ${doneCount + skippedCount}`;
  const achievableDays = Math.max(doneCount, MIN_DAYS_AFTER_SKIPPING);
  if (achievableDays < daysPerWeek) {
    const reason = `${evidence}, and a schedule you can keep does more good.`;
    return [proposeFrequency(treatment, achievableDays, reason)];
  }
  if (doneCount > 0) return [];
  if (period === 'AM') {
    const reason = `${evidence}, and a shorter morning is easier to keep up.`;
    return [{ period, stepType: 'treatment', after: null, reason }];
  }
  if (!canIrritate(activeId)) return [];
  return [
    proposeGentlerActive(week, treatment, `${evidence}, so something milder may suit you better.`),
  ];
}

function respondToCalm(week: Week): Proposal[] {
  if (!week.calmEvidence) return [];
  return week.treatments.flatMap((treatment) => {
    const usage = `used ${getActiveName(treatment)} ${formatCount(treatment.doneCount, 'time')}`;
    return proposeIncrease(week, treatment, `${week.calmEvidence}, and you ${usage}.`);
  });
}

/**
 * Returns one list of alternative proposals for each piece of evidence. The lists are ordered by
 * urgency, and the proposals of a list by preference. No proposal introduces a strong active.
 */
export function listProposalGroups(week: Week): Proposal[][] {
  return [
    ...week.signals.map((signal) => respondToSignal(week, signal)),
    ...week.treatments
      .filter(isOftenSkipped)
      .map((treatment) => respondToSkipping(week, treatment)),
    respondToCalm(week),
  ];
}
