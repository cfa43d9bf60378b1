import { screen } from '@testing-library/react-native';

import { addDays } from '@domain/time/localDate';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  applyChange,
  createFakeServices,
  expectText,
  launchApp,
  launchAsUser,
  press,
  restartApp,
  returnToForeground,
  seedUser,
} from '../support/app';
import { answerSteps, completeRoutine, expectProgress } from '../support/flows';

function queryComeback() {
  return screen.queryByRole('button', { name: 'Start with today' });
}

async function seedLapsedUser(missedDayCount, options = {}) {
  const services = createFakeServices();
  await seedUser(services, { streakDays: 5, ...options });
  services.clock.advanceDays(missedDayCount);
  return services;
}

test('acceptance 4: two days after a streak of 5, Comeback shows and the longest streak stays', async () => {
  const services = await launchAsUser({ streakDays: 4 });
  await completeRoutine('Morning');
  expectProgress({ streak: 5, xp: 90 });

  services.clock.advanceDays(2);
  await restartApp(services);

  expect(screen.getByLabelText('Longest streak: 5 days')).toBeOnTheScreen();
  await press('Start with today');
  expectProgress({ streak: 0, xp: 90 });
});

test('Comeback shows once per lapse', async () => {
  const services = await launchApp(await seedLapsedUser(3));
  await press('Start with today');

  services.clock.advanceDays(1);
  await restartApp(services);

  expect(queryComeback()).toBeNull();
});

test('Comeback shows again for a later lapse, on return from the background', async () => {
  const services = await launchApp(await seedLapsedUser(3));
  await press('Start with today');
  await completeRoutine('Morning');

  services.clock.advanceDays(4);
  await returnToForeground(services);

  expect(queryComeback()).toBeOnTheScreen();
});

test('Comeback can be left when storage is full', async () => {
  const services = await seedLapsedUser(3);
  services.storage.beforeWrite = throwStorageError;
  await launchApp(services);

  await press('Start with today');

  expect(queryComeback()).toBeNull();
});

test('Comeback does not cover a runner that a reminder launched', async () => {
  const services = await seedLapsedUser(3);
  services.reminders.launchUrl = 'basin://routine/am';

  await launchApp(services);

  await expectText(/^Step 1 of/);
  expect(queryComeback()).toBeNull();
});

test('Comeback is gone after a routine that a reminder opened above it', async () => {
  const services = await launchApp(await seedLapsedUser(3));
  await applyChange(() => services.reminders.emitTap('basin://routine/am'));
  await answerSteps('Done', 'Done', 'Done');

  await press('Back to Today');

  expect(queryComeback()).toBeNull();
});

test('a date skipped by a flight west across the date line is no lapse', async () => {
  const services = await launchAsUser({ streakDays: 4 });
  await completeRoutine('Morning');

  services.clock.setTime(addDays(START_DATE, 2), '09:00', 'Pacific/Auckland');
  await returnToForeground(services);

  expect(queryComeback()).toBeNull();
});

test('after a long gap, Comeback suggests easing back into the strong active', async () => {
  await launchApp(await seedLapsedUser(21, { isPro: true }));

  await expectText(/break from adapalene/);
});
