import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { RADIUS, useTheme, type ColorName } from '@/theme';

export interface ProgressProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
}

export function getProgressBarProps({ accessibilityLabel, fraction }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}

interface ProgressBarProps extends ProgressProps {
  height?: number;
  color?: ColorName;
}

export function ProgressBar({
  height = 6,
  color = 'accent',
  ...progress
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const fraction = useAnimatedFraction(progress.fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  const bar = { height, borderRadius: RADIUS.pill };
  return (
    <View {...getProgressBarProps(progress)} style={[bar, { backgroundColor: colors.track }]}>
      <Animated.View style={[bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}
