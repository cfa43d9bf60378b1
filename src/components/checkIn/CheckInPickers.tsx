import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CHECK_IN_TAGS, FEEL_LABELS, type CheckInTag } from '@domain/progress/checkIn';
import { capitalizeText } from '@domain/text/phrases';

import { SPACING } from '@/theme';

import { Chip } from '../Chip';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FeelFace } from './FeelFace';

interface FeelPickerProps {
  value: number | null;
  onChange(feelScore: number): void;
}

export function FeelPicker({ value, onChange }: FeelPickerProps): ReactElement {
  return (
    <Row role="radiogroup" accessibilityLabel="How your skin feels" align="flex-start">
      {FEEL_LABELS.map((label, index) => {
        const feelScore = index + 1;
        const isSelected = feelScore === value;
        return (
          <Touchable
            key={label}
            role="radio"
            accessibilityLabel={`${label}, ${feelScore} of ${FEEL_LABELS.length}`}
            aria-checked={isSelected}
            pressedScale={0.92}
            onPress={() => onChange(feelScore)}
            style={styles.option}
          >
            <FeelFace
              feelScore={feelScore}
              size={52}
              variant={isSelected ? 'selected' : 'neutral'}
            />
            <Text
              variant="captionStrong"
              color={isSelected ? 'accentText' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface TagPickerProps {
  value: readonly CheckInTag[];
  onChange(tags: CheckInTag[]): void;
}

export function TagPicker({ value, onChange }: TagPickerProps): ReactElement {
  const toggleTag = (toggledTag: CheckInTag): void =>
    onChange(
      CHECK_IN_TAGS.filter((tag) =>
        tag === toggledTag ? !value.includes(tag) : value.includes(tag),
      ),
    );
  return (
    <Stack gap="sm">
      <Text variant="smallStrong">Anything you notice?</Text>
      <Row gap="sm" isWrapping>
        {CHECK_IN_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={capitalizeText(tag)}
            icon="add"
            isSelected={value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ option: { flex: 1, alignItems: 'center', gap: SPACING.sm } });
