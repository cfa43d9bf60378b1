import { createSymptomReport } from './symptomReport';

/** Returns the "have it checked if" line for a mole, rash, lump, sore or swelling in `message`, or null. */
export function findCheckAdvice(message: string): string | null {
  const { has } = createSymptomReport(message);
  if (has('mole')) {
    return 'Have a mole checked by a doctor if it is new, changes, itches, bleeds or looks unlike your others.';
  }
  if (has('rash')) {
    return 'Have a rash checked by a doctor if it lasts two weeks, or today if it spreads fast, blisters or brings a fever.';
  }
  if (has('lump', 'sore', 'roughPatch')) {
    return 'Have it checked by a doctor if it grows, bleeds, hurts or is still there in three weeks.';
  }
  if (has('swelling', 'blister')) {
    return 'Have it checked by a doctor today if it is hot, painful or spreading, or you feel ill.';
  }
  return null;
}
