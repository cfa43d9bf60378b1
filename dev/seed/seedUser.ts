import type { CheckInTag } from '@domain/progress/checkIn';
import { PERIODS, type Period } from '@domain/routine/routine';
import { addDays, listDates, type LocalDate } from '@domain/time/localDate';
import { getRoutineDate } from '@domain/time/zonedTime';

import { openDatabase, type Database } from '@/store/database';
import type { ProfileFields } from '@/store/profileStore';
import type { StoreServices } from '@/store/storeServices';

import type { FakeBilling } from '../fakes/fakeBilling';

export const SAMPLE_PROFILE: ProfileFields = {
  skinType: 'oily',
  monkTone: 6,
  concerns: ['acne'],
  budget: 'low',
  amReminder: '07:30',
  pmReminder: '21:30',
};

export interface SeedOptions {
  profile?: Partial<ProfileFields>;
  isPro?: boolean;
  /** Both routines are complete on this many days before today. */
  streakDays?: number;
  /** Varied routines and check-ins, with some missed days, on this many days before today. */
  historyDays?: number;
}

type SeedServices = StoreServices & { billing: Pick<FakeBilling, 'grantPro' | 'getEntitlement'> };

const TAGS_BY_FEEL: readonly CheckInTag[][] = [
  ['itchy', 'tight'],
  ['breakout'],
  ['oily'],
  [],
  ['calm'],
];

export async function seedCompletedRoutines(
  database: Database,
  date: LocalDate,
  periods: readonly Period[],
): Promise<void> {
  const regimen = database.profile.regimen.getState();
  if (!regimen) throw new Error('seedCompletedRoutines needs a profile.');
  for (const period of periods) {
    await database.activity.completeRoutine({
      routine: regimen.routines[period],
      date,
      isPro: true,
    });
  }
}

/** Logs the `dayCount` days before `today`, with a feel score that improves over time. */
export async function seedHistory(
  database: Database,
  today: LocalDate,
  dayCount: number,
): Promise<void> {
  for (const [index, date] of listDates(addDays(today, -dayCount), dayCount).entries()) {
    const daysAgo = dayCount - index;
    if (daysAgo % 19 === 13) continue;
    await seedCompletedRoutines(database, date, daysAgo % 5 === 4 ? ['AM'] : PERIODS);
    if (daysAgo % 8 === 6) continue;
    const feelScore = Math.round(2.4 + (2 * index) / dayCount + 0.7 * Math.sin(index * 0.9));
    const note = daysAgo % 4 === 1 ? 'Shaved after the gym. Less shine by lunch.' : '';
    await database.activity.saveCheckIn({
      date,
      feelScore,
      tags: TAGS_BY_FEEL[feelScore - 1] ?? [],
      note,
    });
  }
}

/** Stores a user who has taken the quiz. Resolves to the database, for further seeding. */
export async function seedUser(
  services: SeedServices,
  { profile, isPro = false, streakDays = 0, historyDays = 0 }: SeedOptions = {},
): Promise<Database> {
  const now = services.clock.getNow();
  const today = getRoutineDate(now);
  const quizTime = {
    ...now,
    epochMs: now.epochMs - Math.max(streakDays, historyDays) * 86_400_000,
  };
  const pastDatabase = await openDatabase({ ...services, clock: { getNow: () => quizTime } });
  await pastDatabase.profile.saveProfile({ ...SAMPLE_PROFILE, ...profile });

  const database = await openDatabase(services);
  await seedHistory(database, today, historyDays);
  for (const date of listDates(addDays(today, -streakDays), streakDays)) {
    await seedCompletedRoutines(database, date, PERIODS);
  }
  if (isPro) {
    await services.billing.grantPro();
    const entitlement = await services.billing.getEntitlement();
    await database.entitlement.update(() => ({ entitlement, verifiedAtMs: now.epochMs }));
  }
  return database;
}
