import { needsGentleCare } from '@domain/profile/profile';
import { ACTIVES, isStrongActive, type ActiveId } from '@domain/routine/actives';
import { compilePhrases } from '@domain/safety/phrasePattern';

import { getMentionedName } from '../classifier/activeMentions';
import {
  describeActiveFrequency,
  describeActivePeriod,
  describeActiveResults,
  describeStrongActive,
  formatResultWeeks,
} from '../knowledge/activeFacts';
import type { Detail, GeneralTopicId, QuestionType } from '../knowledge/topic';
import { TOPICS } from '../knowledge/topics';
import { getStrongActiveWarning, removeStrongActiveAdvice } from './gentleCare';
import { getActiveNote, getProfileNote } from './profileNote';
import type { CoachRequest, Question } from './question';
import { fitReply, removeRepeatedSentences, splitSentences } from './replyText';
import { listRoutineActives } from './routineFacts';
import { prependVerdict } from './verdict';

/** The actives that a question on each topic can name in place of the topic's default active. */
const TOPIC_ACTIVES: Partial<Record<GeneralTopicId, readonly ActiveId[]>> = {
  exfoliation: ['glycolicAcid', 'lacticAcid', 'polyhydroxyAcid'],
  hydrating_ingredients: ['peptides'],
  retinoids: ['adapalene', 'retinol'],
};

const USAGE_QUESTION_TYPES: readonly QuestionType[] = ['how', 'when', 'howOften'];

const ASKS_FOR_RESULTS = compilePhrases('how (long|soon)(?! ~ (leave|wait)), results?, working');

const ASKS_ABOUT_BASIC_STEPS = compilePhrases(
  '(can|ok|okay|fine|safe) (\\w+ ){0,6}(with|under) (my |a )?(moisturiser|sunscreen|spf)',
);

const STATES_FREQUENCY = compilePhrases('weekly, times a (day|week), a week, seven shaves');

/** Returns the active that the question is about, or undefined when `topicId` concerns none. */
function findSubjectActive(topicId: GeneralTopicId, question: Question): ActiveId | undefined {
  if (topicId === 'results_timeline') return question.activeIds[0];
  const { profileNote } = TOPICS[topicId];
  return (
    question.activeIds.find((activeId) => TOPIC_ACTIVES[topicId]?.includes(activeId)) ??
    ('activeId' in profileNote ? profileNote.activeId : undefined)
  );
}

function findActiveFact(
  topicId: GeneralTopicId,
  question: Question,
  activeId: ActiveId,
): string | null {
  const name = getMentionedName(activeId, question.text);
  if (topicId === 'results_timeline' || ASKS_FOR_RESULTS.test(question.text)) {
    return describeActiveResults(activeId, name);
  }
  if (ASKS_ABOUT_BASIC_STEPS.test(question.text)) {
    return `Yes, you can use ${name} with moisturiser and sunscreen. It goes on before both.`;
  }
  if (question.type === 'when') return describeActivePeriod(activeId, name);
  if (question.type === 'howOften') return describeActiveFrequency(activeId, name);
  return null;
}

function findDetail(details: readonly Detail[], text: string): string | undefined {
  return details.find(([phrases]) => compilePhrases(phrases).test(text))?.[1];
}

/** Returns the sentences that answer the question, then the advice that supports them. */
function selectAdvice(
  topicId: GeneralTopicId,
  question: Question,
): [opening: string, body: string] {
  const topic = TOPICS[topicId];
  const exception = findDetail(topic.exceptions ?? [], question.text);
  if (exception) return [exception, ''];

  const activeId = findSubjectActive(topicId, question);
  const detail = findDetail(topic.details, question.text);
  const isDetailUsable = question.type !== 'howOften' || STATES_FREQUENCY.test(detail ?? '');
  const opening =
    (activeId && findActiveFact(topicId, question, activeId)) ??
    (isDetailUsable ? detail : undefined) ??
    (question.type && topic[question.type]);
  return opening
    ? [opening, removeRepeatedSentences(topic.summary, opening)]
    : [topic.summary, removeRepeatedSentences(topic.how, topic.summary)];
}

function getRoutineTimeline({ routines }: CoachRequest): string {
  const timelines = listRoutineActives(routines).map(
    (activeId) => `${formatResultWeeks(activeId)} for ${ACTIVES[activeId].name}`,
  );
  return timelines.length > 0 ? `In your routine, allow ${timelines.join(', and ')}.` : '';
}

function selectProfileNote(
  request: CoachRequest,
  topicId: GeneralTopicId,
  question: Question,
): string {
  const activeId = findSubjectActive(topicId, question);
  if (activeId) {
    // A topic's default active, such as retinol, is irrelevant to a question that does not name it.
    const isRelevant =
      question.activeIds.includes(activeId) ||
      listRoutineActives(request.routines).includes(activeId);
    return isRelevant
      ? getActiveNote(request.routines, activeId, getMentionedName(activeId, question.text))
      : getProfileNote(request, { subject: 'skinType' });
  }
  if (topicId === 'results_timeline') return getRoutineTimeline(request);
  return getProfileNote(request, TOPICS[topicId].profileNote);
}

/** Composes the reply on `topicId`. A `checkAdvice` that is not empty replaces the profile note. */
export function answerTopic(
  request: CoachRequest,
  topicId: GeneralTopicId,
  question: Question,
  checkAdvice: string,
): string {
  const [opening, body] = selectAdvice(topicId, question);
  const activeId = findSubjectActive(topicId, question);
  const closing = checkAdvice || selectProfileNote(request, topicId, question);
  const answer = prependVerdict(opening, question.text);
  if (!needsGentleCare(request.profile)) return fitReply(answer, body, closing);

  if (activeId && isStrongActive(activeId)) {
    const warning = getStrongActiveWarning(request.profile, [
      getMentionedName(activeId, question.text),
    ]);
    const asksAboutUse = question.type !== null && USAGE_QUESTION_TYPES.includes(question.type);
    const fact = asksAboutUse
      ? `If your doctor has advised it: ${splitSentences(opening)[0]}`
      : describeStrongActive(activeId);
    return fitReply(warning, fact, closing);
  }

  const { gentleAdvice = '' } = TOPICS[topicId];
  const gentleOpening = removeStrongActiveAdvice(opening);
  const gentleBody = removeStrongActiveAdvice(body);
  if (gentleOpening === opening && gentleBody === body) {
    return fitReply(question.activeIds.some(isStrongActive) ? opening : answer, body, closing);
  }
  const isAnswerKept =
    gentleOpening !== '' && opening.startsWith(splitSentences(gentleOpening)[0] ?? '');
  const parts = isAnswerKept ? [gentleOpening, gentleAdvice] : [gentleAdvice, gentleOpening];
  return fitReply(parts.join(' ').trim(), gentleBody, closing);
}
