import * as z from 'zod/mini';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(['monthly', 'annual', 'none']),
  expiresAt: z.nullable(z.iso.datetime()),
  inTrial: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: 'none',
  expiresAt: null,
  inTrial: false,
};

export function isProAt(entitlement: Entitlement, epochMs: number): boolean {
  const { isPro, expiresAt } = entitlement;
  return isPro && expiresAt !== null && Date.parse(expiresAt) > epochMs;
}

/** The reminder about a trial goes out this many days before the first charge. */
export const TRIAL_REMINDER_LEAD_DAYS = 2;
