import { listDates } from '../time/localDate';
import { formatFrequency } from './frequency';
import { isStepScheduled } from './routine';

test.each([
  [7, 'AM', 'Every morning'],
  [7, 'PM', 'Every night'],
  [3, 'PM', '3 nights a week'],
  [1, 'AM', '1 morning a week'],
])('%i days in the %s reads "%s"', (daysPerWeek, period, expectedText) => {
  expect(formatFrequency(daysPerWeek, period)).toBe(expectedText);
});

describe.each([1, 2, 3, 4, 5, 6, 7])('a step on %i days a week', (daysPerWeek) => {
  const startDate = '2027-01-06';

  test('is scheduled on its start date', () => {
    expect(isStepScheduled(daysPerWeek, startDate, startDate)).toBe(true);
  });

  test('is scheduled that often in a later week', () => {
    const scheduledDates = listDates('2027-03-01', 7).filter((date) =>
      isStepScheduled(daysPerWeek, startDate, date),
    );
    expect(scheduledDates).toHaveLength(daysPerWeek);
  });
});
