import { isSpelledCorrectly } from '../names/spelling';

/** Ligatures, full-width and styled letters, and the ellipsis. Each has a plain equivalent. */
const COMPATIBILITY_CHARACTERS = /[\u2026\uFB00-\uFB06\uFF01-\uFF5E\u{1D400}-\u{1D7FF}]+/gu;

const CLEANING_RULES: readonly (readonly [RegExp, string])[] = [
  // Trade marks, footnote digits, invisible characters and soft hyphens.
  [/[¬™®©¹²³⁰-⁾\u200B-\u200D\u2060\uFEFF]|\u00AD\r?\n?/g, ''],
  [/\r\n?|[\u2028\u2029\v\f]|<br ?\/?>|<\/(?:p|li|div)>|\\n(?=[A-Z\\])/g, '\n'],
  // HTML tags, and formula codes such as <ILN43311>.
  [/<\/?[a-z][^<>\n]{0,40}>/gi, ' '],
  [/&amp;/gi, '&'],
  [/&#?\w{2,6};|["“”„«»]|__/g, ' '],
  [/[‘’`´]/g, "'"],
  [/[‐-―−]/g, '-'],
  [/\\/g, '/'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[^\S\n\t]+/g, ' '],
  [/ ?\n ?/g, '\n'],
  // A line such as "Glycerin - humectant" is one item, so its name cannot wrap.
  [/^(?:(?! - )[^,\n]){1,80} - (?:(?! - )[^,\n]){1,80}$/gm, '$& •'],
  // The number or dash that starts a list item.
  [/^(?:\d{1,3}[.)]?\t|\d{1,3}[.)] |[-*+>] |-(?=\p{L}))(?=\S)/gmu, '• '],
];

const WRAPPED_WORD = /(?<!\p{L})(\p{L}+)-[\n ](?!(?:and|or)\b)(\p{L}+)/gu;

function joinWrappedWord(_match: string, start: string, end: string): string {
  const isCompound =
    !isSpelledCorrectly(`${start}${end}`.toUpperCase()) &&
    isSpelledCorrectly(`${start} ${end}`.toUpperCase());
  return isCompound || /^free$/i.test(end) ? `${start}-${end}` : `${start}${end}`;
}

/** Gives pasted `text` plain punctuation and spacing, and rejoins words that a line break split. */
export function cleanText(text: string): string {
  const plainText = text
    .normalize('NFC')
    .replace(COMPATIBILITY_CHARACTERS, (run) => run.normalize('NFKC'));
  return CLEANING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  )
    .replace(WRAPPED_WORD, joinWrappedWord)
    .replace(/(?<=[\p{L}\d])-\n/gu, '-');
}
