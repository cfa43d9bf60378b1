import { formatLink } from '../links/links';
import { TRIAL_REMINDER_LEAD_DAYS, type Entitlement } from '../entitlement/entitlement';
import { listRequiredSteps } from '../progress/dailyRoutine';
import { listCompletedPeriods, type MonthSummaries } from '../progress/monthSummary';
import { getProgress } from '../progress/progress';
import { PERIODS, type Period, type Routine } from '../routine/routine';
import { addDays, listDates, type LocalDate } from '../time/localDate';
import {
  getRoutineDate,
  ROUTINE_DATE_BOUNDARY,
  toEpochMs,
  type TimeOfDay,
  type ZonedTime,
} from '../time/zonedTime';
import { getReminderText, TRIAL_TEXT, type ReminderText } from './reminderText';

/** After this many missed days there is one reminder a day. */
export const TAPER_AFTER_MISSED_DAYS = 3;
/** After this many missed days there is none. */
export const STOP_AFTER_MISSED_DAYS = 7;

const TRIAL_REMINDER_ID = 'trial';
const MS_PER_DAY = 86_400_000;

export interface ReminderContext {
  times: Record<Period, TimeOfDay>;
  isEnabled: Record<Period, boolean>;
  routines: Record<Period, Routine>;
  summaries: MonthSummaries;
  excusedDates: readonly LocalDate[];
  isPro: boolean;
  entitlement: Entitlement | null;
}

export interface PlannedReminder {
  id: string;
  epochMs: number;
  content: ReminderText & { url: string };
}

export function getReminderId(date: LocalDate, period: Period): string {
  return `${date}:${period}`;
}

/** A `time` before the date boundary falls on the calendar day after the routine date. */
function getDeliveryEpochMs(date: LocalDate, time: TimeOfDay, timeZone: string): number {
  return toEpochMs(time < ROUTINE_DATE_BOUNDARY ? addDays(date, 1) : date, time, timeZone);
}

function planDay(
  context: ReminderContext,
  date: LocalDate,
  periods: readonly Period[],
  timeZone: string,
): PlannedReminder[] {
  const { times, routines, summaries, excusedDates, isPro } = context;
  const completedPeriods = listCompletedPeriods(summaries, date);
  const { currentStreak, missedDayCount } = getProgress(summaries, excusedDates, date);
  const openStreak = completedPeriods.length === 0 ? currentStreak : 0;
  return periods
    .filter((period) => !completedPeriods.includes(period))
    .map((period) => {
      const isTreatmentDay = listRequiredSteps({ routine: routines[period], date, isPro }).some(
        (step) => step.stepType === 'treatment' && step.daysPerWeek < 7,
      );
      return {
        id: getReminderId(date, period),
        epochMs: getDeliveryEpochMs(date, times[period], timeZone),
        content: {
          ...getReminderText({ period, isTreatmentDay, openStreak, missedDayCount }),
          url: formatLink({ target: 'routine', period }),
        },
      };
    });
}

function planRoutineReminders(context: ReminderContext, now: ZonedTime): PlannedReminder[] {
  const today = getRoutineDate(now);
  const enabledPeriods = PERIODS.filter((period) => context.isEnabled[period]);
  // Today is the first missed day, unless it already has a completed routine.
  const isTodayComplete = listCompletedPeriods(context.summaries, today).length > 0;
  const firstMissedIndex = isTodayComplete ? 1 : 0;
  return listDates(today, firstMissedIndex + STOP_AFTER_MISSED_DAYS).flatMap((date, index) => {
    const isTapered = index >= firstMissedIndex + TAPER_AFTER_MISSED_DAYS;
    const periods = isTapered ? enabledPeriods.slice(0, 1) : enabledPeriods;
    return planDay(context, date, periods, now.timeZone);
  });
}

function planTrialReminder(entitlement: Entitlement | null): PlannedReminder[] {
  if (!entitlement?.inTrial || !entitlement.expiresAt) return [];
  return [
    {
      id: TRIAL_REMINDER_ID,
      epochMs: Date.parse(entitlement.expiresAt) - TRIAL_REMINDER_LEAD_DAYS * MS_PER_DAY,
      content: { ...TRIAL_TEXT, url: formatLink({ target: 'settings' }) },
    },
  ];
}

/**
 * Returns every reminder after `now`, earliest first. No code runs while the app is closed, so the
 * plan assumes that the user does not return.
 */
export function planReminders(context: ReminderContext, now: ZonedTime): PlannedReminder[] {
  return [...planRoutineReminders(context, now), ...planTrialReminder(context.entitlement)]
    .filter(({ epochMs }) => epochMs > now.epochMs)
    .sort((first, second) => first.epochMs - second.epochMs);
}
