import { listWords } from './names/normalizeName';
import { COMMON_NAMES } from './table/commonNames';
import { TABLE_ROWS } from './table/ingredientTable';
import { ACID_WORDS } from './words/acidWords';
import { COMPOUND_WORDS } from './words/compoundWords';
import { GENERA } from './words/genera';
import { MATERIAL_WORDS } from './words/materialWords';
import { PLANT_NAMES } from './words/plantNames';
import { SPECIES } from './words/species';

/** Returns the table's names and aliases in upper case, the most frequent ones first. */
export function listKnownNames(): string[] {
  return [...new Set([...COMMON_NAMES, ...TABLE_ROWS.map(({ name }) => name)])];
}

/** Returns the upper-case words of ingredient names, those of frequent names first. */
export function listVocabularyWords(): string[] {
  const nameWords = [...listKnownNames(), ...PLANT_NAMES.keys()].flatMap(listWords);
  const otherWords = [ACID_WORDS, COMPOUND_WORDS, MATERIAL_WORDS, GENERA, SPECIES].flat();
  return [...new Set([...nameWords, ...otherWords])];
}
