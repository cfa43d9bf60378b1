import { identifyName, type NameMatch } from '../names/identifyName';
import { findNames, isFirmGap, joinSpans, type Span } from './findNames';
import { isLinkingWord, isProse, isTranslation } from './prose';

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

const MAX_WRAPPED_LINE_COUNT = 2;
/** This many names in a row are a list, wherever they stand. */
const MIN_NAME_RUN_LENGTH = 3;

/** Splits `items` before each item for which `isGroupStart` holds. */
export function splitIntoGroups<Item>(
  items: Item[],
  isGroupStart: (item: Item, previous: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isGroupStart(item, previous)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function createUnknownEntry(text: string): Entry {
  return { text, isProse: isProse(text) };
}

function joinGroup(text: string, spans: Span[]): Span[] {
  const [first] = spans;
  return first ? [joinSpans(text, first, spans.at(-1) ?? first)] : [];
}

/** Joins neighbouring unknown words, up to a break or a slash. */
function joinUnknownWords(text: string, spans: Span[]): Span[] {
  return splitIntoGroups(
    spans,
    (span, previous) => Boolean(span.match ?? previous.match) || span.gapBefore !== 'space',
  ).flatMap((group) => (group.length === 1 ? group : joinGroup(text, group)));
}

function isSynonym(span: Span, previous: Span): boolean {
  if (span.gapBefore !== 'slash' && span.gapBefore !== 'spacedSlash') return false;
  if (!span.match) return isTranslation(span.text);
  if (!previous.match) return false;
  const [first, second] = [previous.match.ingredient, span.match.ingredient];
  if (first.inciName === second.inciName) return true;
  const isGeneralName = span.match.source === 'englishName' || second.inciName === 'IRON OXIDES';
  return isGeneralName && first.role === second.role;
}

/** Joins "Aqua/Water/Eau" into one span that keeps the match of its first name. */
function joinSynonyms(text: string, spans: Span[]): Span[] {
  return splitIntoGroups(spans, (span, previous) => !isSynonym(span, previous)).flatMap((group) =>
    joinGroup(text, group).map((span) => ({ ...span, match: group[0]?.match })),
  );
}

/** True when the names in `runs[index]` are listed, and not mentioned by the prose around them. */
function isListedRun(runs: Span[][], index: number, context: SegmentContext): boolean {
  const run = runs[index] ?? [];
  if (run.length >= MIN_NAME_RUN_LENGTH) return true;
  const wordBefore = runs[index - 1]?.at(-1)?.text.split(/\s/).at(-1);
  const wordAfter = runs[index + 1]?.[0]?.text.split(/\s/)[0];
  if ([wordBefore, wordAfter].some((word) => word && isLinkingWord(word))) return false;
  // English prose says "fragrance", so "parfum" comes from the list.
  if (run.some(({ text }) => /\bparfum\b/i.test(text))) return true;
  return (
    (wordBefore === undefined && context.followsListSeparator) ||
    (wordAfter === undefined && context.precedesListSeparator)
  );
}

/** Reads spans that no firm gap divides: names, one unknown name, or prose that may adjoin names. */
function readPhrase(text: string, spans: Span[], context: SegmentContext): Entry[] {
  const toEntry = (span: Span): Entry =>
    span.match
      ? { text: span.text, match: span.match, isProse: false }
      : createUnknownEntry(span.text);
  if (spans.every(({ match }) => match)) return spans.map(toEntry);

  const [phrase = { text: '' }] = joinGroup(text, spans);
  const names = spans.filter(({ match }) => match);
  const hasFragrance = names.some(({ match }) => match?.ingredient.role === 'fragrance');
  const hasProse = spans.some((span) => !span.match && isProse(span.text)) && isProse(phrase.text);
  if (!hasProse && (hasFragrance || names.length >= MIN_NAME_RUN_LENGTH)) {
    return spans.map(toEntry);
  }
  // Taking "Sodium Hyaluronate" out of a longer unknown name would report another ingredient.
  if (!isProse(phrase.text)) return [{ text: phrase.text, isProse: false }];

  const runs = splitIntoGroups(spans, (span, previous) => !span.match !== !previous.match);
  return runs.flatMap((run, index) =>
    run[0]?.match && isListedRun(runs, index, context)
      ? run.map(toEntry)
      : joinGroup(text, run).map((span) => ({ text: span.text, isProse: true })),
  );
}

/** Reads the text between two separators as names and prose, in order. */
export function readSegment(segmentText: string, context: SegmentContext): Entry[] {
  const text = segmentText.trim();
  if (!/[\p{L}\d]/u.test(text)) return [];
  const lineCount = text.split('\n').length;
  const isInsideList = context.followsListSeparator && context.precedesListSeparator;
  const isLineList = lineCount > (isInsideList ? MAX_WRAPPED_LINE_COUNT : 1);

  const wholeMatch = isLineList ? undefined : identifyName(text);
  if (wholeMatch && wholeMatch.source !== 'chemicalFamily') {
    return [{ text, match: wholeMatch, isProse: false }];
  }

  const spans = joinSynonyms(text, joinUnknownWords(text, findNames(text, isLineList)));
  const phrases = splitIntoGroups(spans, (span) => isFirmGap(span.gapBefore));
  // A family name can be longer than the names that findNames tries.
  if (
    wholeMatch &&
    phrases.length === 1 &&
    !spans.every(({ match }) => match?.source === 'table')
  ) {
    return [{ text, match: wholeMatch, isProse: false }];
  }
  return phrases.flatMap((phrase, index) =>
    readPhrase(text, phrase, {
      followsListSeparator: context.followsListSeparator && index === 0,
      precedesListSeparator: context.precedesListSeparator && index === phrases.length - 1,
    }),
  );
}
