import type { ReactElement } from 'react';

import { XP_AWARDS } from '@domain/progress/xp';
import { PERIOD_LABELS } from '@domain/routine/routine';
import { formatCount } from '@domain/text/phrases';

import { PeriodArtwork } from '@/components/artwork/PeriodArtwork';
import { Button } from '@/components/Button';
import { ScreenHeading } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Reveal } from '@/components/Reveal';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { StreakCard } from '@/components/StreakCard';
import { formatDate } from '@/copy/dates';
import { useDailyRoutine } from '@/hooks/useDailyRoutine';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTapGuard } from '@/hooks/useTapGuard';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';

/** Any app can open a log link, so the link logs nothing until the user confirms here. */
export function ConfirmRoutineLogScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmRoutineLog'>): ReactElement {
  const { period } = route.params;
  const { activity } = useDatabase();
  const playHaptic = useHaptics();
  const { isBusy, runGuarded } = useTapGuard();
  const { day, requiredSteps, isComplete } = useDailyRoutine(period, useToday());
  const isShortWindow = useIsShortWindow();
  const periodName = PERIOD_LABELS[period].toLowerCase();

  const logRoutine = (): Promise<void> =>
    runGuarded(async () => {
      if (await saveOrReport(activity.completeRoutine(day))) playHaptic('routineDone');
    });

  if (isComplete) {
    return (
      <Screen
        isCentered
        footer={
          <Button
            label="Back to Today"
            isBusy={isBusy}
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
          />
        }
      >
        <StatusMessage
          illustration="complete"
          title={`${PERIOD_LABELS[period]} logged.`}
          message={`Your ${periodName} routine is done for today.`}
        />
        <Reveal index={2}>
          <StreakCard />
        </Reveal>
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={`Log ${periodName} routine`}
        icon="checkmark"
        haptic={null}
        isBusy={isBusy}
        onPress={() => void logRoutine()}
      />
      <Button
        label="Do it step by step"
        variant="text"
        isBusy={isBusy}
        onPress={() => navigation.replace('Runner', { period })}
      />
    </>
  );
  return (
    <Screen isCentered header={<NavigationBar exit="close" />} footer={footer}>
      <Stack gap="lg">
        <Stack align="center">
          <PeriodArtwork period={period} size={isShortWindow ? 64 : 112} />
        </Stack>
        <ScreenHeading
          align="center"
          label={formatDate(day.date, 'weekdayLong')}
          title={`Log your ${periodName} routine?`}
          description={`This marks ${formatCount(requiredSteps.length, 'step')} as done and earns ${XP_AWARDS.routine} XP.`}
        />
      </Stack>
      <ListGroup>
        {requiredSteps.map((step) => (
          <ListRow key={step.id} label={step.title} description={step.instruction} />
        ))}
      </ListGroup>
    </Screen>
  );
}
