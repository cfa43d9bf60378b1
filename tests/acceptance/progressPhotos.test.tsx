import { screen } from '@testing-library/react-native';

import { ApiError } from '@domain/contracts/common';

import { PHOTO_TRANSFER_TIMEOUT_MS } from '@/api/scanPhotos';

import { seedSkinScans } from '../../dev/seed/seedScans';
import { advanceTime, applyChange, expectText, press, restartApp } from '../support/app';
import {
  launchOnScanTab,
  readSkinScans,
  resolveAfter,
  toggleProgressPhoto,
  submitSelfie,
} from '../support/scanFlows';

async function launchOnResult() {
  const services = await launchOnScanTab({ isPro: true });
  await submitSelfie();
  return services;
}

/** The user's Pro has ended. The photos are from 23 March and each week before it. */
async function launchOnTimeline(photoCount: number) {
  const services = await launchOnScanTab({}, (fakes, database) =>
    seedSkinScans(fakes, database, photoCount * 7, 'file:///selfie.jpg'),
  );
  await press('Progress', 'tab');
  return services;
}

function getToggleValue() {
  return screen.getByRole('switch', { name: 'Save as progress photo' }).props.accessibilityState
    .checked;
}

test('a saved photo displays offline after a restart', async () => {
  const services = await launchOnResult();
  await toggleProgressPhoto();

  await applyChange(() => services.network.setOnline(false));
  await restartApp(services);
  await press('Progress', 'tab');

  expect(await screen.findByLabelText('Your photo from 24 March 2027')).toBeOnTheScreen();
});

test('turning the toggle off again deletes the photo', async () => {
  const { mediaStore } = await launchOnResult();
  await toggleProgressPhoto();
  expect([...mediaStore.remotePhotos.values()]).toMatchObject([{ isProgressPhoto: true }]);

  await toggleProgressPhoto();

  expect(mediaStore.remotePhotos.size).toBe(0);
});

test('offline, the toggle says that the photo was not saved', async () => {
  const { network } = await launchOnResult();
  await applyChange(() => network.setOnline(false));

  await toggleProgressPhoto();

  await expectText("You're offline. The photo wasn't saved.");
  expect(getToggleValue()).toBe(false);
});

test('a progress photo that arrives after its timeout is deleted', async () => {
  const { mediaStore } = await launchOnResult();
  const { upload } = mediaStore;
  const delayMs = PHOTO_TRANSFER_TIMEOUT_MS + 1000;
  mediaStore.upload = (uri, options) => resolveAfter(delayMs, () => upload(uri, options));

  await toggleProgressPhoto();
  await advanceTime(delayMs);

  expect(getToggleValue()).toBe(false);
  expect(mediaStore.remotePhotos.size).toBe(0);
});

test('any two photos are compared from the earlier to the later', async () => {
  const services = await launchOnTimeline(4);

  await press('Compare two photos');
  await press(/^Photo from 23 March/, 'checkbox');
  await press(/^Photo from 2 March/, 'checkbox');

  await expectText('3 weeks apart');
  const scores = (await readSkinScans(services)).map(({ analysis }) => analysis.overall);
  const expectedLabel = new RegExp(`^Overall: from ${scores[0]} to ${scores[3]}`);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('deleting a photo removes both copies and keeps the scores', async () => {
  const services = await launchOnTimeline(1);

  await press(/^Photo from/);
  await press('Delete this photo');
  await press('Delete photo');

  expect(services.mediaStore.remotePhotos.size).toBe(0);
  expect(services.mediaStore.cachedUris.size).toBe(0);
  expect(await readSkinScans(services)).toMatchObject([{ status: 'done', photoRef: null }]);
});

test('deleting a scan deletes its photo', async () => {
  const { mediaStore } = await launchOnTimeline(1);

  await press(/^Photo from/);
  await press('Delete this scan');
  await press('Delete scan');

  expect(mediaStore.remotePhotos.size).toBe(0);
});

test.each(['photo', 'scan'])(
  'offline, deleting a %s says so and keeps its record',
  async (target) => {
    const services = await launchOnTimeline(1);
    await applyChange(() => services.network.setOnline(false));

    await press(/^Photo from/);
    await press(`Delete this ${target}`);
    await press(`Delete ${target}`);

    await expectText(`You're offline. The ${target} wasn't deleted.`);
    expect(await readSkinScans(services)).toMatchObject([{ isProgressPhoto: true }]);
  },
);

test('a free user without photos is offered Pro', async () => {
  await launchOnTimeline(0);

  await press('Unlock progress photos');

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
});

test('an upload whose confirmation is lost is deleted again', async () => {
  const { mediaStore } = await launchOnResult();
  const { upload } = mediaStore;
  mediaStore.upload = (uri, options) =>
    upload(uri, options).then(() => Promise.reject(new ApiError('serverError')));

  await toggleProgressPhoto();

  expect(mediaStore.remotePhotos.size).toBe(0);
});
