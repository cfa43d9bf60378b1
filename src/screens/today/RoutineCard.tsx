import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Period } from '@domain/routine/routine';
import { formatCount } from '@domain/text/phrases';
import type { LocalDate } from '@domain/time/localDate';

import { PeriodArtwork } from '@/components/artwork/PeriodArtwork';
import { Button } from '@/components/Button';
import { Card, FeatureCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressRing } from '@/components/ProgressRing';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/copy/dates';
import { getRoutineTitle } from '@/copy/routine';
import { useDailyRoutine, type DailyRoutine } from '@/hooks/useDailyRoutine';
import { SPACING } from '@/theme';

import { StepTiles } from './StepTiles';

interface RoutineCardProps {
  period: Period;
  date: LocalDate;
  isDue: boolean;
}

function describeRoutine({
  steps,
  requiredSteps,
  isComplete,
  fraction,
  durationSeconds,
}: DailyRoutine): string {
  const stepCount = formatCount(steps.length, 'step');
  if (isComplete) return `${stepCount} · Done`;
  if (fraction === 0) return `${stepCount} · ${formatDuration(durationSeconds)}`;
  return `${stepCount} · ${requiredSteps.filter(({ status }) => !status).length} to go`;
}

export function RoutineCard({ period, date, isDue }: RoutineCardProps): ReactElement {
  const navigation = useNavigation();
  const routine = useDailyRoutine(period, date);
  const title = getRoutineTitle(period);
  const description = describeRoutine(routine);
  const openRunner = (): void => navigation.navigate('Runner', { period });
  const openOverview = (): void => navigation.navigate('RoutineOverview', { period });
  const Container = isDue ? FeatureCard : Card;
  return (
    <Container style={isDue ? styles.dueCard : styles.card}>
      <Row gap="sm">
        <Touchable
          accessibilityLabel={`${title}, ${description}`}
          onPress={openRunner}
          style={styles.summary}
        >
          <ProgressRing
            accessibilityLabel={`${title} progress`}
            fraction={routine.fraction}
            size={56}
            strokeWidth={4}
            color={routine.isComplete ? 'success' : 'accent'}
          >
            {routine.isComplete ? (
              <Icon name="checkmark" size={26} color="success" />
            ) : (
              <PeriodArtwork period={period} size={34} />
            )}
          </ProgressRing>
          <Stack isFlexible>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          </Stack>
        </Touchable>
        <Touchable
          accessibilityLabel={`See the steps of the ${title.toLowerCase()}`}
          onPress={openOverview}
          style={styles.overviewLink}
        >
          <Icon name="list" color="accentText" />
          <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3}>
            Steps
          </Text>
        </Touchable>
      </Row>
      {isDue && (
        <>
          <StepTiles routine={routine} onPress={openOverview} />
          <Button
            label={`${routine.fraction > 0 ? 'Continue' : 'Start'} ${title.toLowerCase()}`}
            onPress={openRunner}
          />
        </>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  dueCard: { gap: SPACING.lg },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  overviewLink: { alignItems: 'center', justifyContent: 'center' },
});
