import { COMMON_NAMES } from './table/commonNames';
import { ACID_WORDS } from './words/acidWords';
import { COMPOUND_WORDS } from './words/compoundWords';
import { GENERA } from './words/genera';
import { MATERIAL_WORDS } from './words/materialWords';
import { SPECIES } from './words/species';

/** Returns the table's names and aliases in upper case, most frequent first. */
export function listKnownNames(): string[] {
  return [...new Set(COMMON_NAMES)];
}

/** Returns the upper-case words of ingredient names, those of frequent names first. */
export function listVocabularyWords(): string[] {
  const tableWords = listKnownNames().flatMap((name) => name.match(/[A-Z]{2,}/g) ?? []);
  const otherWords = [ACID_WORDS, COMPOUND_WORDS, MATERIAL_WORDS, GENERA, SPECIES].flat();
  return [...new Set([...tableWords, ...otherWords])];
}
