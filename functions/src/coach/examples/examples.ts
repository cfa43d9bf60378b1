import { TOPIC_QUESTIONS } from '../knowledge/suggestions';
import type { TopicId } from '../knowledge/topic';
import { CONCERN_EXAMPLES } from './concernExamples';
import { INGREDIENT_EXAMPLES } from './ingredientExamples';
import { OTHER_EXAMPLES } from './otherExamples';
import { ROUTINE_EXAMPLES } from './routineExamples';

/** Model-written messages on each topic, separated by "|" or a line break. */
const EXAMPLES: Record<TopicId, string> = {
  ...CONCERN_EXAMPLES,
  ...INGREDIENT_EXAMPLES,
  ...ROUTINE_EXAMPLES,
  ...OTHER_EXAMPLES,
};

export function listExampleMessages(topicId: TopicId): string[] {
  const messages = EXAMPLES[topicId].trim().split(/\s*[|\n]\s*/);
  return topicId === 'off_topic' ? messages : [...messages, TOPIC_QUESTIONS[topicId]];
}
