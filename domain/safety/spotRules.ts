import type { SymptomReport } from './symptomReport';

function hasNailPigment({ has, hasNear }: SymptomReport): boolean {
  return has('nailStreak') || (hasNear('nail', 10, 'darkness') && has('line', 'lesion'));
}

export function hasSuspiciousMole(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  if (hasNailPigment(report)) return true;
  if (hasNear('generalQuestion', 4, 'mole')) return false;
  if (has('skinCancer') && !has('generalQuestion') && has('mole', 'singleSpot', 'sore', 'worry'))
    return true;
  return (
    hasNear('mole', 20, 'change', 'irregular', 'bleeding', 'itching', 'pain') ||
    hasNear('mole', 10, 'unusual', 'moleSign', 'concern', 'referral') ||
    hasNear('mole', 8, 'outline') ||
    (has('mole') && has('transition') && has('colour', 'outline', 'scaling', 'brokenSkin'))
  );
}

/** A break or rough area in the skin that lasts or recurs. */
function hasUnhealedLesion({ has, hasNear }: SymptomReport): boolean {
  if (has('fewDays') && !has('weeksOrLonger')) return false;
  if (hasNear('notHealing', 14, 'singleSpot', 'sore', 'lesion', 'weeksOrLonger')) return true;
  if (has('pimple') && has('notHealing') && has('bleeding', 'longDuration')) return true;
  if (hasNear('sore', 12, 'persistent') || hasNear('roughPatch', 14, 'persistent', 'recurrence'))
    return true;
  if (has('lastingSpot')) return true;
  if (has('oneLesion') && has('longDuration') && has('unresolved', 'treatmentFailed')) return true;
  return hasNear('lesion', 12, 'scaling', 'brokenSkin') && has('weeksOrLonger', 'recurrence');
}

function hasUnexplainedBleeding({ has, hasNear }: SymptomReport): boolean {
  const isExplained = has('picking', 'shaving');
  if (hasNear('sore', 8, 'bleeding') && !isExplained) return true;
  if (has('pimple')) return has('bleeding') && has('persistent') && !isExplained;
  if (hasNear('singleSpot', 12, 'bleeding') && has('persistent')) return true;
  return hasNear('bleeding', 12, 'singleSpot', 'lesion') && !isExplained;
}

function hasChangingLesion({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('singleSpot', 14, 'irregular') || hasNear('singleSpot', 3, 'pearly')) return true;
  if (has('pimple')) return false;
  return (
    hasNear('singleSpot', 12, 'growth') ||
    hasNear('lump', 12, 'persistent', 'weeksOrLonger', 'growth') ||
    (hasNear('lump', 3, 'firmness') && has('transition')) ||
    hasNear('singleSpot', 6, 'referral') ||
    (hasNear('singleSpot', 12, 'darkness') && has('novelty', 'spreading')) ||
    (hasNear('singleSpot', 2, 'pigmented') && hasNear('singleSpot', 3, 'unusual'))
  );
}

export function hasSuspiciousSpot(report: SymptomReport): boolean {
  return (
    report.has('abnormalGrowth') ||
    hasUnhealedLesion(report) ||
    hasUnexplainedBleeding(report) ||
    hasChangingLesion(report)
  );
}
