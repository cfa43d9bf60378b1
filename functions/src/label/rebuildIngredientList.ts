import { splitRunOfNames } from '../ingredients/parser/readSegment';
import { findLists, type TokenList } from './findLists';
import { formatEntry } from './formatEntry';
import { ACTIVE_TITLE, DEFAULT_TITLE } from './headings';
import { segmentText, type Token } from './segmentText';
import { splitEntries } from './splitEntries';

/** False for the purpose, such as "Sunscreen", that a Drug Facts box prints beside each active. */
function isActiveIngredient(entry: Token[]): boolean {
  return entry.some(({ kind, nextGap }) => kind === 'name' || nextGap.includes('%'));
}

function formatList({ title, tokens }: TokenList, index: number): string {
  const entries = splitEntries(tokens)
    .filter((entry) => title !== ACTIVE_TITLE || isActiveIngredient(entry))
    .map(formatEntry)
    .flatMap(splitRunOfNames);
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
