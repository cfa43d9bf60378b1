import type { ReactElement } from 'react';

import { getRoutineCost } from '@domain/catalog/routineCost';
import { formatCount } from '@domain/text/phrases';

import { Card } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatApproximatePrice } from '@/copy/routine';
import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { useRoutineSteps } from '@/hooks/useRegimen';

/** The price of the picks of both routines, without the steps for which he has a product. */
export function CostCard(): ReactElement | null {
  const { AM, PM } = useRoutineSteps();
  const getOwnProduct = useOwnProductLookup();
  const stepsToBuy = [...AM, ...PM].filter((step) => !getOwnProduct(step));
  const picks = stepsToBuy.flatMap((step) => step.picks.slice(0, 1));
  if (!picks[0]) return null;
  return (
    <Card variant="tinted" accessible>
      <Row gap="lg">
        <Stack gap="xs" isFlexible>
          <Text variant="bodyStrong">Your whole routine</Text>
          <Text variant="small" color="textSecondary">
            {`${formatCount(new Set(picks.map(({ id }) => id)).size, 'product')} to buy for morning and evening, at approximate US prices.`}
          </Text>
        </Stack>
        <Text variant="title" color="accentText">
          {formatApproximatePrice(getRoutineCost(stepsToBuy), picks[0].currency)}
        </Text>
      </Row>
    </Card>
  );
}
