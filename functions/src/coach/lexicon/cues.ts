import type { PhraseList } from '@domain/safety/phrasePattern';

import type { TopicId } from '../knowledge/topic';

/** The phrases of a normalised question that point to one topic, by weight of evidence. */
export interface TopicCues {
  /** States what is asked about a product, which outweighs the product's own name. */
  overriding?: PhraseList;
  /** Settles the topic unless another topic has a cue of the same weight. */
  decisive?: PhraseList;
  /** Each pair is decisive when the message has a phrase from both lists. */
  pairs?: readonly (readonly [PhraseList, PhraseList])[];
  /** Names the subject of the topic. */
  strong?: PhraseList;
  /** Often appears as background to a question on another topic. */
  weak?: PhraseList;
}

export type CueTable = Partial<Record<TopicId, TopicCues>>;

export const ACNE_WORDS = `acne, pimples?, (?<!(dark|brown|sun|age|bald) )spots?, breakouts,
  (break|breaks|breaking|broke|broken) (me )?out, whiteheads, blemish*, spotty`;
export const SUNSCREEN_WORDS = 'sunscreen, spf ?\\d{0,3}, factor \\d\\d';
export const SHAVING_WORDS = 'shav*, razors?, trimm*, clippers?, (?<!shoulder )blades?';
export const ACTIVE_WORDS = `retin*, tretinoin, adapalene, benzoyl peroxide, acids?, glycolic, ahas?,
  vitamin c, niacinamide, peptides?`;
export const PRODUCT_WORDS = `${ACTIVE_WORDS}, ${SUNSCREEN_WORDS}, moisturiser?, cleanser, serums?,
  toner, creams?, lotions?, products?, treatments?, gel, skincare, stuff`;
