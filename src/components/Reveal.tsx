import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { useReducedMotion } from '@/hooks/useReducedMotion';

const RISE_DISTANCE = 16;
const STAGGER_MS = 60;
const MAX_STAGGER_INDEX = 5;

interface RevealProps extends ViewProps {
  /** The position in a list whose items enter one after another. */
  index?: number;
}

/** Rises and fades in when it mounts. With Reduce Motion it only fades. */
export function Reveal({ index = 0, style, ...props }: RevealProps): ReactElement {
  const isReducedMotion = useReducedMotion();
  const progress = useSharedValue(0);
  const delayMs = isReducedMotion ? 0 : Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
  const riseDistance = isReducedMotion ? 0 : RISE_DISTANCE;

  useEffect(() => {
    const duration = isReducedMotion ? 220 : 440;
    const easing = Easing.bezier(0.22, 1, 0.36, 1);
    const fade = withTiming(1, { duration, easing, reduceMotion: ReduceMotion.Never });
    progress.set(withDelay(delayMs, fade, ReduceMotion.Never));
  }, [delayMs, isReducedMotion, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * riseDistance }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
