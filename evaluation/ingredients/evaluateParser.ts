import { createNameKey } from '../../functions/src/ingredients/names/normalizeName';
import { parseIngredientList } from '../../functions/src/ingredients/parseIngredientList';
import type { Measurement } from '../task';
import { isHeldOut, readReferenceData, type Label, type ReferenceData } from './referenceData';

/** Maps a name to a key that its synonyms, and its spellings without remarks, share. */
type GetKey = (name: string) => string;

/** Parfum or fragrance as a list item, found without the parser. */
const LISTED_FRAGRANCE = /(?:^|[,;:.(/•\n])\s*(?:natural )?(?:parfum|fragrance)\b(?![ -]?free)/i;

function formatShare(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(2)}% (${count} of ${totalCount})`;
}

function createGetKey(synonyms: ReferenceData['synonyms']): GetKey {
  const getPlainKey: GetKey = (name) => createNameKey(name.toUpperCase().replace(/\(.*?\)/g, ''));
  const canonicalKeys = new Map(
    synonyms.map(({ alias, inciName }) => [getPlainKey(alias), getPlainKey(inciName)]),
  );
  return (name) => canonicalKeys.get(getPlainKey(name)) ?? getPlainKey(name);
}

function listInciNames(text: string): string[] {
  return parseIngredientList(text).flatMap(({ inciName }) => inciName ?? []);
}

function measureLabels(
  group: string,
  labels: Label[],
  inventoryKeys: Set<string>,
  getKey: GetKey,
): Measurement[] {
  const items = labels.flatMap(({ text }) => parseIngredientList(text));
  const recognizedCount = items.filter(({ inciName }) => inciName !== null).length;

  // The parser chooses its own items, so it is also checked against names found without it.
  const referenceHits = labels.flatMap(({ text }) => {
    const foundKeys = new Set(listInciNames(text).map(getKey));
    const printedKeys = text
      .replace(/\([^()]*\)/g, '')
      .split(/,(?!\d)/)
      .map(getKey);
    return printedKeys
      .filter((key) => key && inventoryKeys.has(key))
      .map((key) => foundKeys.has(key));
  });

  const fragranced = labels.filter(({ text }) => LISTED_FRAGRANCE.test(text));
  const foundCount = fragranced.filter(({ text }) => listInciNames(text).includes('PARFUM')).length;
  return [
    {
      name: `${group}: items recognised`,
      value: formatShare(recognizedCount, items.length),
      target: '95% or more',
    },
    {
      name: `${group}: printed inventory names returned`,
      value: formatShare(referenceHits.filter(Boolean).length, referenceHits.length),
    },
    {
      name: `${group}: fragrance found`,
      value: formatShare(foundCount, fragranced.length),
      target: 'all',
    },
  ];
}

/** Counts the valid names that come back as another name, a fragment or several names. */
function measureFalseCorrections(inventoryNames: string[], getKey: GetKey): Measurement {
  const changedNames = inventoryNames.filter((name) =>
    listInciNames(name).some((inciName) => getKey(inciName) !== getKey(name)),
  );
  return {
    name: 'Inventory names changed or split',
    value: formatShare(changedNames.length, inventoryNames.length),
    target: '0.5% or less',
  };
}

export function evaluateParser(dataDirectory: string): Measurement[] {
  const { labels, parserCases, inventoryNames, synonyms } = readReferenceData(dataDirectory);
  const getKey = createGetKey(synonyms);
  const inventoryKeys = new Set(inventoryNames.map(getKey));
  const heldOutLabels = labels.filter(isHeldOut);
  const otherLabels = labels.filter((label) => !isHeldOut(label));
  const passedCases = parserCases.filter(
    ({ text, expected }) => listInciNames(text).join(';') === expected.join(';'),
  );
  return [
    ...measureLabels(
      `${heldOutLabels.length} held-out labels`,
      heldOutLabels,
      inventoryKeys,
      getKey,
    ),
    ...measureLabels(`${otherLabels.length} other labels`, otherLabels, inventoryKeys, getKey),
    measureFalseCorrections(inventoryNames, getKey),
    { name: 'Parser cases passed', value: formatShare(passedCases.length, parserCases.length) },
  ];
}
