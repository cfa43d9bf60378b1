import { findBotanical } from '../families/botanicalNames';
import { findChemicalRole } from '../families/chemicalFamilies';
import type { Ingredient } from '../roles';
import { findTableIngredient } from '../table/ingredientTable';
import { normalizeName } from './normalizeName';
import { correctSpelling, isSpelledCorrectly } from './spelling';

export interface NameMatch {
  ingredient: Ingredient;
  source: 'table' | 'latinName' | 'englishName' | 'chemicalFamily' | 'correction';
}

const MAX_NAME_LENGTH = 300;
const PARENTHESES = /\s?\([^()]*\)/g;
const FINAL_PARENTHESES = /\(([^()]*)\)$/;
/** A name in this form says less than the name in its parentheses: "Vitamin A (Retinyl Acetate)". */
const GENERIC_NAME = /^(?:VITAMIN [A-Z]\d?|IRON OXIDES?) ?\(/;
/** No chemical name contains these, so they show that a separator is missing. */
const STANDALONE_WORD = /\b(?:AQUA|PARFUM|FRAGRANCE)\b/;

function matchListedName(name: string): NameMatch | undefined {
  const ingredient = findTableIngredient(name);
  if (ingredient) return { ingredient, source: 'table' };
  const botanical = findBotanical(name);
  if (!botanical) return undefined;
  return {
    ingredient: botanical.ingredient,
    source: botanical.isEnglishName ? 'englishName' : 'latinName',
  };
}

function matchChemicalFamily(name: string): NameMatch | undefined {
  if (!isSpelledCorrectly(name) || STANDALONE_WORD.test(name)) return undefined;
  const role = findChemicalRole(name);
  return role && { ingredient: { inciName: name, role }, source: 'chemicalFamily' };
}

function matchCorrectedName(name: string): NameMatch | undefined {
  const correctedName = correctSpelling(name);
  const match = correctedName === name ? undefined : matchListedName(correctedName);
  return match && { ingredient: match.ingredient, source: 'correction' };
}

function matchName(name: string): NameMatch | undefined {
  return matchListedName(name) ?? matchChemicalFamily(name) ?? matchCorrectedName(name);
}

/** Tries each reading of a name with parentheses, from the most literal to the least. */
function matchNameWithParentheses(name: string): NameMatch | undefined {
  const innerName = FINAL_PARENTHESES.exec(name)?.[1]?.trim();
  const innerMatch = innerName ? matchName(innerName) : undefined;
  if (innerMatch && GENERIC_NAME.test(name)) return innerMatch;

  const unwrappedName = name.replace(/[()\s]+/g, ' ').trim();
  const outerName = name.replace(PARENTHESES, ' ').replace(/ +/g, ' ').trim();
  // "Knotweed (Polygonum Aviculare) Extract" has the Latin name inside the parentheses.
  const nameFromParentheses = name
    .slice(name.indexOf('(') + 1)
    .replace(/\) ?/, ' ')
    .trim();
  return (
    matchListedName(unwrappedName) ??
    matchName(outerName) ??
    innerMatch ??
    (nameFromParentheses.includes('(') ? undefined : matchListedName(nameFromParentheses))
  );
}

/** Identifies `printedName` as exactly one ingredient, or returns undefined. */
export function identifyName(printedName: string): NameMatch | undefined {
  if (printedName.length > MAX_NAME_LENGTH) return undefined;
  const name = normalizeName(printedName);
  return name.includes('(') ? matchNameWithParentheses(name) : matchName(name);
}
