import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, DarkTheme, NAVY_GRADIENT, RADIUS, SPACING } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

type CardVariant = 'raised' | 'flat' | 'tinted';

export function Card({
  variant = 'raised',
  style,
  ...props
}: ViewProps & { variant?: CardVariant }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

export function TouchableCard({
  variant = 'raised',
  style,
  ...props
}: TouchableProps & { variant?: CardVariant }): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.card, styles[variant], style]} {...props} />;
}

/** The navy card for a screen's headline content. Its children use the dark theme. */
export function FeatureCard({ style, children, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={NAVY_GRADIENT}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.2, y: 1 }}
      style={[styles.card, styles.feature, style]}
      {...props}
    >
      <DarkTheme>{children}</DarkTheme>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, scheme }) => ({
  card: {
    padding: SPACING.xl,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
  flat: { backgroundColor: colors.card },
  tinted: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  feature: { borderWidth: scheme === 'dark' ? 1 : 0, overflow: 'hidden' },
}));
