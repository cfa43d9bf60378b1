import type { TopicTable } from './topic';

export const CONCERN_TOPICS = {
  dark_spots: {
    summary:
      'Daily sunscreen does the most, with azelaic acid or niacinamide to speed up fading. Vitamin C or a retinoid also helps. Shallow marks take 6 to 12 months.',
    how: "Stop new marks first: treat the spots or razor bumps behind them, and don't pick or scrub. Then use one fading treatment steadily.",
    when: 'Treat at night and protect in the morning. Expect the first change after 8 to 12 weeks.',
    howOften:
      'Use sunscreen every day, and a treatment every other night, building to nightly. Irritation darkens marks, so go slowly.',
    which:
      'Start with azelaic acid 10% and a tinted sunscreen with iron oxides. Avoid bleaching creams, which can discolour skin for good.',
    why: 'Skin makes extra pigment after a spot, a cut or sun exposure, and more sun keeps it dark.',
    details: [
      [
        'how long',
        'Expect marks to start fading after 8 to 12 weeks of treatment. Deep ones can take a year or more.',
      ],
      [
        'hydroquinone, bleach*, whiten*, lighten* creams?',
        'Avoid bleaching creams and hydroquinone unless a dermatologist prescribes them. They can discolour skin permanently.',
      ],
      [
        'melasma',
        'Melasma is driven by sunlight, visible light and heat, so a tinted sunscreen matters most. A dermatologist can confirm it and offer more.',
      ],
      [
        '(red|pink) marks?',
        'Flat red marks after spots are healing blood vessels, not scars. They usually fade in three to six months.',
      ],
    ],
    profileNote: { concern: 'darkSpots' },
  },
  dryness: {
    summary:
      'Use a gentle cleanser and lukewarm water, then a fragrance-free cream moisturiser with ceramides, glycerin or hyaluronic acid while your skin is damp.',
    how: 'Keep showers short, pat dry and stop scrubbing flakes off. Seal the driest patches with petroleum jelly at night.',
    when: 'Moisturise within a few minutes of washing, morning and night. Most dry skin improves in one to two weeks.',
    howOften:
      'Moisturise at least twice a day, and again whenever it feels tight. In the morning, a water rinse is enough.',
    which:
      'A thick cream or ointment works better than a lotion, and a cream cleanser better than a foaming one.',
    why: 'Tight or flaky skin is losing water through its barrier, usually from hot showers, harsh soap, cold air or too much treatment.',
    details: [
      [
        '(after|from|had|have|with) a cold, tissues, hay ?fever, blowing my nose',
        'Tissues rub the skin raw, so pat instead of wiping, and dab petroleum jelly around your nostrils.',
      ],

      [
        'winter, seasons?, seasonal, cold, weather, wind*, heating, humidifier',
        'Go richer in winter and lighter in summer. Cold air, wind and heating dry skin out, so use a thicker cream, and a humidifier if your room is dry.',
      ],
      [
        'hands?, knuckles, elbows?, heels?, feet, legs, shins',
        'For hands, feet and elbows, use a thick cream with urea or glycerin after every wash, and petroleum jelly on cracks overnight.',
      ],
      [
        'plane, flights?, flying',
        'Cabin air is very dry, so moisturise well before you fly and skip treatments that night.',
      ],
    ],
    profileNote: { concern: 'dryness' },
  },
  dullness: {
    summary:
      'Moisturiser, daily sunscreen and enough sleep do most of the work. Niacinamide evens tone. Vitamin C, or gentle exfoliation with glycolic acid, adds brightness in 4 to 12 weeks.',
    how: 'Start with hydration, because well-moisturised skin looks fresher within days. Then add one brightening treatment.',
    when: 'Use a brightening serum in the morning, under sunscreen, and exfoliate only at night.',
    howOften: 'Moisturise twice a day, and exfoliate no more than once or twice a week.',
    which: 'A 10% vitamin C serum is the usual first choice for tired-looking skin.',
    why: 'Skin looks dull when it is dry or dead cells build up. Sun, smoking and short nights add to it.',
    details: [],
    gentleAdvice:
      'Niacinamide is the gentle way to brighten, so skip vitamin C and exfoliating acids.',
    profileNote: { concern: 'dullness' },
  },
  oiliness: {
    summary:
      'Niacinamide can reduce oil in a few weeks, and salicylic acid keeps pores clear. Use a lightweight, oil-free gel moisturiser and a matte sunscreen, and blot shine during the day.',
    how: "Control oil without stripping it: use a mild foaming cleanser twice a day, and don't scrub or skip moisturiser.",
    when: 'Use an oil-control serum in the morning, after cleansing, and blot when the shine appears.',
    howOften: 'Wash twice a day and after sweating, no more. You can blot as often as you like.',
    which:
      'Choose products marked oil-free or mattifying, with silica or clay, and a 2 to 5% niacinamide serum.',
    why: 'Oil (sebum) is set mostly by genetics and hormones, and rises with heat. A rich cream adds to it, so go lighter.',
    details: [
      [
        'powder',
        'A translucent mattifying powder takes shine off for a few hours and does not show. Blot first, then press on a little.',
      ],

      [
        'blot*, sheets?, papers?',
        "Blotting papers work: press one on the shiny areas for a few seconds and don't rub. They lift oil without making skin produce more.",
      ],
    ],
    gentleAdvice: 'Niacinamide reduces oil gently, so skip salicylic acid.',
    profileNote: { concern: 'oiliness' },
  },
  texture: {
    summary:
      'Gentle chemical exfoliation and regular moisturiser smooth most rough skin in 4 to 8 weeks. Lactic, glycolic or salicylic acid works, as does a retinoid.',
    how: "Use one leave-on exfoliant and moisturise over it. Don't scrub or pick, which makes bumps angrier.",
    when: 'Exfoliate in the evening, on dry skin, and not on a day when you have shaved.',
    howOften: 'Start once or twice a week, and stop at three times.',
    which:
      'Choose lactic acid for dry, rough skin, or salicylic acid for oily skin with small clogged bumps.',
    why: 'Rough or bumpy skin is usually built-up dead cells and small blocked pores. Some texture is normal: nobody has skin like a filter.',
    details: [
      [
        'arms?, thighs?, legs?, keratosis, kp, chicken skin, strawberry',
        'Small rough bumps on the arms or thighs are usually keratosis pilaris, which is harmless. A daily lotion with urea smooths it, for as long as you keep using it.',
      ],
      [
        'milia, (hard|tiny|little|small) white (bumps|dots)',
        "Tiny hard white bumps are usually milia. They can't be squeezed out, but often clear by themselves, and a professional can remove them.",
      ],
    ],
    exceptions: [
      [
        'skin tags?, warts?',
        "Don't cut or burn these off yourself. A doctor can confirm what it is and remove it quickly.",
      ],
    ],
    gentleAdvice:
      'Niacinamide or a polyhydroxy acid smooths gently, so skip lactic, glycolic and salicylic acid.',
    profileNote: { concern: 'texture' },
  },
  wrinkles: {
    summary:
      'Daily sunscreen prevents lines, and moisturiser makes them less visible. A retinoid such as retinol has the best evidence for softening them, over 12 weeks or more.',
    how: 'Protect in the morning and treat at night, including your neck. Not smoking matters as much as any cream.',
    when: 'Start sun protection now, at any age. A night treatment makes sense from your late twenties, or when you first notice lines.',
    howOften:
      'Use a night treatment twice a week at first, adding a night each week while your skin is comfortable.',
    which: 'Look for retinol at 0.1 to 0.3%, whatever the price. Collagen creams only moisturise.',
    why: 'Lines come from repeated expressions and from collagen loss, most of it caused by sun. Age, genetics and smoking do the rest.',
    details: [
      [
        'collagen (creams?|serums?|moisturiser)',
        'Collagen creams only moisturise, because collagen is too large to get through the skin.',
      ],
      [
        'crows? feet',
        "Crow's feet come from smiling, squinting and sun, so wear sunglasses and take sunscreen up to the eye area.",
      ],

      [
        'botox, fillers?',
        'Botox softens expression lines for three or four months, which no cream matches. See a qualified medical practitioner if you want it.',
      ],
      [
        'sag*, jowls?, loose, firm*',
        "No cream lifts sagging skin, though good care slows it. Tightening takes a dermatologist's treatment.",
      ],
    ],
    gentleAdvice:
      'Peptides and niacinamide soften lines gently. Your skin is better off without a retinoid.',
    profileNote: { concern: 'wrinkles' },
  },
  eye_area: {
    summary:
      'Dark circles and bags are largely genetic, and worse with little sleep. A cold compress or caffeine serum helps puffiness, and sunscreen stops the area darkening.',
    how: "Aim for seven to nine hours in bed with your head slightly raised, go easy on salt and alcohol, and don't rub your eyes.",
    when: 'Treat puffiness in the morning, and moisturise the area at night.',
    howOften: 'Once or twice a day is plenty. Tap in a rice-grain amount with your ring finger.',
    which:
      'Your usual moisturiser is fine under the eyes, so an eye cream is optional. Niacinamide helps brown circles.',
    why: 'Skin under the eyes is thin, so blood vessels, pigment and shadows show through, and fluid pools there overnight.',
    details: [
      [
        '(regular|normal|usual|face|my|same) moisturiser',
        'Your usual moisturiser is fine under the eyes, as long as it does not sting.',
      ],
      [
        'hollow*, sunken, tear troughs?',
        'Hollows are a shadow from the shape of your face, which no cream fills. A doctor can advise on filler.',
      ],

      [
        'eye (creams?|serums?|gels?)',
        'An eye cream is optional: most are moisturiser in a smaller jar. Your usual one works if it does not sting.',
      ],
      [
        'crows? feet, (lines|wrinkles?) ~ eyes?, eye (lines|wrinkles)',
        'For lines around the eyes, use moisturiser, sunscreen and sunglasses. A little retinol along the bone can help, away from the lids.',
      ],
    ],
    profileNote: { stepType: 'moisturiser' },
  },
  lips: {
    summary:
      "Use a plain balm or petroleum jelly (Vaseline) often, and an SPF 30 lip balm outdoors. Don't lick or pick, and avoid menthol, camphor and flavours.",
    how: 'Put on a thick layer at night and let the flakes come away by themselves. Keep face treatments off your lips.',
    when: 'Apply balm before bed, before going out and before any face treatment. See a doctor if they are no better in three weeks.',
    howOften: 'Reapply four to six times a day, and after eating.',
    which:
      'A fragrance-free ointment with petrolatum, ceramides or shea butter works best. A balm that tingles is irritating them.',
    why: 'Lips have almost no oil glands, so cold, wind, sun and licking dry them quickly.',
    details: [],
    exceptions: [
      [
        'cold sores?',
        "A cold sore usually clears in ten days, and a pharmacist can offer an antiviral cream. Don't shave over it or share balm.",
      ],
    ],
    profileNote: { describeTreatments: (names) => `Keep your ${names} off your lips.` },
  },
} satisfies TopicTable;
