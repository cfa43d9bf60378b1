import type { ReactElement } from 'react';

import { createThemedStyles, SPACING } from '@/theme';

import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** Serif figures in equal columns, each above its label. */
export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch">
      {stats.map(({ label, value }, index) => (
        <Stack
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          align="center"
          isFlexible
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <Text variant="subtitle" align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stat: { gap: 2, paddingHorizontal: SPACING.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
}));
