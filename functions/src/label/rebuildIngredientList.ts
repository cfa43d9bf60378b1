import { findListSpans } from './findListSpans';
import { formatEntry } from './formatEntry';
import { segmentText } from './segmentText';
import { splitEntries } from './splitEntries';

/** Turns recognised `lines` into a corrected, comma-separated list, or '' when they hold none. */
export function rebuildIngredientList(lines: string[]): string {
  return findListSpans(segmentText(lines.join('\n')))
    .flatMap(splitEntries)
    .map(formatEntry)
    .join(', ');
}
