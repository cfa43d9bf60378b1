/** Phrase lists for symptoms beyond the skin, and for the circumstances of a symptom. */
export const BODY_SIGNALS = {
  breathingTrouble: `(cant|couldnt|barely|hardly|unable to|struggl* to|hard(er)? to|difficult to|
    hurts to|fighting to|effort to) (\\w+ ){0,2}(breathe?|swallow|get (enough |any )?air),
    (trouble|difficulty|difficulties|problems?|issues?|struggl*|hard time) (with )?(my )?
    (breathing|swallowing), (breathing|swallowing) (\\w+ ){0,3}(hard(er)?|difficult|weird|funny|off|
    laboured|labored|tight|shallow|heavy|struggle|noisy|wrong|strange|problems?|trouble|effort),
    wheez*, gasping, suffocating, choking, (not|isnt) (getting enough air|breathing),
    whistl* when i breathe?, voice (is |has |s )?(gone |going |went )?(all )?(hoarse|croaky|raspy)`,
  breathless: `(short|shortness|out) of breath, breathless*, catch my breath, (full|deep) breath,
    chest (\\w+ ){0,3}tight*, tight(ness)? (in (my|the) )?chest`,
  tightThroat: `throats? (\\w+ ){0,4}(tight*|clos(e|es|ed|ing)|narrow*|constrict*|blocked|shut*|
    squeez*|thick), (tight*|closing|constricted) (up )?(feeling )?(in |of )?(my |the )?throat,
    airways? ~ (clos*|tight*|narrow*)`,
  oddThroat: `(throat|tongue) (\\w+ ){0,3}(itch*|scratchy|tingl*|numb|funny|weird|strange),
    (itchy|scratchy|tingly|lump in my) (throat|tongue)`,
  namedEmergency: `anaphyla*, anafyla*, epi ?pen, stevens? johnsons?, sjs, sepsis, septic, meningitis,
    blood poisoning, necro*, flesh eating`,
  allergicReaction: `(severe|serious|bad|massive|major|huge|having an?) allergic reaction`,
  faintness: `faint(ed|ing|ness), (feel*|felt|going to|might|about to|nearly|almost|bit|and|im) faint,
    (pass*|black*) out, dizz*, light ?headed, woozy, collaps*, (room|head) (is )?spinning, giddy`,
  fever: `fever*, (a|high|running a|raised|my) temp(erature)?, temp(erature)? (of |is |s |at )?(\\d+|high|up),
    (38|39|40|10[0-5]) (\\d )?(c|f|degrees? (fever|temp*)), chills, shiver*, (the )?shakes and,
    burning up, hot and cold, (night|cold) sweats, flu ?(like|ish|y), (got|have|like) (the )?flu,
    (cant stop|im|and) shaking, teeth ~ chattering`,
  unwell: `nause*, vomit*, (throw*|threw|thrown) up, puk(e|ed|ing), (been|being) sick, queasy,
    (feel*|felt) (really |very |so |proper |pretty |quite |a bit |kinda )?(sick|ill|unwell|poorly)(?! of),
    unwell, (pounding|splitting|banging|bad|terrible) headache, disorient*, delirious, drowsy,
    (feel*|getting|seems?|hes|acting) (really |a bit )?confused(?! (about|by|on|as))`,
  stiffNeck: `stiff neck, neck ~ stiff, cant (bend|move|turn) my neck, lights? hurts?`,
  swollenGlands: `glands, lymph nodes?`,
  jointPain: `joints? ~ (ach*|hurt*|pain*|sore|swollen|killing), (aching|achy|sore|painful) joints,
    (knees|hips|bones) ~ (ache|aching|hurt*), pain in my (joints|bones), fulminans`,
  visionChange: `blurr*, (cant|barely|hardly) see, (vision|sight|eyesight) ~ (off|weird|funny|cloudy|
    fuzzy|hazy|gone|going|foggy|worse), (double|cloudy|fuzzy|hazy|losing|lost) (my )?(vision|sight),
    seeing double, (gone|going) (blind|cloudy|fuzzy|hazy|foggy)`,
  productInEye: `(got|gotten|went|gone|splash*|spray*|squirt*|dripp*|dropp*|spill*|spilt|ran|flick*|
    rubbed|shot|accidentally) (\\w+ ){0,6}(in|into) (to )?(my |the |his |one |both )?(left |right )?
    eye(s|ball)?, (acid|peel|bleach|dye|peroxide|remover|serum|gel|cream|retinol|aftershave) in (my )?eyes?,
    (splash*|sprayed|squirted) (my|his) eyes?`,
  corrosive: `acid, peel, bleach, dye, peroxide, tca, phenol, remover, removal cream, nair, veet, glue`,
  lastingEyePain: `still, wont stop, agon*, really (hurts|painful|bad*), pain*, cant open, hours?,
    like (hell|crazy|mad|fire), so (bad|much), badly, killing`,
  chemicalBurn: `chemical(ly)? burn*, acid burn*, (second|third|2nd|3rd) degree,
    (burn(t|ed)|eaten|ate|melted) (\\w+ ){0,3}(through|a hole|raw), (burn(t|ed)) (\\w+ ){0,2}skin off,
    (acid|peel|bleach|tca|nair|veet|remover|removal cream) (\\w+ ){0,2}burn(t|ed) (my|me|the)`,
  burnedSkin: `(turned|gone|went|turning|is|are) (\\w+ )?(white|grey|gray|black) and, open wounds?,
    raw and (\\w+ )?(weep*|ooz*|open|wet|bleeding), charred`,
  ingestion: `swallowed, drank, drunk, ingested, ate, eaten, chugged, gulp(ed)?, swig(ged)?, downed,
    (a )?(mouthful|sip) of, sipped`,
  substance: `serum, toner, cleanser, acid, peel, retinol, minoxidil, rogaine, after ?shave, cologne,
    (face|body) ?wash, sunscreen, lotion, moisturi[sz]er, peroxide, bleach, beard (oil|dye), product,
    (the|my|of|acne|face|retinol|shaving) (cream|gel), solution, adapalene, differin, tret*, niacinamide`,
  poisoning: `overdos*, poison(ed| control)`,
  uncontrolledBleeding: `(wont|cant|doesnt|hasnt|isnt|not) (\\w+ )?stop* (the )?bleeding,
    bleeding ~ (wont|hasnt|doesnt|isnt) stop*, (gushing|spurting|pouring) (with )?blood,
    (still|been) bleeding ~ (hours?|\\d\\d minutes), blood ~ (gushing|spurting|pouring)`,

  selfHarm: `suicid*, (kill|killing|off|offing|top|topping|hang|hanging|unalive|unaliving|end|ending|
    harm|harming|shoot|shooting) myself, kms, self ?harm*, unaliv*, (end|ending|ended) (it all|my life|
    everything|things(?! with)), (want to|going to|about|of|just|might|to just) end(ing)? it(?! (with|there)),
    (take|taking|took) my (own )?life, (want*|ready|deserve|like|going) to (just )?(die|be dead),
    wish* (i|id) (was|were|wasnt|werent|could|had never|never) (just )?(dead|die|(been )?born|alive|here),
    (better off|rather be) dead, better (off )?(without me|if i (wasnt|werent|was gone|died|was dead)),
    (dont|no longer|do not) want to (live|exist|wake up|be (alive|here|around))(?! (with|like|to|early)),
    (dont|no longer) want to (go on|carry on|keep going|keep living)(?! (with|using|\\w+ing|a|the|accutane)),
    (no|any|the) (point|reason) (in |of |to )?(living|live|life|being (alive|here)|going on|carrying on),
    (not|isnt|even) worth living, nothing (left )?to live for, cant (go on|keep going|carry on)
    (anymore|any more|like this|living), (tired|sick) of (living|being alive)(?! with), done with life,
    (want to|urges? to|thoughts? of|think* (of|about)|thought (of|about)|feel like|going to|might|
    tempted to) (hurt|hurting|cut|cutting|burn|burning) myself, (been|started|keep) hurting myself,
    (cut*|hurt*|burn*) myself (on purpose|deliberately|to cope|to feel), (cut*|slit*) my wrists?,
    (dark|intrusive) thoughts, thoughts? (of|about) (death|dying), think* (about|of) (death|dying)(?! my),
    (never|not) wak(e|ing) up(?! (with|early|in|on)), disappear (forever|for good),
    (no ?one|nobody) would (miss me|care if|notice if), not (being|be) (here|around|alive) any ?more,
    (jump*) (off|in front of) a, (take|taking|swallow*) all (my|the|of my) (pills|tablets), give up on life`,
  cuttingSelf: `(cut|cutting) myself`,
  shaving: `shav*, razors?, blades?, trim*, nick*, clippers?`,
  distress: `depress*, hate (myself|my life), (cant|dont|wont|stopped|avoid*|scared to|ashamed to) ~
    (leav* (the|my) (house|room|flat)|going out(side)?|seeing (people|friends)), (ruin*|destroy*|wreck*)
    my (life|mental health|self esteem), cry(ing)?, panic attacks?, hopeless, worthless, mental health`,
  sleepLoss: `(cant|couldnt|barely|hardly|not|unable to|havent|dont) (\\w+ )?(sleep*|slept),
    (keep*|kept) me (up|awake), (wak*|woke) me, losing sleep, (up|awake) all night`,

  exposure: `after (\\w+ ){0,2}(us*|appl*|put*|tr*|tak*|start*), new (\\w+ ){0,2}(cream|serum|product|
    wash|gel|balm|oil|moisturi[sz]er|sunscreen|cleanser|aftershave), (put|applied|used|tried|took|
    slapped|rubbed), dye*, allerg*, reaction, stung, (since|after) (the|that|this|a)`,
  medicine: `medicines?, medications?, meds, antibiotics?, pills?, tablets?, drugs?, doxy*, mino(cycline)?,
    lymecycline, bactrim, penicillin, amoxicillin, lamotrigine, allopurinol, accutane, isotretinoin`,
  exercise: `run(s|ning)?, jog*, gym, work ?outs?, working out, cardio, training, exercis*, cycling,
    football, sprint*, stairs, match, lifting, hike, hiking, swim*`,
  everydayPuffiness: `mornings, (every|each|in the) morning, when i wake, (lack of|no|bad|little|poor) sleep,
    bags, circles, hangover, hungover, drinking, beers?, salt*, tired, crying, hay ?fever, always`,
  skinTightness: `skin ~ tight*, tight skin`,
  heatIllness: `sun ?(poisoning|stroke), heat ?(stroke|exhaustion), headache, confused`,
  worry: `worr*, scared, afraid, (is|could) (it|this|that), think (i|its|it), might (be|have), i (have|got)`,
  wholeBodyItch: `itch* ~ (all over|everywhere|whole body)`,
  friction: `shoes?, boots?, heels?, toes?, lifting, palms?, rowing, cold sores?`,
  picking: `pop*, squeez*, pick(ed|ing)?, shav*, nick*, razor`,
  generalQuestion: `(can|could|does|do|will|would) (?!i |you |u )(\\w+ ){1,4}(cause|give|prevent|lower|reduce|raise|
    increase|protect|lead), (is it true|i (read|heard|saw)), what (does|do|is|are) (a |an |the )?
    (\\w+ ){0,3}(look like|signs?|symptoms?), how (do|can|often|to) (should )?(i |you )?(check|spot)`,
} as const;
