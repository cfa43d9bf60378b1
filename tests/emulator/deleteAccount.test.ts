import { SAMPLE_RATING_REQUEST } from '../../dev/emulator/sampleRequests';
import { QUOTAS, runWithQuota } from '../../functions/src/callables/quota';
import { accountExists, readUserDocuments, setUsage, storePhoto } from './support/admin';
import { callFunction, createFreeUser, createProUser, TODAY } from './support/httpClient';

async function createUserWithData() {
  const user = await createProUser();
  await setUsage(user.uid, 'coachMessages', TODAY, 4);
  await storePhoto(user.uid, Buffer.from('upload'));
  await storePhoto(user.uid, Buffer.from('progress'), { isProgressPhoto: true });
  return user;
}

test('refuses a signed-out client', async () => {
  expect((await callFunction(null, 'deleteAccount', {})).errorCode).toBe('signInRefused');
});

test('deletes every document and the account', async () => {
  const user = await createUserWithData();
  expect(await callFunction(user, 'deleteAccount', {})).toEqual({ result: {} });
  expect(await readUserDocuments(user.uid)).toEqual({});
  expect(await accountExists(user.uid)).toBe(false);
});

test('deletes only the caller, whatever the request says', async () => {
  const otherUser = await createUserWithData();
  await callFunction(await createFreeUser(), 'deleteAccount', { uid: otherUser.uid });
  expect(Object.keys(await readUserDocuments(otherUser.uid))).toHaveLength(4);
  expect(await accountExists(otherUser.uid)).toBe(true);
});

test('succeeds for an account that is already deleted', async () => {
  const user = await createFreeUser();
  await callFunction(user, 'deleteAccount', {});
  expect(await callFunction(user, 'deleteAccount', {})).toEqual({ result: {} });
});

test('a request that finishes after the deletion leaves no document', async () => {
  const user = await createUserWithData();
  const caller = { uid: user.uid, isPro: true, localDate: TODAY };
  const deleteMidRequest = () => callFunction(user, 'deleteAccount', {});
  await expect(runWithQuota(caller, QUOTAS.coachMessages, deleteMidRequest)).rejects.toMatchObject({
    code: 'signInRefused',
  });
  expect(await readUserDocuments(user.uid)).toEqual({});
});

test('requests that race with the deletion leave no document', async () => {
  const user = await createFreeUser();
  const rateLabel = () => callFunction(user, 'rateIngredients', SAMPLE_RATING_REQUEST);
  await Promise.all([rateLabel(), callFunction(user, 'deleteAccount', {}), rateLabel()]);
  expect(await readUserDocuments(user.uid)).toEqual({});
});
