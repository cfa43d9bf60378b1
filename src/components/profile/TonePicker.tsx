import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, MONK_TONE_COLORS, RADIUS, SPACING } from '@/theme';

import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TONE_DESCRIPTIONS = [
  'light',
  'light',
  'light',
  'medium',
  'medium',
  'medium',
  'deep',
  'deep',
  'deep',
  'deep',
];

interface TonePickerProps {
  value?: number;
  onChange(value: number): void;
}

export function TonePicker({ value, onChange }: TonePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg">
      <Row role="radiogroup" accessibilityLabel="Skin tone" isWrapping style={styles.grid}>
        {MONK_TONE_COLORS.map((backgroundColor, index) => {
          const tone = index + 1;
          return (
            <Touchable
              key={tone}
              role="radio"
              accessibilityLabel={`Tone ${tone}, ${TONE_DESCRIPTIONS[index]}`}
              aria-checked={tone === value}
              pressedScale={0.94}
              onPress={() => onChange(tone)}
              style={styles.option}
            >
              <View style={[styles.ring, tone === value && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor }]} />
              </View>
              <Text
                variant="smallStrong"
                color={tone === value ? 'accentText' : 'textSecondary'}
                align="center"
              >
                {tone}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        Monk Skin Tone Scale by Ellis Monk, 2019. CC BY 4.0.
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { rowGap: SPACING.lg },
  option: { width: '20%', gap: SPACING.xs },
  ring: { padding: 3, borderRadius: RADIUS.card, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    aspectRatio: 0.66,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
