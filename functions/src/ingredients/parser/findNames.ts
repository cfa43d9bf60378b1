import { identifyName, type NameMatch } from '../names/identifyName';
import { hasLinkingWord, isForeignWord } from './prose';
import { REMARK } from './splitSegments';

/** What lies between two words. Only a `space` or a `slash` usually lies inside a name. */
export type Gap = 'space' | 'slash' | 'spacedSlash' | 'break';

export interface Span {
  text: string;
  startIndex: number;
  endIndex: number;
  gapBefore: Gap;
  match?: NameMatch;
}

interface Word extends Span {
  isLinking: boolean;
  isForeign: boolean;
}

/** A word with the remarks and the percentage that follow it, or a percentage and its word. */
const AMOUNT = String.raw`[<>≤]?[\d.,-]{1,9}\s?%(?:\s?w/[wv])?`;
const WORD = new RegExp(
  String.raw`(?:(?<=^\s*|\n)${AMOUNT}\s?)?(?:${REMARK}|[^\s/()])+(?:\s?${REMARK}|[ ]${AMOUNT})*`,
  'gi',
);
const CONJUNCTION = /^(?:and|&|\*+)$/i;

const MAX_NAME_WORD_COUNT = 10;
/** A stray space leaves two such words in a name: "Pheno xyethanol". */
const MAX_FOREIGN_WORD_COUNT = 2;
const UNKNOWN_WORD_COST = 3;
/** More than a table name costs, so two names on two lines stay two names. */
const BREAK_INSIDE_NAME_COST = 1.1;
/** Names that start longer names more often than they stand alone: "PEG-8 Dimethicone". */
const NAME_PREFIX = /^(?:PEG|PPG)-\d+$/;
const NAME_PREFIX_COST = 1.5;
const COSTS_BY_SOURCE = {
  table: 1,
  latinName: 1.2,
  englishName: 1.2,
  correction: 1.8,
  plantOnly: 2.5,
};
/** Families whose names join other names with slashes: "Lactobacillus/Rice Ferment". */
const COMPOSITE_ROLES = new Set(['polymer', 'silicone', 'ferment']);
const MAX_SHORT_COMPOSITE_SPACE_COUNT = 2;

function classifyGap(gapText: string, previousWord: string, isLineList: boolean): Gap {
  if (gapText.includes('/')) return /^\s\/\s$/.test(gapText) ? 'spacedSlash' : 'slash';
  // A bare number at the end of a line is an amount in a table row.
  const isLineEnd = gapText.includes('\n') && (isLineList || !/\p{L}/u.test(previousWord));
  return isLineEnd || /%\)?$/.test(previousWord) ? 'break' : 'space';
}

function splitIntoWords(text: string, isLineList: boolean): Word[] {
  const words: Word[] = [];
  let isAfterConjunction = false;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (CONJUNCTION.test(word)) {
      isAfterConjunction = true;
      continue;
    }
    const previous = words.at(-1);
    const gapBefore =
      previous && !isAfterConjunction
        ? classifyGap(text.slice(previous.endIndex, index), previous.text, isLineList)
        : 'break';
    words.push({
      text: word,
      startIndex: index,
      endIndex: index + word.length,
      gapBefore,
      isLinking: hasLinkingWord(word),
      isForeign: isForeignWord(word),
    });
    isAfterConjunction = false;
  }
  return words;
}

export function isFirmGap(gap: Gap): boolean {
  return gap === 'break' || gap === 'spacedSlash';
}

/** Returns one span from the start of `first` to the end of `last`, with no match. */
export function joinSpans(text: string, first: Span, last: Span): Span {
  const { startIndex, gapBefore } = first;
  const { endIndex } = last;
  return { text: text.slice(startIndex, endIndex), startIndex, endIndex, gapBefore };
}

/** A family pattern also matches several names run together, so it costs more than they do. */
function getFamilyCost(match: NameMatch, gaps: Gap[], gapAfter: Gap): number {
  const [gapBefore = 'break', ...innerGaps] = gaps;
  const wordCount = gaps.length;
  if (innerGaps.some(isFirmGap)) return wordCount * UNKNOWN_WORD_COST - 1;
  if (!isFirmGap(gapBefore) || !isFirmGap(gapAfter)) return wordCount + 0.5;
  const isComposite = innerGaps.includes('slash') && COMPOSITE_ROLES.has(match.ingredient.role);
  const spaceCount = innerGaps.filter((gap) => gap === 'space').length;
  // A short composite costs less than two table names: "Lactobacillus/Rice Ferment".
  if (isComposite && spaceCount <= MAX_SHORT_COMPOSITE_SPACE_COUNT) return 1.5;
  // Any other costs more than a table name for each word, unless it starts with a prefix.
  const hasPrefix = NAME_PREFIX.test(match.ingredient.inciName.split(' ')[0] ?? '');
  return Math.max(2.1, spaceCount + (hasPrefix ? -0.4 : 1.1));
}

/** `gaps` holds the gap before each word of the name. */
function getNameCost(match: NameMatch, gaps: Gap[], gapAfter: Gap): number {
  const isPrefix = gapAfter === 'space' && NAME_PREFIX.test(match.ingredient.inciName);
  const prefixCost = isPrefix ? NAME_PREFIX_COST : 0;
  if (match.source === 'chemicalFamily') return getFamilyCost(match, gaps, gapAfter) + prefixCost;
  const breakCount = gaps.slice(1).filter((gap) => gap === 'break').length;
  return COSTS_BY_SOURCE[match.source] + breakCount * BREAK_INSIDE_NAME_COST + prefixCost;
}

interface Reading {
  cost: number;
  span: Span;
  /** The index of the first word after `span`. */
  nextIndex: number;
}

/** Lists a reading for each name that starts at word `startIndex`, without the rest's cost. */
function listNameReadings(text: string, words: Word[], startIndex: number): Reading[] {
  const readings: Reading[] = [];
  const nameWords: Word[] = [];
  for (const word of words.slice(startIndex, startIndex + MAX_NAME_WORD_COUNT)) {
    nameWords.push(word);
    const foreignWordCount = nameWords.filter(({ isForeign }) => isForeign).length;
    if (word.isLinking || foreignWordCount > MAX_FOREIGN_WORD_COUNT) break;
    const span = joinSpans(text, nameWords[0] ?? word, word);
    const match = identifyName(span.text);
    if (!match) continue;
    const nextIndex = startIndex + nameWords.length;
    const gaps = nameWords.map(({ gapBefore }) => gapBefore);
    const cost = getNameCost(match, gaps, words[nextIndex]?.gapBefore ?? 'break');
    readings.push({ cost, span: { ...span, match }, nextIndex });
  }
  return readings;
}

/**
 * Covers a segment that is not one name with the cheapest sequence of names and unknown words.
 * A name has at most MAX_NAME_WORD_COUNT words, so the work is linear in the length of `text`.
 */
export function findNames(text: string, isLineList: boolean): Span[] {
  const words = splitIntoWords(text, isLineList);
  const bestReadings = new Map<number, Reading>();
  for (const [index, word] of [...words.entries()].reverse()) {
    const unknownWord = { cost: UNKNOWN_WORD_COST, span: word, nextIndex: index + 1 };
    const readings = [...listNameReadings(text, words, index), unknownWord].map((reading) => ({
      ...reading,
      cost: reading.cost + (bestReadings.get(reading.nextIndex)?.cost ?? 0),
    }));
    bestReadings.set(
      index,
      readings.reduce((best, next) => (next.cost < best.cost ? next : best)),
    );
  }

  const spans: Span[] = [];
  for (let reading = bestReadings.get(0); reading; reading = bestReadings.get(reading.nextIndex)) {
    spans.push(reading.span);
  }
  return spans;
}
