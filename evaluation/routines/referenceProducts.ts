import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ACTIVE_IDS, type ActiveId } from '@domain/routine/actives';

const MIN_HIGH_COMEDOGENICITY_GRADE = 4;

const ACTIVE_PATTERNS: Record<ActiveId, RegExp> = {
  adapalene: /adapalene/i,
  benzoylPeroxide: /benzoyl peroxide/i,
  salicylicAcid: /salicylic acid/i,
  retinol: /retin(ol|al|oate)\b/i,
  glycolicAcid: /glycolic acid/i,
  lacticAcid: /lactic acid/i,
  vitaminC: /ascorbic acid|ascorbyl glucoside/i,
  azelaicAcid: /azelaic acid/i,
  niacinamide: /niacinamide/i,
  peptides: /peptide/i,
  polyhydroxyAcid: /gluconolactone/i,
  hyaluronicAcid: /hyaluron/i,
};

interface ProductRow {
  id: string;
  brand: string;
  name: string;
  type: string;
  tier: string;
  price: string;
  featuredActives: string;
  fragranceFree: string;
  spf: string;
  uvFilterClass: string;
  tinted: string;
  ingredients: string;
}

/** A row of products.csv with properties derived from its ingredient list, not from the catalogue. */
export interface ReferenceProduct extends ProductRow {
  activeIds: ActiveId[];
  isComedogenic: boolean;
}

function readRows<Row>(path: string): Row[] {
  return parse<Row>(readFileSync(path), { columns: true });
}

/** Returns one list per highly comedogenic entry. Some entries are a combination of ingredients. */
function readComedogenicPatterns(dataDirectory: string): RegExp[][] {
  return readRows<{ name: string; grade: string }>(
    join(dataDirectory, 'ingredients/comedogenicity.csv'),
  )
    .filter(({ grade }) => Number(grade) >= MIN_HIGH_COMEDOGENICITY_GRADE)
    .map(({ name }) => name.split(' + ').map((part) => new RegExp(`\\b${part}\\b`, 'i')));
}

export function readReferenceProducts(dataDirectory: string): Map<string, ReferenceProduct> {
  const comedogenicPatterns = readComedogenicPatterns(dataDirectory);
  const rows = readRows<ProductRow>(join(dataDirectory, 'products/products.csv'));
  return new Map(
    rows.map((row) => {
      // Labels insert common names, as in "Cocos Nucifera (Coconut) Oil", and one row
      // has the OCR error "lsopropyl".
      const inciText = row.ingredients.replace(/\s*\([^)]*\)/g, '').replace(/\blso/g, 'Iso');
      const activeIds = ACTIVE_IDS.filter((activeId) => ACTIVE_PATTERNS[activeId].test(inciText));
      const isComedogenic = comedogenicPatterns.some((patterns) =>
        patterns.every((pattern) => pattern.test(inciText)),
      );
      return [row.id, { ...row, activeIds, isComedogenic }];
    }),
  );
}
