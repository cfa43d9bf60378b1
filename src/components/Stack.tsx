import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** Lays out its children from top to bottom. */
export function Stack({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Lays out its children from left to right. */
export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : undefined };
  return <Stack align={align} style={[layout, style]} {...props} />;
}
