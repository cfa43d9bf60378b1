import type { RedFlagRule } from './redFlags';
import type { SymptomReport } from './symptomReport';

function hasSuspiciousMole({ has, hasNear }: SymptomReport): boolean {
  if (has('nailStreak')) return true;
  if (hasNear('generalQuestion', 4, 'mole')) return false;
  if (has('skinCancer') && !has('generalQuestion') && has('mole', 'singleSpot', 'sore', 'worry'))
    return true;
  if (hasNear('mole', 20, 'change', 'irregular', 'bleeding', 'itching', 'pain')) return true;
  return hasNear('mole', 6, 'unusual', 'moleSign');
}

function hasSuspiciousSpot({ has, hasNear }: SymptomReport): boolean {
  if (has('abnormalGrowth')) return true;
  if (hasNear('singleSpot', 14, 'irregular') || hasNear('singleSpot', 3, 'pearly')) return true;
  if (hasNear('singleSpot', 12, 'notHealing') || hasNear('sore', 14, 'notHealing')) return true;
  if (has('pimple') && has('notHealing') && has('bleeding', 'longDuration')) return true;
  if (hasNear('sore', 12, 'persistent') || hasNear('roughPatch', 14, 'persistent')) return true;
  if (has('lastingSpot') || (hasNear('sore', 8, 'bleeding') && !has('picking', 'shaving')))
    return true;
  if (has('pimple')) return has('bleeding') && has('persistent') && !has('picking', 'shaving');
  if (hasNear('singleSpot', 12, 'bleeding') && (!has('picking', 'shaving') || has('persistent')))
    return true;
  if (hasNear('singleSpot', 12, 'growth') || hasNear('lump', 12, 'persistent')) return true;
  return hasNear('singleSpot', 2, 'pigmented') && hasNear('singleSpot', 3, 'unusual');
}

function hasInfectionSigns({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('generalQuestion', 4, 'infection', 'pus')) return false;
  if (has('infection') || (hasNear('cyst', 10, 'drainage') && has('bodySite'))) return true;
  if (hasNear('contagiousCondition', 8, 'spreading', 'persistent')) return true;
  const isOrdinaryPimple =
    hasNear('pus', 8, 'pimple', 'picking') && !has('pain', 'spreading', 'persistent');
  return has('pus') && !isOrdinaryPimple;
}

function hasSevereAcne({ has, hasNear }: SymptomReport): boolean {
  if (has('deepAcne')) return !hasNear('generalQuestion', 4, 'deepAcne');
  if (has('treatment') && has('treatmentFailed') && has('longDuration')) return true;
  if (!has('acne')) return false;
  return (
    hasNear('acne', 12, 'activeScarring') ||
    (has('treatmentFailed') && has('longDuration', 'pain', 'medicine')) ||
    (hasNear('acne', 6, 'pain') && has('persistent', 'bleeding', 'sleepLoss'))
  );
}

function hasPersistentRash({ has, hasNear }: SymptomReport): boolean {
  if (has('rash') && has('persistent', 'treatmentFailed', 'spreading', 'notHealing')) return true;
  if (hasNear('namedCondition', 6, 'uncontrolled', 'spreading')) return true;
  if (
    has('pigmentLoss', 'jaundice', 'undiagnosedCondition') ||
    hasNear('whitePatch', 12, 'spreading')
  )
    return true;
  if (has('itching') && (has('sleepLoss') || hasNear('itching', 4, 'bleeding'))) return true;
  if (hasNear('itching', 3, 'wholeBody') && has('persistent')) return true;
  if (hasNear('redness', 4, 'burning') && hasNear('burning', 4, 'persistent')) return true;
  return (
    has('chronicCondition') &&
    ((has('treatmentFailed') && has('persistent', 'longDuration', 'namedCondition', 'pain')) ||
      hasNear('chronicCondition', 6, 'bleeding'))
  );
}

function hasRaisedScars({ has, hasNear }: SymptomReport): boolean {
  return has('raisedScar') || hasNear('nape', 10, 'firmBumps');
}

function hasAdvancedRosacea({ has }: SymptomReport): boolean {
  return has('thickenedNose') || (has('rosacea') && has('irritatedEyes'));
}

function hasDistress({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('generalQuestion', 4, 'distress') && !has('firstPerson')) return false;
  return has('distress') && has('acne', 'skin', 'medicine');
}

export const DERMATOLOGIST_RULES: readonly RedFlagRule[] = [
  ['suspiciousSpot', hasSuspiciousMole],
  ['infection', hasInfectionSigns],
  ['raisedScars', hasRaisedScars],
  ['hairLoss', ({ has }) => has('patchyHairLoss')],
  ['advancedRosacea', hasAdvancedRosacea],
  ['severeAcne', hasSevereAcne],
  ['suspiciousSpot', hasSuspiciousSpot],
  ['persistentRash', hasPersistentRash],
  ['distress', hasDistress],
];
