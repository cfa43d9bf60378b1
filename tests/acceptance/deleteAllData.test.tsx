import { screen } from '@testing-library/react-native';

import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  applyChange,
  createFakeServices,
  expectText,
  launchApp,
  press,
  restartApp,
  seedUser,
} from '../support/app';
import { answerQuiz } from '../support/flows';

async function launchWithData() {
  const services = createFakeServices();
  await seedUser(services, { isPro: true, historyDays: 40 });
  services.reminders.permissionStatus = 'granted';
  await services.mediaStore.upload('file:///selfie.jpg', { isProgressPhoto: true });
  return launchApp(services);
}

async function deleteAllData() {
  await press('Settings');
  await press('Delete all data');
  await press('Delete everything');
}

async function deleteAllDataOffline() {
  const services = await launchWithData();
  await applyChange(() => services.network.setOnline(false));
  await deleteAllData();
  return services;
}

test('acceptance 12: Delete all data returns to the empty quiz state', async () => {
  await launchWithData();

  await deleteAllData();

  await expectText('Take the quiz');
});

test('nothing remains on the device or in the account', async () => {
  const { storage, backend, reminders, mediaStore } = await launchWithData();
  expect(reminders.scheduled.size).toBeGreaterThan(0);

  await deleteAllData();

  expect([
    ...storage.entries.keys(),
    ...reminders.scheduled.keys(),
    ...mediaStore.cachedUris.keys(),
  ]).toEqual([]);
  expect(backend.uid).toBeNull();
});

test('a subscriber is warned that billing continues', async () => {
  await launchWithData();

  await press('Settings');
  await press('Delete all data');

  await expectText('Billing continues');
});

test('full storage does not prevent the deletion', async () => {
  const { storage } = await launchWithData();
  storage.beforeWrite = (_key, value) => {
    if (value !== null && storage.entries.size > 1) throwStorageError();
  };

  await deleteAllData();

  expect([...storage.entries.keys()]).toEqual([]);
});

test('a reply that arrives after the deletion restores nothing', async () => {
  const services = await launchWithData();
  const entitlement = await services.billing.getEntitlement();
  let sendReply;
  services.billing.getEntitlement = () => new Promise((resolve) => (sendReply = resolve));
  await restartApp(services);
  await deleteAllData();

  await applyChange(() => sendReply(entitlement));

  expect([...services.storage.entries.keys()]).toEqual([]);
});

describe('offline', () => {
  test('the device is wiped, except for the marker, and the user is told', async () => {
    const { storage } = await deleteAllDataOffline();

    await expectText('This phone is wiped');
    expect([...storage.entries.keys()]).toEqual(['pendingDeletion']);
  });

  test('the account is deleted when the network returns, after a restart', async () => {
    const services = await deleteAllDataOffline();
    await restartApp(services);

    await applyChange(() => services.network.setOnline(true));

    expect(services.backend.uid).toBeNull();
    expect([...services.storage.entries.keys()]).toEqual([]);
    expect(screen.queryByText('This phone is wiped')).toBeNull();
  });

  test('nothing is purchased while the old account still exists', async () => {
    const services = await deleteAllDataOffline();
    services.backend.deleteAccount = () => Promise.reject(new Error('Server error.'));
    const purchase = jest.spyOn(services.billing, 'purchase');
    await applyChange(() => services.network.setOnline(true));
    await answerQuiz();

    await press('Start free trial');

    await expectText(/didn't go through/);
    expect(purchase).not.toHaveBeenCalled();
  });
});
