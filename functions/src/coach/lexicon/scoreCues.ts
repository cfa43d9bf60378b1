import { compilePhrases, type PhraseList } from '@domain/safety/phrasePattern';

import { TOPIC_IDS, type TopicId } from '../knowledge/topic';
import { CONCERN_CUES } from './concernCues';
import type { TopicCues } from './cues';
import { PRODUCT_CUES } from './productCues';
import { USER_DATA_CUES } from './userDataCues';

interface Cue {
  weight: number;
  /** The cue matches when all of these do. */
  patterns: RegExp[];
}

export const CUE_WEIGHTS = { overriding: 16, pair: 7, decisive: 6, strong: 3.5, weak: 1.5 };

const CUE_TABLE: Record<TopicId, TopicCues> = {
  ...CONCERN_CUES,
  ...PRODUCT_CUES,
  ...USER_DATA_CUES,
};

function createCue(weight: number, phraseLists: readonly PhraseList[]): Cue {
  return { weight, patterns: phraseLists.map((phrases) => compilePhrases(phrases)) };
}

/** Returns the cues in descending order of weight. */
function compileCues({ overriding, pairs = [], decisive, strong, weak }: TopicCues): Cue[] {
  return [
    ...(overriding ? [createCue(CUE_WEIGHTS.overriding, [overriding])] : []),
    ...pairs.map((pair) => createCue(CUE_WEIGHTS.pair, pair)),
    ...(decisive ? [createCue(CUE_WEIGHTS.decisive, [decisive])] : []),
    ...(strong ? [createCue(CUE_WEIGHTS.strong, [strong])] : []),
    ...(weak ? [createCue(CUE_WEIGHTS.weak, [weak])] : []),
  ];
}

const CUES_BY_TOPIC = TOPIC_IDS.map((topicId) => compileCues(CUE_TABLE[topicId]));

/** Returns the weight of each topic's best cue in the normalised `text`, in `TOPIC_IDS` order. */
export function scoreCues(text: string): number[] {
  return CUES_BY_TOPIC.map(
    (cues) =>
      cues.find(({ patterns }) => patterns.every((pattern) => pattern.test(text)))?.weight ?? 0,
  );
}
