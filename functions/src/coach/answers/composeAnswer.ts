import type { SkincareTopicId } from '../knowledge/topic';
import { answerCombination, listCombinedActives } from './answerCombination';
import { answerProfile } from './answerProfile';
import { answerProgress } from './answerProgress';
import { answerRoutine } from './answerRoutine';
import { answerScan } from './answerScan';
import { answerTopic } from './answerTopic';
import type { CoachRequest, Question } from './question';
import { fitReply } from './replyText';

/** Returns the reply text on `topicId`, ending with `checkAdvice` unless that is empty. */
export function composeAnswer(
  request: CoachRequest,
  topicId: SkincareTopicId,
  question: Question,
  checkAdvice: string,
): string {
  const appendCheckAdvice = (answer: string): string =>
    checkAdvice ? fitReply('', answer, checkAdvice) : answer;
  switch (topicId) {
    case 'my_profile':
      return appendCheckAdvice(answerProfile(request, question));
    case 'my_progress':
      return appendCheckAdvice(answerProgress(request, question));
    case 'my_routine':
      return appendCheckAdvice(answerRoutine(request, question));
    case 'my_scan':
      return appendCheckAdvice(answerScan(request, question));
    case 'combining_actives': {
      const activeIds = listCombinedActives(request, question);
      if (activeIds.length >= 2)
        return appendCheckAdvice(answerCombination(request, question, activeIds));
    }
  }
  return answerTopic(request, topicId, question, checkAdvice);
}
