import { hasSeveralChronicSigns } from './combinedSigns';
import type { RedFlagRule } from './redFlags';
import { hasSuspiciousMole, hasSuspiciousSpot } from './spotRules';
import type { SymptomReport } from './symptomReport';

function hasFoulDischarge({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('substance', 3, 'fluid', 'foulness')) return false;
  if (hasNear('wound', 3, 'foulness') && has('fluid', 'drainage')) return true;
  if (hasNear('brokenSkin', 4, 'foulness') || hasNear('foulness', 2, 'sore', 'scaling'))
    return true;
  return hasNear('fluid', 2, 'foulness') && has('skin', 'lesion', 'shavingBumps') && has('leaking');
}

function hasInfectionSigns(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  if (hasNear('generalQuestion', 4, 'infection', 'pus')) return false;
  if (has('infection') || (hasNear('cyst', 10, 'drainage') && has('bodySite'))) return true;
  if (hasNear('contagiousCondition', 8, 'spreading', 'persistent')) return true;
  if (hasFoulDischarge(report)) return true;
  const isOrdinaryPimple =
    hasNear('pus', 8, 'pimple', 'picking') &&
    !has('pain', 'spreading', 'persistent', 'swelling', 'foulness');
  return has('pus') && !isOrdinaryPimple;
}

function hasSevereAcne({ has, hasNear }: SymptomReport): boolean {
  if (has('deepAcne')) return !hasNear('generalQuestion', 4, 'deepAcne');
  if (has('treatment', 'fullCourse') && has('treatmentFailed') && has('longDuration')) return true;
  if (has('isotretinoin') && has('treatmentFailed')) return true;
  if (!has('acne')) return false;
  return (
    hasNear('acne', 12, 'activeScarring') ||
    hasNear('scar', 4, 'worsening') ||
    has('exhaustedOptions') ||
    (has('treatment') && has('severalTreatments') && has('treatmentFailed')) ||
    (has('depth', 'abundance') && has('pain')) ||
    (has('treatmentFailed') && has('longDuration', 'pain', 'medicine')) ||
    (has('worsening') && has('selfCare', 'treatment', 'medicine') && has('longDuration')) ||
    (hasNear('acne', 6, 'pain') && has('persistent', 'bleeding', 'sleepLoss'))
  );
}

function hasPigmentLoss({ has, hasNear }: SymptomReport): boolean {
  if (has('pigmentLoss') || hasNear('whitePatch', 12, 'spreading')) return true;
  if (has('pores')) return false;
  return (
    hasNear('paleness', 6, 'lesion', 'skin', 'eruption') && hasNear('paleness', 10, 'increase')
  );
}

function hasSevereItch({ has, hasNear }: SymptomReport): boolean {
  if (has('itching', 'namedCondition') && has('sleepLoss')) return true;
  if (hasNear('itching', 10, 'night') && has('intensity')) return true;
  if (hasNear('itching', 4, 'bleeding')) return true;
  return hasNear('itching', 3, 'wholeBody') && has('persistent');
}

/** Dryness or a chronic condition that self-care has not controlled. */
function hasUnresponsiveCondition({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('namedCondition', 10, 'uncontrolled', 'spreading', 'notSettling')) return true;
  if (!has('chronicCondition', 'dryness')) return false;
  if (hasNear('bleeding', 6, 'chronicCondition', 'dryness')) return true;
  if (has('exhaustedOptions')) return true;
  if (has('selfCare') && has('worsening') && has('weeksOrLonger')) return true;
  return (
    has('treatmentFailed') &&
    has('persistent', 'weeksOrLonger', 'namedCondition', 'pain', 'brokenSkin')
  );
}

function hasPersistentRash(report: SymptomReport): boolean {
  const { has, hasNear } = report;
  const isLasting = has('persistent', 'recurrence', 'weeksOrLonger', 'notHealing');
  return (
    (has('rash') && (isLasting || has('treatmentFailed', 'spreading'))) ||
    (hasNear('redness', 4, 'burning') && hasNear('burning', 4, 'persistent')) ||
    has('jaundice', 'undiagnosedCondition') ||
    hasPigmentLoss(report) ||
    hasSevereItch(report) ||
    hasUnresponsiveCondition(report)
  );
}

function hasRaisedScars({ has, hasNear }: SymptomReport): boolean {
  if (has('raisedScar') || hasNear('nape', 10, 'firmBumps')) return true;
  return has('shavingBumps', 'nape') && hasNear('firmness', 12, 'lumps', 'scar');
}

function hasPatchyHairLoss({ has, hasNear }: SymptomReport): boolean {
  if (has('patchyHairLoss')) return true;
  if (has('shaving')) return false;
  if (hasNear('bald', 3, 'patchShape') && hasNear('bald', 5, 'hair') && has('transition'))
    return true;
  if (hasNear('absence', 6, 'hair') && hasNear('absence', 7, 'patchShape')) return true;
  if (hasNear('bald', 8, 'coinSize')) return true;
  return hasNear('hairless', 2, 'patchShape') && has('onset') && has('hair', 'bald');
}

function hasAdvancedRosacea({ has, hasNear }: SymptomReport): boolean {
  if (has('thickenedNose')) return true;
  if (has('rosacea') && hasNear('eye', 5, 'irritation') && !has('eyeProduct')) return true;
  return hasNear('thickening', 6, 'rosacea', 'nose') && has('rosacea', 'redness');
}

function hasDistress({ has, hasNear }: SymptomReport): boolean {
  if (hasNear('generalQuestion', 4, 'distress') && !has('firstPerson')) return false;
  if (has('distress') && has('acne', 'skin', 'medicine')) return true;
  return has('acne', 'namedCondition', 'appearance') && has('lowMood', 'withdrawal');
}

export const DERMATOLOGIST_RULES: readonly RedFlagRule[] = [
  ['suspiciousSpot', hasSuspiciousMole],
  ['infection', hasInfectionSigns],
  ['raisedScars', hasRaisedScars],
  ['hairLoss', hasPatchyHairLoss],
  ['advancedRosacea', hasAdvancedRosacea],
  ['severeAcne', hasSevereAcne],
  ['suspiciousSpot', hasSuspiciousSpot],
  ['persistentRash', hasPersistentRash],
  ['distress', hasDistress],
  ['persistentRash', hasSeveralChronicSigns],
];
