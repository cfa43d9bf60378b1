import { FREE_ENTITLEMENT } from '@domain/entitlement/entitlement';

import { createServerBilling } from '@/services/billing/serverBilling';

import { setEmulatorEntitlement } from '../../dev/emulator/setEmulatorEntitlement';
import { launchApp } from './support/appClient';
import { dropConnection, interceptRequests } from './support/networkFaults';

const TRIAL = { isPro: true, plan: 'annual', expiresAt: '2099-01-17T12:00:00.000Z', inTrial: true };

async function setUpBilling() {
  const { client, backend } = await launchApp();
  await backend.signIn();
  const billing = createServerBilling({ client, backend, openSubscriptionSettings: jest.fn() });
  return { client, billing };
}

test('a new user is free', async () => {
  const { billing } = await setUpBilling();
  expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
});

test.each([TRIAL, FREE_ENTITLEMENT])("reads the server's entitlement %j", async (entitlement) => {
  const { client, billing } = await setUpBilling();
  await setEmulatorEntitlement(client, entitlement);
  expect(await billing.getEntitlement()).toEqual(entitlement);
  expect(await billing.restore()).toEqual(entitlement);
});

test('rejects instead of reporting a free user when the server is unreachable', async () => {
  const { billing } = await setUpBilling();
  interceptRequests('documents', dropConnection);
  await expect(billing.getEntitlement()).rejects.toMatchObject({ name: 'ApiError' });
});

test('sells nothing', async () => {
  const { billing } = await setUpBilling();
  expect(await billing.getOffers()).toEqual([]);
  expect(await billing.purchase('annual')).toBe('failed');
});
