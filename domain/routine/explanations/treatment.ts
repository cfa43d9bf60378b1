import type { Concern, SkinAnswers } from '../../profile/profile';
import { formatList } from '../../text/phrases';
import { ACTIVES, canIrritate, isStrongActive, type ActiveId } from '../actives';
import { getRankedConcerns } from '../concerns';
import { formatFrequency, PERIOD_NOUNS } from '../frequency';
import { PERIOD_LABELS, type Period } from '../routine';
import { findStep, getStepTitle } from '../routineDiff';
import { isMarkProne } from '../skinTraits';
import { ACTIVE_TEXTS } from './activeTexts';
import {
  formatHow,
  getFacialHairRow,
  type Explanation,
  type HowRow,
  type StepContext,
} from './explanation';
import {
  CONCERN_NOUNS,
  EXPECTATION_BY_SKIN_TYPE,
  IRRITATING_FACIAL_HAIR_TIPS,
  MILD_FACIAL_HAIR_TIPS,
  NEXT_STEP_BY_SKIN_TYPE,
  RESULTS,
  TECHNIQUE_BY_CONCERN,
  WHY_BY_SKIN_TYPE,
  type ActiveGroup,
} from './treatmentTexts';

const MAX_NAMED_CONCERN_COUNT = 3;

const OTHER_PERIODS: Record<Period, Period> = { AM: 'PM', PM: 'AM' };

const TIMINGS: Record<ActiveGroup, { durationSeconds: number; text: string }> = {
  irritating: { durationSeconds: 60, text: 'Leave it for a minute' },
  mild: { durationSeconds: 45, text: 'Give it about 45 seconds to dry' },
  hydrating: { durationSeconds: 20, text: 'Take about 20 seconds' },
};

interface TreatmentContext extends StepContext {
  activeId: ActiveId;
  /** The active of the other period's treatment. */
  otherActiveId: ActiveId | null;
  group: ActiveGroup;
  /** The selected concerns that the active helps with, in priority order. */
  targets: Concern[];
}

function getActiveGroup(activeId: ActiveId): ActiveGroup {
  if (activeId === 'hyaluronicAcid') return 'hydrating';
  return canIrritate(activeId) ? 'irritating' : 'mild';
}

/** Explains an active that matches no selected concern, such as one that a weekly plan added. */
function explainUntargetedActive({ activeId, group, leadingConcern }: TreatmentContext): string {
  const opening =
    leadingConcern === 'none'
      ? 'You named no concerns'
      : `You asked for help with ${CONCERN_NOUNS[leadingConcern]}`;
  if (group !== 'hydrating') {
    return `${opening}, but your skin has changed since, so your weekly plan added ${ACTIVES[activeId].name}.`;
  }
  return leadingConcern === 'none'
    ? `${opening}, so this step is simply for hydration.`
    : `${opening}, and comfort comes first, so your weekly plan added this hydrating step.`;
}

function explainChoice(context: TreatmentContext): string {
  const { activeId, otherActiveId, leadingConcern, period, targets } = context;
  const [target] = targets;
  if (!target || leadingConcern === 'none') return explainUntargetedActive(context);

  const nouns = formatList(
    targets.slice(0, MAX_NAMED_CONCERN_COUNT).map((concern) => CONCERN_NOUNS[concern]),
  );
  const opening =
    target === leadingConcern
      ? `You asked for help with ${nouns}.`
      : `As well as ${CONCERN_NOUNS[leadingConcern]}, you asked for help with ${nouns}.`;
  const benefit =
    period === 'PM' && otherActiveId === activeId
      ? 'A second layer of your morning serum keeps it working overnight, with nothing extra to buy.'
      : ACTIVE_TEXTS[activeId].benefits[target];
  return `${opening} ${benefit}`;
}

/** Says what treats `concern` when this step does not. */
function explainOtherTreatment(
  { otherActiveId, period }: TreatmentContext,
  concern: Concern,
): string {
  const noun = CONCERN_NOUNS[concern];
  return otherActiveId && ACTIVES[otherActiveId].helpsWith.includes(concern)
    ? `Your ${PERIOD_LABELS[OTHER_PERIODS[period]].toLowerCase()} treatment works on the ${noun}.`
    : `This step won’t treat ${noun}.`;
}

function explainWhat(context: TreatmentContext): string {
  const { answers, activeId, group, leadingConcern, targets } = context;
  const [target] = targets;
  const [minWeeks, maxWeeks] = ACTIVES[activeId].resultWeeks;
  const result = target ? RESULTS[target] : 'Results may show';
  const sentences = [
    ACTIVE_TEXTS[activeId].description,
    `${result} in ${minWeeks} to ${maxWeeks} weeks.`,
    EXPECTATION_BY_SKIN_TYPE[group][answers.skinType],
  ];
  if (leadingConcern !== 'none' && target !== leadingConcern) {
    sentences.push(explainOtherTreatment(context, leadingConcern));
  }
  return sentences.join(' ');
}

function explainFrequency({ activeId, period, step }: TreatmentContext): string {
  const frequency = formatFrequency(step.daysPerWeek, period);
  if (step.daysPerWeek === 7) return `${frequency}.`;
  if (step.daysPerWeek >= ACTIVES[activeId].maximumDaysPerWeek) {
    return `${frequency}. More than that adds irritation, not results.`;
  }
  return `${frequency} for now. Your weekly plan adds ${PERIOD_NOUNS[period]}s when your skin is ready.`;
}

function getToneTip(answers: SkinAnswers, activeId: ActiveId): string | null {
  if (!isMarkProne(answers) || !isStrongActive(activeId)) return null;
  return 'Irritation may not look red on you, and can leave dark marks. If your skin feels sore, pause for a few days.';
}

function getShavingRow({ answers, activeId, group, period, step }: TreatmentContext): HowRow {
  const tips = group === 'irritating' ? IRRITATING_FACIAL_HAIR_TIPS : MILD_FACIAL_HAIR_TIPS;
  const [label, text] = getFacialHairRow(answers, tips[period]);
  const mentionsBumps = ACTIVE_TEXTS[activeId].helpsRazorBumps && answers.facialHair !== 'beard';
  return [
    label,
    mentionsBumps ? `${text} ${getStepTitle(step)} may also help with razor bumps.` : text,
  ];
}

export function explainTreatment(stepContext: StepContext): Explanation {
  const { answers, leadingConcern, plans, period, step } = stepContext;
  const activeId = step.activeIngredientId;
  if (!activeId) throw new Error('A treatment step requires an activeIngredientId.');

  const group = getActiveGroup(activeId);
  const targets = getRankedConcerns(answers).filter((concern) =>
    ACTIVES[activeId].helpsWith.includes(concern),
  );
  const otherActiveId =
    findStep(plans[OTHER_PERIODS[period]], 'treatment')?.activeIngredientId ?? null;
  const context = { ...stepContext, activeId, otherActiveId, group, targets };
  const text = ACTIVE_TEXTS[activeId];
  return {
    instruction: text.instruction,
    why: `${explainChoice(context)} ${WHY_BY_SKIN_TYPE[group][answers.skinType]}`,
    what: explainWhat(context),
    how: formatHow([
      ['Amount', text.amountText],
      ['Technique', `${text.technique} ${TECHNIQUE_BY_CONCERN[leadingConcern]}`],
      ['Time', `${TIMINGS[group].text}, then ${NEXT_STEP_BY_SKIN_TYPE[answers.skinType]}.`],
      ['How often', explainFrequency(context)],
      ['Avoid', text.mistake],
      ['Caution', text.caution],
      ['Your tone', getToneTip(answers, activeId)],
      getShavingRow(context),
    ]),
    amount: text.amount,
    durationSeconds: TIMINGS[group].durationSeconds,
  };
}
