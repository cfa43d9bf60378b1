import type { ReactElement, ReactNode } from 'react';

import { Stack } from '@/components/Stack';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { createThemedStyles, SCREEN_PADDING, SPACING } from '@/theme';

/** Holds `children` above the floating tab bar, or directly above the keyboard that covers it. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const tabBarClearance = useTabBarClearance();
  const paddingBottom = SPACING.sm + (useIsKeyboardVisible() ? 0 : tabBarClearance);
  return (
    <Stack testID="coach-dock" gap="sm" style={[styles.dock, { paddingBottom }]}>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
