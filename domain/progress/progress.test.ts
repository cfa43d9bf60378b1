import { getMonth, listDates } from '../time/localDate';
import { mergeIntoSummary } from './monthSummary';
import { getProgress } from './progress';
import { getLevel, getLevelProgress } from './xp';

function summarizeDates(dates, period = 'AM') {
  const summaries = {};
  for (const date of dates) {
    const routineLogs = [{ date, period, status: 'complete' }];
    summaries[getMonth(date)] = mergeIntoSummary(summaries[getMonth(date)], { routineLogs });
  }
  return summaries;
}

function getStreak(dates, today, excusedDates = []) {
  return getProgress(summarizeDates(dates), excusedDates, today).currentStreak;
}

test('an unfinished today does not end the streak', () => {
  expect(getStreak(listDates('2027-01-01', 3), '2027-01-04')).toBe(3);
});

test('one missed day ends the streak and keeps the longest', () => {
  const progress = getProgress(summarizeDates(listDates('2027-01-01', 5)), [], '2027-01-07');

  expect(progress).toMatchObject({
    currentStreak: 0,
    longestStreak: 5,
    latestStreak: 5,
    missedDayCount: 1,
  });
});

test.each([
  ['the end of a year', '2026-12-29'],
  ['a leap day', '2028-02-27'],
  ['the start of daylight saving', '2027-03-12'],
  ['the end of daylight saving', '2027-11-05'],
])('a streak continues across %s', (_description, startDate) => {
  const dates = listDates(startDate, 5);

  expect(getStreak(dates, dates.at(-1))).toBe(5);
});

test('an excused date joins two streaks without adding to them', () => {
  expect(getStreak(['2027-01-01', '2027-01-03'], '2027-01-03', ['2027-01-02'])).toBe(2);
});

test('a flight east across the date line keeps a streak that is a day ahead', () => {
  expect(getStreak(['2027-01-02', '2027-01-03'], '2027-01-02')).toBe(2);
});

test('a routine logged under a clock set far ahead does not replace the current streak', () => {
  expect(getStreak(['2027-01-01', '2027-01-02', '2029-05-05'], '2027-01-02')).toBe(2);
});

test('the same routine finished twice earns XP once', () => {
  expect(getProgress(summarizeDates(['2027-01-31', '2027-01-31']), [], '2027-01-31').xp).toBe(10);
});

test('a scan key earns XP once, even in different months', () => {
  const summary = mergeIntoSummary(undefined, { scanAwardKeys: ['label:1'] });

  expect(getProgress({ '2027-01': summary, '2027-02': summary }, [], '2027-02-01').xp).toBe(15);
});

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [5000, 11],
])('%i XP is level %i', (xp, expectedLevel) => {
  expect(getLevel(xp)).toBe(expectedLevel);
});

test('getLevelProgress measures within the current level', () => {
  expect(getLevelProgress(125)).toEqual({ remainingXp: 75, fraction: 0.5 });
});
