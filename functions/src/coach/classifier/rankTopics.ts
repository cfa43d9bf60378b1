import { TOPIC_IDS, type TopicId } from '../knowledge/topic';
import { scoreCues } from '../lexicon/scoreCues';
import { listMentionedActives } from './activeMentions';
import { embedText } from './encoder';
import { computeDotProduct, computeSoftmax } from './linearModel';
import topicWeights from './topicWeights.json';

export interface RankedTopic {
  topicId: TopicId;
  probability: number;
  cueWeight: number;
}

/** The share of a cue's weight that it keeps outside the sentence that asks the question. */
const BACKGROUND_FACTOR = 0.7;

/** Added to `combining_actives` when two actives are joined by one of `COMBINING_WORDS`. */
const COMBINATION_WEIGHT = 10;
const COMBINING_WORDS =
  /\b(with|and|mix\w*|together|both|same|combin\w+|alongside|plus|top of|add\w*|too|as well)\b/;
const COMPARING_WORDS = /\b(vs|versus|difference|better|instead)\b/;
const QUESTION_WORDS =
  /\b(how|what|whats|which|why|when|should|can i|do i|is it|is that|any|help)\b|\?/;

const ENCODER_WEIGHTS = TOPIC_IDS.map(
  (topicId) => new Int8Array(Buffer.from(topicWeights.weights[topicId], 'base64')),
);

/** Returns the sentences of `text` that ask something, or all of `text` when none does. */
function getQuestionSentences(text: string): string {
  const sentences = text.split(/(?<=[.?]) /).filter((sentence) => QUESTION_WORDS.test(sentence));
  return sentences.join(' ') || text;
}

function getCueWeights(text: string): number[] {
  const questionWeights = scoreCues(getQuestionSentences(text));
  const isCombination =
    listMentionedActives(text).length >= 2 &&
    COMBINING_WORDS.test(text) &&
    !COMPARING_WORDS.test(text);
  return scoreCues(text).map((weight, index) =>
    isCombination && TOPIC_IDS[index] === 'combining_actives'
      ? COMBINATION_WEIGHT
      : Math.max(weight * BACKGROUND_FACTOR, questionWeights[index] ?? 0),
  );
}

/** Ranks every topic for the normalised `text`, most probable first. */
export async function rankTopics(text: string): Promise<RankedTopic[]> {
  const embedding = await embedText(text);
  const cueWeights = getCueWeights(text);
  const probabilities = computeSoftmax(
    ENCODER_WEIGHTS.map(
      (weights, index) =>
        topicWeights.scale * computeDotProduct(weights, embedding) + (cueWeights[index] ?? 0),
    ),
  );
  return TOPIC_IDS.map((topicId, index) => ({
    topicId,
    probability: probabilities[index] ?? 0,
    cueWeight: cueWeights[index] ?? 0,
  })).sort((first, second) => second.probability - first.probability);
}
