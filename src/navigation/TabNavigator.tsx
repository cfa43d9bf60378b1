import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useComebackPrompt } from '@/hooks/useComebackPrompt';
import { useIsPro } from '@/hooks/useProAccess';
import { CoachScreen } from '@/screens/coach/CoachScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { ScanScreen } from '@/screens/scan/ScanScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ isProfileNew }: { isProfileNew: boolean }): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const showQuizResult = useEffectEvent(() => {
    if (isProfileNew && !isPro) navigation.navigate('Paywall', { feature: 'routine' });
  });
  useEffect(() => showQuizResult(), []);
  useComebackPrompt();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Coach" component={CoachScreen} />
    </Tabs.Navigator>
  );
}
