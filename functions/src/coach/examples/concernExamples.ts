export const CONCERN_EXAMPLES = {
  dark_spots: `
    pimples leave brown marks on me | how to even out my skin tone | dark patches on my forehead
    sun spots on my cheeks | my neck is darker where i had bumps | what fades hyperpigmentation
    red marks stay for months after a spot | skin around my mouth is darker than the rest
    spots heal but leave stains | how do i fade old marks | two toned face
    patchy colour on my cheeks | shadow above my lip is pigment | dark knees and elbows
    what gets rid of discolouration | is skin lightening cream safe | post acne marks on brown skin
    can i fade freckles | every zit leaves a brown stain for months, im indian if that matters
    my forehead is way darker than the rest of my face | how do i get my skin all one colour
    got brown patches on my cheekbones after summer
    got dark marks on my neck from old ingrowns, how to lighten | how do i deal with leftover marks
    my face is darker than my body | tan lines on my face wont fade | what is pih
    dark ring around my neck | does anything lighten sun damage | blotchy uneven colour
    is alpha arbutin good | dark underarms | why do my spots go brown afterwards
    im south asian and my skin is patchy dark around the mouth | do men get melasma
    shadow on my neck where the shaving bumps used to be
    indian guy, darkness around the mouth, what helps
    every pimple leaves a brown mark that stays for months
    is kojic soap good for hyperpigmentation | faint brown marks left from spots
    my freckles get darker every summer | skin tone is blotchy with browner areas
    upper lip looks like i have a shadow even when shaved, its pigment
    how do i get rid of the stains spots leave | my face is two shades darker than my neck
    old blemishes left discoloration`,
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
    what do i do about flaking | skin goes ashy within an hour | peeling round my nose every winter
    face feels like it will crack | how to hydrate my skin | dry itchy shins | cracked heels
    long flights dry me out | skin is tight even after moisturising
    weather changed and now im flaky | do humidifiers help skin | dry forehead
    skin between my fingers and on my face is like sandpaper in january
    how do i stop my face from peeling every morning | skin gets parched on long flights
    whats the difference between dry and dehydrated | central heating is destroying my skin
    moved to colorado and now my cheeks are tight and rough all day
    peeling round the nose after a cold | face feels like paper by lunchtime
    skin is changing now im 40, drier than it was | my whole body gets dry in winter
    this weather is murder on my skin | my skin feels tight after the shower
    skin drinks up lotion and is tight again in an hour
    white patches of dead dry skin on my cheeks | hands are like sandpaper from washing them
    itchy shins every winter | my face cracks when i smile
    cold wind on the bike leaves my cheeks chapped | heels are split`,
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
    why does my skin look so blah | want to look fresher for my wedding photos
    people keep asking if im tired, my face has no life in it
    how do i get that healthy glow without makeup | what brightens skin up
    i look hungover even when im not | skin has no shine to it in a good way, just blah
    how do celebs get that dewy look | face looks muddy | how to look more awake and healthy`,
  oiliness: `
    my forehead is shiny by lunch | face is a grease pit | how do i make less oil
    could fry an egg on my t zone | glasses slide down my greasy nose | i wake up with an oily face
    what keeps skin matte all day | does washing more stop the grease | forehead is like a mirror
    so greasy an hour after washing | does blotting paper work | why is my nose so oily
    how do i cut down sebum | shiny in every picture | is there a powder for men to kill shine
    humid weather turns me into an oil slick | any upside to oily skin | routine for very oily skin
    by 2pm you could see your reflection in my forehead | does oily skin ever calm down
    my face is an oil field | any way to stop my nose getting so greasy
    how to stop looking so shiny | my skin pumps out oil | is my face oily because i dry it out
    greasy within hours of a shower | phone screen gets covered in face grease
    can you train skin to be less oily | what soaks up oil on the go | sweaty shiny look all day
    im a greaseball by midday, help a brother out | does being oily mean i wont get wrinkles
    is there a powder guys can use for shine | you could fry an egg on my forehead by 2pm
    wake up with an oil slick | why does my face make so much sebum | t zone glistens on zoom calls
    glasses keep sliding down my nose from the grease | sick of being so shiny
    phone screen is smeared after every call | face is a grease trap
    how do i stay matte through a work day | does moisturising really make you produce less oil
    nose drips oil | humid weather turns me into a slick`,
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
    redness round my nostrils | is there a cream for rosacea | fair skin that goes red at everything
    how to cover or cut down redness | pink patches on my cheeks that never go
    broken blood vessels on my face | always look like ive just run a mile, face so red
    does the green cream hide redness | cheeks are permanently pink | little red veins on my nose
    i go like a tomato after one pint or a curry | always look like im embarrassed
    nose goes rudolph in the cold | people ask if im sunburnt when im not
    what triggers rosacea flares`,
  texture: `
    my skin feels like sandpaper | tiny skin coloured bumps on my forehead
    how do i get smoother skin | chicken skin on my arms | face looks bumpy in side light
    little hard white bumps near my eyes | uneven surface on my cheeks
    goosebump like spots on my thighs | loads of tiny bumps that never become spots
    rough patches of bumps on my triceps | what is keratosis pilaris | skin isnt smooth to touch
    closed comedones on my forehead | orange peel skin | how to get rid of milia | grainy skin
    forehead has loads of tiny bumps that arent pimples | skin on my cheeks is rough and uneven
    how do i get rid of bumpy forehead skin | little flesh coloured bumps everywhere on my forehead
    how do i refine my skin surface | backs of my arms feel like a grater
    small hard lumps under my eyes | skin looks rough in photos | strawberry legs
    bumpy but not spotty | what are these tiny colourless bumps on my forehead | what works for kp
    face looks bumpy and uneven but its not acne | forehead has a gravelly feel
    lots of colourless bumps that never turn into spots | back of my arms feel like a grater
    how to get baby smooth skin | little white pearls on my cheeks that wont pop`,
  wrinkles: `
    lines are showing on my forehead | how do i stop looking older | when should i start anti ageing
    deep crease between my eyebrows | turning 40 and my face is sagging | is botox the only option
    how to keep skin young | smile lines getting deeper | frown lines at 27 | how to age well
    crows feet starting | best anti aging thing for men | neck is getting creases
    does sleeping on my side cause lines | can you reverse wrinkles | i look older than i am
    what should i use in my fifties | do collagen creams work | got 11s between my brows at 29
    how do i not look 50 at 40 | forehead creases even when relaxed, fixable?
    whats the number one thing to prevent aging
    im 25, anything i should do now to avoid lines later | losing firmness in my face
    how do i stay looking youthful | skin has lost its elasticity | what slows down ageing
    lines from raising my eyebrows | do face exercises prevent wrinkles | nasolabial folds at 30
    dad aged badly and i dont want to | is it too early for anti wrinkle stuff
    leathery skin from years outdoors | what boosts collagen
    just noticed lines on my forehead and im freaking out
    is botox the only thing for the 11s between my brows | crows feet when i smile
    jowls starting to sag | how do i stop looking older than i am | lines on my forehead at 26
    i look ten years older than my mates | groove between my eyebrows is getting deeper
    neck is getting crepey | can forehead creases be reversed | turning 30, what prevents ageing
    does frowning cause permanent lines`,
  eye_area: `
    i have bags under my eyes | dark circles make me look exhausted | is eye cream worth it
    eyes are puffy every morning | purple shadows beneath my eyes | i look like a panda
    hollow under eyes | does caffeine serum help tired eyes | raccoon eyes | sunken tired eyes
    how do i depuff in the morning | are eye bags genetic | lines under my eyes
    do cucumber slices help bags | can normal moisturiser go under my eyes | dry skin on my eyelids
    look like i havent slept in a year, the under eye bit is purple
    what actually works for eye bags | dark under the eyes no matter how much i sleep
    can dark circles ever go away | do eye creams do anything
    always look like ive been punched under the eyes | do those under eye patches work
    swollen lids when i wake up | tear troughs | look tired around the eyes
    coworkers keep saying i look tired bc of my eyes | bags under my eyes at 23 why
    can i put regular moisturiser under my eyes | hollow bit under the eyes makes me look ill
    purple shadows beneath my eyes since i was a kid | lower lids look like luggage
    do cucumber slices or tea bags help tired eyes | skin round my eyes is dry and crepey
    how to look less sleepy around the eyes`,
  lips: `
    my lips are always cracked | which lip balm is best | peeling lips in winter
    corners of my mouth split | can you get hooked on chapstick | do lips need sun protection
    chapped no matter what | is vaseline ok on lips | i keep biting the skin on my lips
    dark lips from smoking | should i scrub my lips | dry mouth corners
    lips peel constantly no matter how much carmex | whats good for cracked lips
    my bottom lip keeps splitting | lips crack every winter | best thing for dry lips overnight
    lip balm makes it worse | flaky lips on accutane | sunburnt lips | how do i get softer lips
    my lips are like sandpaper | corners of my mouth crack in winter
    lips are always chapped no matter how much chapstick | i keep biting the dead skin off my lips
    want fuller looking lips, theyre dry and thin | mouth is always peeling
    whats better than blistex | split bottom lip every january | do lip scrubs help
    dry ring round my mouth from licking`,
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
    seb derm keeps coming back on my face | snow on my shoulders whenever i wear black
    whats good for seb derm on the face | can i put nizoral on my face
    red flaky bits either side of my nose that come and go | scalp is itchy and snowing
    flakes behind and inside my ears | whats the best lotion for atopic skin
    is my dry patch between the brows fungal`,
  irritation: `
    everything i put on stings | new cream made my face burn | i think i damaged my skin barrier
    my skin reacts to everything | is tingling a sign it works
    face is sore and itchy from a product | overdid it and my face is raw
    how do i test a product first | what should sensitive skin avoid
    went red and itchy after a new product | moisturiser burns when i put it on
    how do i repair my barrier | think im allergic to something i use
    my skin is angry at everything | products for really sensitive skin
    cleanser leaves my face stinging | should it feel hot when i apply it
    i used too much and now it hurts | bad reaction, do i stop | even plain water stings my face now
    face went red and itchy after a new cream, should i bin it
    skin feels like its been sandpapered after trying 3 new things at once
    how do i know if a product doesnt agree with me | face is stinging and red from too many acids
    product made my face tingle and go hot | my skin cant tolerate anything
    face is tender and tight after too many products | how to calm angry skin
    is it normal for it to sting | what is a damaged barrier | itchy little bumps after a new wash
    how do i introduce new products safely | felt like menthol burning my face
    how do i find what im reacting to | slapped on some new stuff and my cheeks are burning
    face gets itchy after i put my stuff on | everything i put on stings now even plain lotion
    new cream makes my cheeks tingle and go warm, carry on? | how do i repair my moisture barrier
    how do you patch test | think i overdid the acids, face is shiny and tight
    what are the signs of being allergic to a product
    face is angry after trying three new things at once | even water stings
    how do i calm down a reaction | my skin flares with anything scented
    went too hard with actives, how to recover
    how do i introduce products when i react to everything`,
};
