import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { CallableResponse } from '@domain/contracts/callables';
import { ApiError, type ApiErrorCode } from '@domain/contracts/common';
import { getSkinAnswers } from '@domain/profile/profile';
import type { CheckInSummary } from '@domain/progress/checkIn';
import { getWeekStart } from '@domain/time/localDate';

import { useIsPro } from '@/hooks/useProAccess';
import { useRegimen } from '@/hooks/useRegimen';
import { useWeeklyEvidence } from '@/hooks/useWeeklyEvidence';
import { useToday } from '@/providers/NowProvider';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';
import { getRoutinePlans } from '@/store/profileStore';
import type { WeeklyPlan } from '@/store/schemas/weeklyPlan';
import { coversCheckIns, getCurrentPlan, getRoutineVersion } from '@/store/weeklyPlanState';

export type WeeklyPlanResult =
  | { status: 'loading'; checkIns: CheckInSummary[] }
  | { status: 'failed'; errorCode: ApiErrorCode | 'storageError'; retry(): void }
  | { status: 'tooFewCheckIns'; missingCheckInCount: number; checkIns: CheckInSummary[] }
  | { status: 'ready'; plan: WeeklyPlan };

/** Returns this week's plan. It requests and stores a new one when no stored plan still holds. */
export function useWeeklyPlan(): WeeklyPlanResult {
  const { api, database } = useSession();
  const { system } = useServices();
  const regimen = useRegimen();
  const today = useToday();
  const isPro = useIsPro();
  const evidence = useWeeklyEvidence();
  const { checkIns } = evidence.records;
  const plan = getCurrentPlan(useStore(database.weeklyPlan.state), regimen, today);
  const isPlanUsable =
    plan !== null && (plan.state !== 'proposed' || coversCheckIns(plan, checkIns));
  const weekStart = getWeekStart(today);
  const routineVersion = getRoutineVersion(regimen);

  async function requestPlan(signal: AbortSignal): Promise<CallableResponse<'weeklyPlan'>> {
    const response = await api.call('weeklyPlan', {
      profile: getSkinAnswers(regimen.profile),
      routines: getRoutinePlans(regimen),
      ...evidence.records,
    });
    // A late reply must not replace a plan that was proposed or answered in the meantime.
    if (response.status !== 'proposed' || signal.aborted) return response;
    await database.weeklyPlan.update((previous) => ({
      id: system.createId(),
      weekStart,
      proposedDate: today,
      routineVersion,
      checkIns,
      lastChangeDate: previous?.lastChangeDate ?? null,
      summary: response.summary,
      changes: response.changes,
      state: 'proposed',
    }));
    return response;
  }

  const { data, error, refetch } = useQuery({
    queryKey: ['weeklyPlan', weekStart, routineVersion, checkIns],
    queryFn: ({ signal }) => requestPlan(signal),
    enabled:
      isPro && !isPlanUsable && evidence.status === 'ready' && evidence.missingCheckInCount === 0,
  });
  const retry = (): void => void refetch({ cancelRefetch: false });

  if (evidence.status === 'loading') return { status: 'loading', checkIns };
  if (evidence.status === 'failed') {
    return { status: 'failed', errorCode: 'storageError', retry: evidence.retry };
  }
  if (isPlanUsable) return { status: 'ready', plan };
  const { missingCheckInCount } = data?.status === 'tooFewCheckIns' ? data : evidence;
  if (missingCheckInCount > 0) return { status: 'tooFewCheckIns', missingCheckInCount, checkIns };
  if (!isPro) return { status: 'failed', errorCode: 'proRequired', retry };
  if (!error) return { status: 'loading', checkIns };
  return {
    status: 'failed',
    errorCode: error instanceof ApiError ? error.code : 'storageError',
    retry,
  };
}
