import { findBotanical, type BotanicalMatch } from '../families/botanicalNames';
import { findChemicalRole } from '../families/chemicalFamilies';
import type { Ingredient } from '../roles';
import { findTableIngredient } from '../table/ingredientTable';
import { normalizeName } from './normalizeName';
import { correctSpelling, isSpelledCorrectly } from './spelling';

export interface NameMatch {
  ingredient: Ingredient;
  source: 'table' | BotanicalMatch['source'] | 'chemicalFamily' | 'correction';
}

const MAX_NAME_LENGTH = 300;
const PARENTHESES = /\([^()]*\)/g;
/** Parentheses that group the parts of one name: "Bacillus/(Rice/Soybean) Ferment". */
const GROUPING_PARENTHESES = /^\(|[/-]\(|\([^()]*\/[^()]*\) ?\S/;
/** Up to five words, then a name in parentheses, then any rest of that name. */
const NAME_IN_PARENTHESES = /^(?:[^\s/()]+ ){1,5}\(([^()]*)\)([^()]*)$/;
/** A name in this form says less than the name in its parentheses: "Vitamin A (Retinyl Acetate)". */
const GENERIC_NAME = /^(?:VITAMIN [A-Z]\d?|IRON OXIDES?) ?\(/;
/** These show that a separator is missing, except after a radical: "Methyl Linalool". */
export const STANDALONE_WORD =
  /\b(?:AQUA|PARFUM|FRAGRANCE|LIMONENE|(?<!YL )LINALOOL|PHENOXYETHANOL)\b/i;
/** A family pattern must not absorb these when a comma is missing, or their rating is lost. */
const RATED_NAME =
  /(?:^| )(?:RETINOL|RETINAL|ADAPALENE|NIACINAMIDE|(?:SALICYLIC|GLYCOLIC|AZELAIC) ACID|BENZOYL PEROXIDE|MENTHOL|CITRAL|CITRONELLOL|COUMARIN|EUGENOL|GERANIOL)(?: |$)/;
/** The end of a long ferment name. A whole one starts with its organism or its source. */
const FERMENT_FRAGMENT = /^(?:(?:OIL|BUTTER|EXTRACT|CALLUS) )?(?:FERMENT|LYSATE)\b/;

function collapseSpaces(text: string): string {
  return text.replace(/ +/g, ' ').trim();
}

function matchListedName(name: string): NameMatch | undefined {
  const ingredient = findTableIngredient(name);
  return ingredient ? { ingredient, source: 'table' } : findBotanical(name);
}

function matchChemicalFamily(name: string): NameMatch | undefined {
  if (!isSpelledCorrectly(name) || FERMENT_FRAGMENT.test(name)) return undefined;
  if (STANDALONE_WORD.test(name) || RATED_NAME.test(name)) return undefined;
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

function matchInnerName(name: string): NameMatch | undefined {
  const [, innerName, rest] = NAME_IN_PARENTHESES.exec(name) ?? [];
  return innerName ? matchName(collapseSpaces(`${innerName} ${rest}`)) : undefined;
}

function matchNameWithParentheses(name: string): NameMatch | undefined {
  const innerMatch = GENERIC_NAME.test(name) ? matchInnerName(name) : undefined;
  if (innerMatch) return innerMatch;

  const unwrappedName = collapseSpaces(name.replace(/[()]/g, ' '));
  // The second pass removes the outer level of nested parentheses.
  const outerName = collapseSpaces(name.replace(PARENTHESES, ' ').replace(PARENTHESES, ' '));
  const familyName = GROUPING_PARENTHESES.test(name) ? name : outerName;
  return (
    matchListedName(unwrappedName) ??
    matchListedName(outerName) ??
    matchChemicalFamily(familyName) ??
    matchCorrectedName(outerName)
  );
}

/** Identifies `printedName` as exactly one ingredient, or returns undefined. */
export function identifyName(printedName: string): NameMatch | undefined {
  if (printedName.length > MAX_NAME_LENGTH) return undefined;
  const name = normalizeName(printedName);
  return name.includes('(') ? matchNameWithParentheses(name) : matchName(name);
}

/** Identifies an unknown `printedName` by its parentheses: "Knotweed (Polygonum Aviculare) Oil". */
export function identifyInnerName(printedName: string): NameMatch | undefined {
  if (printedName.length > MAX_NAME_LENGTH) return undefined;
  const match = matchInnerName(normalizeName(printedName));
  // Except for a colour index, a family name in parentheses is only a part of the whole name.
  const isPart = match?.source === 'chemicalFamily' && match.ingredient.role !== 'colour';
  return isPart ? undefined : match;
}

/** Identifies a plant typed with no form, such as "lavender", where its extract has a specific role. */
export function identifyPlantName(printedName: string): NameMatch | undefined {
  const name = normalizeName(printedName);
  const role = findBotanical(`${name} EXTRACT`)?.ingredient.role;
  if (!role || role === 'extract' || name.includes(' EXTRACT')) return undefined;
  return { ingredient: { inciName: name, role }, source: 'plantOnly' };
}
