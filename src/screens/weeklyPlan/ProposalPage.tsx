import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ScreenHeading } from '@/components/Heading';
import { NavigationBar } from '@/components/NavigationBar';
import { Reveal } from '@/components/Reveal';
import { RoutineDiff } from '@/components/routine/RoutineDiff';
import { saveOrReport } from '@/components/saveOrReport';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { showToast } from '@/components/Toast';
import { formatDate } from '@/copy/dates';
import { useHaptics } from '@/hooks/useHaptics';
import type { TapGuard } from '@/hooks/useTapGuard';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import type { WeeklyPlan } from '@/store/schemas/weeklyPlan';
import { acceptPlan, declinePlan } from '@/store/weeklyPlanState';

import { CheckInWeek } from './CheckInWeek';
import { CurrentRoutines } from './CurrentRoutines';

/** By the number of changes. */
const TITLES = ['No changes needed.', 'One change to try.', 'Two changes to try.'];

interface ProposalPageProps {
  plan: WeeklyPlan;
  tapGuard: TapGuard;
}

export function ProposalPage({ plan, tapGuard }: ProposalPageProps): ReactElement {
  const navigation = useNavigation();
  const database = useDatabase();
  const today = useToday();
  const playHaptic = useHaptics();
  const { changes, checkIns, summary, weekStart } = plan;
  const { isBusy, runGuarded } = tapGuard;

  async function handlePlanAcceptance(): Promise<void> {
    if (await saveOrReport(acceptPlan(database, plan, today))) playHaptic('routineDone');
  }

  async function handlePlanDecline(): Promise<void> {
    if (!(await saveOrReport(declinePlan(database, plan)))) return;
    showToast('Kept as it is. Your next plan is on Monday.');
    navigation.goBack();
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <>
          <Button
            label="Accept"
            isBusy={isBusy}
            onPress={() => void runGuarded(handlePlanAcceptance)}
          />
          <Button
            label="Keep current"
            variant="text"
            isBusy={isBusy}
            onPress={() => void runGuarded(handlePlanDecline)}
          />
        </>
      }
    >
      <Stack gap="lg">
        <ScreenHeading
          label={`Week of ${formatDate(weekStart, 'medium')}`}
          title={TITLES[changes.length] ?? 'Changes to try.'}
        />
        <Reveal>
          <CheckInWeek endDate={plan.proposedDate} checkIns={checkIns} summary={summary} />
        </Reveal>
        <Reveal index={1}>
          {changes.length > 0 ? <RoutineDiff changes={changes} /> : <CurrentRoutines />}
        </Reveal>
      </Stack>
    </Screen>
  );
}
