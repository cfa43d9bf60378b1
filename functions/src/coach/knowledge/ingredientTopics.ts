import { describeActiveFrequency, describeActivePeriod } from './activeFacts';
import type { TopicTable } from './topic';

export const INGREDIENT_TOPICS = {
  retinoids: {
    summary:
      'Retinoids clear pores and soften lines over about 12 weeks. Start slowly, with a pea-sized amount at night, moisturiser over it and sunscreen by day. They are not for use in pregnancy.',
    how: 'Spread a thin layer over clean, fully dry skin two or three nights a week, away from your eyes, lips and the creases of your nose.',
    when: describeActivePeriod('retinol'),
    howOften: describeActiveFrequency('retinol'),
    which:
      'Choose adapalene 0.1% for acne, or retinol at 0.1 to 0.3% for lines and tone. Tretinoin is stronger and needs a prescription.',
    why: 'They are forms of vitamin A that speed up cell turnover and build collagen, which also brings some dryness in the first month.',
    details: [
      [
        'too (young|old|early|late), what age, at (1|2)\\d',
        'For lines, you do not need one before your mid to late twenties. For acne, adapalene can be used from age 12.',
      ],
      [
        'prescri*',
        'Tretinoin needs a prescription from a doctor or dermatologist. Retinol does not, and nor does adapalene 0.1% in the US.',
      ],
      [
        'summer, holiday, vacation, beach',
        'You can keep using it in summer, at night, with sunscreen every day. Pause it if you get sunburnt.',
      ],
      [
        'retinal',
        'Retinal is a step stronger than retinol and a step milder than tretinoin. Use only one.',
      ],
      [
        '(under|over|before|after) (or \\w+ )?(my |the )?(lotion|moisturiser|cream)',
        'It goes on first, on dry skin, with moisturiser over it. If it stings, moisturise first as well.',
      ],

      [
        'scared, nervous, danger*, safe, side effects?, risks?',
        'Retinoids are well studied and safe for most adults. The usual side effects are dryness and irritation in the first month.',
      ],
      [
        'peel*, flak*, dry, drying, sandwich*, buffer*, irritat*, sting*',
        'Peeling and dryness are common in the first two to four weeks. Use it less often, and sandwich it between two layers of moisturiser.',
      ],
      [
        'shav*',
        'Keep a retinoid off freshly shaved skin: shave in the morning and apply it at night. Never wax treated skin.',
      ],
      [
        'difference, vs, versus, stronger',
        'Retinol is the mildest and suits lines, adapalene is made for acne, and prescription tretinoin is the strongest. Use only one.',
      ],
      ['how much, amount', 'One pea covers your whole face. More adds irritation, not results.'],
      [
        'eyes?',
        'Keep it off your eyelids and no closer than the bone under your eye, with moisturiser there first.',
      ],
    ],
    exceptions: [
      [
        'pregnan*, conceive, baby',
        "A partner's pregnancy is not a known reason for you to stop a retinoid cream, but don't share it. Ask a doctor if you are unsure.",
      ],
    ],
    profileNote: { activeId: 'retinol' },
  },
  benzoyl_peroxide: {
    summary:
      'Benzoyl peroxide kills acne bacteria, and 2.5% works as well as 10% with less irritation. It bleaches towels, clothes and beards, so let it dry and moisturise.',
    how: 'Spread a thin layer over the area that breaks out, every other day at first, then wash your hands. Leave a wash on for two minutes.',
    when: describeActivePeriod('benzoylPeroxide'),
    howOften: describeActiveFrequency('benzoylPeroxide'),
    which: 'Choose a low-strength gel for your face, or a 4 to 5% wash for your back and chest.',
    why: 'It works best on red, inflamed spots, and bacteria do not become resistant to it.',
    details: [
      [
        '2 5, 10 percent, strength, percent*',
        'Choose 2.5% for your face. Higher strengths mostly add dryness.',
      ],

      [
        'danger*, safe, side effects?, risks?',
        'It is safe for most people, and the usual side effects are dryness and redness. Rarely it causes an allergic reaction, so patch test first.',
      ],
      [
        'bleach*, stain*, towels?, pillow*, shirts?, sheets',
        'The bleaching is permanent, so use white towels and pillowcases, wash your hands, or switch to a wash that you rinse off.',
      ],
      [
        'stop*, (come|coming|get|wean) off, quit*',
        'Cut down gradually over a month, and watch for spots returning. Many people keep a maintenance treatment, such as adapalene or azelaic acid.',
      ],
    ],
    profileNote: { activeId: 'benzoylPeroxide' },
  },
  salicylic_acid: {
    summary:
      'Salicylic acid (BHA) dissolves in oil, so it exfoliates inside pores and clears blackheads. Start two or three times a week, and moisturise after it.',
    how: 'Put a thin layer on clean, dry skin and leave it on. Keep it off freshly shaved skin.',
    when: describeActivePeriod('salicylicAcid'),
    howOften: describeActiveFrequency('salicylicAcid'),
    which:
      'A leave-on product at 0.5 to 2% does the most. A cleanser is milder, because you rinse it off.',
    why: 'It suits oily skin, blocked pores and ingrown hairs, and usually shows results in 6 to 8 weeks.',
    details: [
      [
        '(cleanser|wash) (vs|versus|or), (vs|versus|or) (a )?(cleanser|wash), leave on',
        'A leave-on product does more. A cleanser is milder, because you rinse it off.',
      ],
      [
        'enough, strength, percent*, strong',
        'Between 0.5 and 2% is enough, and 2% is the strongest that is sold for daily care.',
      ],

      [
        'benzoyl, bp',
        'Salicylic acid is better for blackheads and oil, and benzoyl peroxide for red, inflamed spots. Start with one.',
      ],
    ],
    profileNote: { activeId: 'salicylicAcid' },
  },
  vitamin_c: {
    summary:
      'Vitamin C is an antioxidant that brightens skin and helps fade dark spots in 8 to 12 weeks. Use it in the morning, under sunscreen.',
    how: 'Press three or four drops into clean, dry skin, wait a minute, then moisturise.',
    when: describeActivePeriod('vitaminC'),
    howOften: describeActiveFrequency('vitaminC'),
    which:
      'Start with 10% L-ascorbic acid in a dark, airtight bottle. Going above 20% only adds sting.',
    why: 'It limits the damage that daylight does and slows extra pigment. It is useful, but optional.',
    details: [
      [
        'sting*, gentler, irritat*, burns?',
        'If it stings, use a lower strength every other day, or a derivative such as sodium ascorbyl phosphate. Niacinamide is gentler still.',
      ],
      [
        'smells?',
        'A metallic or smoky smell is normal for this serum. Replace it only if it turns dark orange or brown.',
      ],

      [
        'brown, orange, yellow, oxidi*, colou?r',
        'A serum that has turned dark orange or brown has oxidised, so replace it. Keep the next one closed, cool and dark.',
      ],
    ],
    profileNote: { activeId: 'vitaminC' },
  },
  azelaic_acid: {
    summary:
      'Azelaic acid is a gentle treatment for acne, redness and dark marks, and suits sensitive and deeper skin tones. Allow 8 to 12 weeks.',
    how: 'Spread a pea-sized amount over clean, dry skin, then moisturise. Start every other day.',
    when: describeActivePeriod('azelaicAcid'),
    howOften: describeActiveFrequency('azelaicAcid'),
    which:
      'A 10% cream or gel is the shop strength. The 15 and 20% versions are medicines, used for rosacea and acne.',
    why: 'It calms inflammation, keeps pores clear and slows extra pigment, without making you sensitive to the sun.',
    details: [
      [
        'itch*, tingl*, sting*',
        'A mild itch or tingle is common and usually fades within two weeks. Apply it to fully dry skin or over moisturiser, and stop if it burns.',
      ],
    ],
    profileNote: { activeId: 'azelaicAcid' },
  },
  niacinamide: {
    summary:
      'Niacinamide (vitamin B3) can reduce oil, calm redness, fade marks and support the skin barrier. It is gentle, and 2 to 5% is enough.',
    how: 'Press two to four drops into clean skin, let it dry for a minute, then moisturise.',
    when: describeActivePeriod('niacinamide'),
    howOften: describeActiveFrequency('niacinamide'),
    which:
      'Any simple serum or moisturiser that contains it will do. If a 10% serum stings, use it every other day or choose a weaker one.',
    why: 'It helps several concerns at once, and goes with every other treatment.',
    details: [
      [
        '10, too strong, bumps, breakouts, sting*, irritat*',
        'A 10% serum is more than you need, and can sting or bring bumps. If it does, stop for a week, then try 5% or lower.',
      ],
    ],
    profileNote: { activeId: 'niacinamide' },
  },
  hydrating_ingredients: {
    summary:
      'Hyaluronic acid and glycerin are humectants, which draw water into skin. Ceramides, squalane and petroleum jelly support the barrier and seal it in. They work best on damp skin.',
    how: 'Put a few drops on while your face is still damp, then follow with moisturiser to hold the water in.',
    when: describeActivePeriod('hyaluronicAcid'),
    howOften: describeActiveFrequency('hyaluronicAcid'),
    which:
      'One moisturiser with glycerin and ceramides covers it, so a separate serum is optional.',
    why: 'Well-hydrated skin feels less tight, shows fewer fine lines and copes better with treatments.',
    details: [
      [
        'urea',
        'Urea draws in water and softens rough skin. Keep to 5% or less on the face, and skip it if you are prone to redness.',
      ],
      [
        'snail',
        'Snail mucin is a light humectant that hydrates much as glycerin does. Other claims have little evidence.',
      ],
      [
        'squalane',
        'Squalane is a light oil that softens skin and seals water in. Glycerin draws the water in, so they work well together.',
      ],

      [
        'slug*, vaseline, petroleum, petrolatum, aquaphor',
        'A thin layer of petroleum jelly as your last step at night helps very dry skin. Skip it if you are oily or break out, and never put it over a strong treatment.',
      ],
      [
        '(wet|damp) ~ dry, dry ~ (wet|damp)',
        'Use it on a damp face, then follow with moisturiser to hold the water in.',
      ],
      [
        'molecul*, weight',
        'Smaller molecules sink in slightly further, but the difference you would notice is small.',
      ],
      [
        'ceramides?',
        'Ceramides are fats that hold your skin barrier together. In a moisturiser they ease dryness and irritation, on any skin type.',
      ],
      [
        'peptides?',
        'Peptides are gentle protein fragments that may soften fine lines in 8 to 12 weeks. The evidence is modest.',
      ],
    ],
    profileNote: { activeId: 'hyaluronicAcid' },
  },
  exfoliation: {
    summary:
      'A gentle chemical exfoliant once or twice a week is kinder than a scrub, which can irritate. Stop if it hurts, and wear sunscreen. Glycolic or lactic acid (AHA) works well.',
    how: 'Put a thin layer on clean, dry skin in the evening, then moisturise. Use no other treatment that night.',
    when: 'Exfoliate at night, after cleansing, and not on skin that is freshly shaved, sunburnt or sore.',
    howOften:
      'Twice a week suits most skin, and three times is the limit. Shaving already exfoliates.',
    which:
      'Choose an AHA at 5 to 8% for dry or dull skin, or salicylic acid (BHA) for oily skin and blackheads.',
    why: 'Exfoliating removes dead cells, so skin feels smoother. It is optional, because skin sheds by itself.',
    details: [
      [
        'mandelic',
        'Mandelic acid is one of the gentlest exfoliating acids, because it sinks in slowly.',
      ],
      [
        'dead skin',
        'Lift dead skin with a mild leave-on exfoliant, not by scrubbing, and moisturise over it.',
      ],

      [
        'mean, means, explain, what is exfoliat*, whats exfoliat*',
        'Exfoliating means removing dead skin cells from the surface, so that skin feels smoother.',
      ],
      [
        'scrubs?, apricot, walnut, brush*, loofah, physical',
        'Gritty scrubs and brushes are too rough for the face, and make spots and redness worse. A soft, damp cloth is plenty.',
      ],
      [
        'peels?',
        'Leave strong peels to a professional. At home they can burn skin and leave dark marks.',
      ],
    ],
    exceptions: [
      [
        'hurt*, ouch, raw, over ?exfoliat*, overd*, too much',
        'Exfoliating should never hurt. Stop for two weeks, and use only a gentle cleanser and moisturiser while the irritation settles. After that, a mild chemical exfoliant once a week is plenty.',
      ],
    ],
    gentleAdvice:
      'A polyhydroxy acid is the mildest option, so skip glycolic, lactic and salicylic acid.',
    profileNote: { subject: 'treatments' },
  },
  combining_actives: {
    summary:
      'Use one strong treatment at a time, and separate or alternate the others to avoid irritation. Niacinamide and hyaluronic acid are fine with anything. Name two and I will check them.',
    how: 'Split them between morning and evening, or use them on different nights. Add one new product every two to four weeks.',
    when: 'Add a second treatment only after a month of comfortable skin on the first.',
    howOften: 'Keep to one treatment per routine, with rest nights whenever your skin feels tight.',
    which:
      'Avoid putting a retinoid, an exfoliating acid, vitamin C or benzoyl peroxide on together.',
    why: 'Stacking treatments adds irritation faster than it adds results, and a few stop each other working.',
    details: [
      [
        'cycling',
        'Skin cycling means rotating treatment nights with rest nights. It is a sensible way to limit irritation, but the exact pattern does not matter.',
      ],
    ],
    profileNote: { subject: 'treatments' },
  },
} satisfies TopicTable;
