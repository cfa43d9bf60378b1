import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useAccountConnection } from '@/api/useAccountConnection';
import { useHasProfile } from '@/hooks/useRegimen';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useSkinScanRecovery } from '@/hooks/useSkinScanRecovery';
import { useWidgetSync } from '@/hooks/useWidgetSync';

import { useServices } from './services';
import { useSession } from './session';

/** Calls `listener` when the app returns to the foreground and when the network comes back. */
function useOnReachable(listener: () => void): void {
  const { network, system } = useServices();
  const handleReachable = useEffectEvent(listener);
  useEffect(() => system.subscribeToForeground(() => handleReachable()), [system]);
  useEffect(() => network.subscribe((isOnline) => isOnline && handleReachable()), [network]);
}

function ProfileTasks(): null {
  const { entitlements } = useSession();
  useEffect(() => void entitlements.verifyEntitlement(), [entitlements]);
  useOnReachable(() => void entitlements.verifyEntitlement());
  useReminderSync();
  useSkinScanRecovery();
  return null;
}

/** The work that runs whichever screen is open. */
export function BackgroundTasks(): ReactElement | null {
  const connection = useAccountConnection();
  useOnReachable(() => {
    if (!connection.isSuccess) void connection.refetch();
  });
  useWidgetSync();
  return useHasProfile() ? <ProfileTasks /> : null;
}
