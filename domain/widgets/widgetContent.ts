import { formatLink } from '../links/links';
import { getDuePeriod } from '../progress/dailyRoutine';
import { PERIOD_LABELS, PERIODS, type Period } from '../routine/routine';
import { countDaysBetween } from '../time/localDate';
import { getRoutineDate, getWallClock, type ZonedTime } from '../time/zonedTime';
import { getFractionsOn, getStreakOn, type Snapshot } from './snapshot';

export interface WidgetRing {
  period: Period;
  label: string;
  fraction: number;
  status: string;
  url: string;
}

/** What every widget size shows. No field is null, because UserDefaults cannot store a null. */
export interface WidgetContent {
  label: string;
  title: string;
  caption: string;
  streak: number;
  /** One short line, for the inline Lock Screen widget. */
  summary: string;
  accessibilityLabel: string;
  url: string;
  rings: WidgetRing[];
}

/** From this many days after the snapshot, the content no longer depends on the time. */
export const TIMELINE_DAY_COUNT = 3;

const TODAY_URL = formatLink({ target: 'today' });

function describeFraction(fraction: number): string {
  if (fraction === 0) return 'To do';
  return fraction === 1 ? 'Done' : `${Math.round(fraction * 100)}%`;
}

function createRings(fractions: Snapshot['fractions']): WidgetRing[] {
  return PERIODS.map((period) => ({
    period,
    label: PERIOD_LABELS[period],
    fraction: fractions[period],
    status: describeFraction(fractions[period]),
    url: formatLink({ target: 'routine', period }),
  }));
}

function createInvitation(label: string, title: string, caption: string): WidgetContent {
  return {
    label,
    title,
    caption,
    streak: 0,
    summary: title,
    accessibilityLabel: `${label}. ${title}. ${caption}.`,
    url: TODAY_URL,
    rings: createRings({ AM: 0, PM: 0 }),
  };
}

/** `snapshot` is null while there is no profile. */
export function getWidgetContent(snapshot: Snapshot | null, now: ZonedTime): WidgetContent {
  if (!snapshot) return createInvitation('Basin', 'Take the quiz', 'Five questions');
  const date = getRoutineDate(now);
  if (countDaysBetween(snapshot.date, date) >= TIMELINE_DAY_COUNT) {
    return createInvitation('Basin', 'Start today', 'Three minutes');
  }

  const fractions = getFractionsOn(snapshot, date);
  const rings = createRings(fractions);
  const streak = getStreakOn(snapshot, date);
  const completedPeriods = PERIODS.filter((period) => fractions[period] === 1);
  const duePeriod = getDuePeriod(getWallClock(now).time, completedPeriods);
  const label = duePeriod ? 'Up next' : 'Today';
  const title = duePeriod ? PERIOD_LABELS[duePeriod] : 'Done';
  const caption = streak > 0 ? `${streak} day streak` : 'Start a streak';
  const ringStatuses = rings.map((ring) => `${ring.label}: ${ring.status}.`).join(' ');
  return {
    label,
    title,
    caption,
    streak,
    summary: streak > 0 ? `${title} · ${caption}` : `${title} routine`,
    accessibilityLabel: `${label}: ${title}. ${caption}. ${ringStatuses}`,
    url: duePeriod ? formatLink({ target: 'routine', period: duePeriod }) : TODAY_URL,
    rings,
  };
}
