import { getCompletionRate } from './completionRate';

/** Bit 0 of `dayMask` is 1 March. */
function summarizeMarch(dayMask) {
  return { '2027-03': { AM: dayMask, PM: 0, checkInDays: 0, scanAwardKeys: [] } };
}

test('is null on an unfinished first day', () => {
  expect(getCompletionRate({}, '2027-03-01', '2027-03-01')).toBeNull();
});

test('ignores the days before the first date and an unfinished today', () => {
  expect(getCompletionRate(summarizeMarch(0b1011), '2027-03-01', '2027-03-05')).toBe(3 / 4);
});

test('counts today once it is complete', () => {
  expect(getCompletionRate(summarizeMarch(0b11011), '2027-03-01', '2027-03-05')).toBe(4 / 5);
});

test('covers at most 30 days', () => {
  expect(getCompletionRate(summarizeMarch(0b111), '2026-01-01', '2027-03-03')).toBe(3 / 30);
});
