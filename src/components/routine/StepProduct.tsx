import type { ReactElement } from 'react';

import type { RoutineStep } from '@domain/routine/routine';

import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { useIsPro } from '@/hooks/useProAccess';

import { IconTile } from '../IconTile';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { AlternativePicks, LockedPick, PickRow } from './ProductPicks';

interface StepProductProps {
  step: RoutineStep;
  hasAlternatives: boolean;
}

/** The user's own product for `step`, and the picks that his tier includes. */
export function StepProduct({ step, hasAlternatives }: StepProductProps): ReactElement {
  const ownProductName = useOwnProductLookup()(step);
  const isPro = useIsPro();
  const [mainPick] = step.picks;
  const isPickShown = !ownProductName || hasAlternatives;
  return (
    <Stack gap="lg">
      {ownProductName && (
        <Row gap="md" accessible>
          <IconTile name="checkmark-done" tone="success" size={44} />
          <Stack isFlexible>
            <Text variant="captionStrong" color="textSecondary">
              Your product
            </Text>
            <Text variant="calloutStrong">{ownProductName}</Text>
          </Stack>
        </Row>
      )}
      {isPickShown && isPro && mainPick && (
        <PickRow pick={mainPick} stepType={step.stepType} isMain />
      )}
      {isPickShown && !isPro && <LockedPick step={step} />}
      {hasAlternatives && isPro && <AlternativePicks step={step} />}
    </Stack>
  );
}
