import { identifyName } from '../names/identifyName';
import { PERCENTAGE } from '../names/normalizeName';
import { isSpelledCorrectly } from '../names/spelling';
import { isPossibleItem, isProbableItem } from './prose';
import { readSegment, type Entry } from './readSegment';
import { splitIntoGroups } from './splitIntoGroups';
import type { Section } from './splitSections';
import { splitSegments, type Segment } from './splitSegments';

interface ReadSegment extends Segment {
  entries: Entry[];
}

/** Separators that end a sentence. A list separated by them still reads as one name a sentence. */
const SENTENCE_END = /^(?:[.:!?。]+|\n\n|)$/;
const MIN_LIST_LENGTH = 3;

function isListSeparator(segment: Segment | undefined): boolean {
  return segment !== undefined && !SENTENCE_END.test(segment.separator);
}

function endsListItem(segment: ReadSegment | undefined): boolean {
  return segment !== undefined && /^[,;、•·|]$/.test(segment.separator);
}

function hasName(segment: ReadSegment | undefined): boolean {
  return segment?.entries.some(({ match }) => match) ?? false;
}

/** True when `segments[index]` resembles prose but stands where only a list item can. */
function isUnknownItem(segments: ReadSegment[], index: number): boolean {
  const [previous, segment, next] = [segments[index - 1], segments[index], segments[index + 1]];
  const [entry, ...otherEntries] = segment?.entries ?? [];
  if (!entry?.isProse || otherEntries.length > 0) return false;
  const followsName = endsListItem(previous) && hasName(previous);
  const precedesName = endsListItem(segment) && hasName(next);
  if (followsName && precedesName) return isPossibleItem(entry.text);
  return (endsListItem(previous) || precedesName) && isProbableItem(entry.text);
}

/** True when `segments[index]` ends with a heading, or is the note in "Urea - softens skin". */
function isCaption(segments: ReadSegment[], index: number): boolean {
  const [previous, segment] = [segments[index - 1], segments[index]];
  const isNote = hasName(previous) && /^[-\t]$/.test(previous?.separator ?? '');
  return segment?.separator === ':' || (isNote && segment?.separator === '•');
}

function readSentences(text: string): Entry[][] {
  const segments = splitSegments(text).map((segment, index, allSegments) => ({
    ...segment,
    entries: readSegment(segment.text, {
      followsListSeparator: isListSeparator(allSegments[index - 1]),
      precedesListSeparator: isListSeparator(segment),
    }),
  }));
  const sentences: Entry[][] = [[]];
  for (const [index, segment] of segments.entries()) {
    const [firstEntry] = segment.entries;
    const previous = segments[index - 1];
    // The note in "Urea: softens skin" shares its segment with the name on the next line.
    const isNote = previous?.separator === ':' && previous.entries.at(-1)?.match;
    if (isNote && firstEntry && !firstEntry.match) firstEntry.isProse = true;
    const lastEntry = segment.entries.at(-1);
    if (lastEntry && !lastEntry.match) {
      if (isCaption(segments, index)) lastEntry.isProse = true;
      else if (isUnknownItem(segments, index)) lastEntry.isProse = false;
    }
    sentences.at(-1)?.push(...segment.entries.flatMap(expandSublist));
    if (!isListSeparator(segment)) sentences.push([]);
  }
  return sentences.filter((sentence) => sentence.length > 0);
}

/** Adds the names of a list in parentheses, as in "Parfum (Limonene, Linalool)". */
function expandSublist(entry: Entry): Entry[] {
  const sublist = /\(([^()]*[,;][^()]*)\)/.exec(entry.text)?.[1];
  if (!sublist) return [entry];
  const innerEntries = splitSegments(sublist)
    .map(({ text }) => ({ text, match: identifyName(text), isProse: false }))
    .filter(({ match }) => match && match.ingredient.role !== entry.match?.ingredient.role);
  if (innerEntries.length < 2) return [entry];
  return entry.match ? [entry, ...innerEntries] : innerEntries;
}

/** Marks a sentence as prose when it mentions names rather than lists them. */
function markProseSentence(sentence: Entry[]): Entry[] {
  const nameCount = sentence.filter(({ match }) => match).length;
  const proseCount = sentence.filter(({ isProse }) => isProse).length;
  const isMention = proseCount > nameCount && nameCount < MIN_LIST_LENGTH;
  return sentence.map((entry) =>
    isMention && !PERCENTAGE.test(entry.text) ? { text: entry.text, isProse: true } : entry,
  );
}

/** Returns the entries of each stretch without prose that has an identified name. */
function selectBesideNames(entries: Entry[]): Entry[] {
  return splitIntoGroups(entries, (entry, previous) => entry.isProse !== previous.isProse)
    .filter((stretch) => stretch.some(({ match }) => match))
    .flat();
}

/** Reads the names of `section` in order. An unknown name stays only where it is part of a list. */
export function readSection(section: Section): Entry[] {
  const sentences = readSentences(section.text).map(markProseSentence);
  const entries = sentences.flat();
  // The directions and warnings of a Drug Facts box follow its active ingredients.
  if (section.kind === 'active') {
    return sentences.flatMap((sentence) =>
      sentence.filter(
        ({ match, isProse, text }, index) =>
          match ?? (!isProse && (PERCENTAGE.test(text) || sentence[index - 1]?.match)),
      ),
    );
  }

  // Consecutive sentences of one entry each are a list that full stops separate.
  const lists = splitIntoGroups(sentences, (next, previous) => next.length + previous.length > 2);
  const listedEntries = new Set(lists.flatMap((list) => selectBesideNames(list.flat())));
  return entries.filter((entry, index) => {
    if (entry.isProse) return false;
    const isBetweenNames = entries[index - 1]?.match && entries[index + 1]?.match;
    const isChemicalName =
      /\S\s+\S/.test(entry.text) && isSpelledCorrectly(entry.text.toUpperCase());
    return listedEntries.has(entry) || isBetweenNames || isChemicalName;
  });
}
