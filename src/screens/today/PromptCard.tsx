import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';

export const PROMPT_ARTWORK_SIZE = 56;

interface PromptCardProps {
  accessibilityLabel: string;
  artwork: ReactNode;
  title: string;
  description: string;
  trailing: ReactNode;
  onPress(): void;
}

/** A card on Today that has the same layout as a routine that is not due. */
export function PromptCard({
  artwork,
  title,
  description,
  trailing,
  ...touchableProps
}: PromptCardProps): ReactElement {
  return (
    <TouchableCard style={styles.card} {...touchableProps}>
      <Row style={styles.content}>
        {artwork}
        <Stack isFlexible>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </Stack>
        {trailing}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.lg }, content: { gap: 14 } });
