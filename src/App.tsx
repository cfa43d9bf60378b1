import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { RootNavigator } from '@/navigation/RootNavigator';
import { BackgroundTasks } from '@/providers/BackgroundTasks';
import { NowProvider } from '@/providers/NowProvider';
import { ServicesContext } from '@/providers/services';
import { SessionProvider } from '@/providers/SessionProvider';
import { LoadingScreen } from '@/screens/launch/LaunchScreens';
import type { Services } from '@/services/Services';
import { createDeletionGuard } from '@/store/dataDeletion';

const FONT_FILES = {
  InstrumentSerif_400Regular,
  InstrumentSerif_400Regular_Italic,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...Ionicons.font,
};

export function App({ services }: { services: Services }): ReactElement {
  const [deletionGuard] = useState(() => createDeletionGuard(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={deletionGuard.services}>
          <ErrorBoundary>
            <SessionProvider deletionGuard={deletionGuard}>
              <NowProvider>
                <BackgroundTasks />
                {areFontsLoaded || fontError ? <RootNavigator /> : <LoadingScreen />}
              </NowProvider>
            </SessionProvider>
          </ErrorBoundary>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
