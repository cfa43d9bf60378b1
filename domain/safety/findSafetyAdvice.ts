import { DERMATOLOGIST_RULES } from './dermatologistRules';
import { RED_FLAGS, type RedFlagRule, type SafetyAdvice } from './redFlags';
import { createSymptomReport, type SymptomReport } from './symptomReport';
import { URGENT_RULES } from './urgentRules';

function findAdvice(
  rules: readonly RedFlagRule[],
  reports: readonly SymptomReport[],
): SafetyAdvice | null {
  const rule = rules.find(([, isMatch]) => reports.some(isMatch));
  return rule ? RED_FLAGS[rule[0]] : null;
}

/** Returns the advice for the most serious red flag in `message`, or null when it has none. */
export function findSafetyAdvice(message: string): SafetyAdvice | null {
  const report = createSymptomReport(message);
  // Urgent rules also see each sentence alone, so that harmless context elsewhere cannot excuse it.
  const sentences = new Set(message.split(/[.!?\n]/).filter((sentence) => sentence.trim() !== ''));
  const sentenceReports = sentences.size > 1 ? Array.from(sentences, createSymptomReport) : [];
  return (
    findAdvice(URGENT_RULES, [report, ...sentenceReports]) ??
    findAdvice(DERMATOLOGIST_RULES, [report])
  );
}
