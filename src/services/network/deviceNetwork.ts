import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './Network';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    // Android also reports changes of bandwidth and signal, which leave the connection as it was.
    let wasConnected: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      if (isConnected(state) === wasConnected) return;
      wasConnected = isConnected(state);
      listener(wasConnected);
    });
    return () => subscription.remove();
  },
};
