import { screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '@domain/entitlement/entitlement';

import { createPendingPromise } from '../../dev/fakes/listeners';
import {
  advanceTime,
  applyChange,
  expectText,
  launchAsUser,
  press,
  restartApp,
} from '../support/app';
import { expectProgress } from '../support/flows';

const MS_PER_HOUR = 3_600_000;

async function tapSkinScan() {
  await press('Scan', 'tab');
  await press(/^Skin Scan/);
}

async function relaunchOfflineAfter(durationMs) {
  const services = await launchAsUser({ isPro: true });
  services.network.setOnline(false);
  services.clock.advanceMs(durationMs);
  await restartApp(services);
  await press('See the steps of the morning routine');
  return services;
}

test('Pro is kept offline for 72 hours', async () => {
  await relaunchOfflineAfter(72 * MS_PER_HOUR);

  await expectText('Your whole routine');
});

test('after 72 hours offline a locked action offers a retry instead of the paywall', async () => {
  await relaunchOfflineAfter(72 * MS_PER_HOUR + 1);

  await press(/^See your cleanser pick/);

  await expectText('We need to check your subscription');
});

test('a successful retry restores Pro', async () => {
  const { network } = await relaunchOfflineAfter(100 * MS_PER_HOUR);
  await press(/^See your cleanser pick/);
  await applyChange(() => network.setOnline(true));

  await press('Check again');

  await expectText('Your whole routine');
});

test('an expired trial leads to the paywall without a second trial', async () => {
  const services = await launchAsUser();
  await services.billing.purchase('annual');
  await restartApp(services);
  services.clock.advanceDays(8);
  await restartApp(services);

  await tapSkinScan();

  await expectText(/already used the free trial/);
});

test('each locked action checks the entitlement again', async () => {
  const { billing } = await launchAsUser({ isPro: true });
  await billing.setEntitlement(FREE_ENTITLEMENT);

  await tapSkinScan();

  await expectText('Start free trial');
});

test('a check that does not answer falls back to the last known value', async () => {
  const { billing, camera } = await launchAsUser({ isPro: true });
  billing.getEntitlement = createPendingPromise;
  camera.dialogAnswer = 'denied';

  await tapSkinScan();
  await advanceTime(3000);

  await expectText('Open Settings');
});

test('a slow check opens nothing after the user has left the screen', async () => {
  const { billing } = await launchAsUser();
  billing.getEntitlement = createPendingPromise;
  await tapSkinScan();
  await expectText('Checking your subscription…');

  await press('Today', 'tab');
  await advanceTime(3000);

  expect(screen.queryByText('Start free trial')).toBeNull();
});

test('a user whose Pro has ended keeps his streak and XP', async () => {
  const services = await launchAsUser({ isPro: true, streakDays: 5 });
  await services.billing.setEntitlement(FREE_ENTITLEMENT);

  await restartApp(services);

  expectProgress({ streak: 5, xp: 100 });
  expect(screen.getByRole('button', { name: /Niacinamide, part of Pro/ })).toBeOnTheScreen();
});
