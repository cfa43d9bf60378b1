import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { RADIUS, useTheme } from '@/theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A pulsing block with the size of the content that is loading. */
export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const opacity = useSharedValue(0.7);

  useEffect(() => {
    if (!isReducedMotion) opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true));
  }, [isReducedMotion, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const block = { height, width, borderRadius: RADIUS.lg, backgroundColor: colors.track };
  return <Animated.View aria-hidden style={[block, animatedStyle]} />;
}
