import { listAllQuizAnswers } from '../../evaluation/routines/quizAnswers';
import { CATALOG } from '../catalog/catalog';
import { BUDGETS, isClogProne, needsGentleCare } from '../profile/profile';
import { getRankedConcerns } from './concerns';
import { generateRoutines } from './generateRoutines';

const PRODUCTS_BY_ID = new Map(
  Object.values(CATALOG)
    .flat()
    .map((product) => [product.id, product]),
);

function hasCaution(step, caution) {
  return step.picks.some((pick) => PRODUCTS_BY_ID.get(pick.id).cautions?.includes(caution));
}

function getTierDistance(pick, answers) {
  return Math.abs(BUDGETS.indexOf(pick.tier) - BUDGETS.indexOf(answers.budget));
}

/** Maps each text of a step to the skin type and leading concern that first produced it. */
const audiencesByText = new Map();

function isUniqueToAudience(step, answers, field) {
  const audience = `${answers.skinType} ${getRankedConcerns(answers)[0]}`;
  const key = `${step.id} ${step[field]}`;
  if (!audiencesByText.has(key)) audiencesByText.set(key, audience);
  return audiencesByText.get(key) === audience;
}

const INVARIANTS = {
  'a step has a pick': (step) => step.picks.length > 0,
  'a step has at most one pick per tier': (step) =>
    new Set(step.picks.map((pick) => pick.tier)).size === step.picks.length,
  'the pick nearest to the budget is first': (step, answers) =>
    step.picks.every(
      (pick) => getTierDistance(pick, answers) >= getTierDistance(step.picks[0], answers),
    ),
  'the first pick is never above the budget': (step, answers) =>
    BUDGETS.indexOf(step.picks[0].tier) <= BUDGETS.indexOf(answers.budget),
  'a pick has the active of its step': (step) =>
    step.picks.every(
      (pick) => (PRODUCTS_BY_ID.get(pick.id).activeId ?? null) === step.activeIngredientId,
    ),
  'gentle care has no fragrance': (step, answers) =>
    !needsGentleCare(answers) || !hasCaution(step, 'fragrance'),
  'gentle care has no second active': (step, answers) =>
    !needsGentleCare(answers) || !hasCaution(step, 'extraActive'),
  'clog-prone skin has nothing highly comedogenic': (step, answers) =>
    !isClogProne(answers) || !hasCaution(step, 'comedogenic'),
  'tones from 6 have no untinted mineral sunscreen': (step, answers) =>
    answers.monkTone < 6 ||
    step.picks.every(
      ({ keyIngredients }) =>
        keyIngredients.includes('Iron oxides') ||
        !keyIngredients.some((name) => /Zinc oxide|Titanium/.test(name)),
    ),
  'why differs by skin type and leading concern': (step, answers) =>
    isUniqueToAudience(step, answers, 'why'),
  'what differs by skin type and leading concern': (step, answers) =>
    isUniqueToAudience(step, answers, 'what'),
  'how differs by skin type and leading concern': (step, answers) =>
    isUniqueToAudience(step, answers, 'how'),
};

describe('over all quiz answers', () => {
  const firstViolations = {};

  beforeAll(() => {
    const invariants = Object.entries(INVARIANTS);
    for (const answers of listAllQuizAnswers()) {
      const { AM, PM } = generateRoutines(answers);
      for (const step of [...AM, ...PM]) {
        for (const [name, isValid] of invariants) {
          if (!isValid(step, answers)) firstViolations[name] ??= { answers, step };
        }
      }
    }
  });

  test.each(Object.keys(INVARIANTS))('%s', (name) => {
    expect(firstViolations[name]).toBeUndefined();
  });
});
