import type { TopicTable } from './topic';

export const PRODUCT_TOPICS = {
  ingredient_safety: {
    summary:
      'Regulated cosmetics are safe at the levels used. The usual real problems are irritation or allergy from fragrance, essential oils and drying alcohol. Scan a label to check it.',
    how: 'Read the first five ingredients, which make up most of the product, and patch test anything new.',
    when: 'Check a label before you buy, and again if a product stings or breaks you out.',
    howOften: 'You only need to check once per product, or when its formula changes.',
    which:
      'Avoid fragrance if your skin is sensitive, and pore-clogging (comedogenic) oils such as coconut if you get spots.',
    why: 'Dose matters more than a scary name, and natural does not mean gentle.',
    details: [
      [
        'comedogenic* (ratings?|scores?|scales?|lists?)',
        'Pore-clogging ratings come mostly from old tests of single ingredients on rabbit ears, so they are only a rough guide to a finished product.',
      ],
      [
        'parabens?, preservatives?, phenoxyethanol',
        'Parabens are well-studied preservatives, and the evidence shows no harm at cosmetic levels. They rarely cause allergy.',
      ],
      [
        'sulph?ates?, sulfates?, sls',
        'Sulfates are safe but can be drying, so choose a sulfate-free cleanser if your skin feels tight.',
      ],
      [
        'alcohols?',
        'Denatured alcohol high on a label can dry skin. Fatty alcohols, such as cetyl and cetearyl, are moisturising and fine.',
      ],
      [
        'fragrance*, parfum, perfume*, scent*, essential oils?',
        'Fragrance is the most common cause of cosmetic allergy, and does nothing for skin. If yours never reacts, it is fine.',
      ],
      [
        'silicones?, dimethicone, mineral oil',
        'Silicones and cosmetic mineral oil are safe, and rarely clog pores.',
      ],
      [
        '(non ?)?comedogenic',
        'Non-comedogenic means made not to clog pores. The term is not regulated, so treat it as a guide.',
      ],
      [
        'oxybenzone, benzene, sunscreens?, spf',
        'Approved sunscreen filters have no proven harm in people, while UV does. If you would rather avoid them, use mineral zinc oxide.',
      ],
      [
        'natural, organic, clean',
        'Natural, organic and clean are marketing terms, and do not mean safer. Plant extracts cause plenty of reactions.',
      ],
    ],
    profileNote: { subject: 'skinType' },
  },
  product_choice: {
    summary:
      'Ingredients matter more than brand or price. Budget drugstore products often have the same ones as expensive lines, where you mostly pay for packaging and marketing.',
    how: 'Compare the active ingredient and its strength, then buy the cheapest one that you like using.',
    when: 'Change a product when it irritates, or has done nothing in 12 weeks. Swap one at a time.',
    howOften: 'There is no need to rotate products. Skin does not get used to them.',
    which:
      'CeraVe, Cetaphil, Vanicream and The Ordinary are reliable and affordable. Each step of your routine lists picks at different prices.',
    why: 'A higher price can buy a nicer texture, but rarely better results.',
    details: [
      [
        '(mens|male) skin (\\w+ ){0,2}differ*',
        "Men's skin is a little thicker and oilier, and gets shaved, but the same ingredients work on it.",
      ],
      [
        'cerave (or|vs) cetaphil, cetaphil (or|vs) cerave',
        'Both are gentle and good value, so either will do. CeraVe adds ceramides, which suit dry skin.',
      ],

      [
        '(for|at|to) (men|guys), mens, womens?, girlfriends?, wifes?, unisex, gender*',
        "Men's and women's products work the same, and differ mainly in scent and label. Use whichever suits your skin type.",
      ],
      [
        'cheap*, afford*, broke, save money',
        'Spend first on a sunscreen that you like, and save on cleanser and moisturiser. Each step of your routine lists a lower-priced pick where there is one.',
      ],
      [
        'same brand, (mix*|different) brands',
        'You can mix brands freely. Products do not need to come from one range.',
      ],
      [
        'korean, k beauty, japanese',
        'Korean and Japanese products are often light and good value, but you do not need ten steps.',
      ],
    ],
    profileNote: { subject: 'budget' },
  },
  product_storage: {
    summary:
      'Check the expiry date, or the open-jar symbol: most products last 6 to 12 months once opened. Replace anything that has separated or changed smell or colour.',
    how: 'Store products closed, somewhere cool, dry and dark, and use clean fingers in jars.',
    when: 'Throw a product away once it is past its date, or sooner if it seems off.',
    howOften: 'Go through your products twice a year, and write the opening date on each.',
    which: 'Sunscreen and treatments are the ones to be strict about, because they stop working.',
    why: 'Heat, light and air break down active ingredients and preservatives.',
    details: [
      [
        'car, heat, hot, glove ?box',
        'Heat breaks products down, above all sunscreen, so replace one that has sat in a hot car.',
      ],
      ['fridge, refrigerat*', 'A fridge is not needed. A cool, dark cupboard is enough.'],
      [
        'looks? (off|weird|funny), smells?, separated, watery, lumpy, mou?ld*',
        "If it looks or smells different from usual, don't use it. Return it if it is new.",
      ],
    ],
    profileNote: { describeTreatments: (names) => `Keep your ${names} closed and away from heat.` },
  },
  optional_products: {
    summary:
      'Toners, masks, essences and gadgets are optional, and most give only a temporary effect. Cleanser, moisturiser, sunscreen and one treatment do the real work.',
    how: 'Add an extra only for a specific job, after cleansing and before moisturiser, one at a time.',
    when: 'Consider extras once the basics have been a habit for two or three months.',
    howOften: 'Once a week is plenty for a mask. An alcohol-free toner can be used daily.',
    which: 'A clay mask for oil or a hydrating serum for dryness are the most useful extras.',
    why: 'Extras can feel good, but each adds cost and another chance of irritation.',
    details: [
      [
        'toners?, astringent',
        "You don't need a toner. Modern cleansers leave nothing for it to fix, and ones with alcohol dry skin out.",
      ],
      [
        'led, red light, light therapy',
        'LED masks have modest evidence for acne and lines, need months of regular use, and cost a lot.',
      ],
      [
        'masks?',
        'A mask is a short-lived boost: clay soaks up oil and sheet masks hydrate, for about a day.',
      ],
      [
        'serums?',
        'A serum is a thin, concentrated treatment. It is worth having only if it targets a concern that you have.',
      ],
      [
        'gua sha, rollers?, massag*',
        'Rollers and gua sha can ease puffiness for an hour or two, and do not reshape your face.',
      ],
      [
        'concealer, make ?up, foundation, bb cream',
        'Concealer is fine over sunscreen. Choose a non-comedogenic one and wash it off at night.',
      ],
    ],
    profileNote: { subject: 'order' },
  },
} satisfies TopicTable;
