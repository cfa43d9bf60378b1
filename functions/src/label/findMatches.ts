import {
  INSERTION_COSTS,
  OMISSION_COSTS,
  SUBSTITUTION_COST,
  SUBSTITUTION_COSTS,
} from './editCosts';
import { LEXICON_TRIE, type LexiconEntry, type TrieNode } from './lexicon';

export interface Match {
  entry: LexiconEntry;
  /** The index after the last matched character. */
  end: number;
  editCost: number;
}

/** A whole name is stronger evidence than one word, so it may differ more from the text. */
const MAX_COST_PER_CHARACTER = {
  name: 0.22,
  word: 0.12,
  listHeading: 0.12,
  otherHeading: 0.06,
};
/** The budget grows with the matched length, which prunes nearly every branch near the root. */
const BUDGET_PER_CHARACTER = 0.17;

/** Returns the lexicon entries within `maxCost` of upper-case `characters` from index `start`. */
export function findMatches(characters: string, start: number, maxCost: number): Match[] {
  const matches: Match[] = [];

  function visitNode(node: TrieNode, depth: number, index: number, editCost: number): void {
    const { entry } = node;
    if (entry && index > start && editCost <= MAX_COST_PER_CHARACTER[entry.kind] * depth) {
      matches.push({ entry, end: index, editCost });
    }
    const budget =
      Math.min(SUBSTITUTION_COST + BUDGET_PER_CHARACTER * (index - start), maxCost) - editCost;
    const code = index < characters.length ? characters.charCodeAt(index) : undefined;
    const nextCode = characters.charCodeAt(index + 1);
    for (const child of node.children) {
      const omissionCost = OMISSION_COSTS[child.code]!;
      if (omissionCost <= budget) visitNode(child, depth + 1, index, editCost + omissionCost);
      if (code === undefined) continue;
      const substitutionCost = SUBSTITUTION_COSTS[code]![child.code]!;
      if (substitutionCost <= budget) {
        visitNode(child, depth + 1, index + 1, editCost + substitutionCost);
      }
      const insertionCost = INSERTION_COSTS[code]!;
      if (child.code === nextCode && depth > 0 && insertionCost <= budget) {
        visitNode(child, depth + 1, index + 2, editCost + insertionCost);
      }
    }
  }

  visitNode(LEXICON_TRIE, 0, start, 0);
  return matches;
}
