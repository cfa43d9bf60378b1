import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { HapticEvent } from '@/services/haptics/Haptics';
import { MIN_TOUCH_TARGET } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  /** Null when the press handler plays a haptic of its own. */
  haptic?: HapticEvent | null;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const TOUCH_TARGET: ViewStyle = { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET };

/** The base of every control: a role, a label, a 44-point target, press feedback and a haptic. */
export function Touchable({
  role = 'button',
  onPress,
  isDisabled,
  haptic = 'selection',
  pressedScale = 0.985,
  style,
  ...props
}: TouchableProps): ReactElement {
  const playHaptic = useHaptics();
  const pressedStyle: ViewStyle = useReducedMotion()
    ? { opacity: 0.6 }
    : { opacity: 0.85, transform: [{ scale: pressedScale }] };
  const handlePress = (): void => {
    if (haptic) playHaptic(haptic);
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [TOUCH_TARGET, style, pressed && pressedStyle]}
      {...props}
    />
  );
}
