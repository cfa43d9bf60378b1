import fc from 'fast-check';

import { addRequest, getCurrentUsage, getLocalDate } from './usage';

const DAILY_QUOTA = { id: 'messages', period: 'day', limit: 2 };
const MONTHLY_QUOTA = { id: 'ratings', period: 'month', limit: 2 };
const FULL_USAGE = { window: '2027-01', count: 2, requestHashes: ['first', 'second'] };

test.each([
  [-720, '2027-01-30'],
  [0, '2027-01-31'],
  [840, '2027-02-01'],
])('the local date at offset %i is %s', (utcOffsetMinutes, expectedDate) => {
  expect(getLocalDate(Date.parse('2027-01-31T11:00Z'), utcOffsetMinutes)).toBe(expectedDate);
});

test('a later month starts an empty window', () => {
  expect(getCurrentUsage(MONTHLY_QUOTA, FULL_USAGE, '2027-02-01')).toEqual({
    window: '2027-02',
    count: 0,
    requestHashes: [],
  });
});

test.each(['2027-01-31', '2026-12-31'])('%s keeps the January window', (localDate) => {
  expect(getCurrentUsage(MONTHLY_QUOTA, FULL_USAGE, localDate)).toEqual(FULL_USAGE);
});

test('a new request at the limit is refused', () => {
  expect(() => addRequest(MONTHLY_QUOTA, FULL_USAGE, 'third')).toThrow(
    expect.objectContaining({ code: 'quotaExceeded' }),
  );
});

test('a repeated request at the limit is not counted again', () => {
  expect(addRequest(MONTHLY_QUOTA, FULL_USAGE, 'second')).toEqual(FULL_USAGE);
});

test('no sequence of UTC offsets gains more than the limit for each local date', () => {
  const utcOffsets = fc.array(fc.integer({ min: -720, max: 840 }), { minLength: 20 });
  fc.assert(
    fc.property(fc.nat(), utcOffsets, (epochSeconds, offsets) => {
      const dates = offsets.map((offset) => getLocalDate(epochSeconds * 1000, offset));
      let usage;
      let acceptedCount = 0;
      for (const date of dates) {
        const currentUsage = getCurrentUsage(DAILY_QUOTA, usage, date);
        if (currentUsage.count === DAILY_QUOTA.limit) continue;
        usage = addRequest(DAILY_QUOTA, currentUsage);
        acceptedCount += 1;
      }
      expect(acceptedCount).toBeLessThanOrEqual(DAILY_QUOTA.limit * new Set(dates).size);
    }),
  );
});
