import type { Token } from './segmentText';

/** These are names, but far more often the start of a longer one, as in PPG-1 Trideceth-6. */
const NAME_PREFIX = /^(PEG|PPG|POLYGLYCERYL)-\d+$/;
const ABBREVIATION = /^(NO|SP|SSP|VAR|ST|EXT)$/i;
const MAX_SUBLIST_TOKEN_COUNT = 5;
const MIN_UNMATCHED_NAME_LENGTH = 9;
const MAX_STRAY_MARK_LENGTH = 3;

/** Splits `tokens` before each token for which `startsGroup` holds. */
function splitBefore(
  tokens: Token[],
  startsGroup: (token: Token, previous: Token, index: number) => boolean,
): Token[][] {
  const groups: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || startsGroup(token, tokens[index - 1]!, index)) groups.push([token]);
    else groups.at(-1)!.push(token);
  });
  return groups;
}

/** Recognition reads many commas as full stops. Between digits, both belong to a number. */
function followsSeparator({ kind, gap }: Token, previous: Token): boolean {
  if (kind === 'number' && /^[,.:]$/.test(gap) && /\d$/.test(previous.text)) return false;
  if (/^\.\s*$/.test(gap) && ABBREVIATION.test(previous.text)) return false;
  const followsPercentage = previous.kind === 'number' && /%[^(]*$/.test(gap);
  return followsPercentage || /[,.;:]/.test(gap);
}

/** True when `tokens[index]` continues a short list in parentheses: "(CI 77491, CI 77492)". */
function isInsideParentheses(tokens: Token[], index: number): boolean {
  if (/[()]/.test(tokens[index]!.gap)) return false;
  const tokensBefore = tokens.slice(Math.max(1, index - MAX_SUBLIST_TOKEN_COUNT), index);
  const tokensAfter = tokens.slice(index, index + MAX_SUBLIST_TOKEN_COUNT);
  const isOpened = /\([^)]*$/.test(tokensBefore.map(({ gap }) => gap).join(''));
  return isOpened && /^[^(]*\)/.test(tokensAfter.map(({ nextGap }) => nextGap).join(''));
}

function isWholeName({ kind, text }: Token): boolean {
  return kind === 'name' && !NAME_PREFIX.test(text);
}

/** A shorter span is more likely a misread first word, as in "enzy Alcohol". */
function isUnmatchedName({ kind, text }: Token): boolean {
  return kind === 'unmatched' && text.length >= MIN_UNMATCHED_NAME_LENGTH;
}

/** Splits `entry` where a comma was lost at the end of a line, where a bottle curves away. */
function splitAtLineEnds(entry: Token[]): Token[][] {
  return splitBefore(entry, (token, previous, index) => {
    if (!token.gap.includes('\n') || /[(/&+,.-]/.test(token.gap)) return false;
    const endsName = isWholeName(previous);
    const startsName = isWholeName(token);
    const isNameThenUnmatched = endsName && index === 1 && isUnmatchedName(token);
    const isUnmatchedThenName = isUnmatchedName(previous) && startsName;
    return (endsName && startsName) || isNameThenUnmatched || isUnmatchedThenName;
  });
}

/** True for the few letters that a barcode, icon or bullet adds to a line. */
function isStrayMark(tokens: Token[], index: number): boolean {
  const { kind, text, gap, nextGap } = tokens[index]!;
  const isFragment = kind === 'unmatched' && text.length <= MAX_STRAY_MARK_LENGTH;
  if (!isFragment || /[-%/&(]/.test(gap + nextGap) || nextGap === '') return false;
  const startsLine = index === 0 || gap.includes('\n');
  if (startsLine && tokens[index + 1]?.kind === 'name' && !nextGap.includes(',')) return true;
  const endsLineAfterComma = gap.includes(',') && nextGap.includes('\n');
  return text.length === 1 && (endsLineAfterComma || (startsLine && /^[^,.]* /.test(nextGap)));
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
  const printedEntries = splitBefore(
    tokens,
    (token, previous, index) =>
      followsSeparator(token, previous) && !isInsideParentheses(tokens, index),
  );
  return printedEntries.flatMap(splitAtLineEnds);
}
