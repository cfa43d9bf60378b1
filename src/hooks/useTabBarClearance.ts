import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/theme';

/** Returns the distance from the bottom of the window to the top of the floating tab bar. */
export function useTabBarClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + TAB_BAR_HEIGHT;
}
