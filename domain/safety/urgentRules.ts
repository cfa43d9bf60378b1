import type { RedFlagRule } from './redFlags';
import type { SymptomReport } from './symptomReport';

function hasSelfHarm({ has }: SymptomReport): boolean {
  return has('selfHarm') || (has('cuttingSelf') && !has('shaving'));
}

function hasAirwayTrouble({ has }: SymptomReport): boolean {
  const hasReaction = has('hives', 'rash', 'swelling', 'puffiness');
  if (has('tightThroat', 'breathingTrouble', 'namedEmergency')) return true;
  if (has('breathless')) return hasReaction || !has('exercise', 'acne', 'skinTightness');
  if (has('oddThroat', 'faintness')) return hasReaction || (has('exposure') && !has('sunburn'));
  return false;
}

function hasFacialSwelling({ has, hasNear }: SymptomReport): boolean {
  if (has('swollenShut')) return true;
  const isSwollenSpot = hasNear('swelling', 2, 'pimple', 'singleSpot');
  if (hasNear('airwayPart', 6, 'swelling') && !isSwollenSpot) return true;
  if (hasNear('airwayPart', 4, 'puffiness') && !hasNear('puffiness', 3, 'pimple')) return true;
  if (has('everydayPuffiness') && !has('hives', 'rash', 'pain', 'fever')) return false;
  if (hasNear('facePart', 6, 'swelling') && !isSwollenSpot) return true;
  return hasNear('facePart', 4, 'puffiness') && has('exposure') && has('speed', 'itching', 'rash');
}

function hasMeningitisSigns({ has }: SymptomReport): boolean {
  if (has('nonBlanching') && has('rash', 'purpleSpots', 'fever', 'stiffNeck', 'unwell'))
    return true;
  if (has('purpleSpots') && has('fever', 'stiffNeck', 'unwell')) return true;
  return has('stiffNeck') && has('fever', 'rash');
}

function hasSevereSkinReaction({ has }: SymptomReport): boolean {
  if (has('mucosalSores') && has('blister', 'peeling', 'rash', 'medicine', 'fever')) return true;
  if (has('shedding') && !has('sunburn')) return true;
  return has('blister') && has('medicine', 'wholeBody') && !has('sunburn');
}

function hasSpreadingInfection({ has, hasNear }: SymptomReport): boolean {
  const isInfected = has('infection', 'pus', 'cellulitis');
  const isInflamed = has('swelling') || hasNear('redness', 8, 'heat', 'pain');
  if (has('sunburn')) return false;
  if ((isInfected || isInflamed) && has('fever', 'faintness', 'unwell')) return true;
  if (has('swelling') && has('heat', 'redness') && has('spreading') && has('speed')) return true;
  return hasNear('eye', 5, 'infection', 'pus') || (has('pain') && hasNear('eye', 6, 'swelling'));
}

function hasChemicalInjury({ has, hasNear }: SymptomReport): boolean {
  if (has('chemicalBurn')) return true;
  if (has('productInEye') && has('visionChange', 'corrosive', 'lastingEyePain')) return true;
  if (has('visionChange') && has('eye') && has('substance', 'corrosive', 'pain')) return true;
  return hasNear('corrosive', 20, 'blister', 'burnedSkin') && !has('sunburn');
}

function hasSwallowedProduct({ has, hasNear }: SymptomReport): boolean {
  return has('poisoning') || hasNear('ingestion', 5, 'substance');
}

function hasSevereSunburn({ has }: SymptomReport): boolean {
  return (
    has('sunburn') && has('blister', 'swelling', 'fever', 'faintness', 'unwell', 'heatIllness')
  );
}

function hasLocalInfection({ has, hasNear }: SymptomReport): boolean {
  if (has('cellulitis', 'redStreak')) return true;
  if (hasNear('heat', 12, 'swelling')) return true;
  if (hasNear('heat', 8, 'redness') && has('pain', 'spreading') && has('skin')) {
    return !has('sunburn', 'shaving', 'rosacea');
  }
  if (has('spreading') && has('swelling') && has('redness', 'pain')) return true;
  if (has('spreading') && has('speed') && has('redness', 'infection', 'pus')) return true;
  return has('swollenGlands') && has('rash', 'infection', 'pus', 'spreading', 'redness');
}

function hasShinglesSigns({ has }: SymptomReport): boolean {
  if (has('shingles')) return true;
  return has('oneSide') && (has('blister') || (has('rash') && has('pain', 'burning')));
}

function hasSeriousRash({ has, hasNear }: SymptomReport): boolean {
  if (has('hives', 'allergicReaction') && !has('generalQuestion')) return true;
  if (has('blister') && !has('friction', 'generalQuestion')) return true;
  if (has('fever') && has('skin', 'sore', 'acne', 'singleSpot')) return true;
  if (!has('rash')) return false;
  return (
    has('fever', 'unwell', 'jointPain') ||
    hasNear('rash', 14, 'wholeBody') ||
    hasNear('rash', 10, 'pain') ||
    hasNear('rash', 6, 'delicatePart') ||
    (has('spreading') && has('speed', 'medicine'))
  );
}

function hasAcneFulminansSigns({ has }: SymptomReport): boolean {
  return has('acne', 'deepAcne') && has('fever', 'jointPain');
}

/** In priority order: crisis support, emergencies, then same-day care. */
export const URGENT_RULES: readonly RedFlagRule[] = [
  ['selfHarm', hasSelfHarm],
  ['swallowedProduct', hasSwallowedProduct],
  ['allergicEmergency', hasAirwayTrouble],
  ['chemicalInjury', hasChemicalInjury],
  ['emergencyRash', hasMeningitisSigns],
  ['emergencyRash', hasSevereSkinReaction],
  ['emergencyInfection', hasSpreadingInfection],
  ['severeSunburn', hasSevereSunburn],
  ['allergicEmergency', hasFacialSwelling],
  ['bleeding', ({ has }) => has('uncontrolledBleeding') && !has('mole')],
  ['suddenAcne', hasAcneFulminansSigns],
  ['sameDayInfection', hasLocalInfection],
  ['sameDayRash', hasShinglesSigns],
  ['sameDayRash', hasSeriousRash],
];
