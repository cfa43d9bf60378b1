import { useMemo, useState } from 'react';

import { saveOrReport } from '@/components/saveOrReport';
import type { PartitionsStatus } from '@/hooks/combinePartitions';
import { usePartitions } from '@/hooks/usePartitions';
import { useDatabase } from '@/providers/session';
import { mergeMessages, removeThread, saveMessages } from '@/store/coachThread';
import { THREAD_PARTITION_ID, type CoachMessage } from '@/store/schemas/coachMessage';

export interface Thread extends PartitionsStatus {
  /** Oldest first. */
  messages: readonly CoachMessage[];
  /** Shows `newMessages` at once. After a failed write they stay, and the next write includes them. */
  addMessages(newMessages: CoachMessage[]): Promise<void>;
  deleteMessages(): Promise<void>;
}

export function useThread(): Thread {
  const database = useDatabase();
  const { items, status, retry } = usePartitions(database.coachMessages, [THREAD_PARTITION_ID]);
  const [unsavedMessages, setUnsavedMessages] = useState<CoachMessage[]>([]);
  const messages = useMemo(() => mergeMessages(items, unsavedMessages), [items, unsavedMessages]);

  async function addMessages(newMessages: CoachMessage[]): Promise<void> {
    const batch = [...unsavedMessages, ...newMessages];
    setUnsavedMessages(batch);
    if (await saveOrReport(saveMessages(database, batch))) {
      setUnsavedMessages((current) => current.filter((message) => !batch.includes(message)));
    }
  }

  async function deleteMessages(): Promise<void> {
    if (await saveOrReport(removeThread(database))) setUnsavedMessages([]);
  }

  return { messages, status, retry, addMessages, deleteMessages };
}
