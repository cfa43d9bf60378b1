import { listAllQuizAnswers } from '../../evaluation/routines/quizAnswers';
import { needsGentleCare } from '../profile/profile';
import { ACTIVES, isStrongActive } from './actives';
import { getRankedConcerns } from './concerns';
import { planRoutines } from './planRoutines';
import { PERIODS, routinePlansSchema } from './routine';

const BASE_ANSWERS = { skinType: 'normal', monkTone: 3, concerns: [], budget: 'mid' };

function getActiveIds(plans) {
  return [...plans.AM, ...plans.PM].map((step) => step.activeIngredientId).filter(Boolean);
}

function getStepOrder(steps) {
  return steps.map((step) => step.stepType).join();
}

describe('the treatments of a profile', () => {
  test.each([
    ['no concern', {}, ['hyaluronicAcid']],
    ['acne', { concerns: ['acne'] }, ['niacinamide', 'adapalene']],
    ['acne and dryness', { concerns: ['dryness', 'acne'] }, ['hyaluronicAcid', 'adapalene']],
    ['acne and redness', { concerns: ['acne', 'redness'] }, ['niacinamide', 'azelaicAcid']],
    ['wrinkles', { concerns: ['wrinkles'] }, ['niacinamide', 'retinol']],
    [
      'wrinkles on sensitive skin',
      { skinType: 'sensitive', concerns: ['wrinkles'] },
      ['niacinamide', 'peptides'],
    ],
    [
      'wrinkles on oily skin, where no retinol is within budget',
      { skinType: 'oily', concerns: ['wrinkles'] },
      ['vitaminC', 'peptides'],
    ],
    ['dark spots on a light tone', { concerns: ['darkSpots'] }, ['vitaminC', 'azelaicAcid']],
    [
      'dark spots from tone 5',
      { monkTone: 5, concerns: ['darkSpots'] },
      ['niacinamide', 'azelaicAcid'],
    ],
    ['texture', { concerns: ['texture'] }, ['niacinamide', 'glycolicAcid']],
    [
      'texture on oily skin',
      { skinType: 'oily', concerns: ['texture'] },
      ['niacinamide', 'salicylicAcid'],
    ],
    [
      'texture on dry skin',
      { skinType: 'dry', concerns: ['texture'] },
      ['niacinamide', 'lacticAcid'],
    ],
  ])('%s', (_name, overrides, expectedIds) => {
    expect(getActiveIds(planRoutines({ ...BASE_ANSWERS, ...overrides }))).toEqual(expectedIds);
  });

  test('do not depend on the order or repetition of concerns', () => {
    expect(
      planRoutines({ ...BASE_ANSWERS, concerns: ['dullness', 'wrinkles', 'dullness'] }),
    ).toEqual(planRoutines({ ...BASE_ANSWERS, concerns: ['wrinkles', 'dullness'] }));
  });
});

test('the plan schema rejects a treatment without an active', () => {
  const treatment = { stepType: 'treatment', activeIngredientId: null, daysPerWeek: 7 };
  expect(routinePlansSchema.safeParse({ AM: [], PM: [treatment] }).success).toBe(false);
});

describe('over all quiz answers', () => {
  const cases = listAllQuizAnswers().map((answers) => {
    const plans = planRoutines(answers);
    return { answers, plans, activeIds: getActiveIds(plans) };
  });

  function findViolation(isValid) {
    return cases.find((testCase) => !isValid(testCase));
  }

  function isCovered(concern, activeIds) {
    return activeIds.some((activeId) => ACTIVES[activeId].helpsWith.includes(concern));
  }

  test('there are 38,400 cases', () => {
    expect(cases).toHaveLength(38_400);
  });

  test('the morning has a treatment exactly when a concern is selected', () => {
    const getExpectedOrder = ({ concerns }) =>
      concerns.length > 0
        ? 'cleanser,treatment,moisturiser,sunscreen'
        : 'cleanser,moisturiser,sunscreen';
    expect(
      findViolation(({ answers, plans }) => getStepOrder(plans.AM) === getExpectedOrder(answers)),
    ).toBeUndefined();
  });

  test('the evening is cleanser, treatment and moisturiser', () => {
    expect(
      findViolation(({ plans }) => getStepOrder(plans.PM) === 'cleanser,treatment,moisturiser'),
    ).toBeUndefined();
  });

  test('a pair of routines has at most one strong active', () => {
    expect(
      findViolation(({ activeIds }) => activeIds.filter(isStrongActive).length <= 1),
    ).toBeUndefined();
  });

  test('sensitive skin and redness get no strong active', () => {
    expect(
      findViolation(
        ({ answers, activeIds }) => !needsGentleCare(answers) || !activeIds.some(isStrongActive),
      ),
    ).toBeUndefined();
  });

  test('a strong active starts below 7 days a week', () => {
    const isIntroducedSlowly = ({ activeIngredientId, daysPerWeek }) =>
      !activeIngredientId || !isStrongActive(activeIngredientId) || daysPerWeek < 7;
    expect(
      findViolation(({ plans }) => [...plans.AM, ...plans.PM].every(isIntroducedSlowly)),
    ).toBeUndefined();
  });

  test('each active is in a period that it allows', () => {
    const isInAllowedPeriod = (plans, period) =>
      plans[period].every(
        ({ activeIngredientId }) =>
          !activeIngredientId || ACTIVES[activeIngredientId].periods.includes(period),
      );
    expect(
      findViolation(({ plans }) => PERIODS.every((period) => isInAllowedPeriod(plans, period))),
    ).toBeUndefined();
  });

  test('the leading concern is always treated', () => {
    expect(
      findViolation(({ answers, activeIds }) =>
        getRankedConcerns(answers)
          .slice(0, 1)
          .every((concern) => isCovered(concern, activeIds)),
      ),
    ).toBeUndefined();
  });

  test('at most one selected concern is left untreated', () => {
    expect(
      findViolation(
        ({ answers, activeIds }) =>
          answers.concerns.filter((concern) => !isCovered(concern, activeIds)).length <= 1,
      ),
    ).toBeUndefined();
  });
});
