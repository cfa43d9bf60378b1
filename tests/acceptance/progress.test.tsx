import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@domain/time/localDate';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import { seedScanScore } from '../../dev/seed/seedHabits';
import { SAMPLE_PROFILE } from '../../dev/seed/seedUser';
import { seedSkinScans } from '../../dev/seed/seedScans';
import {
  createFakeServices,
  expectText,
  launchApp,
  press,
  restartApp,
  seedUser,
} from '../support/app';

async function openProgress(options, seedMore = async () => undefined) {
  const services = createFakeServices();
  await seedMore(await seedUser(services, options));
  await launchApp(services);
  await press('Progress', 'tab');
  return services;
}

async function seedTwoScans(database) {
  await seedScanScore(database, addDays(START_DATE, -60), 61);
  await seedScanScore(database, START_DATE, 74);
}

test('shows the current streak, the longest streak and the completion rate', async () => {
  await openProgress({ historyDays: 40 });

  expect(screen.getByLabelText('Current streak: 12 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest streak: 18 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion rate: 97%')).toBeOnTheScreen();
});

test('the first check-in replaces the empty feel chart', async () => {
  await openProgress();

  await press('Check in now');
  await press(/^Great/, 'radio');
  await press('Save');

  expect(screen.getByLabelText(/^Skin feel chart.*Latest: Great, 5 of 5/)).toBeOnTheScreen();
});

test('the locked score chart opens the paywall', async () => {
  await openProgress();

  await press('Unlock skin scans');

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
});

test('scans stay visible without Pro', async () => {
  await openProgress({}, seedTwoScans);

  expect(await screen.findByLabelText(/^Skin score chart.*Latest: 74 of 100/)).toBeOnTheScreen();
});

test('the 90-day range includes an older scan', async () => {
  await openProgress({ isPro: true }, seedTwoScans);
  await expectText(/^One scan/);

  await press('90 days', 'radio');

  await expectText('From 61 on 23 January to 74 on 24 March.');
});

test('touching a chart shows the value of the nearest point', async () => {
  await openProgress({ isPro: true }, seedTwoScans);
  await press('90 days', 'radio');

  fireEvent(screen.getByLabelText(/^Skin score chart/), 'responderGrant', {
    nativeEvent: { locationX: 100 },
  });

  await expectText('23 Jan · 61 of 100');
});

test('a chart marks the date of a routine change', async () => {
  await openProgress({ historyDays: 10 }, ({ profile }) =>
    profile.saveProfile({ ...SAMPLE_PROFILE, skinType: 'sensitive' }),
  );

  expect(await screen.findByLabelText(/Routine changed on 24 March\.$/)).toBeOnTheScreen();
});

test('the calendar tells apart no routine, one routine and both', async () => {
  await openProgress({ historyDays: 20 });

  expect(screen.getByLabelText('Thursday 11 March, no routine')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saturday 20 March, morning routine done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday 21 March, both routines done')).toBeOnTheScreen();
});

test('the calendar pages back to the month of the quiz and no further', async () => {
  await openProgress({ historyDays: 30 });

  await press('Previous month');

  await expectText('February 2027');
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('tapping a day shows its steps and its check-in', async () => {
  await openProgress({ historyDays: 5 });

  await press(/^Tuesday 23 March/);

  await expectText('Sunscreen');
  await expectText('Shaved after the gym. Less shine by lunch.');
});

test('a failed read of the history can be retried', async () => {
  const services = createFakeServices();
  await seedUser(services, { historyDays: 60 });
  await launchApp(services);
  await restartApp(services);
  services.storage.beforeRead = (key) => key.endsWith('checkIns:2027-01') && throwStorageError();
  await press('Progress', 'tab');
  await press('90 days', 'radio');
  await expectText("We couldn't read your history");

  services.storage.beforeRead = () => undefined;
  await press('Retry');

  expect(await screen.findByLabelText(/^Skin feel chart/)).toBeOnTheScreen();
});

test('opening Progress reads nothing from a long history without photos', async () => {
  const services = createFakeServices();
  await seedSkinScans(services, await seedUser(services, { historyDays: 200 }), 200);
  await launchApp(services);
  await restartApp(services);
  const readKeys = [];
  services.storage.beforeRead = (key) => void readKeys.push(key);

  await press('Progress', 'tab');

  expect(readKeys).toEqual([]);
});
