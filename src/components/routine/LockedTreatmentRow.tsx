import type { ReactElement } from 'react';

import type { RoutineStep } from '@domain/routine/routine';

import { useProAccess } from '@/hooks/useProAccess';

import { ProBadge } from '../Badge';
import { TouchableCard } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { StepIcon } from './StepIcon';

export function LockedTreatmentRow({ step }: { step: RoutineStep }): ReactElement {
  const { runWithPro } = useProAccess();
  return (
    <TouchableCard
      variant="flat"
      accessibilityLabel={`Step ${step.order}, treatment: ${step.title}. Part of Pro`}
      onPress={() => void runWithPro('treatment')}
    >
      <Row gap="md">
        <StepIcon step={step} size={52} isDimmed />
        <Stack gap="xs" isFlexible>
          <Text variant="label" color="textSecondary">
            Step {step.order} · Treatment
          </Text>
          <Text variant="cardTitle">{step.title}</Text>
        </Stack>
        <ProBadge />
      </Row>
    </TouchableCard>
  );
}
