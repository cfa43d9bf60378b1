import { getProgress } from '@domain/progress/progress';
import { getRoutineDate } from '@domain/time/zonedTime';

import { openDatabase } from '@/store/database';

import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createFakeSystem } from '../../../dev/fakes/fakeSystem';
import { SAMPLE_PROFILE } from '../../../dev/seed/seedUser';

/** Opens the database of a user who has just taken the quiz. */
export async function createStores() {
  const services = {
    storage: createFakeStorage(),
    clock: createFakeClock(),
    system: createFakeSystem(),
  };
  const database = await openDatabase(services);
  await database.profile.saveProfile(SAMPLE_PROFILE);
  return { services, database };
}

export function getRoutineDay(database, period, date) {
  return { routine: database.profile.regimen.getState().routines[period], date, isPro: false };
}

export function readProgress(database, { clock }) {
  const { excusedDates } = database.travelLog.state.getState();
  return getProgress(
    database.activity.summaries.getState(),
    excusedDates,
    getRoutineDate(clock.getNow()),
  );
}

/** Closes `database` once its writes have finished, and opens it again. */
export async function reopenDatabase(database, services) {
  await database.close();
  return openDatabase(services);
}
