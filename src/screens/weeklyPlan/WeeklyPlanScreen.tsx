import type { ReactElement } from 'react';

import { useWeeklyPlan } from '@/api/useWeeklyPlan';
import { useTapGuard } from '@/hooks/useTapGuard';

import { ProposalPage } from './ProposalPage';
import { AcceptedPage, FailedPage, LoadingPage, TooFewCheckInsPage } from './StatusPages';

export function WeeklyPlanScreen(): ReactElement {
  const result = useWeeklyPlan();
  // Shared by two pages, so that a double tap on Accept does not dismiss the confirmation.
  const tapGuard = useTapGuard();
  switch (result.status) {
    case 'loading':
      return <LoadingPage checkIns={result.checkIns} />;
    case 'failed':
      return <FailedPage errorCode={result.errorCode} onRetry={result.retry} />;
    case 'tooFewCheckIns':
      return (
        <TooFewCheckInsPage
          missingCheckInCount={result.missingCheckInCount}
          checkIns={result.checkIns}
        />
      );
    case 'ready':
      return result.plan.state === 'accepted' ? (
        <AcceptedPage changes={result.plan.changes} isBusy={tapGuard.isBusy} />
      ) : (
        <ProposalPage plan={result.plan} tapGuard={tapGuard} />
      );
  }
}
