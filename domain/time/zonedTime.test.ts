import fc from 'fast-check';

import { getRoutineDate, getUtcOffsetMinutes, getWallClock, toEpochMs } from './zonedTime';

const NEW_YORK = 'America/New_York';

function createTime(isoTime, timeZone = NEW_YORK) {
  return { epochMs: Date.parse(isoTime), timeZone };
}

test.each([
  ['21:00 in New York, when UTC is a day ahead', '2027-01-12T21:00-05:00', '2027-01-12'],
  ['00:40', '2027-01-13T00:40-05:00', '2027-01-12'],
  ['02:59', '2027-01-13T02:59-05:00', '2027-01-12'],
  ['03:00', '2027-01-13T03:00-05:00', '2027-01-13'],
  ['the last minute before daylight saving starts', '2027-03-14T01:59-05:00', '2027-03-13'],
  ['the first minute of daylight saving', '2027-03-14T03:00-04:00', '2027-03-14'],
  ['the repeated hour when daylight saving ends', '2027-11-07T01:30-05:00', '2027-11-06'],
  ['03:00 after daylight saving ends', '2027-11-07T03:00-05:00', '2027-11-07'],
])('getRoutineDate at %s', (_description, isoTime, expectedDate) => {
  expect(getRoutineDate(createTime(isoTime))).toBe(expectedDate);
});

test('getUtcOffsetMinutes supports an offset that is not a whole hour', () => {
  expect(getUtcOffsetMinutes(createTime('2027-06-01T00:00:30Z', 'Asia/Kathmandu'))).toBe(345);
});

test('toEpochMs moves a time that daylight saving skips forward', () => {
  expect(toEpochMs('2027-03-14', '02:30', NEW_YORK)).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('toEpochMs gives the first occurrence of a repeated time', () => {
  expect(toEpochMs('2027-11-07', '01:30', NEW_YORK)).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

test('toEpochMs inverts getWallClock', () => {
  const times = fc.record({
    epochMs: fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2036-01-01') }),
    timeZone: fc.constantFrom(
      NEW_YORK,
      'Europe/London',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ),
  });
  fc.assert(
    fc.property(times, (now) => {
      const { date, time } = getWallClock(now);
      expect(getWallClock({ ...now, epochMs: toEpochMs(date, time, now.timeZone) })).toEqual({
        date,
        time,
      });
    }),
  );
});
