import { useCallback, useContext } from 'react';

import { useServices } from '@/providers/services';
import { SessionContext } from '@/providers/session';
import type { HapticEvent } from '@/services/haptics/Haptics';

/** Returns `playHaptic`, which does nothing when the user has turned haptics off. */
export function useHaptics(): (event: HapticEvent) => void {
  const { haptics } = useServices();
  // The launch error screens have no session, and so no setting to read.
  const settings = useContext(SessionContext)?.database.settings;
  return useCallback(
    (event) => {
      if (settings?.state.getState().isHapticsEnabled) haptics.playHaptic(event);
    },
    [haptics, settings],
  );
}
