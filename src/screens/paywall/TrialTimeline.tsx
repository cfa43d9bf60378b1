import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TRIAL_REMINDER_LEAD_DAYS } from '@domain/entitlement/entitlement';
import { formatPrice, type Offer } from '@domain/entitlement/offers';
import { addDays, type LocalDate } from '@domain/time/localDate';

import { Icon, type IconName } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/copy/dates';
import { createThemedStyles } from '@/theme';

const MARKER_SIZE = 28;

export function TrialTimeline({
  offer,
  purchaseDate,
}: {
  offer: Offer;
  purchaseDate: LocalDate;
}): ReactElement {
  const styles = useStyles();
  const chargeDate = addDays(purchaseDate, offer.trialDays);
  const milestones: { icon: IconName; title: string; description: string }[] = [
    { icon: 'lock-open', title: 'Today', description: 'All of Pro, nothing to pay' },
    {
      icon: 'notifications',
      title: formatDate(addDays(chargeDate, -TRIAL_REMINDER_LEAD_DAYS), 'short'),
      description: 'A reminder, if you allow them',
    },
    {
      icon: 'card',
      title: formatDate(chargeDate, 'short'),
      description: `First charge of ${formatPrice(offer.price, offer.currency)}`,
    },
  ];
  return (
    <Row align="flex-start">
      <View style={styles.line} />
      {milestones.map(({ icon, title, description }, index) => (
        <Stack key={icon} accessible align="center" isFlexible style={styles.milestone}>
          <View style={[styles.marker, index === 0 && styles.currentMarker]}>
            <Icon name={icon} size={14} color={index === 0 ? 'onAccent' : 'accentText'} />
          </View>
          <Text variant="smallStrong">{title}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {description}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: MARKER_SIZE / 2 - 1,
    left: '17%',
    right: '17%',
    height: 2,
    backgroundColor: colors.track,
  },
  milestone: { paddingHorizontal: 6 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginBottom: 4,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  currentMarker: { backgroundColor: colors.accent },
}));
