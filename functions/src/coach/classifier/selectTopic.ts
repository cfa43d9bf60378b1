import type { SkincareTopicId, TopicId } from '../knowledge/topic';
import { CUE_WEIGHTS } from '../lexicon/scoreCues';
import { hasSkincareWord } from '../lexicon/skincareWords';
import { rankTopics, type RankedTopic } from './rankTopics';

type TopicSelection =
  | { kind: 'topic' | 'followUp'; topicId: SkincareTopicId }
  | { kind: 'unsure'; closestTopicIds: SkincareTopicId[] }
  | { kind: 'offTopic' };

const MAX_FOLLOW_UP_WORD_COUNT = 9;
const MIN_PROBABILITY = 0.2;
const CLOSEST_TOPIC_COUNT = 3;

/** Words that can form a question without naming a subject of their own. */
const FOLLOW_UP_WORDS = new Set(
  `a about after again already am an and any anything apply are at bad be before best better but buy can
  could daily day days do does else even evening every exactly explain for get go good got happen happens
  help how hows i if in is it its just kind last long many me mean more morning much need next night not
  now of often ok okay on once one ones or per please pm product products put really recommend safe should
  so soon start stop take tell that the them then these they this those though time times to too tonight twice
  type until use using we week what whats when where which why will with work works worth would yes you`.split(
    /\s+/,
  ),
);

export function isFollowUp(text: string): boolean {
  const words = text.match(/[a-z0-9]+/g) ?? [];
  return (
    words.length <= MAX_FOLLOW_UP_WORD_COUNT && words.every((word) => FOLLOW_UP_WORDS.has(word))
  );
}

function listSkincareTopicIds(ranking: readonly RankedTopic[]): SkincareTopicId[] {
  return ranking.map(({ topicId }) => topicId).filter((topicId) => topicId !== 'off_topic');
}

/** Selects the topic of the normalised `text`. A question with no subject keeps `previousTopicId`. */
export async function selectTopic(
  text: string,
  previousTopicId: TopicId | null,
): Promise<TopicSelection> {
  const ranking = await rankTopics(text);
  const [best] = ranking;
  if (!best) throw new Error('rankTopics returned no topics');
  const unsure: TopicSelection = {
    kind: 'unsure',
    closestTopicIds: listSkincareTopicIds(ranking).slice(0, CLOSEST_TOPIC_COUNT),
  };

  // "What do I use tonight?" has only follow-up words, but asks about the routine.
  const asksAboutRoutine = best.topicId === 'my_routine' && best.cueWeight >= CUE_WEIGHTS.decisive;
  if (isFollowUp(text) && !asksAboutRoutine) {
    if (previousTopicId && previousTopicId !== 'off_topic')
      return { kind: 'followUp', topicId: previousTopicId };
    if (best.cueWeight < CUE_WEIGHTS.strong) return unsure;
  }
  if (best.topicId === 'off_topic') {
    return hasSkincareWord(text) && best.cueWeight === 0 ? unsure : { kind: 'offTopic' };
  }
  if (best.probability >= MIN_PROBABILITY) return { kind: 'topic', topicId: best.topicId };
  return hasSkincareWord(text) || best.cueWeight > 0 ? unsure : { kind: 'offTopic' };
}
