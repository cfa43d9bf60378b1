import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONCERN_LABELS } from '@domain/profile/labels';
import type { Concern } from '@domain/profile/profile';
import { ACTIVES } from '@domain/routine/actives';
import { PERIOD_LABELS, type Period, type RoutineStep } from '@domain/routine/routine';
import { formatList } from '@domain/text/phrases';

import { Illustration } from '@/components/artwork/Illustration';
import { FeatureCard } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { StepIcon } from '@/components/routine/StepIcon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRegimen, useRoutineSteps } from '@/hooks/useRegimen';
import type { ProFeature } from '@/navigation/routes';
import { SPACING } from '@/theme';

import { BENEFITS } from './features';

const MAX_NAMED_CONCERN_COUNT = 2;

function describeTreatment(steps: RoutineStep[], concerns: readonly Concern[]): string {
  const activeId = steps.find(({ premium }) => premium)?.activeIngredientId;
  if (!activeId) return 'Pro picks a product for each step';
  const { name, helpsWith } = ACTIVES[activeId];
  const targets = helpsWith
    .filter((concern) => concerns.includes(concern))
    .slice(0, MAX_NAMED_CONCERN_COUNT)
    .map((concern) => CONCERN_LABELS[concern].toLowerCase());
  return targets.length > 0 ? `Pro adds ${name} for ${formatList(targets)}` : `Pro adds ${name}`;
}

function RoutineSummary({ period }: { period: Period }): ReactElement {
  const steps = useRoutineSteps()[period];
  const { concerns } = useRegimen().profile;
  const iconSize = useIsShortWindow() ? 32 : 40;
  return (
    <Stack accessible>
      <Row gap="sm" justify="space-between">
        <Text variant="cardTitle">{PERIOD_LABELS[period]}</Text>
        <Row gap="sm">
          {steps.map((step) => (
            <StepIcon
              key={step.id}
              step={step}
              size={iconSize}
              mark={step.premium ? 'locked' : undefined}
            />
          ))}
        </Row>
      </Row>
      <Text variant="small" color="accentText">
        {describeTreatment(steps, concerns)}
      </Text>
    </Stack>
  );
}

/** Shows the feature that the user tapped, or his own two routines. */
export function PaywallHero({ feature }: { feature: ProFeature }): ReactElement {
  const benefit = feature === 'routine' ? null : BENEFITS[feature];
  const isShortWindow = useIsShortWindow();
  if (!benefit?.illustration) {
    return (
      <FeatureCard style={styles.card}>
        <RoutineSummary period="AM" />
        <Divider />
        <RoutineSummary period="PM" />
      </FeatureCard>
    );
  }
  return (
    <FeatureCard accessible style={styles.card}>
      <Row gap="lg">
        <Illustration name={benefit.illustration} size={isShortWindow ? 48 : 112} />
        <Stack gap="xs" isFlexible>
          {!isShortWindow && <Text variant="cardTitle">{benefit.name}</Text>}
          <Text variant="small" color="textSecondary">
            {benefit.description}
          </Text>
        </Stack>
      </Row>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
});
