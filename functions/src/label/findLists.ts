import { DEFAULT_TITLE, LIST_TITLES, OPTIONAL_TITLE } from './headings';
import type { Token } from './segmentText';

export interface TokenList {
  /** One of the values of LIST_TITLES. */
  title: string;
  tokens: Token[];
}

/** A range of tokens in which ingredient names outweigh other text. `end` is exclusive. */
interface Span {
  start: number;
  end: number;
  score: number;
}

const SCORE_PER_CHARACTER: Record<Token['kind'], number> = {
  name: 1,
  word: 0.5,
  number: -0.3,
  unmatched: -0.7,
  listHeading: -Infinity,
  otherHeading: -Infinity,
};

/** Prose matches many shorter vocabulary words by chance, so of those only these count. */
const MIN_SCORED_WORD_LENGTH = 5;
const SHORT_SCORED_WORD = /^(OIL|WAX|GUM|ACID|SEED|LEAF|ROOT|PEEL|CI|PEG)$/;

/** A span ends where its score falls this far below its peak: about a line of other text. */
const MAX_SCORE_DROP = 30;
/** A span with neither a heading nor the best score needs about six names to be a list. */
const MIN_INDEPENDENT_SCORE = 80;
/** Translations of the heading can stand between it and the list. */
const MAX_TOKENS_AFTER_HEADING = 8;

function getScore({ kind, text }: Token): number {
  const isChanceWord =
    kind === 'word' && text.length < MIN_SCORED_WORD_LENGTH && !SHORT_SCORED_WORD.test(text);
  return isChanceWord ? 0 : SCORE_PER_CHARACTER[kind] * text.length;
}

function findPositiveSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  let span: Span | undefined;
  let score = 0;
  tokens.forEach((token, index) => {
    score += getScore(token);
    if (score <= 0 || (span && score < span.score - MAX_SCORE_DROP)) {
      span = undefined;
      score = 0;
    } else if (!span) {
      span = { start: index, end: index + 1, score };
      spans.push(span);
    } else if (score > span.score) {
      span.end = index + 1;
      span.score = score;
    }
  });
  return spans;
}

function isHeading({ kind }: Token): boolean {
  return kind === 'listHeading' || kind === 'otherHeading';
}

/** Returns the nearest heading among the few tokens before `span`. */
function findHeading(tokens: Token[], { start }: Span): Token | undefined {
  return tokens.slice(Math.max(0, start - MAX_TOKENS_AFTER_HEADING), start).findLast(isHeading);
}

/** True after a full stop, a colon or a line break that no comma or hyphen precedes. */
function canStartList({ gap }: Token): boolean {
  return /[.:]|^[^,-]*\n/.test(gap);
}

/** True after a full stop, a colon or a line break that no hyphen precedes. */
function followsListEnd({ kind, gap }: Token): boolean {
  const isDecimalFraction = kind === 'number' && gap === '.';
  return !isDecimalFraction && /[.:]|^[^-]*\n/.test(gap);
}

/** Returns the tokens of `span`, with the unmatched names that adjoin it. */
function sliceSpan(tokens: Token[], span: Span): Token[] {
  const isText = (token: Token | undefined): boolean => token !== undefined && !isHeading(token);
  let { start, end } = span;
  while (isText(tokens[start - 1]) && !canStartList(tokens[start]!)) start--;
  while (isText(tokens[end]) && !followsListEnd(tokens[end]!)) end++;
  const listTokens = tokens.slice(start, end);
  // Text that ends in a colon before the first name is a heading in another language.
  const firstNameIndex = listTokens.findIndex(({ kind }) => kind === 'name');
  const colonIndex = listTokens
    .slice(0, firstNameIndex + 1)
    .findLastIndex(({ gap }) => gap.includes(':'));
  return listTokens.slice(Math.max(colonIndex, 0));
}

/** Returns the parts of `tokens` that are ingredient lists, without headings, claims and codes. */
export function findLists(tokens: Token[]): TokenList[] {
  const candidates = findPositiveSpans(tokens)
    .filter(({ start, end }) => tokens.slice(start, end).some(({ kind }) => kind === 'name'))
    .map((span) => {
      const heading = findHeading(tokens, span);
      const title = heading && LIST_TITLES.get(heading.text);
      const canBeMainList = heading?.kind !== 'otherHeading' && title !== OPTIONAL_TITLE;
      return { span, title, canBeMainList };
    });
  const [mainList] = candidates
    .filter(({ canBeMainList }) => canBeMainList)
    .sort((a, b) => b.span.score - a.span.score);
  const lists = candidates
    .filter(
      ({ span, title }) => title || span === mainList?.span || span.score >= MIN_INDEPENDENT_SCORE,
    )
    .map(({ span, title = DEFAULT_TITLE }) => ({ title, tokens: sliceSpan(tokens, span) }));
  // Two spans that an unmatched name divides extend to the same list.
  return lists.filter((list, index) => list.tokens.at(-1) !== lists[index - 1]?.tokens.at(-1));
}
