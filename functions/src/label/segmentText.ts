import { findMatches, type Match } from './findMatches';
import type { LexiconEntry } from './lexicon';

export interface Token {
  kind: LexiconEntry['kind'] | 'number' | 'unmatched';
  /** The corrected upper-case spelling of a name or word; otherwise the text as recognised. */
  text: string;
  /** The spaces, line breaks and punctuation between the previous token and this one. */
  gap: string;
  /** The spaces, line breaks and punctuation between this token and the next one. */
  nextGap: string;
}

/** The letters and digits of a text. `gaps[index]` precedes `characters[index]`. */
interface CharacterStream {
  characters: string;
  gaps: string[];
}

/** The last token of the cheapest segmentation of a prefix of the stream. */
interface Step {
  start: number;
  totalCost: number;
  kind: Token['kind'];
  spelling?: string;
}

// Costs are in the unit of editCosts.ts. A token costs less than an edit, so that a valid name
// made of exact words is never corrected into a similar known name.
const TOKEN_COST = 0.2;
const RARITY_COST = 0.1;
const MISSING_SPACE_COST = 0.8;
const MISSING_SEPARATOR_COST = 0.5;
/** Prefers a correction that gives a known name to one that gives only a known word. */
const LONE_WORD_COST = 0.3;
const EXTRA_SPACE_COST = 0.5;
const EXTRA_FULL_STOP_COST = 0.15;
const EXTRA_PUNCTUATION_COST = 1.2;
const UNMATCHED_COST = 0.5;
const UNMATCHED_CHARACTER_COST = 0.32;

/** Endings that tell related chemicals apart: vanillic acid is not vanillin. */
const CHEMICAL_SUFFIX = /(?:IC|YL|OL|IN|ASE|OSE|ANE|ENE|INE|IDE|IDO|ATE|ITE)$/;

const MAX_EDIT_COST = 4;
const MAX_UNMATCHED_LENGTH = 40;

function toCharacterStream(text: string): CharacterStream {
  const gaps = text.split(/[A-Za-z0-9]/);
  return { characters: text.replace(/[^A-Za-z0-9]/g, ''), gaps };
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Prices the spaces and punctuation that the text has inside `match` and its entry lacks. */
function getInnerGapCost({ gaps }: CharacterStream, start: number, match: Match): number {
  const innerGaps = gaps
    .slice(start + 1, match.end)
    .join('')
    .replace(/-?\n/g, '');
  if (innerGaps === '') return 0;
  const countExtra = (pattern: RegExp): number =>
    Math.max(0, countMatches(innerGaps, pattern) - countMatches(match.entry.spelling, pattern));
  return (
    EXTRA_SPACE_COST * countExtra(/[ -]+/g) +
    EXTRA_FULL_STOP_COST * countExtra(/\./g) +
    EXTRA_PUNCTUATION_COST * countExtra(/[,;:()/]/g)
  );
}

function hasGapAt({ characters, gaps }: CharacterStream, index: number): boolean {
  return index === 0 || index === characters.length || gaps[index] !== '';
}

function hasSeparatorAt({ characters, gaps }: CharacterStream, index: number): boolean {
  return index === 0 || index === characters.length || /[^ -]/.test(gaps[index]!);
}

/** True when `match` changes the ending that makes the text a different chemical. */
function changesEnding(stream: CharacterStream, start: number, { entry, end }: Match): boolean {
  const text = stream.characters.slice(start, end).toUpperCase();
  // The text may continue as a derivative: lactosamine is not lactose and an amine.
  if (!hasGapAt(stream, end)) return entry.kind === 'name' && text.at(-1) !== entry.spelling.at(-1);
  const [suffix, entrySuffix] = [text, entry.spelling].map(
    (word) => CHEMICAL_SUFFIX.exec(word)?.[0],
  );
  if (!suffix || !entrySuffix) return false;
  // A lost last letter leaves the start of the entry's own suffix.
  return !entrySuffix.startsWith(suffix);
}

/**
 * Prices the edits of `match`. A part of a longer word is never corrected, and a name that is not
 * between separators may be a part of a longer name.
 */
function getCorrectionCost(stream: CharacterStream, start: number, match: Match): number {
  const { entry, end, editCost } = match;
  if (editCost === 0) return 0;
  if (changesEnding(stream, start, match)) return Infinity;
  if (entry.kind === 'name') {
    const openEndCount = [start, end].filter((index) => !hasSeparatorAt(stream, index)).length;
    return editCost + MISSING_SEPARATOR_COST * openEndCount;
  }
  const isWholeWord = hasGapAt(stream, start) && hasGapAt(stream, end);
  return isWholeWord || entry.kind === 'listHeading' ? editCost + LONE_WORD_COST : Infinity;
}

/** Prices a token boundary before `index`. A number is never split. */
function getBoundaryCost(stream: CharacterStream, index: number): number {
  if (hasGapAt(stream, index)) return 0;
  const digitCount = countMatches(stream.characters.slice(index - 1, index + 1), /\d/g);
  if (digitCount === 2) return Infinity;
  return digitCount === 1 ? 0 : MISSING_SPACE_COST;
}

/** Finds the cheapest segmentation by dynamic programming. `steps[end]` ends at index `end`. */
function findCheapestSteps(stream: CharacterStream): Step[] {
  const upperCase = stream.characters.toUpperCase();
  const steps: Step[] = [{ start: 0, totalCost: 0, kind: 'unmatched' }];

  for (let start = 0; start < upperCase.length; start++) {
    const baseCost = (steps[start]?.totalCost ?? Infinity) + getBoundaryCost(stream, start);
    if (baseCost === Infinity) continue;
    const offerStep = (end: number, cost: number, kind: Token['kind'], spelling?: string): void => {
      const totalCost = baseCost + cost;
      if (totalCost < (steps[end]?.totalCost ?? Infinity)) {
        steps[end] = { start, totalCost, kind, spelling };
      }
    };

    // Approximate search is costly, and a misspelt name rarely starts in the middle of a word.
    const mayStartName = hasGapAt(stream, start) || steps[start]!.kind === 'name';
    for (const match of findMatches(upperCase, start, mayStartName ? MAX_EDIT_COST : 0)) {
      const { kind, spelling, rarity } = match.entry;
      const gapCost = getInnerGapCost(stream, start, match);
      const cost =
        TOKEN_COST + RARITY_COST * rarity + getCorrectionCost(stream, start, match) + gapCost;
      offerStep(match.end, cost, kind, spelling);
    }

    const isNumber = /\d/.test(upperCase[start]!);
    for (let end = start + 1; end <= upperCase.length; end++) {
      if (/\d/.test(upperCase[end - 1]!) !== isNumber) break;
      if (isNumber) offerStep(end, TOKEN_COST, 'number');
      else offerStep(end, UNMATCHED_COST + UNMATCHED_CHARACTER_COST * (end - start), 'unmatched');
      if (stream.gaps[end] !== '' || (!isNumber && end - start === MAX_UNMATCHED_LENGTH)) break;
    }
  }
  return steps;
}

/** Restores the prefix and digits of colour index numbers, such as "Cl 7789l" and "C177891". */
function repairColorIndexes(text: string): string {
  return text.replace(
    /(?:[C(][Il1]{1,2}|\b[CIl])\s?(\d[\dOIl]{4})(?!\d)/g,
    (_, digits: string) => `CI ${digits.replace(/O/g, '0').replace(/[Il]/g, '1')}`,
  );
}

function spellOutPlusMinus(text: string): string {
  return text.replace(/\+ ?\/ ?-/g, ' MAY CONTAIN ');
}

/**
 * Splits recognised `text` into known names, vocabulary words, numbers and unmatched spans, and
 * corrects the first two. Spaces and punctuation are evidence only, since recognition loses many.
 */
export function segmentText(text: string): Token[] {
  const stream = toCharacterStream(spellOutPlusMinus(repairColorIndexes(text)));
  const steps = findCheapestSteps(stream);
  const tokens: Token[] = [];
  for (let end = stream.characters.length; end > 0; end = steps[end]!.start) {
    const { start, kind, spelling } = steps[end]!;
    const text = spelling ?? stream.characters.slice(start, end);
    tokens.push({ kind, text, gap: stream.gaps[start]!, nextGap: stream.gaps[end]! });
  }
  return tokens.reverse();
}
