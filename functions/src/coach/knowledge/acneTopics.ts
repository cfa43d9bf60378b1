import type { TopicTable } from './topic';

export const ACNE_TOPICS = {
  acne_treatment: {
    summary:
      'Adapalene, benzoyl peroxide and salicylic acid are the proven treatments. Pick one and give it 8 to 12 weeks, with a gentle cleanser and an oil-free moisturiser.',
    how: "Spread a thin layer of one treatment over the whole area that breaks out, not only on the spots. Wash twice a day, and don't scrub or squeeze.",
    when: 'Treat at night, after cleansing and before moisturiser. Carry on when your skin clears, because the treatment is what stops new spots forming.',
    howOften:
      'Start three nights a week, and build up to every night over a month if your skin stays comfortable.',
    which:
      'For blocked pores and small bumps, choose adapalene 0.1%. For red, angry spots, choose benzoyl peroxide 2.5%.',
    why: "Spots form when oil (sebum) and dead cells block a pore and bacteria inflame it. Hormones and genetics set the tendency, so it isn't about being dirty.",
    details: [
      [
        '(sun|sunlight|tanning) ~ (help*|dry|dries|clear*|good)',
        'Sun does not clear acne. A tan hides it for a while, then marks turn darker and spots often come back worse.',
      ],
      [
        '(one|left|right) (side|cheek)',
        'Spots on one side often come from friction: your phone, pillow or a hand you lean on. Keep those clean and off your face.',
      ],
      [
        '(im|at) [3-6]\\d',
        'Acne can start or return in adulthood, driven by hormones, stress or a new product, and the usual treatments still work.',
      ],

      [
        'hormon*, testosterone, trt, steroids?, androgens?, puberty',
        'Hormones called androgens, including testosterone, make skin produce more oil (sebum), which blocks pores. That is why puberty, testosterone therapy and steroids can all bring on acne.',
      ],
      [
        'shampoo, conditioner, pomade, hair (gel|wax|products?|clay|oil|spray), hairline',
        'Hair products can cause spots along the hairline and forehead. Rinse shampoo off fully, wash your face last, and swap oily waxes for water-based, non-comedogenic ones.',
      ],
      [
        'overnight, tomorrow, tonight, fast, quick*, asap, (?<!never had )(a|one|this|another|small|big|single) (pimple|spot)',
        'For a single spot, cover it with a hydrocolloid patch and leave it alone. A dab of benzoyl peroxide can shrink it within a few days.',
      ],
      [
        'pillow*, phone, towels?, touching',
        'Pillowcases, phones and hands are a small factor at most. Change your pillowcase weekly, wipe your phone and avoid touching your face, but expect more from a treatment.',
      ],
      [
        'masks?, helmets?, hats?, chin ?strap',
        'Friction and trapped sweat under a mask, hat or helmet can cause spots. Wash the fabric often, and cleanse soon after you take it off.',
      ],
      [
        'fungal, malassezia',
        'Itchy, same-sized bumps on the forehead, chest or back can be yeast rather than acne. A ketoconazole dandruff shampoo used as a wash may help, and a doctor can confirm it.',
      ],
      [
        'adult, thirties, forties, 30s, 40s, grow out',
        'Adult acne is common, and it responds to the same treatment as teenage acne. Use it over the whole area, and keep going after it clears.',
      ],
    ],
    exceptions: [
      [
        'contagious, catch (it|acne), catching',
        'Acne is not contagious: you cannot catch it or pass it on.',
      ],
    ],
    gentleAdvice:
      'Azelaic acid and niacinamide are the gentle choices for acne. Your skin is better off without benzoyl peroxide, adapalene or salicylic acid.',
    profileNote: { concern: 'acne' },
  },
  acne_scars: {
    summary:
      'Flat marks fade with sunscreen and time, but pitted scars need a dermatologist, who can offer microneedling or laser. A retinoid can soften shallow ones.',
    how: 'Get the acne under control first and stop picking, so that no new scars form. Then check whether what is left is flat or dented.',
    when: 'Treat scars once new spots have stopped for a few months. Flat marks often clear by themselves in 6 to 12 months.',
    howOften:
      'Use sunscreen every day. Clinic treatments usually take three to six sessions, about a month apart.',
    which:
      'Azelaic acid and niacinamide help flat red or brown marks. No cream fills a deep dent, so save your money for professional treatment.',
    why: 'Deep inflammation damages collagen, and the skin heals with a dent. Squeezing and waiting to treat both make that more likely.',
    details: [
      [
        'peels?',
        'A professional peel can fade marks and soften shallow scars, but not deep dents. Do not try a strong one at home.',
      ],

      [
        'box ?car, ice ?pick, rolling, subcision',
        'Ice-pick scars are narrow and deep, boxcar scars wide with sharp edges, and rolling scars shallow waves. Each needs a different clinic treatment.',
      ],
      [
        'fill in, ever (go|fade|heal)',
        'Dents do not fill in by themselves, though they soften with time.',
      ],

      [
        'derma ?(roll|stamp|pen)*, micro ?needl*, rollers?',
        'Professional microneedling can improve pitted scars. Home rollers are too shallow to do much, and can scratch skin or cause infection, especially over active spots.',
      ],
      [
        'permanent, forever, go away, on their own',
        'Dented scars are permanent unless treated, though they soften with time. Flat red or brown marks are not scars and do go.',
      ],
    ],
    profileNote: { subject: 'tone' },
  },
  blackheads_pores: {
    summary:
      'Salicylic acid clears pores, and a retinoid such as adapalene keeps them clear. Niacinamide cuts oil, so pores look smaller. Allow 6 to 8 weeks.',
    how: "Keep pores clear rather than squeezing them: you can't shrink them, but empty ones show less. Use a leave-on treatment after cleansing, and a non-comedogenic moisturiser.",
    when: 'Treat pores in the evening, on clean, dry skin, before your moisturiser.',
    howOften:
      'Treat two or three nights a week. Pores refill within days, so keep it up once they look better.',
    which:
      'A leave-on 2% salicylic acid does the most for blackheads. A weekly clay mask helps a little, and scrubs do not reach them.',
    why: 'Blackheads are oil and dead cells that darken in the air, not dirt. Pore size is mostly genetic, and oil makes them look bigger.',
    details: [
      [
        'strips?, vacuum*, suction, extractor',
        'Strips and suction tools pull out the top of the plug, which refills in days, and they can irritate skin. Treat them as a temporary fix.',
      ],
      [
        'filaments?, dirty?, dots(?! ~ ears?), (grey|gray), stringy, strings?, worms?',
        'Flat grey dots on the nose are usually sebaceous filaments, which are normal oil and not dirt. Blackheads are darker, slightly raised plugs.',
      ],
      [
        '(open|close)s? ~ pores, pores (open|close), steam*, cold water',
        "Pores don't open or close, so that one is a myth. Steam only softens the oil in them, and cold water tightens skin for a few minutes.",
      ],
    ],
    gentleAdvice:
      'Niacinamide and azelaic acid help pores gently. Your skin is better off without salicylic acid or a retinoid.',
    profileNote: { concern: 'oiliness' },
  },
  body_acne: {
    summary:
      'A benzoyl peroxide or salicylic acid wash works well on the back and chest. Shower soon after you sweat, wear loose, clean tops, and allow 6 to 8 weeks.',
    how: "Leave a medicated wash on for two minutes in the shower, then rinse. Wash your body after rinsing out conditioner, and don't scrub.",
    when: 'Wash as soon as you can after training, as the last thing you do in the shower.',
    howOften:
      'Use the wash every other day at first, then daily. Twice a week keeps it clear afterwards.',
    which:
      'Choose a 4 to 5% benzoyl peroxide wash for red spots, and use white towels because it bleaches fabric. Keep body lotion oil-free.',
    why: 'The back and chest have many oil glands, and sweat, tight clothes and bag straps block them. Showering more does not fix that alone.',
    details: [
      [
        'reach',
        'Use a medicated wash or a spray, which reach the whole back, or a long-handled lotion applicator.',
      ],
      [
        'backpack, rucksack, straps?, tight (\\w+ )?(tops?|shirts?)',
        'Friction and trapped sweat under straps or tight clothes cause these. Loosen them and wash them often.',
      ],

      [
        'butt*, bum, arse, ass, thighs?',
        'Spots on the buttocks and thighs are usually inflamed hair follicles from sweat and friction. Change out of damp kit quickly and wear looser cotton.',
      ],
    ],
    gentleAdvice:
      'Use a fragrance-free wash, then azelaic acid on the area. Your skin is better off without benzoyl peroxide or salicylic acid.',
    profileNote: { subject: 'tone' },
  },
  pimple_popping: {
    summary:
      "Don't squeeze: it pushes the blockage deeper and risks a scar or infection. A hydrocolloid patch flattens a spot and keeps your hands off. Benzoyl peroxide helps too.",
    how: 'Hold a warm, damp cloth on it for ten minutes and let it drain by itself, then cover it.',
    when: 'There is no good time to pop one. Most spots settle in three to seven days if you leave them alone.',
    howOften:
      'Use a warm compress up to three times a day, and change a patch when it turns white.',
    which:
      'Plain patches are all you need for a spot with a head. For a sore one under the skin, try wrapped ice for a few minutes.',
    why: 'Squeezing bursts the pore wall under the skin, so the spot gets redder, lasts longer and is more likely to leave a mark.',
    details: [
      [
        '(prevent|avoid|stop) ~ infect*',
        'Wash your hands and the spot, cover it with a clean patch and leave it alone.',
      ],
      [
        'blind, under the skin, no head',
        'A spot with no head has nothing to release. Hold a warm compress on it for ten minutes, three times a day.',
      ],

      [
        'popped, squeezed, picked',
        'Now that it is open, wash it gently, cover it with a patch or a little petroleum jelly, and let it heal. Sunscreen helps prevent a mark.',
      ],
      [
        'patch*, stickers?, hydrocolloid',
        'Pimple patches work on spots that have a head: they absorb fluid and stop you picking. Put one on clean, dry skin overnight. They do little for deep ones.',
      ],
      [
        'picking, habit, cant stop',
        'Make picking harder: cover spots, keep your nails short and stand back from the mirror. If it feels out of your control, a doctor can help.',
      ],
    ],
    profileNote: { concern: 'acne' },
  },
  purging: {
    summary:
      'A purge shows up where you usually break out and settles in 4 to 6 weeks. Spots in new places, itching or burning mean stop. Judge a treatment at 12 weeks.',
    how: "Keep going, but less often if your skin is sore. Moisturise, add nothing new and don't pick.",
    when: 'Purging starts in the first two weeks of a new treatment. If it is no better by week eight, stop and ask a doctor.',
    howOften: 'Drop to two or three nights a week until it settles, then build up slowly.',
    which:
      'Only treatments that speed up skin turnover cause purging. If a cleanser, moisturiser or sunscreen brings spots, it is a breakout, so swap it.',
    why: 'A new treatment can bring blocked pores that were already forming to the surface all at once, so skin looks worse before it looks better.',
    details: [
      [
        '(moisturiser|cleanser|sunscreen) ~ purg*, purg* ~ (moisturiser|cleanser|sunscreen)',
        'A plain moisturiser, cleanser or sunscreen does not cause purging. New spots from one are a breakout, so swap it.',
      ],

      [
        'worse',
        'Getting worse at first is common with a new treatment, and is called purging. It does not mean you are doing it wrong.',
      ],
    ],
    profileNote: { subject: 'treatments' },
  },
  prescription_treatment: {
    summary:
      'A doctor or dermatologist can prescribe stronger creams, antibiotics or isotretinoin. Follow their instructions over mine, keep the rest gentle with moisturiser and sunscreen, and ask before adding a treatment.',
    how: 'Book with your doctor, who can prescribe or refer you. Bring photos and a list of what you have tried, and for how long.',
    when: 'See a dermatologist if acne is deep, painful or scarring, or no better after 12 weeks of steady treatment.',
    howOften:
      'Take or apply it exactly as prescribed, and ask your prescriber or pharmacist before changing the dose. Most treatments are reviewed at 12 weeks.',
    which:
      "That is your prescriber's call. Creams usually come first, then a few months of tablets, with isotretinoin kept for severe or scarring acne.",
    why: 'Prescriptions reach what shop products cannot: they calm deeper inflammation, reduce bacteria or cut oil production.',
    details: [
      [
        'online, tele*',
        'An online service is fine for acne if a registered doctor reviews your photos. Moles need to be seen in person.',
      ],
      [
        '(come|comes|coming) back, relapse',
        'Acne can return after a course, usually milder. Ask your prescriber about a maintenance cream.',
      ],
      [
        'depress*, mood, mental health',
        'Mood changes have been reported on isotretinoin, though studies have not shown that it causes them. Tell your prescriber about any at once.',
      ],

      [
        'accutane, roaccutane, isotretinoin',
        'Isotretinoin (Accutane) clears most severe acne in four to six months, under a dermatologist, with blood tests. Expect dry lips and skin, and report side effects or mood changes straight away.',
      ],
      [
        'antibiotics?, doxy*, minocycline, lymecycline, clindamycin',
        'Antibiotics reduce acne bacteria and calm inflammation. Courses last about three months, alongside a cream, to limit resistance. Some make you burn faster in the sun.',
      ],
      [
        'appointment, visit, expect, consult*',
        'Expect a short skin exam and questions about your history. Bring a list of your products and medicines, plus photos of a bad day.',
      ],
    ],
    exceptions: [
      [
        'hydrocortisone, steroid creams?, cortisone',
        "Don't use a steroid cream on your face unless a doctor tells you to. It can thin skin and make acne or redness worse.",
      ],
    ],
    profileNote: { describeTreatments: (names) => `Tell your prescriber that you use ${names}.` },
  },
} satisfies TopicTable;
