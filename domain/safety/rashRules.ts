import type { SymptomReport } from './symptomReport';

export function hasMeningitisSigns({ has }: SymptomReport): boolean {
  const isIll = has('fever', 'stiffNeck', 'unwell');
  return (
    (has('nonBlanching') && (isIll || has('rash', 'purpleSpots'))) ||
    (has('purpleSpots') && isIll) ||
    (has('stiffNeck') && has('fever', 'rash'))
  );
}

/** Blistering or shedding skin, or skin and mouth symptoms together after a medicine. */
export function hasSevereSkinReaction({ has, hasNear }: SymptomReport): boolean {
  const hasSkinDamage = has('blister', 'peeling', 'rash', 'fever');
  if (has('mucosalSores') && (hasSkinDamage || has('medicine'))) return true;
  if (has('newMedicine') && has('mucosalIrritation') && (hasSkinDamage || has('bleeding')))
    return true;
  if (has('newMedicine') && hasNear('peeling', 2, 'detachment')) return true;
  if (has('sunburn')) return false;
  return (
    has('shedding') ||
    (has('peeling') && has('largeArea', 'wholeBody') && has('pain', 'fever')) ||
    (has('blister') && has('medicine', 'wholeBody'))
  );
}

export function hasShinglesSigns({ has }: SymptomReport): boolean {
  if (has('shingles') || (has('nervePain') && has('rash', 'sore', 'blister'))) return true;
  return has('oneSide') && (has('blister') || (has('rash') && has('pain', 'burning')));
}

/** Skin symptoms that are not called a rash, with fever, illness or a sudden wide onset. */
export function hasSystemicSkinSymptoms({ has }: SymptomReport): boolean {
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
  );
  const hasSuddenOnset = has('speed', 'exposure');
  return (
    (has('fever') && (hasSkinSymptom || has('namedCondition'))) ||
    (has('unwell') && has('sore', 'openSores', 'lump', 'picking', 'namedCondition', 'wholeBody')) ||
    (has('openSores') && has('speed', 'wholeBody')) ||
    (hasSuddenOnset && has('wholeBody') && has('itching') && has('redness', 'speed')) ||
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
    hasNear('rash', 10, 'pain') ||
    hasNear('rash', 6, 'delicatePart')
  );
}
