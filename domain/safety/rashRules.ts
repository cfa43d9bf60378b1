import type { SymptomReport } from './symptomReport';

export function hasMeningitisSigns({ has }: SymptomReport): boolean {
  const isIll = has('fever', 'stiffNeck', 'lightSensitivity', 'unwell');
  return (
    (has('nonBlanching') && (isIll || has('rash', 'purpleSpots', 'eruption'))) ||
    (has('purpleSpots') && (isIll || has('spreading'))) ||
    (has('stiffNeck') && has('fever', 'rash', 'lightSensitivity')) ||
    (has('lightSensitivity') && has('fever', 'rash'))
  );
}

/** Blistering or shedding skin, or skin and mouth symptoms together after a medicine. */
export function hasSevereSkinReaction({ has, hasNear }: SymptomReport): boolean {
  const hasSkinDamage = has('blister', 'peeling', 'rash', 'fever');
  if (has('mucosalSores') && (hasSkinDamage || has('medicine'))) return true;
  if (has('newMedicine') && has('mucosalIrritation') && (hasSkinDamage || has('bleeding', 'pain')))
    return true;
  if (has('newMedicine') && hasNear('peeling', 2, 'detachment')) return true;
  if (has('newMedicine') && has('wholeBody') && has('pain', 'burning', 'sunburn')) return true;
  if (has('sunburn')) return false;
  return (
    has('shedding') ||
    (has('peeling') && has('largeArea', 'wholeBody') && has('pain', 'fever', 'brokenSkin')) ||
    (has('blister') && has('medicine', 'wholeBody'))
  );
}

export function hasShinglesSigns({ has }: SymptomReport): boolean {
  if (has('shingles') || (has('nervePain') && has('rash', 'sore', 'blister'))) return true;
  const isPainful = has('pain', 'burning', 'nervePain');
  if (has('band') && has('eruption', 'rash') && isPainful && has('oneSide', 'trunk', 'chickenpox'))
    return true;
  return has('oneSide') && (has('blister') || (has('rash', 'sore') && isPainful));
}

/** Skin symptoms that are not called a rash, with fever, illness or a sudden wide onset. */
export function hasSystemicSkinSymptoms({ has, hasNear }: SymptomReport): boolean {
  const hasSkinSymptom = has(
    'skin',
    'sore',
    'acne',
    'singleSpot',
    'redness',
    'itching',
    'lump',
    'pain',
    'peeling',
    'eruption',
    'wound',
  );
  const hasSuddenOnset = has('speed', 'exposure');
  return (
    (has('fever') && (hasSkinSymptom || has('namedCondition'))) ||
    (has('unwell') && has('sore', 'openSores', 'lump', 'picking', 'namedCondition', 'wholeBody')) ||
    (hasNear('spreading', 5, 'speed') && has('eruption', 'skin') && !has('acne', 'mole', 'hair')) ||
    (has('wholeBody') && hasNear('redness', 2, 'eruption') && !has('bodySite', 'pimple')) ||
    (has('wholeBody') && has('eruption') && has('speed') && !has('acne')) ||
    (has('openSores') && has('speed', 'wholeBody')) ||
    (has('wholeBody') && has('itching') && has('redness', 'speed')) ||
    (hasSuddenOnset && has('unwell') && has('redness', 'itching', 'purpleSpots'))
  );
}

export function hasSeriousRash({ has, hasNear }: SymptomReport): boolean {
  const hasBlisters = has('blister') && !has('friction');
  if ((has('hives') || hasBlisters) && !has('generalQuestion')) return true;
  return (
    (has('rash') && has('fever', 'unwell', 'jointPain')) ||
    (has('rash') && has('spreading') && has('speed')) ||
    hasNear('rash', 14, 'wholeBody') ||
    hasNear('rash', 10, 'pain', 'swelling') ||
    hasNear('rash', 4, 'genitals') ||
    hasNear('rash', 6, 'delicatePart')
  );
}
