import type { SymptomReport } from './symptomReport';

/** An infection with symptoms beyond the skin, or one that spreads fast. */
export function hasSpreadingInfection({ has, hasNear }: SymptomReport): boolean {
  if (has('tissueDeath') && !has('mole', 'singleSpot', 'pimple')) return true;
  if (has('sunburn')) return false;
  if (has('picking') && has('fever', 'unwell') && has('visionChange', 'stiffNeck')) return true;
  const isInfected = has('infection', 'pus', 'cellulitis');
  const isInflamed = has('swelling') || hasNear('redness', 8, 'heat', 'pain');
  if ((isInfected || isInflamed) && has('fever', 'faintness', 'unwell')) return true;
  return has('swelling') && has('heat', 'redness') && has('spreading') && has('speed');
}

export function hasInfectionNearEye({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('eye', 8, 'infection', 'pus')) return true;
  if (hasNear('eye', 4, 'spreading') && has('pain', 'redness', 'swelling')) return true;
  if (hasNear('eye', 5, 'redness') && has('skin') && has('pain') && !has('rosacea')) return true;
  if (!has('eye') || !has('swelling', 'puffiness')) return false;
  const hasVisionLoss = has('visionChange') && !has('swollenShut');
  return has('pain') || hasVisionLoss || (has('redness') && has('heat', 'spreading'));
}

/** Any two of the classic signs also occur in harmless complaints, so this needs three. */
function hasAcuteInflammation({ has }: SymptomReport): boolean {
  const signs = [
    has('swelling', 'puffiness'),
    has('heat'),
    has('pain', 'severeBurning'),
    has('redness'),
    has('spreading'),
    has('pus', 'infection'),
  ];
  const isSwollenSpot = has('pimple') && !has('heat', 'spreading');
  const isHotAndRed = !has('swelling', 'spreading') && has('sunburn', 'shaving', 'flushing');
  const isSpreadingAcne = has('acne') && !has('heat', 'swelling');
  return signs.filter(Boolean).length >= 3 && !isSwollenSpot && !isHotAndRed && !isSpreadingAcne;
}

function hasHotSkin({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('heat', 12, 'swelling')) return true;
  if (hasNear('heat', 6, 'lump', 'wound') && !has('shaving', 'sunburn')) return true;
  if (has('sunburn', 'flushing')) return false;
  if (hasNear('redness', 10, 'radiatingHeat')) return true;
  if (has('limb') && hasNear('redness', 6, 'heat', 'swelling')) return true;
  if (has('wound') && hasNear('heat', 4, 'limb', 'firmness')) return true;
  return hasNear('heat', 8, 'pain') && has('skin') && !has('sunExposure', 'shaving');
}

export function hasLocalInfection(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  if (has('lockedJaw') && has('infection', 'pus', 'swelling')) return true;
  if (hasNear('swelling', 5, 'throbbing')) return true;
  if (hasNear('line', 4, 'movement') && (has('redness') || hasNear('movement', 2, 'wound')))
    return true;
  const isSpreadingFast = has('spreading') && has('speed') && has('redness', 'infection', 'pus');
  return (
    has('cellulitis', 'redStreak') ||
    hasHotSkin(report) ||
    hasAcuteInflammation(report) ||
    (isSpreadingFast && !has('hives', 'rash')) ||
    (has('swollenGlands') && has('rash', 'infection', 'pus', 'spreading', 'redness'))
  );
}
