import type { ReactElement } from 'react';

import { formatList } from '@domain/text/phrases';
import { addDays, type LocalDate } from '@domain/time/localDate';

import { BrandDial } from '@/components/artwork/BrandDial';
import { FeatureCard } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatTimeOfDay } from '@/copy/dates';
import { useDailyRoutine } from '@/hooks/useDailyRoutine';
import { useProgress } from '@/hooks/useProgress';
import { useRegimen } from '@/hooks/useRegimen';

/** Shown instead of the due routine once the evening's is done. */
export function TomorrowCard({ today }: { today: LocalDate }): ReactElement {
  const { amReminder } = useRegimen().profile;
  const { currentStreak } = useProgress();
  const { requiredSteps } = useDailyRoutine('AM', addDays(today, 1));
  return (
    <FeatureCard accessible>
      <Row gap="lg">
        <Stack gap="sm" isFlexible>
          <Text variant="label" color="accentText">{`Next · ${formatTimeOfDay(amReminder)}`}</Text>
          <Text variant="subtitle">See you in the morning.</Text>
          <Text variant="small" color="textSecondary">
            {`Tomorrow is day ${currentStreak + 1}. Leave out your ${formatList(requiredSteps.map(({ stepType }) => stepType))}.`}
          </Text>
        </Stack>
        <BrandDial size={76} />
      </Row>
    </FeatureCard>
  );
}
