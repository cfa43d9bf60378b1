import { CONCERN_LABELS } from '@domain/profile/labels';
import { ACTIVES, type ActiveId } from '@domain/routine/actives';
import { formatFrequency } from '@domain/routine/frequency';
import type { Period } from '@domain/routine/routine';
import { formatList } from '@domain/text/phrases';

const PERIOD_PHRASES: Record<Period, string> = { AM: 'in the morning', PM: 'at night' };

export function describeActivePeriod(activeId: ActiveId, name = ACTIVES[activeId].name): string {
  const periods = ACTIVES[activeId].periods.map((period) => PERIOD_PHRASES[period]).join(' or ');
  return `Use ${name} ${periods}, after cleansing and before moisturiser.`;
}

export function describeActiveFrequency(activeId: ActiveId, name = ACTIVES[activeId].name): string {
  const { periods, startingDaysPerWeek, maximumDaysPerWeek } = ACTIVES[activeId];
  if (startingDaysPerWeek === 7) return `You can use ${name} every day from the start.`;
  const period = periods.at(-1) ?? 'PM';
  const start = formatFrequency(startingDaysPerWeek, period);
  const maximum = formatFrequency(maximumDaysPerWeek, period).toLowerCase();
  return `Start ${name} at ${start}, and build up slowly to ${maximum} if your skin stays comfortable.`;
}

export function formatResultWeeks(activeId: ActiveId): string {
  return `${ACTIVES[activeId].resultWeeks.join(' to ')} weeks`;
}

export function describeActiveResults(activeId: ActiveId, name = ACTIVES[activeId].name): string {
  return `Expect a change from ${name} after ${formatResultWeeks(activeId)}.`;
}

export function describeStrongActive(activeId: ActiveId): string {
  const concerns = ACTIVES[activeId].helpsWith.map((concern) =>
    CONCERN_LABELS[concern].toLowerCase(),
  );
  return `It is a strong treatment for ${formatList(concerns)}, and often causes stinging, dryness and irritation.`;
}
