/**
 * Comma-separated phrases that match whole words of a normalised message. Within a phrase, `*`
 * matches any word ending, a lone `~` matches up to three words of the same clause, and other
 * regular expression syntax keeps its meaning. A line break counts as one space. A space after `|`, or
 * after an optional group that ends in a space, is ignored.
 */
export type PhraseList = string;

/** Returns the regular expression source of a group that matches any phrase of `phraseList`. */
export function toPatternSource(phraseList: PhraseList): string {
  const alternatives = phraseList
    .split(/,(?!\d)/)
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .filter((phrase) => phrase !== '')
    .map((phrase) =>
      phrase
        .replace(/\((?!\?)/g, '(?:')
        .replace(/(\|| \)\?| \)\{\d,\d\}) /g, '$1')
        .replace(/\*/g, '[a-z]*')
        .replace(/ ~ /g, ' (?:[a-z0-9]+ ){0,3}'),
    );
  return `(?:${alternatives.join('|')})`;
}

export function compilePhrases(phraseList: PhraseList, flags = ''): RegExp {
  // V8 compiles a closing lookahead in half the time of a closing \b.
  return new RegExp(`\\b${toPatternSource(phraseList)}(?!\\w)`, flags);
}
