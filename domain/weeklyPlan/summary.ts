import type { PlanChange } from '../contracts/weeklyPlan';
import { isBelowMaximum } from './proposals';
import type { SignalKind } from './signals';
import { isOftenSkipped, type Week } from './week';

/** The advice for a signal that no rule could answer with a change. */
const ADVICE: Record<SignalKind, string> = {
  irritation:
    'Nothing you used from your routine is a likely cause. Check for a new razor, aftershave or detergent, and see a pharmacist if it lasts.',
  dryness: 'Use a little more moisturiser, and keep your showers short and lukewarm.',
  acne: 'Treatment takes 8 to 12 weeks of steady use, so keep going. See a doctor if spots are painful or scarring.',
  oiliness: 'Oil is slow to change, so keep going. Blot with a tissue instead of washing more.',
  texture: 'Texture changes over weeks, so keep going and scan again in the same light.',
  darkSpots:
    'Tone changes over months, so keep up your sunscreen and scan again in the same light.',
};

const IRRITATION_SUMMARY =
  'Your skin had an uncomfortable week, so this plan puts comfort first. If it hurts or doesn’t settle, stop your treatment and see a pharmacist or doctor.';

function summarizeChanges(week: Week): string {
  const kind = week.signals[0]?.kind;
  if (kind === 'irritation') return IRRITATION_SUMMARY;
  if (kind) return 'Your skin changed a little this week, and this plan adjusts to match.';
  if (week.treatments.some(isOftenSkipped))
    return 'This plan makes your routine easier to keep up.';
  return 'A calm, consistent week. Your skin is ready for a little more.';
}

function summarizeWithoutChanges(week: Week): string {
  const [signal] = week.signals;
  if (signal) return `${signal.evidence}. ${ADVICE[signal.kind]}`;
  if (!week.calmEvidence) return 'Nothing this week calls for a change. Keep going as you are.';
  return week.treatments.some(isBelowMaximum)
    ? `${week.calmEvidence}. Use your treatment on each of its days, and next week’s plan can step it up.`
    : `${week.calmEvidence}. Your routine suits you, so keep it as it is.`;
}

export function summarizeWeek(week: Week, changes: PlanChange[]): string {
  const summary = changes.length > 0 ? summarizeChanges(week) : summarizeWithoutChanges(week);
  if (!isOftenSkipped(week.sunscreenUsage)) return summary;
  return `${summary} You skipped sunscreen ${week.sunscreenUsage.skippedCount} times, and it’s the step most worth keeping.`;
}
