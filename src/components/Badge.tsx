import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, TONE_COLORS, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label that cannot be pressed. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, text } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="captionStrong" color={text} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function ProBadge(): ReactElement {
  return <Badge label="Pro" tone="accent" icon="lock-closed" />;
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
