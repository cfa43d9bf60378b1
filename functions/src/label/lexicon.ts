import { listKnownNames, listVocabularyWords } from '../ingredients/vocabulary';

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
  children: Map<string, TrieNode>;
  entry?: LexiconEntry;
}

export interface Lexicon {
  root: TrieNode;
  /** Words that end a name more often than not, such as EXTRACT. */
  finalWords: Set<string>;
  /** Words that start a name more often than not, such as SODIUM. */
  initialWords: Set<string>;
  /** Every run of NGRAM_LENGTH characters in a known name. */
  ngrams: Set<string>;
}

const NGRAM_LENGTH = 5;

const LIST_HEADINGS = ['INGREDIENTS', 'INGREDIENT', 'INGREDIENTES', 'INGREDIENTI', 'INCI'];
const OTHER_HEADINGS = [
  'DIRECTIONS',
  'WARNINGS',
  'CAUTION',
  'FREE FROM',
  'FREE OF',
  'WITHOUT',
  'CONTAINS NO',
  'NOT CONTAIN',
  'MADE IN',
];

export function toAlphanumeric(text: string): string {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

function insertEntries(root: TrieNode, spellings: string[], kind: LexiconEntry['kind']): void {
  spellings.forEach((spelling, index) => {
    let node = root;
    for (const character of toAlphanumeric(spelling)) {
      if (!node.children.has(character)) node.children.set(character, { children: new Map() });
      node = node.children.get(character)!;
    }
    node.entry ??= { spelling, kind, rarity: Math.log(index + 1) / Math.log(spellings.length) };
  });
}

/** Returns the words that are at `wordIndex` in most of the names that contain them. */
function findWordsUsuallyAt(names: string[], wordIndex: 0 | -1): Set<string> {
  const balances = new Map<string, number>();
  for (const name of names) {
    const words: string[] = name.match(/[A-Z]+|\d+/g) ?? [];
    for (const word of words) {
      balances.set(word, (balances.get(word) ?? 0) + (word === words.at(wordIndex) ? 1 : -1));
    }
  }
  return new Set([...balances].filter(([, balance]) => balance > 0).map(([word]) => word));
}

function listNgrams(text: string): string[] {
  const characters = toAlphanumeric(text);
  return Array.from({ length: characters.length - NGRAM_LENGTH + 1 }, (_, index) =>
    characters.slice(index, index + NGRAM_LENGTH),
  );
}

function createLexicon(): Lexicon {
  const names = listKnownNames();
  const root: TrieNode = { children: new Map() };
  insertEntries(root, LIST_HEADINGS, 'listHeading');
  insertEntries(root, OTHER_HEADINGS, 'otherHeading');
  insertEntries(root, names, 'name');
  insertEntries(root, listVocabularyWords(), 'word');
  return {
    root,
    finalWords: findWordsUsuallyAt(names, -1),
    initialWords: findWordsUsuallyAt(names, 0),
    ngrams: new Set(names.flatMap(listNgrams)),
  };
}

let lexicon: Lexicon | undefined;

export function getLexicon(): Lexicon {
  return (lexicon ??= createLexicon());
}

/** Returns the share, from 0 to 1, of `text` that resembles ingredient names, even cut-off ones. */
export function getIngredientLikeness(text: string): number {
  const textNgrams = text.split(/[,.]/).flatMap(listNgrams);
  const { ngrams } = getLexicon();
  return textNgrams.filter((ngram) => ngrams.has(ngram)).length / Math.max(textNgrams.length, 1);
}
