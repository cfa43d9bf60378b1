import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { checkInSchema, type CheckIn } from '@domain/progress/checkIn';
import { applyStepLog, completeRoutineLog, type RoutineDay } from '@domain/progress/dailyRoutine';
import {
  mergeIntoSummary,
  monthSummarySchema,
  type MonthSummaries,
} from '@domain/progress/monthSummary';
import { routineLogSchema, type RoutineLog, type StepLog } from '@domain/progress/routineLog';
import { addMonths, getMonth, type LocalDate, type LocalMonth } from '@domain/time/localDate';
import { getRoutineDate, toIsoString } from '@domain/time/zonedTime';

import type { StoreServices } from './storeServices';
import type { EntryStorage } from './persistence/entryStorage';
import {
  openCollection,
  upsertItem,
  type ReadableCollection,
  type StoredCollection,
} from './persistence/storedCollection';
import { openDocument } from './persistence/storedDocument';

/**
 * A cache of the logs, written at launch only. Months from `firstOpenMonth` on may have newer logs
 * than `months` reflects, so launch reads them again. A user action is therefore a single write.
 */
export const summarySchema = z.object({
  firstOpenMonth: z.string(),
  months: z.record(z.string(), monthSummarySchema),
});

export const scanAwardKeySchema = z.string();

/** Everything that earns XP. The collections are partitioned by month. */
export interface ActivityStore {
  summaries: StoreApi<MonthSummaries>;
  routineLogs: ReadableCollection<RoutineLog>;
  checkIns: ReadableCollection<CheckIn>;
  logStep(day: RoutineDay, stepLog: StepLog): Promise<void>;
  /** Marks every required step of `day` as done. It is idempotent. */
  completeRoutine(day: RoutineDay): Promise<void>;
  /** Creates the check-in of `checkIn.date`, or edits the existing one. */
  saveCheckIn(checkIn: Omit<CheckIn, 'id'>): Promise<void>;
  /** Awards scan XP once per `awardKey`, and resolves to whether this call awarded it. */
  awardScanXp(awardKey: string, date: LocalDate): Promise<boolean>;
}

export async function openActivityStore(
  entries: EntryStorage,
  { clock, system }: StoreServices,
): Promise<ActivityStore> {
  const routineLogs = openCollection(entries, 'routineLogs', routineLogSchema);
  const checkIns = openCollection(entries, 'checkIns', checkInSchema);
  const scanAwards = openCollection(entries, 'scanAwards', scanAwardKeySchema);
  const summary = await openDocument(entries, 'summary', summarySchema, {
    firstOpenMonth: '',
    months: {},
  });
  const summaries = createStore<MonthSummaries>(() => summary.state.getState().months);

  function summarizeMonth(month: LocalMonth): void {
    const merged = mergeIntoSummary(summaries.getState()[month], {
      routineLogs: routineLogs.state.getState().partitions[month],
      checkIns: checkIns.state.getState().partitions[month],
      scanAwardKeys: scanAwards.state.getState().partitions[month],
    });
    const isChanged = JSON.stringify(merged) !== JSON.stringify(summaries.getState()[month]);
    if (isChanged) summaries.setState({ [month]: merged });
  }

  async function loadOpenMonths(): Promise<void> {
    const collections = [routineLogs, checkIns, scanAwards];
    const stored = summary.state.getState();
    // The previous month stays open for the weekly plan and for a runner left open overnight.
    const firstOpenMonth = addMonths(getMonth(getRoutineDate(clock.getNow())), -1);
    const months = [
      ...new Set(collections.flatMap(({ state }) => state.getState().partitionIds)),
    ].filter((month) => month >= stored.firstOpenMonth || month >= firstOpenMonth);
    await Promise.all(collections.map((collection) => collection.load(months)));
    months.forEach(summarizeMonth);

    const isCurrent =
      summaries.getState() === stored.months && firstOpenMonth === stored.firstOpenMonth;
    if (isCurrent || Object.keys(summaries.getState()).length === 0) return;
    // A failed write loses nothing: the next launch reads the same months again.
    summary.update(() => ({ firstOpenMonth, months: summaries.getState() })).catch(() => undefined);
  }

  async function updateMonth<Item>(
    collection: StoredCollection<Item>,
    date: LocalDate,
    getNextItems: (items: readonly Item[]) => readonly Item[],
  ): Promise<void> {
    const month = getMonth(date);
    await summary.update((stored) =>
      month < stored.firstOpenMonth ? { ...stored, firstOpenMonth: month } : stored,
    );
    await collection.update(month, getNextItems);
    summarizeMonth(month);
  }

  function updateRoutineLog(
    day: RoutineDay,
    getNextLog: (log: RoutineLog | undefined, loggedAt: string) => RoutineLog,
  ): Promise<void> {
    const isMatch = (log: RoutineLog): boolean =>
      log.date === day.date && log.period === day.routine.period;
    return updateMonth(routineLogs, day.date, (logs) =>
      upsertItem(logs, isMatch, (log) => getNextLog(log, toIsoString(clock.getNow()))),
    );
  }

  await loadOpenMonths();

  return {
    summaries,
    routineLogs,
    checkIns,
    logStep: (day, stepLog) =>
      updateRoutineLog(day, (log, loggedAt) => applyStepLog(log, day, stepLog, loggedAt)),
    completeRoutine: (day) =>
      updateRoutineLog(day, (log, loggedAt) => completeRoutineLog(log, day, loggedAt)),
    saveCheckIn: (checkIn) =>
      updateMonth(checkIns, checkIn.date, (items) =>
        upsertItem(
          items,
          ({ date }) => date === checkIn.date,
          (existing) => ({ ...checkIn, id: existing?.id ?? system.createId() }),
        ),
      ),
    async awardScanXp(awardKey, date) {
      const months = Object.values(summaries.getState());
      if (months.some(({ scanAwardKeys }) => scanAwardKeys.includes(awardKey))) return false;
      await updateMonth(scanAwards, date, (keys) => [...keys, awardKey]);
      return true;
    },
  };
}
