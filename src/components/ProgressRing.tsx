import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useTheme, type ColorName } from '@/theme';

import { getProgressBarProps, type ProgressProps } from './ProgressBar';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends ProgressProps {
  size: number;
  strokeWidth?: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  size,
  strokeWidth = 5,
  color = 'accent',
  children,
  ...progress
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const fraction = useAnimatedFraction(progress.fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  return (
    <View {...getProgressBarProps(progress)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.track}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {progress.fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
