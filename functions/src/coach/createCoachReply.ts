import type { CallableRequest, CallableResponse } from '@domain/contracts/callables';
import { findCheckAdvice } from '@domain/safety/findCheckAdvice';
import { findSafetyAdvice } from '@domain/safety/findSafetyAdvice';

import { composeAnswer } from './answers/composeAnswer';
import type { CoachRequest, Question } from './answers/question';
import { findSmallTalkReply } from './answers/smallTalk';
import { listMentionedActives } from './classifier/activeMentions';
import { normalizeQuestion } from './classifier/normalizeQuestion';
import { findQuestionType } from './classifier/questionType';
import { isFollowUp, selectTopic } from './classifier/selectTopic';
import { RELATED_TOPICS, TOPIC_QUESTIONS } from './knowledge/suggestions';
import { isTopicId, type SkincareTopicId, type TopicId } from './knowledge/topic';

type CoachReply = CallableResponse<'coachReply'>;

const OFF_TOPIC_TEXT =
  "I can't help with that one, but ask me anything about skincare, shaving or your routine.";
const UNSURE_TEXT =
  "I'm not sure I've understood. Pick the closest question below, or tell me more about your skin. If you feel ill or unsafe, call a doctor or emergency services.";

function createReply(
  text: string,
  topicId: TopicId | null,
  suggestedTopicIds: readonly SkincareTopicId[],
): CoachReply {
  const suggestions = suggestedTopicIds.map((suggestedId) => TOPIC_QUESTIONS[suggestedId]);
  return { text, topicId, escalationLevel: 'none', suggestions };
}

function findPreviousTopicId({ recentTurns }: CoachRequest): TopicId | null {
  const topicId = recentTurns.findLast(
    (turn) => turn.role === 'coach' && turn.topicId !== null,
  )?.topicId;
  return isTopicId(topicId) ? topicId : null;
}

/** Returns the actives named in the latest user turn that is not itself a follow-up. */
function listPreviousActives({ recentTurns }: CoachRequest): Question['activeIds'] {
  const text = recentTurns
    .filter((turn) => turn.role === 'user')
    .map((turn) => normalizeQuestion(turn.text))
    .findLast((turnText) => !isFollowUp(turnText));
  return listMentionedActives(text ?? '');
}

/** Answers `request.message`. Safety rules take precedence over every topic. */
export async function createCoachReply(
  request: CallableRequest<'coachReply'>,
): Promise<CoachReply> {
  const safetyAdvice = findSafetyAdvice(request.message);
  if (safetyAdvice) return { ...safetyAdvice, suggestions: [] };

  const text = normalizeQuestion(request.message);
  const smallTalkReply = findSmallTalkReply(text);
  if (smallTalkReply) return createReply(smallTalkReply, null, RELATED_TOPICS.off_topic);

  const selection = await selectTopic(text, findPreviousTopicId(request));
  const checkAdvice = findCheckAdvice(request.message);
  if ('topicId' in selection) {
    const { kind, topicId } = selection;
    const activeIds =
      kind === 'followUp' ? listPreviousActives(request) : listMentionedActives(text);
    const question = { text, type: findQuestionType(text), activeIds };
    return createReply(
      composeAnswer(request, topicId, question, checkAdvice ?? ''),
      topicId,
      RELATED_TOPICS[topicId],
    );
  }
  if (checkAdvice) {
    return createReply(`I can't tell what that is from a description. ${checkAdvice}`, null, [
      'prescription_treatment',
    ]);
  }
  return selection.kind === 'unsure'
    ? createReply(UNSURE_TEXT, null, selection.closestTopicIds)
    : createReply(OFF_TOPIC_TEXT, 'off_topic', RELATED_TOPICS.off_topic);
}
