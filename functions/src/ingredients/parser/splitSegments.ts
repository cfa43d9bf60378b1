import { identifyName } from '../names/identifyName';
import { normalizeName } from '../names/normalizeName';
import { findTableIngredient } from '../table/ingredientTable';

/** The text between two separators: usually one name. */
export interface Segment {
  text: string;
  /** The separator after `text`, with its spaces. It is empty at the end of the section. */
  separator: string;
}

/** Parentheses, nested at most once, that close soon enough to belong to one name. */
export const REMARK = String.raw`\((?:[^()]{0,100}|[^(),\n]{0,600}|[^()]{0,60}\([^()]{0,40}\)[^()]{0,60})\)`;

const SEPARATORS = [
  String.raw`\((?:and|et|&)\)`,
  String.raw`(?<!\d|\bN),|,(?!\d{1,3}\s?%|N\b)`,
  String.raw`[;:!?|\t、。•·∙⋅●○◦▪■□◆♦‣⁃・✓✔]`,
  String.raw`(?<!\b(?:no|ext|st|spp?|var|vit|denat|c|c\.i))\.(?!\d)|\.{2,}|(?<=denat\.)(?=\s(?![(/]|SD\b))`,
  String.raw`(?<=\s)[-+](?=\s(?!\d+\s*(?:,\s|$)))`,
  String.raw`\n\n`,
];

/** Matches a remark, which is skipped, or else a separator. An unpaired bracket is one too. */
const REMARK_OR_SEPARATOR = new RegExp(
  `(?<separator>${SEPARATORS.join('|')})|${REMARK}|(?<bracket>[()])`,
  'gi',
);

/** A comma between the position numbers that start a name: "1,2-Hexanediol", "1, 3-Propanediol". */
const LOCANT_COMMA = /^\s?\d,\s?\d-/;
const MAX_PART_LENGTH = 60;

function splitAtSeparators(text: string): Segment[] {
  const segments: Segment[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(REMARK_OR_SEPARATOR)) {
    if ((match.groups?.separator ?? match.groups?.bracket) === undefined) continue;
    segments.push({ text: text.slice(startIndex, match.index), separator: match[0] });
    startIndex = match.index + match[0].length;
  }
  return [...segments, { text: text.slice(startIndex), separator: '' }];
}

function isTableName(text: string): boolean {
  return findTableIngredient(normalizeName(text)) !== undefined;
}

/** True when the last word of `text`, or its last two, form a name: "Laureth-7", "CI 77491". */
function endsWithName(text: string): boolean {
  const words = text.slice(-MAX_PART_LENGTH).split(/[\n/]/).at(-1)?.split(' ') ?? [];
  return [1, 2].some((wordCount) => identifyName(words.slice(-wordCount).join(' ')));
}

/** True when the separator after `left` lies inside a name: "1,2-Hexanediol", "Alcohol, Denat." */
function isSeparatorInsideName(left: Segment, right: Segment): boolean {
  const boundary = left.text.slice(-2) + left.separator + right.text.slice(0, 3);
  if (LOCANT_COMMA.test(boundary)) return true;
  if (/\d,\d/.test(boundary)) return !endsWithName(left.text);

  const parts = [left.text, right.text];
  if (!parts.every((part) => part.length <= MAX_PART_LENGTH && /[a-z]/i.test(part))) return false;
  return (
    findTableIngredient(parts.join(' ').toUpperCase()) !== undefined && !parts.every(isTableName)
  );
}

/** Splits the text of one section at commas, bullets, full stops and other separators. */
export function splitSegments(text: string): Segment[] {
  const segments: Segment[] = [];
  for (const segment of splitAtSeparators(text)) {
    const previous = segments.at(-1);
    if (previous && isSeparatorInsideName(previous, segment)) {
      previous.text += previous.separator + segment.text;
      previous.separator = segment.separator;
    } else {
      segments.push(segment);
    }
  }
  return segments;
}
