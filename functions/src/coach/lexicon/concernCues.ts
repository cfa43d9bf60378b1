import { ACNE_WORDS, ACTIVE_WORDS, PRODUCT_WORDS, SHAVING_WORDS, type CueTable } from './cues';

export const CONCERN_CUES = {
  acne_treatment: {
    decisive: `(hair (gel|wax|products?|clay|oil|spray)|pomade|shampoo|conditioner) (\\w+ ){0,4}(spots|acne|
      pimples|breakouts)`,
    strong: `(rid of|clear*|treat*|stop|fix|cure|prevent|fight|help*|for|caus*|giv*|getting|kill|
      shrink) ~ (acne|pimples?|breakouts|whiteheads),
      (hormonal|adult|fungal|chin|jaw*|forehead) (acne|pimples|spots|breakouts), maskne,
      spot treatments?, keep breaking out, face mapping, sulph?ur, sulfur,
      (still|keep|always|constantly) (get|getting|have|got) ~ (spots|pimples|acne|breakouts),
      (end|beat|banish|tackle|control|manage) ~ (acne|pimples|breakouts), flar(e|es|ing) ups?,
      pizza face, papules?, pustules?`,
    weak: `${ACNE_WORDS}, pillow*, clear skin`,
  },
  acne_scars: {
    overriding: `box ?car, ice ?pick, rolling scars?, atrophic`,
    decisive:
      '(?<!(leave a|leaving a|without|without a|no) )scar(s|r*)?, pock ?mark*, pitted, ice ?pick, box ?car, craters?, indent*',
    strong: `dents?, pits, holes, divots?, micro ?needl*, derma ?(roll|pen|stamp)*, laser,
      subcision, moon, tca cross, bio oil, dimpl*,
      dips, hollows(?! under), fraxel, co2, resurfacing, silicone (sheets?|gel)`,
  },
  blackheads_pores: {
    overriding: `(open|close)s? (up )?(my |your |the )?pores, squeez* my nose`,
    decisive: `blackheads, (sebaceous )?filaments, (pore|nose) (strips?|vacuum), strawberry nose,
      nose ~ strawberry, (out of|from) my (nose|pores) when i (squeeze|press), biore,
      comedone extractors?, grits, oil plugs?,
      (clogged|blocked|large|big|huge|enlarged|open|visible) pores`,
    pairs: [
      ['nose', '(black|dark|little|tiny|grey|gray) (dots|specks|spots|things|plugs), gunk, dots'],
    ],
    strong: `(?<!(clog|block|clogs|blocks|clogging) (my |your |the )?)pores?, congest*,
      comedones?, plugs?, unclog*, extract*`,
  },
  body_acne: {
    overriding: `bacne, backne, chestne`,
    decisive: `bacne, backne, buttne,
      (back|chest|body|shoulder|butt|bum) (acne|pimples|spots|breakouts),
      (acne|pimples?|spots|breakouts|breaking out|break out) ~ (my|the) (upper |lower )?(back(?!
      of)|chest|shoulders?|butt|bum|arse|ass|body), chestne,
      (spots|pimples|acne|blackheads) (\\w+ ){0,3}(shoulder blades|backside|torso|buttocks),
      body wash (for|with) ~ (acne|breakouts|spots|pimples)`,
    pairs: [
      [
        'spotty, spots, pimples, acne, breakouts, red bumps',
        '(spotty|my|upper|lower) back, shoulders?, bum, butt, pecs, traps, torso',
      ],
      [ACNE_WORDS, 'backpack, rucksack, shirt off, topless, bench, thighs, upper arms'],
      [ACNE_WORDS, '(my|upper|lower) (back|chest|shoulders|butt|bum), shoulders, buttocks'],
    ],
  },
  pimple_popping: {
    decisive: `pop(s|ped|ping)?(?! up), squeez*,
      (pimple|acne|spot|hydrocolloid|star) (patch*|stickers?), hydrocolloid,
      pick(ing)? (at|my (face|skin|spots|pimples)), (stop|keep) picking, lance, burst it,
      mighty patch*, to a head, blind (pimple|spot),
      (stick|put) a (pin|needle), dug at, dig(ging)? at, ripe, mess(ing)? with my (skin|face),
      dermatillomania, skin picking`,
    strong:
      '(big|huge|massive|giant|blind) (\\w+ )?(pimple|whiteheads), needle, drain, (white|a) head on it',
  },
  purging: {
    strong: `adjusting, adjustment, ugly phase, downhill, initial (flare|breakouts)`,
    overriding: `purg*,
      (start*|began|since) (\\w+ ){0,9}(more|worse|new|loads of) (spots|pimples|acne|breakouts),
      ugly (phase|stage|period), uglies, worse before`,
    decisive: `worse before,
      (more|worse) (\\w+ ){0,4}(at first|first (few|couple( of)?|two|\\d) weeks|first (week|
      month)),
      (breaking out|breakouts|spots) (\\w+ ){0,3}(sign|means?) (its|it is|that its) working,
      to the surface`,
    pairs: [
      [
        `since (\\w+ )?(start*|using|began), started, (weeks?|month|days) (in|into|on),
          week (\\d|one|two|three|four), new routine, after starting`,
        'worse, more (acne|pimples|spots|breakouts), (breaking|broke|broken) out (more|worse|like|even), breakouts',
      ],
    ],
    weak: 'worse',
  },
  prescription_treatment: {
    decisive: `(ro)?accutane, isotretinoin, antibiotics?, doxy*, minocycline, lymecycline,
      clindamycin, spironolactone,
      (see|seeing|visit*|go to|going to|need|book*) (a |the |my )?(dermatologist|doctor|gp),
      hydrocortisone, steroid creams?, (does|can|will|would) (a|the) (dermatologist|doctor|gp),
      (pills|tablets|meds|medication) for (my )?(acne|spots|skin),
      winlevi, clascoterone, aklief, dapsone, aczone, erythromycin, zineryt, treclin,
      metronidazole, soolantra, ivermectin, a?esthetician`,
    strong: 'dermatologist, prescri*, cortisone, epiduo, duac',
    weak: 'doctor, gp, medications?, pills, tablets, appointment',
  },
  dark_spots: {
    overriding: `kojic, arbutin, tranexamic, hydroquinone`,
    decisive: `(hyper ?)?pigment*, melasma, pih, discolou?r*,
      (dark|brown|sun|age|liver) (spots?|marks?|patch*), sunspots?, (acne|pimple|red|spot) marks?,
      uneven (skin )?(tone|colou?r), even (out )?(my )?(skin ?)?tone, hydroquinone`,
    pairs: [['marks?', 'left, leaves?, fade, fading, behind, after']],
    strong: `marks, fade, fading, lighten*, tranexamic, arbutin, kojic, freckles, darker than,
      (brown|dark) stains?, (all )?(one|the same) colou?r, two toned?, patchy (skin )?tone,
      (go|goes|turn|turns) (brown|dark), tan lines`,
  },
  dryness: {
    strong: `(?<!(air|pat|to|me|it|or|blow|towel|sweat) )dry(?! (shav*|shampoo|face or|down|
      first)), dryness, dried out, drier, dries, tight(ness)?, ashy, parched, cracked, cracking,
      seasons?, seasonal, humidifier, desert, knuckles, splitting,
      (nose|skin|face|cheeks|forehead) (is |are )?(always )?(peel(s|ing)|flak(es|ing|y)),
      humidifiers, hydrate my skin, (the|with|about) flak(es|ing),
      like (paper|parchment|cardboard|a lizard|a snake), papery, thirsty,
      chapped (cheeks|hands|face), windburn*, central heating, air con*`,
    weak: 'flak*, peel(s|ing), winter, cold (weather|air), wind, dehydrated, hands, elbows',
  },
  dullness: {
    decisive: 'dull(?! (razor|blade))(ness)?, lifeless, sallow, washed out, lacklust*',
    strong: `glow*, radian*, bright(en*|er),
      (looks?|looking) (so |really |always )?(tired|grey|gray|dead|exhausted|knackered|healthier|
      fresher|drained), tired looking, zombie, complexion, glass skin, perk up,
      dewy, muddy, lack* (of )?(glow|colou?r), more awake`,
  },
  oiliness: {
    decisive: `blotting, oil (absorbing|control|slick|production), sebum, (less|reduce|control|stop) (the |my )?(oil*|shin*|greas*),
      oilier, greasier`,
    strong: `oilier, oiliness,
      (so|really|too|super|very|gets?|getting|looks?|always|is) (oily|greasy|shiny), shin(e|es|y),
      greas(e|y|eball), mattif*, reflection, mirror like, disco ball, frying pan`,
    weak: 'oily, matte, t ?zone, oil',
  },
  redness: {
    pairs: [
      ['redness', 'mainly, tips, reduce, ton(e|ing) down, calm*, rid of'],
      [
        'red, tomato, beetroot, flush*, pink',
        'pints?, wine, curry, spicy, alcohol, embarrass*, nervous',
      ],
    ],
    decisive: `rosacea, (broken )?capillaries, (spider|thread) veins,
      (reduce|calm*|ton(e|ing) down|rid of|hide|help with|less) (the |my )?(facial )?redness`,
    strong: `redness, flush*, blush*, ruddy, (face|cheeks?|nose|skin) ~ red,
      red (face|cheeks|nose), tomato, blotchy`,
    weak: 'red, pink',
  },
  texture: {
    decisive: 'keratosis, kp, chicken skin, milia, closed comedones, skin tags?',
    pairs: [['bump*, rough', 'arms?, thighs?, triceps']],
    strong: `(?<!(the|its) )textured?, bumpy, rough(ness)?(?! (on|for)), sandpaper,
      smooth(er|en)?, uneven skin(?! tone), (tiny|little|small) (\\w+ ){0,2}bumps, orange peel`,
    weak: 'bumps, texture',
  },
  wrinkles: {
    decisive: `(fine|forehead|frown|smile|laugh|expression) lines,
      anti ?(ageing|aging|age|wrinkle), botox, wrinkle (creams?|serums?|products?)`,
    strong: `wrinkl*, age?ing, creases?, (look*|stay*) (older|younger|old|young), lines, sag*,
      crows? feet, jowls?, elevens, 11s, youthful*, elastic*, firm(ness|er), bounce back,
      leathery, aged, age (well|badly|gracefully), nasolabial, folds, droop*, loose skin`,
    weak: 'collagen, older',
  },
  eye_area: {
    decisive: `(dark )?circles, eye ?bags, under ?eyes?, eye (creams?|serums?|area|gel),
      puffy eyes, (panda|raccoon) eyes,
      (bags|rings|shadows|dark*|hollows?|puff*) ~ (my |the )?eyes,
      eyes ~ (puffy|tired|sunken|baggy)`,
    strong: `bags, puffy, puffiness, crows? feet, (around|under|below|beneath) (my|the) eyes,
      (eye)?lids, tear troughs?`,
    weak: 'eyes?',
  },
  lips: {
    decisive: `lips, lip ?(balm|salve|care|scrub), chap ?stick, cold sores?, carmex,
      blistex, burts bees, labello, (top|bottom|lower) lip (splits?|cracks?), cheilitis`,
    strong:
      'chapped, (?<!(upper|by my|near my|above my|on my|around my|under my) )lip, corners of my mouth',
  },
  flaking_conditions: {
    decisive: `eczema, psoriasis, seborr*, seb dermatologist, sebderm, dermatitis, dandruff, ketoconazole, nizoral,
      (snow|flakes) on my (shoulders|collar|shirt), selenium, coal tar, head and shoulders,
      cradle cap,
      atopic, scalp ~ (snow*|flak*), perioral`,
    pairs: [
      [
        'flak*, scal(y|es|ing), crusty',
        'eye ?brows?, brows?, scalp, (sides?|around|beside|corners?|creases?) (of )?(my |the )?nose, ears, greasy',
      ],
    ],
    strong: 'scaly',
    weak: 'flak*, itch*, patches',
  },
  irritation: {
    decisive: '(skin|moisture|damaged|my) barrier, patch test*',
    pairs: [
      [
        '(new|this|that) (\\w+ )?(cream|product|serum|cleanser|moisturiser|stuff)',
        'red, itch*, sore, raw, react*',
      ],
      [PRODUCT_WORDS, 'sting*, stung, (?<!(razor|sun|get|not) )burn(s|ing), on fire, tingl*'],
    ],
    strong: `irritat*, sting*, stung, burning, tingl*, react(s|ed|ion|ive), raw, everything burns,
      rash*, (agree|disagree)s? with (me|my), too harsh, tolerate, tender, overdid,
      too many products, angry skin`,
    weak: 'sensitive, itch*, sore, burns, allerg*',
  },
  shaving_technique: {
    overriding: `shav(e|ing) (\\w+ )?(with|over|around|without (\\w+ ){0,3}) ?(my )?(acne|spots|
      pimples|moles?), shav(e|ing) (soap|cream|gel|foam)s?`,
    decisive: `(safety|electric|straight|cartridge|disposable) (razor|shaver)s?,
      shaving (cream|foam|gel|soap|oil|brush), the grain,
      (closer?|better|good|proper|clean|smooth) shave, how ~ to shave, (for|when|while) shaving,
      (five|5) o ?clock shadow, (beard|a) shadow`,
    pairs: [
      [
        SHAVING_WORDS,
        'thicker, coarser, how often, shower, nick*, cut(ting)? myself, direction, (change|replace|swap)',
      ],
    ],
    strong: `shav(e|es|ing|er), razors?(?! (burn|bump|rash)), blades?, cartridges?, double edge*,
      gillette, one ?blade, foil, styptic, alum,
      lather*, nicks?, pre shave, depilator*`,
  },
  razor_bumps: {
    decisive: `(razor|shav*|barber) bumps?, in ?grown*, ingrowing, pseudo ?folliculitis, pfb,
      hairs? ~ (curl*|grow*) (back )?(in|into|under), trapped hairs?,
      hairs? ~ (inwards?|inside|sideways), hair (inside|in) (it|them),
      (buried|stuck|embedded) hairs?, hairs? ~ (stuck|buried|trapped)`,
    pairs: [
      [
        'bumps?, lumps, spots',
        'nape, back of my (neck|head), neckline, line ?up, (a|every|skin) fade',
      ],
      [`${SHAVING_WORDS}, haircut, fade, barber`, 'bump(s|y)?, pimples, spots, whiteheads, lumps'],
    ],
    weak: 'neck',
  },
  razor_burn: {
    overriding: `(is|need|skip|point of|use) (an? )?aftershave`,
    decisive: `(razor|shav*) ?(burn|rash|irritation), aftershave, post shave, alum,
      (balm|splash) ~ shav*, after (a |the |my |i )?(shave|shaving|razor)`,
    pairs: [
      [
        'shav*, razor',
        'burn(s|ing)?, sting*, irritat*, red(ness)?, raw, on fire, sore, rash, itch*',
      ],
    ],
  },
  beard_care: {
    decisive:
      'beardruff, beard (oil|balm|wash|itch|dandruff|dye|growth|shampoo), (under|beneath) (my|the) (beard|mo?ustache)',
    pairs: [
      [
        'beard, facial hair, mo?ustache, stubble',
        'wash*, itch*, flak*, dandruff, patchy, soft*, grow*, dry, look after, care, moisturis*',
      ],
    ],
    strong: `beards?, facial hair, mo?ustache, goatee, stubble, tache, growing (it|one) out,
      whiskers, boar, sideburns, scruff, mutton chops`,
  },
  bald_scalp: {
    decisive: `bald*, (shav*|buzz*) (my |the )?(head|dome|scalp), head shav*, buzz ?cut, dome,
      bic*d (my|the) head`,
    strong: `scalp, thinning, top of my head, receding, hair loss,
      skull, my crown, sparse, no hair, hairless`,
  },
  sunburn: {
    strong: `torched, frazzled, toasted, baked`,
    decisive: `sun ?burn(t|ed)?,
      (got|get|im|am|gotten) (\\w+ )?(burnt|burned|fried|roasted|cooked), after ?sun, lobster,
      (too much|caught the) sun, forgot ~ sunscreen ~ (\\w+ ){0,3}(red|burn*),
      (pink|red|sore|tender) (from|after) (the |a day in the |being in the |being out in
      the )?sun, my burn, scorched,
      (shoulders|back|face|neck|nose) (is|are|got) (fried|burnt|scorched),
      (a|my|the) burn(?! (from|after) (shav*|the razor))`,
    pairs: [
      ['aloe, after ?sun, sooth*', '(a|the|my) burn, burnt'],
      ['burnt, burned, peeling, fried', 'beach, sun, holiday, vacation'],
    ],
  },
  results_timeline: {
    overriding: `(when|how (long|soon)) (\\w+ ){0,7}(start* (to )?work*|kicks? in|to work|see
      (\\w+ )?(results?|difference))`,
    decisive: `how (long|soon|many (weeks|months|days)|quick*|fast) (\\w+ ){0,9}(work|works|
      working|results?|difference|kicks? in|improve*|clears?|see|notice),
      when (\\w+ ){0,7}(working|results?|difference|kicks? in|improve*|clears? up|notice),
      start* (to )?work*, kick* in, (gets?|getting|got) used to, toleran*, plateau*,
      (stop*|quit*) (working|being effective), (lose|loses|losing) (its|their) effect*, immune to,
      stall(ed|ing), levell?ed off, if i stop (using|the|it|will), waste of time,
      see (a|any) (difference|change)`,
    pairs: [
      [
        `${ACTIVE_WORDS}, routine, been using, weeks?, month`,
        `(no|any|zero) (real |visible )?(change|difference|results?|improvement),
          (not|isnt) (working|doing anything), nothing (has |s )?(happen*|chang*), give up,
          too (early|soon)`,
      ],
    ],
    strong: 'results, timeline, how long (until|till|til|before)',
    weak: 'how long',
  },
} satisfies CueTable;
