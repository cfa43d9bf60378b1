import { getRestartAdvice, isComebackDue } from './comeback';

const lastActiveDate = '2027-03-01';

function createPlans(activeIngredientId, daysPerWeek) {
  return { AM: [], PM: [{ stepType: 'treatment', activeIngredientId, daysPerWeek }] };
}

test.each([
  { latestStreak: 5, missedDayCount: 0, expected: false },
  { latestStreak: 3, missedDayCount: 1, expected: true },
  { latestStreak: 2, missedDayCount: 2, expected: false },
  { latestStreak: 1, missedDayCount: 3, expected: true },
])(
  'a streak of $latestStreak and $missedDayCount missed days give $expected',
  ({ expected, ...lapse }) => {
    expect(isComebackDue({ ...lapse, lastActiveDate }, null)).toBe(expected);
  },
);

test('an acknowledged lapse is not due again', () => {
  const lapse = { latestStreak: 5, missedDayCount: 9, lastActiveDate };

  expect(isComebackDue(lapse, lastActiveDate)).toBe(false);
});

test('a strong active restarts at its starting frequency after 14 missed days', () => {
  expect(getRestartAdvice(createPlans('adapalene', 7), 14)).toMatch(/adapalene.*3 nights a week/);
});

test('the advice never exceeds the current frequency', () => {
  expect(getRestartAdvice(createPlans('adapalene', 2), 14)).toMatch(/2 nights a week/);
});

test('a shorter gap needs no advice', () => {
  expect(getRestartAdvice(createPlans('adapalene', 7), 13)).toBeNull();
});

test('a gentle active needs no advice', () => {
  expect(getRestartAdvice(createPlans('niacinamide', 7), 60)).toBeNull();
});
