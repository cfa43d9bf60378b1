import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Period } from '@domain/routine/routine';
import type { LocalMonth } from '@domain/time/localDate';

/** What the paywall shows first. `routine` is the user's own result, as shown after the quiz. */
export type ProFeature =
  | 'routine'
  | 'treatment'
  | 'picks'
  | 'skinScan'
  | 'photos'
  | 'ingredientScans'
  | 'coach'
  | 'weeklyPlan';

export type TabParamList = {
  Today: undefined;
  Scan: undefined;
  Progress: undefined;
  Coach: undefined;
};

export interface SkinScanKey {
  month: LocalMonth;
  scanId: string;
}

export type RootParamList = {
  Welcome: undefined;
  Quiz: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RoutineOverview: { period: Period };
  Runner: { period: Period };
  ConfirmRoutineLog: { period: Period };
  Paywall: { feature: ProFeature };
  SubscriptionCheck: { feature: ProFeature };
  WeeklyPlan: undefined;
  Comeback: undefined;
  SkinScan: undefined;
  SkinScanResult: SkinScanKey;
  ScoreMethod: undefined;
  PhotoCompare: { first: SkinScanKey; second: SkinScanKey };
  IngredientScan: { source: 'camera' | 'text' };
  SavedLabel: { partitionId: string };
  Settings: undefined;
  EditProfile: undefined;
  ReminderSettings: undefined;
  WidgetHelp: undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}

type AppParamList = RootParamList;
