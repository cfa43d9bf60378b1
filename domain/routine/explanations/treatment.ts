import type { Concern, SkinAnswers } from '../../profile/profile';
import { formatList } from '../../text/phrases';
import { ACTIVES, canIrritate, isStrongActive, type ActiveId } from '../actives';
import { getRankedConcerns } from '../concerns';
import { formatFrequency, PERIOD_NOUNS } from '../frequency';
import { isMarkProne } from '../skinTraits';
import { ACTIVE_TEXTS } from './activeTexts';
import { CONCERN_NOUNS, summarizeAnswers } from './answerSummary';
import {
  formatHow,
  getFacialHairRow,
  type Explanation,
  type StepContext,
  type TextByFacialHair,
  type TextBySkinType,
} from './explanation';

const MAX_SECONDARY_CONCERN_COUNT = 2;

/** Groups the actives that share advice: whether they can irritate, or only hydrate. */
type ActiveGroup = 'irritating' | 'mild' | 'hydrating';

const DURATION_SECONDS: Record<ActiveGroup, number> = { irritating: 60, mild: 60, hydrating: 20 };

const TIMES: Record<ActiveGroup, string> = {
  irritating: 'Leave it for a minute before you moisturise.',
  mild: 'Give it a minute to dry before you moisturise.',
  hydrating: 'About 20 seconds, then straight on to moisturiser.',
};

/** The visible change for each concern, completed by a range of weeks. */
const RESULTS: Record<Concern, string> = {
  acne: 'You may see fewer new spots',
  redness: 'Redness may look calmer',
  darkSpots: 'Marks may start to fade',
  wrinkles: 'Lines may look softer',
  texture: 'Your skin may feel smoother',
  oiliness: 'You may notice less shine',
  dullness: 'You may look brighter',
  dryness: 'Your skin may feel more comfortable',
};

const SKIN_TYPE_NOTES: Record<ActiveGroup, TextBySkinType> = {
  irritating: {
    oily: 'Oily skin usually adjusts quickly.',
    dry: 'Dry skin may flake while it adjusts.',
    combination: 'Your cheeks may take longest to adjust.',
    normal: 'A little early dryness is common.',
    sensitive: 'Test it on your inner arm for a week first.',
  },
  mild: {
    oily: 'It adds no grease.',
    dry: 'It won’t add to dryness.',
    combination: 'It suits both oily and dry areas.',
    normal: 'Most skin takes to it straight away.',
    sensitive: 'Test it on your inner arm for a week first.',
  },
  hydrating: {
    oily: 'It adds water, not grease.',
    dry: 'Dry skin tends to notice it most.',
    combination: 'Your cheeks will notice it most.',
    normal: 'You’ll notice it most in cold weather.',
    sensitive: 'It rarely bothers sensitive skin.',
  },
};

const FACIAL_HAIR_TIPS: Record<'irritating' | 'other', TextByFacialHair> = {
  irritating: {
    unknown: 'Keep it off freshly shaved skin, where it stings.',
    cleanShaven:
      'Keep it off skin you’ve just shaved. If you can, shave at the other end of the day.',
    stubble: 'Work it between the hairs, and skip any line you’ve just shaved.',
    beard:
      'Treat the bare skin first. Under the beard, part the hair and dab only where you need it.',
  },
  other: {
    unknown: 'If you shave, do that first. This can go on straight after.',
    cleanShaven: 'Shave first and rinse with cool water. This can go on straight after.',
    stubble: 'Press it in with your fingertips so that it gets past the hair.',
    beard: 'Cover the bare skin first, then work what’s left in at the roots.',
  },
};

function getActiveGroup(activeId: ActiveId): ActiveGroup {
  if (activeId === 'hyaluronicAcid') return 'hydrating';
  return canIrritate(activeId) ? 'irritating' : 'mild';
}

/** Explains an active that the weekly plan added, or that a profile without concerns starts with. */
function explainUnmatchedActive(activeId: ActiveId): string {
  return activeId === 'hyaluronicAcid'
    ? 'A hydrating serum keeps it comfortable, with next to no risk of irritation.'
    : `Your recent check-ins or scans showed a change, so your weekly plan added ${ACTIVES[activeId].name} to help.`;
}

function explainWhy(context: StepContext, activeId: ActiveId, targets: Concern[]): string {
  const { answers, leadingConcern } = context;
  const summary = summarizeAnswers(answers.skinType, leadingConcern);
  const [target, ...otherTargets] = targets;
  if (!target) return `${summary} ${explainUnmatchedActive(activeId)}`;

  const otherNouns = otherTargets
    .slice(0, MAX_SECONDARY_CONCERN_COUNT)
    .map((concern) => CONCERN_NOUNS[concern]);
  return [
    summary,
    target !== leadingConcern && `You also mentioned ${CONCERN_NOUNS[target]}.`,
    ACTIVE_TEXTS[activeId].benefits[target],
    otherNouns.length > 0 && `It may help with your ${formatList(otherNouns)} too.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function explainWhat(answers: SkinAnswers, activeId: ActiveId, target?: Concern): string {
  const [minWeeks, maxWeeks] = ACTIVES[activeId].resultWeeks;
  const result = target ? RESULTS[target] : 'You may notice a difference';
  const skinTypeNote = SKIN_TYPE_NOTES[getActiveGroup(activeId)][answers.skinType];
  return `${ACTIVE_TEXTS[activeId].description} ${result} in ${minWeeks} to ${maxWeeks} weeks. ${skinTypeNote}`;
}

function explainFrequency({ period, step }: StepContext, activeId: ActiveId): string {
  const frequency = formatFrequency(step.daysPerWeek, period);
  if (step.daysPerWeek === 7) return `${frequency}.`;
  if (step.daysPerWeek >= ACTIVES[activeId].maximumDaysPerWeek) {
    return `${frequency}. More than that adds irritation, not results.`;
  }
  return `${frequency} for now. Your weekly plan adds ${PERIOD_NOUNS[period]}s when your skin is ready.`;
}

function getToneTip(answers: SkinAnswers, activeId: ActiveId): string | null {
  if (!isMarkProne(answers) || !isStrongActive(activeId)) return null;
  return 'Irritation can leave dark marks and may not look red. Take a few days off if your skin feels sore.';
}

export function explainTreatment(context: StepContext): Explanation {
  const { answers, step } = context;
  const activeId = step.activeIngredientId ?? 'hyaluronicAcid';
  const text = ACTIVE_TEXTS[activeId];
  const group = getActiveGroup(activeId);
  const targets = getRankedConcerns(answers).filter((concern) =>
    ACTIVES[activeId].helpsWith.includes(concern),
  );
  return {
    instruction: text.instruction,
    why: explainWhy(context, activeId, targets),
    what: explainWhat(answers, activeId, targets[0]),
    how: formatHow([
      ['Amount', text.amountText],
      ['Technique', text.technique],
      ['Time', TIMES[group]],
      ['How often', explainFrequency(context, activeId)],
      ['Avoid', text.mistake],
      ['Caution', text.caution],
      ['Your tone', getToneTip(answers, activeId)],
      getFacialHairRow(answers, FACIAL_HAIR_TIPS[group === 'irritating' ? 'irritating' : 'other']),
    ]),
    amount: text.amount,
    durationSeconds: DURATION_SECONDS[group],
  };
}
