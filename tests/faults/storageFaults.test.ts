import { addDays } from '@domain/time/localDate';

import { openDatabase } from '@/store/database';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import { SAMPLE_PROFILE, seedHistory } from '../../dev/seed/seedUser';
import { createStores, getRoutineDay, readProgress, reopenDatabase } from './support/storeHarness';

const OLD_DATE = addDays(START_DATE, -100);
const CLEANSER_DONE = { stepType: 'cleanser', activeIngredientId: null, status: 'done' };

/** Each action with the XP that it earns. */
const ACTIONS = [
  [
    0,
    (database) =>
      database.activity.logStep(getRoutineDay(database, 'AM', START_DATE), CLEANSER_DONE),
  ],
  [10, (database) => database.activity.completeRoutine(getRoutineDay(database, 'AM', START_DATE))],
  [
    5,
    (database) =>
      database.activity.saveCheckIn({ date: START_DATE, feelScore: 4, tags: [], note: '' }),
  ],
  [0, (database) => database.profile.saveProfile({ ...SAMPLE_PROFILE, skinType: 'dry' })],
  [15, (database) => database.activity.awardScanXp('label:1', START_DATE)],
  [10, (database) => database.activity.completeRoutine(getRoutineDay(database, 'PM', OLD_DATE))],
];
const TOTAL_ACTION_XP = 40;

async function createStoresWithHistory(dayCount) {
  const { services, database } = await createStores();
  await seedHistory(database, START_DATE, dayCount);
  return { services, database: await reopenDatabase(database, services) };
}

/** Runs ACTIONS until the write at `failingWriteIndex`, from which on nothing reaches storage. */
async function runUntilKilled(failingWriteIndex) {
  const { services, database } = await createStoresWithHistory(70);
  let confirmedXp = readProgress(database, services).xp;
  const expectedFinalXp = confirmedXp + TOTAL_ACTION_XP;
  let writeCount = 0;
  services.storage.beforeWrite = () => writeCount++ >= failingWriteIndex && throwStorageError();
  for (const [xp, runAction] of ACTIONS) {
    await runAction(database).then(
      () => (confirmedXp += xp),
      () => undefined,
    );
  }
  services.storage.beforeWrite = () => undefined;
  return { services, confirmedXp, expectedFinalXp, database: await openDatabase(services) };
}

describe.each(Array.from({ length: 13 }, (_, index) => index))(
  'killed before write %i',
  (writeIndex) => {
    test('the XP of exactly the confirmed actions survives', async () => {
      const { services, database, confirmedXp } = await runUntilKilled(writeIndex);

      expect(readProgress(database, services).xp).toBe(confirmedXp);
    });

    test('repeating every action doubles nothing', async () => {
      const { services, database, expectedFinalXp } = await runUntilKilled(writeIndex);

      for (const [, runAction] of ACTIONS) await runAction(database);

      expect(readProgress(await reopenDatabase(database, services), services).xp).toBe(
        expectedFinalXp,
      );
    });
  },
);

test('concurrent writes to slow storage are all kept', async () => {
  const { services, database } = await createStores();
  let delayMs = 12;
  services.storage.beforeWrite = () =>
    new Promise((resolve) => setTimeout(resolve, Math.max(0, delayMs--)));

  await Promise.all(ACTIONS.map(([, runAction]) => runAction(database)));

  expect(readProgress(await reopenDatabase(database, services), services).xp).toBe(TOTAL_ACTION_XP);
});

test('a failed write changes nothing in memory', async () => {
  const { services, database } = await createStores();
  services.storage.beforeWrite = throwStorageError;

  await expect(
    database.activity.completeRoutine(getRoutineDay(database, 'AM', START_DATE)),
  ).rejects.toThrow();

  expect(readProgress(database, services).xp).toBe(0);
});

test.each(['basin:summary', 'basin:routineLogs:2027-03'])(
  'a corrupt %s keeps the streak and XP',
  async (key) => {
    const { services, database } = await createStoresWithHistory(120);
    await database.close();
    services.storage.entries.set(key, '{');

    expect(readProgress(await openDatabase(services), services)).toEqual(
      readProgress(database, services),
    );
  },
);

describe('ten years of history', () => {
  let stores;
  beforeAll(async () => {
    stores = await createStoresWithHistory(3653);
  });

  test('no entry approaches the 2 MB limit of Android', () => {
    const entryLengths = [...stores.services.storage.entries.values()].map((text) => text.length);

    expect(Math.max(...entryLengths)).toBeLessThan(100_000);
  });

  test('launch reads the logs of the current and the previous month only', async () => {
    const readKeys = [];
    await stores.database.close();
    stores.services.storage.beforeRead = (key) => void readKeys.push(key);

    stores.database = await openDatabase(stores.services);

    expect(readKeys.filter((key) => key.includes('routineLogs'))).toEqual([
      'basin:routineLogs:2027-02',
      'basin:routineLogs:2027-03',
    ]);
  });

  test('finishing a routine writes the current month only', async () => {
    const writtenKeys = [];
    stores.services.storage.beforeWrite = (key) => void writtenKeys.push(key);

    await stores.database.activity.completeRoutine(
      getRoutineDay(stores.database, 'AM', START_DATE),
    );

    expect(writtenKeys).toEqual(['basin:routineLogs:2027-03']);
  });
});
