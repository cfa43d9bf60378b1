import {
  EMULATOR_FIREBASE_CONFIG,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../../dev/emulator/emulatorConfig';
import { grantPro } from './admin';

const { apiKey, projectId } = EMULATOR_FIREBASE_CONFIG;
const SIGN_UP_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${apiKey}`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${projectId}/us-central1`;

/** Puts the server's local time between 12:00 and 13:00, so no quota window ends during a test. */
export const MIDDAY_UTC_OFFSET_MINUTES = (12 - new Date().getUTCHours()) * 60;
export const TODAY = new Date().toISOString().slice(0, 10);
export const THIS_MONTH = TODAY.slice(0, 7);

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in anonymously and resolves to `{ uid, idToken }`. */
export async function createFreeUser() {
  const { localId, idToken } = await postJson(SIGN_UP_URL, { returnSecureToken: true });
  return { uid: localId, idToken };
}

export async function createProUser() {
  const user = await createFreeUser();
  await grantPro(user.uid);
  return user;
}

/**
 * Calls a function over HTTP as `user`, or signed out when `user` is null. Resolves to `{ result }`,
 * or to `{ errorCode, message }` where `errorCode` is an ApiErrorCode.
 */
export async function callFunction(user, name, request) {
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/${name}`,
    { data: { utcOffsetMinutes: MIDDAY_UTC_OFFSET_MINUTES, ...request } },
    user ? { Authorization: `Bearer ${user.idToken}` } : {},
  );
  if (!error) return { result };
  return { errorCode: error.details?.code ?? 'serverError', message: error.message };
}

/** Counts the responses of callFunction by error code, and the successful ones as `success`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { errorCode = 'success' } of responses) {
    counts[errorCode] = (counts[errorCode] ?? 0) + 1;
  }
  return counts;
}
