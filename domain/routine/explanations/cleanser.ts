import { needsGentleCare, type SkinAnswers } from '../../profile/profile';
import { formatFrequency } from '../frequency';
import type { Period } from '../routine';
import { summarizeAnswers } from './answerSummary';
import {
  formatHow,
  getFacialHairRow,
  getFragranceNote,
  type Explanation,
  type StepContext,
  type TextByConcern,
  type TextByFacialHair,
  type TextBySkinType,
} from './explanation';

const INSTRUCTIONS: Record<Period, string> = {
  AM: 'Wash your face.',
  PM: 'Wash off the day.',
};

const WHY_BY_SKIN_TYPE: Record<Period, TextBySkinType> = {
  AM: {
    oily: 'Oil builds up while you sleep, and a quick wash clears it.',
    dry: 'A short, mild wash clears the night’s sweat and leaves your own oils in place.',
    combination: 'Your forehead and nose get oily overnight, so they need this wash most.',
    normal: 'A quick wash clears the night’s sweat and oil.',
    sensitive: 'A brief, mild wash clears the night’s sweat without setting it off.',
  },
  PM: {
    oily: 'By evening it holds a day of oil, sweat and sunscreen, which water alone won’t shift.',
    dry: 'Sunscreen and grime have to come off, but the little oil you have should stay.',
    combination:
      'By evening, oil, grime and sunscreen have built up, most of all on your forehead and nose.',
    normal: 'A day of sunscreen, sweat and grime takes more than water to shift.',
    sensitive: 'A day’s sweat, grime and sunscreen can irritate it, so they need to come off.',
  },
};

const WHY_BY_CONCERN: Record<Period, TextByConcern> = {
  AM: {
    acne: 'That leaves less to block your pores.',
    redness: 'Keeping it gentle means you start the day less flushed.',
    darkSpots: 'It also helps sunscreen go on evenly, and that’s your best defence against marks.',
    wrinkles: 'It also helps sunscreen go on evenly, and that’s your best defence against lines.',
    texture: 'It also lifts loose flakes, with no scrubbing.',
    oiliness: 'Start clean and the shine takes longer to show.',
    dullness: 'Clean skin reflects light better, so you look fresher.',
    dryness: 'It also leaves your face damp, which helps moisturiser work.',
    none: 'Everything after it goes on better.',
  },
  PM: {
    acne: 'For fewer blocked pores, this is the wash that counts.',
    redness: 'A clean face has the whole night to settle.',
    darkSpots: 'Anything you use on marks works best on a clean face.',
    wrinkles: 'Anything you use on lines works best on a clean face.',
    texture: 'Left on overnight, build-up adds to the bumps.',
    oiliness: 'Go to bed clean and you wake up less greasy.',
    dullness: 'Take the day’s film off and you look less tired.',
    dryness: 'Moisturiser then sinks in better, which eases the dryness.',
    none: 'If you only wash once a day, make it this one.',
  },
};

const WHAT_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'A gel or foaming face wash. Its mild cleansing agents grab oil so that water can rinse it away.',
  dry: 'A creamy, low-lather face wash with glycerin, which holds water in your skin while the dirt rinses off.',
  combination:
    'A mild, lathering face wash. Its cleansing agents lift oil from your forehead and nose without drying your cheeks.',
  normal:
    'A mild face wash. Its cleansing agents lift oil and dirt, and are kinder to a face than bar soap or shower gel.',
  sensitive:
    'A mild, fragrance-free face wash with glycerin. It lifts dirt and spares your skin’s protective outer layer.',
};

const EXPECTATION_BY_CONCERN: TextByConcern = {
  acne: 'You’ll feel cleaner from day one, but washing alone won’t clear spots.',
  redness: 'If you’re switching from soap, redness may ease in 1 to 2 weeks.',
  darkSpots: 'You’ll feel cleaner from day one. Fading marks is a job for the later steps.',
  wrinkles: 'You’ll feel cleaner from day one, without the tightness that makes lines stand out.',
  texture: 'Your face may feel a little smoother in 1 to 2 weeks.',
  oiliness: 'Shine drops straight away and stays down for a few hours.',
  dullness: 'You may look a little fresher within a week.',
  dryness: 'If you’re switching from soap, tightness may ease within a week.',
  none: 'From day one your face should feel clean, never tight.',
};

const TECHNIQUE_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'Lather on a wet face in small circles, working the sides of your nose. Rinse with lukewarm water and pat dry.',
  dry: 'Smooth over a damp face with your fingertips. Rinse with lukewarm water and pat lightly.',
  combination:
    'Start on a wet forehead, nose and chin, and do your cheeks last. Rinse with lukewarm water and pat dry.',
  normal: 'Massage over a wet face in small circles. Rinse with lukewarm water and pat dry.',
  sensitive:
    'Glide over a wet face with fingertips only. Rinse well with lukewarm water and blot dry.',
};

const MISTAKE_BY_CONCERN: TextByConcern = {
  acne: 'Scrubbing at spots. It inflames them, and they take longer to go.',
  redness: 'Hot water and rough flannels. Both bring on a flush.',
  darkSpots: 'Trying to scrub marks off. Friction can make them darker.',
  wrinkles: 'Dragging the towel across the thin skin around your eyes.',
  texture: 'Gritty scrubs. They scratch the surface and leave it rougher.',
  oiliness: 'Washing until your face squeaks. That means stripped, not clean.',
  dullness: 'A rushed rinse. Leftover cleanser dries to a dull film.',
  dryness: 'Washing your face under a hot shower. Heat strips its oils.',
  none: 'Using shower gel or bar soap. Most are too harsh for a face.',
};

const FACIAL_HAIR_TIPS: Record<Period, TextByFacialHair> = {
  AM: {
    unknown: 'If you shave, do it straight after this step, while the hair is soft.',
    cleanShaven:
      'Shave straight after this, with the grain, and rinse the blade after each stroke.',
    stubble: 'Wash in circles to free hairs that are starting to curl in. Trim once you’re dry.',
    beard: 'Work it through to the skin underneath, then rinse for longer than you think.',
  },
  PM: {
    unknown: 'Go lightly over anywhere you shaved today. With a beard, wash down to the skin.',
    cleanShaven: 'Go lightly over your jaw and neck, and leave any razor bumps alone.',
    stubble: 'Sunscreen clings to stubble, so give your jaw and neck an extra pass.',
    beard: 'It traps food and sunscreen, so get your fingertips down to the roots.',
  },
};

/** Skin that is easily stripped gets a shorter morning wash. */
function getWashSeconds(answers: SkinAnswers, period: Period): number {
  if (period === 'PM') return 45;
  return answers.skinType === 'dry' || needsGentleCare(answers) ? 20 : 30;
}

export function explainCleanser(context: StepContext): Explanation {
  const { answers, leadingConcern, period, step } = context;
  const { skinType } = answers;
  const durationSeconds = getWashSeconds(answers, period);
  return {
    instruction: INSTRUCTIONS[period],
    why: `${summarizeAnswers(skinType, leadingConcern)} ${WHY_BY_SKIN_TYPE[period][skinType]} ${WHY_BY_CONCERN[period][leadingConcern]}`,
    what: `${WHAT_BY_SKIN_TYPE[skinType]}${getFragranceNote(answers)} ${EXPECTATION_BY_CONCERN[leadingConcern]}`,
    how: formatHow([
      ['Amount', 'A coin-sized blob.'],
      ['Technique', TECHNIQUE_BY_SKIN_TYPE[skinType]],
      ['Time', `About ${durationSeconds} seconds.`],
      ['How often', `${formatFrequency(step.daysPerWeek, period)}.`],
      ['Avoid', MISTAKE_BY_CONCERN[leadingConcern]],
      getFacialHairRow(answers, FACIAL_HAIR_TIPS[period]),
    ]),
    amount: 'coin',
    durationSeconds,
  };
}
