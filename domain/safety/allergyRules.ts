import type { SymptomReport } from './symptomReport';

function hasSkinReaction({ has }: SymptomReport): boolean {
  return has('hives', 'rash', 'swelling', 'puffiness');
}

function hasBreathingTrouble(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  const isStated = has('breathingTrouble', 'breathless') || hasNear('breathing', 4, 'difficulty');
  if (hasSkinReaction(report) || has('exposure')) return isStated || has('breathing');
  return isStated && (has('itching') || !has('exercise'));
}

function hasThroatSymptoms(report: SymptomReport): boolean {
  const { has } = report;
  if (has('tightThroat')) return true;
  const hasOtherSymptoms = hasSkinReaction(report) || has('itching', 'faintness', 'unwell');
  return has('oddThroat') && (hasOtherSymptoms || (has('exposure') && !has('shaving')));
}

/** Faintness after sun exposure has its own advice. */
function hasFaintness(report: SymptomReport): boolean {
  const { has } = report;
  if (!has('faintness') || has('sunburn', 'sunExposure')) return false;
  return hasSkinReaction(report) || has('exposure', 'itching', 'redness', 'lump', 'skin');
}

export function hasAnaphylaxisSigns(report: SymptomReport): boolean {
  return (
    report.has('namedEmergency') ||
    hasBreathingTrouble(report) ||
    hasThroatSymptoms(report) ||
    hasFaintness(report)
  );
}

function isOnlySwollenSpot({ has, hasNear }: SymptomReport): boolean {
  return hasNear('swelling', 2, 'pimple', 'singleSpot') && !has('wholeFace');
}

export function hasMouthSwelling(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  if (hasNear('airwayPart', 12, 'swelling') && !isOnlySwollenSpot(report)) return true;
  if (has('rash') && hasNear('airwayPart', 4, 'tingling')) return true;
  const isAboutSpot = hasNear('airwayPart', 5, 'pimple', 'singleSpot', 'mole', 'sore');
  return hasNear('airwayPart', 5, 'puffiness', 'enlargement') && !isAboutSpot;
}

export function hasFacialSwelling(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  if (has('swollenShut')) return true;
  if (has('wholeFace') && has('swelling')) return true;

  const hasReaction = has('hives', 'rash', 'pain', 'fever') || (has('swelling') && has('exposure'));
  if (has('everydayPuffiness') && !hasReaction) return false;
  if (hasNear('facePart', 12, 'swelling') && !isOnlySwollenSpot(report)) return true;

  const isAboutBlemish = has('pimple', 'acne', 'singleSpot', 'pores', 'mole');
  const isAcute = has('exposure', 'immediacy', 'itching') && !has('eyeCare');
  if (hasNear('facePart', 4, 'enlargement') && isAcute && !isAboutBlemish) return true;
  return (
    hasNear('facePart', 5, 'puffiness') &&
    has('exposure', 'rash', 'itching', 'wholeFace') &&
    !has('eyeCare')
  );
}

/** A reaction to a product or medicine that involves only the skin. */
export function hasSkinAllergy({ has, hasNear }: SymptomReport): boolean {
  if (has('swelling') && has('exposure') && has('itching', 'speed', 'rash')) return true;
  if (has('newMedicine') && has('wholeBody') && has('redness', 'peeling', 'itching')) return true;
  if (has('generalQuestion')) return false;
  if (has('reaction') && has('wholeBody', 'swelling', 'spreading', 'unwell')) return true;
  const isItchyEruption = hasNear('itching', 10, 'eruption') && !has('shaving');
  if (isItchyEruption && has('immediacy', 'migration', 'newMedicine')) return true;
  if (has('newMedicine') && hasNear('redness', 3, 'eruption') && !has('pimple')) return true;
  if (has('exposure') && hasNear('eruption', 3, 'wholeBody') && !has('acne')) return true;
  return (
    has('allergicReaction') || (has('hives') && has('exposure')) || (has('rash') && has('medicine'))
  );
}
