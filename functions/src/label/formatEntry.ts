import type { Token } from './segmentText';

/** Abbreviations with a vowel. A word without one, such as BHT, needs no entry. */
const ABBREVIATION_PATTERN =
  /^([^AEIOUY]+|PEG|CI|[HE]?EDTA|[ABP]HA|PCA|[MD]EA|MIPA|[VM]A|AP|AS|EO[PS]?|SE|AMP|[DR]NA)$/;

/** A shorter token that touches another is more likely a part of one word, unless it is listed. */
const MIN_SEPARATE_WORD_LENGTH = 6;
const SHORT_SEPARATE_WORD = /^(OIL|WAX|GUM|ACID|SEED|LEAF|ROOT|PEEL|FRUIT|JUICE)$/;

function toTitleCase(text: string): string {
  return text
    .toUpperCase()
    .replace(/[A-Z]+/g, (word) =>
      ABBREVIATION_PATTERN.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
    );
}

function isWordPart({ kind, text }: Token): boolean {
  if (kind === 'name' || SHORT_SEPARATE_WORD.test(text)) return false;
  return kind === 'number' || text.length < MIN_SEPARATE_WORD_LENGTH;
}

function formatGap(previous: Token, token: Token): string {
  if (token.gap === '') return isWordPart(previous) || isWordPart(token) ? '' : ' ';
  const wrapsUnmatchedWord =
    /-\s*\n/.test(token.gap) && [previous.kind, token.kind].includes('unmatched');
  if (wrapsUnmatchedWord) return '';
  return token.gap.replace(/[^()/&%+',.-]+/g, ' ').replace(/ ?- ?/, '-');
}

/** Closes an unclosed parenthesis and removes an unopened one, so that neither joins entries. */
function balanceParentheses(text: string): string {
  let depth = 0;
  const withoutUnopened = text.replace(/[()]/g, (parenthesis) => {
    if (parenthesis === ')' && depth === 0) return ' ';
    depth += parenthesis === '(' ? 1 : -1;
    return parenthesis;
  });
  return withoutUnopened + ')'.repeat(depth);
}

/** Returns the text of one ingredient, in title case and with regular spacing. */
export function formatEntry(tokens: Token[]): string {
  const opening = /\([^,.;:]*$/.test(tokens[0]!.gap) ? '(' : '';
  const closing = tokens.at(-1)!.nextGap.includes('%') ? '%' : '';
  const body = tokens
    .map((token, index) => (index === 0 ? '' : formatGap(tokens[index - 1]!, token)) + token.text)
    .join('');
  const spacedText = balanceParentheses(opening + body + closing)
    .replace(/\s*\(\s*/g, ' (')
    .replace(/\s*\)\s*(?=\w)/g, ') ')
    .replace(/\s+/g, ' ');
  return toTitleCase(spacedText.trim());
}
