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
  technique: string;
  mistake: string;
  caution: string | null;
}

const RETINOID_CAUTION =
  'Not for use in or when planning pregnancy, so don’t share it. Keep off cuts and sunburn, and ask first if you use prescription skin treatment.';
const EXFOLIANT_CAUTION =
  'You’ll burn more easily while you use it and for a week after, so wear sunscreen. Rinse it off if it burns.';
const SERUM_AMOUNT = '3 drops, or a pea-sized amount if it’s a thicker gel.';

export const ACTIVE_TEXTS: Record<ActiveId, ActiveText> = {
  adapalene: {
    instruction: 'Spread a thin layer of adapalene.',
    description:
      'Adapalene is a retinoid, a relative of vitamin A. It stops dead cells plugging pores. Spots can flare at first.',
    benefits: {
      acne: 'Adapalene works on spots before they surface, which no wash can do.',
      texture: 'Adapalene clears the small blocked pores that make skin feel bumpy.',
    },
    amount: 'pea',
    amountText: 'One pea-sized amount for your whole face.',
    technique:
      'Dot onto a fully dry forehead, cheeks and chin, then spread. Keep clear of your eyes, lips and nostrils.',
    mistake: 'Dabbing it only on spots, or using extra. More brings peeling, not faster results.',
    caution: RETINOID_CAUTION,
  },
  benzoylPeroxide: {
    instruction: 'Apply benzoyl peroxide thinly.',
    description: 'Benzoyl peroxide cuts down the bacteria that turn a blocked pore into a spot.',
    benefits: { acne: 'Benzoyl peroxide goes after the sore, inflamed kind of spot.' },
    amount: 'pea',
    amountText: 'One pea-sized amount.',
    technique: 'Spread over dry skin wherever you break out, then wash your hands.',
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
      texture: 'Salicylic acid clears the clogged pores that make it feel bumpy.',
    },
    amount: 'drops',
    amountText: '3 or 4 drops, enough to wet your fingertips.',
    technique: 'Pat onto dry skin, starting with your nose and forehead. Don’t rinse.',
    mistake: 'Adding a scrub or another acid. One exfoliant is enough.',
    caution: 'Keep it away from your eyes and any cuts. Take a few days off if you peel.',
  },
  retinol: {
    instruction: 'Smooth on a little retinol.',
    description:
      'Retinol is a form of vitamin A. It speeds up skin renewal and supports collagen, which keeps skin firm.',
    benefits: {
      wrinkles: 'Retinol is the best-studied ingredient for lines that needs no prescription.',
      darkSpots: 'Retinol helps marked skin give way to new skin sooner.',
      texture: 'Retinol brings smoother skin to the surface sooner.',
    },
    amount: 'pea',
    amountText: 'One pea-sized amount for your whole face.',
    technique:
      'Dot onto a fully dry forehead, cheeks and chin, then spread. Keep clear of your eyes, lips and nostrils.',
    mistake: 'Rushing it. Extra product or extra nights bring peeling, not faster results.',
    caution: RETINOID_CAUTION,
  },
  glycolicAcid: {
    instruction: 'Sweep on glycolic acid.',
    description:
      'Glycolic acid is an exfoliant. It loosens dead cells so that they shed evenly, with no scrubbing.',
    benefits: {
      texture: 'Glycolic acid lifts away the dead skin that you feel as roughness.',
      dullness: 'Glycolic acid lifts away the dead skin that makes a face look flat.',
    },
    amount: 'drops',
    amountText: '4 or 5 drops of a liquid, or a pea-sized amount of a gel.',
    technique: 'Sweep over dry skin, keeping clear of your eyes and lips. Don’t rinse.',
    mistake: 'Adding a scrub or another acid. One exfoliant is enough.',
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
    technique: 'Pat onto dry skin, keeping clear of your eyes and lips. Don’t rinse.',
    mistake: 'Adding a scrub or another acid. One exfoliant is enough.',
    caution: EXFOLIANT_CAUTION,
  },
  vitaminC: {
    instruction: 'Press in vitamin C.',
    description:
      'Vitamin C is an antioxidant. It slows excess pigment and limits the daylight damage that gets past sunscreen.',
    benefits: {
      darkSpots: 'Vitamin C works on those marks by day, alongside your sunscreen.',
      dullness: 'Vitamin C helps even out a tired-looking tone.',
      wrinkles: 'Vitamin C helps protect the collagen that keeps lines shallow.',
    },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Press onto dry skin with your fingertips, from the centre of your face outwards.',
    mistake: 'Keeping it in sunlight or with the cap off. If it turns brown, replace it.',
    caution: 'A brief tingle is normal. Rinse it off if it keeps stinging.',
  },
  azelaicAcid: {
    instruction: 'Smooth on azelaic acid.',
    description:
      'Azelaic acid is milder than it sounds. It calms skin, helps keep pores clear and slows excess pigment.',
    benefits: {
      acne: 'Azelaic acid works on spots and the marks they leave, and it’s easy to tolerate.',
      redness: 'Azelaic acid is one of the few treatments that suit easily flushed skin.',
      darkSpots: 'Azelaic acid works on the marks without lightening the skin around them.',
    },
    amount: 'pea',
    amountText: 'One pea-sized amount for your whole face.',
    technique: 'Spread a thin layer over dry skin, keeping clear of your eyes and lips.',
    mistake: 'Applying it to damp skin, which makes it tingle more.',
    caution: 'A mild itch is common for the first week or two. Use it less often if that lasts.',
  },
  niacinamide: {
    instruction: 'Press in niacinamide.',
    description:
      'Niacinamide is vitamin B3. It strengthens your skin’s outer layer, tempers oil and evens out tone.',
    benefits: {
      acne: 'Niacinamide helps calm spots and the oil behind them, without drying you out.',
      redness: 'Niacinamide helps it stand up to the things that make it flush.',
      darkSpots: 'Niacinamide slows the pigment reaching the surface, and rarely irritates.',
      wrinkles: 'Niacinamide can soften fine lines, and it’s mild enough for daily use.',
      texture: 'Niacinamide helps smooth the surface without exfoliating it.',
      oiliness: 'Niacinamide may turn down the oil itself, where washing only removes it.',
      dullness: 'Niacinamide helps even out a tired-looking tone, and rarely irritates.',
    },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Spread between your fingertips and press over your whole face.',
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
    technique: 'Press over your face, including your forehead and the outer corners of your eyes.',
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
    technique: 'Pat onto dry skin, keeping clear of your eyes and lips. Don’t rinse.',
    mistake: 'Adding a scrub or another acid. One exfoliant is enough.',
    caution: 'A slight tingle is normal. Keep it off broken skin.',
  },
  hyaluronicAcid: {
    instruction: 'Press serum into damp skin.',
    description:
      'Hyaluronic acid doesn’t exfoliate, despite the name. It acts like a sponge, holding water in the surface of your skin.',
    benefits: { dryness: 'Hyaluronic acid adds the water that your moisturiser then seals in.' },
    amount: 'drops',
    amountText: SERUM_AMOUNT,
    technique: 'Press over your face and neck while they’re still damp.',
    mistake: 'Leaving it uncovered. Without moisturiser on top, the water evaporates.',
    caution: null,
  },
};
