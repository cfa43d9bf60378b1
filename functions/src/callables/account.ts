import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { ApiError } from '@domain/contracts/common';

const USER_NOT_FOUND = 'auth/user-not-found';
const TOKEN_REFUSAL_CODES = [
  USER_NOT_FOUND,
  'auth/user-disabled',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/argument-error',
];

function hasAuthErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseAuthError && codes.includes(error.code);
}

/** The parent of every document that the server holds for `uid`. It has no fields itself. */
export function getUserDocument(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

/** Unlike the check that onCall makes, this also refuses the unexpired token of a deleted user. */
export async function verifyIdToken(idToken: string): Promise<void> {
  try {
    await getAuth().verifyIdToken(idToken, true);
  } catch (error) {
    if (!hasAuthErrorCode(error, ...TOKEN_REFUSAL_CODES)) throw error;
    throw new ApiError('signInRefused', 'The ID token is not valid.');
  }
}

/** The same condition as `isPro` in firestore.rules. */
export async function hasProEntitlement(uid: string): Promise<boolean> {
  const entitlement = await getUserDocument(uid).collection('entitlement').doc('current').get();
  const expiresAt: unknown = entitlement.get('expiresAt');
  return (
    entitlement.get('isPro') === true &&
    expiresAt instanceof Timestamp &&
    expiresAt.toMillis() > Date.now()
  );
}

async function deleteUserDocuments(uid: string): Promise<void> {
  await getFirestore().recursiveDelete(getUserDocument(uid));
}

/**
 * Documents go first, so that the user can still retry if that step fails. The second pass removes
 * what an in-flight request wrote before the Auth user was deleted. A request that writes later
 * calls `revertWritesIfDeleted`.
 */
export async function deleteUserAndDocuments(uid: string): Promise<void> {
  await deleteUserDocuments(uid);
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!hasAuthErrorCode(error, USER_NOT_FOUND)) throw error;
  }
  await deleteUserDocuments(uid);
}

/** Call it after creating a document for `uid`. If the user was deleted, cleans up and rejects. */
export async function revertWritesIfDeleted(uid: string): Promise<void> {
  try {
    await getAuth().getUser(uid);
  } catch (error) {
    if (!hasAuthErrorCode(error, USER_NOT_FOUND)) throw error;
    await deleteUserDocuments(uid);
    throw new ApiError('signInRefused', 'The account was deleted during the request.');
  }
}
