import type { Signal, SymptomReport } from './symptomReport';

/** The signals of one group describe the same sign, so a group counts once. */
type SignGroups = readonly (readonly Signal[])[];

const MAJOR_ACUTE_SIGNS: SignGroups = [
  ['rash', 'hives'],
  ['swelling'],
  ['unwell', 'fever', 'faintness'],
  ['spreading'],
  ['wholeBody', 'largeArea'],
  ['heat'],
  ['pain', 'severeBurning', 'nervePain'],
  ['brokenSkin', 'burnInjury', 'burnedSkin', 'sore'],
  ['mucosalSores', 'delicatePart', 'genitals'],
  ['newMedicine'],
];

const MINOR_ACUTE_SIGNS: SignGroups = [
  ['redness'],
  ['itching', 'burning'],
  ['speed', 'immediacy'],
  ['eruption'],
  ['peeling'],
  ['wound'],
  ['exposure', 'medicine', 'corrosive'],
  ['eye', 'airwayPart'],
  ['band', 'oneSide'],
  ['puffiness', 'enlargement'],
  ['limb', 'trunk'],
];

const CHRONIC_SIGNS: SignGroups = [
  ['weeksOrLonger', 'longDuration', 'persistent', 'recurrence', 'unresolved'],
  ['treatmentFailed', 'exhaustedOptions', 'worsening'],
  ['growth', 'increase', 'spreading'],
  ['brokenSkin', 'bleeding', 'pus', 'foulness', 'drainage'],
  ['scaling', 'firmness', 'thickening'],
  ['pain', 'uncontrolled'],
  ['itching'],
  ['concern', 'referral', 'lowMood', 'sleepLoss'],
];

const MAJOR_SIGN_WEIGHT = 2;
const MIN_ACUTE_SCORE = 5;
const MIN_CHRONIC_SIGN_COUNT = 2;

function countSigns(groups: SignGroups, { has }: SymptomReport): number {
  return groups.filter((signals) => has(...signals)).length;
}

/** Detects an acute problem that no specific rule matches, from the number of its signs. */
export function hasSeveralAcuteSigns(report: SymptomReport): boolean {
  const { has } = report;
  if (has('generalQuestion', 'weeksOrLonger', 'shaving', 'flushing', 'mole', 'scar')) return false;
  if (has('pimple', 'deepAcne') && !has('heat', 'spreading')) return false;
  const score =
    MAJOR_SIGN_WEIGHT * countSigns(MAJOR_ACUTE_SIGNS, report) +
    countSigns(MINOR_ACUTE_SIGNS, report);
  return score >= MIN_ACUTE_SCORE;
}

/** Detects a lasting problem that no specific rule matches, from the number of its signs. */
export function hasSeveralChronicSigns(report: SymptomReport): boolean {
  const { has } = report;
  if (has('generalQuestion', 'pimple', 'shaving')) return false;
  if (!has('mole', 'lump', 'sore', 'rash', 'singleSpot', 'namedCondition')) return false;
  return countSigns(CHRONIC_SIGNS, report) >= MIN_CHRONIC_SIGN_COUNT;
}
