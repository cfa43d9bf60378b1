import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';
import { SHADOWS, type Shadows } from './layout';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  shadows: Shadows;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light, shadows: SHADOWS.light },
  dark: { scheme: 'dark', colors: COLORS.dark, shadows: SHADOWS.dark },
};

const ForcedDarkContext = createContext(false);

/** Gives `children` the dark theme regardless of the system setting. */
export function DarkTheme({
  isEnabled = true,
  children,
}: {
  isEnabled?: boolean;
  children: ReactNode;
}): ReactElement {
  return <ForcedDarkContext value={isEnabled}>{children}</ForcedDarkContext>;
}

export function useTheme(): Theme {
  const isForcedDark = useContext(ForcedDarkContext);
  const systemScheme = useColorScheme();
  return THEMES[isForcedDark || systemScheme === 'dark' ? 'dark' : 'light'];
}

/** Builds the style sheet once per scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
