import { addMonths } from '@domain/time/localDate';

import { SAMPLE_PLAN_REQUEST, SAMPLE_RATING_REQUEST } from '../../dev/emulator/sampleRequests';
import {
  accountExists,
  adminAuth,
  grantPro,
  readUserDocuments,
  setUsage,
  storePhoto,
} from './support/admin';
import { launchApp } from './support/appClient';
import { MIDDAY_UTC_OFFSET_MINUTES, THIS_MONTH } from './support/httpClient';
import { createErrorResponse, dropConnection, interceptRequests } from './support/networkFaults';

const RATING_PAYLOAD = { ...SAMPLE_RATING_REQUEST, utcOffsetMinutes: MIDDAY_UTC_OFFSET_MINUTES };

const refuseToken = () => createErrorResponse(401, { status: 'UNAUTHENTICATED' });

async function launchSignedIn() {
  const app = await launchApp();
  return { ...app, uid: await app.backend.signIn() };
}

function expectApiError(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'ApiError', code });
}

describe('signIn', () => {
  test('creates an anonymous account', async () => {
    const { uid } = await launchSignedIn();
    expect(await adminAuth.getUser(uid)).toMatchObject({ email: undefined, providerData: [] });
  });

  test('stores the auth record under one key that starts with "firebase:"', async () => {
    const { storage } = await launchSignedIn();
    expect([...storage.keys()]).toEqual([expect.stringMatching(/^firebase:/)]);
  });

  test('gives the same uid after a restart', async () => {
    const { uid, storage } = await launchSignedIn();
    const { backend } = await launchApp(storage);
    expect(await backend.signIn()).toBe(uid);
  });

  test('gives the same uid after a restart without a connection', async () => {
    const { uid, storage } = await launchSignedIn();
    interceptRequests('http', dropConnection);
    const { backend } = await launchApp(storage);
    expect(await backend.signIn()).toBe(uid);
  });

  test('creates one account for concurrent calls', async () => {
    const { backend } = await launchApp();
    const uids = await Promise.all([backend.signIn(), backend.signIn(), backend.signIn()]);
    expect(new Set(uids).size).toBe(1);
  });

  test('reports an unreachable server as offline, and succeeds on a retry', async () => {
    const { backend } = await launchApp();
    interceptRequests('signUp', (forward) => forward()).mockImplementationOnce(dropConnection);
    await expectApiError(backend.signIn(), 'offline');
    expect(await accountExists(await backend.signIn())).toBe(true);
  });

  test('reports a refusal', async () => {
    const { backend } = await launchApp();
    interceptRequests('signUp', () =>
      createErrorResponse(400, { message: 'ADMIN_ONLY_OPERATION' }),
    );
    await expectApiError(backend.signIn(), 'signInRefused');
  });
});

describe('invoke', () => {
  test('omits an undefined optional field', async () => {
    const { backend } = await launchSignedIn();
    const profile = { ...RATING_PAYLOAD.profile, facialHair: undefined };
    const response = await backend.invoke('rateIngredients', { ...RATING_PAYLOAD, profile });
    expect(response.remainingScanCount).toBe(2);
  });

  test("passes on the server's refusals", async () => {
    const { backend, uid } = await launchSignedIn();
    await setUsage(uid, 'ingredientRatings', THIS_MONTH, 3);
    await expectApiError(backend.invoke('weeklyPlan', SAMPLE_PLAN_REQUEST), 'proRequired');
    await expectApiError(backend.invoke('rateIngredients', {}), 'invalidInput');
    await expectApiError(backend.invoke('rateIngredients', RATING_PAYLOAD), 'quotaExceeded');
  });

  test.each([403, 429, 500])(
    "reports the platform's status %i as a server error",
    async (status) => {
      interceptRequests('rateIngredients', () => new Response('<html>', { status }));
      const { backend } = await launchSignedIn();
      await expectApiError(backend.invoke('rateIngredients', RATING_PAYLOAD), 'serverError');
    },
  );

  test('renews an expired token and repeats the request', async () => {
    interceptRequests('rateIngredients', (forward) => forward()).mockImplementationOnce(
      refuseToken,
    );
    const { backend } = await launchSignedIn();
    expect((await backend.invoke('rateIngredients', RATING_PAYLOAD)).remainingScanCount).toBe(2);
  });

  test('gives up when the renewed token is refused too', async () => {
    const requests = interceptRequests('rateIngredients', refuseToken);
    const { backend } = await launchSignedIn();
    await expectApiError(backend.invoke('rateIngredients', RATING_PAYLOAD), 'signInRefused');
    expect(requests).toHaveBeenCalledTimes(2);
  });
});

describe('getRatingCount', () => {
  test('is 0 for a new user', async () => {
    const { backend } = await launchApp();
    expect(await backend.getRatingCount(THIS_MONTH)).toBe(0);
  });

  test('counts a rating until the month ends', async () => {
    const { backend } = await launchSignedIn();
    await backend.invoke('rateIngredients', RATING_PAYLOAD);
    expect(await backend.getRatingCount(THIS_MONTH)).toBe(1);
    expect(await backend.getRatingCount(addMonths(THIS_MONTH, 1))).toBe(0);
  });
});

describe('deleteAccount', () => {
  test('leaves nothing in Firestore, in Auth or on the device', async () => {
    const { backend, uid, storage } = await launchSignedIn();
    await backend.invoke('rateIngredients', RATING_PAYLOAD);
    await grantPro(uid);
    await storePhoto(uid, Buffer.from('photo'), { isProgressPhoto: true });
    await backend.deleteAccount();
    expect(await readUserDocuments(uid)).toEqual({});
    expect(await accountExists(uid)).toBe(false);
    expect([...storage.keys()]).toEqual([]);
  });

  test('creates no account when there is none', async () => {
    const requests = interceptRequests('http', (forward) => forward());
    const { backend } = await launchApp();
    await backend.deleteAccount();
    expect(requests).not.toHaveBeenCalled();
  });

  test('succeeds when the account is already deleted', async () => {
    const { backend, uid, storage } = await launchSignedIn();
    await adminAuth.deleteUser(uid);
    await backend.deleteAccount();
    expect([...storage.keys()]).toEqual([]);
  });

  test('keeps the auth record after a dropped connection and finishes after a restart', async () => {
    interceptRequests('deleteAccount', (forward) => forward()).mockImplementationOnce(
      dropConnection,
    );
    const { backend, uid, storage } = await launchSignedIn();
    await expectApiError(backend.deleteAccount(), 'serverError');
    await (await launchApp(storage)).backend.deleteAccount();
    expect(await accountExists(uid)).toBe(false);
  });

  test('makes a concurrent sign-in wait for a new account', async () => {
    const { backend, uid } = await launchSignedIn();
    const [, newUid] = await Promise.all([backend.deleteAccount(), backend.signIn()]);
    expect(newUid).not.toBe(uid);
    expect(await accountExists(newUid)).toBe(true);
  });

  test('deletes the account that a pending sign-in creates', async () => {
    const { backend } = await launchApp();
    const [uid] = await Promise.all([backend.signIn(), backend.deleteAccount()]);
    expect(await accountExists(uid)).toBe(false);
  });
});
