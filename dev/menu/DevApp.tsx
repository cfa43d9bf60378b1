import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { Icon } from '@/components/Icon';
import { ServicesContext } from '@/providers/services';
import { COLORS, MIN_TOUCH_TARGET, RADIUS } from '@/theme';

import { DevMenu } from './DevMenu';
import type { DevServices } from './devServices';
import { overrides } from './overrides';

/** The app with a handle for the dev menu. Closing the menu launches the app again. */
export function DevApp({ services }: { services: DevServices }): ReactElement | null {
  const [view, setView] = useState<'loading' | 'app' | 'menu'>('loading');
  useEffect(
    () => void Promise.resolve(overrides.persist.rehydrate()).then(() => setView('app')),
    [],
  );

  if (view === 'loading') return null;
  if (view === 'menu') {
    return (
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <DevMenu services={services} onClose={() => setView('app')} />
        </ServicesContext>
      </SafeAreaProvider>
    );
  }
  return (
    <>
      <App services={services} />
      <Pressable
        role="button"
        accessibilityLabel="Dev menu"
        hitSlop={{ left: 12 }}
        onPress={() => setView('menu')}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="onAccent" />
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 18,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: COLORS.light.warning,
  },
});
