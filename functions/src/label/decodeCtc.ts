export interface Reading {
  text: string;
  /** The mean probability of the characters of `text` other than separators; 0 without any. */
  confidence: number;
}

const BLANK_INDEX = 0;

/** The model is trained mostly on Chinese, so it often prefers full-width punctuation. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  '，': ',',
  '、': ',',
  '。': '.',
  '·': ',',
  '•': ',',
  '●': ',',
  '：': ':',
  '；': ';',
  '（': '(',
  '）': ')',
  '【': '[',
  '】': ']',
  '％': '%',
};

/**
 * On small Latin print the model prefers the blank to many real characters, commas and spaces. A
 * character therefore needs only this fraction of the blank's probability.
 */
const MIN_BLANK_PROBABILITY_RATIO = 0.03;

const SEPARATORS = new Set([' ', ',']);

/** Maps each ASCII character to its columns in the model's output. Other scripts are left out. */
export interface Alphabet {
  columnCount: number;
  columnsByCharacter: Map<string, number[]>;
}

/** `labels` holds one entry per column of the model's output, with the CTC blank first. */
export function createAlphabet(labels: string[]): Alphabet {
  const columnsByCharacter = new Map<string, number[]>();
  labels.forEach((label, column) => {
    const character = ASCII_EQUIVALENTS[label] ?? label;
    if (!/^[ -~]$/.test(character)) return;
    columnsByCharacter.set(character, [...(columnsByCharacter.get(character) ?? []), column]);
  });
  return { columnCount: labels.length, columnsByCharacter };
}

/** Returns the character of one time step, which is '' for a blank. */
function decodeStep(
  row: Float32Array,
  alphabet: Alphabet,
): { character: string; probability: number } {
  let best = { character: '', probability: 0 };
  for (const [character, columns] of alphabet.columnsByCharacter) {
    const probability = columns.reduce((sum, column) => sum + row[column]!, 0);
    if (probability > best.probability) best = { character, probability };
  }
  const blankProbability = row[BLANK_INDEX]!;
  const isBlank = best.probability <= MIN_BLANK_PROBABILITY_RATIO * blankProbability;
  return isBlank ? { character: '', probability: blankProbability } : best;
}

/** Decodes `probabilities`, a matrix with one row per time step, step by step. */
export function decodeCtc(probabilities: Float32Array, alphabet: Alphabet): Reading {
  let text = '';
  let probabilitySum = 0;
  let letterCount = 0;
  let previousCharacter = '';
  for (let offset = 0; offset < probabilities.length; offset += alphabet.columnCount) {
    const row = probabilities.subarray(offset, offset + alphabet.columnCount);
    const { character, probability } = decodeStep(row, alphabet);
    if (character !== '' && character !== previousCharacter) {
      text += character;
      if (!SEPARATORS.has(character)) {
        probabilitySum += probability;
        letterCount++;
      }
    }
    previousCharacter = character;
  }
  return { text: text.trim(), confidence: probabilitySum / Math.max(letterCount, 1) };
}
