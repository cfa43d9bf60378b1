/** Maps a misspelt or abbreviated word to its standard spelling. */
type Corrections = ReadonlyMap<string, string>;

const SHORTHAND: Corrections = new Map(
  Object.entries({
    u: 'you',
    ur: 'your',
    r: 'are',
    n: 'and',
    nd: 'and',
    adn: 'and',
    teh: 'the',
    da: 'the',
    mi: 'my',
    ma: 'my',
    wat: 'what',
    wut: 'what',
    wot: 'what',
    wats: 'whats',
    hw: 'how',
    rly: 'really',
    v: 'very',
    abt: 'about',
    b4: 'before',
    wanna: 'want to',
    gonna: 'going to',
    gotta: 'have to',
    cannot: 'cant',
    cnt: 'cant',
    aint: 'isnt',
    nite: 'night',
    tonite: 'tonight',
    wk: 'week',
    wks: 'weeks',
    yr: 'year',
    yrs: 'years',
    mths: 'months',
    hrs: 'hours',
    mins: 'minutes',
    tounge: 'tongue',
    tung: 'tongue',
    throte: 'throat',
    feaver: 'fever',
    brethe: 'breathe',
    breth: 'breath',
    swolled: 'swelled',
    dizy: 'dizzy',
    itchey: 'itchy',
    kinda: 'quite',
    sorta: 'quite',
  }),
);

const CONTRACTIONS: readonly (readonly [RegExp, string])[] = [
  [/\bcan not\b/g, 'cant'],
  [/\bwill not\b/g, 'wont'],
  [/\b(do|does|did|is|are|was|has|have|could|would|should) not\b/g, '$1nt'],
  [/\bi am\b/g, 'im'],
  [/\bi have\b(?= been| had| got)/g, 'ive'],
  [/\bmy self\b/g, 'myself'],
];

const VOWELS = ['a', 'e', 'i', 'o', 'u'];
const MIN_LONG_WORD_LENGTH = 6;

/** Lists `word` with one letter transposed or doubled and, if it is long, omitted or its vowel changed. */
function listTypos(word: string): string[] {
  const typos: string[] = [];
  for (let index = 1; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const letter = word.charAt(index);
    const tail = word.slice(index + 1);
    typos.push(head + tail.charAt(0) + letter + tail.slice(1), head + letter + letter + tail);
    if (word.length < MIN_LONG_WORD_LENGTH) continue;
    typos.push(head + tail);
    if (VOWELS.includes(letter)) typos.push(...VOWELS.map((vowel) => head + vowel + tail));
  }
  return typos;
}

/**
 * Maps the typos of each of `keywords` to that keyword. `validWords` are typos that are English
 * words and so stay unchanged. Both lists are separated by white space.
 */
export function createCorrections(keywords: string, validWords: string): Corrections {
  const words = keywords.trim().split(/\s+/);
  const corrections = new Map(words.flatMap((word) => listTypos(word).map((typo) => [typo, word])));
  for (const word of [...words, ...validWords.trim().split(/\s+/)]) corrections.delete(word);
  return corrections;
}

/**
 * Returns `message` as lower-case ASCII words without apostrophes, separated by single spaces.
 * A sentence ends with the token "." or "?", and a clause with ",".
 */
export function normalizeMessage(message: string, corrections: Corrections): string {
  const text = message
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['`\u2018\u2019\u02bc\u00ad\u200b-\u200d\u0300-\u036f]/g, '')
    .replace(/\ba ?& ?e\b/g, 'ae')
    .replace(/[&+]/g, ' and ')
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/(\d)\.(?=\d)/g, '$1 ')
    .replace(/[.!?\n]+/g, (marks) => (marks.includes('?') ? ' ? ' : ' . '))
    .replace(/[,;:()\u2013\u2014]+/g, ' , ')
    .replace(/[^a-z0-9.,?]+/g, ' ')
    .trim()
    .split(' ')
    .map((word) => SHORTHAND.get(word) ?? corrections.get(word) ?? word)
    .join(' ');
  return CONTRACTIONS.reduce((result, [pattern, short]) => result.replace(pattern, short), text);
}
