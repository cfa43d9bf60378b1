import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACING, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline banner. */
export function Notice({
  tone = 'neutral',
  icon = 'information-circle',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  useAnnouncement(title ?? message);
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
      <Stack isFlexible>
        {title && (
          <Text variant="smallStrong" color={text}>
            {title}
          </Text>
        )}
        <Text variant="small" color={text}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Touchable accessibilityLabel={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" color="accentText" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.md },
  action: { maxWidth: '32%', justifyContent: 'center' },
});
