import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';

import { FocusLayout } from '@/components/FocusLayout';
import { SheetProvider } from '@/components/SheetProvider';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useHasProfile } from '@/hooks/useRegimen';
import { ComebackScreen } from '@/screens/comeback/ComebackScreen';
import { ConfirmRoutineLogScreen } from '@/screens/confirmRoutineLog/ConfirmRoutineLogScreen';
import { CreditsScreen } from '@/screens/credits/CreditsScreen';
import { EditProfileScreen } from '@/screens/editProfile/EditProfileScreen';
import { IngredientScanScreen } from '@/screens/ingredientScan/IngredientScanScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { PhotoCompareScreen } from '@/screens/photoCompare/PhotoCompareScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';
import { QuizScreen } from '@/screens/quiz/QuizScreen';
import { ReminderSettingsScreen } from '@/screens/reminderSettings/ReminderSettingsScreen';
import { RoutineOverviewScreen } from '@/screens/routineOverview/RoutineOverviewScreen';
import { RunnerScreen } from '@/screens/runner/RunnerScreen';
import { SavedLabelScreen } from '@/screens/savedLabel/SavedLabelScreen';
import { ScoreMethodScreen } from '@/screens/scoreMethod/ScoreMethodScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SkinScanScreen } from '@/screens/skinScan/SkinScanScreen';
import { SkinScanResultScreen } from '@/screens/skinScanResult/SkinScanResultScreen';
import { SubscriptionCheckScreen } from '@/screens/subscriptionCheck/SubscriptionCheckScreen';
import { TermsScreen } from '@/screens/terms/TermsScreen';
import { WeeklyPlanScreen } from '@/screens/weeklyPlan/WeeklyPlanScreen';
import { WelcomeScreen } from '@/screens/welcome/WelcomeScreen';
import { WidgetHelpScreen } from '@/screens/widgetHelp/WidgetHelpScreen';
import { useTheme } from '@/theme';

import { useLinking } from './linking';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** No screen is a native modal, because iOS would draw it above the sheets and toasts. */
export function RootNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const hasProfile = useHasProfile();
  const [hadProfileAtLaunch] = useState(hasProfile);
  const isReducedMotion = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} {...useLinking()}>
      <StatusBar style="auto" />
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isReducedMotion ? 'fade' : 'default' }}
        >
          {hasProfile ? (
            <>
              <Stack.Screen name="Tabs">
                {() => <TabNavigator isProfileNew={!hadProfileAtLaunch} />}
              </Stack.Screen>
              <Stack.Screen name="RoutineOverview" component={RoutineOverviewScreen} />
              <Stack.Screen name="WeeklyPlan" component={WeeklyPlanScreen} />
              <Stack.Screen name="ScoreMethod" component={ScoreMethodScreen} />
              <Stack.Screen name="SavedLabel" component={SavedLabelScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="EditProfile" component={EditProfileScreen} />
              <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
              <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
              <Stack.Screen name="Privacy" component={PrivacyScreen} />
              <Stack.Screen name="Terms" component={TermsScreen} />
              <Stack.Screen name="Credits" component={CreditsScreen} />

              <Stack.Group
                screenOptions={{ animation: isReducedMotion ? 'fade' : 'slide_from_bottom' }}
              >
                <Stack.Screen name="Paywall" component={PaywallScreen} />
                <Stack.Screen name="SubscriptionCheck" component={SubscriptionCheckScreen} />
                <Stack.Screen name="Comeback" component={ComebackScreen} />
                <Stack.Screen name="ConfirmRoutineLog" component={ConfirmRoutineLogScreen} />
                <Stack.Screen name="IngredientScan" component={IngredientScanScreen} />
              </Stack.Group>
              <Stack.Group
                screenOptions={{ animation: 'fade' }}
                screenLayout={({ children }) => <FocusLayout>{children}</FocusLayout>}
              >
                <Stack.Screen
                  name="Runner"
                  component={RunnerScreen}
                  getId={({ params }) => params.period}
                />
                <Stack.Screen name="SkinScan" component={SkinScanScreen} />
                <Stack.Screen name="SkinScanResult" component={SkinScanResultScreen} />
                <Stack.Screen name="PhotoCompare" component={PhotoCompareScreen} />
              </Stack.Group>
            </>
          ) : (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="Quiz" component={QuizScreen} />
            </>
          )}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
