import { formatFrequency } from '../frequency';
import type { Period } from '../routine';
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

const DURATION_SECONDS = 20;

const INSTRUCTIONS: Record<Period, string> = {
  AM: 'Smooth on your moisturiser.',
  PM: 'Finish with moisturiser.',
};

const WHY_BY_SKIN_TYPE: Record<Period, TextBySkinType> = {
  AM: {
    oily: 'Oil isn’t the same as moisture, so even oily skin like yours needs topping up.',
    dry: 'Dry skin like yours loses water faster than most, and this slows the loss all day.',
    combination:
      'With combination skin like yours, your cheeks can dry out even while your nose shines.',
    normal:
      'Even normal skin like yours loses water to wind and dry indoor air, and this slows the loss.',
    sensitive:
      'Sensitive skin like yours needs a layer between it and the day’s wind, cold and dry air.',
  },
  PM: {
    oily: 'You said your skin is oily, but it still loses water overnight, and a light layer is enough to hold it in.',
    dry: 'You said your skin is dry, and it keeps losing water as you sleep. This holds it in until morning.',
    combination:
      'You said you have combination skin. Overnight, this lets your drier cheeks catch up with the rest.',
    normal:
      'You said your skin is normal. It repairs itself overnight, and does that best with moisture held in.',
    sensitive:
      'You said your skin is sensitive. It rebuilds its outer layer overnight, and this keeps it covered while it does.',
  },
};

const WHY_BY_CONCERN: Record<Period, TextByConcern> = {
  AM: {
    acne: 'Drying out your breakouts won’t clear them, and hydrated skin copes better with treatment.',
    redness: 'The redness you mentioned flares less when your face is well hydrated.',
    darkSpots: 'Moisturiser also heads off the irritation that can deepen your dark spots.',
    wrinkles: 'The fine lines you mentioned look deeper on skin that’s short of water.',
    texture: 'The rough patches you mentioned lie flatter once they’re softened.',
    oiliness: 'The shine you mentioned is no reason to skip it.',
    dullness: 'For the dullness you mentioned, this is the quickest lift there is.',
    dryness: 'For the dryness you mentioned, no step matters more.',
    none: 'With no concerns to treat, staying comfortable is the whole job.',
  },
  PM: {
    acne: 'Treating breakouts can be drying, and moisturiser makes it easier to keep going.',
    redness: 'Hydrated skin is slower to sting, which helps with your redness.',
    darkSpots: 'The less irritated your skin, the easier it is for dark spots to fade.',
    wrinkles: 'Your fine lines may look softer for it, too.',
    texture: 'Your rough patches soften too, so they shed more evenly.',
    oiliness: 'Going without won’t cut the shine you mentioned.',
    dullness: 'Waking up hydrated takes the edge off dullness, too.',
    dryness: 'For your dryness, that means hours of help with nothing to wear it off.',
    none: 'Moisturiser also seals in the step before it.',
  },
};

const WHAT_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'A lightweight moisturiser. Ingredients like glycerin or hyaluronic acid hold water in your skin without feeling heavy.',
  dry: 'A moisturiser that does two jobs: glycerin draws in water, and softening oils or waxes stop it escaping.',
  combination:
    'A light moisturiser. Ingredients like glycerin or hyaluronic acid hydrate your cheeks without greasing your forehead.',
  normal:
    'An everyday moisturiser. Glycerin draws water into the surface of your skin, and a thin, soft layer keeps it there.',
  sensitive:
    'A fragrance-free moisturiser. Glycerin draws in water and supports the outer layer that keeps irritants out.',
};

const EXPECTATION_BY_CONCERN: TextByConcern = {
  acne: '“Non-comedogenic” on a label means unlikely to block pores. Expect less tightness within days.',
  redness: 'Your skin may feel calmer and sting less in 1 to 2 weeks.',
  darkSpots: 'Marks won’t fade from this alone, but your face should feel softer within days.',
  wrinkles: 'Shallow lines may look softer within a week, for as long as you keep it up.',
  texture: 'Rough patches may feel smoother in 1 to 2 weeks.',
  oiliness: 'It should sink in within minutes, and any tightness should ease within days.',
  dullness: 'Your face may look fresher within a few days.',
  dryness: 'Tightness should ease today, and flaking in 1 to 2 weeks.',
  none: 'Your skin should feel softer within a few days.',
};

const AMOUNT_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'A small almond’s worth.',
  dry: 'A generous almond’s worth.',
  combination: 'An almond’s worth.',
  normal: 'An almond’s worth.',
  sensitive: 'An almond’s worth.',
};

const TECHNIQUE_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'Spread a thin layer from your cheeks outwards. Use what’s left on your nose, forehead and neck.',
  dry: 'Warm it between your fingers and press it over your face and neck. Go back over any tight patches.',
  combination:
    'Put most of it on your cheeks and neck, then sweep what’s left over your forehead and nose.',
  normal: 'Dot it on your forehead, cheeks and chin, then smooth outwards and down your neck.',
  sensitive: 'Spread it between your palms and press it onto your face and neck. Don’t rub.',
};

const MISTAKE_BY_CONCERN: TextByConcern = {
  acne: 'Steering around spots. They need moisture too.',
  redness: 'Rubbing until it disappears. Friction brings on redness, so let it sink in.',
  darkSpots: 'Skin-lightening creams. Some leave permanent patches.',
  wrinkles: 'Stopping at the jaw. Your neck shows lines just as early.',
  texture: 'Picking at flakes. Soften them and they come away by themselves.',
  oiliness: 'Skipping it on shiny days. Use less on your nose and forehead instead.',
  dullness: 'Saving it for dry days. The fresher look comes from daily use.',
  dryness: 'Waiting until your face feels tight. Get it on within minutes of washing.',
  none: 'Using body lotion instead. It’s often too heavy and perfumed for a face.',
};

const FACIAL_HAIR_TIPS: Record<Period, TextByFacialHair> = {
  AM: {
    unknown: 'If you shave, use this in place of an alcohol aftershave.',
    cleanShaven: 'This is your aftershave. It soothes where an alcohol splash would sting.',
    stubble: 'Work it against the grain to reach the skin, then smooth the hair back down.',
    beard: 'Push it through to the skin with your fingertips. That’s where itch and flakes start.',
  },
  PM: {
    unknown: 'Add a little extra wherever you shave, or work it in under a beard.',
    cleanShaven: 'Add a little extra on your jaw and neck, ready for the next shave.',
    stubble: 'Cover your neckline too. Softer regrowth itches less.',
    beard: 'Massage it into the skin underneath, then comb through to spread the rest.',
  },
};

const TIMES: Record<Period, string> = {
  AM: `About ${DURATION_SECONDS} seconds. Let it sink in before sunscreen.`,
  PM: `About ${DURATION_SECONDS} seconds. Give it a few minutes before the pillow.`,
};

export function explainMoisturiser(context: StepContext): Explanation {
  const { answers, leadingConcern, period, step } = context;
  const { skinType } = answers;
  return {
    instruction: INSTRUCTIONS[period],
    why: `${WHY_BY_SKIN_TYPE[period][skinType]} ${WHY_BY_CONCERN[period][leadingConcern]}`,
    what: `${WHAT_BY_SKIN_TYPE[skinType]}${getFragranceNote(answers)} ${EXPECTATION_BY_CONCERN[leadingConcern]}`,
    how: formatHow([
      ['Amount', AMOUNT_BY_SKIN_TYPE[skinType]],
      ['Technique', TECHNIQUE_BY_SKIN_TYPE[skinType]],
      ['Time', TIMES[period]],
      ['How often', `${formatFrequency(step.daysPerWeek, period)}.`],
      ['Avoid', MISTAKE_BY_CONCERN[leadingConcern]],
      getFacialHairRow(answers, FACIAL_HAIR_TIPS[period]),
    ]),
    amount: 'almond',
    durationSeconds: DURATION_SECONDS,
  };
}
