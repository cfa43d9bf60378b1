import type { CallableRequest, CallableResponse } from '@domain/contracts/callables';
import { coachReplyRequestSchema } from '@domain/contracts/coachReply';

import { composeAnswer } from '../../functions/src/coach/answers/composeAnswer';
import { listMentionedActives } from '../../functions/src/coach/classifier/activeMentions';
import { normalizeQuestion } from '../../functions/src/coach/classifier/normalizeQuestion';
import { findQuestionType } from '../../functions/src/coach/classifier/questionType';
import { RELATED_TOPICS, TOPIC_QUESTIONS } from '../../functions/src/coach/knowledge/suggestions';
import type { SkincareTopicId } from '../../functions/src/coach/knowledge/topic';

export const RAZOR_BURN_QUESTION = 'I get razor burn on my neck. What should I use after shaving?';

const TOPIC_IDS_BY_QUESTION = new Map<string, SkincareTopicId>([
  ...Object.entries(TOPIC_QUESTIONS).map(
    ([topicId, question]) => [question, topicId as SkincareTopicId] as const,
  ),
  [RAZOR_BURN_QUESTION, 'razor_burn'],
  ['What changed since my last scan?', 'my_scan'],
  ['Why does my routine include adapalene?', 'my_routine'],
]);

/**
 * Validates `request` and composes the reply with the server's own code. The sentence encoder runs
 * only in Node, so a table selects the topic, and any other message gets the skincare basics.
 */
export function handleCoachReply(
  request: CallableRequest<'coachReply'>,
): CallableResponse<'coachReply'> {
  const { message } = coachReplyRequestSchema.parse(request);
  const topicId = TOPIC_IDS_BY_QUESTION.get(message) ?? 'routine_basics';
  const text = normalizeQuestion(message);
  const question = { text, type: findQuestionType(text), activeIds: listMentionedActives(text) };
  return {
    text: composeAnswer(request, topicId, question, ''),
    topicId,
    escalationLevel: 'none',
    suggestions: RELATED_TOPICS[topicId].map((relatedId) => TOPIC_QUESTIONS[relatedId]),
  };
}
