import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@domain/contracts/common';
import { FREE_ENTITLEMENT } from '@domain/entitlement/entitlement';
import { addDays, getMonth } from '@domain/time/localDate';
import { generateWeeklyPlan } from '@domain/weeklyPlan/generateWeeklyPlan';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import { seedCheckIns, seedScanScore } from '../../dev/seed/seedHabits';
import { SAMPLE_PROFILE, seedCompletedRoutines } from '../../dev/seed/seedUser';
import {
  applyChange,
  createFakeServices,
  expectText,
  launchApp,
  launchAsUser,
  press,
  readDatabase,
  restartApp,
  seedUser,
} from '../support/app';

const MONDAY = addDays(START_DATE, -2);
const PLAN_CARD = /^Weekly plan/;
const ITCHY = { feelScore: 2, tags: ['itchy'] };
const UNEVENTFUL = { feelScore: 3, tags: [] };

async function seedWeek({ today = MONDAY, isPro = true, checkInCount = 4, answers = ITCHY } = {}) {
  const services = createFakeServices();
  services.clock.setTime(today, '07:30');
  services.backend.handlers.weeklyPlan = generateWeeklyPlan;
  const database = await seedUser(services, { isPro, streakDays: 10 });
  await seedCheckIns(database, today, checkInCount, answers);
  return { services, database };
}

async function openPlan(options) {
  const { services } = await seedWeek(options);
  await launchApp(services);
  await press(PLAN_CARD);
  return services;
}

async function readRoutines(services) {
  return (await readDatabase(services)).profile.regimen.getState().routines;
}

function queryPlanCard() {
  return screen.queryByRole('button', { name: PLAN_CARD });
}

test('acceptance 10: accepting activates a new routine version and deactivates the old one', async () => {
  const services = await openPlan();
  const previous = await readRoutines(services);
  await expectText(/You logged itchy on 4 of 4 days/);

  await press('Accept');

  await expectText('Your routine is updated.');
  const { PM } = await readRoutines(services);
  expect(PM).toMatchObject({ version: 2, active: true });
  expect(PM.steps).not.toEqual(previous.PM.steps);
  const { profile } = await readDatabase(services);
  expect(await profile.retiredRoutines.load([getMonth(START_DATE)])).toContainEqual({
    ...previous.PM,
    active: false,
  });
});

test('accepting a plan without changes also creates a new version', async () => {
  const services = await openPlan({ answers: UNEVENTFUL });
  await expectText('No changes needed.');

  await press('Accept');

  expect((await readRoutines(services)).AM.version).toBe(2);
});

test('Keep current leaves the routines and removes the card', async () => {
  const services = await openPlan();

  await press('Keep current');

  expect((await readRoutines(services)).PM.version).toBe(1);
  expect(queryPlanCard()).toBeNull();
});

test('the card is absent in the week of the quiz', async () => {
  await launchAsUser({ isPro: true, streakDays: 2 });

  expect(queryPlanCard()).toBeNull();
});

test('the card returns on Monday and does not reuse the evidence of an accepted change', async () => {
  const sunday = addDays(MONDAY, -1);
  const services = await openPlan({ today: sunday });
  await press('Accept');
  await seedCompletedRoutines(await readDatabase(services), sunday, ['AM']);

  services.clock.advanceDays(1);
  await restartApp(services);
  await press(PLAN_CARD);

  await expectText('3 more check-ins to go.');
});

test('a free user gets the paywall', async () => {
  const services = await openPlan({ isPro: false });

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
  expect(services.backend.calls).toEqual([]);
});

test('a proRequired reply opens the paywall once Pro has ended', async () => {
  const { services } = await seedWeek();
  services.backend.handlers.weeklyPlan = async () => {
    await services.billing.setEntitlement(FREE_ENTITLEMENT);
    throw new ApiError('proRequired');
  };
  await launchApp(services);

  await press(PLAN_CARD);

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
});

test('with too few check-ins, the screen counts the missing ones and the last brings the plan', async () => {
  await openPlan({ checkInCount: 2 });
  await expectText('1 more check-in to go.');

  await press('Check in now');
  await press(/^Okay/, 'radio');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('offline shows the offline state, and a retry brings the plan', async () => {
  const { services } = await seedWeek();
  services.network.setOnline(false);
  await launchApp(services);
  await press(PLAN_CARD);
  await expectText("You're offline");

  await applyChange(() => services.network.setOnline(true));
  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('a malformed reply shows the failed state', async () => {
  const { services } = await seedWeek();
  services.backend.handlers.weeklyPlan = () => ({ status: 'proposed' });
  await launchApp(services);

  await press(PLAN_CARD);

  await expectText('Something went wrong');
});

test('the request holds 7 days, the last scan of each, and no note', async () => {
  const { services, database } = await seedWeek({ checkInCount: 10 });
  await database.activity.saveCheckIn({ date: MONDAY, ...ITCHY, note: 'Private' });
  await seedScanScore(database, MONDAY, 60);
  await seedScanScore(database, MONDAY, 70);
  await launchApp(services);

  await press(PLAN_CARD);

  const [{ payload }] = services.backend.calls;
  expect(payload.checkIns).toHaveLength(7);
  expect(payload.scans).toMatchObject([{ overall: 70 }]);
  expect(JSON.stringify(payload)).not.toContain('Private');
});

test('a pending plan opens again offline', async () => {
  const services = await openPlan();

  services.network.setOnline(false);
  await restartApp(services);
  await press(PLAN_CARD);

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('a new check-in replaces a pending plan', async () => {
  const services = await openPlan();
  const { activity } = await readDatabase(services);
  await activity.saveCheckIn({ date: MONDAY, ...ITCHY, note: '' });

  await restartApp(services);
  await press(PLAN_CARD);

  await expectText(/You logged itchy on 5 of 5 days/);
});

test('a profile edit discards a pending plan', async () => {
  const services = await openPlan();
  const { profile } = await readDatabase(services);
  await profile.saveProfile({ ...SAMPLE_PROFILE, skinType: 'sensitive' });

  await restartApp(services);
  await press(PLAN_CARD);

  const skinTypes = services.backend.calls.map(({ payload }) => payload.profile.skinType);
  expect(skinTypes).toEqual(['oily', 'sensitive']);
});

test('an acceptance that is interrupted between its writes is applied once', async () => {
  const services = await openPlan();
  services.storage.beforeWrite = (key) => key.endsWith('regimen') && throwStorageError();
  await press('Accept');

  services.storage.beforeWrite = () => undefined;
  await restartApp(services);
  await press(PLAN_CARD);
  await press('Accept');

  expect((await readRoutines(services)).PM.version).toBe(2);
  expect(services.backend.calls).toHaveLength(1);
});

test('a double tap on Accept creates one version', async () => {
  const services = await openPlan();
  const acceptButton = await screen.findByRole('button', { name: 'Accept' });

  await applyChange(() => {
    fireEvent.press(acceptButton);
    fireEvent.press(acceptButton);
  });

  expect((await readRoutines(services)).PM.version).toBe(2);
});
