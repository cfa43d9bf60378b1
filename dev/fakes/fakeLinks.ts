import type { Links } from '@/services/links/Links';

import { createListeners } from './listeners';

export interface FakeLinks extends Links {
  launchUrl: string | null;
  /** Opens `url` while the app is running. */
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urlListeners = createListeners<string>();
  const links: FakeLinks = {
    launchUrl: null,
    getLaunchUrl: async () => links.launchUrl,
    subscribeToUrls: urlListeners.subscribe,
    emitUrl: urlListeners.emit,
  };
  return links;
}
