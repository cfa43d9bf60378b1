import {
  SAMPLE_COACH_REQUEST,
  SAMPLE_PLAN_REQUEST,
  SAMPLE_PROFILE,
  SAMPLE_RATING_REQUEST,
} from '../../dev/emulator/sampleRequests';
import {
  adminAuth,
  documentExists,
  getUsageCount,
  grantPro,
  readUserDocuments,
  setUsage,
  storePhoto,
} from './support/admin';
import {
  callFunction,
  createFreeUser,
  createProUser,
  THIS_MONTH,
  TODAY,
} from './support/httpClient';

const NOT_AN_IMAGE = Buffer.from('not an image');

const REQUESTS = {
  analyzeSkin: { photoRef: 'users/nobody/media/photo', profile: SAMPLE_PROFILE },
  recognizeLabel: { imageBase64: NOT_AN_IMAGE.toString('base64') },
  rateIngredients: SAMPLE_RATING_REQUEST,
  coachReply: SAMPLE_COACH_REQUEST,
  weeklyPlan: SAMPLE_PLAN_REQUEST,
};

async function getErrorCode(user, name, request = REQUESTS[name]) {
  return (await callFunction(user, name, request)).errorCode;
}

/** The Auth emulator's tokens are unsigned, so a test can set their expiry. */
function expireToken(idToken) {
  const [header, payload] = idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const expiredClaims = { ...claims, exp: claims.iat - 1 };
  return `${header}.${Buffer.from(JSON.stringify(expiredClaims)).toString('base64url')}.`;
}

describe.each(Object.keys(REQUESTS))('%s', (name) => {
  test('refuses a signed-out client', async () => {
    expect(await getErrorCode(null, name)).toBe('signInRefused');
  });

  test('refuses an expired token', async () => {
    const { idToken } = await createProUser();
    expect(await getErrorCode({ idToken: expireToken(idToken) }, name)).toBe('signInRefused');
  });

  test('refuses the token of a deleted user', async () => {
    const user = await createProUser();
    await adminAuth.deleteUser(user.uid);
    expect(await getErrorCode(user, name)).toBe('signInRefused');
  });

  test('refuses a request without its fields', async () => {
    expect(await getErrorCode(await createProUser(), name, {})).toBe('invalidInput');
  });

  test.each([-721, 841, 0.5, undefined])('refuses the UTC offset %s', async (utcOffsetMinutes) => {
    const request = { ...REQUESTS[name], utcOffsetMinutes };
    const { message } = await callFunction(await createProUser(), name, request);
    expect(message).toBe('Invalid request fields: utcOffsetMinutes.');
  });
});

describe.each(['analyzeSkin', 'coachReply', 'weeklyPlan'])('%s', (name) => {
  test('refuses a free user before it validates the request', async () => {
    expect(await getErrorCode(await createFreeUser(), name, {})).toBe('proRequired');
  });

  test('refuses a user whose Pro has expired', async () => {
    const user = await createFreeUser();
    await grantPro(user.uid, -1000);
    expect(await getErrorCode(user, name)).toBe('proRequired');
  });
});

describe('analyzeSkin deletes the upload when it refuses', () => {
  async function expectRefusalAndDeletion(user, expectedCode, profile = SAMPLE_PROFILE) {
    const photoRef = await storePhoto(user.uid, NOT_AN_IMAGE);
    expect(await getErrorCode(user, 'analyzeSkin', { photoRef, profile })).toBe(expectedCode);
    expect(await documentExists(photoRef)).toBe(false);
  }

  test('a user whose Pro ended after the upload', async () => {
    await expectRefusalAndDeletion(await createFreeUser(), 'proRequired');
  });

  test('the 21st scan of a day', async () => {
    const user = await createProUser();
    await setUsage(user.uid, 'skinScans', TODAY, 20);
    await expectRefusalAndDeletion(user, 'quotaExceeded');
  });

  test('an invalid profile', async () => {
    await expectRefusalAndDeletion(await createProUser(), 'invalidInput', { skinType: 'scaly' });
  });
});

test('analyzeSkin neither reads nor deletes a document that is not a photo', async () => {
  const user = await createProUser();
  const request = { photoRef: `users/${user.uid}/entitlement/current`, profile: SAMPLE_PROFILE };
  expect(await getErrorCode(user, 'analyzeSkin', request)).toBe('invalidInput');
  expect(await documentExists(request.photoRef)).toBe(true);
});

describe('recognizeLabel', () => {
  test('refuses a free user who has no rating left', async () => {
    const user = await createFreeUser();
    await setUsage(user.uid, 'ingredientRatings', THIS_MONTH, 3);
    expect(await getErrorCode(user, 'recognizeLabel')).toBe('quotaExceeded');
  });

  test("refuses a Pro user's 101st photo of a day", async () => {
    const user = await createProUser();
    await setUsage(user.uid, 'labelRecognitions', TODAY, 100);
    expect(await getErrorCode(user, 'recognizeLabel')).toBe('quotaExceeded');
  });

  test('does not count a failed recognition', async () => {
    const user = await createFreeUser();
    expect(await getErrorCode(user, 'recognizeLabel')).toBe('invalidInput');
    expect(await getUsageCount(user.uid, 'labelRecognitions')).toBe(0);
  });
});

test('the server stores only counts of a rating, a message and a plan', async () => {
  const user = await createFreeUser();
  await callFunction(user, 'rateIngredients', SAMPLE_RATING_REQUEST);
  await grantPro(user.uid);
  await callFunction(user, 'coachReply', SAMPLE_COACH_REQUEST);
  await callFunction(user, 'weeklyPlan', SAMPLE_PLAN_REQUEST);
  expect(await readUserDocuments(user.uid)).toEqual({
    'entitlement/current': expect.anything(),
    'usage/coachMessages': { window: TODAY, count: 1, requestHashes: [] },
    'usage/ingredientRatings': {
      window: THIS_MONTH,
      count: 1,
      requestHashes: [expect.stringMatching(/^[0-9a-f]{64}$/)],
    },
  });
});
