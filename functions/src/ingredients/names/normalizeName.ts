/** A percentage or a range of them, as in "2%", "0,5 %", "<1%" and "10-25% w/w". */
export const PERCENTAGE =
  /[<>≤]?\s?(?<![\d.])(\d{0,3}[.,]?\d{1,3})(?:\s?-\s?[\d.,]{1,6})?\s?%(?:\s?w\/[wv])?/i;

/** Words that describe an ingredient's source or grade and are no part of its name. */
const QUALIFIERS =
  /\b(?:CERTIFIED|ORGANIC|PURE|RAW|(?:EXTRA )?VIRGIN|COLD[ -]PRESSED|UNREFINED|MICRONI[SZ]ED|(?:NON[ -])?NANO|ANHYDROUS|USP|NF|BP)\b/g;

/** Text copied from a Russian-language site mixes these Cyrillic letters into Latin names. */
const CYRILLIC_LOOKALIKES = 'АВЕКМНОРСТХ';
const LATIN_LOOKALIKES = 'ABEKMHOPCTX';

const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  [new RegExp(PERCENTAGE, 'gi'), ' '],
  [QUALIFIERS, ' '],
  [/[*†‡°^•"]|\(\s*[+-]?\s*\)/g, ' '],
  [/\bVIT\b\.? ?(?=[A-K]\d{0,2}\b)/g, 'VITAMIN '],
  [/SULPH/g, 'SULF'],
  [/LYSED\b/g, 'LYZED'],
  [/\bALUMINIUM\b/g, 'ALUMINUM'],
  [/\bC\.?[IL1]\.?[ -]?(?=\d{5}\b)/g, 'CI '],
  [/\bF?D ?& ?C\b|\bNO\b\.?(?= ?\d)|#|(?<=\d )(?:AL(?:UMINUM)? )?LAKE\b/g, ' '],
  [/\bC(\d{1,2})-C(?=\d)/g, 'C$1-'],
  [/\bHCI\b/g, 'HCL'],
  [/\s+/g, ' '],
  [/ ?([/-]) ?/g, '$1'],
  [/\b(PEG|PPG|POLYGLYCERYL|[A-Z]+(?:ETH|PEPTIDE|QUATERNIUM)) ?(?=\d)/g, '$1-'],
  [/^ ?(?:DL|D|L)[- ](?=[A-Z]{4})(?!.*\d)/, ''],
];

/** Returns `printedName` in upper case and INCI spelling, without accents, amounts or footnotes. */
export function normalizeName(printedName: string): string {
  const upperCaseName = printedName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replace(/[А-Я]/g, (letter) => LATIN_LOOKALIKES[CYRILLIC_LOOKALIKES.indexOf(letter)] ?? letter);
  return SPELLING_RULES.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    upperCaseName,
  ).trim();
}

/** Drops spaces and punctuation from `name`, but keeps numbers apart: PEG-1/25 is not PEG-12/5. */
export function createNameKey(name: string): string {
  return name.replace(/(?<=\d)[^\p{L}\d]+(?=\d)/gu, '_').replace(/[^\p{L}\d_]/gu, '');
}

/** Returns the runs of two or more letters in the upper-case `name`. */
export function listWords(name: string): string[] {
  return name.match(/\p{L}{2,}/gu) ?? [];
}
