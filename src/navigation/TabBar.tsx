import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { createThemedStyles, RADIUS, SPACING, TAB_BAR_HEIGHT, useTheme } from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Today: { active: 'sunny', inactive: 'sunny-outline' },
  Scan: { active: 'scan', inactive: 'scan-outline' },
  Progress: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  Coach: { active: 'chatbubble', inactive: 'chatbubble-outline' },
};

/** Floats over the content. A tab screen pads its bottom by useTabBarClearance. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarClearance() - TAB_BAR_HEIGHT;
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[styles.scrimGradient, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={[styles.bar, { bottom }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'text' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              accessibilityLabel={name}
              aria-selected={isActive}
              pressedScale={0.94}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon
                name={TAB_ICONS[name as keyof TabParamList][isActive ? 'active' : 'inactive']}
                size={22}
                color={color}
              />
              <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
              {isActive && <View style={styles.dot} />}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrimGradient: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingBottom: 2 },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
