import * as z from 'zod/mini';

import { entitlementSchema, isProAt } from './entitlement';

export const verifiedEntitlementSchema = z.object({
  entitlement: entitlementSchema,
  verifiedAtMs: z.number(),
});

export type VerifiedEntitlement = z.infer<typeof verifiedEntitlementSchema>;

/** `unverified` means that the user had Pro at the last check, which is now too old to rely on. */
export type AccessStatus = 'pro' | 'free' | 'unverified';

export const VERIFICATION_GRACE_MS = 72 * 60 * 60 * 1000;

export function getAccessStatus(
  lastKnown: VerifiedEntitlement | null,
  nowMs: number,
): AccessStatus {
  if (!lastKnown || !isProAt(lastKnown.entitlement, lastKnown.verifiedAtMs)) return 'free';
  // The absolute value stops a clock that was set back from extending the grace period.
  const isWithinGrace = Math.abs(nowMs - lastKnown.verifiedAtMs) <= VERIFICATION_GRACE_MS;
  return isWithinGrace && isProAt(lastKnown.entitlement, nowMs) ? 'pro' : 'unverified';
}
