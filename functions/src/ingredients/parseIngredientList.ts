import { createNameKey, normalizeName, PERCENTAGE } from './names/normalizeName';
import { cleanText } from './parser/cleanText';
import { readSection } from './parser/readSection';
import type { Entry } from './parser/readSegment';
import { removeClaims } from './parser/removeClaims';
import { splitSections, type SectionKind } from './parser/splitSections';
import type { Role } from './roles';

export interface ParsedIngredient {
  /** As printed, without footnote marks and line breaks. */
  name: string;
  /** The canonical upper-case name, or null when `name` is not recognised. */
  inciName: string | null;
  role: Role | null;
  /** The concentration printed with the name. */
  percentage: number | null;
  section: SectionKind;
}

interface ReadSection {
  kind: SectionKind;
  entries: Entry[];
}

/** With this many names, the text before the first heading is a list in its own right. */
const MIN_UNHEADED_LIST_LENGTH = 5;

function countNames(sections: ReadSection[]): number {
  return sections.flatMap(({ entries }) => entries).filter(({ match }) => match).length;
}

/** Leaves out the product description and the highlights when a full list follows a heading. */
function selectListSections(sections: ReadSection[]): ReadSection[] {
  const listNameCount = countNames(sections.filter(({ kind }) => kind === 'list'));
  return sections.filter((section) => {
    if (section.kind !== 'preamble' && section.kind !== 'highlights') return true;
    const isLongPreamble =
      section.kind === 'preamble' && countNames([section]) >= MIN_UNHEADED_LIST_LENGTH;
    return isLongPreamble || countNames([section]) >= listNameCount;
  });
}

function formatPrintedName(text: string): string {
  return text
    .replace(/[*†‡°^]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ '/+-]+|[ '/+-]$/g, '');
}

function createIngredient({ text, match }: Entry, section: SectionKind): ParsedIngredient {
  const amount = PERCENTAGE.exec(text)?.[1];
  return {
    name: formatPrintedName(text),
    inciName: match?.ingredient.inciName ?? null,
    role: match?.ingredient.role ?? null,
    percentage: amount ? Number(amount.replace(',', '.')) : null,
    section,
  };
}

function removeRepeats(ingredients: ParsedIngredient[]): ParsedIngredient[] {
  const ingredientsByKey = new Map<string, ParsedIngredient>();
  for (const ingredient of ingredients) {
    const key = createNameKey(ingredient.inciName ?? normalizeName(ingredient.name));
    if (!ingredientsByKey.has(key)) ingredientsByKey.set(key, ingredient);
  }
  return [...ingredientsByKey.values()];
}

/** Finds the ingredients in typed, pasted or recognised label `text`: each once, in label order. */
export function parseIngredientList(text: string): ParsedIngredient[] {
  const sections = splitSections(removeClaims(cleanText(text))).map((section) => ({
    kind: section.kind,
    entries: readSection(section),
  }));
  return removeRepeats(
    selectListSections(sections).flatMap(({ kind, entries }) =>
      entries.map((entry) => createIngredient(entry, kind)),
    ),
  );
}
