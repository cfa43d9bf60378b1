import { openDatabase } from '@/store/database';

import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { seedSkinScans } from '../../dev/seed/seedScans';
import { seedUser } from '../../dev/seed/seedUser';

export type StorageEntries = [key: string, value: string][];

/** Returns the storage of a Pro user with `dayCount` days of routines, check-ins and weekly scans. */
export async function createHistoryEntries(dayCount: number): Promise<StorageEntries> {
  const [clock, network] = [createFakeClock(), createFakeNetwork()];
  const services = {
    clock,
    billing: createFakeBilling({ clock, network }),
    mediaStore: createFakeMediaStore(network),
    storage: createFakeStorage(),
    system: createFakeSystem(),
  };
  const database = await seedUser(services, { isPro: true, historyDays: dayCount });
  await seedSkinScans(services, database, dayCount);
  // A launch writes the summary in the background, and the empty update waits for that write.
  const launchedDatabase = await openDatabase(services);
  await launchedDatabase.travelLog.update((log) => log);
  return [...services.storage.entries];
}
