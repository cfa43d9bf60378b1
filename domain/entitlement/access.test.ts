import { getAccessStatus, VERIFICATION_GRACE_MS } from './access';
import { FREE_ENTITLEMENT } from './entitlement';

const VERIFIED_AT_MS = Date.parse('2027-01-10T12:00:00Z');

function createLastKnown(expiresAt) {
  return {
    entitlement: { isPro: true, plan: 'annual', inTrial: true, expiresAt },
    verifiedAtMs: VERIFIED_AT_MS,
  };
}

test.each([
  ['at 72 hours', VERIFICATION_GRACE_MS, 'pro'],
  ['just after 72 hours', VERIFICATION_GRACE_MS + 1, 'unverified'],
  ['with the clock set back more than 72 hours', -VERIFICATION_GRACE_MS - 1, 'unverified'],
])('a subscriber %s', (_description, elapsedMs, expectedStatus) => {
  expect(getAccessStatus(createLastKnown('2028-01-01T00:00:00Z'), VERIFIED_AT_MS + elapsedMs)).toBe(
    expectedStatus,
  );
});

test('a trial that had expired at the last check is free', () => {
  expect(getAccessStatus(createLastKnown('2027-01-10T11:00:00Z'), VERIFIED_AT_MS)).toBe('free');
});

test('a trial that expires after the last check is locked until its renewal is verified', () => {
  expect(
    getAccessStatus(createLastKnown('2027-01-10T13:00:00Z'), Date.parse('2027-01-10T14:00:00Z')),
  ).toBe('unverified');
});

test('a free user stays free however old the check is', () => {
  expect(getAccessStatus({ entitlement: FREE_ENTITLEMENT, verifiedAtMs: 0 }, VERIFIED_AT_MS)).toBe(
    'free',
  );
});
