import { createHash } from 'node:crypto';

import { normalizeQuestion } from '../../functions/src/coach/classifier/normalizeQuestion';
import { TOPIC_QUESTIONS } from '../../functions/src/coach/knowledge/suggestions';
import { TOPIC_IDS, type TopicId } from '../../functions/src/coach/knowledge/topic';
import { CONCERN_EXAMPLES } from './examples/concernExamples';
import { PRODUCT_EXAMPLES } from './examples/productExamples';

export interface TrainingExample {
  topicId: TopicId;
  /** Normalised, as the encoder receives it. */
  text: string;
}

const EXAMPLES: Record<TopicId, string> = { ...CONCERN_EXAMPLES, ...PRODUCT_EXAMPLES };

export function listTrainingExamples(): TrainingExample[] {
  return TOPIC_IDS.flatMap((topicId) => {
    const messages = EXAMPLES[topicId].split(/[|\n]/);
    if (topicId !== 'off_topic') messages.push(TOPIC_QUESTIONS[topicId]);
    return messages.map((message) => ({ topicId, text: normalizeQuestion(message.trim()) }));
  });
}

export function hashTrainingExamples(examples: readonly TrainingExample[]): string {
  return createHash('sha256').update(JSON.stringify(examples)).digest('hex');
}
