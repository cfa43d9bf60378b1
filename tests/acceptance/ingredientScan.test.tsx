import { screen } from '@testing-library/react-native';

import { ApiError } from '@domain/contracts/common';

import { CALLABLE_TIMEOUTS_MS } from '@/api/apiClient';

import { throwStorageError } from '../../dev/fakes/fakeStorage';
import { createPendingPromise } from '../../dev/fakes/listeners';
import { addScanHandlers } from '../../dev/fakes/scanHandlers';
import { SAMPLE_LISTS, seedLabels } from '../../dev/seed/seedLabels';
import { SAMPLE_PROFILE } from '../../dev/seed/seedUser';
import { advanceTime, applyChange, enterText, expectText, press, restartApp } from '../support/app';
import {
  countScanAwards,
  launchOnScanTab,
  rateTypedList,
  readSavedLabels,
} from '../support/scanFlows';

const saveOneLabel = (services, database) => seedLabels(services, database, SAMPLE_PROFILE, 1);

async function photographLabel() {
  await press(/^Ingredient Scan/);
  await press('Take photo');
}

function expectListText(text: string) {
  expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(text);
}

test('acceptance 7: offline, an ingredient scan says so and creates no record', async () => {
  const services = await launchOnScanTab();
  await applyChange(() => services.network.setOnline(false));

  await press(/^Ingredient Scan/);

  await expectText("You're offline");
  expect(screen.queryByLabelText('Take photo')).toBeNull();
  await applyChange(() => services.network.setOnline(true));
  expect(services.backend.calls).toEqual([]);
  expect(await readSavedLabels(services)).toEqual([]);
});

test('acceptance 8: Parfum on a scanned label is bad for sensitive skin', async () => {
  await launchOnScanTab({ profile: { skinType: 'sensitive' } });

  await photographLabel();
  await press('Rate ingredients');

  expect(screen.getByLabelText(/^Parfum: Bad\./)).toBeOnTheScreen();
});

test('acceptance 9: a free user who starts a fourth scan in a month sees the paywall', async () => {
  await launchOnScanTab({}, ({ backend }) => (backend.ratingCount = 3));

  await press(/^Ingredient Scan/);

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeOnTheScreen();
});

test('a rating lowers the count of free scans', async () => {
  await launchOnScanTab();
  await expectText('3 free scans left this month');

  await rateTypedList(SAMPLE_LISTS.serum);
  await press('Close');
  await press('Leave');

  await expectText('2 free scans left this month');
});

test('a purchase after the server refused a rating resumes that rating', async () => {
  const { backend } = await launchOnScanTab();
  backend.ratingCount = 3;

  await rateTypedList(SAMPLE_LISTS.serum);
  await press('Start free trial');
  await press('Continue');

  await expectText('A good match for your skin.');
});

test('a Pro user at the daily limit is not sent to the paywall', async () => {
  const { backend } = await launchOnScanTab({ isPro: true });
  backend.handlers.recognizeLabel = () => Promise.reject(new ApiError('quotaExceeded'));

  await photographLabel();

  await expectText("That's the limit for today");
  expect(backend.calls).toHaveLength(1);
});

test('the edited text is what gets rated', async () => {
  const { backend } = await launchOnScanTab();
  await photographLabel();
  expectListText(SAMPLE_LISTS.moisturiser);

  await enterText('Ingredients', SAMPLE_LISTS.serum);
  await press('Rate ingredients');

  expect(backend.calls.at(-1).payload).toMatchObject({ text: SAMPLE_LISTS.serum });
});

test('the torch is on for the photo, and no file remains once it is read', async () => {
  const { camera, photos } = await launchOnScanTab();

  await press(/^Ingredient Scan/);
  await press('Torch', 'switch');
  await press('Take photo');

  expect(camera.captures).toEqual([{ facing: 'back', isTorchOn: true }]);
  expect(photos.temporaryUris.size).toBe(0);
});

test('bad ingredients are listed first', async () => {
  await launchOnScanTab();

  await rateTypedList('Aqua, Niacinamide, Isopropyl Myristate');

  const rows = screen.getAllByLabelText(/: (Good|Neutral|Bad)\./);
  const names = rows.map((row) => row.props.accessibilityLabel.split(':')[0]);
  expect(names).toEqual(['Isopropyl Myristate', 'Niacinamide', 'Aqua']);
});

test('an active that clashes with the routine gets a warning', async () => {
  await launchOnScanTab();

  await rateTypedList(SAMPLE_LISTS.toner);

  await expectText(/This has glycolic acid, and your evening routine has adapalene/);
});

test('the same list earns XP once', async () => {
  const services = await launchOnScanTab();
  await rateTypedList(SAMPLE_LISTS.serum);
  await expectText('+15 XP');

  await press('Edit the list');
  await enterText('Ingredients', SAMPLE_LISTS.serum.toUpperCase());
  await press('Rate ingredients');

  expect(screen.queryByText('+15 XP')).toBeNull();
  expect(await countScanAwards(services)).toBe(1);
});

test('a typed list of two ingredients asks for more and earns nothing', async () => {
  const services = await launchOnScanTab();

  await rateTypedList('Aqua, Glycerin');

  await expectText("That's fewer than 3 ingredients");
  expect(await countScanAwards(services)).toBe(0);
});

test('a photo with two ingredients prompts a retake or an edit', async () => {
  const { backend } = await launchOnScanTab();
  backend.handlers.recognizeLabel = () => ({ text: 'Aqua, Glycerin' });

  await photographLabel();

  await expectText(/Retake the photo .* or add the rest/);
});

test('a photo without text offers a retake', async () => {
  const { backend } = await launchOnScanTab();
  backend.handlers.recognizeLabel = () => ({ text: '' });
  await photographLabel();
  await expectText('No text found');

  await press('Retake photo');

  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
});

test('after a timeout the same photo can be read again', async () => {
  const services = await launchOnScanTab();
  services.backend.handlers.recognizeLabel = createPendingPromise;
  await photographLabel();
  await advanceTime(CALLABLE_TIMEOUTS_MS.recognizeLabel);
  await expectText('That took too long');

  addScanHandlers(services);
  await press('Try again');

  expectListText(SAMPLE_LISTS.moisturiser);
});

test('going offline before the rating keeps the text', async () => {
  const { network } = await launchOnScanTab();
  await photographLabel();
  await applyChange(() => network.setOnline(false));

  await press('Rate ingredients');

  await expectText("You're offline");
  expectListText(SAMPLE_LISTS.moisturiser);
});

test('text over the limit is kept and cannot be sent', async () => {
  await launchOnScanTab();
  await press(/^Type it/);

  await enterText('Ingredients', 'a'.repeat(10_001));

  await expectText(/1 over the limit/);
  expect(screen.getByRole('button', { name: 'Rate ingredients' })).toBeDisabled();
});

test('with the camera denied, the list can be typed', async () => {
  await launchOnScanTab({}, ({ camera }) => (camera.dialogAnswer = 'denied'));
  await press(/^Ingredient Scan/);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

  await press('Type the list instead');

  expectListText('');
});

test('leaving with text asks first', async () => {
  await launchOnScanTab();
  await photographLabel();

  await press('Close');
  await press('Keep editing');

  expectListText(SAMPLE_LISTS.moisturiser);
});

test('closing the camera during a retake returns to the list', async () => {
  await launchOnScanTab();
  await photographLabel();

  await press('Retake photo');
  await press('Close');

  expectListText(SAMPLE_LISTS.moisturiser);
});

test('a named label can be reopened offline after a restart', async () => {
  const services = await launchOnScanTab();
  await rateTypedList(SAMPLE_LISTS.serum);
  await press('Save to history');
  await enterText(/^Product name/, 'Gym serum');
  await press('Save');
  expect(screen.queryByLabelText('Save to history')).toBeNull();

  await applyChange(() => services.network.setOnline(false));
  await restartApp(services);
  await press('Scan', 'tab');
  await press(/^Gym serum/);

  expect(screen.getByLabelText(/^Niacinamide: Good/)).toBeOnTheScreen();
});

test('a failed save keeps the result and its name', async () => {
  const { storage } = await launchOnScanTab();
  await rateTypedList(SAMPLE_LISTS.serum);
  await press('Save to history');
  await enterText(/^Product name/, 'Gym serum');
  storage.beforeWrite = throwStorageError;

  await press('Save');

  await expectText(/That didn't save/);
  expect(screen.getByLabelText(/^Product name/)).toHaveDisplayValue('Gym serum');
});

test('a saved label can be renamed', async () => {
  const services = await launchOnScanTab({}, saveOneLabel);
  await press(/^Tarn & Fell/);

  await press('Rename');
  await enterText(/^Product name/, 'Blue tube');
  await press('Save');

  expect(await readSavedLabels(services)).toMatchObject([{ productName: 'Blue tube' }]);
});

test('a saved label can be deleted', async () => {
  const services = await launchOnScanTab({}, saveOneLabel);
  await press(/^Tarn & Fell/);

  await press('Delete this label');
  await press('Delete label');

  await expectText('Nothing here yet');
  expect(await readSavedLabels(services)).toEqual([]);
});

test('a label saved for an earlier profile says so and can be rated again', async () => {
  await launchOnScanTab({ profile: { skinType: 'sensitive' } }, saveOneLabel);
  await press(/^Tarn & Fell/);
  await expectText('Your profile has changed since this scan');

  await press('Rate again');

  expect(screen.getByLabelText(/^Parfum: Bad\./)).toBeOnTheScreen();
  expect(screen.queryByText('Your profile has changed since this scan')).toBeNull();
});

test('a long history is read a page at a time', async () => {
  const readKeys = new Set<string>();
  await launchOnScanTab({}, async (services, database) => {
    await seedLabels(services, database, SAMPLE_PROFILE, 40);
    services.storage.beforeRead = (key) => {
      if (key.includes('ingredientScans')) readKeys.add(key);
    };
  });
  expect(readKeys.size).toBeLessThan(10);

  await press('Show more saved labels');

  expect(await screen.findAllByText('Oil control serum')).toHaveLength(6);
});
