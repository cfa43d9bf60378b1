import { TOPIC_QUESTIONS } from '../knowledge/suggestions';
import type { TopicId } from '../knowledge/topic';
import { ACNE_EXAMPLES } from './acneExamples';
import { CONCERN_EXAMPLES } from './concernExamples';
import { INGREDIENT_EXAMPLES } from './ingredientExamples';
import { LIFESTYLE_EXAMPLES } from './lifestyleExamples';
import { OTHER_EXAMPLES } from './otherExamples';
import { ROUTINE_EXAMPLES } from './routineExamples';
import { SHAVING_EXAMPLES } from './shavingExamples';

/** Model-written messages on each topic, separated by "|" or a line break. */
const EXAMPLES: Record<TopicId, string> = {
  ...ACNE_EXAMPLES,
  ...CONCERN_EXAMPLES,
  ...INGREDIENT_EXAMPLES,
  ...LIFESTYLE_EXAMPLES,
  ...OTHER_EXAMPLES,
  ...ROUTINE_EXAMPLES,
  ...SHAVING_EXAMPLES,
};

export function listExampleMessages(topicId: TopicId): string[] {
  const messages = EXAMPLES[topicId].trim().split(/\s*[|\n]\s*/);
  return topicId === 'off_topic' ? messages : [...messages, TOPIC_QUESTIONS[topicId]];
}
