import { addDays } from '@domain/time/localDate';
import { generateWeeklyPlan } from '@domain/weeklyPlan/generateWeeklyPlan';

import { openDatabase, type Database } from '@/store/database';

import { START_DATE } from '../../fakes/fakeClock';
import type { FakeServices } from '../../fakes/fakeServices';
import { throwStorageError } from '../../fakes/fakeStorage';
import { createPendingPromise } from '../../fakes/listeners';
import { seedCheckIns, seedScanScore } from '../../seed/seedHabits';
import { SAMPLE_PROFILE } from '../../seed/seedUser';
import type { Scene, SceneStep } from '../scene';

const REGULAR_USER = { isPro: true, streakDays: 9 };
const LONG_TERM_USER = { isPro: true, historyDays: 90 };
const OPEN_CHECK_IN: SceneStep = { press: 'Check in' };
const OPEN_PROGRESS: SceneStep = { press: 'Progress' };
const OPEN_PLAN: SceneStep = { press: 'Weekly plan' };
const OPEN_REMINDERS: SceneStep[] = [{ press: 'Settings' }, { press: 'Reminders' }];
const FILL_CHECK_IN: SceneStep[] = [
  OPEN_CHECK_IN,
  { press: 'Good, 4' },
  { press: 'Oily' },
  { press: 'Calm' },
  { fill: 'Note', text: 'New razor today 🪒\nNo sting afterwards.' },
];

/** Stores a scan every `intervalDays` for 90 days, and a routine change 18 days ago. */
function createScanSeeder(intervalDays: number): Scene['setUp'] {
  return async (services, database) => {
    for (let daysAgo = 0; daysAgo < 90; daysAgo += intervalDays) {
      const score = Math.round(79 - daysAgo / 4.5 + 2.5 * Math.sin(daysAgo * 0.6));
      await seedScanScore(database, addDays(START_DATE, -daysAgo), score);
    }
    services.clock.advanceDays(-18);
    const { profile } = await openDatabase(services);
    await profile.saveProfile({ ...SAMPLE_PROFILE, concerns: ['acne', 'redness'] });
    services.clock.advanceDays(18);
  };
}

async function seedIrritatedWeek({ backend }: FakeServices, database: Database): Promise<void> {
  backend.handlers.weeklyPlan = generateWeeklyPlan;
  await seedCheckIns(database, START_DATE, 5, { feelScore: 4, tags: [] });
  await seedCheckIns(database, START_DATE, 3, { feelScore: 2, tags: ['itchy', 'tight'] });
}

const checkInScenes: Scene[] = [
  { name: 'check-in-prompts', user: REGULAR_USER, steps: [{ scrollTo: 'Weekly plan' }] },
  { name: 'check-in-empty', steps: [OPEN_CHECK_IN] },
  { name: 'check-in-no-score', steps: [OPEN_CHECK_IN, { press: 'Save' }] },
  { name: 'check-in-filled', steps: FILL_CHECK_IN },
  {
    name: 'check-in-note-too-long',
    steps: [...FILL_CHECK_IN, { fill: 'Note', text: 'Tight after the gym. '.repeat(25) }],
  },
  {
    name: 'check-in-saved',
    user: { streakDays: 9 },
    steps: [...FILL_CHECK_IN, { press: 'Save' }, { scrollTo: 'Good · Oily' }],
  },
];

const progressScenes: Scene[] = [
  { name: 'progress-empty-free', steps: [OPEN_PROGRESS] },
  { name: 'progress-empty-pro', user: { isPro: true }, steps: [OPEN_PROGRESS] },
  {
    name: 'progress-one-point',
    user: { isPro: true, historyDays: 1 },
    setUp: (_services, database) => seedScanScore(database, START_DATE, 72),
    steps: [OPEN_PROGRESS, { scrollTo: 'Trends' }],
  },
  {
    name: 'progress-30-days',
    user: LONG_TERM_USER,
    setUp: createScanSeeder(7),
    steps: [OPEN_PROGRESS],
  },
  {
    name: 'progress-90-days',
    user: LONG_TERM_USER,
    setUp: createScanSeeder(1),
    steps: [OPEN_PROGRESS, { press: '90 days' }, { scrollTo: 'Trends' }],
  },
  {
    name: 'progress-chart-touched',
    user: LONG_TERM_USER,
    setUp: createScanSeeder(7),
    steps: [
      OPEN_PROGRESS,
      { press: '90 days' },
      { press: 'Skin feel chart' },
      { press: 'Skin score chart' },
      { scrollTo: 'Trends' },
    ],
  },
  {
    name: 'progress-calendar',
    user: LONG_TERM_USER,
    steps: [OPEN_PROGRESS, { scrollTo: 'Calendar' }],
  },
  {
    name: 'progress-day',
    user: LONG_TERM_USER,
    steps: [OPEN_PROGRESS, { press: 'Tuesday 23 March' }],
  },
  {
    name: 'progress-day-empty',
    user: LONG_TERM_USER,
    steps: [OPEN_PROGRESS, { press: 'Thursday 11 March' }],
  },
  {
    name: 'progress-read-failed',
    user: LONG_TERM_USER,
    setUp: createScanSeeder(7),
    steps: [
      { waitFor: 'Morning routine' },
      ({ storage }) => (storage.beforeRead = throwStorageError),
      OPEN_PROGRESS,
      { press: '90 days' },
    ],
  },
];

const weeklyPlanScenes: Scene[] = [
  {
    name: 'plan-loading',
    setUp: seedIrritatedWeek,
    steps: [({ backend }) => (backend.handlers.weeklyPlan = createPendingPromise), OPEN_PLAN],
  },
  {
    name: 'plan-offline',
    setUp: seedIrritatedWeek,
    steps: [({ network }) => network.setOnline(false), OPEN_PLAN],
  },
  {
    name: 'plan-failed',
    setUp: seedIrritatedWeek,
    steps: [({ backend }) => (backend.handlers.weeklyPlan = undefined), OPEN_PLAN],
  },
  {
    name: 'plan-too-few-check-ins',
    setUp: (_services, database) =>
      seedCheckIns(database, START_DATE, 1, { feelScore: 4, tags: [] }),
    steps: [OPEN_PLAN],
  },
  {
    name: 'plan-no-changes',
    async setUp({ backend }, database) {
      backend.handlers.weeklyPlan = generateWeeklyPlan;
      await seedCheckIns(database, START_DATE, 4, { feelScore: 3, tags: [] });
    },
    steps: [OPEN_PLAN],
  },
  { name: 'plan-changes', setUp: seedIrritatedWeek, steps: [OPEN_PLAN] },
  { name: 'plan-accepted', setUp: seedIrritatedWeek, steps: [OPEN_PLAN, { press: 'Accept' }] },
];

const comebackScenes: Scene[] = [
  { name: 'comeback', user: { streakDays: 5 }, setUp: ({ clock }) => clock.advanceDays(1) },
  { name: 'comeback-long-gap', user: LONG_TERM_USER, setUp: ({ clock }) => clock.advanceDays(21) },
];

const reminderScenes = (['granted', 'undetermined', 'denied'] as const).map((status): Scene => ({
  name: `reminders-${status}`,
  user: REGULAR_USER,
  setUp: ({ reminders }) => (reminders.permissionStatus = status),
  steps: OPEN_REMINDERS,
}));

export const habitScenes: Scene[] = [
  ...checkInScenes,
  ...progressScenes,
  ...weeklyPlanScenes.map((scene) => ({ user: REGULAR_USER, ...scene })),
  ...comebackScenes,
  ...reminderScenes,
];
