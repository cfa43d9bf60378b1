import type { ReminderContent, Reminders } from '@/services/reminders/Reminders';

import { addFakePermission, type FakePermission } from './fakePermission';
import { createListeners } from './listeners';

export interface FakeReminders extends Reminders, FakePermission {
  scheduled: Map<string, ReminderContent & { epochMs: number }>;
  /** The `url` of the reminder whose tap launches the app. */
  launchUrl: string | null;
  emitTap(url: string): void;
}

export function createFakeReminders(): FakeReminders {
  const scheduled: FakeReminders['scheduled'] = new Map();
  const tapListeners = createListeners<string>();
  const reminders: FakeReminders = addFakePermission<Omit<FakeReminders, keyof FakePermission>>({
    scheduled,
    launchUrl: null,
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: async (epochMs, id, content) => void scheduled.set(id, { ...content, epochMs }),
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    async getLaunchUrl() {
      const { launchUrl } = reminders;
      reminders.launchUrl = null;
      return launchUrl;
    },
    subscribeToTaps: tapListeners.subscribe,
    emitTap: tapListeners.emit,
  });
  return reminders;
}
