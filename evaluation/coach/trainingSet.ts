import { createHash } from 'node:crypto';

import { normalizeQuestion } from '../../functions/src/coach/classifier/normalizeQuestion';
import { listExampleMessages } from '../../functions/src/coach/examples/examples';
import { TOPIC_IDS, type TopicId } from '../../functions/src/coach/knowledge/topic';

interface TrainingExample {
  topicId: TopicId;
  /** Normalised, as the encoder receives it. */
  text: string;
}

export function listTrainingExamples(): TrainingExample[] {
  return TOPIC_IDS.flatMap((topicId) =>
    listExampleMessages(topicId).map((message) => ({ topicId, text: normalizeQuestion(message) })),
  );
}

export function hashTrainingExamples(examples: readonly TrainingExample[]): string {
  return createHash('sha256').update(JSON.stringify(examples)).digest('hex');
}
