import { screen } from '@testing-library/react-native';

import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  advanceTime,
  createFakeServices,
  expectText,
  launchApp,
  press,
  seedUser,
} from '../support/app';
import { expectProgress } from '../support/flows';

async function createServicesWithStreak() {
  const services = createFakeServices();
  await seedUser(services, { streakDays: 2 });
  return services;
}

test('a slow read shows the splash screen, never the quiz', async () => {
  const services = await createServicesWithStreak();
  services.storage.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 5000));

  await launchApp(services);
  expect(screen.getByLabelText('Opening Basin')).toBeOnTheScreen();
  await advanceTime(60_000);

  expectProgress({ streak: 2, xp: 40 });
});

test('a failed read leaves the stored bytes untouched', async () => {
  const services = await createServicesWithStreak();
  const entriesBefore = new Map(services.storage.entries);
  services.storage.beforeRead = (key) => key.includes('routineLogs') && throwStorageError();

  await launchApp(services);

  await expectText("We couldn't open your data");
  expect(services.storage.entries).toEqual(entriesBefore);
});

test('a retry after a failed read opens the data', async () => {
  const services = await createServicesWithStreak();
  services.storage.beforeRead = jest.fn().mockImplementationOnce(throwStorageError);
  await launchApp(services);

  await press('Try again');

  expectProgress({ streak: 2, xp: 40 });
});

test('a corrupt profile entry is replaced by its copy, and the user is told', async () => {
  const services = await createServicesWithStreak();
  services.storage.entries.set('basin:regimen', '{"version":1,"da');

  await launchApp(services);

  await expectText('Some saved data was damaged');
  expectProgress({ streak: 2, xp: 40 });
});

test('the loss of both profile entries is explained instead of showing the welcome screen', async () => {
  const services = await createServicesWithStreak();
  services.storage.entries.set('basin:regimen', '').set('basin:regimenCopy', '[]');

  await launchApp(services);

  await expectText("We couldn't read your skin profile");
});

test('the app opens on full storage', async () => {
  const services = await createServicesWithStreak();
  services.storage.beforeWrite = throwStorageError;

  await launchApp(services);

  expectProgress({ streak: 2, xp: 40 });
});
