import type { ReactElement } from 'react';

import { PERIOD_LABELS, PERIODS } from '@domain/routine/routine';

import { PeriodArtwork } from '@/components/artwork/PeriodArtwork';
import { Button } from '@/components/Button';
import { ScreenHeading, Section } from '@/components/Heading';
import { NavigationBar } from '@/components/NavigationBar';
import { FacialHairPicker } from '@/components/profile/FacialHairPicker';
import { Reveal } from '@/components/Reveal';
import { LockedTreatmentRow } from '@/components/routine/LockedTreatmentRow';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDuration } from '@/copy/dates';
import { getRoutineTitle } from '@/copy/routine';
import { useDailyRoutine } from '@/hooks/useDailyRoutine';
import { useRegimen } from '@/hooks/useRegimen';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';

import { CostCard } from './CostCard';
import { StepCard } from './StepCard';
import { useOwnProductEditor } from './useOwnProductEditor';

const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: PERIOD_LABELS[value] }));
const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four'];

export function RoutineOverviewScreen({
  navigation,
  route,
}: ScreenProps<'RoutineOverview'>): ReactElement {
  const { period } = route.params;
  const database = useDatabase();
  const { profile } = useRegimen();
  const { steps, day, isComplete, fraction, durationSeconds } = useDailyRoutine(period, useToday());
  const productEditor = useOwnProductEditor();
  const startLabel = `${fraction > 0 ? 'Continue' : 'Start'} ${getRoutineTitle(period).toLowerCase()}`;
  return (
    <Screen
      pageKey={period}
      header={
        <NavigationBar>
          <SegmentedControl
            accessibilityLabel="Routine"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={(value) => navigation.setParams({ period: value })}
          />
        </NavigationBar>
      }
      footer={
        !isComplete && (
          <Button label={startLabel} onPress={() => navigation.navigate('Runner', { period })} />
        )
      }
    >
      <ScreenHeading
        label={isComplete ? 'Done today' : `About ${formatDuration(durationSeconds)}`}
        title={`Your ${PERIOD_LABELS[period].toLowerCase()},\nin ${NUMBER_WORDS[steps.length]} steps`}
        trailing={<PeriodArtwork period={period} size={72} />}
      />
      <Stack gap="md">
        {steps.map((step, index) => (
          <Reveal key={step.id} index={index}>
            {step.availability === 'locked' ? (
              <LockedTreatmentRow step={step} />
            ) : (
              <StepCard step={step} day={day} onEditProduct={() => productEditor.openSheet(step)} />
            )}
          </Reveal>
        ))}
        {day.isPro && <CostCard />}
      </Stack>
      <Section title="Facial hair">
        <FacialHairPicker
          value={profile.facialHair}
          onChange={(facialHair) =>
            void saveOrReport(database.profile.updatePreferences({ facialHair }))
          }
        />
        <Text variant="small" color="textSecondary">
          {"We'll fit each step's shaving or beard advice to it."}
        </Text>
      </Section>
      {productEditor.sheet}
    </Screen>
  );
}
