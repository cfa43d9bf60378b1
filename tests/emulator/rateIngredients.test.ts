import { MAX_LABEL_TEXT_LENGTH } from '@domain/contracts/rateIngredients';
import { addMonths } from '@domain/time/localDate';

import { SAMPLE_PROFILE } from '../../dev/emulator/sampleRequests';
import { getUsageCount, grantPro, setUsage } from './support/admin';
import {
  callFunction,
  countOutcomes,
  createFreeUser,
  createProUser,
  THIS_MONTH,
} from './support/httpClient';

function createLabelText(labelIndex) {
  return `Aqua, Glycerin, Parfum, CI ${77000 + labelIndex}`;
}

function rateText(user, text, profile = SAMPLE_PROFILE) {
  return callFunction(user, 'rateIngredients', { text, profile });
}

function rateConcurrently(user, requestCount, createText) {
  const texts = Array.from({ length: requestCount }, (_, index) => createText(index));
  return Promise.all(texts.map((text) => rateText(user, text)));
}

test('rates Parfum bad for sensitive skin', async () => {
  const profile = { ...SAMPLE_PROFILE, skinType: 'sensitive' };
  const { result } = await rateText(await createFreeUser(), createLabelText(0), profile);
  expect(result.items).toContainEqual(expect.objectContaining({ name: 'Parfum', rating: 'bad' }));
});

test('counts down three free ratings and refuses the fourth', async () => {
  const user = await createFreeUser();
  for (const expectedCount of [2, 1, 0]) {
    const { result } = await rateText(user, createLabelText(expectedCount));
    expect(result.remainingScanCount).toBe(expectedCount);
  }
  expect((await rateText(user, createLabelText(3))).errorCode).toBe('quotaExceeded');
});

test('10 concurrent labels from a free user yield exactly 3 ratings', async () => {
  const user = await createFreeUser();
  const responses = await rateConcurrently(user, 10, createLabelText);
  expect(countOutcomes(responses)).toEqual({ success: 3, quotaExceeded: 7 });
  expect(await getUsageCount(user.uid, 'ingredientRatings')).toBe(3);
});

test('concurrent retries of one label are counted once', async () => {
  const user = await createFreeUser();
  const responses = await rateConcurrently(user, 5, () => createLabelText(0));
  expect(countOutcomes(responses)).toEqual({ success: 5 });
  expect(await getUsageCount(user.uid, 'ingredientRatings')).toBe(1);
});

test('a retry of the last free label succeeds, whatever its letter case and spacing', async () => {
  const user = await createFreeUser();
  await setUsage(user.uid, 'ingredientRatings', THIS_MONTH, 2);
  await rateText(user, 'Aqua, Glycerin, Parfum');
  const { result } = await rateText(user, ' AQUA,\nGlycerin,  parfum ');
  expect(result.remainingScanCount).toBe(0);
});

test('a list of fewer than 3 ingredients uses no quota', async () => {
  const { result } = await rateText(await createFreeUser(), 'Aqua, Glycerin');
  expect(result.remainingScanCount).toBe(3);
});

test('text over the length limit is refused and uses no quota', async () => {
  const user = await createFreeUser();
  const { errorCode } = await rateText(user, 'a'.repeat(MAX_LABEL_TEXT_LENGTH + 1));
  expect(errorCode).toBe('invalidInput');
  expect(await getUsageCount(user.uid, 'ingredientRatings')).toBe(0);
});

test('a new month restores the free ratings', async () => {
  const user = await createFreeUser();
  await setUsage(user.uid, 'ingredientRatings', addMonths(THIS_MONTH, -1), 3);
  expect((await rateText(user, createLabelText(0))).result.remainingScanCount).toBe(2);
});

test('a request in an earlier month than the last one does not restore them', async () => {
  const user = await createFreeUser();
  await setUsage(user.uid, 'ingredientRatings', addMonths(THIS_MONTH, 1), 3);
  expect((await rateText(user, createLabelText(0))).errorCode).toBe('quotaExceeded');
});

test('a Pro user has no limit', async () => {
  const responses = await rateConcurrently(await createProUser(), 4, createLabelText);
  expect(responses.map(({ result }) => result.remainingScanCount)).toEqual(Array(4).fill(null));
});

test('ratings made while Pro do not use the free quota', async () => {
  const user = await createProUser();
  await rateText(user, createLabelText(0));
  await grantPro(user.uid, -1000);
  expect((await rateText(user, createLabelText(1))).result.remainingScanCount).toBe(2);
});
