import type { TopicTable } from './topic';

export const SHAVING_TOPICS = {
  shaving_technique: {
    summary:
      'Soften the hair with warm water and shaving cream, then shave with the grain using a sharp blade and light pressure. Rinse cool and moisturise.',
    how: 'Leave the cream on for two or three minutes, use short strokes and rinse the blade after each one. Feel which way your neck hair grows first.',
    when: 'Shave during or straight after a shower, when hair is softest. It goes after cleansing and before treatment, moisturiser and sunscreen.',
    howOften:
      'Shave daily if your skin is comfortable, or every two or three days if it gets sore. Change the blade after five to seven shaves.',
    which:
      'A one- or two-blade razor is the best balance. An electric shaver is gentler but less close, and multi-blade cartridges are closest but irritate most.',
    why: 'Most shaving trouble comes from dry hair, a dull blade or pressing too hard, which scrape skin as well as hair.',
    details: [
      [
        'menthol, scent*, fragrance*',
        'Menthol and fragrance in shaving products often sting skin and eyes, so switch to a fragrance-free cream.',
      ],
      [
        '(\\d|two|three|five|more|multi) blades?',
        'More blades shave closer but irritate more. One or two is the best balance.',
      ],

      [
        '(hot|cold|warm) (or \\w+ )?(water|towel)',
        'Use warm water before and during a shave, and cool water afterwards.',
      ],
      [
        'moles?, pimples?, acne, spots',
        'Shave around a mole or spot rather than over it, or use an electric trimmer there, so that you do not cut it.',
      ],
      [
        '(chang|replac|swap|new)* ~ (blades?|razors?|cartridges?), (blades?|razors?) last',
        'Replace the blade after five to seven shaves, or sooner if it tugs. Keep it somewhere dry between shaves.',
      ],
      [
        'against, with the grain, direction, upwards?, up or down',
        'Go in the direction the hair grows. Against the grain is closer but causes more burn and ingrown hairs, so go across it for a second pass.',
      ],
      [
        'electric, safety razor, cartridge, foil, rotary',
        'An electric shaver is gentler but less close. A safety razor is close and kind once you learn it, while multi-blade cartridges are easy but irritate most.',
      ],
      [
        'nick*, cuts?, cutting',
        'Press a clean tissue on a nick for a few minutes, then dab on petroleum jelly. Frequent nicks mean a dull blade or too much pressure.',
      ],
      [
        'dry shav*, without (cream|foam|gel), just water, soap, foam',
        'Always use a cream or gel with a blade, ideally a fragrance-free one. Water or bar soap gives too little glide.',
      ],
    ],
    exceptions: [
      [
        'thicker, darker, coarser, grow* back, faster',
        'No, that is a myth: shaving does not make hair thicker, darker or faster growing. The blunt tip only feels coarser.',
      ],
    ],
    profileNote: { subject: 'facialHair' },
  },
  razor_bumps: {
    summary:
      "Shave with the grain using a single blade or clippers, and don't stretch the skin or pluck. Salicylic acid or glycolic acid between shaves helps free trapped hairs.",
    how: 'Soften the hair first and make one light pass, or leave about 1 mm of stubble. Let existing bumps rest.',
    when: 'Shave after a warm shower, and treat bumps on the nights you have not shaved. A full break clears most in 4 to 12 weeks.',
    howOften:
      'Shave every two or three days at most while you have bumps, and exfoliate gently once or twice a week.',
    which:
      'Clippers or a guarded trimmer cause the fewest bumps. Multi-blade razors cause the most, because they cut hair below the surface.',
    why: 'Razor bumps are ingrown hairs: a closely cut hair curls back into the skin and inflames it. Tightly curled hair does this most.',
    details: [
      [
        'marks?, shadow, dark*, pigment*',
        'The dark marks fade once new bumps stop. Daily sunscreen and azelaic acid speed that up.',
      ],

      ['how long', 'Most razor bumps clear in 4 to 12 weeks once you stop shaving closely.'],
      [
        'tweez*, pluck*, dig*, pull*, (get|getting) (it|them|one) out',
        "Don't dig or pluck. Hold a warm cloth on it, and if the loop of hair shows, lift the tip free with clean tweezers.",
      ],
    ],
    gentleAdvice: 'Azelaic acid calms bumps gently, so skip salicylic and glycolic acid.',
    profileNote: { subject: 'facialHair' },
  },
  razor_burn: {
    summary:
      'Prevent it with a sharp blade, plenty of shaving cream and light strokes with the grain. Afterwards, use a fragrance-free moisturiser and skip alcohol aftershave.',
    how: 'Calm it with a cool, damp cloth and aloe or a plain balm, and leave the razor alone until it has gone.',
    when: 'Razor burn usually settles in a few hours to three days. Wait until then to shave again or use a treatment there.',
    howOften:
      'Shave every other day while your skin recovers, and change the blade every five to seven shaves.',
    which:
      'Choose an alcohol-free balm with glycerin, aloe or ceramides, and a shaving cream without menthol.',
    why: 'Razor burn is scraped skin, from a dull blade, too much pressure, repeated passes or shaving dry.',
    details: [
      [
        'calm*, sooth*, on fire, relief, relieve',
        'Calm it with a cool, damp cloth, then aloe or a plain balm, and leave the razor alone until it has gone.',
      ],

      [
        'aftershave, balm, splash, post shave',
        'Aftershave is optional: an alcohol-free balm or your usual moisturiser does the job. A splash that stings is drying your skin, not helping it.',
      ],
    ],
    profileNote: { subject: 'facialHair' },
  },
  beard_care: {
    summary:
      'Wash your beard daily with a gentle cleanser, then work moisturiser or a few drops of beard oil down to the skin while it is damp.',
    how: 'Look after the skin underneath: massage products through the hair with your fingertips, rinse well and comb it through.',
    when: 'Moisturise straight after washing or a shower. Put any treatment on first and beard oil last.',
    howOften:
      'Wash and moisturise once a day. For flakes, add dandruff shampoo two or three times a week.',
    which:
      'Your face wash is fine, and kinder than hair shampoo or bar soap. Conditioner suits acne-prone skin, oil suits dry skin, and plain moisturiser suits sensitive skin.',
    why: 'A beard draws moisture from the skin and traps dead cells, so the skin under it gets dry, itchy and flaky.',
    details: [
      [
        'in ?grown*, inwards?, bumps',
        "For ingrown hairs, use a warm cloth and gentle exfoliation once or twice a week, and don't pluck them.",
      ],
      [
        'wash ~ with, shampoo, soap',
        'Your face wash is the best thing for a beard. Hair shampoo and bar soap dry out the skin underneath.',
      ],
      [
        'dandruff, flak*, beardruff',
        'Dry flakes need moisturiser. Greasy ones need a dandruff shampoo with ketoconazole or zinc, left on for three minutes, two or three times a week.',
      ],
      [
        'itch*, scratchy',
        'Beard itch comes from dry skin and sharp new hair ends, and usually eases within two to four weeks.',
      ],
      [
        'acne, pimples?, spots, zits?, break* ?outs?',
        'Spots under a beard often come from heavy oils and trapped sweat. Swap oil for a non-comedogenic moisturiser, and clean your trimmer.',
      ],
      [
        'sunscreen, spf',
        'Stubble and thin beards still need sunscreen. A gel or fluid rubs through hair without leaving white streaks.',
      ],
      [
        'oil, balm',
        'Beard oil is optional: it softens hair and eases itch, but does not make it grow. Skip it if you get spots.',
      ],
    ],
    exceptions: [
      [
        'grows? (in )?(thin|sparse|uneven*), sparse, (wont|doesnt) (grow|connect), cant grow',
        'Thin growth is mostly genetic, and often fills in with time, into your thirties. No oil makes it grow. Ask a doctor before trying minoxidil.',
      ],

      [
        'patchy, thicker, fuller, faster, minoxidil, fill in',
        'Beard thickness is mostly genetics and age, and no oil makes it grow. Give it three months. Minoxidil is not licensed for beards, so ask a doctor first.',
      ],
      [
        'dye*, colou?r*',
        'Patch test beard dye 48 hours before every use, because it is a common cause of allergic reactions.',
      ],
    ],
    profileNote: { stepType: 'cleanser' },
  },
  bald_scalp: {
    summary:
      'Treat a bald or shaved head like your face: a gentle cleanser, a light moisturiser, and SPF 30 sunscreen or a hat every day.',
    how: 'Carry your routine up over your scalp and ears. If you shave it, use cream and a sharp blade, and go with the grain.',
    when: 'Moisturise after showering or shaving, and put sunscreen on 15 minutes before you go out.',
    howOften:
      'Wash and moisturise daily, and reapply sunscreen every two hours outdoors. Shaving every two or three days suits most scalps.',
    which:
      'Your face products work on your scalp. A matte gel or fluid sunscreen keeps shine down and rubs through thin hair.',
    why: 'Without hair, your scalp takes direct sun and shows oil and flakes. It is a common place for sun damage.',
    details: [
      [
        'spots, pimples?, acne, bumps',
        'Scalp spots usually come from sweat, hats and close cuts. Wash daily, clean your clippers and use a longer guard. A salicylic acid wash helps.',
      ],

      [
        'shin(e|y), greasy, oily',
        'A matte, oil-free moisturiser or sunscreen takes the shine off, and blotting paper handles the rest. Washing more often does not help.',
      ],
      [
        'shampoo',
        'You no longer need shampoo unless you have flakes. For those, use a dandruff shampoo two or three times a week.',
      ],
      [
        'hair loss, losing (my )?hair, receding, regrow*, finasteride, minoxidil',
        "Skincare doesn't regrow hair, so ask a doctor or pharmacist about hair loss treatment. I can help with the skin.",
      ],
    ],
    profileNote: { stepType: 'sunscreen' },
  },
} satisfies TopicTable;
