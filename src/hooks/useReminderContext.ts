import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ReminderContext } from '@domain/reminders/planReminders';

import { useSession } from '@/providers/session';

import { useIsPro } from './useProAccess';
import { useRegimen } from './useRegimen';

/** Returns everything that `planReminders` depends on, other than the time. */
export function useReminderContext(): ReminderContext {
  const { database, entitlements } = useSession();
  const { profile, routines } = useRegimen();
  const isEnabled = useStore(database.habit.state, (habit) => habit.isReminderEnabled);
  const summaries = useStore(database.activity.summaries);
  const excusedDates = useStore(database.travelLog.state, (log) => log.excusedDates);
  const entitlement = useStore(entitlements.lastKnown)?.entitlement ?? null;
  const isPro = useIsPro();
  return useMemo(
    () => ({
      times: { AM: profile.amReminder, PM: profile.pmReminder },
      isEnabled,
      routines,
      summaries,
      excusedDates,
      isPro,
      entitlement,
    }),
    [profile, isEnabled, routines, summaries, excusedDates, isPro, entitlement],
  );
}
