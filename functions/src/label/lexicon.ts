import { listKnownNames, listVocabularyWords } from '../ingredients/vocabulary';
import { LIST_TITLES, OTHER_HEADINGS } from './headings';

export interface LexiconEntry {
  /** The upper-case spelling, with its spaces and punctuation. */
  spelling: string;
  /** A `name` is a whole ingredient, and a `word` is a part of one. The headings delimit a list. */
  kind: 'name' | 'word' | 'listHeading' | 'otherHeading';
  /** From 0 for the most frequent entry of its kind to 1 for the least frequent. */
  rarity: number;
}

/** A trie over letters and digits. It ignores spaces and punctuation, which recognition loses. */
export interface TrieNode {
  /** The character code that leads to this node from its parent. */
  code: number;
  children: TrieNode[];
  entry?: LexiconEntry;
}

const NGRAM_LENGTH = 5;

function toAlphanumeric(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

function insertEntries(root: TrieNode, spellings: string[], kind: LexiconEntry['kind']): void {
  spellings.forEach((spelling, index) => {
    let node = root;
    for (const character of toAlphanumeric(spelling)) {
      const code = character.charCodeAt(0);
      const child = node.children.find((candidate) => candidate.code === code);
      const nextNode = child ?? { code, children: [], entry: undefined };
      if (!child) node.children = node.children.concat(nextNode);
      node = nextNode;
    }
    node.entry ??= { spelling, kind, rarity: Math.log(index + 1) / Math.log(spellings.length) };
  });
}

function createTrie(): TrieNode {
  const root: TrieNode = { code: 0, children: [], entry: undefined };
  insertEntries(root, [...LIST_TITLES.keys()], 'listHeading');
  insertEntries(root, OTHER_HEADINGS, 'otherHeading');
  insertEntries(root, listKnownNames(), 'name');
  insertEntries(root, listVocabularyWords(), 'word');
  return root;
}

function listNgrams(text: string): string[] {
  const characters = toAlphanumeric(text);
  return Array.from({ length: characters.length - NGRAM_LENGTH + 1 }, (_, index) =>
    characters.slice(index, index + NGRAM_LENGTH),
  );
}

export const LEXICON_TRIE = createTrie();

const KNOWN_NGRAMS = new Set([...listKnownNames(), ...LIST_TITLES.keys()].flatMap(listNgrams));

/** Returns the share, from 0 to 1, of `text` that resembles a list, even with names cut off. */
export function getListLikeness(text: string): number {
  const ngrams = text.split(/[,.:()]/).flatMap(listNgrams);
  return ngrams.filter((ngram) => KNOWN_NGRAMS.has(ngram)).length / Math.max(ngrams.length, 1);
}
