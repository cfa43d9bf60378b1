import { parse } from 'csv-parse/sync';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Label {
  brand: string;
  text: string;
}

export interface ParserCase {
  text: string;
  expected: string[];
}

export interface ReferenceData {
  labels: Label[];
  parserCases: ParserCase[];
  inventoryNames: string[];
  /** Pairs of names for the same ingredient. */
  synonyms: { alias: string; inciName: string }[];
}

const HELD_OUT_DIVISOR = 4;

/** True for about a quarter of the brands. Their labels had no part in the table or the rules. */
export function isHeldOut({ brand }: Label): boolean {
  const hash = createHash('sha1').update(brand.toLowerCase()).digest();
  return hash.readUInt8(0) % HELD_OUT_DIVISOR === 0;
}

function readJsonLines<Row>(path: string): Row[] {
  const lines = readFileSync(path, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line) as Row);
}

function readCsv<Row>(path: string): Row[] {
  return parse<Row>(readFileSync(path), { columns: true });
}

export function readReferenceData(dataDirectory: string): ReferenceData {
  const subdirectory = join(dataDirectory, 'ingredients');
  const directory = existsSync(subdirectory) ? subdirectory : dataDirectory;
  const inventory = readCsv<{ name: string }>(join(directory, 'inci-inventory.csv'));
  return {
    labels: readJsonLines(join(directory, 'labels.jsonl')),
    parserCases: readJsonLines(join(directory, 'parser-cases.jsonl')),
    inventoryNames: inventory.map(({ name }) => name),
    synonyms: readCsv(join(directory, 'synonyms.csv')),
  };
}
