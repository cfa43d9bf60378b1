import { screen } from '@testing-library/react-native';

import { SUB_SCORES } from '@domain/contracts/analyzeSkin';
import { ApiError } from '@domain/contracts/common';
import { FREE_ENTITLEMENT } from '@domain/entitlement/entitlement';

import { CALLABLE_TIMEOUTS_MS } from '@/api/apiClient';
import { PHOTO_TRANSFER_TIMEOUT_MS } from '@/api/scanPhotos';
import { SCORE_LABELS } from '@/copy/skinScan';

import type { FakeServices } from '../../dev/fakes/fakeServices';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import { createPendingPromise } from '../../dev/fakes/listeners';
import { addScanHandlers } from '../../dev/fakes/scanHandlers';
import { SAMPLE_ANALYSIS, seedSkinScans } from '../../dev/seed/seedScans';
import {
  advanceTime,
  applyChange,
  expectText,
  press,
  restartApp,
  returnToForeground,
} from '../support/app';
import {
  countScanAwards,
  launchOnScanTab,
  readSkinScans,
  resolveAfter,
  submitSelfie,
} from '../support/scanFlows';

const PRO_USER = { isPro: true };
const DONE_REPLY = { status: 'done', ...SAMPLE_ANALYSIS };

const denyCamera = ({ camera }) => (camera.dialogAnswer = 'denied');

async function expectFailedScanWithoutUpload(services: FakeServices) {
  expect(await readSkinScans(services)).toMatchObject([{ status: 'failed', photoRef: null }]);
  expect(services.mediaStore.remotePhotos.size).toBe(0);
  expect(await countScanAwards(services)).toBe(0);
}

test('acceptance 6: a selfie gives five scores and an entry in the Progress chart', async () => {
  await launchOnScanTab(PRO_USER);

  await submitSelfie();

  expect(screen.getByLabelText('Overall score: 76 out of 100')).toBeOnTheScreen();
  for (const subScore of SUB_SCORES) {
    const bar = screen.getByLabelText(`${SCORE_LABELS[subScore]} score`);
    expect(bar.props['aria-valuenow']).toBe(SAMPLE_ANALYSIS[subScore]);
  }
  await press('Done');
  await press('Progress', 'tab');
  expect(await screen.findByLabelText(/^Skin score chart.*76/)).toBeOnTheScreen();
});

test('acceptance 11: a denied camera is explained, with a button that opens Settings', async () => {
  const { system } = await launchOnScanTab(PRO_USER, denyCamera);

  await press(/^Skin Scan/);
  await expectText(/Basin needs the camera/);
  await press('Open Settings');

  expect(system.openSettingsCount).toBe(1);
});

test('a permission granted in Settings takes effect on return', async () => {
  const services = await launchOnScanTab(PRO_USER, denyCamera);
  await press(/^Skin Scan/);

  services.camera.permissionStatus = 'granted';
  await returnToForeground(services);

  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
});

test('a library photo can be scanned when the camera does not start', async () => {
  await launchOnScanTab(PRO_USER, ({ camera }) => (camera.isAvailable = false));
  await press(/^Skin Scan/);
  await expectText("The camera didn't start");

  await press('Choose a photo');
  await press('Use this photo');

  await expectText('+15 XP');
});

test('offline, the scan does not open and the camera is not requested', async () => {
  const { network, camera } = await launchOnScanTab(PRO_USER);
  await applyChange(() => network.setOnline(false));

  await press(/^Skin Scan/);

  await expectText("You're offline");
  expect(camera.permissionStatus).toBe('undetermined');
});

test('the result names each concern with its severity and region, under the disclaimer', async () => {
  await launchOnScanTab(PRO_USER);

  await submitSelfie();

  await expectText('Moderate');
  await expectText('Most visible on your chin and cheeks.');
  await expectText(SAMPLE_ANALYSIS.recommendations[0]);
  await expectText(/Not a medical diagnosis/);
});

test('the request carries the active routines', async () => {
  const { backend } = await launchOnScanTab(PRO_USER);

  await submitSelfie();

  const treatment = expect.objectContaining({ activeIngredientId: 'adapalene' });
  expect(backend.calls[0].payload).toMatchObject({
    routines: { PM: expect.arrayContaining([treatment]) },
  });
});

test('the change is measured from the last scan, also in an earlier month', async () => {
  await launchOnScanTab(PRO_USER, async (services, database) => {
    await seedSkinScans(services, database, 7);
    services.clock.advanceDays(70);
    const [{ analysis }] = await readSkinScans(services);
    const overall = analysis.overall + 25;
    services.backend.handlers.analyzeSkin = () => ({ ...analysis, status: 'done', overall });
  });

  await submitSelfie();

  await expectText('since 23 Mar');
  await expectText('Up 25');
  expect(screen.getAllByText('About the same')).toHaveLength(SUB_SCORES.length);
});

test('a finished scan earns XP and leaves no photo anywhere', async () => {
  const services = await launchOnScanTab(PRO_USER);

  await submitSelfie();
  await press('Done');

  expect(await countScanAwards(services)).toBe(1);
  expect(services.photos.temporaryUris.size).toBe(0);
  expect(services.mediaStore.remotePhotos.size).toBe(0);
});

test('a retake deletes the first photo', async () => {
  const { photos } = await launchOnScanTab(PRO_USER);
  await press(/^Skin Scan/);
  await press('Take photo');

  await press('Retake');

  expect(photos.temporaryUris.size).toBe(0);
});

test('a rejection names its cause, marks the scan failed and offers a retake', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.backend.handlers.analyzeSkin = () => ({ status: 'rejected', reason: 'tooDark' });

  await submitSelfie();

  await expectText("It's too dark");
  await expectFailedScanWithoutUpload(services);
  await press('Retake photo');
  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
});

test('a malformed reply marks the scan failed, and a retry can succeed', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.backend.handlers.analyzeSkin = () => ({ status: 'done', overall: 'high' });
  await submitSelfie();
  await expectFailedScanWithoutUpload(services);

  addScanHandlers(services);
  await press('Try again');

  await expectText('+15 XP');
});

test('a failed upload marks the scan failed', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.mediaStore.upload = () => Promise.reject(new ApiError('serverError'));

  await submitSelfie();

  await expectText('Something went wrong');
  await expectFailedScanWithoutUpload(services);
});

test('a reply after the timeout leaves the scan failed', async () => {
  const services = await launchOnScanTab(PRO_USER);
  const delayMs = CALLABLE_TIMEOUTS_MS.analyzeSkin + 1000;
  services.backend.handlers.analyzeSkin = () => resolveAfter(delayMs, () => DONE_REPLY);
  await submitSelfie();
  await expectText('Analysing your skin');

  await advanceTime(delayMs);

  await expectText('That took too long');
  await expectFailedScanWithoutUpload(services);
});

test('an upload that finishes after its timeout is deleted', async () => {
  const services = await launchOnScanTab(PRO_USER);
  const { upload } = services.mediaStore;
  const delayMs = PHOTO_TRANSFER_TIMEOUT_MS + 1000;
  services.mediaStore.upload = (uri, options) => resolveAfter(delayMs, () => upload(uri, options));
  await submitSelfie();
  await expectText('Uploading your photo');

  await advanceTime(delayMs);

  await expectFailedScanWithoutUpload(services);
});

test('a reply after leaving the screen leaves no pending scan and no photo', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.backend.handlers.analyzeSkin = () => resolveAfter(5000, () => DONE_REPLY);
  await submitSelfie();

  await press('Cancel');
  await advanceTime(5000);

  await expectFailedScanWithoutUpload(services);
  expect(services.photos.temporaryUris.size).toBe(0);
});

test('an upload stranded by a lost connection is deleted on reconnection', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.backend.handlers.analyzeSkin = () => resolveAfter(1000, throwStorageError);
  await submitSelfie();
  await applyChange(() => services.network.setOnline(false));
  await expectText("You're offline");
  expect(services.mediaStore.remotePhotos.size).toBe(1);

  await applyChange(() => services.network.setOnline(true));

  await expectFailedScanWithoutUpload(services);
});

test('a scan left pending at launch becomes failed and its photo is deleted', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.backend.handlers.analyzeSkin = createPendingPromise;
  await submitSelfie();
  // A killed app runs no cleanup.
  services.photos.deleteTemporaryFile = createPendingPromise;

  await restartApp(services);

  await expectFailedScanWithoutUpload(services);
  expect(services.photos.temporaryUris.size).toBe(0);
});

test('XP that was not written is awarded at the next launch', async () => {
  const services = await launchOnScanTab(PRO_USER);
  services.storage.beforeWrite = (key) => {
    if (key.includes('scanAwards')) throwStorageError();
  };
  await submitSelfie();
  expect(await countScanAwards(services)).toBe(0);

  services.storage.beforeWrite = () => undefined;
  await restartApp(services);

  expect(await countScanAwards(services)).toBe(1);
});

test('a subscription that ended during the scan leads to the paywall', async () => {
  const { backend, billing } = await launchOnScanTab(PRO_USER);
  backend.handlers.analyzeSkin = async () => {
    await billing.setEntitlement(FREE_ENTITLEMENT);
    throw new ApiError('proRequired');
  };

  await submitSelfie();

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
});

test('a past scan can be deleted without Pro, and its XP stays', async () => {
  const services = await launchOnScanTab({}, (fakes, database) =>
    seedSkinScans(fakes, database, 7),
  );

  await press(/^Overall/);
  await press('Delete this scan');
  await press('Delete scan');

  await expectText('Nothing here yet');
  expect(await readSkinScans(services)).toEqual([]);
  expect(await countScanAwards(services)).toBe(1);
});
