import { TRIAL_REMINDER_LEAD_DAYS } from '../entitlement/entitlement';
import type { Period } from '../routine/routine';
import { formatCount } from '../text/phrases';

export interface ReminderText {
  title: string;
  body: string;
}

/** What will be true when the reminder arrives, if the user does not open the app before then. */
export interface ReminderSituation {
  period: Period;
  /** True when a treatment that is not daily falls on this routine. */
  isTreatmentDay: boolean;
  /** The length of the streak that this routine would extend, or 0. */
  openStreak: number;
  missedDayCount: number;
}

const MIN_MENTIONED_STREAK = 2;
const GENTLE_RETURN_MISSED_DAYS = 2;

// No text names an active or a skin concern, because it appears on the lock screen.
const ROUTINE_TEXTS: Record<Period, ReminderText> = {
  AM: { title: 'Morning routine', body: 'A couple of minutes, ending with sunscreen.' },
  PM: { title: 'Evening routine', body: 'Wash off the day before bed.' },
};

const TREATMENT_TEXTS: Record<Period, ReminderText> = {
  AM: { title: 'Treatment morning', body: 'Your treatment is on today. Finish with sunscreen.' },
  PM: { title: 'Treatment night', body: 'Your treatment is on tonight. A thin layer is enough.' },
};

const GENTLE_RETURN_TEXTS: Record<Period, ReminderText> = {
  AM: { title: "Whenever you're ready", body: 'Your morning routine is right where you left it.' },
  PM: { title: "Whenever you're ready", body: 'A quick wash tonight is a good place to start.' },
};

export const TRIAL_TEXT: ReminderText = {
  title: `Your free trial ends in ${formatCount(TRIAL_REMINDER_LEAD_DAYS, 'day')}`,
  body: 'To keep Basin Pro, do nothing. To avoid the charge, cancel at least a day before it ends.',
};

export function getReminderText(situation: ReminderSituation): ReminderText {
  const { period, isTreatmentDay, openStreak, missedDayCount } = situation;
  if (missedDayCount >= GENTLE_RETURN_MISSED_DAYS) return GENTLE_RETURN_TEXTS[period];
  if (isTreatmentDay) return TREATMENT_TEXTS[period];
  if (openStreak < MIN_MENTIONED_STREAK) return ROUTINE_TEXTS[period];
  return {
    title: ROUTINE_TEXTS[period].title,
    body: `${openStreak} days in a row. This one makes it ${openStreak + 1}.`,
  };
}
