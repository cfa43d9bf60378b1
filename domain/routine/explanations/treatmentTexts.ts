import type { Concern } from '../../profile/profile';
import type { Period } from '../routine';
import type { TextByConcern, TextByFacialHair, TextBySkinType } from './explanation';

/** Groups the actives that share advice, by how likely they are to irritate. */
export type ActiveGroup = 'irritating' | 'mild' | 'hydrating';

/** Each concern as the object of a sentence. */
export const CONCERN_NOUNS: Record<Concern, string> = {
  acne: 'breakouts',
  redness: 'redness',
  darkSpots: 'dark spots',
  wrinkles: 'fine lines',
  texture: 'rough texture',
  oiliness: 'shine',
  dullness: 'dullness',
  dryness: 'dryness',
};

/** The visible change for each concern, which a range of weeks completes. */
export const RESULTS: Record<Concern, string> = {
  acne: 'You may see fewer new spots',
  redness: 'You may see less redness',
  darkSpots: 'Marks may start to fade',
  wrinkles: 'Lines may look softer',
  texture: 'Your face may feel smoother',
  oiliness: 'You may notice less shine',
  dullness: 'You may look fresher',
  dryness: 'Tightness may ease',
};

export const WHY_BY_SKIN_TYPE: Record<ActiveGroup, TextBySkinType> = {
  irritating: {
    oily: 'Oily skin like yours usually takes it well.',
    dry: 'Because your skin is dry, it’s one to build up slowly.',
    combination: 'On combination skin like yours, go lightest on the cheeks.',
    normal: 'Normal skin like yours usually gets on well with it.',
    sensitive: 'Because your skin is sensitive, you get this instead of anything harsher.',
  },
  mild: {
    oily: 'It’s light enough for your oily skin.',
    dry: 'It won’t strip your dry skin.',
    combination: 'It suits every part of your combination skin.',
    normal: 'Normal skin like yours rarely has trouble with it.',
    sensitive: 'It’s one of the kindest options for your sensitive skin.',
  },
  hydrating: {
    oily: 'Even oily skin like yours can run short of water.',
    dry: 'Dry skin like yours tends to notice it most.',
    combination: 'On your combination skin, it tops up the dry parts without greasing the rest.',
    normal: 'Even normal skin like yours runs short of water at times.',
    sensitive: 'It rarely bothers even sensitive skin like yours.',
  },
};

const PATCH_TEST_NOTE = 'Test it on your arm for a week first.';

export const EXPECTATION_BY_SKIN_TYPE: Record<ActiveGroup, TextBySkinType> = {
  irritating: {
    oily: 'Any early dryness should be brief.',
    dry: 'You may feel drier while you adjust.',
    combination: 'Drier areas may take longest to adjust.',
    normal: 'A little early dryness is common.',
    sensitive: PATCH_TEST_NOTE,
  },
  mild: {
    oily: 'It dries without a greasy feel.',
    dry: 'It works best under moisturiser.',
    combination: 'It dries without feeling tight or greasy.',
    normal: 'You shouldn’t feel it once it’s dry.',
    sensitive: PATCH_TEST_NOTE,
  },
  hydrating: {
    oily: 'It adds no grease.',
    dry: 'Flakes may lie flatter sooner than that.',
    combination: 'Your cheeks will feel it first.',
    normal: 'It’s most useful in winter.',
    sensitive: 'It shouldn’t sting.',
  },
};

export const TECHNIQUE_BY_CONCERN: TextByConcern = {
  acne: 'Cover everywhere you tend to break out, not just today’s spots.',
  redness: 'Use your lightest touch on your cheeks and nose.',
  darkSpots: 'Cover your whole face, not just the marks.',
  wrinkles: 'Don’t miss your forehead and temples.',
  texture: 'Give rough patches the same thin layer as the rest.',
  oiliness: 'Start with your forehead and nose.',
  dullness: 'Go right out to your hairline and jaw.',
  dryness: 'Go gently over any flaky patches.',
  none: 'Cover your whole face evenly.',
};

/** What to do before the next step, which follows the duration. */
export const NEXT_STEP_BY_SKIN_TYPE: TextBySkinType = {
  oily: 'follow with a thin layer of moisturiser',
  dry: 'follow with plenty of moisturiser',
  combination: 'moisturise, cheeks first',
  normal: 'moisturise',
  sensitive: 'press on your moisturiser gently',
};

export const IRRITATING_FACIAL_HAIR_TIPS: Record<Period, TextByFacialHair> = {
  AM: {
    unknown: 'On days you shave, keep it to your forehead, nose and upper cheeks.',
    cleanShaven: 'It stings on a fresh shave, so keep it above your shave line on those days.',
    stubble: 'Work it between the hairs, and skip any edges you’ve just shaved.',
    beard: 'Stick to the bare skin. In a beard, most of it ends up on the hair.',
  },
  PM: {
    unknown: 'It stings on freshly shaved skin, so do any shaving in the morning.',
    cleanShaven: 'Shave in the morning, never just before this, and skip alcohol aftershave.',
    stubble: 'Work it between the hairs, and skip any edges you’ve just shaved.',
    beard:
      'Treat the bare skin first. Under the beard, part the hair and dab it where you need it.',
  },
};

export const MILD_FACIAL_HAIR_TIPS: Record<Period, TextByFacialHair> = {
  AM: {
    unknown: 'If you shave, do that first. This can go on straight after.',
    cleanShaven: 'Rinse with cool water after your shave, then put this on.',
    stubble: 'Use your fingertips to get it past the hair.',
    beard: 'Cover the bare skin first, then work what’s left in at the roots.',
  },
  PM: {
    unknown: 'It’s fine on skin you shaved today.',
    cleanShaven: 'Take it down over your jaw and neck, where the razor has been.',
    stubble: 'Use your fingertips to get it past the hair.',
    beard: 'Cover the bare skin first, then work what’s left in at the roots.',
  },
};
