import type { Token } from './segmentText';

/** Recognition reads many commas as full stops. Between digits, both belong to a number. */
function followsSeparator(previous: Token, { kind, gap }: Token): boolean {
  const isInsideNumber = /\d$/.test(previous.text) && kind === 'number' && /^[,.]$/.test(gap);
  const followsAbbreviation = previous.text.toUpperCase() === 'NO' && kind === 'number';
  const followsPercentage = previous.kind === 'number' && gap.includes('%') && !gap.includes('(');
  return followsPercentage || (/[,.;:]/.test(gap) && !isInsideNumber && !followsAbbreviation);
}

/** True for a letter or two that a barcode, icon or bullet adds beside a whole name. */
function isStrayMark(tokens: Token[], index: number): boolean {
  const { kind, text, gap, nextGap } = tokens[index]!;
  if (kind === 'name' || text.length > 2 || /[-%]/.test(gap + nextGap)) return false;
  const followsSeparatorOrStart = index === 0 || /[,.\n]/.test(gap);
  const isAlone = followsSeparatorOrStart && /[,.\n]/.test(nextGap);
  const precedesName = followsSeparatorOrStart && tokens[index + 1]?.kind === 'name';
  if (kind === 'unmatched') return isAlone || precedesName;
  return isAlone && /[,.]/.test(gap) && /[,.] |\n/.test(nextGap) && kind === 'number';
}

function removeStrayMarks(tokens: Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (isStrayMark(tokens, index)) return [];
    const followsMark = index > 0 && isStrayMark(tokens, index - 1);
    return followsMark ? { ...token, gap: tokens[index - 1]!.gap + token.gap } : token;
  });
}

/** Groups the tokens of a list at its printed separators. */
export function splitEntries(listTokens: Token[]): Token[][] {
  const tokens = removeStrayMarks(listTokens);
  const entries: Token[][] = [];
  tokens.forEach((token, index) => {
    if (index === 0 || followsSeparator(tokens[index - 1]!, token)) entries.push([token]);
    else entries.at(-1)!.push(token);
  });
  return entries;
}
