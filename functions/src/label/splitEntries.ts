import { getLexicon } from './lexicon';
import type { Token } from './segmentText';

/** Recognition reads many commas as full stops. Between digits, both belong to a number. */
function followsSeparator(previous: Token, token: Token): boolean {
  const isInsideNumber = /\d$/.test(previous.text) && token.kind === 'number';
  if (isInsideNumber && /^[,.]$/.test(token.gap)) return false;
  return /[,.;:]/.test(token.gap);
}

function endsName({ kind, text }: Token): boolean {
  return kind === 'name' || getLexicon().finalWords.has(text);
}

function startsName({ kind, text }: Token): boolean {
  return kind === 'name' || getLexicon().initialWords.has(text);
}

/** True when the tokens from `index` to the next printed break are all whole names. */
function hasOnlyNamesUntilBreak(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'name') return false;
  const isLast = index === tokens.length - 1 || /[^ -]/.test(token.nextGap);
  return isLast || hasOnlyNamesUntilBreak(tokens, index + 1);
}

/** True when a comma was lost before `tokens[index]`. Most are lost at the end of a line. */
function followsLostSeparator(tokens: Token[], index: number): boolean {
  const token = tokens[index]!;
  const previous = tokens[index - 1]!;
  if (/[(/&+-]/.test(token.gap) || !endsName(previous)) return false;
  if (token.gap.includes('\n')) return startsName(token);
  return hasOnlyNamesUntilBreak(tokens, index);
}

/** True for a letter or two that a barcode, icon or bullet adds beside a whole name. */
function isStrayMark(tokens: Token[], index: number): boolean {
  const { kind, text, gap, nextGap } = tokens[index]!;
  if (kind === 'name' || text.length > 2 || /[-%]/.test(gap + nextGap)) return false;
  const startsLine = gap.includes('\n') && tokens[index + 1]?.kind === 'name';
  const isAlone = /[,.\n]/.test(gap) && /[,.\n]/.test(nextGap);
  return kind === 'unmatched' && (startsLine || isAlone);
}

function removeStrayMarks(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (isStrayMark(tokens, index)) return [];
    const followsMark = index > 0 && isStrayMark(tokens, index - 1);
    return followsMark ? { ...token, gap: tokens[index - 1]!.gap + token.gap } : token;
  });
}

/** Groups the tokens of a list into one entry per ingredient. */
export function splitEntries(listTokens: Token[]): Token[][] {
  const tokens = removeStrayMarks(listTokens);
  const entries: Token[][] = [];
  tokens.forEach((token, index) => {
    const startsEntry =
      index === 0 ||
      followsSeparator(tokens[index - 1]!, token) ||
      followsLostSeparator(tokens, index);
    if (startsEntry) entries.push([token]);
    else entries.at(-1)!.push(token);
  });
  return entries;
}
