import type { TopicTable } from './topic';

export const SUN_TOPICS = {
  sunscreen_need: {
    summary:
      'Wear broad-spectrum SPF 30 every day you go outside. UVA passes through cloud and windows all year, and drives ageing, dark spots and skin cancer risk.',
    how: 'Make it automatic: keep it beside your toothbrush and put it on as your last morning step.',
    when: 'Wear it whenever you will be out in daylight, and above all when the UV index is 3 or more. You do not need it at night.',
    howOften: 'Once every morning is enough for an indoor day. Outdoors, reapply every two hours.',
    which: 'Any broad-spectrum sunscreen that you like enough to wear daily will do.',
    why: 'Sun damage adds up even when you do not burn. In one trial, daily users showed 24% less skin ageing after four and a half years.',
    details: [
      [
        'through (a |the |my )?(\\w+ )?(windows?|glass|windscreen)',
        'Glass stops most burning rays but lets UVA through, so long drives and window seats add up.',
      ],
      [
        '(dont|never) burn',
        'You need it even if you never burn, because UVA damages skin without reddening it.',
      ],

      [
        'ginger, (fair|pale) skin*, burn easily, all (day|summer), golf*, backpack*, hik*',
        'For long days outside, use SPF 50, reapply every two hours, and add a hat and midday shade.',
      ],
      [
        'indoors?, inside, wfh, home, office, windows?, driv*, screens?, blue light',
        'Indoors it matters if you sit near a window or drive, and for any trip outside. Away from windows all day, skipping it costs little. Screens do no real harm.',
      ],
      [
        'winter, november, december, january, february, cloud*, overcast, rain*, snow*, ski*ing',
        'You still need it in winter and under cloud, which lets most UV through. Snow reflects even more on to your face.',
      ],
      [
        '(dark|darker|black|brown) (skin*|guys?|man|men|people), melanin, (im|youre|are) black',
        'Darker skin needs it too. Melanin lowers the risk of burning, but not enough to prevent dark marks, uneven tone or skin cancer.',
      ],
      [
        'vit(amin)? d',
        'Everyday sunscreen use rarely lowers vitamin D. If yours is low, food or a supplement is safer than extra sun.',
      ],
      [
        'tan, tans, tann*, sun ?beds?, some colou?r',
        'A tan is a sign of UV damage, and there is no safe one. Avoid sunbeds, and use self-tan if you want the colour.',
      ],
      [
        'cancer, melanoma',
        'Daily sunscreen lowers the risk of skin cancer, including melanoma. Shade and a hat lower it further.',
      ],
      [
        'moles?, freckles?',
        'Most moles are harmless. Look yours over once a month, take a photo to compare, and keep them out of strong sun.',
      ],
    ],
    exceptions: [
      [
        '(over|on) (a |my |the )?(moles?|birth ?marks?|freckles), (moles?|birth ?marks?) (\\w+ |\\W ){0,10}(sunscreen|spf)',
        'Sunscreen is safe on moles and birthmarks, and they need the same SPF 30 as the skin around them.',
      ],
    ],
    profileNote: { stepType: 'sunscreen' },
  },
  sunscreen_choice: {
    summary:
      'Look for broad-spectrum SPF 30 or higher. Oil-free, non-comedogenic gels suit oily skin, mineral zinc suits sensitive skin, and tinted or clear chemical ones avoid a white cast.',
    how: 'Choose by feel, because the best sunscreen is the one you will wear daily. Try a small size first.',
    when: 'Switch to a water-resistant SPF 50 for sport, the beach or outdoor work. A lighter one is fine for ordinary days.',
    howOften: 'Whichever you choose, wear it every morning and reapply every two hours outdoors.',
    which: 'A light fluid or gel made for the face suits most men, and rubs through stubble.',
    why: 'Filters and textures differ. Mineral filters rarely sting but can look white, while chemical filters go on clear and lighter.',
    details: [
      [
        'surf*, swim*, sports?, sweat*, running, cycling, waterproof',
        'Choose a water-resistant SPF 50, and reapply after 80 minutes of swimming or sweating.',
      ],
      [
        'humid*, breathable, tropic*',
        'In heat and humidity, a light, oil-free gel or fluid feels best.',
      ],
      [
        'beard, stubble',
        'A clear gel or fluid rubs through facial hair without leaving white streaks.',
      ],

      [
        'white (cast|film|residue|streaks?), ghost*, ashy, chalky, (grey|gray), (black|brown|dark|darker) (guy|man|men|skin*)',
        'To avoid a white cast, use a clear chemical sunscreen, or a tinted mineral one if your skin is sensitive. Iron oxides in the tint also guard against dark marks.',
      ],
      [
        'eyes?',
        'For stinging eyes, use a mineral zinc stick around them and a water-resistant formula elsewhere, so that sweat does not carry it in.',
      ],
      [
        'reaction, allerg*, irritat*, sting*, sensitive',
        'Try a fragrance-free mineral sunscreen with zinc oxide, and patch test it first. A hat, shade and clothing cover you in the meantime.',
      ],
      [
        'break*, acne, spots, pimples?, clog*, greasy, oily, matte?, shiny?, sticky',
        'Switch to a light, matte fluid rather than giving sunscreen up, and wash it off every evening.',
      ],
      [
        'moisturi[sz]er',
        'A moisturiser with SPF 30 is enough only if you use the full amount: two finger lengths, about half a teaspoon. For long spells outside, use a separate sunscreen.',
      ],
      [
        'mineral, chemical, physical',
        'Mineral and chemical sunscreens both work. Mineral ones sting less but can look white, and chemical ones are lighter and go on clear.',
      ],
      [
        '(30|50|15|100) (or|vs|versus|enough), (higher|which|what) (spf|factor)',
        'SPF 30 blocks about 97% of UVB and SPF 50 about 98%. Use 30 daily and 50 for long days outside.',
      ],
    ],
    profileNote: { stepType: 'sunscreen' },
  },
  sunscreen_application: {
    summary:
      'Use two finger lengths, about half a teaspoon, as your last morning step. Reapply every two hours outdoors, and after swimming or sweating.',
    how: 'Dot it over your face, then spread it evenly, including your ears, neck and any bare scalp. Spray into your hands, never at your face.',
    when: 'Put it on after moisturiser, 15 minutes before you go outside.',
    howOften: 'Once in the morning covers a day spent mostly indoors. A day outside needs top-ups.',
    which:
      'Use a lotion or fluid for the first layer. A stick is handy for top-ups, with four passes over each area.',
    why: 'The SPF on the label assumes a generous, even layer, and that layer wears off with sweat, water and rubbing.',
    details: [
      [
        'spray*',
        'Spray it into your hands and rub it on, never straight at your face, so that you do not breathe it in.',
      ],
      [
        'swim*, shower, towel*',
        'Reapply straight after swimming or towelling, even if it is water-resistant.',
      ],

      [
        'beard, stubble',
        'Work a fluid or gel through the hair to the skin, against the direction of growth.',
      ],
      [
        'how much, amount, enough, quantity',
        'Squeeze a line along your index and middle fingers: that covers your face and neck. Your whole body takes about 30 ml.',
      ],
      [
        'pill*, balls? up, rolls? off',
        'If it rolls into bits, use less moisturiser, let it dry for a minute or two, and pat the sunscreen on.',
      ],
      [
        '(wash|take|get)* ~ off, remov*',
        'Wash it off every evening. Your usual cleanser is enough, with a second wash for a water-resistant one.',
      ],
    ],
    profileNote: { stepType: 'sunscreen' },
  },
  sunburn: {
    summary:
      'Cool the skin, use aloe or a plain moisturiser, drink water and stay out of the sun. Get same-day care for blisters, swelling, fever or dizziness.',
    how: "Take cool showers or use a damp cloth for ten minutes at a time. Ibuprofen eases the pain if you can take it. Don't use ice.",
    when: 'Sunburn peaks at about 24 hours and heals within a week. Wait until then to shave or restart treatments.',
    howOften: 'Moisturise several times a day, whenever it feels tight, until the peeling ends.',
    which:
      'Choose a fragrance-free aloe gel or light lotion. Avoid petroleum jelly, scrubs and acids while it is hot.',
    why: 'Sunburn is inflammation from UV damage, and peeling is your skin shedding the damaged cells.',
    details: [
      ['shav*', 'Wait to shave until it is no longer sore or peeling, usually about a week.'],
      [
        'retin*, adapalene, tretinoin, acids?, treatments?, exfoli*',
        'Pause treatments and exfoliation until the burn has healed, usually about a week.',
      ],
      ['aloe', 'Aloe cools and soothes a burn, though it does not speed healing.'],

      [
        'peel*',
        "Let it peel by itself: don't pull or scrub it, and pause your treatments until it has healed.",
      ],
    ],
    profileNote: { describeTreatments: (names) => `Pause your ${names} on burnt skin.` },
  },
} satisfies TopicTable;
