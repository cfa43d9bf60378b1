import { DEFAULT_TITLE, LIST_TITLES } from './headings';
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

/** A span ends where its score falls this far below its peak: about a line of other text. */
const MAX_SCORE_DROP = 30;
/** A span with neither a heading nor the best score needs about six names to be a list. */
const MIN_INDEPENDENT_SCORE = 80;
/** Translations of the heading can stand between it and the list. */
const MAX_TOKENS_AFTER_HEADING = 8;

function findPositiveSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  let span: Span | undefined;
  let score = 0;
  tokens.forEach(({ kind, text }, index) => {
    score += SCORE_PER_CHARACTER[kind] * text.length;
    if (score <= 0 || (span && score < span.score - MAX_SCORE_DROP)) {
      span = undefined;
      score = 0;
    } else if (!span) {
      span = { start: index, end: index + 1, score };
      spans.push(span);
    } else if (score > span.score) {
      Object.assign(span, { end: index + 1, score });
    }
  });
  return spans;
}

function isHeading({ kind }: Token): boolean {
  return kind === 'listHeading' || kind === 'otherHeading';
}

/** Returns the title of the list heading that introduces the span, if there is one. */
function findTitle(tokens: Token[], { start }: Span): string | undefined {
  const precedingTokens = tokens.slice(Math.max(0, start - MAX_TOKENS_AFTER_HEADING), start);
  return LIST_TITLES.get(precedingTokens.findLast(isHeading)?.text ?? '');
}

/** Returns the tokens of `span`, with the unmatched text that shares its first and last lines. */
function sliceSpan(tokens: Token[], span: Span): Token[] {
  const continuesList = (token: Token | undefined, gap: string): boolean =>
    token !== undefined && !isHeading(token) && !/[.:\n]/.test(gap);
  let { start, end } = span;
  while (continuesList(tokens[start - 1], tokens[start]!.gap)) start--;
  while (continuesList(tokens[end], tokens[end - 1]!.nextGap)) end++;
  return tokens.slice(start, end);
}

/** Returns the parts of `tokens` that are ingredient lists, without headings, claims and codes. */
export function findLists(tokens: Token[]): TokenList[] {
  const spans = findPositiveSpans(tokens).filter(({ start, end }) =>
    tokens.slice(start, end).some(({ kind }) => kind === 'name'),
  );
  const minScore = Math.min(MIN_INDEPENDENT_SCORE, Math.max(...spans.map(({ score }) => score)));
  return spans.flatMap((span) => {
    const title = findTitle(tokens, span);
    if (title === undefined && span.score < minScore) return [];
    return { title: title ?? DEFAULT_TITLE, tokens: sliceSpan(tokens, span) };
  });
}
