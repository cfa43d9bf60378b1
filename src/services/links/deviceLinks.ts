import { addEventListener, getInitialURL } from 'expo-linking';

import type { Links } from './Links';

export const deviceLinks: Links = {
  getLaunchUrl: getInitialURL,
  subscribeToUrls(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
