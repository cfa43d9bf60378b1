import type { Concern } from '@domain/profile/profile';
import type { CheckInTag } from '@domain/progress/checkIn';
import { ACTIVES } from '@domain/routine/actives';
import { countDaysBetween } from '@domain/time/localDate';

import type { CoachContext } from '@/api/useCoachReply';
import type { IconName } from '@/components/Icon';

export interface SuggestedQuestion {
  text: string;
  icon: IconName;
}

const MAX_SUGGESTION_COUNT = 3;
const MAX_CHECK_IN_AGE_DAYS = 3;
const MAX_SCAN_AGE_DAYS = 14;

const CONCERN_QUESTIONS: Record<Concern, string> = {
  acne: 'How do I clear my acne?',
  dryness: 'How do I fix dry skin?',
  oiliness: 'How do I control oily skin?',
  darkSpots: 'How do I fade dark spots?',
  redness: 'How do I reduce redness?',
  wrinkles: 'How do I soften wrinkles?',
  texture: 'How do I smooth rough skin?',
  dullness: 'Why does my skin look dull?',
};

const TAG_QUESTIONS: Partial<Record<CheckInTag, string>> = {
  tight: 'Why does my skin feel tight?',
  oily: CONCERN_QUESTIONS.oiliness,
  itchy: 'How do I calm itchy skin?',
  breakout: 'How do I clear a breakout?',
};

function findScanQuestion({ scans, today }: CoachContext): string | undefined {
  const scan = scans.at(-1);
  if (!scan || countDaysBetween(scan.date, today) > MAX_SCAN_AGE_DAYS) return undefined;
  return scans.length > 1 ? 'What changed since my last scan?' : 'What does my last scan mean?';
}

/** A recent check-in takes precedence over the concerns of the profile. */
function findSkinQuestion({ checkIns, profile, today }: CoachContext): string | undefined {
  const checkIn = checkIns.at(-1);
  const isRecent = checkIn && countDaysBetween(checkIn.date, today) <= MAX_CHECK_IN_AGE_DAYS;
  return [
    ...(isRecent ? checkIn.tags.map((tag) => TAG_QUESTIONS[tag]) : []),
    ...profile.concerns.map((concern) => CONCERN_QUESTIONS[concern]),
  ].find(Boolean);
}

function getRoutineQuestion({ routines }: CoachContext): string {
  const activeId = routines.PM.find((step) => step.activeIngredientId)?.activeIngredientId;
  return activeId
    ? `Why does my routine include ${ACTIVES[activeId].name}?`
    : 'What is my evening routine?';
}

function getShavingQuestion({ profile }: CoachContext): string {
  return profile.facialHair === 'beard'
    ? 'How do I look after my beard?'
    : 'How do I stop razor bumps?';
}

/** Returns the questions that fit `context`, the most specific first. */
export function listSuggestedQuestions(context: CoachContext): SuggestedQuestion[] {
  const candidates: { text: string | undefined; icon: IconName }[] = [
    { text: findScanQuestion(context), icon: 'scan-outline' },
    { text: findSkinQuestion(context), icon: 'water-outline' },
    { text: getRoutineQuestion(context), icon: 'moon-outline' },
    { text: getShavingQuestion(context), icon: 'cut-outline' },
    { text: 'Which sunscreen suits me?', icon: 'sunny-outline' },
  ];
  return candidates
    .flatMap(({ text, icon }) => (text ? [{ text, icon }] : []))
    .slice(0, MAX_SUGGESTION_COUNT);
}
