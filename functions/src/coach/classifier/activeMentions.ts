import { ACTIVE_IDS, ACTIVES, type ActiveId } from '@domain/routine/actives';
import { compilePhrases, type PhraseList } from '@domain/safety/phrasePattern';

const ACTIVE_PHRASES: Record<ActiveId, PhraseList> = {
  adapalene: 'adapalene',
  benzoylPeroxide: 'benzoyl peroxide',
  salicylicAcid: 'salicylic acid',
  retinol: 'retinols?, retinal, retinoids?, tretinoin',
  glycolicAcid: 'glycolic, ahas?, alpha hydroxy, exfoliating acids?',
  lacticAcid: 'lactic',
  vitaminC: 'vitamin c',
  azelaicAcid: 'azelaic acid',
  niacinamide: 'niacinamide',
  peptides: 'peptides?',
  polyhydroxyAcid: 'phas?, polyhydroxy, gluconolactone',
  hyaluronicAcid: 'hyaluronic acid',
};

const ACTIVE_PATTERNS = ACTIVE_IDS.map(
  (activeId) => [activeId, compilePhrases(ACTIVE_PHRASES[activeId])] as const,
);

/** Returns the actives that the normalised `text` names, in the order of their first mention. */
export function listMentionedActives(text: string): ActiveId[] {
  return ACTIVE_PATTERNS.map(([activeId, pattern]) => ({ activeId, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ activeId }) => activeId);
}

/** Returns the name to use for `activeId` in a reply to `text`. Tretinoin follows retinol's rules. */
export function getMentionedName(activeId: ActiveId, text: string): string {
  return activeId === 'retinol' && text.includes('tretinoin')
    ? 'tretinoin'
    : ACTIVES[activeId].name;
}
