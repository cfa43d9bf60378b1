import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/Toast';
import { API_ERROR_COPY } from '@/copy/errors';
import type { ProFeature } from '@/navigation/routes';
import { useServices } from '@/providers/services';

import { useProAccess } from './useProAccess';

/** Returns a function that runs `action` while online, and otherwise says so. */
export function useRunWhenOnline(): (action: () => void) => Promise<void> {
  const { network } = useServices();
  return async (action) => {
    if (await network.isOnline().catch(() => true)) action();
    else showToast(API_ERROR_COPY.offline.title, 'cloud-offline');
  };
}

/** Returns a function that checks the entitlement, then the network, and opens the skin scan. */
export function useStartSkinScan(): () => void {
  const navigation = useNavigation();
  const { runWithPro } = useProAccess();
  const runWhenOnline = useRunWhenOnline();
  const openScanner = (): void => navigation.navigate('SkinScan');
  return () => void runWithPro('skinScan', () => void runWhenOnline(openScanner));
}

/**
 * Returns a function for a request that the server refused for lack of Pro. It opens the paywall
 * and calls `retry` after a purchase. While the user still appears to have Pro it does neither,
 * because the retry would be refused again.
 */
export function useOfferPro(feature: ProFeature): (retry: () => void) => Promise<void> {
  const { runWithPro } = useProAccess();
  return async (retry) => {
    let isPaywallOpen = false;
    await runWithPro(feature, () => {
      if (isPaywallOpen) retry();
    });
    isPaywallOpen = true;
  };
}
