export const ACNE_EXAMPLES = {
  acne_scars: `
    my cheeks have dents left from teenage spots | can pitted skin ever be smooth again
    is laser worth it for scarring | little holes in my face where pimples were
    what flattens old pock marks | will these craters fill in over time
    does microneedling fix rolling scars | acne wrecked my skin years ago and it is still indented
    anything for rolling scars that isnt a clinic | old acne left my skin uneven and dimpled
    does scar cream do anything | how do i stop spots from scarring
    are chemical peels good for indents
    left with these divots on my temples from when i was 17, anything?
    do the indents from acne ever fill back in | face is clear at last but looks like the moon
    is tca cross or subcision better | do scars soften as you get older
    can anything at home help dents | raised bump left where a cyst was
    does bio oil work on old scars | how much does scar treatment cost
    is there any hope for boxcar scars without spending thousands
    will the little dents from old zits ever fill in | boxcar vs ice pick, whats the difference
    cheeks look like the surface of the moon from my teenage years, anything for that
    thinking of paying for microneedling, how many sessions do ppl need
    skin cleared up but the texture it left behind is bumming me out, little hollows all over
    anyone had luck with fraxel for their cheeks | do silicone sheets help facial scars
    what can be done at home about shallow dips in the skin`,
  acne_treatment: `
    i keep getting pimples on my chin | what actually works on breakouts
    why am i still breaking out at 28 | big date tomorrow and a spot just appeared
    my forehead is covered in whiteheads | can dirty pillowcases cause pimples
    jawline spots that keep coming | does testosterone make you break out
    best thing to put on a red pimple | how do i get clear skin | my hair gel seems to give me spots
    is acne genetic | teenage brother has bad skin, what should he use
    been breaking out nonstop lately | what kills a pimple fast | moderate acne, what is the plan
    spots around my mouth all of a sudden | does sun clear up acne
    could my phone be causing cheek spots | is it fungal acne | mask gives me spots
    will i ever grow out of this | nothing i buy clears my face | under the skin pimple on my chin
    why do i get zits in the same place | 23 and my chin is a warzone every week, what do i buy
    why do i only break out on one cheek | whats the fastest way to kill a zit before a wedding
    tried cerave and neutrogena and still get spots, whats next
    is there anything that stops zits before they start | why does my acne flare up randomly
    acne on my cheeks only, nowhere else. whats up with that | any cheap stuff that clears pimples
    does touching your face really cause spots | what gets rid of pimples for good
    i wash twice a day and still get spots, why | pimples only between my eyebrows
    constant spots on my temples | is acne caused by being dirty | what is the best otc acne product
    is face mapping real | how do i bring down a red spot before a party
    is sulfur any good for zits | spots started out of nowhere at 35 | what causes whiteheads
    will it come back if i stop treating it | acne behind my ears and on my neck
    does the sea clear up spots | anything that works on those deep red ones on the chin
    is acne contagious lol | whats the best thing at boots for zits
    jawline keeps flaring up every couple weeks. ideas? | forehead wont stop breaking out, 24m
    is acne contagious, gf has it
    I'm 41 and never had a pimple in school. Now suddenly I get 3 or 4 a week. What gives?
    hair wax giving me spots on the forehead? | shoot me now, another pimple
    i want to end my breakouts for good | how do i make this spot disappear forever
    acne took a week to heal, is that normal | why does it always come up in the exact same area
    my face is a pizza, help | temples and hairline are always spotty | what actually causes zits
    does touching your face really give you pimples | i wash constantly and still get spots
    is sulfur any good on spots | acne since going on testosterone`,
  blackheads_pores: `
    black dots all over my nose | my pores look huge up close | do nose strips work
    how to unclog my nose | white gunk comes out when i press my nose | can you shrink large pores
    does steam open pores | clogged skin on my chin and nose | nose is full of little plugs
    are those filaments or blackheads | is a pore vacuum safe | blackheads in my ears
    enlarged pores on my cheeks | how do i deep clean pores | nose looks dotted like a strawberry
    nose looks like a strawberry
    those black specks on my nose come back right after i squeeze them
    whats the white stuff that comes out of my nose when i squeeze
    is it possible to permanently get rid of blackheads | are those biore strips bad for u
    safest way to extract blackheads | how do i get the gunk out of my nose
    why do my pores fill up again so fast | are big pores permanent
    does oil cleansing pull out plugs | blackheads on my chin and forehead wont budge
    get rid of blackheads without scarring | tiny holes visible all over my cheeks
    why is my nose always full of those little dots
    huge pores either side of my nose, can see them from a metre away
    squeeze my nose and white stringy stuff comes out, back next day | black dots inside my ears??
    does cold water close pores | do those biore strips work | my pores are massive, its tragic
    dying to get rid of these blackheads | nose has tiny holes filled with gunk
    how to deep clean my nose | skin looks like orange peel up close round the nose
    are comedone extractors safe | oil cleansing for grits, real? | chin full of little plugs`,
  body_acne: `
    spots all over my back | pimples on my shoulders from my rucksack
    embarrassed to take my shirt off because of breakouts | which body wash clears bacne
    i get pimples on my bum | breaking out on my chest and upper arms
    how do i reach my back to treat spots | backne will not shift
    spots on my upper back from lifting | little red bumps on my chest
    does conditioner cause back spots | folliculitis on my thighs
    what spray works for back breakouts
    shoulders and upper back are a mess of spots, i lift 5x a week
    got pimples on my arse, embarrassing | how to deal with back spots before a beach trip
    how do i clear up my back | spots between my shoulder blades | blackheads on my chest and back
    is head and shoulders good for back spots | chestne help | breakouts on my arms and torso
    could my detergent be causing body spots | sitting all day gives me spots on my backside
    girlfriend pointed out spots on my back, never knew. what do
    pimples on my butt from sitting all day | whats a good body wash for breakouts
    how do i reach my own back to put the acne stuff on | backpack gives me zits where the straps go
    too embarrassed to take my shirt off because of my back | chest gets spotty under tight gym tops
    my upper back looks like a dot to dot | spots between my pecs | red bumps on my bum cheeks
    what soap for a spotty back | does conditioner running down cause shoulder pimples
    traps and delts breaking out`,
  pimple_popping: `
    is it ok to squeeze a whitehead | i popped a spot and now it looks worse
    do those pimple stickers work | i cant stop picking at my face | how do i drain a pimple safely
    spot with a white head on it, leave it or not | sore bump under the skin with no head yet
    right way to pop one | squeezed it and made a mess | should i use a needle on it
    are hydrocolloid patches legit | how do i heal a picked spot quickly | is an extractor tool ok
    i keep messing with my spots in the mirror
    massive whitehead on my nose, can i just get it with a needle | do mighty patches work
    why is popping so bad | i cant resist popping them, how bad is it really
    is there ever a right time to squeeze | it popped by itself, now what
    how to bring a spot to a head | scab where i picked, how to heal it
    blind pimple, do i leave it | what do i put on after popping | how long do you wear a spot patch
    why does popping feel so good and how do i stop
    just popped a massive one and its weeping a bit, aftercare?
    cant stop picking at my face when im working | how to flatten a zit by tomorrow
    whats the safe way to pop one | do hydrocolloid stickers work
    blind pimple on my nose wont come to a head | squeezed a spot and now its an angry red mess
    how do i prevent infection after popping a spot
    theres a ripe one on my chin, can i just get it out
    i mess with my skin in the mirror for an hour | can i stick a pin in it
    dug at a spot and made a crater, how to heal it quick | it burst by itself, now what`,
  purging: `
    started a new treatment and im breaking out more
    is it meant to get worse before it gets better
    two weeks into the routine and more spots than ever | how do i tell a purge from a breakout
    my skin was better before i began all this | how long does the initial flare last
    new product brought up loads of pimples, do i quit
    week three and it is the worst it has ever been | is this the ugly phase
    more whiteheads since i began retinol | can a moisturiser make you purge
    should i push through the breakouts | why has my skin got worse since i started looking after it
    adapalene is giving me more spots | week 3 of differin and i look worse than before
    is purging real or a myth | new serum, new spots, coincidence
    how long before the breakout phase ends | is this a reaction or just adjusting
    things went downhill after i started treating it | does niacinamide make you purge
    spots in places i never had them since the new product
    is it normal to get more pimples the first couple weeks | how long is the ugly phase on tret
    new serum and suddenly loads of tiny spots | is breaking out a sign its working
    how long do i put up with the initial flare | skin got angrier after starting acids, normal
    everything is coming to the surface since i began`,
  prescription_treatment: `
    should i go on accutane | my doctor gave me tablets for my skin | is it time to see a specialist
    what can a gp prescribe for spots | side effects of isotretinoin
    how long do i stay on doxycycline | what should i ask the dermatologist
    can i use steroid cream on my face | is it worth paying to see someone
    what happens at a skin clinic | can i drink on accutane | acne came back after antibiotics
    do i need a referral | are online prescriptions legit | what is clindamycin gel
    doctor put me on pills, what do i use alongside | how do i ask for something stronger
    doc wants to put me on roaccutane, nervous | is it worth paying to see someone about my skin
    what does a dermatologist actually do for acne | hows life on accutane
    got prescribed lymecycline, what should i know | what is accutane really like
    low dose isotretinoin, any good | when is it bad enough for a doctor
    does a gp know enough about skin | how do i handle dryness on roaccutane
    can i lift weights on accutane | are there pills for acne | is a cortisone shot worth it
    stopped my tablets and it all came back | what will they prescribe first
    gp gave me duac, how do i use it | how do i know if i need accutane
    will acne come back after roaccutane | how do i get tret prescribed
    are online dermatology services legit | gp gave me lymecycline, how long do people stay on it
    when is it worth seeing a derm | is it true accutane can cause depression
    what will the gp give me for acne | how long is the wait for accutane to work
    do i need blood tests for isotretinoin | doxy upsets my stomach
    are cortisone shots for pimples safe | is winlevi ok for men | esthetician or dermatologist`,
};
