import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONTS,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  useTheme,
  type ColorName,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  const isSerif =
    variantStyle.fontFamily === FONTS.serif || variantStyle.fontFamily === FONTS.serifItalic;
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif ? MAX_FONT_SCALE.serif : MAX_FONT_SCALE.sans}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
