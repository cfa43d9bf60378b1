import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  /** Starts or confirms. */
  primary: { fill: 'accent', text: 'onAccent' },
  /** Leads onboarding and empty states. */
  ink: { fill: 'text', text: 'background' },
  secondary: { fill: 'inset', text: 'text' },
  tinted: { fill: 'accentTint', text: 'accentText' },
  danger: { fill: 'dangerText', text: 'background' },
  text: { fill: null, text: 'textSecondary' },
  link: { fill: null, text: 'accentText' },
} satisfies Record<string, { fill: ColorName | null; text: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'accessibilityLabel' | 'children'> {
  label: string;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Ignores presses without changing the appearance. */
  isBusy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading || isBusy}
      haptic="button"
      pressedScale={0.97}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        (isCompact || !fill) && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
      <Text
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={text}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.lg },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
