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

type ToneGroup = 'light' | 'medium' | 'deep';

const WHY_BY_TONE: Record<ToneGroup, string> = {
  light: 'your skin can burn quickly, and everyday sun adds up',
  medium: 'you may tan before you burn, but the damage still adds up',
  deep: 'you may rarely burn, but sun still deepens marks and ages skin',
};

const WHY_BY_CONCERN: TextByConcern = {
  acne: 'It also darkens the marks your breakouts leave behind.',
  redness: 'Sun is also a common trigger for the redness you mentioned.',
  darkSpots: 'Your dark spots can’t fade while daylight keeps topping them up.',
  wrinkles: 'Nothing else you do will slow your fine lines as much as this.',
  texture: 'Sun also thickens the surface, adding to the roughness you mentioned.',
  oiliness: 'The shine you mentioned is no protection against it.',
  dullness: 'Over time, sun adds to the dullness you mentioned.',
  dryness: 'Sun also weakens the outer layer, adding to your dryness.',
  none: 'This is the step that keeps your skin looking as it does now.',
};

const WHY_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'Your oily skin needs it as much as any.',
  dry: 'Your dry skin gets extra moisture from it too.',
  combination: 'On your combination skin, oily and dry areas need it equally.',
  normal: 'Even your normal skin needs it daily.',
  sensitive: 'Your sensitive skin is easier to keep calm when it’s covered.',
};

const WHAT_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'A broad-spectrum sunscreen, SPF 30 or higher, light enough for oily skin.',
  dry: 'A broad-spectrum sunscreen, SPF 30 or higher, that won’t dry you out.',
  combination: 'A broad-spectrum sunscreen, SPF 30 or higher, that won’t sit heavily on your nose.',
  normal: 'A broad-spectrum face sunscreen, SPF 30 or higher.',
  sensitive: 'A fragrance-free, broad-spectrum sunscreen, SPF 30 or higher.',
};

const EXPECTATION_BY_CONCERN: TextByConcern = {
  acne: 'Marks from old spots may fade sooner over 2 to 3 months.',
  redness: 'You may notice fewer flare-ups within a few weeks.',
  darkSpots: 'Shallow marks can take 6 to 12 months to fade, so keep going.',
  wrinkles: 'The reward comes over years, in the lines you don’t get.',
  texture: 'Over months, that helps smoother skin stay smooth.',
  oiliness: 'Any sheen should settle within about 10 minutes.',
  dullness: 'Your tone may look more even in 2 to 3 months.',
  dryness: 'Within weeks, you may see less flaking after days outside.',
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
  none: 'Using too little. Most people apply about half of what they need.',
};

const FACIAL_HAIR_TIPS: TextByFacialHair = {
  unknown: 'Freshly shaved skin needs it most, and stubble is no cover.',
  cleanShaven: 'Freshly shaved skin needs it most, so cover your jaw and upper lip.',
  stubble: 'It gives no real shade. Rub in circles until nothing is caught in the hair.',
  beard: 'Cover the bare skin first, then work the rest into the edges and any thin patches.',
};

function getToneGroup(monkTone: number): ToneGroup {
  if (monkTone <= 3) return 'light';
  return monkTone <= 6 ? 'medium' : 'deep';
}

function getToneTip(answers: SkinAnswers): string | null {
  if (!isMarkProne(answers)) return null;
  return answers.concerns.includes('darkSpots')
    ? 'Visible light deepens marks too, and a tint with iron oxides blocks it. If no shade matches you, go clear.'
    : 'Plain mineral sunscreens can look chalky on you. Choose one that dries clear.';
}

export function explainSunscreen(context: StepContext): Explanation {
  const { answers, leadingConcern, period, step } = context;
  const { skinType, monkTone } = answers;
  return {
    instruction: 'Finish with sunscreen.',
    why: `At tone ${monkTone}, ${WHY_BY_TONE[getToneGroup(monkTone)]}. ${WHY_BY_CONCERN[leadingConcern]} ${WHY_BY_SKIN_TYPE[skinType]}`,
    what: `${WHAT_BY_SKIN_TYPE[skinType]} Its UV filters cut the rays that burn and age skin, from the first use. ${EXPECTATION_BY_CONCERN[leadingConcern]}`,
    how: formatHow([
      ['Amount', 'Two finger lengths for face and neck.'],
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
