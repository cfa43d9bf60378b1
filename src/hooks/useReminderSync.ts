import { useEffect, useState } from 'react';

import { useNow } from '@/providers/NowProvider';
import { useServices } from '@/providers/services';
import { createReminderSync } from '@/services/reminders/reminderSync';

import { useReminderContext } from './useReminderContext';
import { useReminderPermission } from './useReminderPermission';

/** Rebuilds the reminders when their inputs or the permission change, and on each clock reading. */
export function useReminderSync(): void {
  const { reminders, clock } = useServices();
  const [syncReminders] = useState(() => createReminderSync(reminders, clock));
  const context = useReminderContext();
  const permissionStatus = useReminderPermission().status;
  const now = useNow();

  useEffect(() => {
    const controller = new AbortController();
    void syncReminders(context, controller.signal);
    return () => controller.abort();
  }, [syncReminders, context, permissionStatus, now]);
}
