import { useEffect, useState } from 'react';

import { useServices } from '@/providers/services';

/** For display. Before an action, await `network.isOnline()` instead. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    network.isOnline().then(setIsOnline, () => undefined);
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
