import {
  identifyInnerName,
  identifyName,
  identifyPlantName,
  STANDALONE_WORD,
  type NameMatch,
} from '../names/identifyName';
import { findNames, isFirmGap, joinSpans, type Span } from './findNames';
import { hasLinkingWord, isProbableItem, isProse, isTranslation } from './prose';
import { splitIntoGroups } from './splitIntoGroups';

/** One name, identified or not, or one stretch of prose. */
export interface Entry {
  text: string;
  match?: NameMatch;
  isProse: boolean;
}

export interface SegmentContext {
  /** True when a comma or a bullet, not the start of a sentence, comes before the segment. */
  followsListSeparator: boolean;
  precedesListSeparator: boolean;
}

const MAX_WRAPPED_LINE_COUNT = 4;
/** The end of a name that joins its sources with slashes: "Bacillus/Rice/Soybean Ferment". */
const COMPOSITE_NAME_END =
  /\s(?:ferment|filtrate|lysate|[a-z]{0,5}polymer|extract|powder|starch|water)\W{0,5}$/i;
/** The least share of slashes among the gaps between the parts of such a name. */
const MIN_SLASH_SHARE = 1 / 3;
/** A name derived from another: "Palm Kernel Alcohol" contains no alcohol of the drying kind. */
const DERIVATIVE_NAME_END = /^(?:alcohol|water|vinegar|pca|dna|cetyl esters|dimethyl ether)$/i;
const DERIVATIVE_NAME_START = /^quaternium-/i;
/** This many names in a row are a list, wherever they stand. */
const MIN_NAME_RUN_LENGTH = 3;

type SpanGroup = [Span, ...Span[]];

function createEntry({ text, match }: Span): Entry {
  return { text, match, isProse: !match && isProse(text) };
}

function joinGroup(text: string, spans: SpanGroup): Span {
  return joinSpans(text, spans[0], spans.at(-1) ?? spans[0]);
}

/** Joins each group of `spans` into one span that keeps the match of the group's first. */
function joinNeighbours(
  text: string,
  spans: Span[],
  isContinuation: (span: Span, previous: Span) => boolean,
): Span[] {
  return splitIntoGroups(spans, (span, previous) => !isContinuation(span, previous)).map(
    (group) => ({ ...joinGroup(text, group), match: group[0].match }),
  );
}

function isNextUnknownWord(span: Span, previous: Span): boolean {
  return !span.match && !previous.match && span.gapBefore === 'space';
}

/** True when `span` repeats `previous` in another language, as in "Aqua/Water/Eau". */
function isSynonym(span: Span, previous: Span): boolean {
  if (span.gapBefore !== 'slash' && span.gapBefore !== 'spacedSlash') return false;
  if (!span.match) return isTranslation(span.text);
  if (!previous.match) return false;
  const [first, second] = [previous.match.ingredient, span.match.ingredient];
  if (first.inciName === second.inciName) return true;
  const isGeneralName = span.match.source === 'englishName' || second.inciName === 'IRON OXIDES';
  return isGeneralName && first.role === second.role;
}

/** True when the names in `runs[index]` are listed, and not mentioned by the prose around them. */
function isListedRun(runs: Span[][], index: number, context: SegmentContext): boolean {
  const run = runs[index] ?? [];
  if (run.length >= MIN_NAME_RUN_LENGTH) return true;
  const wordBefore = runs[index - 1]?.at(-1)?.text.split(/\s/).at(-1);
  const wordAfter = runs[index + 1]?.[0]?.text.split(/\s/)[0];
  // A family pattern matches any fragment of a longer name.
  if (run.every(({ match }) => match?.source === 'chemicalFamily')) return false;
  // "Fragrance from essential oils" is an item when a comma comes before it.
  if (wordBefore === undefined && context.followsListSeparator) return true;
  if ([wordBefore, wordAfter].some((word) => word && hasLinkingWord(word))) return false;
  // English prose says "fragrance", so "parfum" comes from the list.
  if (run.some(({ text }) => /\bparfum\b/i.test(text))) return true;
  return wordAfter === undefined && context.precedesListSeparator;
}

/** Reads prose and the names that adjoin it, as in "Linalool 200 ml Made in France". */
function readProse(text: string, spans: Span[], context: SegmentContext): Entry[] {
  const runs = splitIntoGroups(spans, (span, previous) => !span.match !== !previous.match);
  const markedSpans = runs.flatMap((run, index) =>
    isListedRun(runs, index, context) ? run : run.map((span) => ({ ...span, match: undefined })),
  );
  return joinNeighbours(text, markedSpans, (span, previous) => !span.match && !previous.match).map(
    (span) => ({ text: span.text, match: span.match, isProse: !span.match }),
  );
}

function countSlashes(spans: Span[]): number {
  return spans.slice(1).filter(({ gapBefore }) => /slash/i.test(gapBefore)).length;
}

/** True when `phrase` is one name, although some of `spans` are names of their own. */
function isCompositeName(phrase: string, spans: Span[]): boolean {
  if (spans.length === 1 || STANDALONE_WORD.test(phrase)) return false;
  const slashCount = countSlashes(spans);
  if (slashCount === 0) {
    const isDerivative =
      DERIVATIVE_NAME_START.test(phrase) || DERIVATIVE_NAME_END.test(spans[1]?.text ?? '');
    return spans.length === 2 && isDerivative && !isProse(phrase);
  }
  return slashCount / (spans.length - 1) >= MIN_SLASH_SHARE && COMPOSITE_NAME_END.test(phrase);
}

/** True when `spans` are several names, some of them unknown, whose separators are missing. */
function isRunOfNames(phrase: string, spans: Span[]): boolean {
  if (spans.map(createEntry).some((entry) => entry.isProse)) return false;
  const names = spans.filter(({ match }) => match);
  const hasStandaloneName = names.some(({ text }) => STANDALONE_WORD.test(text));
  if (hasStandaloneName && STANDALONE_WORD.test(phrase)) return true;
  return names.length - countSlashes(spans) >= MIN_NAME_RUN_LENGTH;
}

/** Reads spans that no firm gap divides. */
function readPhrase(text: string, spans: SpanGroup, context: SegmentContext): Entry[] {
  const phrase = joinGroup(text, spans).text;
  if (isCompositeName(phrase, spans)) {
    return [{ text: phrase, match: identifyName(phrase), isProse: false }];
  }
  if (spans.every(({ match }) => match) || isRunOfNames(phrase, spans))
    return spans.map(createEntry);

  const match = hasLinkingWord(phrase)
    ? undefined
    : (identifyName(phrase) ?? identifyInnerName(phrase));
  if (!match && (isProse(phrase) || STANDALONE_WORD.test(phrase))) {
    return readProse(text, spans, context);
  }
  // Taking "Sodium Hyaluronate" out of a longer unknown name would report another ingredient.
  const isListItem = context.followsListSeparator || context.precedesListSeparator;
  const plantMatch = isListItem ? identifyPlantName(phrase) : undefined;
  return [{ text: phrase, match: match ?? plantMatch, isProse: false }];
}

/** True when `spans` are more likely the parts of one long family name than separate names. */
function areFamilyFragments(spans: Span[]): boolean {
  const sources = spans.map(({ match }) => match?.source);
  const tableNameCount = sources.filter((source) => source === 'table').length;
  return sources.includes('chemicalFamily') && tableNameCount <= 1;
}

/** Keeps a code such as "AH-8" that stands between two names of a list with one name a line. */
function keepUnknownLine(entry: Entry, index: number, entries: Entry[]): Entry {
  const isBetweenNames = entries[index - 1]?.match && entries[index + 1]?.match;
  return isBetweenNames && isProbableItem(entry.text) ? { ...entry, isProse: false } : entry;
}

/** Reads the text between two separators as names and prose, in order. */
export function readSegment(segmentText: string, context: SegmentContext): Entry[] {
  const text = segmentText.trim();
  if (!/[\p{L}\d]/u.test(text)) return [];
  const isInsideList = context.followsListSeparator && context.precedesListSeparator;
  const isLineList = text.split('\n').length > (isInsideList ? MAX_WRAPPED_LINE_COUNT : 1);

  // A family pattern also matches several names run together, so findNames has to weigh it.
  const match = isLineList ? undefined : identifyName(text);
  if (match && match.source !== 'chemicalFamily') return [{ text, match, isProse: false }];

  const spans = joinNeighbours(text, findNames(text, isLineList), isNextUnknownWord);
  const phrases = splitIntoGroups(joinNeighbours(text, spans, isSynonym), ({ gapBefore }) =>
    isInsideList ? gapBefore === 'break' : isFirmGap(gapBefore),
  );
  if (match && phrases.length === 1 && areFamilyFragments(spans)) {
    return [{ text, match, isProse: false }];
  }
  const entries = phrases.flatMap((phrase, index) =>
    readPhrase(text, phrase, {
      followsListSeparator: context.followsListSeparator && index === 0,
      precedesListSeparator: context.precedesListSeparator && index === phrases.length - 1,
    }),
  );
  return isLineList ? entries.map(keepUnknownLine) : entries;
}

/** Splits one list item whose commas are missing into its names. It keeps every word of `text`. */
export function splitRunOfNames(text: string): string[] {
  const entries = readSegment(text, { followsListSeparator: true, precedesListSeparator: true });
  const names = entries.map((entry) => entry.text);
  return names.join(' ') === text && !entries.some((entry) => entry.isProse) ? names : [text];
}
