import { DERMATOLOGIST_RULES } from './dermatologistRules';
import { RED_FLAGS, type SafetyAdvice } from './redFlags';
import { createSymptomReport } from './symptomReport';
import { URGENT_RULES } from './urgentRules';

const RULES = [...URGENT_RULES, ...DERMATOLOGIST_RULES];

/** Returns the advice for the most serious red flag in `message`, or null when it has none. */
export function findSafetyAdvice(message: string): SafetyAdvice | null {
  const report = createSymptomReport(message);
  const rule = RULES.find(([, isMatch]) => isMatch(report));
  return rule ? RED_FLAGS[rule[0]] : null;
}
