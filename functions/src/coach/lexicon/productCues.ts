import { ACNE_WORDS, ACTIVE_WORDS, PRODUCT_WORDS, SUNSCREEN_WORDS, type CueTable } from './cues';

export const PRODUCT_CUES = {
  retinoids: {
    decisive: 'retinols?, retinal, retinoids?, tretinoin, adapalene, tazarotene',
    strong: 'bakuchiol, vitamin a',
  },
  benzoyl_peroxide: {
    decisive: `benzoyl peroxide,
      oxy (5|10), brevoxyl`,
    pairs: [['bleach*', 'towels?, pillow*, shirts?, sheets']],
  },
  salicylic_acid: { decisive: 'salicylic acid' },
  vitamin_c: { decisive: 'vitamin c', strong: 'antioxidants?, ferulic' },
  azelaic_acid: {
    decisive: `azelaic acid,
      skinoren, azclear`,
  },
  niacinamide: { decisive: 'niacinamide' },
  hydrating_ingredients: {
    decisive: `hyaluronic acid, ceramides?, glycerine?, squalane, humectants?, occlusives?,
      slugging, panthenol, snail, peptides?, hydrating (vs|versus|or|and) moisturis*,
      centella, cica, lanolin, emollients?, allantoin, beta glucan, polyglutamic`,
    strong: 'vaseline, petroleum, petrolatum, aquaphor, urea, hydrating (serum|ingredients?)',
  },
  exfoliation: {
    overriding: `(sugar|coffee|salt|apricot|walnut) scrubs?,
      ahas? (or|vs|versus|and) salicylic acid(?! (and|with|together)\\b),
      salicylic acid (or|vs|versus) (an )?(ahas?|glycolic)`,
    decisive: `exfoli*, glycolic, lactic, mandelic, ahas?, phas?, polyhydroxy,
      (chemical|acid) peels?, peeling solution,
      (face|facial|sugar|coffee|salt|apricot|walnut) scrubs?,
      enzyme (powders?|peels?|masks?), dry brush*, slough, (the|red|ordinary) peel`,
    strong: `scrub*, dead skin, loofah, st ives, (face|cleansing) brush, dermaplan*, konjac,
      microbeads?, exfoliators?`,
  },
  combining_actives: {
    overriding: `(can|could|safe to|ok to|okay to) (i )?add (a |an |some )?(retin*|adapalene|benzoyl|\\w+ acid|glycolic|vitamin c|niacinamide|peptides)`,
    decisive: `skin cycling, (shouldnt|not|never|cant|dont) (i |you |be )?(mix*|combin(e|ed)|use together|go together),
      (two|multiple|several|more than one) (exfoliants?|acids?|actives?|treatments?|retinoids?)`,
    pairs: [
      [
        `${ACTIVE_WORDS}, actives, ingredients, treatments, serums`,
        'mix*, combin(e|ed|ing), together, clash*, same (time|night|routine), cancel*, stack*',
      ],
    ],
    strong: 'actives, too many (products|treatments|serums)',
  },
  ingredient_safety: {
    decisive: `parabens?, sulph?ates?, sulfates?, sls, phthalates?, silicones?, dimethicone,
      oxybenzone, benzene, phenoxyethanol, mineral oil, endocrine, hormone disrupt*, toxic,
      toxins, carcinogen*, alcohol denat, (cetyl|cetearyl|denatured) alcohol,
      ingredients? ~ (avoid|bad|harmful|safe|watch out), clean beauty,
      what does (non ?)?comedogenic, comedogenic(ity)? (ratings?|scores?|scales?|lists?),
      hypoallergenic, dermatologist tested, unscented, pore clogging, shea butter, talc,
      alumini?um, propylene, formaldehyde, cruelty free`,
    pairs: [
      [
        SUNSCREEN_WORDS,
        'hormones?, testosterone, bloodstream, harmful, dangerous, bad for (you|me), causes? cancer',
      ],
      [
        'fragrances?(?! free), parfum, alcohol in, chemicals, preservatives?, essential oils?, natural, organic',
        'bad, safe*, harm*, avoid, danger*, better, worr*, problem',
      ],
    ],
    strong:
      'fragrance(?! free), parfum, essential oils?, preservatives?, chemicals, organic, harmful, ingredients? (list|label)',
    weak: 'ingredients?, safe, comedogenic, natural',
  },
  sunscreen_need: {
    overriding: `(sunscreen|spf) (\\w+ ){0,6}vitamin d, (sunscreen|spf) (over|on) (a |my )?(moles?|birth ?marks?)`,
    decisive: `(safe|healthy|safely) (\\w+ ){0,5}(tan|colou?r), (fake|self|spray|base) tan*,
      get (some|a bit of) (colou?r|sun)`,
    pairs: [
      [SUNSCREEN_WORDS, 'moles?, birth ?marks?, tattoos?'],
      [
        SUNSCREEN_WORDS,
        `(really|even|still|actually|do i|we|people|guys|men|skin|dont) (need|have to), necessary,
          bother, worth, point, skip*, important, every ?day, daily, indoors?, inside, winter,
          cloud*, overcast, december, january, november, overkill, pointless, rain*, windows?,
          vit(amin)? d, cancer, office, why (should|do|wear|use), year round, (dont|never) burn`,
      ],
    ],
    strong: `${SUNSCREEN_WORDS}, uv[ab]?, sun (damage|exposure), tan, tann*, sun ?beds?,
      skin cancer, blue light, melanoma, moles?, in the sun, ginger, fair skin*,
      (im|youre|are) black, (dark|black|brown) skin(ned)?`,
    weak: 'sun, summer, outdoors?',
  },
  sunscreen_choice: {
    decisive:
      'white cast, (mineral|chemical|physical|tinted|matte|korean|zinc) (sunscreen|spf), broad spectrum, zinc oxide',
    pairs: [
      [
        SUNSCREEN_WORDS,
        `which(?! (goes|first|order)), recommend*, best, a good,
          (what|whats) (kind|type|sunscreen|spf), suggest*, greasy, sticky, shiny, oily, matte,
          ghost*, ashy, chalky, white, break* (me )?out, breakouts, acne, sting*, eyes, reaction,
          sensitive, (30|50) (or|vs|enough), is spf \\d\\d, mineral, separate, doesnt, wont, hate,
          buy*`,
      ],
    ],
    strong: SUNSCREEN_WORDS,
  },
  sunscreen_application: {
    decisive: `re ?appl*, (two|2) fingers?, re ?do(ing)? (my |the )?(sunscreen|spf),
      every (2|two|couple( of)?|few) hours, top(ping)? up`,
    pairs: [
      [
        SUNSCREEN_WORDS,
        `how (much|often|long), amount, (pea|blob|dollop|teaspoon|using) ~ enough, top* (it )?up,
          how (\\w+ ){0,3}(apply|put), before (going|i go|heading), pill(s|ing),
          lasts?(?! (year|summer))( all day), once, rub*, (wash|take)* (it )?off`,
      ],
    ],
    strong: SUNSCREEN_WORDS,
  },
  routine_basics: {
    decisive: `(where|how) (\\w+ ){0,3}(start|begin)(?! (using|on|with \\w+ acid|retin*)),
      (basic|simple|beginner*|starter|minimal*|easy|simplest|lazy) (\\w+ )?(routine|skincare|
      regimen), bare minimum, new to (skincare|this|all), never (\\w+ ){0,3}(skincare|routine),
      skincare basics, keep it (\\w+ )?simple, (never|only ever) used (anything|water),
      overwhelm*, so confusing, (a|any|beginners?) guide, like im (five|5), eli5,
      starter (kit|pack), teach me,
      (no|dont have a) (clue|idea) (what|where|how) (\\w+ ){0,4}(products?|stuff|start|skincare|
      any of), what (kind of |sort of )?products (do i|should i|does a \\w+) (need|have),
      rate my routine, least i can, (only|just) (ever )?used (\\w+ ){0,3}(soap|water), better skin,
      (pack|bring|take) (\\w+ ){0,5}(luggage|trip|week away|travel*|camping), wash ?bag, toiletr*`,
    strong: `beginner, essentials, (a|good) (\\w+ )?(routine|regimen), what routine,
      get* (started|into skincare), (skip*|miss*) (a|one) (day|night), night shifts?, must haves?,
      the basics, (just )?tell me what to (do|buy|use), step one`,
    weak: 'routine, basics, skincare, newbie, regimen, my skin',
  },
  application_order: {
    overriding: `(what|which|right|correct|proper) order, (other|right|wrong|which) way (a)?round,
      (goes|go|comes?) (on )?(first|last),
      (moisturiser|serum|cream|toner|treatment|sunscreen|spf|acid|retinol|niacinamide|peroxide|
      adapalene|vitamin c) (go |goes )?(on )?(before|after)( or (before|after))? (my |
      the )?(moisturiser|serum|cream|toner|treatment|sunscreen|spf|retinol|niacinamide),
      which (one )?first, what (do i|to) (put|apply|use) (on )?first`,
    decisive: `(the|in) order, order (of|to|do|should|matter), sequence, goes where,
      wait ~ between, between (steps|layers|products),
      (comes?|goes|go) (before|after|on top|under(neath)?|next), follows? which,
      (last|first) thing, where (does|do|in) (\\w+ ){1,4}(go|fit), when in (the|my) routine,
      (balls?|rolls?) up, little balls,
      (products?|it|they|stuff|serum|moisturiser) (is |are |keeps? )?pill(s|ing)?,
      (put|apply) (on )?when, what step,
      crumbs, eraser (bits|shavings), (rubs?|comes?|peels?) off in (little )?(bits|balls|rolls),
      pilling`,
    pairs: [
      ['what do i (put|apply|use)', 'on when, first, in (what|which) order'],
      [
        PRODUCT_WORDS,
        'before or after, after or before, (over|under) or (over|under), first or, or \\w+ first, on top of, layer(ing)?',
      ],
    ],
    strong: 'order, layer*, (put|apply) (on )?(first|when), first',
  },
  cleansing: {
    decisive: `double cleans*, micellar, (bar|hand|regular|normal) soap,
      (hot|cold) (showers?|water), (just|only) (use |with )?water,
      (body wash|shower gel|soap|shampoo) ~ (my |your |the )?face, [2-5] in (1|one), squeaky,
      (hard|soft|tap) water, shower filters?, water softener`,
    strong:
      'cleanser, cleans(e|ing), (wash*|clean*|rins*) (my |your |the )?face, soap, wipes, wash ?cloth, flannel',
    weak: 'wash*, shower*, towel',
  },
  moisturiser: {
    overriding: `(skin|face|pores) (\\w+ ){0,3}(breathe?(?! under)|air out)`,
    pairs: [
      [
        'moisturiser?',
        'which, what (kind|type|moisturiser), recommend*, (i|really|even|still) need, how (much|often), best, a good, suits?, greasy, sticky, heavy, (wont|doesnt) (clog|block)',
      ],
    ],
    strong: 'moisturiser?, night cream, day cream, lotion',
    weak: 'cream',
  },
  skin_type: {
    decisive: `(tell|know|find|figure|work|determine|identify|test) (\\w+ ){0,4}skin ?type,
      (combination|combo) skin mean, (dry|oily) or (dry|oily|dehydrated|combination|combo),
      dehydrated (or|vs) dry, dry (vs|and) dehydrated, (type|kind) of skin,
      some (days|times) (\\w+ ){0,2}(oily|dry) (\\w+ ){0,4}(oily|dry),
      (tell|know) (if|whether) (\\w+ ){0,4}(sensitive|oily|dry|combination|dehydrated)`,
    pairs: [
      [
        'oily, greasy, shiny',
        '(but|and|yet|while) (\\w+ ){0,4}(dry|tight|flaky), (dry|tight|flaky) (\\w+ ){0,2}(but|and|yet)',
      ],
    ],
    strong: 'skin ?types?, dehydrated, combination, combo',
  },
  product_choice: {
    decisive: `expensive, cheaper, cheapest, pric(e|es|ey|y), afford*, dupes?, drug ?store,
      high end, luxury, fortune, (own|store|name) brands?, on a budget, generic,
      (mens|womens|wifes|girlfriends|gfs) (\\w+ )?(products?|skincare|stuff|moisturiser|cleanser|
      creams?), (marketed|made|labell?ed) for (men|women), same brand,
      (marketed|aimed|targeted) (at|to|for) (men|guys|blokes),
      worth (paying|the (money|price|extra|cost|hype)), own label, paying more,
      bang for (my |your |the )?buck, value for money,
      splurge, how much ~ (cost|spend), counterfeit*`,
    strong: `cheap, brands?, budget, cost*, money, spend*, rip ?off, for men, korean, k beauty,
      \\d+ (quid|bucks|dollars|pounds|euros), la mer`,
    weak: 'cerave, cetaphil, the ordinary, la roche, neutrogena, nivea, kiehls, bulldog, aveeno, vanicream, buy, products?',
  },
  product_storage: {
    overriding: `expir*, (out of|use by|sell by|past (its|the)) date, shelf life,
      (go|goes|gone|went) bad, fridge, refrigerat*`,
    decisive: `(go|goes|gone|went) off, (where|how) ~ (store|keep) (my|it|them|products),
      separated, once opened, (open|opened|unopened) (tube|bottle|jar|tub), place to (keep|store),
      (is|its|thats|are) (like |about |over |nearly )?(\\d+|a|two|three|few) (years?|months) old,
      (how long|does|do) ~ (keep(?! (my|it|you|skin))|stay good), has split, heat ruin`,
    pairs: [
      [PRODUCT_WORDS, '(go|goes|gone|went) off, how long ~ (keep|good for)'],
      [
        PRODUCT_WORDS,
        `still (good|ok|okay|fine|safe|usable|work),
          (smells?|looks?) (off|weird|funny|bad|different), turned (\\w+ )?(brown|orange|yellow),
          (hot|the|my) car, years? old (bottle|tube|jar|tub), old (bottle|tube|jar|tub),
          last (year|summer)s?, stor(e|ing|age), froze*`,
      ],
    ],
  },
  optional_products: {
    decisive: `toners?, (face|sheet|clay|mud|charcoal|led|peel off) masks?, essences?, gua sha,
      (jade|face|ice) rollers?, red light, (face|facial) (mist|oil|steamer|yoga)s?,
      (need|point of|what is|whats) (a )?serums?, a facial(?! hair), facials`,
    strong: `masks?, gadgets?, devices?, concealer, make ?up, mists?, microcurrent, primer,
      ampoules?, rose water, dermaplan*`,
    weak: 'serums?',
  },
  diet_lifestyle: {
    strong: `pillow ?cases?, eggs, eat* nuts, lifestyle`,
    decisive: `diet, dairy, whey, creatine, chocolate, (junk|fast|greasy|fried|spicy) foods?,
      supplements?, masturbat*, no ?fap, fapping, smok(e|ing), vap(e|ing), nicotine,
      drink* (\\w+ ){0,3}(water|tea|coffee|milk|alcohol|beer), foods? ~ (skin|acne), jerk* off,
      wank*, energy drinks?, gut health, cigarettes?, cigs, (silk|satin) pillow*,
      (change|wash) (my )?(pillow*|sheets), gluten, fasting, probiotics?, pollution,
      sleeping position,
      (collagen|zinc|biotin|omega|vitamin \\w+|fish oil) (pills?|tablets?|powders?|drinks?|gummies|
      capsules),
      tak(e|ing) (collagen|zinc|biotin)`,
    pairs: [
      [
        'beers?, pints?, hangovers?, hungover, nights? out, exams?, deadlines?, all nighters?, takeaways?, caffeine(?! (serum|cream|roller)), cheese',
        'skin, face, complexion, spots, acne, breakouts',
      ],
      [
        'sleep*, stress*, protein, shakes, sugar(?! (or \\w+ )?scrub), milk, eat*, foods?, booze, beer, drinking, coffee(?! scrub), weed, vitamins, soda, pizza, biotin, keto, vegan',
        `${ACNE_WORDS}, skin, complexion, face`,
      ],
    ],
    weak: 'sleep*, stress*, sugar, milk, eat*, foods?, alcohol, coffee, tea, collagen, zinc',
  },
  exercise_sweat: {
    decisive: `chlorine, saunas?, steam room, (before|after|post|pre) (and \\w+ )?(the |a |my |i )?(gym|work ?outs?|working out|exercis*|training|run|running|practice|swim*|sports?|lifting),
      (5|five) a side, surf(ing)? every, rugby, wrestling, jiu jitsu, boxing, crossfit, hot yoga,
      marathon`,
    pairs: [
      [
        'gym, work ?outs?, working out, exercis*, training, swim*, pool, sweat(ing|y)?, helmet, bjj, cycling',
        `${ACNE_WORDS}, skin, wash*, rins*, shower*`,
      ],
    ],
    strong: `helmet, sweating, hard hat, headband, chin ?strap, sweat, cardio, running, jogging,
      mats`,
    weak: 'gym, sweat*, work ?outs?, exercis*, swim*, pool, sports?',
  },
  home_remedies: {
    overriding: `(make|making) (my|your) own, (diy|home ?made) (\\w+ )?(masks?|scrubs?|toner)`,
    decisive: `tooth ?paste, lemon*, baking soda, bicarb*, (apple cider )?vinegar, acv, turmeric,
      (coconut|olive|castor) oil, tea tree, witch hazel, tallow, rice water,
      (home|natural|diy|kitchen|homemade) (remed*|masks?|cures?|treatments?|hacks?), sudocrem,
      rubbing alcohol, ice cubes?, egg whites?, hydrogen peroxide,
      (jojoba|rosehip|argan|almond|emu|hemp|neem) oil, salt water, urine, saliva, potato, banana,
      aspirin, sanitiser, natural alternatives?, aloe ~ (as|instead),
      listerine, mouthwash, manuka, (vicks|vapo ?rub), tea bags? on, cinnamon, epsom`,
    strong:
      'honey, aloe, garlic, oatmeal, yogh?urt, cucumber, ice, icing, diy, home ?made, remed*, rose ?water',
  },
} satisfies CueTable;
