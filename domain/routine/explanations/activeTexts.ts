import type { Concern } from '../../profile/profile';
import type { ActiveId } from '../actives';
import type { StepAmount } from '../routine';

interface ActiveText {
  instruction: string;
  /** What the ingredient is and does. It states no concentration, because the picks differ. */
  description: string;
  /** Why the active suits each concern in its `helpsWith`. */
  benefits: Partial<Record<Concern, string>>;
  amount: StepAmount;
  /** Must hold for every form in which the catalogue offers the active. */
  amountText: string;
  /** One sentence, which the advice for the leading concern follows. */
  technique: string;
  mistake: string;
  caution: string | null;
  helpsRazorBumps?: boolean;
}

const RETINOID_TECHNIQUE =
  'Dot onto a completely dry face and spread, keeping clear of your eyes, lips and nostrils.';
const ACID_TECHNIQUE = 'Pat onto towel-dried skin, clear of your eyes and lips, and leave it on.';
const ACID_MISTAKE = 'Adding a scrub or another acid. One exfoliant is enough.';
const RETINOID_CAUTION =
  'Not for anyone pregnant or planning a pregnancy. Keep it off cuts and sunburn, and check with your doctor if you use a prescription skin treatment.';
const EXFOLIANT_CAUTION =
  'You’ll burn more easily while you use it and for a week after, so wear sunscreen. Rinse it off if it burns.';
const SERUM_AMOUNT = '3 drops, or a pea-sized amount if it’s a thicker gel.';

export const ACTIVE_TEXTS: Record<ActiveId, ActiveText> = {
  adapalene: {
    instruction: 'Spread a thin layer of adapalene.',
    description:
      'Adapalene is a retinoid, related to vitamin A. It keeps pores from clogging, though spots can flare at first.',
    benefits: {
      acne: 'Adapalene works on spots before they surface, which no wash can do.',
      texture: 'Adapalene clears the small blocked pores that make skin feel bumpy.',
    },
    amount: 'pea',
    amountText: 'One pea-sized amount for your whole face.',
    technique: RETINOID_TECHNIQUE,
    mistake:
      'Quitting in the first month, when dryness and peeling peak. Drop a night instead, and never use extra.',
    helpsRazorBumps: true,
    caution: RETINOID_CAUTION,
  },
  benzoylPeroxide: {
    instruction: 'Apply benzoyl peroxide thinly.',
    description: 'Benzoyl peroxide cuts down the bacteria that turn a blocked pore into a spot.',
    benefits: { acne: 'Benzoyl peroxide goes after the sore, inflamed kind of spot.' },
    amount: 'pea',
    amountText: 'One pea-sized amount.',
    technique: 'Spread a thin layer over towel-dried skin, then wash your hands.',
    mistake: 'Letting it touch towels, collars or facial hair while wet. It bleaches them.',
    caution: 'Stop and get urgent help if your face swells or you struggle to breathe.',
  },
  salicylicAcid: {
    instruction: 'Pat on salicylic acid.',
    description:
      'Salicylic acid dissolves in oil, so it gets inside pores and loosens what’s blocking them.',
    benefits: {
      acne: 'Salicylic acid clears the blocked pores that spots start in.',
      oiliness: 'Salicylic acid clears out the oil that collects in your pores.',
      texture: 'Salicylic acid clears the clogged pores that make a face feel bumpy.',
    },
    amount: 'drops',
    amountText: '3 or 4 drops, enough to wet your fingertips.',
    technique: ACID_TECHNIQUE,
    mistake: ACID_MISTAKE,
    caution: 'Keep it off cuts, and take a few days off if you peel.',
    helpsRazorBumps: true,
  },
  retinol: {
    instruction: 'Smooth on a little retinol.',
    description:
      'Retinol is a form of vitamin A. It speeds up skin renewal and supports collagen, which keeps skin firm.',
    benefits: {
      wrinkles:
        'Of everything sold for lines without a prescription, retinol has the best evidence.',
      darkSpots: 'Retinol helps marked skin give way to new skin sooner.',
      texture: 'Retinol brings smoother skin to the surface sooner.',
    },
    amount: 'pea',
    amountText: 'One pea-sized amount for your whole face.',
    technique: RETINOID_TECHNIQUE,
    mistake: 'Rushing it. Extra product or extra nights bring peeling, not faster results.',
    caution: RETINOID_CAUTION,
  },
  glycolicAcid: {
    instruction: 'Pat on glycolic acid.',
    description:
      'Glycolic acid is an exfoliant. It loosens dead cells so that they shed evenly, with no scrubbing.',
    benefits: {
      texture: 'Glycolic acid lifts away the dead skin that you feel as roughness.',
      dullness: 'Glycolic acid lifts away the dead skin that makes a face look flat.',
    },
    amount: 'drops',
    amountText: '4 or 5 drops of a liquid, or a pea-sized amount of a gel.',
    helpsRazorBumps: true,
    technique: ACID_TECHNIQUE,
    mistake: ACID_MISTAKE,
    caution: EXFOLIANT_CAUTION,
  },
  lacticAcid: {
    instruction: 'Pat on lactic acid.',
    description:
      'Lactic acid is an exfoliant. It loosens dead cells and draws in a little water as it works.',
    benefits: {
      texture: 'Lactic acid smooths rough patches more evenly than a scrub can.',
      dullness: 'Lactic acid lifts away the dead skin that makes a face look flat.',
    },
    amount: 'drops',
    amountText: '3 or 4 drops, enough to wet your fingertips.',
    technique: ACID_TECHNIQUE,
    mistake: ACID_MISTAKE,
    caution: EXFOLIANT_CAUTION,
  },
  vitaminC: {
    instruction: 'Press in vitamin C.',
    description:
      'Vitamin C is an antioxidant. It slows excess pigment and limits the daylight damage that gets past sunscreen.',
    benefits: {
      darkSpots: 'Vitamin C backs up your sunscreen by day, so marks have a chance to fade.',
      dullness: 'Vitamin C helps even out a tired-looking tone.',
      wrinkles: 'Vitamin C helps protect the collagen that keeps lines shallow.',
    },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Press onto towel-dried skin with your fingertips.',
    mistake: 'Keeping it in sunlight or with the cap off. If it turns brown, replace it.',
    caution: 'A brief tingle is normal. Rinse it off if it keeps stinging.',
  },
  azelaicAcid: {
    instruction: 'Smooth on azelaic acid.',
    description:
      'Azelaic acid is milder than it sounds. It calms skin, helps keep pores clear and slows excess pigment.',
    benefits: {
      acne: 'Azelaic acid works on both spots and the marks they leave.',
      redness: 'Azelaic acid is one of the few treatments that can calm a flushed face.',
      darkSpots: 'Azelaic acid helps fade marks without lightening the skin around them.',
    },
    amount: 'pea',
    amountText: 'One pea-sized amount for your whole face.',
    technique: 'Spread a thin layer over towel-dried skin, keeping clear of your eyes and lips.',
    mistake: 'Applying it to damp skin, which makes it tingle more.',
    caution: 'A mild itch is common for the first week or two. Use it less often if that lasts.',
  },
  niacinamide: {
    instruction: 'Press in niacinamide.',
    description:
      'Niacinamide is vitamin B3. It strengthens your skin’s outer layer and helps steady oil and tone.',
    benefits: {
      acne: 'Niacinamide helps calm spots and the oil behind them, without drying you out.',
      redness: 'Niacinamide helps your face stand up to the things that make it flush.',
      darkSpots: 'Niacinamide slows the flow of pigment that keeps marks dark.',
      wrinkles:
        'Niacinamide can soften lines with steady use, and there’s no peeling to get through.',
      texture: 'Niacinamide helps smooth the surface without exfoliating it.',
      oiliness: 'Washing only removes oil, while niacinamide may help you make less.',
      dullness: 'Niacinamide helps even out a tired-looking tone.',
    },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Spread it between your fingertips and press it in.',
    mistake: 'Using a lot. The extra turns sticky and rolls off under the next layer.',
    caution: null,
  },
  peptides: {
    instruction: 'Press in your peptide serum.',
    description:
      'Peptides are small pieces of protein that may prompt skin to make collagen. The effect is modest.',
    benefits: { wrinkles: 'Peptides are a mild way to work on lines, with no peeling.' },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Press it in with flat fingers, without dragging the skin.',
    mistake: 'Giving up after a month. The change is gradual, so compare photos.',
    caution: null,
  },
  polyhydroxyAcid: {
    instruction: 'Pat on polyhydroxy acid.',
    description:
      'Polyhydroxy acid, or PHA, is the mildest exfoliant. It stays near the surface and loosens dead cells slowly.',
    benefits: {
      texture: 'Polyhydroxy acid smooths rough patches with less sting than other acids.',
      dullness: 'Polyhydroxy acid lifts dull, dead skin with less sting than other acids.',
    },
    amount: 'drops',
    amountText: '4 or 5 drops, enough to wet your fingertips.',
    technique: ACID_TECHNIQUE,
    mistake: ACID_MISTAKE,
    caution: 'A slight tingle is normal. Keep it off broken skin.',
  },
  hyaluronicAcid: {
    instruction: 'Press serum into damp skin.',
    description:
      'Despite its name, hyaluronic acid isn’t harsh. It works like a sponge, holding water in your skin.',
    benefits: { dryness: 'Hyaluronic acid adds the water that your moisturiser then seals in.' },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Press it in while your face is still damp.',
    mistake: 'Leaving it uncovered. Without moisturiser on top, the water evaporates.',
    caution: null,
  },
};
