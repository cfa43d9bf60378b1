import { CONCERN_LABELS } from '@domain/profile/labels';
import { ACTIVES, type ActiveId } from '@domain/routine/actives';
import { formatFrequency } from '@domain/routine/frequency';
import {
  PERIODS,
  STEP_TYPES,
  type Period,
  type RoutinePlans,
  type StepType,
} from '@domain/routine/routine';
import { compilePhrases } from '@domain/safety/phrasePattern';
import { capitalizeText, formatCount, formatList } from '@domain/text/phrases';

import { describeActiveResults } from '../knowledge/activeFacts';
import { getTreatmentsNote } from './profileNote';
import type { CoachRequest, Question } from './question';
import { fitReply } from './replyText';
import {
  describeAbsence,
  formatPick,
  formatSchedule,
  getPeriodName,
  getStepName,
  listRoutineActives,
} from './routineFacts';

const PERIOD_PATTERNS: Record<Period, RegExp> = {
  AM: compilePhrases('mornings?, am(?! i), wake, get up, daytime'),
  PM: compilePhrases('evenings?, nights?, tonights?, pm, bed, bedtime, nighttime'),
};

const ASKS_ABOUT_CHANGE = compilePhrases('chang*, updat*, different, swapp*, weekly plan, adjust*');
const ASKS_ABOUT_PRODUCTS = compilePhrases('products?, buy, picks?, brands?, shopping');

const STEP_PURPOSES: Record<Exclude<StepType, 'treatment'>, string> = {
  cleanser: 'It clears oil, sweat and sunscreen, so that the next steps can work.',
  moisturiser: 'It holds water in and keeps your skin barrier comfortable, even when skin is oily.',
  sunscreen: 'It prevents burning, dark marks and early lines.',
};

function describePeriod(routines: RoutinePlans, period: Period): string {
  const steps = routines[period].map((step) =>
    step.daysPerWeek === 7
      ? getStepName(step)
      : `${getStepName(step)} (${formatFrequency(step.daysPerWeek, period)})`,
  );
  return steps.length > 0
    ? `Your ${getPeriodName(period)} routine has ${formatCount(steps.length, 'step')}: ${formatList(steps)}.`
    : `You have no ${getPeriodName(period)} routine yet.`;
}

function describeActive(request: CoachRequest, activeId: ActiveId): string {
  const { routines, profile } = request;
  const { name, helpsWith } = ACTIVES[activeId];
  if (!listRoutineActives(routines).includes(activeId)) {
    return `${describeAbsence(name)} ${getTreatmentsNote(routines)}`;
  }
  const concerns = helpsWith.filter((concern) => profile.concerns.includes(concern));
  const purpose =
    concerns.length > 0
      ? `to help with ${formatList(concerns.map((concern) => CONCERN_LABELS[concern].toLowerCase()))}`
      : 'to keep your skin comfortable';
  const pick = formatPick(request, (step) => step.activeIngredientId === activeId);
  return fitReply(
    `You use ${name} ${formatSchedule(routines, activeId)}, ${purpose}.`,
    describeActiveResults(activeId),
    pick ? `Your pick is ${pick}.` : '',
  );
}

function describeStep(request: CoachRequest, stepType: StepType): string {
  if (stepType === 'treatment') return getTreatmentsNote(request.routines);
  const pick = formatPick(request, (step) => step.stepType === stepType);
  const periods = PERIODS.filter((period) =>
    request.routines[period].some((step) => step.stepType === stepType),
  );
  if (periods.length === 0) return describeAbsence(stepType);
  return fitReply(
    `You use ${stepType} in the ${formatList(periods.map(getPeriodName))}${pick ? `, and your pick is ${pick}` : ''}.`,
    STEP_PURPOSES[stepType],
    '',
  );
}

function describePicks(request: CoachRequest, periods: readonly Period[]): string {
  const sentences = periods
    .flatMap((period) => request.routines[period])
    .flatMap((step) => {
      const pick = formatPick(request, (other) => other === step);
      return pick ? [`${capitalizeText(getStepName(step))}: ${pick}.`] : [];
    });
  return fitReply('These are your picks.', [...new Set(sentences)].join(' '), '');
}

export function answerRoutine(request: CoachRequest, question: Question): string {
  const { text, activeIds } = question;
  const { routines } = request;
  if (activeIds[0]) return describeActive(request, activeIds[0]);

  const stepType = STEP_TYPES.find((type) => text.includes(type));
  if (stepType) return describeStep(request, stepType);

  const namedPeriods = PERIODS.filter((period) => PERIOD_PATTERNS[period].test(text));
  const periods = namedPeriods.length > 0 ? namedPeriods : PERIODS;
  if (ASKS_ABOUT_PRODUCTS.test(text)) return describePicks(request, periods);

  const overview = periods.map((period) => describePeriod(routines, period)).join(' ');
  if (ASKS_ABOUT_CHANGE.test(text)) {
    return fitReply(
      'Your routine changes only when you edit your profile or accept a weekly plan. The plan is based on your last week of check-ins and scans, and gives a reason for each change.',
      overview,
      '',
    );
  }
  const hasRestDays = periods.some((period) =>
    routines[period].some((step) => step.daysPerWeek < 7),
  );
  return fitReply(
    overview,
    `Go in that order.${hasRestDays ? ' The Today tab shows whether your treatment is due.' : ''}`,
    '',
  );
}
