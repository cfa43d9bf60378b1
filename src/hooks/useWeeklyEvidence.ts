import { useStore } from 'zustand';

import type { CallableRequest } from '@domain/contracts/callables';
import { MIN_PLAN_CHECK_IN_COUNT } from '@domain/contracts/weeklyPlan';
import { listMonths, type LocalDate } from '@domain/time/localDate';

import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';
import { listScanSummaries } from '@/store/schemas/skinScan';
import { getEvidenceStartDate } from '@/store/weeklyPlanState';

import { combinePartitions, type PartitionsStatus } from './combinePartitions';
import { usePartitions } from './usePartitions';

export interface WeeklyEvidence extends PartitionsStatus {
  records: Pick<CallableRequest<'weeklyPlan'>, 'logs' | 'checkIns' | 'scans'>;
  missingCheckInCount: number;
}

/** Returns what a weekly plan is based on, oldest first. Check-in notes are left out. */
export function useWeeklyEvidence(): WeeklyEvidence {
  const { activity, skinScans, weeklyPlan } = useDatabase();
  const today = useToday();
  const startDate = getEvidenceStartDate(useStore(weeklyPlan.state), today);
  const months = listMonths(startDate, today);
  const logs = usePartitions(activity.routineLogs, months);
  const checkIns = usePartitions(activity.checkIns, months);
  const scans = usePartitions(skinScans, months);

  function selectInWindow<Item extends { date: LocalDate }>(items: Item[]): Item[] {
    return items
      .filter(({ date }) => date >= startDate && date <= today)
      .sort((first, second) => first.date.localeCompare(second.date));
  }

  const lastScansByDate = new Map(listScanSummaries(scans.items).map((scan) => [scan.date, scan]));
  const records = {
    logs: selectInWindow(logs.items),
    checkIns: selectInWindow(
      checkIns.items.map(({ date, feelScore, tags }) => ({ date, feelScore, tags })),
    ),
    scans: selectInWindow([...lastScansByDate.values()]),
  };
  return {
    ...combinePartitions(logs, checkIns, scans),
    records,
    missingCheckInCount: Math.max(0, MIN_PLAN_CHECK_IN_COUNT - records.checkIns.length),
  };
}
