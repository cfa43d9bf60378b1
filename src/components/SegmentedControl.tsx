import type { ReactElement } from 'react';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      align="stretch"
      style={styles.track}
    >
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          accessibilityLabel={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text
            variant="smallStrong"
            color={option.value === value ? 'accentText' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.card },
}));
