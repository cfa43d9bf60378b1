import { identifyName } from '../names/identifyName';
import { PERCENTAGE } from '../names/normalizeName';
import { isSpelledCorrectly } from '../names/spelling';
import { readSegment, type Entry } from './readSegment';
import { splitIntoGroups } from './splitIntoGroups';
import type { Section } from './splitSections';
import { splitSegments, type Segment } from './splitSegments';

/** Separators that end a sentence. A list separated by them still reads as one name a sentence. */
const SENTENCE_END = /^(?:[.:!?。]+|\n\n|)$/;
const MIN_LIST_LENGTH = 3;

function isListSeparator(segment: Segment | undefined): boolean {
  return segment !== undefined && !SENTENCE_END.test(segment.separator);
}

function readSentences(text: string): Entry[][] {
  const segments = splitSegments(text);
  const sentences: Entry[][] = [[]];
  for (const [index, segment] of segments.entries()) {
    const entries = readSegment(segment.text, {
      followsListSeparator: isListSeparator(segments[index - 1]),
      precedesListSeparator: isListSeparator(segment),
    });
    const lastEntry = entries.at(-1);
    // Unknown text before a colon is a heading.
    if (lastEntry && !lastEntry.match && segment.separator === ':') lastEntry.isProse = true;
    sentences.at(-1)?.push(...entries.flatMap(expandSublist));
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
    return entries.filter(
      ({ match, isProse, text }) => match ?? (!isProse && PERCENTAGE.test(text)),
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
