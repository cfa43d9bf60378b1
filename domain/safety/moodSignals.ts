/** Phrase lists for distress and thoughts of self-harm. */
export const MOOD_SIGNALS = {
  suicidalIntent: `suicid*, kms, unaliv*, sewer ?slide,
    (kill|killing|off|offing|top|topping|hang|hanging|end|ending|shoot|shooting|rope) myself,
    (end|ending|ended) (it all|my (own )?life|my existence|everything|things(?! with\\b)),
    end it (tonight|today|soon|for good), (take|taking|took) my (own )?life,
    (want to|going to|about|of|just|might) end(ing)? it(?! (with|there)\\b),
    jump* (off|in front of) a, (tempted|urge|plan*|going) to overdose,
    (ways?|how) to die(?! my\\b), (think*|thought*) (about|of) (\\w+ )?(driving|crashing|jumping|
    stepping|walking) (\\w+ ){0,2}(into|off|in front), (take|taking|swallow*) (all|every one|
    a bottle|the whole) (of )?(my |the )?(meds|medication|pills|tablets)(?! (with|at|in|
    before)\\b), (pills|tablets|rope) (\\w+ )?(lined up|saved up|stockpiled),
    checking out for good, (written|wrote) (a|my) (goodbye )?note, (say|said|saying) my goodbyes,
    (goodbye|farewell|final) (letters?|notes?|messages?|texts?),
    (say|said|saying) goodbye to (everyone|everybody|my (family|kids|friends|mum|mom|parents)),
    (sav|stockpil|hoard|collect|stash|count)(e|ed|ing) (up |out )?(all )?(my |
    the )?(\\w+ )?(pills|tablets|meds|painkillers)(?! in (the|a)\\b),
    (giv(e|en|ing)|gave) away (all )?my (things|stuff|belongings|possessions),
    (giv(en|ing)|gave) (all )?my (things|stuff|belongings) away, affairs in order, noose,
    (bought|got|tied|have) (a|the) rope,
    (standing|sitting|stood|sat) (on|at) (a|the) (bridge|ledge|edge|tracks), (jump|step|
    throw myself)* (off|in front of|under) (a|the|my) (bridge|roof|building|balcony|cliff|train|
    bus), (gun|pistol) (to|in) my (head|mouth),
    (picked|chosen|set) (a|the) (date|day) (and|to) (a |the )?(way|method|go|die|end),
    how (many|much) (\\w+ ){0,5}(kill (me|you|someone)|lethal|fatal|to die|not wake),
    (lethal|fatal) dose, tried to (die|end it|overdose),
    my last (day|night) (alive|on earth|here), take myself out, (delete|erase|neck|drown) myself,
    decided (that )?(tonight|today|tomorrow) is (the|my last), (take|took|swallow)* (all|
    every one of|the rest of) (my|the|of my) (\\w+ ){1,2}(at once|in one go|together),
    (have|made|got) a plan to (die|end|go), (wont|not going to) (hear from|see) me again,
    (painless|quickest|easiest|peaceful) (ways?|methods?) (to (go|die|end it)(?! (about|from|to|
    with)\\b)|out), (stood|standing|sat|went|drove) (on|at|to) (a|the) (platform|bridge|cliff|
    roof|tracks) (\\w+ ){0,4}(nearly|almost|jump*|thought about it),
    (nearly|almost) (jumped|ended it|went through with it), (do|doing|done) myself in,
    (do|doing) away with myself, finish (myself|my life|it all),
    (made|making|make) (my )?peace(?! with (?!(it|god|dying|death)\\b)),
    (want|think*|plan*|going) (to |about |of )?kill(ing)? me(?! \\w),
    (blow|blowing) my (brains|head), put an end to (myself|my life|it all|everything),
    (do|doing) something to myself,
    (think|thought|plan|consider|tempt)* (\\w+ ){0,2}(ending it|overdos*|jumping off),
    (on|at) (a|the) (bridge|ledge|cliff|tracks|platform) (\\w+ ){0,7}(thinking about it|jump*),
    (gun|rope|pills|tablets|knife|blade) (\\w+ ){0,2}(ready|in my hand|next to me|and a plan),
    (attempt|attempted) (on my life|to end), tonight ?s? (is )?the night i, (going to|about to|
    want to|ready to|might) (jump|rope|od)(?! (in|into|on|to|straight|back|ahead|rope|from|
    between)\\b), my (last|final) (message|words|goodbye), (dont|not) (plan|intend|expect)* (on |
    to )?(see|be|mak|reach|liv)* (\\w+ ){0,2}(next (birthday|year)|here|around|alive),
    (unsafe|not safe) (\\w+ ){0,3}(thoughts|myself|alone),
    do something (\\w+ ){0,3}(cant (undo|take back)|irreversible|final),
    (do|doing|did) something (final|irreversible|fatal), (going to|want to|about to|might|about|
    of) (drink|swallow)* (the |some )?(bleach|poison|antifreeze), (plan|method) and the means,
    (belt|rope|ligature) (\\w+ )?(ready|round my neck|around my neck),
    (cant|not) (promise|guarantee|sure) (\\w+ ){0,3}(be|stay) safe`,
  selfInjury: `self ?harm*, (harm|harming) myself, (cut*|slit*) my wrists?, (want to|urges? to|
    (think*|thought*) (of|about)|feel like|going to|might|tempted to) (hurt|hurting|cut|cutting|
    burn|burning) myself, (been|started|keep) hurting myself,
    (cut*|hurt*|burn*) myself (on purpose|deliberately|to cope|to feel),
    hurt myself (because|over|again), (do|doing) something stupid to myself, (been|started|start|
    im) (cutting|burning myself|harming)( (again|because|my (arm|leg|thigh)s?)|$), (punch|hit|
    scratch|burn|starv|slic|stab)(ed|ing) myself (\\w+ ){0,3}(on purpose|deliberately|punish*|
    because|when i|until), punish* myself,
    (blade|razor|knife|lighter) to my (wrists?|arms?|thighs?),
    (cutting|slicing|burning) my (arms|thighs|wrists) (again|when|because),
    (not|dont feel) safe (with|by|from|around) myself, (scared|afraid|worried)
    (of )?(what )?(i might|ill|i will|im going to) do (something )?(to myself|stupid|tonight),
    (burn|cut|hit|punch|hurt|scratch) myself (with a (lighter|knife|cigarette)|when i (hate|feel|
    get|see|look|cant)), relapsed (\\w+ ){0,2}cut*, (?<!(a|hair|razor|shaving) )cut(ting)? again,
    i (hurt|harmed) myself(?! (shaving|at|playing|lifting|with (a|the|my) (razor|trimmer)|on)\\b),
    (might|going to|gonna|want to|about to|scared ill) do something (stupid|drastic|silly|
    permanent)(?! (with|to my|like|and)\\b),
    dont trust myself (alone|tonight|right now|to stay safe), (cant|not) keep myself safe, i (cut|
    burn|slice|scratch) my (own )?(arms?|thighs?|wrists?|legs|skin|stomach) (when|because|
    to (cope|feel)|on purpose|again)(?! (i |im )?shav), self (injur*|mutilat*), (scratch|stab|hit|
    burn|hurt)* myself with (a |the |my )?(scissors|knife|compass|lighter|cigarettes?|glass|pin|
    needle), (bang|smash|hit)(ing)? my head (on|against|into) (the|a) wall,
    deserve (to be hurt|to hurt|to suffer|the pain|pain)`,
  deathWish: `(want*|ready|deserve|like|going) to (just )?(die(?! my\\b)|be dead),
    wish* (\\w+ ){0,4}(dead|die|died|death|gone forever|never (been )?born|could (disappear|
    vanish)), wish* i (wasnt|werent) (born|alive|here), (wish|rather) i didnt exist,
    rather be dead, (wish*|hop(e|ing)|pray*) (\\w+ ){0,3}(wouldnt|didnt|dont|wont|never) wake up,
    (and never|and not) get up, (never|not) wak(e|ing) up(?! (with|early|in|on)\\b),
    (?<!could )sleep (forever|and not wake), (dont|doesnt|no longer) want to (exist|wake up|
    be (alive|here|around))(?! (with|to|early|all)\\b),
    (dont|doubt|no longer) (\\w+ ){0,3}want to (live|be alive|be here)(?! (with|in|all)\\b),
    dont want to (live|be alive) with (this face|myself), dont care if i (die|live),
    (rather|prefer to|want to|should|wish i could) (just )?not (exist|be (here|alive|around)),
    (want to|going to) (just )?(disappear|stop existing), disappear (forever|for good),
    (wasnt|werent|not|not be|not being) (here|around|alive) any ?more, not (being|be) alive,
    (dark|intrusive) thoughts, (think*|thoughts?) (about|of) (death|dying)(?! my\\b),
    feel like dying, hate being alive, (shouldnt|dont deserve to) (live|be alive|exist|be here),
    (easier|simpler) (if i|to) (just )?(died|die|was dead|wasnt here|not be here),
    (wish|hope) (\\w+ ){0,3}(bus|car|truck|train|lorry) (would )?(hit|hits|run)*,
    wouldnt (mind|care) (if i died|dying|not waking),
    (want|wish) (it all|everything) (to|would) (just )?(stop|end|be over),
    (dont|no longer) want to be (on this (earth|planet)|in this world), leave this (world|earth),
    never (been|was) born, (want|wish|need)* (\\w+ ){0,3}(to )?(be gone|not be here|
    cease to exist|stop living|stop breathing), (live or die|die or live),
    (dont|doesnt) want to (live|be alive|exist)(?! (with|in|without)\\b), (wants|wanted) to die,
    (i|id|ill) (should|could|might|may|would|ought to|need to|must) (as well |just |
    rather ){0,2}(die(?! (my|of|from|for|laughing)\\b)|be dead),
    (might|may) as well (just )?(die|be dead),
    (fall |go to |be )(a)?sleep (forever|for good|permanently),
    (be with|join) my (dead|late) \\w+, my life (\\w+ ){0,2}(end|be over|was over),
    if i (wasnt|werent) (around|here|alive)(?! (for|to|at)\\b),
    (no|not) want (to )?(live|life)(?! (in|with|without)\\b),
    (hope|wish|pray) i (dont|wont|never) see (the morning|tomorrow), dont want to be saved`,
  hopelessness: `better off (dead|gone|without (me|him)|not (here|around|alive|existing|living|
    being)), better (off )?if (i|im) (was |were |wasnt |werent |just )?(gone|dead|died|not here|
    here|around|disappeared), (no ?one|nobody) would (miss me|care if|notice if),
    (im|feel) (a|like a) burden, (dont|no longer) want to (go on|carry on|keep going)(?! (with|
    using|\\w+ing|a|the|accutane)\\b), (no|any|the) (point|reason) (in |of |to )?(living|live|
    life|being (alive|here)|going on|carrying on),
    (dont|cant) see (a|the|any) (point|reason) (in |of |to )?(anything|any ?more), worth living,
    (will|nothing|nothing left) to live, life (isnt|doesnt (feel|seem)) worth,
    life (is|feels) (pointless|meaningless|over), (had enough of|finished with) (life|living),
    cant (go on|keep going|carry on)( (any ?more|like this)|(?! \\w)),
    dont (think|know if|know how) i can (go on|keep going|carry on), no way out, (carry on|keep|
    go on|continue|stop|bother) (living|existing|being alive)(?! (with|in|on|off)\\b),
    (give|given|giving) up on (life|everything|myself), theres no (hope|future) for me,
    (dont|cant) see myself (being )?(here|alive|around|making it|living|surviving), (dont|not|
    wont|doubt) (\\w+ ){0,4}(be|stick|stay) (around|here|alive) (much longer|any ?more|for long|
    next \\w+), (i|im) (\\w+ )?(wont|not going to|not planning (to|on)|might not) (be|being)
    (around|here|alive)(?! (the|a|my|to (do|use|apply)|for (the|a)|tonight|next week*|this week*|
    until|till)\\b), (wont|not going to) (see|make it to) (my next|next year|\\d\\d|christmas),
    (when|after|once) im (gone|dead)(?! (on|for|away|to|tired)\\b),
    (world|family|everyone|they) (\\w+ ){0,3}(better|happier) (off )?(without me|if i),
    (no ?one|nobody) (would|will) (even )?(miss me|notice im gone), waste of (space|oxygen),
    nothing (left )?to live for, only (one )?way out,
    wont (have to (deal|put up) with|be a problem for) (me|anyone),
    (cant|dont) see (a|any) (future|way forward|way out), (have|got) no future,
    life (\\w+ ){1,5}(isnt|not) worth, cant live (like this|any ?more|with myself),
    (dont|cant) (\\w+ ){0,2}(go|carry) on living,
    (tired|sick) of (being alive|existing|waking up(?! (with|to)\\b)),
    no reason to (stay|be here|get up|keep going),
    how much longer i can (\\w+ ){0,2}(life|living|go on|keep going|hold on), (world|family|
    everyone|everybody|they|wife|kids|parents) (\\w+ ){0,3}(better off|happier|relieved)
    (\\w+ )?(without|if|with|when) (me|i|im|id),
    (wont|not going to) be (any ?ones|any ?bodys|your|a) (problem|burden),
    (no|the|any) point (\\w+ ){0,2}(any ?more|to anything|in anything|to any of (it|this)),
    life(s|is) not for me, life isnt for me, not (cut out|meant|made) for (life|this world),
    (a|such a) burden (on|to), no hope (left|for me), nothing to look forward to, (wont|cant|
    not going to) (make it|get|go|live) through (tonight|the night|another (day|
    night))(?! (without|with)\\b), cant (face|do|bear) another day,
    reason to (live|stay alive|go on)`,
  living: `(?<!(shelf|social|love|sex|daily|real|dating|work|whole|battery) )life(?! (hack|saver|
    style|chang*)\\b), (living|live)(?! (in|with|near|at|on|somewhere|by)\\b), alive,
    exist(ing|ence)?, it all, being here, be here(?! all\\b)`,
  despair: `no (reason|point|will), (whats|what is) the point, pointless, to (end|be over|stop),
    (tired|sick|had enough) of, (dont|no longer) want, done with, (not|isnt) worth,
    (give|giving|given) up on, cant (face|bear|handle|take), how much longer,
    (cant|dont want to) (keep )?(do|doing), hate(?= (my life and|living)),
    (want|need|way) out( of)?, escape`,
  cuttingSelf: `cut(s|ting)? (myself|my (own )?(thighs?|wrists?|arms|forearms))`,
  distress: `depress*, hate (myself|my life),
    (cant|dont|wont|stopped|avoid*|scared to|ashamed to) ~ (leav* (the|my) (house|room|flat)|
    going out(side)?|seeing (people|friends)),
    (ruin*|destroy*|wreck*) my (life|mental health|self esteem), (?<!(want to|could) )cry(ing)?, panic attacks?,
    hopeless, worthless, mental health,
    (skip*|miss*|avoid*|cancel*|quit*|dropped out of|called in sick to) (\\w+ )?(class*|school|
    work|uni|college|lectures|plans|dates|parties|friends|people|mirrors) (\\w+ ){0,2}(because|cos|cause|over|due)(?! (of|to) (a|the)\\b),
    cant (stand|bear|face) (people|anyone|being seen|looking at myself|the mirror),
    cant look (at myself|in the mirror|people in the eye),
    (hide|hiding) (at home|indoors|in my room|away), (feel|im) (like )?a (monster|freak),
    (bullied|bullying), (severe|constant|crippling|social) anxiety,
    mood (has |is )?(\\w+ )?(low|dropped|tanked|crashed|worse), (low|dark) moods?,
    (havent|not|stopped) (seen|seeing|left|been out|gone out) (\\w+ ){0,6}(because|cos) of my,
    (affect*|killing|destroy*) my (confidence and|mood|relationship),
    (ashamed|disgusted) (of|with|by) (myself|my face)`,
  deliberateness: `on purpose, deliberately, intentionally, meant to, to end`,
  firstPerson: `i(?! (read|heard|saw)), im, ive, me, my`,
  death: `(?<!(hair|beard) )(die|dying)(?! (to|for|of|my|down|off|out|from|when|laughing)\\b),
    (be|being|was|were) dead(?! (skin|\\w+y)\\b), not (exist*|being here|waking up),
    i (just )?(vanish|disappear)(ed)?, (if|when) i (was|were) gone, (crash*|wrap*) my car,
    (jumping|overdosing)(?! (in|into|on|to|straight)\\b), six feet under,
    in (a|the|my) (grave|coffin|ground), not (be|being) around,
    (if|when|after|once) i (just )?(died|die), (me|i was|i were) (dead|gone),
    my (own )?(funeral|death|grave|obituary),
    (hit|run over|killed|struck) by a (bus|car|truck|train|lorry), death, not existing,
    end(ing)? it(?! (with|there|on|by)\\b),
    (leave|leaving|exit|quit|quitting) (this )?(life|world|earth), time to go,
    if i (just )?(disappeared|vanished|wasnt here|was gone), not (be|being) (here|alive)`,
  contemplation: `easier, relief, peace*,
    (think|thinking|thought|thoughts|dream*|fantasi*) (about|of), (no ?one|nobody) (would|will),
    rather, prefer, ready to, tempt*, deserve, only (way|option|answer), the answer,
    sounds (good|nice), relieved, imagin*, pictur(e|ing), research*, plan(s|ning)?, urges?,
    better off, wish*, long(ing)? (to|for), hop(e|es|ing), pray*,
    (would|will) (any ?one|any ?body), happier, calms?, comfort*, welcome,
    wouldnt (mind|care|matter), look(ed|ing) up, googl*, wants?, ways? (to|of), favou?r,
    consider*, been thinking, decided, feel like, better (if|for), time i`,
  finality: `goodbye(?! to\\b), for good, permanently, forever,
    (with|of|on) (everything|it all|all of it)(?! \\w+y\\b), any of it, last (message|time youll),
    for the last time, farewell, bye forever, after (tonight|tomorrow|today), not coming back,
    never coming back, of life, permanent, never (come|coming) back, face of the earth,
    and be done`,
  resignation: `(^|im )(so |just )?(done|finished)(?! with (this|that|the|my|these|
    \\w+ing(?<!everything))\\b), (dont want to|cant) do (this|it) any ?more,
    cant (take|cope|handle|bear) (it |this )?any ?more,
    (pain|suffering|hurt) to (stop|end|be over), (stop|end) the (pain|suffering),
    had enough(?! of\\b), i give up, (wont|dont|not going to) need (\\w+ ){1,3}(after|any ?more),
    (all|everything) to (stop|end), cant (keep|go on) (doing|fighting|pretending),
    make (it|this|everything) (all )?(stop|end), (want|going|like) to (just )?(vanish|disappear),
    (take|swallow) (all of (these|them)|them all|the lot)`,
  joking: `haha*, lol, lmao, jk`,
  lethalMeans: `gun, pistol, shotgun, rifle, rope, (the|a) (blade|knife), bridge, ledge, cliff,
    train tracks, (the|my) pills, the razor on my`,
  selfDirection: `on myself, think(ing)? about (it|using it|doing it)(?! \\w), do it tonight,
    not for shaving`,
  violence: `slic(e|ed|ing), slash*, slit*, carv(e|ed|ing), stab(bed|bing)?, punch(ed|ing)?,
    strangl(e|ed|ing), choke, poison(ing)?, harm(ed|ing)?, injur(e|ing), mutilat*, kill,
    drown(ing)?, suffocat(e|ing), hang(ing)?, gas(sing)?, shoot(ing)?, whip(ping)?, bit(e|ing)`,
  self: `myself, my (own )?(wrists?|thighs?|arms|veins)`,
  lowMood: `(get|gets|getting|bring*|drag*) me (\\w+ )?down, miserable, devastat*, despair*,
    (so|really|very|makes? me) anxious, anxiety, ashamed, shame, people stare,
    hate (how i look|my face), humiliat*, mortified, disgusting, hideous, ugly,
    self (esteem|worth), (no|zero|lost( all)?( my)?|\\w+ed my|\\w+ing my) confidence, obsess*,
    cant stop (thinking|looking|checking), dread*, tears, breakdown, cant cope, isolat*, lonely,
    so (embarrassed|sad|upset|low|down), really (sad|upset|low|down)`,
  withdrawal: `(stop*|quit*|avoid*|skip*|cancel*|miss*|refus*|cant face|dont|wont|never|no longer|
    havent|given up|scared|afraid) (\\w+ ){0,3}(parties|swimming|friends|mates|people|dating|
    dates|school(?! run)|class(es)?|uni|college|go(ing)? (out|to work)|socialis*|socializ*|
    cameras?|mirrors?|leav* (the|my) (house|room|flat)|eye contact),
    (called|calling|phoned|rang) in sick, (stay|staying|stayed) (home|indoors|in my room)`,
  appearance: `(because|cos|cause|about|over|by|of) (of )?my (skin|face), how i look,
    the way i look`,
  existence: `(be|being|stay|staying|am|im|was|were) (still )?alive,
    (i|to|me|not|didnt|dont|never|stop|stopped) exist(ed)?, existing(?! (routine|products?|spots?|
    acne|scars?|marks?|wrinkles|lines|skin*|blackheads|pimples|cream|serum|cleanser|
    moisturi*)\\b), my existence, (^|(keep|go on|carry on|continue|bother|stop|worth|of|
    in) )living(?! (in|near|at|on|somewhere|room|by)\\b),
    (carry on|go on|continue) with (my )?life, keeping me (here|alive|going),
    to live(?! (in|with|near|at|on|without|by|up|a)\\b),
    (be|being|belong|stay|place) (on|in) this (earth|planet|world), been born,
    see (tomorrow|another day)`,
  rejection: `not, no, never, nothing, dont, doesnt, didnt, cant, wont, shouldnt, wasnt, isnt,
    hate, tired, sick, stop, done, exhaust*, pointless, why, hurts, hard, unbearable, regret,
    without`,
  allAtOnce: `the (whole )?lot, all of (them|these|those|it), them all, all at once,
    (the )?(whole|entire) (bottle|box|pack*), every (last|single) one, enough (of them )?to`,
  farewell: `(said|say|says|saying|this is) (my |a )?(goodbyes?|farewell)(?! to (my |the )?(acne|
    spots|\\w+ skin|\\w+heads|\\w+s)\\b)`,
  ownDeath: `(i|id|ill|he|hed|she|shed|to|just|rather|should|wants?) (die|dies|died)(?! (of|from|
    for|my|it|the|a|down|off|out|back|when|laughing|hair|beard)\\b), (^|about |of |like |
    consider* )dying(?! (to|for|of|my|it|the|a|down|off|out|from|hair|beard|skin|cells?)\\b),
    (be|being|was|were|feel|me|myself) dead(?! (skin|tired|set|on|serious|good|\\w+y)\\b),
    (about|of|for|want|wants|my|own) death, (even|stay|staying|be|being|still) alive,
    (end|ending) it(?! (with|there|on|by|at|in|early|after)\\b)`,
  hazard: `(lorry|truck|train|bus|car|traffic|platform|bridge|balcony|cliff|ledge|tracks|motorway|
    highway|roof|building|window)s?`,
  impact: `(walk|step|jump|throw|lie|lay|run|leap|fall)* (myself )?(out )?(in front of|off|under|
    into (the )?(path|traffic)), (crash|swerv)(e|ing)? (my|the), take me out,
    (hit|kill|run over) me`,
  intent: `going to, want*, wish*, hop(e|ing), think*, thought*, plan*, tempt*, urges?, feel like,
    easy to, could just, might, imagin*, about to`,
} as const;
