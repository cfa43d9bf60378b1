import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { getLevel, XP_AWARDS } from '@domain/progress/xp';
import { PERIOD_LABELS } from '@domain/routine/routine';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Reveal } from '@/components/Reveal';
import { LockedTreatmentRow } from '@/components/routine/LockedTreatmentRow';
import { Screen } from '@/components/Screen';
import { Row, Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { StreakCard } from '@/components/StreakCard';
import { XpBadge } from '@/components/XpBadge';
import type { DailyRoutine } from '@/hooks/useDailyRoutine';
import { useHaptics } from '@/hooks/useHaptics';
import { useProgress } from '@/hooks/useProgress';
import { DOUBLE_TAP_GUARD_MS } from '@/hooks/useTapGuard';

/** True at first, so that a double tap on the last step does not also press this page's button. */
function useIsEntering(): boolean {
  const [isEntering, setIsEntering] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isEntering;
}

function describeStreak(streak: number): string {
  return streak > 1
    ? `That's ${streak} days in a row. Showing up is what works.`
    : "That's day one. One routine a day keeps your streak going.";
}

interface CompletionPageProps {
  routine: DailyRoutine;
  /** Null when the routine was already complete as the runner opened. */
  xpAtStart: number | null;
}

export function CompletionPage({ routine, xpAtStart }: CompletionPageProps): ReactElement {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const { currentStreak, level } = useProgress();
  const { period } = routine.day.routine;
  const isNew = xpAtStart !== null;
  const lockedStep = routine.steps.find(({ availability }) => availability === 'locked');
  useEffect(() => {
    if (isNew) playHaptic('routineDone');
  }, [isNew, playHaptic]);
  return (
    <Screen
      isCentered
      footer={
        <Button
          label="Back to Today"
          isBusy={useIsEntering()}
          onPress={() => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true })}
        />
      }
    >
      <StatusMessage
        illustration="complete"
        title={isNew ? `${PERIOD_LABELS[period]} done.` : 'Already done today.'}
        message={
          isNew
            ? describeStreak(currentStreak)
            : `Your ${PERIOD_LABELS[period].toLowerCase()} routine is logged. Nothing more to do.`
        }
      >
        {isNew && (
          <Row gap="sm" justify="center" isWrapping>
            <XpBadge amount={XP_AWARDS.routine} />
            {level > getLevel(xpAtStart) && (
              <Badge tone="success" icon="arrow-up" label={`You reached level ${level}`} />
            )}
          </Row>
        )}
      </StatusMessage>
      <Reveal index={2}>
        <Stack gap="md">
          <StreakCard />
          {lockedStep && <LockedTreatmentRow step={lockedStep} />}
        </Stack>
      </Reveal>
    </Screen>
  );
}

export function AllSkippedPage({ onRestart }: { onRestart(): void }): ReactElement {
  const navigation = useNavigation();
  const isEntering = useIsEntering();
  return (
    <Screen
      isCentered
      footer={
        <>
          <Button label="Start again" isBusy={isEntering} onPress={onRestart} />
          <Button label="Not now" variant="text" isBusy={isEntering} onPress={navigation.goBack} />
        </>
      }
    >
      <StatusMessage
        illustration="pending"
        title="Every step skipped"
        message="That's fine. Do just one of them today and it still counts towards your streak."
      />
    </Screen>
  );
}
