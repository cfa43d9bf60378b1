/** Joins `items` as "a", "a and b" or "a, b and c". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Formats `count` with its noun, as in "1 day" and "3 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts Unicode code points, the unit of the note and chat limits, so most emoji count once. */
export function countCharacters(text: string): number {
  return [...text].length;
}
