import { openDatabase } from '@/store/database';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStorage, throwStorageError } from '../../dev/fakes/fakeStorage';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { SAMPLE_ANALYSIS } from '../../dev/seed/seedScans';
import { SAMPLE_PROFILE } from '../../dev/seed/seedUser';
import { runSkinScan } from './runSkinScan';

async function createContext() {
  const network = createFakeNetwork();
  const services = {
    clock: createFakeClock(),
    mediaStore: createFakeMediaStore(network),
    network,
    storage: createFakeStorage(),
    system: createFakeSystem(),
  };
  const database = await openDatabase(services);
  await database.profile.saveProfile(SAMPLE_PROFILE);
  const api = { call: jest.fn(async () => ({ status: 'done', ...SAMPLE_ANALYSIS })) };
  return { ...services, database, api };
}

function runScan(context, isCancelled = false) {
  return runSkinScan(context, {
    photoUri: 'file:///selfie.jpg',
    regimen: context.database.profile.regimen.getState(),
    onUploaded: () => undefined,
    isCancelled: () => isCancelled,
  });
}

test('offline, no scan is recorded', async () => {
  const context = await createContext();
  context.network.setOnline(false);

  expect(await runScan(context)).toEqual({ status: 'failed', failure: 'offline' });
  expect(context.database.skinScans.state.getState().partitionIds).toEqual([]);
});

test('with full storage, the photo is not uploaded', async () => {
  const context = await createContext();
  context.storage.beforeWrite = throwStorageError;
  const upload = jest.spyOn(context.mediaStore, 'upload');

  expect(await runScan(context)).toEqual({ status: 'failed', failure: 'notSaved' });
  expect(upload).not.toHaveBeenCalled();
});

test('a scan cancelled during its upload is not analysed', async () => {
  const context = await createContext();

  expect(await runScan(context, true)).toEqual({ status: 'cancelled' });
  expect(context.api.call).not.toHaveBeenCalled();
});

test('a reply after the database has closed causes no further request', async () => {
  const context = await createContext();
  const deletePhoto = jest.spyOn(context.mediaStore, 'delete');
  context.api.call.mockImplementation(async () => {
    await context.database.close();
    return { status: 'done', ...SAMPLE_ANALYSIS };
  });

  const outcome = await runScan(context);
  await new Promise(setImmediate);

  expect(outcome.status).toBe('failed');
  expect(deletePhoto).not.toHaveBeenCalled();
});
