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
        '(10|ten|\\d) steps?',
        'More steps do not give better skin, and each adds a chance of irritation. Three or four is plenty.',
      ],
      [
        'morning and (at )?night, twice a day, once a day',
        'Twice a day is best: the morning protects, and the evening cleans and treats. If you do only one wash, make it the evening.',
      ],
      [
        'pack, luggage, carry on',
        'Pack small bottles of your usual products rather than trying new ones.',
      ],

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
        'squeak*, tight',
        'A squeaky, tight feeling means that the wash is too harsh and is stripping your skin.',
      ],
      [
        'foam* or, or (a )?foam*, (gel|cream) (or|vs)',
        'Choose a foaming gel for oily skin, or a cream cleanser for dry or sensitive skin.',
      ],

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
        'fragrance*, scent*, perfume*',
        'Fragrance in a moisturiser is a problem only if it stings or itches, but fragrance-free is the safer choice.',
      ],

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
    exceptions: [
      [
        'breathe?, air out, (bare|nothing on) (\\w+ ){0,2}(night|overnight)',
        'Skin does not need to breathe: it gets its oxygen from your blood. It loses more water overnight, so moisturise before bed.',
      ],
    ],
    profileNote: { stepType: 'moisturiser' },
  },
  skin_type: {
    summary:
      'Wash your face, apply nothing and wait 30 minutes. Shine all over means oily, tightness means dry, a shiny T-zone means combination, and neither means normal.',
    how: 'Go by how your bare skin looks and feels, on an ordinary day.',
    when: 'Check on an ordinary day, not straight after shaving, exercise or sun.',
    howOften: 'Check again when the season changes, since skin gets drier in winter and with age.',
    which:
      'Your skin type depends on how much oil you make. If products often sting, it is also sensitive.',
    why: 'Skin type is mostly genetic, and it decides which textures will feel right.',
    details: [
      [
        'chang*, older',
        'Skin type can change: it gets drier with age and in winter, and oilier in heat.',
      ],
      [
        'sensitive',
        'Your skin is sensitive if products often sting, itch or turn it red, however oily or dry it is.',
      ],
      [
        '(oily|greasy|shiny) (and|but|yet) (flaky|tight|peeling)',
        'Oily skin that flakes is usually dehydrated, and needs a gentler wash and a light moisturiser.',
      ],
      [
        '(greasy|shiny) ~ dry, dry ~ (greasy|shiny)',
        'Oily in some places and dry in others is combination skin.',
      ],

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
        'if i (stop|quit), forever, for life',
        'If you stop a treatment, skin drifts back over a few months. Two or three nights a week often maintains the result.',
      ],
      [
        '(2|3|two|three|few|couple of) (weeks|days), a week',
        'That is too soon to tell, so keep going.',
      ],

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
} satisfies TopicTable;
