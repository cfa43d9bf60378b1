import type { TopicTable } from './topic';

export const LIFESTYLE_TOPICS = {
  diet_lifestyle: {
    summary:
      'The evidence on diet is modest: sugary, high-glycaemic food, milk and whey may worsen acne. Enough sleep, less stress and not smoking help, but none replaces a routine.',
    how: 'Change one thing at a time, and use your check-ins to see whether it makes a difference.',
    when: 'Give a change in diet or habits 6 to 8 weeks before you judge it.',
    howOften:
      'Your everyday pattern is what counts. One takeaway or late night does no lasting harm.',
    which:
      'Vegetables, fruit, whole grains and oily fish are a good base. No single food clears skin.',
    why: 'Food, sleep and stress affect the hormones that drive oil and inflammation, more in some people than others.',
    details: [
      [
        'creatine',
        'There is no good evidence that creatine harms skin. Whey protein is the likelier cause of spots.',
      ],

      [
        'whey, protein, pre ?workout',
        'Whey protein is linked to acne in some people, and creatine is not. Try a plant protein for two months and compare.',
      ],
      [
        'dairy, milk, cheese',
        'Dairy, especially skimmed milk, is linked to acne in some studies. Cut it for two months to see whether it matters for you.',
      ],
      [
        'chocolate, sugar*, sweets, junk, greasy food, fried, pizza, fast food, soda',
        'Chocolate and greasy food are not proven causes of spots. A lot of sugar is the likelier culprit.',
      ],
      [
        'sleep*, late nights?',
        'Short sleep makes skin duller and eyes puffier, though dark circles are largely genetic. Aim for seven to nine hours.',
      ],
      [
        'stress*, anxi*, exams?',
        'Stress raises cortisol, which can increase oil and make spots flare. Keep your routine steady through it.',
      ],
      [
        'smok*, vap*, nicotine, cigarettes?, weed',
        'Smoking breaks down collagen and slows healing, so skin ages faster. Vaping is less studied, but nicotine also cuts blood flow.',
      ],
      [
        'alcohol, beers?, booze, wine, hangovers?',
        'Alcohol dehydrates skin, disturbs sleep and triggers flushing. Cutting back often shows within weeks.',
      ],
      [
        'coffee, caffeine, tea',
        'Tea and coffee are fine for skin in normal amounts. Green tea has antioxidants, but expect little visible change.',
      ],
      [
        'water, hydrated',
        'Drinking extra water does not clear or moisturise skin unless you are dehydrated. Moisturiser does more.',
      ],
      [
        'supplements?, vitamins, multivitamins?, collagen, zinc, biotin, fish oil, omega, probiotics?',
        'Supplements do little for skin unless you are short of something. Ask a doctor or pharmacist before taking high doses.',
      ],
    ],
    exceptions: [
      [
        'pillow*, sheets',
        'A clean pillowcase matters more than its fabric, so wash it weekly. Silk causes less friction, but there is little evidence that it clears skin.',
      ],

      [
        'masturbat*, no ?fap, fap*, sex, jerk*, wank*',
        'Sex and masturbation do not cause acne. That is a myth.',
      ],
    ],
    profileNote: {
      describeTreatments: (names) => `Carry on with your ${names} while you try a change.`,
    },
  },
  exercise_sweat: {
    summary:
      'Rinse or wash sweat off soon after you finish, with a gentle cleanser, then moisturise. Use a clean towel, and water-resistant sunscreen outdoors.',
    how: 'Start with a bare face, pat sweat away instead of wiping, and change out of damp kit quickly.',
    when: 'Wash after training rather than before, ideally within half an hour, and do your routine then.',
    howOften: 'Cleanse twice a day at most, and use plain water after any extra sessions.',
    which:
      'Your usual face wash is enough. With no shower nearby, use micellar water or a fragrance-free wipe.',
    why: 'Sweat does not cause spots by itself, but it irritates and blocks pores when it sits under hats, straps and tight kit.',
    details: [
      [
        'no showers?, cant shower, without (a )?shower*',
        'With no shower, rinse your face at a sink or use micellar water, and wash properly at home.',
      ],
      [
        '(good|bad) for, cause*, clog*',
        'Sweat neither cleans pores nor blocks them by itself. It irritates when it is left to dry under kit.',
      ],

      [
        'swim*, pool, chlorine, surf*',
        'Chlorine and salt water strip oil from skin. Shower as soon as you get out, and put moisturiser on while you are still damp.',
      ],
      [
        'sauna, steam room',
        "Saunas don't detox skin, and the heat can worsen redness and dryness. Keep sessions short and cool down afterwards.",
      ],
      [
        'helmets?, hats?, caps?, straps?, headband',
        'Friction and trapped sweat under a helmet or cap cause spots. Wash the liner and straps weekly.',
      ],
    ],
    profileNote: { stepType: 'cleanser' },
  },
  home_remedies: {
    summary:
      'Most home remedies have little evidence, and lemon, baking soda, vinegar and toothpaste can irritate or burn. A gentle, tested product is safer and costs little.',
    how: 'If you try one, patch test it on your inner arm first, and stop if it stings.',
    when: 'Never use one on broken, sunburnt or freshly shaved skin.',
    howOften: 'Even a mild remedy is best kept to once or twice a week.',
    which: 'Plain aloe, oatmeal and honey are the harmless ones. They soothe, but treat nothing.',
    why: 'Kitchen ingredients vary in strength and acidity, so natural does not mean gentle.',
    details: [
      [
        'tooth ?paste',
        "Don't put toothpaste on a spot: it irritates and can leave a mark. Use a hydrocolloid patch instead. Benzoyl peroxide also works.",
      ],
      [
        'lemons?, lime, vinegar, acv, baking soda, bicarb*, garlic, rubbing alcohol',
        "Don't put that on your face. It upsets the pH of your skin and can burn, and citrus in sunlight can leave dark marks.",
      ],
      [
        '(coconut|olive|castor) oil, tallow',
        'Kitchen oils and fats can soften dry body skin, but coconut oil in particular is comedogenic and clogs pores on the face.',
      ],
      [
        'tea tree',
        'Tea tree oil at 5% has some evidence for mild acne, but works slowly and can cause allergy. Always dilute it.',
      ],
      [
        'turmeric',
        'Turmeric may calm inflammation a little, but the evidence is thin and it stains skin yellow.',
      ],
      [
        'ice, icing',
        'Wrapped ice eases puffiness or a sore spot for a short while. Keep it to a minute or two.',
      ],
      [
        'witch hazel',
        'Witch hazel cuts shine briefly, but often contains alcohol, which dries skin.',
      ],
      [
        'honey, aloe*, oat*',
        'Honey, aloe and oatmeal are mild and can soothe, but will not clear acne or marks.',
      ],
    ],
    profileNote: {
      describeTreatments: (names) => `There is better evidence for the ${names} in your routine.`,
    },
  },
} satisfies TopicTable;
