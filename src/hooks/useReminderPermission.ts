import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services';
import type { PermissionStatus } from '@/services/permission';

import { useOnForeground } from './useOnForeground';

export interface ReminderPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** Shows the system dialog, if the system still allows it. */
  requestPermission(): Promise<void>;
}

/** Reads the permission again on foreground, because it can change in the system settings. */
export function useReminderPermission(): ReminderPermission {
  const { reminders } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.getPermissionStatus(),
  });
  useOnForeground(() => void refetch());
  return {
    status,
    async requestPermission() {
      await reminders.requestPermission().catch(() => undefined);
      await refetch();
    },
  };
}
