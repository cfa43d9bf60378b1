import { listExampleMessages } from '../examples/examples';
import { GENERAL_TOPIC_IDS, QUESTION_TYPES, TOPIC_IDS, type TopicId } from '../knowledge/topic';
import { TOPICS } from '../knowledge/topics';

const STEM_LENGTH = 6;

/** A word in an example message counts this many times as much as a word in an answer. */
const EXAMPLE_WEIGHT = 2;

/** Added to each stem's total count, so that a stem seen once is weak evidence. */
const SMOOTHING_COUNT = 2;

function listStems(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z]{3,}/g) ?? [];
  return words.map((word) => word.replace(/(?<=...)(ing|ed|es|s|e|y)$/, '').slice(0, STEM_LENGTH));
}

function getAnswerText(topicId: TopicId): string {
  const generalTopicId = GENERAL_TOPIC_IDS.find((id) => id === topicId);
  if (!generalTopicId) return '';
  const topic = TOPICS[generalTopicId];
  return [
    topic.summary,
    ...QUESTION_TYPES.map((type) => topic[type]),
    ...topic.details.flat(),
    ...(topic.exceptions ?? []).flat(),
  ].join(' ');
}

/** Maps each stem to its weighted count in every topic, in `TOPIC_IDS` order. */
function createIndex(): Map<string, number[]> {
  const countsByStem = new Map<string, number[]>();
  TOPIC_IDS.forEach((topicId, topicIndex) => {
    const sources = [
      [listExampleMessages(topicId).join(' '), EXAMPLE_WEIGHT],
      [getAnswerText(topicId), 1],
    ] as const;
    for (const [text, weight] of sources) {
      for (const stem of listStems(text)) {
        const counts = countsByStem.get(stem) ?? TOPIC_IDS.map(() => 0);
        counts[topicIndex] = (counts[topicIndex] ?? 0) + weight;
        countsByStem.set(stem, counts);
      }
    }
  });
  return countsByStem;
}

const COUNTS_BY_STEM = createIndex();

/** Sums each topic's share of the uses of every stem in `text`, in `TOPIC_IDS` order. */
export function scoreKeywords(text: string): number[] {
  const scores = TOPIC_IDS.map(() => 0);
  for (const stem of new Set(listStems(text))) {
    const counts = COUNTS_BY_STEM.get(stem) ?? [];
    const total = counts.reduce((sum, count) => sum + count, SMOOTHING_COUNT);
    counts.forEach((count, index) => {
      scores[index] = (scores[index] ?? 0) + count / total;
    });
  }
  return scores;
}

/** True when `text` has a word that no skincare example or answer uses. */
export function hasUnknownWord(text: string): boolean {
  return listStems(text).some((stem) => {
    const counts = COUNTS_BY_STEM.get(stem) ?? [];
    return counts.every((count, index) => count === 0 || TOPIC_IDS[index] === 'off_topic');
  });
}
