import { ApiError } from '@domain/contracts/common';

import type { Network } from '@/services/network/Network';

import { createListeners } from './listeners';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = createListeners<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: listeners.subscribe,
    setOnline(value) {
      isOnline = value;
      listeners.emit(value);
    },
  };
}

export async function requireOnline(network: Network): Promise<void> {
  if (!(await network.isOnline())) throw new ApiError('offline');
}
