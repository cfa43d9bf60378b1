import { createCoreStep, createTreatmentStep } from '../routine/planRoutines';
import { CATALOG } from './catalog';
import { getTier } from './product';
import { selectPicks } from './selectPicks';

const ANSWERS = { skinType: 'normal', monkTone: 3, concerns: [], budget: 'mid' };
const products = Object.values(CATALOG).flat();

function getPicks(overrides, step) {
  return selectPicks({ ...ANSWERS, ...overrides }, step, 'stepId');
}

test('the catalogue has at least 80 products, each with its own id', () => {
  expect(products.length).toBeGreaterThanOrEqual(80);
  expect(new Set(products.map((product) => product.id)).size).toBe(products.length);
});

test('every product names a key ingredient', () => {
  expect(products.filter((product) => product.keyIngredients.length === 0)).toEqual([]);
});

test('every sunscreen is SPF 30 or higher', () => {
  const spfValues = CATALOG.sunscreen.map(({ name }) => Number(/SPF (\d+)/.exec(name)[1]));
  expect(Math.min(...spfValues)).toBeGreaterThanOrEqual(30);
});

test.each([
  [14.99, 'low'],
  [15, 'mid'],
  [35, 'mid'],
  [35.01, 'high'],
])('a price of %d is in the %s tier', (approxPrice, expectedTier) => {
  expect(getTier({ approxPrice })).toBe(expectedTier);
});

test('an empty tier yields to the cheaper neighbour, which keeps its true tier', () => {
  const picks = getPicks({ concerns: ['acne'] }, createTreatmentStep('adapalene'));
  expect(picks.map((pick) => pick.tier)).toEqual(['low', 'high']);
});

test('dark spots on a medium tone get a tinted sunscreen', () => {
  const [pick] = getPicks({ monkTone: 6, concerns: ['darkSpots'] }, createCoreStep('sunscreen'));
  expect(pick.keyIngredients).toContain('Iron oxides');
});

test('no tinted sunscreen is offered without dark spots', () => {
  const picks = getPicks({ monkTone: 6 }, createCoreStep('sunscreen'));
  expect(picks.flatMap((pick) => pick.keyIngredients)).not.toContain('Iron oxides');
});

test('sensitive skin is not offered 20% niacinamide', () => {
  const picks = getPicks({ skinType: 'sensitive' }, createTreatmentStep('niacinamide'));
  expect(picks.map((pick) => pick.name).join()).not.toContain('20%');
});
