import fc from 'fast-check';

import { identifyName } from './names/identifyName';
import { parseIngredientList } from './parseIngredientList';
import { TABLE_ROWS } from './table/ingredientTable';

jest.mock('./names/identifyName', () => {
  const actual = jest.requireActual('./names/identifyName');
  return { ...actual, identifyName: jest.fn(actual.identifyName) };
});

afterEach(() => identifyName.mockClear());

const SEPARATORS = [', ', ',', '; ', ' • ', ' | ', '. ', ' - ', '\t', '\n', '\r\n', ',\n', '\n\n'];
const FRAGMENTS = [
  ...SEPARATORS,
  ...'( ) [ / % * - 1,2- no free Aqua Ingredients: rosa oil'.split(' '),
];

const tableRows = fc.uniqueArray(fc.constantFrom(...TABLE_ROWS), {
  minLength: 3,
  maxLength: 20,
  selector: ({ ingredient }) => ingredient.inciName,
});

function parseNames(text) {
  return parseIngredientList(text).map(({ inciName }) => inciName);
}

function countLookups(text) {
  identifyName.mockClear();
  parseIngredientList(text);
  return identifyName.mock.calls.length;
}

test('any text gives named items and no error', () => {
  const piece = fc.oneof(
    fc.constantFrom(...FRAGMENTS),
    fc.string({ unit: 'binary', maxLength: 8 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      expect(parseIngredientList(pieces.join('')).map(({ name }) => name)).not.toContain('');
    }),
  );
});

test('the separator and the letter case do not change the result', () => {
  fc.assert(
    fc.property(
      tableRows,
      fc.constantFrom(...SEPARATORS),
      fc.boolean(),
      (rows, separator, isLowerCase) => {
        const text = rows.map(({ name }) => name).join(separator);
        expect(parseNames(isLowerCase ? text.toLowerCase() : text)).toEqual(
          rows.map(({ ingredient }) => ingredient.inciName),
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('wrapping a list at any width does not change the result', () => {
  fc.assert(
    fc.property(tableRows, fc.integer({ min: 20, max: 80 }), (rows, width) => {
      const text = rows.map(({ name }) => name).join(', ');
      const wrappedText = text.replace(new RegExp(`(.{1,${width}}) `, 'g'), '$1\n');
      expect(parseNames(wrappedText)).toEqual(parseNames(text));
    }),
  );
});

test('random letters before the last word of a family are not recognised', () => {
  const letters = fc.stringMatching(/^[bcdfgjkqvwxz]{6,12}$/);
  const ending = fc.constantFrom('Extract', 'Seed Oil', 'Copolymer', 'Ferment', 'Acid', 'Esters');
  fc.assert(
    fc.property(letters, ending, (word, familyWord) => {
      expect(parseNames(`Aqua, ${word} ${familyWord}, Urea`)).toEqual(['AQUA', null, 'UREA']);
    }),
  );
});

test('the number of name lookups grows linearly with the text', () => {
  const word = fc.constantFrom(...FRAGMENTS, 'sodium ', 'citrate ', 'leaf ', 'zorbex ');
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 5 }), (words) => {
      const unit = words.join('');
      expect(countLookups(unit.repeat(200))).toBeLessThanOrEqual(5 * countLookups(unit.repeat(50)));
    }),
    { numRuns: 30 },
  );
});
