import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { ApiErrorCode } from '@domain/contracts/common';
import { MIN_PLAN_CHECK_IN_COUNT, type PlanChange } from '@domain/contracts/weeklyPlan';
import type { CheckInSummary } from '@domain/progress/checkIn';
import { formatCount } from '@domain/text/phrases';

import { Button } from '@/components/Button';
import { useCheckInEditor } from '@/components/checkIn/useCheckInEditor';
import { ScreenHeading, Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { API_ERROR_COPY, type ErrorCopy } from '@/copy/errors';
import { getRoutineTitle } from '@/copy/routine';
import { useProAccess } from '@/hooks/useProAccess';
import { useToday } from '@/providers/NowProvider';

import { CheckInWeek } from './CheckInWeek';
import { CurrentRoutines } from './CurrentRoutines';

const ERROR_COPY: Record<ApiErrorCode | 'storageError', ErrorCopy> = {
  ...API_ERROR_COPY,
  storageError: {
    illustration: 'error',
    title: "We couldn't open your plan",
    message: 'Your phone may be low on space. Free some up and try again.',
  },
};

export function LoadingPage({ checkIns }: { checkIns: CheckInSummary[] }): ReactElement {
  return (
    <Screen header={<NavigationBar />}>
      <Stack gap="lg" aria-busy aria-live="polite">
        <ScreenHeading label="Weekly plan" title="Reading your week…" />
        <CheckInWeek
          endDate={useToday()}
          checkIns={checkIns}
          summary="Looking at your check-ins, scans and skipped steps."
        />
        <Skeleton height={220} />
      </Stack>
    </Screen>
  );
}

interface FailedPageProps {
  errorCode: keyof typeof ERROR_COPY;
  onRetry(): void;
}

export function FailedPage({ errorCode, onRetry }: FailedPageProps): ReactElement {
  const { isChecking, runWithPro } = useProAccess();
  const offerPro = useEffectEvent(() => void runWithPro('weeklyPlan'));
  useEffect(() => {
    if (errorCode === 'proRequired') offerPro();
  }, [errorCode]);
  return (
    <Screen
      isCentered
      header={<NavigationBar />}
      footer={
        <Button
          label="Try again"
          isLoading={isChecking}
          onPress={() => void runWithPro('weeklyPlan', onRetry)}
        />
      }
    >
      <StatusMessage {...ERROR_COPY[errorCode]} />
    </Screen>
  );
}

interface TooFewCheckInsPageProps {
  missingCheckInCount: number;
  checkIns: CheckInSummary[];
}

export function TooFewCheckInsPage({
  missingCheckInCount,
  checkIns,
}: TooFewCheckInsPageProps): ReactElement {
  const navigation = useNavigation();
  const { todaysCheckIn, openSheet, sheet } = useCheckInEditor();
  return (
    <Screen
      header={<NavigationBar />}
      footer={
        todaysCheckIn ? (
          <Button label="Back to Today" onPress={navigation.goBack} />
        ) : (
          <Button label="Check in now" onPress={openSheet} />
        )
      }
    >
      <Stack gap="lg">
        <ScreenHeading
          label="Weekly plan"
          title={`${formatCount(missingCheckInCount, 'more check-in')} to go.`}
        />
        <CheckInWeek
          endDate={useToday()}
          checkIns={checkIns}
          summary={`A plan needs ${MIN_PLAN_CHECK_IN_COUNT} check-ins from the past week on your current routines. ${todaysCheckIn ? "Today's is done, so check in again tomorrow." : 'Each takes about ten seconds.'}`}
        />
      </Stack>
      <Section title="Until then, keep going with">
        <CurrentRoutines />
      </Section>
      {sheet}
    </Screen>
  );
}

interface AcceptedPageProps {
  changes: PlanChange[];
  isBusy: boolean;
}

export function AcceptedPage({ changes, isBusy }: AcceptedPageProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      isCentered
      header={<NavigationBar />}
      footer={<Button label="Back to Today" isBusy={isBusy} onPress={navigation.goBack} />}
    >
      <StatusMessage
        illustration="complete"
        title={changes.length > 0 ? 'Your routine is updated.' : "You're set for the week."}
        message="Your next plan is on Monday."
      >
        {changes.length > 0 ? (
          <ListGroup>
            {changes.map(({ period, stepType, detail }) => (
              <ListRow
                key={`${period}-${stepType}`}
                icon="checkmark"
                tone="success"
                label={getRoutineTitle(period)}
                description={detail}
              />
            ))}
          </ListGroup>
        ) : (
          <CurrentRoutines />
        )}
      </StatusMessage>
    </Screen>
  );
}
