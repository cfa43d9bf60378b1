import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

import { entitlementSchema } from '@domain/entitlement/entitlement';

initializeApp();

/**
 * Simulates a store's purchase notification. firebase.json does not list this directory, so
 * `firebase deploy` never uploads it.
 */
export const setTestEntitlement = onCall(async ({ auth, data }) => {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  const entitlement = entitlementSchema.parse(data);
  const expiresAt = entitlement.expiresAt === null ? null : new Date(entitlement.expiresAt);
  await getFirestore()
    .doc(`users/${auth.uid}/entitlement/current`)
    .set({ ...entitlement, expiresAt });
  return {};
});
