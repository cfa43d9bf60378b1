import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' },
} as const;

interface NavigationBarProps {
  exit?: keyof typeof EXIT_BUTTONS;
  /** Defaults to leaving the screen. */
  onExit?(): void;
  trailing?: ReactNode;
  /** Shown between the exit button and `trailing`. */
  children?: ReactNode;
}

export function NavigationBar({
  exit = 'back',
  onExit,
  trailing,
  children,
}: NavigationBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap="lg" style={styles.bar}>
      <IconButton {...EXIT_BUTTONS[exit]} onPress={onExit ?? navigation.goBack} />
      <Stack isFlexible>{children}</Stack>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.sm },
  trailing: { minWidth: MIN_TOUCH_TARGET, alignItems: 'flex-end' },
});
