import {
  applyStepLog,
  getCompletionFraction,
  getDuePeriod,
  listRequiredSteps,
} from './dailyRoutine';

const ROUTINE = {
  id: 'routine',
  period: 'PM',
  startDate: '2027-01-04',
  steps: [
    { stepType: 'cleanser', activeIngredientId: null, daysPerWeek: 7 },
    { stepType: 'treatment', activeIngredientId: 'adapalene', daysPerWeek: 3 },
    { stepType: 'moisturiser', activeIngredientId: null, daysPerWeek: 7 },
  ],
};
const DAY = { routine: ROUTINE, date: '2027-01-04', isPro: true };

function logAnswers(...answers) {
  return answers.reduce(
    (log, [stepType, status]) =>
      applyStepLog(
        log,
        DAY,
        { stepType, status, activeIngredientId: null },
        '2027-01-04T21:00:00Z',
      ),
    undefined,
  );
}

test.each([
  ['on its first day', DAY, 3],
  ['on a rest day', { ...DAY, date: '2027-01-05' }, 2],
  ['for a free user', { ...DAY, isPro: false }, 2],
])('the required steps %s', (_description, day, expectedCount) => {
  expect(listRequiredSteps(day)).toHaveLength(expectedCount);
});

test('one done step with the rest skipped completes the routine', () => {
  expect(
    logAnswers(['cleanser', 'done'], ['treatment', 'skipped'], ['moisturiser', 'skipped']).status,
  ).toBe('complete');
});

test('skipping every step leaves the routine open', () => {
  expect(
    logAnswers(['cleanser', 'skipped'], ['treatment', 'skipped'], ['moisturiser', 'skipped'])
      .status,
  ).toBe('open');
});

test('answering an earlier step again clears the later skips', () => {
  const log = logAnswers(
    ['cleanser', 'skipped'],
    ['treatment', 'skipped'],
    ['moisturiser', 'skipped'],
    ['cleanser', 'done'],
  );

  expect(log).toMatchObject({ status: 'open', steps: [{ stepType: 'cleanser', status: 'done' }] });
});

test('a complete log never changes', () => {
  const answers = [
    ['cleanser', 'done'],
    ['treatment', 'skipped'],
    ['moisturiser', 'skipped'],
  ];

  expect(logAnswers(...answers, ['cleanser', 'skipped'])).toEqual(logAnswers(...answers));
});

test('a skipped step is left out of the ring', () => {
  expect(
    getCompletionFraction(logAnswers(['cleanser', 'done'], ['treatment', 'skipped']), DAY),
  ).toBe(0.5);
});

test.each([
  ['07:00', [], 'AM'],
  ['07:00', ['AM'], 'PM'],
  ['15:00', [], 'PM'],
  ['00:40', [], 'PM'],
  ['22:00', ['PM'], null],
])('at %s with %j complete, the due period is %s', (time, completedPeriods, expectedPeriod) => {
  expect(getDuePeriod(time, completedPeriods)).toBe(expectedPeriod);
});
