import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatPrice, getSavingPercent, type Offer, type Plan } from '@domain/entitlement/offers';

import { Badge } from '@/components/Badge';
import { OptionCard } from '@/components/OptionCard';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme';

import { BILLING_PERIODS, describeOffer, formatBilledPrice, PLAN_NAMES } from './offerText';

interface PlanOptionsProps {
  offers: Offer[];
  selectedPlan: Plan;
  isDisabled: boolean;
  onSelect(plan: Plan): void;
}

export function PlanOptions({
  offers,
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactElement {
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  return (
    <Stack role="radiogroup" accessibilityLabel="Plan" gap="sm">
      {offers.map((offer) => {
        const savingPercent =
          offer.plan === 'annual' && monthlyOffer ? getSavingPercent(offer, monthlyOffer) : 0;
        return (
          <OptionCard
            key={offer.plan}
            accessibilityLabel={`${PLAN_NAMES[offer.plan]}, ${formatBilledPrice(offer)}. ${describeOffer(offer)}`}
            isSelected={offer.plan === selectedPlan}
            isDisabled={isDisabled}
            onPress={() => onSelect(offer.plan)}
            style={styles.option}
          >
            <Stack isFlexible style={styles.description}>
              <Row gap="sm" isWrapping>
                <Text variant="heading">{PLAN_NAMES[offer.plan]}</Text>
                {savingPercent > 0 && <Badge tone="success" label={`Save ${savingPercent}%`} />}
              </Row>
              <Text variant="small" color="textSecondary">
                {describeOffer(offer)}
              </Text>
            </Stack>
            <Stack align="flex-end">
              <Text variant="subtitle">{formatPrice(offer.price, offer.currency)}</Text>
              <Text variant="caption" color="textSecondary">
                {BILLING_PERIODS[offer.plan]}
              </Text>
            </Stack>
          </OptionCard>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: { gap: 10, paddingVertical: SPACING.md, paddingRight: SPACING.md },
  description: { gap: 2 },
});
