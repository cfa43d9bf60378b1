import { findConflictReason } from './conflicts';

test.each([
  ['retinol', 'glycolicAcid'],
  ['benzoylPeroxide', 'retinol'],
  ['vitaminC', 'salicylicAcid'],
])('%s and %s conflict in either order', (firstId, secondId) => {
  expect(findConflictReason(firstId, secondId)).toEqual(expect.any(String));
  expect(findConflictReason(secondId, firstId)).toBe(findConflictReason(firstId, secondId));
});

test.each([
  ['adapalene', 'benzoylPeroxide'],
  ['niacinamide', 'vitaminC'],
  ['niacinamide', 'retinol'],
  ['retinol', 'retinol'],
])('%s and %s do not conflict', (firstId, secondId) => {
  expect(findConflictReason(firstId, secondId)).toBeNull();
});
