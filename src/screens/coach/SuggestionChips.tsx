import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, RADIUS, SCREEN_PADDING, SPACING } from '@/theme';

interface SuggestionChipsProps {
  questions: readonly string[];
  isDisabled: boolean;
  onSelect(question: string): void;
}

export function SuggestionChips({
  questions,
  isDisabled,
  onSelect,
}: SuggestionChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {questions.map((question) => (
        <Touchable
          key={question}
          accessibilityLabel={question}
          pressedScale={0.94}
          isDisabled={isDisabled}
          onPress={() => onSelect(question)}
          style={styles.chip}
        >
          <Text variant="smallStrong" color="accentText">
            {question}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
}));
