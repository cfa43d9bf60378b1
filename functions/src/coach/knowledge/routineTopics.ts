import type { TopicTable } from './topic';

export const ROUTINE_TOPICS = {
  routine_basics: {
    summary:
      'Three products cover the basics: a gentle cleanser, a moisturiser and SPF 30 sunscreen. Add one treatment only if you have something to fix.',
    how: 'Keep it simple: wash and moisturise twice a day, and finish with sunscreen in the morning. It takes about three minutes.',
    when: 'Do it after you get up and before bed. Tying it to brushing your teeth makes it stick.',
    howOften: 'Twice a day is ideal, and being consistent matters more than being perfect.',
    which: 'Plain, fragrance-free products are all you need, at any price.',
    why: 'A routine keeps skin comfortable now, and prevents most spots, marks and sun damage later.',
    details: [
      [
        '(im|youre|are) black, (dark|black|brown) skin*',
        'The basics are the same for every skin tone. On deeper tones, sunscreen and gentle products also help prevent dark spots.',
      ],
      [
        'too (late|old|young|early), what age',
        'Any age is a good time to start. Skin responds within weeks, and sun protection pays off from the first day.',
      ],
      [
        'skip*, miss*, forg[eo]t*',
        'Missing a day does no harm. Pick up with your next routine, and do not double up.',
      ],
      [
        'night shifts?, shift work*, work nights',
        'On night shifts, do your evening routine before you sleep, and wear sunscreen whenever you will be in daylight.',
      ],
      [
        'travel*, holiday, camping, trip',
        'When you travel, take small bottles of your usual products rather than trying new ones.',
      ],
    ],
    profileNote: { subject: 'order' },
  },
  application_order: {
    summary:
      'Cleanser goes first, then treatment or serum, then moisturiser, with sunscreen last in the morning.',
    how: 'Work from thinnest to thickest, and let each layer dry for about a minute.',
    when: 'The order is the same morning and night, apart from sun protection.',
    howOften: 'Keep the same order every time, and leave out the treatment on its rest days.',
    which: 'The thinner product goes on before the thicker one.',
    why: 'Treatments need to reach the skin, creams seal them in, and sunscreen has to form an unbroken layer on top.',
    details: [
      [
        'balls?, pill(s|ing)?, rolls?',
        'Products roll up when layers are too thick or still wet. Use less of each, wait a minute between them and pat rather than rub.',
      ],
      [
        'wait*, between',
        'About a minute between layers is enough, or until your skin no longer feels wet.',
      ],
      [
        'shav*, after ?shave',
        'Shave after cleansing and before everything else. Keep strong treatments off freshly shaved skin.',
      ],
      ['shower*', 'Do your routine after your shower, so that nothing gets rinsed off.'],
      ['toner', 'Toner, if you use one, goes straight after washing and before serum.'],
      [
        '(sunscreen|spf) ~ moisturi[sz]er, moisturi[sz]er ~ (sunscreen|spf)',
        'Moisturiser goes on before sunscreen. Give it a minute to sink in.',
      ],
    ],
    profileNote: { subject: 'order' },
  },
  cleansing: {
    summary:
      'Wash with a gentle cleanser and lukewarm water, up to twice a day and after sweating. Your skin should feel clean afterwards, not tight.',
    how: "Massage a coin-sized amount over damp skin with your fingertips for 30 seconds, rinse well and pat dry. Don't scrub.",
    when: 'The evening wash matters most, because it removes sunscreen, oil and sweat. In the morning, water alone is fine for dry skin.',
    howOften:
      'Morning and night is plenty. Washing more strips the skin barrier and does not prevent spots.',
    which:
      'Choose a foaming gel for oily skin, or a cream cleanser for dry or sensitive skin. Fragrance-free is best.',
    why: 'Cleanser lifts the oil and sunscreen that water leaves behind, so pores stay clear and treatments can work.',
    details: [
      [
        '(hard|tap) water, filters?',
        'The minerals in hard water can leave a drying film, above all with soap. Use a soap-free wash, rinse well and moisturise straight after.',
      ],
      ['how (long|many seconds), spend', 'About 30 to 60 seconds with your fingertips is enough.'],
      [
        'sting*, burn*, tingl*, menthol, irritat*, muscle rub',
        'A cleanser should not sting, burn or tingle. Stop using it and switch to a fragrance-free one without menthol.',
      ],
      [
        'hot, cold (water|showers?), temperature',
        'Hot water strips the oils in your skin barrier, leaving it dry and red. Cold does no harm, but cleans less well.',
      ],
      [
        'soap, body wash, shower gel, shampoo, [23] in 1',
        'Bar soap, body wash and shampoo are too harsh for most faces: they strip oil and upset the pH of your skin.',
      ],
      [
        '(just|only) (use |with )?water, water (only|alone)',
        'Water alone is fine in the morning. At night you need a cleanser to remove oil and sunscreen.',
      ],
      [
        'double cleans*, oil cleans*, micellar',
        'Double cleansing and micellar water are optional. They help only when one wash leaves water-resistant sunscreen behind.',
      ],
      [
        'wipes?',
        'Wipes will do when there is no sink, but they leave residue, so rinse when you can.',
      ],
      [
        'towels?, flannel, wash ?cloth',
        'Your hands are best for washing. Pat dry with a clean towel, and change it every few days.',
      ],
      [
        '(wash*|cleans*) (my |your )?face in the shower',
        'Washing your face in the shower is fine. Turn the heat down, and do it after your hair.',
      ],
    ],
    profileNote: { stepType: 'cleanser' },
  },
  moisturiser: {
    summary:
      'A lightweight, oil-free, non-comedogenic gel moisturiser suits oily skin, a lotion suits normal skin, and a ceramide cream suits dry skin. Every skin type needs one.',
    how: 'Spread an almond-sized amount over your face and neck while your skin is slightly damp.',
    when: 'Moisturise morning and night, after any treatment and before sunscreen.',
    howOften: 'Twice a day is right for most men, plus after shaving.',
    which: 'Choose by texture, and look for a fragrance-free one with glycerin or hyaluronic acid.',
    why: 'Moisturiser holds water in and supports the skin barrier, so skin stays comfortable and copes with shaving and treatments.',
    details: [
      [
        'break* (me )?out, breakouts, clog*, block*, acne',
        'If you get spots, choose a moisturiser marked non-comedogenic, and avoid coconut oil and cocoa butter.',
      ],
      ['how much, amount', 'An almond-sized amount covers your face and neck.'],
      [
        'sweat*, greasy, sticky, heavy, shiny',
        'If it feels heavy, greasy or sweaty, switch to a water-based gel and use half as much.',
      ],
      [
        '(body|hand) (lotion|cream)',
        'Body lotion is often too heavy or scented for the face, and can block pores. A face moisturiser is safer.',
      ],
      [
        'night cream, day cream, same ~ night',
        'One moisturiser can do both day and night. A separate night cream is optional.',
      ],
      [
        '(need|skip|bother)* ~ oily, oily ~ (need|skip|bother|should|still)',
        'Oily skin still needs moisturiser, because oil is not the same as water.',
      ],
      [
        'dependent, addicted, lazy, reliant',
        'Skin does not become dependent on moisturiser. If you stop, it only goes back to how it was.',
      ],
    ],
    profileNote: { stepType: 'moisturiser' },
  },
  skin_type: {
    summary:
      'Wash your face, apply nothing and wait 30 minutes. Shine all over means oily, tightness means dry, a shiny T-zone means combination, and neither means normal.',
    how: 'A simple test at home tells you your skin type.',
    when: 'Check on an ordinary day, not straight after shaving, exercise or sun.',
    howOften: 'Check again when the season changes, since skin gets drier in winter and with age.',
    which:
      'Your skin type depends on how much oil you make. If products often sting, it is also sensitive.',
    why: 'Skin type is mostly genetic, and it decides which textures will feel right.',
    details: [
      [
        'dehydrat*',
        'Dry skin lacks oil, and dehydrated skin lacks water. Oily skin that feels tight is usually dehydrated, and needs a gentler wash and a light moisturiser.',
      ],
      [
        'combination, combo, t ?zone, oily ~ dry, dry ~ oily',
        'Oily in the middle and dry on the cheeks is combination skin. Use a light moisturiser everywhere, and extra on the dry parts.',
      ],
    ],
    profileNote: { subject: 'skinType' },
  },
  results_timeline: {
    summary:
      'Give a treatment 8 to 12 weeks of consistent use before you judge it. Dryness improves in days, acne in two to three months, and marks and lines take longer.',
    how: 'Compare photos taken a month apart in the same light, because daily change is too small to see.',
    when: 'Expect the first changes after four to six weeks.',
    howOften: 'Check your progress every four weeks, and change only one product at a time.',
    which: 'Moisturiser works fastest, and treatments for pigment and lines are slowest.',
    why: 'Skin takes about a month to renew, and the spots you see today began weeks ago.',
    details: [
      [
        'used to, toleran*, plateau*, (stop*|quit*) working, immune, lose ~ effect*',
        'Skin does not build a tolerance to skincare. When results level off, the product is keeping things steady, or the season or your habits have changed.',
      ],
      [
        'switch*, give up, giving up, not working, isnt working, no (change|difference|results)',
        'It is too early to switch before 12 weeks, unless it irritates. After that, change the treatment or ask a doctor.',
      ],
    ],
    profileNote: { subject: 'treatments' },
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
    profileNote: { subject: 'treatments' },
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
