import { needsGentleCare } from '@domain/profile/profile';
import { ACTIVES, isStrongActive, type ActiveId } from '@domain/routine/actives';
import { findConflictReason } from '@domain/routine/conflicts';
import { formatList } from '@domain/text/phrases';

import { getMentionedName } from '../classifier/activeMentions';
import { getStrongActiveWarning } from './gentleCare';
import { getTreatmentsNote } from './profileNote';
import type { CoachRequest, Question } from './question';
import { fitReply } from './replyText';
import { listRoutineActives } from './routineFacts';

interface Conflict {
  firstId: ActiveId;
  secondId: ActiveId;
  reason: string;
}

type GetName = (activeId: ActiveId) => string;

const MAX_NAMED_ACTIVE_COUNT = 4;

function findConflict(activeIds: readonly ActiveId[]): Conflict | undefined {
  return activeIds
    .flatMap((firstId) =>
      activeIds.flatMap((secondId) => {
        const reason = findConflictReason(firstId, secondId);
        return reason ? [{ firstId, secondId, reason }] : [];
      }),
    )
    .at(0);
}

function describeSeparation({ firstId, secondId }: Conflict, getName: GetName): string {
  const orders = [
    [firstId, secondId],
    [secondId, firstId],
  ] as const;
  const order = orders.find(
    ([morningId, nightId]) =>
      ACTIVES[morningId].periods.includes('AM') && ACTIVES[nightId].periods.includes('PM'),
  );
  return order
    ? `Keep them separate, with ${getName(order[0])} in the morning and ${getName(order[1])} at night, or alternate days to limit irritation.`
    : 'Pick one, or alternate them on separate nights to limit irritation.';
}

/** Returns the actives to check. A single named active is checked against the user's own. */
export function listCombinedActives(request: CoachRequest, question: Question): ActiveId[] {
  const { activeIds } = question;
  if (activeIds.length !== 1) return activeIds;
  return [...new Set([...activeIds, ...listRoutineActives(request.routines)])];
}

/** Answers whether `activeIds`, two or more, may share a period. */
export function answerCombination(
  request: CoachRequest,
  question: Question,
  activeIds: readonly ActiveId[],
): string {
  const getName: GetName = (activeId) => getMentionedName(activeId, question.text);
  const conflict = findConflict(activeIds);
  const strongNames = activeIds
    .filter(isStrongActive)
    .map(getName)
    .slice(0, MAX_NAMED_ACTIVE_COUNT);
  const names = formatList(activeIds.map(getName));

  const warning =
    needsGentleCare(request.profile) && strongNames.length > 0
      ? getStrongActiveWarning(request.profile, strongNames)
      : null;
  const note = getTreatmentsNote(request.routines);

  if (conflict) {
    const verdict = `No, don't put ${getName(conflict.firstId)} and ${getName(conflict.secondId)} on together. ${conflict.reason}`;
    return fitReply(verdict, warning ?? describeSeparation(conflict, getName), note);
  }
  if (warning) return fitReply(warning, 'There is no clash between the ones you named.', note);
  const advice =
    strongNames.length > 1
      ? 'Both can irritate, so start with one in the morning and the other at night, and moisturise.'
      : 'Put the thinner one on first, let it dry for a minute, and add one new product at a time.';
  return fitReply(`Yes, ${names} are fine to use together.`, advice, note);
}
