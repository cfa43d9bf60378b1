import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createThemedStyles, SCREEN_PADDING, SPACING } from '@/theme';

import { AboutButton } from './IntroPage';

interface ThreadHeaderProps {
  onOpenAbout(): void;
  onDelete(): void;
}

export function ThreadHeader({ onOpenAbout, onDelete }: ThreadHeaderProps): ReactElement {
  const styles = useStyles();
  const [isConfirming, setIsConfirming] = useState(false);

  function askToDelete(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <Row gap="sm" style={styles.header}>
      <Stack isFlexible>
        <Text role="heading" variant="subtitle">
          Coach
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          Written answers, not a doctor
        </Text>
      </Stack>
      <AboutButton onPress={onOpenAbout} />
      <IconButton icon="trash-outline" accessibilityLabel="Delete thread" onPress={askToDelete} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this thread?"
          message="Your questions and their answers are removed from this phone for good. It doesn't reset today's limit."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
