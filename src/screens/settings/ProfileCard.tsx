import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BUDGET_LABELS, CONCERN_LABELS, SKIN_TYPE_LABELS } from '@domain/profile/labels';

import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRegimen } from '@/hooks/useRegimen';
import { createThemedStyles, MONK_TONE_COLORS } from '@/theme';

export function ProfileCard({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const { skinType, monkTone, concerns, budget } = useRegimen().profile;
  const title = `${SKIN_TYPE_LABELS[skinType]} skin`;
  const details = [
    `Tone ${monkTone}`,
    ...concerns.map((concern) => CONCERN_LABELS[concern]),
    BUDGET_LABELS[budget],
  ];
  return (
    <TouchableCard
      accessibilityLabel={`Edit profile. ${title}, ${details.join(', ')}`}
      onPress={onPress}
    >
      <Row gap="lg">
        <View style={[styles.swatch, { backgroundColor: MONK_TONE_COLORS[monkTone - 1] }]} />
        <Stack gap="xs" isFlexible>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="small" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </Stack>
        <Icon name="create-outline" color="accentText" />
      </Row>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: {
    width: 48,
    height: 48,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
