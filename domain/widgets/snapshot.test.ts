import fc from 'fast-check';

import { getProgress } from '../progress/progress';
import { addDays } from '../time/localDate';
import { addCompletion, createSnapshot, getStreakOn, parseSnapshot } from './snapshot';

const NO_FRACTIONS = { AM: 0, PM: 0 };

/** Bit 0 of `dayMask` is 1 March. */
function getMarchProgress(dayMask: number, today: string, excusedDates: string[] = []) {
  const summaries = { '2027-03': { AM: dayMask, PM: 0, checkInDays: 0, scanAwardKeys: [] } };
  return getProgress(summaries, excusedDates, today);
}

test("a snapshot with later completions gives the app's streak on every later date", () => {
  const publishDate = '2027-03-10';
  const storedMasks = fc.integer({ min: 0, max: 2 ** 10 - 1 });
  fc.assert(
    fc.property(
      storedMasks,
      fc.array(fc.boolean(), { maxLength: 20 }),
      (storedMask, isLoggedByDay) => {
        let dayMask = storedMask;
        let snapshot = createSnapshot(
          publishDate,
          NO_FRACTIONS,
          getMarchProgress(dayMask, publishDate),
        );
        isLoggedByDay.forEach((isLogged, dayOffset) => {
          const date = addDays(publishDate, dayOffset);
          if (isLogged) {
            snapshot = addCompletion(snapshot, date, 'AM');
            dayMask |= 1 << (9 + dayOffset);
          }
          expect(getStreakOn(snapshot, date)).toBe(getMarchProgress(dayMask, date).currentStreak);
        });
      },
    ),
  );
});

test('a streak continues over a date that a flight skipped', () => {
  const progress = getMarchProgress(0b11, '2027-03-04', ['2027-03-03']);
  const snapshot = createSnapshot('2027-03-04', NO_FRACTIONS, progress);

  expect(addCompletion(snapshot, '2027-03-04', 'PM').streak).toBe(3);
});

test("a completion keeps the other routine's ring", () => {
  const snapshot = createSnapshot(
    '2027-03-04',
    { AM: 0.5, PM: 0 },
    getMarchProgress(0, '2027-03-04'),
  );

  expect(addCompletion(snapshot, '2027-03-04', 'PM').fractions).toEqual({ AM: 0.5, PM: 1 });
});

test.each([null, 'null', '{"streak":3}'])('%s is not a snapshot', (json) => {
  expect(parseSnapshot(json)).toBeNull();
});
