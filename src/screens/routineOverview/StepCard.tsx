import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RoutineDay } from '@domain/progress/dailyRoutine';
import { formatFrequency } from '@domain/routine/frequency';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { StepExplanation } from '@/components/routine/StepExplanation';
import { StepProduct } from '@/components/routine/StepProduct';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/copy/dates';
import { REST_DAY_LABELS } from '@/copy/routine';
import type { DailyStep } from '@/hooks/useDailyRoutine';
import { useOwnProductLookup } from '@/hooks/useOwnProductLookup';
import { SPACING } from '@/theme';

interface StepCardProps {
  step: DailyStep;
  day: RoutineDay;
  onEditProduct(): void;
}

export function StepCard({ step, day, onEditProduct }: StepCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const productLabel = useOwnProductLookup()(step) ? 'Edit mine' : 'Use my own';
  const { period } = day.routine;
  return (
    <Card style={styles.card}>
      <Stack gap="sm">
        <Text variant="label" color="textSecondary">
          Step {step.order}
          {step.stepType === 'treatment' && ' · Treatment'}
        </Text>
        <Text role="heading" variant="subtitle">
          {step.title}
        </Text>
        <Row gap="sm" isWrapping>
          <Badge icon="time-outline" label={formatDuration(step.durationSeconds)} />
          <Badge icon="repeat" label={formatFrequency(step.daysPerWeek, period)} />
          {step.availability === 'restDay' && (
            <Badge tone="warning" label={REST_DAY_LABELS[period]} />
          )}
          {step.status === 'done' && <Badge tone="success" icon="checkmark" label="Done" />}
        </Row>
      </Stack>
      {isExpanded && <StepExplanation step={step} />}
      <StepProduct step={step} hasAlternatives={isExpanded} />
      <Stack>
        <Divider />
        <Row justify="space-between" isWrapping>
          <Touchable
            accessibilityLabel={`Why, what and how: ${step.title}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.action}
          >
            <Text variant="smallStrong" color="accentText">
              {isExpanded ? 'Show less' : 'Why, what and how'}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accentText" />
          </Touchable>
          <Touchable
            accessibilityLabel={`${productLabel}: ${step.title}`}
            onPress={onEditProduct}
            style={styles.action}
          >
            <Text variant="smallStrong" color="textSecondary">
              {productLabel}
            </Text>
          </Touchable>
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
