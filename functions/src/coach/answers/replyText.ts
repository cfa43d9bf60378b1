export const MAX_WORD_COUNT = 90;

const STEM_LENGTH = 5;
const MAX_REPEATED_SHARE = 0.6;

export function countWords(text: string): number {
  return text.split(/\s+/).filter((word) => word !== '').length;
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?])\s+(?=[A-Z])/).filter((sentence) => sentence !== '');
}

function listContentStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]{4,}/g) ?? []).map((word) => word.slice(0, STEM_LENGTH));
}

/** Removes each sentence of `text` whose words mostly appear in `earlierText`. */
export function removeRepeatedSentences(text: string, earlierText: string): string {
  const earlierStems = new Set(listContentStems(earlierText));
  return splitSentences(text)
    .filter((sentence) => {
      const stems = listContentStems(sentence);
      const repeatedCount = stems.filter((stem) => earlierStems.has(stem)).length;
      return repeatedCount <= stems.length * MAX_REPEATED_SHARE;
    })
    .join(' ');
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
