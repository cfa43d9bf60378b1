import { isStepScheduled } from './routine';
import { getScheduleStartDate } from './schedule';

function createSteps(activeIngredientId, daysPerWeek) {
  return [{ stepType: 'treatment', activeIngredientId, daysPerWeek }];
}

// Scheduled on 4, 7 and 9 January.
const PREVIOUS = { startDate: '2027-01-04', steps: createSteps('adapalene', 3) };

test('an unchanged treatment keeps its schedule', () => {
  expect(getScheduleStartDate(PREVIOUS, createSteps('adapalene', 3), '2027-01-08')).toBe(
    '2027-01-04',
  );
});

test('a new active starts today', () => {
  expect(getScheduleStartDate(PREVIOUS, createSteps('azelaicAcid', 4), '2027-01-08')).toBe(
    '2027-01-08',
  );
});

test('a lower frequency does not schedule the day after a treatment day', () => {
  const startDate = getScheduleStartDate(PREVIOUS, createSteps('adapalene', 2), '2027-01-08');

  expect(isStepScheduled(2, startDate, '2027-01-08')).toBe(false);
});
