import type { SkinAnswers } from '../../profile/profile';
import { formatFrequency } from '../frequency';
import { isMarkProne } from '../skinTraits';
import {
  formatHow,
  getFacialHairRow,
  type Explanation,
  type StepContext,
  type TextByConcern,
  type TextByFacialHair,
  type TextBySkinType,
} from './explanation';

const DURATION_SECONDS = 40;
const MAX_UNIVERSAL_TINT_TONE = 7;

type ToneGroup = 'light' | 'medium' | 'deep';

const WHY_BY_TONE: Record<ToneGroup, string> = {
  light: 'can burn quickly, and even the sun on your commute adds up',
  medium: 'may tan before it burns, but sun damage still adds up',
  deep: 'may rarely burn, but the sun still ages it over time',
};

const WHY_BY_CONCERN: TextByConcern = {
  acne: 'Daylight also darkens the marks your breakouts leave behind.',
  redness: 'Sunlight is also a common trigger for the redness you mentioned.',
  darkSpots: 'Your dark spots can’t fade while daylight keeps topping them up.',
  wrinkles: 'No other step does as much to slow the lines you mentioned.',
  texture: 'UV light also thickens the surface, adding to the roughness you mentioned.',
  oiliness: 'You mentioned shine, but oil is no protection.',
  dullness: 'UV light is also one cause of the dullness you mentioned.',
  dryness: 'UV light also weakens the outer layer, adding to your dryness.',
  none: 'This is the step that keeps your skin looking as it does now.',
};

const WHAT_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'A broad-spectrum sunscreen, SPF 30 or higher, light enough for oily skin.',
  dry: 'A broad-spectrum sunscreen, SPF 30 or higher, with no drying alcohol.',
  combination: 'A broad-spectrum sunscreen, SPF 30 or higher, for oily and dry areas alike.',
  normal: 'A broad-spectrum face sunscreen, SPF 30 or higher.',
  sensitive: 'A fragrance-free, broad-spectrum sunscreen, SPF 30 or higher.',
};

const EXPECTATION_BY_CONCERN: TextByConcern = {
  acne: 'Over a few months, marks from old spots may fade sooner.',
  redness: 'You may notice fewer flare-ups within a few weeks.',
  darkSpots: 'Shallow marks can take 6 to 12 months to fade, so keep going.',
  wrinkles: 'The reward comes over years, in the lines you don’t get.',
  texture: 'Over months, that helps keep the surface smooth.',
  oiliness: 'Any sheen should settle within about 10 minutes.',
  dullness: 'Your tone may look more even in 2 to 3 months.',
  dryness: 'You may notice less tightness after a day outside.',
  none: 'You won’t see a change, and that’s the point.',
};

const TECHNIQUE_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'Apply in two thin layers over your face, ears, neck and any bare scalp. Blot shine with a tissue.',
  dry: 'Smooth over your face, ears, neck and any bare scalp. Press it onto flaky patches.',
  combination:
    'Spread evenly over your face, ears, neck and any bare scalp. Don’t go thinner on your nose.',
  normal: 'Dot it around, then spread evenly over your face, ears, neck and any bare scalp.',
  sensitive:
    'Pat it over your face, ears, neck and any bare scalp. Stop short of your eyelids if they sting.',
};

const MISTAKE_BY_CONCERN: TextByConcern = {
  acne: 'Using sun to dry out spots. A tan only hides them while the marks get darker.',
  redness: 'Perfumed sunscreens, and skipping cold days. Winter sun triggers redness too.',
  darkSpots: 'Covering only the marks. Protect the whole face, or new ones appear.',
  wrinkles: 'Skipping it on driving days. The rays that age skin pass through side windows.',
  texture: 'Rubbing hard. It rolls into crumbs on rough patches and leaves gaps.',
  oiliness: 'Using less to cut the shine. A thin layer gives far less than the SPF on the label.',
  dullness: 'Chasing a tan to look fresher. It fades and leaves skin duller.',
  dryness: 'Counting on a dab of SPF moisturiser. It only works at the full amount.',
  none: 'Using too little. It should feel like slightly too much.',
};

const FACIAL_HAIR_TIPS: TextByFacialHair = {
  unknown: 'Freshly shaved skin needs it most, and stubble is no cover.',
  cleanShaven: 'Freshly shaved skin needs it most, so cover your jaw and upper lip.',
  stubble: 'It gives no real shade. Work the sunscreen in until nothing is caught in the hair.',
  beard: 'Cover the bare skin first, then work the rest into the edges and any thin patches.',
};

function getToneGroup(monkTone: number): ToneGroup {
  if (monkTone <= 3) return 'light';
  return monkTone <= 6 ? 'medium' : 'deep';
}

function getToneTip(answers: SkinAnswers): string | null {
  if (!isMarkProne(answers)) return null;
  if (!answers.concerns.includes('darkSpots')) {
    return 'Untinted mineral sunscreens can look chalky on you. Choose one that dries clear.';
  }
  return answers.monkTone <= MAX_UNIVERSAL_TINT_TONE
    ? 'Visible light deepens marks too, and a tint with iron oxides helps block it. If none suits your skin, go clear.'
    : 'Clear formulas won’t look ashy on you. A tint with iron oxides guards marks better, if you can find your shade.';
}

export function explainSunscreen(context: StepContext): Explanation {
  const { answers, leadingConcern, period, step } = context;
  const { skinType, monkTone } = answers;
  return {
    instruction: 'Finish with sunscreen.',
    why: `At tone ${monkTone}, your ${skinType} skin ${WHY_BY_TONE[getToneGroup(monkTone)]}. ${WHY_BY_CONCERN[leadingConcern]}`,
    what: `${WHAT_BY_SKIN_TYPE[skinType]} From day one, it filters both the rays that burn and the rays that age. ${EXPECTATION_BY_CONCERN[leadingConcern]}`,
    how: formatHow([
      ['Amount', 'Two full finger lengths, for your face and neck.'],
      ['Technique', TECHNIQUE_BY_SKIN_TYPE[skinType]],
      ['Time', `About ${DURATION_SECONDS} seconds, 15 minutes before you go out.`],
      [
        'How often',
        `${formatFrequency(step.daysPerWeek, period)}, cloudy or not. Outdoors, reapply every 2 hours and after sweating or swimming.`,
      ],
      ['Avoid', MISTAKE_BY_CONCERN[leadingConcern]],
      ['Your tone', getToneTip(answers)],
      getFacialHairRow(answers, FACIAL_HAIR_TIPS),
    ]),
    amount: 'twoFingers',
    durationSeconds: DURATION_SECONDS,
  };
}
