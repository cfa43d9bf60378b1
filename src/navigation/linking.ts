import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Link } from '@domain/links/links';
import type { Period } from '@domain/routine/routine';

import { useHasProfile } from '@/hooks/useRegimen';

import { usePendingLink } from './LinkProvider';
import type { RootParamList } from './routes';

type Navigation = NavigationContainerRefWithCurrent<RootParamList>;

/** A runner keeps the date on which it opened, so one left open since yesterday is replaced. */
function openNewRunner(navigation: Navigation, period: Period): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const otherRoutes = routes.filter(({ name }) => name !== 'Runner');
  navigation.resetRoot({
    index: otherRoutes.length,
    routes: [...otherRoutes, { name: 'Runner', params: { period } }],
  } as Parameters<Navigation['resetRoot']>[0]);
}

function openLink(navigation: Navigation, link: Link): void {
  switch (link.target) {
    case 'today':
      return navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    case 'streak':
      return navigation.navigate('Tabs', { screen: 'Progress' }, { pop: true });
    case 'settings':
      return navigation.navigate('Settings');
    case 'routine':
      return openNewRunner(navigation, link.period);
    case 'resume':
      return navigation.navigate('Runner', { period: link.period });
    case 'log':
      return navigation.navigate('ConfirmRoutineLog', { period: link.period });
  }
}

/** Returns the NavigationContainer props that open each link. Without a profile it is dropped. */
export function useLinking(): { ref: Navigation; onReady(): void } {
  const navigation = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  const hasProfile = useHasProfile();
  const { link, clearLink } = usePendingLink();

  useEffect(() => {
    if (!isReady || !link) return;
    clearLink();
    if (hasProfile) openLink(navigation, link);
  }, [clearLink, hasProfile, isReady, link, navigation]);

  return { ref: navigation, onReady: () => setIsReady(true) };
}
