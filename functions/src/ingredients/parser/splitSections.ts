/** `preamble` is the text before the first heading; `highlights` is a marketing selection. */
export type SectionKind = 'preamble' | 'list' | 'active' | 'inactive' | 'mayContain' | 'highlights';

export interface Section {
  kind: SectionKind;
  text: string;
}

const INGREDIENTS = String.raw`(?:[il]ngr[eé]dient(?:s|es|i|en)?(?:\(s\))?|inhaltsstoffe|composition|inci)`;

const HEADING_PATTERNS: Record<Exclude<SectionKind, 'preamble'>, string> = {
  inactive: String.raw`(?:[il]n-?active|other|non-?medicinal)\s${INGREDIENTS}|inactives?(?=\s?:)|${INGREDIENTS}\sinactifs`,
  active: String.raw`(?:active|medicinal)\s${INGREDIENTS}|actives?(?=\s?:)`,
  highlights: String.raw`(?:key|hero|star|featured|highlighted)\s${INGREDIENTS}`,
  mayContain: String.raw`\(?(?:may\s(?:also\s)?contain|peut\scontenir|\+\s?/\s?-|±)\)?`,
  list: String.raw`${INGREDIENTS}(?:\slist)?(?:\s?\(inci\))?(?!\s(?:from|of|are|that|issus?)\b)`,
};

const HEADING = new RegExp(
  Object.entries(HEADING_PATTERNS)
    .map(([kind, pattern]) => String.raw`(?<!\p{L})(?<${kind}>${pattern})(?!\p{L})`)
    .join('|'),
  'giu',
);

function getHeadingKind(heading: RegExpExecArray): SectionKind {
  const [kind] = Object.entries(heading.groups ?? {}).find(([, text]) => text) ?? ['list'];
  return kind as SectionKind;
}

/** Splits `text` at each heading that introduces ingredients. The headings are left out. */
export function splitSections(text: string): Section[] {
  const sections: Section[] = [];
  let kind: SectionKind = 'preamble';
  let startIndex = 0;
  for (const heading of text.matchAll(HEADING)) {
    const sectionText = text.slice(startIndex, heading.index);
    const headingKind = getHeadingKind(heading);
    // "Active ingredients / Ingrédients" is one heading in two languages.
    const isRepeatedHeading = kind !== 'preamble' && !/\p{L}/u.test(sectionText);
    sections.push({ kind, text: sectionText });
    if (!isRepeatedHeading || headingKind !== 'list') kind = headingKind;
    startIndex = heading.index + heading[0].length;
  }
  return [...sections, { kind, text: text.slice(startIndex) }];
}
