import { MAX_CONTEXT_CHECK_IN_COUNT, MAX_CONTEXT_SCAN_COUNT } from '@domain/contracts/coachReply';
import { getSkinAnswers } from '@domain/profile/profile';
import { addDays, listMonths } from '@domain/time/localDate';

import type { CoachContext } from '@/api/useCoachReply';
import { combinePartitions, type PartitionsStatus } from '@/hooks/combinePartitions';
import { useLatestRecords } from '@/hooks/useLatestRecords';
import { usePartitions } from '@/hooks/usePartitions';
import { useProgress } from '@/hooks/useProgress';
import { useRegimen } from '@/hooks/useRegimen';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { getRoutinePlans } from '@/store/profileStore';
import { isFinished, listScanSummaries } from '@/store/schemas/skinScan';

/** Returns what the coach knows about the user, oldest first. Check-in notes are left out. */
export function useCoachContext(): PartitionsStatus & { context: CoachContext } {
  const { activity, skinScans } = useDatabase();
  const regimen = useRegimen();
  const today = useToday();
  const { currentStreak, longestStreak, xp, level } = useProgress();
  // A date has at most one check-in, so this many days cannot exceed the contract's limit.
  const startDate = addDays(today, 1 - MAX_CONTEXT_CHECK_IN_COUNT);
  const checkIns = usePartitions(activity.checkIns, listMonths(startDate, today));
  const scans = useLatestRecords(skinScans, isFinished, MAX_CONTEXT_SCAN_COUNT);
  return {
    ...combinePartitions(checkIns, scans),
    context: {
      today,
      profile: getSkinAnswers(regimen.profile),
      routines: getRoutinePlans(regimen),
      scans: listScanSummaries(scans.items).reverse(),
      checkIns: checkIns.items
        .filter(({ date }) => date >= startDate && date <= today)
        .map(({ date, feelScore, tags }) => ({ date, feelScore, tags }))
        .sort((first, second) => first.date.localeCompare(second.date)),
      progress: { currentStreak, longestStreak, xp, level },
    },
  };
}
