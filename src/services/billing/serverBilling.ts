import { doc, getDoc, Timestamp } from 'firebase/firestore/lite';

import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Entitlement,
} from '@domain/entitlement/entitlement';

import type { Backend } from '../backend/Backend';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { throwApiError } from '../firebase/firebaseErrors';
import type { Billing } from './Billing';

interface ServerBillingDependencies {
  client: FirebaseClient;
  backend: Pick<Backend, 'signIn'>;
  openSubscriptionSettings: Billing['openSubscriptionSettings'];
}

/** Reads the entitlement that the server holds. No store is connected, so it sells nothing. */
export function createServerBilling({
  client,
  backend,
  openSubscriptionSettings,
}: ServerBillingDependencies): Billing {
  async function readEntitlement(): Promise<Entitlement> {
    const uid = await backend.signIn();
    const snapshot = await getDoc(doc(client.firestore, `users/${uid}/entitlement/current`));
    if (!snapshot.exists()) return FREE_ENTITLEMENT;
    const { expiresAt, ...fields } = snapshot.data();
    return entitlementSchema.parse({
      ...fields,
      expiresAt: expiresAt instanceof Timestamp ? expiresAt.toDate().toISOString() : null,
    });
  }

  const getEntitlement = (): Promise<Entitlement> => readEntitlement().catch(throwApiError);

  return {
    getOffers: async () => [],
    purchase: async () => 'failed',
    restore: getEntitlement,
    getEntitlement,
    openSubscriptionSettings,
  };
}
