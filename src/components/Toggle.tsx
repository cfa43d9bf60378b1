import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { COLORS, createThemedStyles, RADIUS } from '@/theme';

import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface ToggleProps {
  accessibilityLabel: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The system switch is 31 points high. This one has the 44-point target of every other control. */
export function Toggle({ isOn, onChange, ...props }: ToggleProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.track, isOn && styles.activeTrack, props.isDisabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', marginVertical: -4 },
  track: {
    padding: 2,
    paddingRight: THUMB_TRAVEL + 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.light.card,
  },
}));
