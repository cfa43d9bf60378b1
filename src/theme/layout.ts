import type { ColorScheme } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 20, card: 24, sheet: 30, pill: 999 } as const;

export const SCREEN_PADDING = 20;
export const MIN_TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 66;

export interface Shadows {
  card: string;
  floating: string;
}

/** Values for the `boxShadow` style. */
export const SHADOWS: Record<ColorScheme, Shadows> = {
  light: {
    card: '0 2px 6px rgba(8, 22, 56, 0.04), 0 12px 28px rgba(8, 22, 56, 0.07)',
    floating: '0 8px 26px rgba(10, 26, 47, 0.14)',
  },
  dark: {
    card: '0 10px 28px rgba(0, 0, 0, 0.35)',
    floating: '0 8px 26px rgba(0, 0, 0, 0.6)',
  },
};
