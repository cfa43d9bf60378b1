export const MAX_WORD_COUNT = 90;

export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => word !== '').length;
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?])\s+(?=[A-Z])/).filter((sentence) => sentence !== '');
}

/**
 * Joins `opening`, `body` and `closing` as paragraphs within `MAX_WORD_COUNT`. Sentences of `body` are left out,
 * last first, when the reply would be longer.
 */
export function fitReply(opening: string, body: string, closing: string): string {
  const sentences = splitSentences(body);
  while (
    sentences.length > 0 &&
    countWords([opening, ...sentences, closing].join(' ')) > MAX_WORD_COUNT
  ) {
    sentences.pop();
  }
  return [opening, sentences.join(' '), closing]
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}
