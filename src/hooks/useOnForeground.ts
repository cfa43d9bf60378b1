import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/services';

/** Calls `listener` each time the app returns from the background. */
export function useOnForeground(listener: () => void): void {
  const { system } = useServices();
  const handleForeground = useEffectEvent(listener);
  useEffect(() => system.subscribeToForeground(() => handleForeground()), [system]);
}
