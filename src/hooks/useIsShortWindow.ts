import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on a small phone, where artwork is reduced or hidden. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
