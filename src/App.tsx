import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { LinkProvider } from '@/navigation/LinkProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { BackgroundTasks } from '@/providers/BackgroundTasks';
import { NowProvider } from '@/providers/NowProvider';
import { ServicesContext } from '@/providers/services';
import { SessionProvider } from '@/providers/SessionProvider';
import { VoiceLogGate } from '@/providers/VoiceLogGate';
import { LoadingScreen } from '@/screens/launch/LaunchScreens';
import { createCrashReport } from '@/services/crashReporter/crashReport';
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
  // A stale live activity remains when the app was terminated during a routine.
  useEffect(() => services.liveActivities.endAll(), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={deletionGuard.services}>
          <LinkProvider>
            <ErrorBoundary
              onError={(error) => services.crashReporter.record(createCrashReport(error))}
            >
              <SessionProvider deletionGuard={deletionGuard}>
                <VoiceLogGate>
                  <NowProvider>
                    <BackgroundTasks />
                    {areFontsLoaded || fontError ? <RootNavigator /> : <LoadingScreen />}
                  </NowProvider>
                </VoiceLogGate>
              </SessionProvider>
            </ErrorBoundary>
          </LinkProvider>
          <ToastHost />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
