import type { LexiconEntry, TrieNode } from './lexicon';

export interface Match {
  entry: LexiconEntry;
  /** The index after the last matched character. */
  end: number;
  editCost: number;
}

// The costs follow the recogniser's errors: it confuses similar shapes and drops narrow letters
// far more often than it replaces or invents a letter.
const CONFUSION_COST = 0.5;
const NARROW_OMISSION_COST = 0.7;
const OMISSION_COST = 1;
const SUBSTITUTION_COST = 1.4;
const INSERTION_COST = 1.4;

const NARROW_LETTERS = 'ILTRF';
const SIMILAR_SHAPES = ['IL1', 'IT', 'LT', 'IJ', 'O0Q', 'OD', 'FT', 'EF', 'CG', 'VY', 'S5', 'B8'];
const CONFUSABLE_PAIRS = new Set(
  SIMILAR_SHAPES.flatMap((shapes) => [...shapes].flatMap((a) => [...shapes].map((b) => a + b))),
);

/** A whole name is stronger evidence than one word, so it may differ more from the text. */
const MAX_COST_PER_CHARACTER = {
  name: Number(process.env.NC ?? 0.22),
  word: Number(process.env.WC ?? 0.12),
  listHeading: 0.22,
  otherHeading: 0.06,
};
const MAX_COST = 5;

function isDigit(character: string): boolean {
  return character <= '9';
}

/** A digit is never omitted, inserted or replaced by another digit. */
function getSubstitutionCost(actual: string, expected: string): number {
  if (actual === expected) return 0;
  if (CONFUSABLE_PAIRS.has(actual + expected)) return CONFUSION_COST;
  return isDigit(actual) || isDigit(expected) ? Infinity : SUBSTITUTION_COST;
}

function getOmissionCost(expected: string): number {
  if (isDigit(expected)) return Infinity;
  return NARROW_LETTERS.includes(expected) ? NARROW_OMISSION_COST : OMISSION_COST;
}

/** Returns the entries under `root` that approximately match `characters` from index `start`. */
export function findMatches(root: TrieNode, characters: string, start: number): Match[] {
  const matches: Match[] = [];

  function visitNode(node: TrieNode, depth: number, index: number, editCost: number): void {
    const { entry } = node;
    if (entry && index > start && editCost <= MAX_COST_PER_CHARACTER[entry.kind] * depth) {
      matches.push({ entry, end: index, editCost });
    }
    // The budget grows with the matched length, which prunes nearly every branch near the root.
    const budget = Math.min(SUBSTITUTION_COST + 0.2 * (index - start), MAX_COST) - editCost;
    const actual = characters[index];
    if (budget < CONFUSION_COST) {
      const child = actual && node.children.get(actual);
      if (child) visitNode(child, depth + 1, index + 1, editCost);
      return;
    }
    for (const [expected, child] of node.children) {
      const substitutionCost = actual ? getSubstitutionCost(actual, expected) : Infinity;
      if (substitutionCost <= budget) {
        visitNode(child, depth + 1, index + 1, editCost + substitutionCost);
      }
      const omissionCost = getOmissionCost(expected);
      if (omissionCost <= budget) visitNode(child, depth + 1, index, editCost + omissionCost);
    }
    const childAfterInsertion = node.children.get(characters[index + 1] ?? '');
    if (childAfterInsertion && depth > 0 && !isDigit(actual!) && INSERTION_COST <= budget) {
      visitNode(childAfterInsertion, depth + 1, index + 2, editCost + INSERTION_COST);
    }
  }

  visitNode(root, 0, start, 0);
  return matches;
}
