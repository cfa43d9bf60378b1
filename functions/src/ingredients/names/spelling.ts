import { distance } from 'fastest-levenshtein';

import { listVocabularyWords } from '../vocabulary';
import { listWords } from './normalizeName';

const MIN_CORRECTED_LENGTH = 5;
/** A shorter word must keep its first letter, or "later" would become "water". */
const MIN_LENGTH_FOR_FIRST_LETTER_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
const MAX_CACHE_SIZE = 5000;

/** The rank of each vocabulary word. Words of frequent names have the lowest. */
const WORD_RANKS = new Map(listVocabularyWords().map((word, rank) => [word, rank]));

/** Prefixes that make a different chemical: METHYL is not a misspelling of ETHYL. */
const CHEMICAL_PREFIX =
  /^(?:MONO|DI|TRI|TETRA|PENTA|HEXA|HEPTA|OCTA|NONA|DECA|ISO|BIS|POLY|M(?=ETH))+/;

/** Returns the keys under which `word` is indexed. A candidate shares at least one with it. */
function listIndexKeys(word: string): string[] {
  return [`${word.slice(0, 2)}-`, `-${word.slice(-3)}`];
}

const WORDS_BY_INDEX_KEY = new Map<string, string[]>();
for (const word of WORD_RANKS.keys()) {
  for (const indexKey of listIndexKeys(word)) {
    if (!WORDS_BY_INDEX_KEY.has(indexKey)) WORDS_BY_INDEX_KEY.set(indexKey, []);
    WORDS_BY_INDEX_KEY.get(indexKey)?.push(word);
  }
}

/** Gives one key to spellings that typists and text recognition confuse: Y, I, L and 1; O and 0. */
function createLookalikeKey(word: string): string {
  return word.replace(/[YL1]/g, 'I').replace(/0/g, 'O');
}

/** Reversed, so that the most frequent word keeps a shared key. */
const WORDS_BY_LOOKALIKE_KEY = new Map(
  [...WORD_RANKS.keys()].reverse().map((word) => [createLookalikeKey(word), word]),
);

const correctionCache = new Map<string, string>();

/** True when every word of the normalised `name` is in the vocabulary. */
export function isSpelledCorrectly(name: string): boolean {
  return listWords(name).every((word) => WORD_RANKS.has(word));
}

/** Returns `word` with each adjacent pair of letters swapped. */
function listLetterSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}

function isPlausibleCorrection(word: string, candidate: string): boolean {
  if (word.length < MIN_LENGTH_FOR_FIRST_LETTER_EDIT && word[0] !== candidate[0]) return false;
  return word.replace(CHEMICAL_PREFIX, '') !== candidate.replace(CHEMICAL_PREFIX, '');
}

function findNearestWord(word: string): string {
  const lookalikeWord = WORDS_BY_LOOKALIKE_KEY.get(createLookalikeKey(word));
  if (lookalikeWord) return lookalikeWord;
  const swappedWord = listLetterSwaps(word).find((swap) => WORD_RANKS.has(swap));
  if (swappedWord) return swappedWord;
  if (word.length < MIN_CORRECTED_LENGTH || /\d/.test(word)) return word;

  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const [nearest] = listIndexKeys(word)
    .flatMap((indexKey) => WORDS_BY_INDEX_KEY.get(indexKey) ?? [])
    .filter((candidate) => Math.abs(candidate.length - word.length) <= maxDistance)
    .map((candidate) => ({ candidate, editCount: distance(word, candidate) }))
    .filter(
      ({ candidate, editCount }) =>
        editCount <= maxDistance && isPlausibleCorrection(word, candidate),
    )
    .sort(
      (first, second) =>
        first.editCount - second.editCount ||
        (WORD_RANKS.get(first.candidate) ?? 0) - (WORD_RANKS.get(second.candidate) ?? 0),
    );
  return nearest?.candidate ?? word;
}

function correctWord(word: string): string {
  if (WORD_RANKS.has(word)) return word;
  if (correctionCache.size >= MAX_CACHE_SIZE) correctionCache.clear();
  const correction = correctionCache.get(word) ?? findNearestWord(word);
  correctionCache.set(word, correction);
  return correction;
}

/**
 * Replaces each misspelt word of the normalised `name` with the nearest vocabulary word. Numbers
 * and words that are in the vocabulary never change, so a valid name does not become another.
 */
export function correctSpelling(name: string): string {
  return name.replace(/\p{L}(?:[01]{0,2}\p{L}){3,39}/gu, correctWord);
}
