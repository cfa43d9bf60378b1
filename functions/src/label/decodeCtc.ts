export interface Reading {
  text: string;
  /** The mean probability of the characters of `text`, or 0 when it is empty. */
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

/** The model underrates these characters, so they win over a blank from this probability. */
const MIN_SEPARATOR_PROBABILITY = Number(process.env.SP ?? 0.03);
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
  const threshold = SEPARATORS.has(best.character)
    ? Math.min(MIN_SEPARATOR_PROBABILITY, blankProbability)
    : blankProbability * Number(BP);
  return best.probability > threshold ? best : { character: '', probability: blankProbability };
}
const BP = process.env.BP ?? 0.03;

/** Decodes `probabilities`, a matrix with one row per time step, along its most probable path. */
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
