import type { CallableRequest } from '@domain/contracts/callables';
import type { SkinAnswers } from '@domain/profile/profile';
import type { RoutinePlans, StepPlan, StepType } from '@domain/routine/routine';
import { listDates } from '@domain/time/localDate';

function createDailyStep(stepType: StepType): StepPlan {
  return { stepType, activeIngredientId: null, daysPerWeek: 7 };
}

export const SAMPLE_PROFILE: SkinAnswers = {
  skinType: 'oily',
  monkTone: 6,
  concerns: ['acne'],
  budget: 'low',
};

const SAMPLE_ROUTINES: RoutinePlans = {
  AM: [
    createDailyStep('cleanser'),
    { stepType: 'treatment', activeIngredientId: 'niacinamide', daysPerWeek: 7 },
    createDailyStep('moisturiser'),
    createDailyStep('sunscreen'),
  ],
  PM: [
    createDailyStep('cleanser'),
    { stepType: 'treatment', activeIngredientId: 'adapalene', daysPerWeek: 3 },
    createDailyStep('moisturiser'),
  ],
};

export const SAMPLE_RATING_REQUEST: CallableRequest<'rateIngredients'> = {
  text: 'Aqua, Glycerin, Niacinamide, Cetearyl Alcohol, Dimethicone, Panthenol, Tocopherol, Parfum',
  profile: SAMPLE_PROFILE,
};

export const SAMPLE_COACH_REQUEST: CallableRequest<'coachReply'> = {
  message: 'What stops razor bumps on my neck?',
  recentTurns: [],
  today: '2027-01-11',
  profile: SAMPLE_PROFILE,
  routines: SAMPLE_ROUTINES,
  scans: [],
  checkIns: [],
  progress: { currentStreak: 4, longestStreak: 9, xp: 180, level: 2 },
};

/** A week in which the evening retinoid irritated the skin. */
export const SAMPLE_PLAN_REQUEST: CallableRequest<'weeklyPlan'> = {
  profile: SAMPLE_PROFILE,
  routines: SAMPLE_ROUTINES,
  logs: [],
  checkIns: listDates('2027-01-05', 5).map((date) => ({ date, feelScore: 2, tags: ['itchy'] })),
  scans: [],
};
