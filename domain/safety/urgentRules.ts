import type { RedFlagRule } from './redFlags';
import type { SymptomReport } from './symptomReport';

function hasSelfHarm({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('living', 3, 'despair')) return true;
  return has('selfHarm') || (has('cuttingSelf') && !has('shaving'));
}

function hasAirwayTrouble({ has, hasNear }: SymptomReport): boolean {
  const hasReaction = has('hives', 'rash', 'swelling', 'puffiness');
  if (has('tightThroat', 'namedEmergency')) return true;
  if (has('breathing', 'breathingTrouble', 'breathless') && (hasReaction || has('exposure')))
    return true;
  if (has('breathingTrouble', 'breathless') || hasNear('breathing', 3, 'difficulty'))
    return has('itching') || !has('exercise');
  if (has('sunburn', 'sunExposure')) return false;
  if (has('oddThroat'))
    return (
      hasReaction || has('itching', 'faintness', 'unwell') || (has('exposure') && !has('shaving'))
    );
  return has('faintness') && (hasReaction || has('exposure', 'itching', 'redness', 'lump', 'skin'));
}

function hasFacialSwelling({ has, hasNear }: SymptomReport): boolean {
  if (has('swollenShut')) return true;
  if (has('rash') && hasNear('airwayPart', 4, 'tingling')) return true;
  const isSwollenSpot = hasNear('swelling', 2, 'pimple', 'singleSpot') && !has('wholeFace');
  if (has('wholeFace') && has('swelling')) return true;
  if (hasNear('airwayPart', 12, 'swelling') && !isSwollenSpot) return true;
  if (
    hasNear('airwayPart', 5, 'puffiness', 'enlargement') &&
    !hasNear('airwayPart', 5, 'pimple', 'singleSpot', 'mole', 'sore')
  )
    return true;
  if (has('everydayPuffiness') && !has('hives', 'rash', 'pain', 'fever')) return false;
  if (hasNear('facePart', 12, 'swelling') && !isSwollenSpot) return true;
  if (
    hasNear('facePart', 4, 'enlargement') &&
    has('exposure') &&
    !has('pimple', 'acne', 'singleSpot', 'pores', 'mole')
  )
    return true;
  return (
    hasNear('facePart', 5, 'puffiness') && has('exposure', 'rash', 'itching') && !has('eyeCare')
  );
}

function hasMeningitisSigns({ has }: SymptomReport): boolean {
  if (has('nonBlanching') && has('rash', 'purpleSpots', 'fever', 'stiffNeck', 'unwell'))
    return true;
  if (has('purpleSpots') && has('fever', 'stiffNeck', 'unwell')) return true;
  return has('stiffNeck') && has('fever', 'rash');
}

function hasSevereSkinReaction({ has }: SymptomReport): boolean {
  if (has('mucosalSores') && has('blister', 'peeling', 'rash', 'medicine', 'fever')) return true;
  if (has('newMedicine') && has('mucosalIrritation') && has('peeling', 'rash', 'blister', 'fever'))
    return true;
  if (has('peeling') && has('largeArea', 'wholeBody') && has('pain', 'fever') && !has('sunburn'))
    return true;
  if (has('shedding') && !has('sunburn')) return true;
  return has('blister') && has('medicine', 'wholeBody') && !has('sunburn');
}

function hasSpreadingInfection({ has, hasNear }: SymptomReport): boolean {
  const isInfected = has('infection', 'pus', 'cellulitis');
  const isInflamed = has('swelling') || hasNear('redness', 8, 'heat', 'pain');
  if (has('sunburn')) return false;
  if ((isInfected || isInflamed) && has('fever', 'faintness', 'unwell')) return true;
  if (has('swelling') && has('heat', 'redness') && has('spreading') && has('speed')) return true;
  if (hasNear('eye', 8, 'infection', 'pus')) return true;
  if (hasNear('eye', 4, 'spreading') && has('pain', 'redness', 'swelling')) return true;
  return (
    has('eye') &&
    has('swelling', 'puffiness') &&
    (has('pain') ||
      (has('visionChange') && !has('swollenShut')) ||
      (has('redness') && has('heat', 'spreading')))
  );
}

function hasChemicalInjury({ has, hasNear }: SymptomReport): boolean {
  if (has('chemicalBurn')) return !has('generalQuestion');
  if (has('productInEye') && has('visionChange', 'corrosive')) return true;
  if (has('productInEye') && has('lastingEyePain') && !has('habitual')) return true;
  if (has('burnedSkin') && has('burning') && has('substance')) return true;
  if (has('visionChange') && has('eye') && has('substance', 'corrosive', 'pain')) {
    return !has('swelling', 'swollenShut');
  }
  return hasNear('corrosive', 20, 'blister', 'burnedSkin') && !has('sunburn');
}

function hasSwallowedProduct({ has, hasNear }: SymptomReport): boolean {
  return has('poisoning') || hasNear('ingestion', 5, 'substance');
}

function hasSevereSunburn({ has }: SymptomReport): boolean {
  return (
    has('sunburn', 'sunExposure') &&
    has('blister', 'swelling', 'fever', 'faintness', 'unwell', 'heatIllness')
  );
}

/** Counts the classic signs of an acute infection. Any two also occur in harmless complaints. */
function countInflammationSigns({ has }: SymptomReport): number {
  const signs = [
    has('swelling'),
    has('heat'),
    has('pain'),
    has('redness'),
    has('spreading'),
    has('pus', 'infection'),
  ];
  return signs.filter(Boolean).length;
}

function hasLocalInfection(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  if (has('cellulitis', 'redStreak')) return true;
  if (hasNear('heat', 12, 'swelling')) return true;
  if (has('limb') && hasNear('redness', 6, 'heat', 'swelling') && !has('sunburn', 'flushing'))
    return true;
  if (
    hasNear('heat', 8, 'pain') &&
    has('skin') &&
    !has('sunburn', 'sunExposure', 'shaving', 'flushing')
  )
    return true;
  if (countInflammationSigns(report) >= 3) {
    const isSwollenSpot = has('pimple') && !has('heat', 'spreading');
    const isHotAndRed = !has('swelling', 'spreading') && has('sunburn', 'shaving', 'flushing');
    const isSpreadingAcne = has('acne') && !has('heat', 'swelling');
    if (!isSwollenSpot && !isHotAndRed && !isSpreadingAcne) return true;
  }
  if (has('spreading') && has('speed') && has('redness', 'infection', 'pus'))
    return !has('hives', 'rash');
  return has('swollenGlands') && has('rash', 'infection', 'pus', 'spreading', 'redness');
}

function hasShinglesSigns({ has }: SymptomReport): boolean {
  if (has('shingles')) return true;
  return has('oneSide') && (has('blister') || (has('rash') && has('pain', 'burning')));
}

function hasAllergicReaction({ has }: SymptomReport): boolean {
  if (has('swelling') && has('exposure') && has('itching', 'speed', 'rash')) return true;
  if (has('generalQuestion')) return false;
  return (
    has('allergicReaction') || (has('hives') && has('exposure')) || (has('rash') && has('medicine'))
  );
}

function hasSeriousRash({ has, hasNear }: SymptomReport): boolean {
  if (has('hives') && !has('generalQuestion')) return true;
  if (has('blister') && !has('friction', 'generalQuestion')) return true;
  if (
    has('fever') &&
    has('skin', 'sore', 'acne', 'singleSpot', 'redness', 'itching', 'lump', 'pain', 'peeling')
  )
    return true;
  if (has('wholeBody') && has('itching') && has('redness', 'speed') && has('exposure', 'speed'))
    return true;
  if (has('unwell') && has('speed', 'exposure') && has('redness', 'itching', 'purpleSpots'))
    return true;
  if (!has('rash')) return false;
  return (
    has('fever', 'unwell', 'jointPain') ||
    hasNear('rash', 14, 'wholeBody') ||
    hasNear('rash', 10, 'pain') ||
    hasNear('rash', 6, 'delicatePart') ||
    (has('spreading') && has('speed'))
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
  ['sameDayReaction', hasAllergicReaction],
  ['sameDayRash', hasSeriousRash],
];
