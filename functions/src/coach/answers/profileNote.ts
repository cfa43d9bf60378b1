import { BUDGET_LABELS, CONCERN_LABELS } from '@domain/profile/labels';
import type { Concern, FacialHair, SkinAnswers, SkinType } from '@domain/profile/profile';
import { ACTIVES, isStrongActive, type ActiveId } from '@domain/routine/actives';
import type { RoutinePlans } from '@domain/routine/routine';
import { isMarkProne } from '@domain/routine/skinTraits';

import type { ProfileNoteSource } from '../knowledge/topic';
import type { CoachRequest } from './question';
import {
  describeAbsence,
  formatActiveNames,
  formatPick,
  formatScheduledActives,
  getStepName,
  listRoutineActives,
} from './routineFacts';

const SKIN_TYPE_NOTES: Record<SkinType, string> = {
  oily: 'Your profile says oily skin, so keep to light, oil-free products.',
  dry: 'Your profile says dry skin, so choose richer, alcohol-free products.',
  combination: 'Your profile says combination skin, so go lighter on your forehead and nose.',
  normal: 'Your profile says normal skin, so most gentle products will suit you.',
  sensitive: 'Your profile says sensitive skin, so stay fragrance-free and patch test first.',
};

const FACIAL_HAIR_NOTES: Record<FacialHair, string> = {
  cleanShaven: 'As you shave clean, keep treatments off your skin straight afterwards.',
  stubble: 'With your stubble, a trimmer guard of 1 mm or more is kindest to your skin.',
  beard: 'With your beard, go lightly along the neckline, where irritation usually starts.',
};

function getToneNote(profile: SkinAnswers): string {
  return isMarkProne(profile)
    ? 'On your skin tone, irritation can leave dark marks, so go gently.'
    : SKIN_TYPE_NOTES[profile.skinType];
}

function getConcernNote({ routines, profile }: CoachRequest, concern: Concern): string {
  const activeIds = listRoutineActives(routines).filter((activeId) =>
    ACTIVES[activeId].helpsWith.includes(concern),
  );
  if (activeIds.length > 0) {
    return `Your routine already has ${formatScheduledActives(routines, activeIds)}, which can help.`;
  }
  return profile.concerns.includes(concern)
    ? SKIN_TYPE_NOTES[profile.skinType]
    : `For a routine that targets this, add ${CONCERN_LABELS[concern].toLowerCase()} to your concerns in Settings.`;
}

export function getActiveNote(
  routines: RoutinePlans,
  activeId: ActiveId,
  name = ACTIVES[activeId].name,
): string {
  const routineActiveIds = listRoutineActives(routines);
  if (routineActiveIds.includes(activeId)) {
    return `Your routine has ${formatScheduledActives(routines, [activeId])}.`;
  }
  const absence = describeAbsence(name);
  const strongActiveIds = routineActiveIds.filter(isStrongActive);
  return isStrongActive(activeId) && strongActiveIds.length > 0
    ? `${absence} You use ${formatActiveNames(strongActiveIds)}, and one strong treatment is enough.`
    : absence;
}

export function getTreatmentsNote(routines: RoutinePlans): string {
  const activeIds = listRoutineActives(routines);
  return activeIds.length > 0
    ? `Your routine has ${formatScheduledActives(routines, activeIds)}.`
    : 'Your routine has no treatment step at the moment.';
}

/** Returns the line that relates a reply to the user's profile or routines. */
export function getProfileNote(request: CoachRequest, source: ProfileNoteSource): string {
  const { profile, routines } = request;
  if ('concern' in source) return getConcernNote(request, source.concern);
  if ('activeId' in source) return getActiveNote(routines, source.activeId);
  if ('describeTreatments' in source) {
    const activeIds = listRoutineActives(routines);
    return activeIds.length > 0
      ? source.describeTreatments(formatActiveNames(activeIds))
      : SKIN_TYPE_NOTES[profile.skinType];
  }
  if ('stepType' in source) {
    const pick = formatPick(request, (step) => step.stepType === source.stepType);
    return pick ? `Your ${source.stepType} pick is ${pick}.` : SKIN_TYPE_NOTES[profile.skinType];
  }
  switch (source.subject) {
    case 'budget':
      return `Your picks start from the ${BUDGET_LABELS[profile.budget].toLowerCase()} tier.`;
    case 'facialHair':
      return profile.facialHair ? FACIAL_HAIR_NOTES[profile.facialHair] : getToneNote(profile);
    case 'order':
      return routines.AM.length > 0
        ? `Your morning goes: ${routines.AM.map(getStepName).join(', ')}.`
        : SKIN_TYPE_NOTES[profile.skinType];
    case 'skinType':
      return SKIN_TYPE_NOTES[profile.skinType];
    case 'tone':
      return getToneNote(profile);
    case 'treatments':
      return getTreatmentsNote(routines);
  }
}
