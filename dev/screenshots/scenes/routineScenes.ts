import { addDays } from '@domain/time/localDate';

import { ApiError } from '@domain/contracts/common';

import { START_DATE } from '../../fakes/fakeClock';
import { throwStorageError } from '../../fakes/fakeStorage';
import { createPendingPromise } from '../../fakes/listeners';
import { seedCompletedRoutines } from '../../seed/seedUser';
import type { Scene, SceneStep } from '../scene';

export const QUIZ_STEPS: SceneStep[] = [
  { press: 'Take the quiz' },
  { press: 'Oily' },
  { press: 'Tone 6' },
  { press: 'Acne' },
  { press: 'Dark spots' },
  { press: 'Continue' },
  { press: 'Budget. ' },
  { press: 'Build my routines' },
];

const PRO_USER = { isPro: true, streakDays: 9 };
const START_MORNING: SceneStep = { press: 'Start morning routine' };
const OPEN_OVERVIEW: SceneStep = { press: 'See the steps of the morning' };
const DONE: SceneStep = { press: 'Done' };
const SKIP: SceneStep = { press: 'Skip' };

export const routineScenes: Scene[] = [
  { name: 'launch-loading', setUp: ({ storage }) => (storage.beforeRead = createPendingPromise) },
  { name: 'launch-read-failed', setUp: ({ storage }) => (storage.beforeRead = throwStorageError) },
  {
    name: 'launch-profile-lost',
    setUp: ({ storage }) => storage.entries.set('basin:regimen', '{').set('basin:regimenCopy', '{'),
  },
  {
    name: 'launch-crash',
    isErrorExpected: true,
    setUp: ({ system }) => (system.subscribeToForeground = throwStorageError),
  },
  { name: 'welcome', user: null },
  { name: 'quiz-1-skin-type', user: null, steps: QUIZ_STEPS.slice(0, 1) },
  { name: 'quiz-2-tone', user: null, steps: QUIZ_STEPS.slice(0, 2) },
  { name: 'quiz-3-concerns', user: null, steps: QUIZ_STEPS.slice(0, 5) },
  { name: 'quiz-4-budget', user: null, steps: QUIZ_STEPS.slice(0, 6) },
  { name: 'quiz-5-reminders', user: null, steps: QUIZ_STEPS.slice(0, 7) },
  { name: 'today-free-first-day' },
  { name: 'today-not-started', user: PRO_USER },
  {
    name: 'today-part-done',
    user: PRO_USER,
    steps: [START_MORNING, DONE, DONE, { press: 'Close' }],
  },
  {
    name: 'today-morning-complete',
    user: PRO_USER,
    async setUp({ clock }, database) {
      await seedCompletedRoutines(database, START_DATE, ['AM']);
      clock.setTime(START_DATE, '21:10');
    },
  },
  {
    name: 'today-both-complete',
    user: PRO_USER,
    async setUp({ clock }, database) {
      await seedCompletedRoutines(database, START_DATE, ['AM', 'PM']);
      clock.setTime(addDays(START_DATE, 1), '00:20');
    },
  },
  {
    name: 'today-notices',
    setUp({ storage, backend }) {
      storage.entries.set('basin:settings', '{');
      backend.signIn = () => Promise.reject(new ApiError('signInRefused'));
    },
  },
  { name: 'overview-free', steps: [OPEN_OVERVIEW] },
  { name: 'overview-pro', user: PRO_USER, steps: [OPEN_OVERVIEW] },
  {
    name: 'overview-evening-explained',
    user: PRO_USER,
    steps: [OPEN_OVERVIEW, { press: 'Evening' }, { press: 'Why, what and how: Adapalene' }],
  },
  {
    name: 'overview-own-product',
    user: PRO_USER,
    steps: [
      OPEN_OVERVIEW,
      { press: 'Use my own: Cleanser' },
      { fill: 'Product name', text: 'Gentle face wash' },
    ],
  },
  { name: 'runner-free', steps: [START_MORNING] },
  { name: 'runner-treatment', user: { isPro: true }, steps: [{ press: 'Evening routine,' }, DONE] },
  {
    name: 'runner-timer',
    user: { ...PRO_USER, profile: { facialHair: 'beard' } },
    steps: [
      START_MORNING,
      DONE,
      DONE,
      DONE,
      { waitFor: 'Step 4' },
      { press: 'Start a' },
      ({ clock }) => clock.advanceMs(12_000),
    ],
  },
  { name: 'runner-complete', steps: [START_MORNING, DONE, DONE, DONE] },
  {
    name: 'runner-new-level',
    user: { isPro: true, streakDays: 2 },
    steps: [START_MORNING, DONE, DONE, DONE, DONE],
  },
  { name: 'runner-all-skipped', steps: [START_MORNING, SKIP, SKIP, SKIP] },
  {
    name: 'runner-save-failed',
    steps: [START_MORNING, ({ storage }) => (storage.beforeWrite = throwStorageError), DONE],
  },
];
