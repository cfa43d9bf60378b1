import type { CallableRequest } from '@domain/contracts/callables';
import type { ActiveId } from '@domain/routine/actives';

import type { QuestionType } from '../knowledge/topic';

export type CoachRequest = CallableRequest<'coachReply'>;

export interface Question {
  /** The normalised message. */
  text: string;
  type: QuestionType | null;
  /** The actives that the message names. A follow-up inherits those of the previous message. */
  activeIds: ActiveId[];
}
