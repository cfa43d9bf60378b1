import { useState, type ReactNode } from 'react';

import type { CheckIn } from '@domain/progress/checkIn';
import { XP_AWARDS } from '@domain/progress/xp';
import { getMonth, type LocalDate } from '@domain/time/localDate';

import { usePartitions } from '@/hooks/usePartitions';
import { useToday } from '@/providers/NowProvider';
import { useDatabase } from '@/providers/session';

import { saveOrReport } from '../saveOrReport';
import { showToast } from '../Toast';
import { CheckInSheet, type CheckInDraft } from './CheckInSheet';

export interface CheckInEditor {
  todaysCheckIn: CheckIn | undefined;
  openSheet(): void;
  /** The caller renders it. */
  sheet: ReactNode;
}

function createDraft(date: LocalDate, checkIn: CheckIn | undefined): CheckInDraft {
  return {
    date,
    feelScore: checkIn?.feelScore ?? null,
    tags: checkIn?.tags ?? [],
    note: checkIn?.note ?? '',
  };
}

/** Edits today's check-in in a sheet. Unsaved changes are still there when it opens again. */
export function useCheckInEditor(): CheckInEditor {
  const { activity } = useDatabase();
  const today = useToday();
  const checkIns = usePartitions(activity.checkIns, [getMonth(today)]).items;
  const todaysCheckIn = checkIns.find(({ date }) => date === today);
  // An open sheet keeps its date when the routine date changes.
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const [unsavedDraft, setUnsavedDraft] = useState<CheckInDraft | null>(null);
  const savedCheckIn = checkIns.find(({ date }) => date === openDate);

  async function saveCheckIn(checkIn: Omit<CheckIn, 'id'>): Promise<void> {
    if (!(await saveOrReport(activity.saveCheckIn(checkIn)))) return;
    showToast(savedCheckIn ? 'Check-in updated' : `Checked in · +${XP_AWARDS.checkIn} XP`);
    setOpenDate(null);
    setUnsavedDraft(null);
  }

  return {
    todaysCheckIn,
    openSheet: () => setOpenDate(today),
    sheet: openDate && (
      <CheckInSheet
        draft={unsavedDraft?.date === openDate ? unsavedDraft : createDraft(openDate, savedCheckIn)}
        onChange={setUnsavedDraft}
        onSave={saveCheckIn}
        onClose={() => setOpenDate(null)}
      />
    ),
  };
}
