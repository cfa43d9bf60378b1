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
  [/&#?\w{2,6};|["“”„«»_]/g, ' '],
  // A Markdown link keeps its text.
  [/\[([^[\]\n]{1,100})\]\(https?:[^\s()]{1,300}\)/g, '$1'],
  // A cross mark starts a claim: "❌ Parabens".
  [/[❌❎🚫⛔✖✗✘][^\n\p{Extended_Pictographic}✓]{0,80}/gu, '. '],
  // Any other emoji, arrow or keycap digit is a bullet.
  [
    /(?:\d\uFE0F?\u20E3|\p{Extended_Pictographic}|\p{Emoji_Modifier}|[→➔➜➤►▸★☆✦✧]|\uFE0F)+/gu,
    ' • ',
  ],
  [/[‘’`´]/g, "'"],
  [/[‐-―−]/g, '-'],
  [/\\/g, '/'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[^\S\n\t]+/g, ' '],
  [/ ?\n ?/g, '\n'],
  // A line such as "Glycerin - humectant" is one item, so its name cannot wrap.
  [/^(?:(?! - )[^,\n\t]){1,80}(?: - |\t)(?:(?! - )[^,\n\t]){1,80}$/gm, '$& •'],
  // The words that introduce a typed list.
  [/(?<=^\s?|\.\s)(?:(?:it|this) (?:contains|has)|contains)\b/gi, ' '],
  // Colour index numbers that share one prefix: "CI 77491, 77492".
  [/(?<=\bCI ?\d{5}(?:[,/]\s?\d{5}){0,20}[,/]\s?)\d{5}\b/gi, 'CI $&'],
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

const LINE_BREAK_IN_WORD = /(?<![\p{L}-])(\p{L}+)\n(?=(\p{L}+))/gu;

/** Removes a line break that splits a word with no hyphen, as in "Par" and "fum". */
function joinBrokenWord(match: string, start: string, end: string): string {
  const isOneWord =
    isSpelledCorrectly(`${start}${end}`.toUpperCase()) &&
    !isSpelledCorrectly(`${start} ${end}`.toUpperCase());
  return isOneWord ? start : match;
}

const CONCATENATED_WORDS = /(\p{Lu}?\p{Ll}{3,40})(?=(\p{Lu}\p{Ll}{2,40}))/gu;

/** Adds the space that copying from a web page can lose: "ParfumDirections". */
function separateWords(_match: string, first: string, second: string): string {
  const hasKnownWord = [first, second].some((word) => isSpelledCorrectly(word.toUpperCase()));
  return hasKnownWord ? `${first} ` : first;
}

const ITEM_NUMBER = /(?<=^|\s)(\d{1,3})[.)] ?(?=\p{L}|\d,\d-)/gu;
const FIRST_ITEM_NUMBER = /(?:^|:)\s?1[.)] ?\p{L}[^\n]{1,100} 2[.)]/mu;

/** Replaces the consecutive numbers of a list such as "1. Aqua 2. Blue 1 3. Urea" with bullets. */
function replaceItemNumbers(text: string): string {
  if (!FIRST_ITEM_NUMBER.test(text)) return text;
  let expectedNumber = 1;
  return text.replace(ITEM_NUMBER, (match, itemNumber: string) => {
    if (Number(itemNumber) !== expectedNumber) return match;
    expectedNumber++;
    return '• ';
  });
}

/** Gives pasted `text` plain punctuation and spacing, and rejoins words that a line break split. */
export function cleanText(text: string): string {
  const plainText = text
    .normalize('NFC')
    .replace(COMPATIBILITY_CHARACTERS, (run) => run.normalize('NFKC'));
  return CLEANING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceItemNumbers(plainText),
  )
    .replace(CONCATENATED_WORDS, separateWords)
    .replace(LINE_BREAK_IN_WORD, joinBrokenWord)
    .replace(WRAPPED_WORD, joinWrappedWord)
    .replace(/(?<=[\p{L}\d])-\n/gu, '-');
}
