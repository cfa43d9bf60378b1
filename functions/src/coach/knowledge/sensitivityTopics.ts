import type { TopicTable } from './topic';

export const SENSITIVITY_TOPICS = {
  redness: {
    summary:
      'Keep to gentle, fragrance-free products and daily sunscreen. Azelaic acid and niacinamide calm redness. Note your triggers, such as heat, alcohol and spicy food.',
    how: 'Take away what irritates first: hot water, scrubs, menthol and alcohol aftershave. Then add one calming treatment.',
    when: 'Use a calming treatment after cleansing, and allow 8 to 12 weeks. See a doctor if the redness is constant or has bumps.',
    howOften: 'Start a treatment every other day, then daily if it is comfortable.',
    which:
      'Azelaic acid 10% is the best first choice, with a ceramide moisturiser and a mineral sunscreen.',
    why: 'Redness comes from irritation or from blood vessels that widen easily. When it stays on the cheeks and nose it can be rosacea, which a doctor can confirm.',
    details: [
      [
        'green, conceal*, hide, cover up',
        'A green-tinted cream hides redness for the day, but does not treat it.',
      ],
      [
        'work* out, gym, exercis*, running',
        'Flushing with exercise is normal if it fades within an hour. Cool water and a cooler room shorten it.',
      ],

      [
        'rosacea',
        'Rosacea can be controlled, though not cured. A doctor can confirm it and prescribe if everyday care is not enough.',
      ],
      [
        'capillar*, veins?, vessels?',
        "Creams can't remove visible blood vessels, but a dermatologist can with laser. You can stop more from appearing.",
      ],
    ],
    profileNote: { concern: 'redness' },
  },
  flaking_conditions: {
    summary:
      'Greasy flakes often respond to a dandruff shampoo with ketoconazole or zinc. Dry, itchy patches need a thick fragrance-free moisturiser. See a doctor if it lasts beyond four weeks.',
    how: "Lather a medicated shampoo on the flaky area for three minutes, rinse and moisturise. Don't scrub or pick the flakes.",
    when: 'Treat at the first sign of a flare, and pause other treatments on that area until it settles.',
    howOften: 'Use a medicated shampoo two or three times a week, then weekly to keep it away.',
    which:
      'It depends on the flakes: yellowish and oily ones need an antifungal, and dry ones need a ceramide cream.',
    why: 'Flakes in the brows, scalp or beside the nose are often seborrhoeic dermatitis, a reaction to normal skin yeast. Cold and stress set it off.',
    details: [
      [
        'nizoral, ketoconazole, (dandruff|medicated) shampoo, head and shoulders',
        'Dandruff shampoo can go on the face: lather it on for three minutes, two or three times a week, away from your eyes.',
      ],

      [
        'eczema, atopic',
        'For eczema, moisturise several times a day, take short lukewarm showers and avoid soap and fragrance. A doctor can prescribe for flares.',
      ],
      [
        'psoriasis',
        "Psoriasis needs a doctor's treatment, though moisturiser eases the scale. Don't pick, and keep face treatments off the patches.",
      ],
    ],
    profileNote: { subject: 'skinType' },
  },
  irritation: {
    summary:
      'Stop anything that stings or burns, and use only a gentle, fragrance-free cleanser, moisturiser and sunscreen until your skin barrier recovers. Patch test new products first.',
    how: 'Strip your routine back and use lukewarm water. Once it has been calm for a week, bring products back one at a time.',
    when: 'Irritation usually settles in a few days to two weeks. Restart a treatment only when moisturiser no longer stings.',
    howOften:
      'Moisturise two or three times a day for now. When you restart a treatment, use it half as often as before.',
    which:
      'Choose short ingredient lists with ceramides, glycerin or panthenol, and no alcohol, menthol or essential oils.',
    why: 'Stinging means something is getting through a weakened barrier, often from too much treatment, scrubbing or fragrance. It is not a sign that a product is working.',
    details: [
      [
        'signs, (tell|know) (if|whether) ~ allerg*',
        'An allergy usually shows as itching, redness or swelling where the product went, within two days. Swollen lips or trouble breathing is an emergency.',
      ],
      [
        'tingl* (\\w+ ){0,3}(secs?|seconds?|a minute)',
        'A mild tingle that passes within a minute is normal with a treatment. Burning or lasting redness is not.',
      ],

      [
        'itchy skin, skin (is |feels )?itchy, stop (the )?itch*',
        'Hold a cool, damp cloth on it, then moisturise, and try not to scratch. Itch usually means dry or irritated skin.',
      ],
      [
        'patch test*, test ~ (product|first)',
        'To patch test, put a little on your inner arm twice a day for 7 to 10 days. If nothing reddens or itches, try it on your face.',
      ],
      [
        'normal, supposed to, keep (going|using), push through',
        'A tingle for a few seconds can be normal with a treatment. Burning, lasting stinging or redness is not, so do not push through it.',
      ],
      [
        'sensitive',
        'Sensitive skin does best with few products, added one at a time, and no scrubs or alcohol aftershave.',
      ],
    ],
    profileNote: { describeTreatments: (names) => `While your skin is sore, pause your ${names}.` },
  },
} satisfies TopicTable;
