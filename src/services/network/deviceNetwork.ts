import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from './Network';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetwork: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
