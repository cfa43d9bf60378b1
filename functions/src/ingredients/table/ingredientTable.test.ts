import { createNameKey } from '../names/normalizeName';
import { parseIngredientList } from '../parseIngredientList';
import { listKnownNames } from '../vocabulary';
import { ALIASES } from './aliases';
import { COMEDOGENIC_NAMES } from './comedogenicNames';
import { TABLE_ROWS } from './ingredientTable';

test('no two rows have the same lookup key', () => {
  const keys = TABLE_ROWS.map(({ name }) => createNameKey(name));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('aliases and comedogenic grades refer to canonical names', () => {
  const canonicalNames = new Set(TABLE_ROWS.map(({ ingredient }) => ingredient.inciName));
  const referencedNames = [...Object.keys(ALIASES), ...COMEDOGENIC_NAMES];
  expect(referencedNames.filter((name) => !canonicalNames.has(name))).toEqual([]);
});

test('every row is parsed as its own ingredient', () => {
  const misreadRows = TABLE_ROWS.filter(
    ({ name, ingredient }) =>
      parseIngredientList(name)
        .map(({ inciName }) => inciName)
        .join(';') !== ingredient.inciName,
  );
  expect(misreadRows).toEqual([]);
});

test('the known names are exactly the rows, with the most frequent first', () => {
  expect(listKnownNames().toSorted()).toEqual(TABLE_ROWS.map(({ name }) => name).toSorted());
  expect(listKnownNames().slice(0, 3)).toEqual(['AQUA', 'WATER', 'GLYCERIN']);
});
