import { parseIngredientList } from '../ingredients/parseIngredientList';
import { findLists, type TokenList } from './findLists';
import { formatEntry } from './formatEntry';
import { ACTIVE_TITLE, DEFAULT_TITLE } from './headings';
import { toAlphanumeric } from './lexicon';
import { segmentText, type Token } from './segmentText';
import { splitEntries } from './splitEntries';

/** Splits `entry` where recognition lost a comma, if the parser identifies all of its parts. */
function restoreLostCommas(entry: string): string[] {
  const ingredients = parseIngredientList(entry);
  const names = ingredients.map(({ name }) => name);
  const isRunOfNames =
    ingredients.length > 1 &&
    ingredients.every(({ inciName }) => inciName !== null) &&
    toAlphanumeric(names.join('')) === toAlphanumeric(entry);
  return isRunOfNames ? names : [entry];
}

/** Returns the corrected text of each ingredient in `tokens`, identified or not. */
export function listEntries(tokens: Token[]): string[] {
  return splitEntries(tokens).map(formatEntry).flatMap(restoreLostCommas);
}

function formatList({ title, tokens }: TokenList, index: number): string {
  // A Drug Facts box prints a purpose, such as "Sunscreen", beside each active ingredient.
  const entries = listEntries(tokens).filter(
    (entry) => title !== ACTIVE_TITLE || parseIngredientList(`${title}: ${entry}`).length > 0,
  );
  const needsTitle = index > 0 || title !== DEFAULT_TITLE;
  return `${needsTitle ? `${title}: ` : ''}${entries.join(', ')}`;
}

/**
 * Turns recognised `lines` into a corrected, comma-separated list, or '' when they hold none.
 * A further section, such as "May contain", gets its own line and title, since ratings use them.
 */
export function rebuildIngredientList(lines: string[]): string {
  return findLists(segmentText(lines.join('\n')))
    .map(formatList)
    .join('\n');
}
