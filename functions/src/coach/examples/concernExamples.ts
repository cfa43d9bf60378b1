export const CONCERN_EXAMPLES = {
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
    is there any hope for boxcar scars without spending thousands`,
  acne_treatment: `
    i keep getting pimples on my chin | what actually works on breakouts
    why am i still breaking out at 28 | big date tomorrow and a spot just appeared
    my forehead is covered in whiteheads | can dirty pillowcases cause pimples
    jawline spots that keep coming | does testosterone make you break out
    best thing to put on a red pimple | how do i get clear skin
    my hair gel seems to give me spots | is acne genetic
    teenage brother has bad skin, what should he use | been breaking out nonstop lately
    what kills a pimple fast | moderate acne, what is the plan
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
    constant spots on my temples | is acne caused by being dirty
    what is the best otc acne product | is face mapping real
    how do i bring down a red spot before a party | is sulfur any good for zits
    spots started out of nowhere at 35 | what causes whiteheads
    will it come back if i stop treating it | acne behind my ears and on my neck
    does the sea clear up spots | anything that works on those deep red ones on the chin
    is acne contagious lol`,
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
    why is my nose always full of those little dots`,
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
    girlfriend pointed out spots on my back, never knew. what do`,
  pimple_popping: `
    is it ok to squeeze a whitehead | i popped a spot and now it looks worse
    do those pimple stickers work | i cant stop picking at my face
    how do i drain a pimple safely | spot with a white head on it, leave it or not
    sore bump under the skin with no head yet | right way to pop one | squeezed it and made a mess
    should i use a needle on it | are hydrocolloid patches legit
    how do i heal a picked spot quickly | is an extractor tool ok
    i keep messing with my spots in the mirror
    massive whitehead on my nose, can i just get it with a needle | do mighty patches work
    why is popping so bad | i cant resist popping them, how bad is it really
    is there ever a right time to squeeze | it popped by itself, now what
    how to bring a spot to a head | scab where i picked, how to heal it
    blind pimple, do i leave it | what do i put on after popping
    how long do you wear a spot patch | why does popping feel so good and how do i stop
    just popped a massive one and its weeping a bit, aftercare?`,
  purging: `
    started a new treatment and im breaking out more
    is it meant to get worse before it gets better
    two weeks into the routine and more spots than ever | how do i tell a purge from a breakout
    my skin was better before i began all this | how long does the initial flare last
    new product brought up loads of pimples, do i quit
    week three and it is the worst it has ever been | is this the ugly phase
    more whiteheads since i began retinol | can a moisturiser make you purge
    should i push through the breakouts
    why has my skin got worse since i started looking after it | adapalene is giving me more spots
    week 3 of differin and i look worse than before | is purging real or a myth
    new serum, new spots, coincidence | how long before the breakout phase ends
    is this a reaction or just adjusting | things went downhill after i started treating it
    does niacinamide make you purge | spots in places i never had them since the new product
    is it normal to get more pimples the first couple weeks`,
  prescription_treatment: `
    should i go on accutane | my doctor gave me tablets for my skin
    is it time to see a specialist | what can a gp prescribe for spots
    side effects of isotretinoin | how long do i stay on doxycycline
    what should i ask the dermatologist | can i use steroid cream on my face
    is it worth paying to see someone | what happens at a skin clinic | can i drink on accutane
    acne came back after antibiotics | do i need a referral | are online prescriptions legit
    what is clindamycin gel | doctor put me on pills, what do i use alongside
    how do i ask for something stronger | doc wants to put me on roaccutane, nervous
    is it worth paying to see someone about my skin
    what does a dermatologist actually do for acne | hows life on accutane
    got prescribed lymecycline, what should i know | what is accutane really like
    low dose isotretinoin, any good | when is it bad enough for a doctor
    does a gp know enough about skin | how do i handle dryness on roaccutane
    can i lift weights on accutane | are there pills for acne | is a cortisone shot worth it
    stopped my tablets and it all came back | what will they prescribe first
    gp gave me duac, how do i use it | how do i know if i need accutane`,
  dark_spots: `
    pimples leave brown marks on me | how to even out my skin tone | dark patches on my forehead
    sun spots on my cheeks | my neck is darker where i had bumps | what fades hyperpigmentation
    red marks stay for months after a spot | skin around my mouth is darker than the rest
    spots heal but leave stains | how do i fade old marks | two toned face
    patchy colour on my cheeks | shadow above my lip is pigment | dark knees and elbows
    what gets rid of discolouration | is skin lightening cream safe
    post acne marks on brown skin | can i fade freckles
    every zit leaves a brown stain for months, im indian if that matters
    my forehead is way darker than the rest of my face | how do i get my skin all one colour
    got brown patches on my cheekbones after summer
    got dark marks on my neck from old ingrowns, how to lighten
    how do i deal with leftover marks | my face is darker than my body
    tan lines on my face wont fade | what is pih | dark ring around my neck
    does anything lighten sun damage | blotchy uneven colour | is alpha arbutin good
    dark underarms | why do my spots go brown afterwards
    im south asian and my skin is patchy dark around the mouth`,
  dryness: `
    my face feels tight after washing | skin is flaking off my cheeks
    cold weather destroys my skin | so dry it cracks when i smile
    my hands are rough and cracked from work | still dry even after cream | ashy legs and elbows
    what should change in winter | why does my skin feel tight
    flakes no matter how much cream i use | dry patches round my mouth
    skin is like paper in the winter | wind chaps my face | air con dries me out
    peeling between my fingers from washing | itchy dry legs after a shower
    moved somewhere dry and my skin hates it | does summer need different products than winter
    face gets all crusty and tight when the heating comes on
    skin drinks moisturiser and is still flaky an hour later | my nose peels all the time
    knuckles are splitting in this cold | skin is so dry it looks like a lizard
    what do i do about flaking | skin goes ashy within an hour
    peeling round my nose every winter | face feels like it will crack | how to hydrate my skin
    dry itchy shins | cracked heels | long flights dry me out
    skin is tight even after moisturising | weather changed and now im flaky
    do humidifiers help skin | dry forehead
    skin between my fingers and on my face is like sandpaper in january
    how do i stop my face from peeling every morning`,
  dullness: `
    i always look tired and grey | how do i get a healthy glow
    my complexion looks flat and lifeless | people keep asking if im ill
    want my face to look fresher | what brightens skin | i look washed out on video calls
    no life in my skin | how do i look less worn out | how do guys get that glowing skin
    face looks sallow | look rough even after a good sleep | want to look more awake and healthy
    i look half dead all the time even when rested
    how do i get that healthy look instead of pasty and tired | skin has no glow whatsoever
    skin looks flat and tired lately | how to look fresh faced | i want that glass skin thing
    lost my colour, look grey | how do i perk up my complexion | skin just looks meh
    why does my skin look so blah`,
  oiliness: `
    my forehead is shiny by lunch | face is a grease pit | how do i make less oil
    could fry an egg on my t zone | glasses slide down my greasy nose
    i wake up with an oily face | what keeps skin matte all day
    does washing more stop the grease | forehead is like a mirror
    so greasy an hour after washing | does blotting paper work | why is my nose so oily
    how do i cut down sebum | shiny in every picture | is there a powder for men to kill shine
    humid weather turns me into an oil slick | any upside to oily skin
    routine for very oily skin | by 2pm you could see your reflection in my forehead
    does oily skin ever calm down | my face is an oil field
    any way to stop my nose getting so greasy | how to stop looking so shiny
    my skin pumps out oil | is my face oily because i dry it out | greasy within hours of a shower
    phone screen gets covered in face grease | can you train skin to be less oily
    what soaks up oil on the go | sweaty shiny look all day
    im a greaseball by midday, help a brother out | does being oily mean i wont get wrinkles`,
  redness: `
    my cheeks are always red | i flush really easily | red around my nose all the time
    face goes like a tomato after a beer | could this be rosacea | tiny red veins on my nose
    how to calm a ruddy complexion | blotchy pink face | permanently pink cheeks
    how do i stop blushing red | face stays red for ages after a shower
    people think im sunburnt but im not | what triggers flushing | red nose like rudolph
    does green cream hide red skin | calm down an angry looking red face
    people always ask if im sunburnt or embarrassed, cheeks just stay pink
    whats good for a red face | nose and cheeks go bright red in the cold
    how do i even out a red complexion | ears and cheeks burn up at random
    redness round my nostrils | is there a cream for rosacea
    fair skin that goes red at everything | how to cover or cut down redness
    pink patches on my cheeks that never go | broken blood vessels on my face
    always look like ive just run a mile, face so red`,
  texture: `
    my skin feels like sandpaper | tiny skin coloured bumps on my forehead
    how do i get smoother skin | chicken skin on my arms | face looks bumpy in side light
    little hard white bumps near my eyes | uneven surface on my cheeks
    goosebump like spots on my thighs | loads of tiny bumps that never become spots
    rough patches of bumps on my triceps | what is keratosis pilaris | skin isnt smooth to touch
    closed comedones on my forehead | orange peel skin | how to get rid of milia | grainy skin
    forehead has loads of tiny bumps that arent pimples | skin on my cheeks is rough and uneven
    how do i get rid of bumpy forehead skin
    little flesh coloured bumps everywhere on my forehead | how do i refine my skin surface
    backs of my arms feel like a grater | small hard lumps under my eyes
    skin looks rough in photos | strawberry legs | bumpy but not spotty
    what are these tiny colourless bumps on my forehead`,
  wrinkles: `
    lines are showing on my forehead | how do i stop looking older
    when should i start anti ageing | deep crease between my eyebrows
    turning 40 and my face is sagging | is botox the only option | how to keep skin young
    smile lines getting deeper | frown lines at 27 | how to age well | crows feet starting
    best anti aging thing for men | neck is getting creases | does sleeping on my side cause lines
    can you reverse wrinkles | i look older than i am | what should i use in my fifties
    do collagen creams work | got 11s between my brows at 29 | how do i not look 50 at 40
    forehead creases even when relaxed, fixable? | whats the number one thing to prevent aging
    im 25, anything i should do now to avoid lines later | losing firmness in my face
    how do i stay looking youthful | skin has lost its elasticity | what slows down ageing
    lines from raising my eyebrows | do face exercises prevent wrinkles | nasolabial folds at 30
    dad aged badly and i dont want to | is it too early for anti wrinkle stuff
    leathery skin from years outdoors | what boosts collagen
    just noticed lines on my forehead and im freaking out`,
  eye_area: `
    i have bags under my eyes | dark circles make me look exhausted | is eye cream worth it
    eyes are puffy every morning | purple shadows beneath my eyes | i look like a panda
    hollow under eyes | does caffeine serum help tired eyes | raccoon eyes | sunken tired eyes
    how do i depuff in the morning | are eye bags genetic | lines under my eyes
    do cucumber slices help bags | can normal moisturiser go under my eyes
    dry skin on my eyelids | look like i havent slept in a year, the under eye bit is purple
    what actually works for eye bags | dark under the eyes no matter how much i sleep
    can dark circles ever go away | do eye creams do anything
    always look like ive been punched under the eyes | do those under eye patches work
    swollen lids when i wake up | tear troughs | look tired around the eyes
    coworkers keep saying i look tired bc of my eyes`,
  lips: `
    my lips are always cracked | which lip balm is best | peeling lips in winter
    corners of my mouth split | can you get hooked on chapstick | do lips need sun protection
    chapped no matter what | is vaseline ok on lips | i keep biting the skin on my lips
    dark lips from smoking | should i scrub my lips | dry mouth corners
    lips peel constantly no matter how much carmex | whats good for cracked lips
    my bottom lip keeps splitting | lips crack every winter | best thing for dry lips overnight
    lip balm makes it worse | flaky lips on accutane | sunburnt lips | how do i get softer lips
    my lips are like sandpaper`,
  flaking_conditions: `
    flakes in my eyebrows | greasy scales at the sides of my nose | i have eczema on my face
    dandruff all over my shoulders | what helps psoriasis | itchy scaly patches behind my ears
    is this seborrheic dermatitis | itchy flaky scalp | skin flakes off between my brows
    red flaky creases by my nose | what shampoo for dandruff | eczema flare, what cream
    white flakes along my hairline | can head and shoulders go on my face | scaly elbows
    dermatitis round my mouth | red flaky bits either side of my nose and between eyebrows
    my eyebrows have dandruff?? | i get scaly red skin in my eyebrows and sideburns
    flaky skin in my ears and brows | scalp snows all over my black shirts
    what moisturiser for eczema | patches that flake then come back | is it dry skin or seb derm
    yellowish flakes round my nose | psoriasis on my hairline
    seb derm keeps coming back on my face`,
  irritation: `
    everything i put on stings | new cream made my face burn | i think i damaged my skin barrier
    my skin reacts to everything | is tingling a sign it works
    face is sore and itchy from a product | overdid it and my face is raw
    how do i test a product first | what should sensitive skin avoid
    went red and itchy after a new product | moisturiser burns when i put it on
    how do i repair my barrier | think im allergic to something i use
    my skin is angry at everything | products for really sensitive skin
    cleanser leaves my face stinging | should it feel hot when i apply it
    i used too much and now it hurts | bad reaction, do i stop
    even plain water stings my face now
    face went red and itchy after a new cream, should i bin it
    skin feels like its been sandpapered after trying 3 new things at once
    how do i know if a product doesnt agree with me | face is stinging and red from too many acids
    product made my face tingle and go hot | my skin cant tolerate anything
    face is tender and tight after too many products | how to calm angry skin
    is it normal for it to sting | what is a damaged barrier | itchy little bumps after a new wash
    how do i introduce new products safely | felt like menthol burning my face
    how do i find what im reacting to | slapped on some new stuff and my cheeks are burning`,
};
