import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

/** Follows `fraction` with an ease-out. Reanimated skips the animation under Reduce Motion. */
export function useAnimatedFraction(fraction: number): DerivedValue<number> {
  return useDerivedValue(
    () => withTiming(fraction, { duration: 500, easing: Easing.out(Easing.cubic) }),
    [fraction],
  );
}
