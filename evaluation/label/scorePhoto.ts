import { createNameKey, normalizeName } from '../../functions/src/ingredients/names/normalizeName';
import {
  type ParsedIngredient,
  parseIngredientList,
} from '../../functions/src/ingredients/parseIngredientList';

export interface PhotoScore {
  expectedCount: number;
  foundCount: number;
  /** Every item shown to the user, including the unrecognised ones. */
  itemCount: number;
  correctItemCount: number;
}

function isSameIngredient(item: ParsedIngredient, expectedName: string): boolean {
  const toKey = (name: string): string => createNameKey(normalizeName(name));
  if (toKey(item.name) === toKey(expectedName)) return true;
  const expectedInciNames = parseIngredientList(expectedName).map(({ inciName }) => inciName);
  return item.inciName !== null && expectedInciNames.includes(item.inciName);
}

/** Compares the items in recognised `text` with `expectedNames`, by spelling or by INCI name. */
export function scorePhoto(text: string, expectedNames: string[]): PhotoScore {
  const items = parseIngredientList(text);
  const matches = items.map((item) => expectedNames.filter((name) => isSameIngredient(item, name)));
  const foundNames = new Set(matches.flat());
  return {
    expectedCount: expectedNames.length,
    foundCount: expectedNames.filter((name) => foundNames.has(name)).length,
    itemCount: items.length,
    correctItemCount: matches.filter((names) => names.length > 0).length,
  };
}
