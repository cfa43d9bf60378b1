import type { Entitlement } from '@domain/entitlement/entitlement';
import { getWallClock } from '@domain/time/zonedTime';

import { formatDate } from './dates';

export const BILLING_MESSAGES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  failed: "The purchase didn't go through. Try again, or tap Restore if you were charged.",
  offline: "You're offline. Reconnect and try again.",
  restored: 'Your subscription is restored.',
  nothingToRestore: 'We found no subscription on this store account.',
  storeUnreachable: "We couldn't reach the store. Try again in a moment.",
} as const;

export function describeSubscription(
  { plan, inTrial, expiresAt }: Entitlement,
  timeZone: string,
): string {
  if (expiresAt === null) return '';
  const endDate = formatDate(
    getWallClock({ epochMs: Date.parse(expiresAt), timeZone }).date,
    'long',
  );
  if (inTrial) return `Your free trial ends on ${endDate}.`;
  return `Your ${plan === 'monthly' ? 'monthly' : 'annual'} plan is paid until ${endDate}.`;
}
