import { TOPIC_IDS, type TopicId } from '../knowledge/topic';
import { CUE_WEIGHTS, scoreCues } from '../lexicon/scoreCues';
import { hasSkincareWord } from '../lexicon/skincareWords';
import { listMentionedActives } from './activeMentions';
import { embedText } from './encoder';
import { hasUnknownWord, scoreKeywords } from './keywordIndex';
import { computeDotProduct, computeSoftmax } from './linearModel';
import topicWeights from './topicWeights.json';

export interface RankedTopic {
  topicId: TopicId;
  probability: number;
  cueWeight: number;
}

// The factors of the three scores come from cross-validation on the example messages.
const ENCODER_FACTOR = 0.8;
const CUE_FACTOR = 0.7;
const KEYWORD_FACTOR = 5;
const OFF_TOPIC_BIAS = 1.5;

/** The share of a cue's weight that it keeps outside the sentence that asks the question. */
const BACKGROUND_FACTOR = 0.7;

/** The cue weight of `combining_actives` when two actives are joined by one of `COMBINING_WORDS`. */
const COMBINATION_WEIGHT = CUE_WEIGHTS.overriding;
const COMBINING_WORDS =
  /\b(with|and|mix\w*|together|both|same|combin\w+|alongside|plus|top of|add\w*|too|as well|cancel\w*)\b/;
const COMPARING_OR_ORDERING_WORDS =
  /\b(vs|versus|difference|better|instead|order|first|then|before|after)\b/;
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
    !COMPARING_OR_ORDERING_WORDS.test(text);
  return scoreCues(text).map((weight, index) =>
    isCombination && TOPIC_IDS[index] === 'combining_actives'
      ? COMBINATION_WEIGHT
      : Math.max(weight * BACKGROUND_FACTOR, questionWeights[index] ?? 0),
  );
}

function getOffTopicBias(text: string): number {
  if (hasSkincareWord(text)) return -OFF_TOPIC_BIAS;
  return hasUnknownWord(text) ? OFF_TOPIC_BIAS : 0;
}

/** Ranks every topic for the normalised `text`, most probable first. */
export async function rankTopics(text: string): Promise<RankedTopic[]> {
  const embedding = await embedText(text);
  const cueWeights = getCueWeights(text);
  const keywordScores = scoreKeywords(text);
  const probabilities = computeSoftmax(
    ENCODER_WEIGHTS.map(
      (weights, index) =>
        ENCODER_FACTOR * topicWeights.scale * computeDotProduct(weights, embedding) +
        KEYWORD_FACTOR * (keywordScores[index] ?? 0) +
        CUE_FACTOR * (cueWeights[index] ?? 0) +
        (TOPIC_IDS[index] === 'off_topic' ? getOffTopicBias(text) : 0),
    ),
  );
  return TOPIC_IDS.map((topicId, index) => ({
    topicId,
    probability: probabilities[index] ?? 0,
    cueWeight: cueWeights[index] ?? 0,
  })).sort((first, second) => second.probability - first.probability);
}
