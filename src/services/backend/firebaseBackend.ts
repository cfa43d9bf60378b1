import { deleteUser, signInAnonymously, signOut, type User } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import * as z from 'zod/mini';

import type { CallableName } from '@domain/contracts/callables';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { hasErrorCode, throwApiError } from '../firebase/firebaseErrors';
import type { Backend } from './Backend';

const usageSchema = z.object({ window: z.string(), count: z.int() });

const ACCOUNT_DELETED_CODES = ['auth/user-not-found', 'auth/user-token-expired'];

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClient): Backend {
  let pendingSignIn: Promise<string> | null = null;
  let pendingDeletion: Promise<void> | null = null;

  /** `currentUser` is null until the stored auth record has been read. */
  async function getStoredUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function restoreOrCreateUser(): Promise<string> {
    const user = (await getStoredUser()) ?? (await signInAnonymously(auth)).user;
    return user.uid;
  }

  /** Concurrent callers share one attempt, because each anonymous sign-in creates an account. */
  async function signIn(): Promise<string> {
    if (pendingDeletion) await Promise.allSettled([pendingDeletion]);
    pendingSignIn ??= restoreOrCreateUser()
      .catch(throwApiError)
      .finally(() => (pendingSignIn = null));
    return pendingSignIn;
  }

  /** The SDK renews the ID token by the device clock, so the server can still find it expired. */
  async function retryWithNewToken<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    const user = auth.currentUser;
    try {
      return await sendRequest();
    } catch (error) {
      if (!user || !hasErrorCode(error, 'functions/unauthenticated')) throw error;
      await user.getIdToken(true);
      // A request must never be repeated under the account that replaced a deleted one.
      if (auth.currentUser?.uid !== user.uid) throw error;
      return sendRequest();
    }
  }

  async function callFunction(name: CallableName, payload: object): Promise<unknown> {
    // The SDK sends an undefined property as null, which an optional field does not accept.
    const jsonPayload: unknown = JSON.parse(JSON.stringify(payload));
    const { data } = await retryWithNewToken(() => httpsCallable(functions, name)(jsonPayload));
    return data;
  }

  async function readRatingCount(month: string): Promise<number> {
    const uid = await signIn();
    const snapshot = await getDoc(doc(firestore, `users/${uid}/usage/ingredientRatings`));
    if (!snapshot.exists()) return 0;
    const usage = usageSchema.parse(snapshot.data());
    // The server's window never moves backwards, so a later one also applies to `month`.
    return usage.window >= month ? usage.count : 0;
  }

  async function deleteStoredUser(): Promise<void> {
    await Promise.allSettled([pendingSignIn]);
    const user = await getStoredUser();
    if (!user) return;
    try {
      await callFunction('deleteAccount', {});
      await deleteUser(user);
    } catch (error) {
      if (!hasErrorCode(error, ...ACCOUNT_DELETED_CODES)) throw error;
    }
    await signOut(auth);
  }

  return {
    signIn,
    invoke: (name, payload) => callFunction(name, payload).catch(throwApiError),
    getRatingCount: (month) => readRatingCount(month).catch(throwApiError),
    deleteAccount() {
      pendingDeletion ??= deleteStoredUser()
        .catch(throwApiError)
        .finally(() => (pendingDeletion = null));
      return pendingDeletion;
    },
  };
}
