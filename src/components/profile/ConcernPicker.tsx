import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONCERN_LABELS } from '@domain/profile/labels';
import { CONCERNS, type Concern } from '@domain/profile/profile';

import { SPACING } from '@/theme';

import { Icon } from '../Icon';
import { OptionCard } from '../OptionCard';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const CONCERN_DESCRIPTIONS: Record<Concern, string> = {
  acne: 'Spots, blackheads',
  dryness: 'Flakes, tightness',
  oiliness: 'Shine, big pores',
  darkSpots: 'Marks that linger',
  redness: 'Flushing, blotches',
  wrinkles: 'Lines, creases',
  texture: 'Rough or bumpy',
  dullness: 'Looking tired',
};

interface ConcernPickerProps {
  value: readonly Concern[];
  onChange(value: Concern[]): void;
}

export function ConcernPicker({ value, onChange }: ConcernPickerProps): ReactElement {
  const toggleConcern = (toggled: Concern): void =>
    onChange(CONCERNS.filter((concern) => value.includes(concern) !== (concern === toggled)));
  return (
    <Row gap="md" align="stretch" isWrapping>
      {CONCERNS.map((concern) => {
        const isSelected = value.includes(concern);
        return (
          <OptionCard
            key={concern}
            role="checkbox"
            accessibilityLabel={`${CONCERN_LABELS[concern]}. ${CONCERN_DESCRIPTIONS[concern]}`}
            isSelected={isSelected}
            onPress={() => toggleConcern(concern)}
            style={styles.option}
          >
            <Stack gap="xs" isFlexible>
              <Row justify="space-between">
                <Text variant="bodyStrong" style={styles.label}>
                  {CONCERN_LABELS[concern]}
                </Text>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'accent' : 'borderStrong'}
                />
              </Row>
              <Text variant="small" color="textSecondary">
                {CONCERN_DESCRIPTIONS[concern]}
              </Text>
            </Stack>
          </OptionCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'flex-start',
    paddingHorizontal: 14,
    paddingVertical: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
