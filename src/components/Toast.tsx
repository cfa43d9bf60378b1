import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, RADIUS, SCREEN_PADDING, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function showToast(message: string, icon: IconName = 'checkmark-circle'): void {
  ToastMessage.show({ type: 'pill', text1: message, props: { icon } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  ToastMessage.hide();
}

function ToastPill({ message, icon }: { message?: string; icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.pill}>
      <Icon name={icon} size={18} color="background" />
      <Text variant="smallStrong" color="background" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  pill: ({ text1, props }) => <ToastPill message={text1} icon={props.icon} />,
  // The library renders its default type, hidden, until the first toast.
  success: () => null,
};

export function ToastHost(): ReactElement {
  return <ToastMessage config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 18,
    paddingVertical: 13,
    borderRadius: RADIUS.card,
    // The border separates a dark toast from an always-dark screen.
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
