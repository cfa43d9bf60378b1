import { listCompletedPeriods } from '@domain/progress/monthSummary';
import {
  getReminderId,
  planReminders,
  type ReminderContext,
} from '@domain/reminders/planReminders';
import { getRoutineDate } from '@domain/time/zonedTime';

import type { Clock } from '../clock/Clock';
import type { Reminders } from './Reminders';

/** Makes the scheduled reminders match `context`. It changes nothing once `signal` is aborted. */
export type ReminderSync = (context: ReminderContext, signal: AbortSignal) => Promise<void>;

/** The returned function runs its calls one after another and never rejects. */
export function createReminderSync(reminders: Reminders, clock: Clock): ReminderSync {
  let queue = Promise.resolve();

  async function applyPlan(context: ReminderContext, signal: AbortSignal): Promise<void> {
    const isGranted = (await reminders.getPermissionStatus()) === 'granted';
    const scheduledIds = await reminders.listScheduledIds();
    const now = clock.getNow();
    const today = getRoutineDate(now);
    const plan = isGranted ? planReminders(context, now) : [];
    const obsoleteIds = new Set([
      ...scheduledIds.filter((id) => !plan.some((reminder) => reminder.id === id)),
      // The reminder of a completed routine may already be in the notification list.
      ...listCompletedPeriods(context.summaries, today).map((period) =>
        getReminderId(today, period),
      ),
    ]);

    for (const id of obsoleteIds) {
      if (signal.aborted) return;
      await reminders.cancel(id);
    }
    for (const { epochMs, id, content } of plan) {
      if (signal.aborted) return;
      await reminders.schedule(epochMs, id, content);
    }
  }

  return (context, signal) => {
    // A failure needs no retry of its own, because every foreground syncs again.
    queue = queue.then(() => applyPlan(context, signal)).catch(() => undefined);
    return queue;
  };
}
