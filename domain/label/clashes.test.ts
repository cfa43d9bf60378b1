import { findClashes } from './clashes';

const ROUTINES = {
  AM: [{ activeIngredientId: null }, { activeIngredientId: 'niacinamide' }],
  PM: [{ activeIngredientId: 'adapalene' }],
};

function findClashesOf(...activeIds) {
  const items = activeIds.map((activeId) => ({ activeId }));
  return findClashes(items, ROUTINES);
}

test('an exfoliating acid clashes with the retinoid of the evening', () => {
  expect(findClashesOf(null, 'glycolicAcid')).toMatchObject([
    { productActiveId: 'glycolicAcid', routineActiveId: 'adapalene', period: 'PM' },
  ]);
});

test('an active that is listed twice clashes once', () => {
  expect(findClashesOf('retinol', 'retinol')).toHaveLength(1);
});

test('a strong active that is already in the routine clashes', () => {
  expect(findClashesOf('adapalene')).toHaveLength(1);
});

test('a gentle active that is already in the routine does not clash', () => {
  expect(findClashesOf('niacinamide')).toEqual([]);
});
