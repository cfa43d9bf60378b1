import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Row } from '@/components/Stack';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { BUBBLE_TAIL_RADIUS } from './MessageCards';

const DOT_DELAYS_MS = [0, 160, 320];

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const opacity = useSharedValue(0.9);

  useEffect(() => {
    if (isReducedMotion) return;
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.25, { duration: 480 }), -1, true)));
  }, [delayMs, isReducedMotion, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" accessibilityLabel="Finding an answer" style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-start',
    gap: 6,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
