export const ROUTINE_EXAMPLES = {
  routine_basics: `
    never done skincare, where do i start | what is the bare minimum | give me a simple routine
    what products does a guy actually need | total beginner here | i only have two minutes a day
    is it bad to skip a night | how do i take care of my face
    do i need a morning and night routine | only ever used water, what do i need
    keep it simple for me | three products max | build me a routine
    im 30 and want to start looking after my skin | overwhelmed by all the products
    how do i stick to a routine | is a ten step routine necessary
    what does a man need for his face | low effort skincare | what do i pack when travelling
    what is a good night routine for guys | 34 never used anything but water, what do i need
    keep it dead simple, 3 things max | what should a 19 year old guy be doing for his skin
    my gf says i need a skincare routine. help | is it too late to start skincare at 45
    explain skincare to a complete idiot | no clue what any of these products are for
    is there a guide for beginners | what kind of products do i need | its all so confusing
    ive only used soap my whole life, teach me | whats the least i can get away with
    can you make me a starter kit | do men even need skincare
    how do i get better skin in general | is once a day enough
    rate my routine, just wash and moisturise | what should i be doing every day
    teenager wanting a first routine
    im a 40 yr old man who has never done anything, whats step one
    can someone just tell me what to do morning and night
    what do i actually need vs what is fluff`,
  application_order: `
    what goes on first | serum before or after moisturiser | does sunscreen go last
    how long do i wait between steps | what is the right sequence | how do i layer all this
    do i shave before my skincare | where does spot treatment fit in | which goes where
    cream before or after spf | thin to thick, is that right
    do i put treatment under or over moisturiser | does the order matter
    eye cream before moisturiser | what do i do first, wash or shave
    got four products and no idea of the steps | toner then serum or the reverse
    got a serum, a cream and spf and no clue which goes where | eye cream before moisturizer?
    do i put the spot gel on before or after my cream
    cleanser, spf, moisturizer - am i doing this the right way round
    i have a niacinamide serum and moisturiser, which one first | which product follows which
    does spf go on top of everything or underneath | products ball up when i put them on
    what step is serum | do i let each one dry | when in the routine does sunscreen go
    what do i apply straight after washing | can i mix them all in my hand
    why do my products pill | is moisturiser the last thing at night
    shower first or skincare first | do i need to wait after serum or just slap the next thing on`,
  cleansing: `
    how often should i wash my face | is bar soap ok | can i use shower gel on my face
    hot or cold water | which face wash should i get | is water alone enough
    do i need to cleanse in the morning | what is double cleansing | are face wipes bad
    towel or air dry | i use 3 in 1 on everything | squeaky clean feeling, good or bad
    can i wash my face in the shower | how long should i lather | foaming or hydrating cleanser
    is washing three times a day too much | do i need a special soap for my face
    can hard water affect skin | are long hot showers bad | how do i get work grime off my face
    how should i dry my face | i just use the same 3 in 1 on everything, thats fine right
    face feels squeaky after i wash it, good sign?
    do i have to wash my face in the morning if i did it at night
    is dove soap alright for the face | should i be using a washcloth or just hands
    is it bad to wash with cold water only | i wash my face 4 times a day, too much?
    do men need face wash or is shower gel fine | how many seconds should i wash for
    could hard tap water be the problem | is it bad to not wash my face
    do i rinse with cold water | what ph should a cleanser be | does cleanser need to foam
    is shampoo running on my face bad | how to wash properly | is it ok to only wash at night
    do shower filters help skin | how often should i shower | is a gentle cleanser enough
    should i rub or pat with the towel | is it gross that i dont use face wash
    shower water or sink water for the face, does it matter
    my face wash has little beads and leaves me tight, should i change it`,
  moisturiser: `
    do i need moisturiser if im oily | which moisturiser should i buy | gel or cream
    moisturiser feels greasy | can body lotion go on my face | how much cream do i use
    is night cream different | do i moisturise twice a day | a light lotion that sinks in fast
    what is the point of moisturising | something light for summer | best moisturiser for men
    moisturiser breaks me out | does skin get dependent on it | wet or dry skin for moisturiser
    is hand cream ok on the face | lotion versus cream | moisturiser for acne prone skin
    should i moisturise at night | is nivea creme too heavy | do guys really need to moisturise
    something light for summer that doesnt feel like a mask | is aveeno lotion fine for face
    why moisturize if my face isnt dry | moisturiser recs for combination skin
    can you over moisturise | what does moisturiser even do | why does cream just sit on my face
    can i skip moisturiser | good face cream for winter
    do i need different ones for day and night | moisturiser that isnt shiny | is one pump enough
    should i moisturise my body too | what should i look for in a moisturiser
    do i put moisturiser on if im just staying home
    hate the feeling of cream on my face, alternatives?`,
  skin_type: `
    how do i work out my skin type | am i oily or combination | oily nose but dry cheeks
    dry versus dehydrated | can skin type change | how would i know if my skin is sensitive
    greasy and tight at the same time | no idea what kind of skin i have
    what does combination mean | what counts as normal skin | shiny forehead and flaky chin
    is there a test for skin type | can you be oily and dehydrated | no idea if im oily or dry
    some days im oily some days dry, what am i | how can i tell if i have sensitive skin
    what are the skin types | is my skin dry or just dehydrated
    oily in summer dry in winter, which am i | does skin type matter
    is mens skin different from womens | how do people know what their skin type is`,
  results_timeline: `
    how long until i see a difference | three weeks and nothing has changed
    when does this start working | how long should i give a product | is it too early to give up
    when will my skin clear up | how many weeks does it take
    been consistent and see no improvement yet | shouldnt i be seeing something by now
    a month in and no difference | how do i know if it is working | when do i give up on a product
    how quickly does retinol work | when will niacinamide start working
    how long does acne take to clear | how patient do i need to be
    been at this 2 weeks, shouldnt i be seeing something | how long b4 my face looks better
    how many weeks until adapalene works | can skin build a tolerance to products
    it worked at first then stopped working | how long to trial something new
    when should i expect changes | two months and still the same | does skincare even work
    how fast will i notice anything | have i hit a plateau
    do products lose their effect over time | how long do i stick with something before calling it`,
  product_choice: `
    is expensive skincare better | cheapest products that work | is cerave a good brand
    can i use my girlfriends products | are mens products different
    what is worth spending money on | do i have to stick to one brand
    supermarket stuff good enough | im broke, what should i buy
    is the fancy stuff really better than nivea | i have 20 dollars, what do i get
    cerave or cetaphil | is the ordinary any good | are subscription kits for men worth it
    how do i pick a product | do i need to switch products now and then
    is korean skincare better | are tiktok products overhyped | medical grade versus drugstore
    which brands do you trust | is la mer really better than nivea
    ive got 20 quid, what do i get | are mens skincare lines a scam | whats a decent cheap brand
    is kiehls worth the money | do i need the pricey stuff or is supermarket ok
    can a guy use womens moisturiser | is stuff aimed at guys any different
    is it worth paying more | where should i buy skincare | are amazon products fake
    best value brand | do you get what you pay for | how much should a routine cost
    is lumin or tiege hanley worth it | can i trust reviews | student budget, what brands
    are all in one products any good | is the own label version identical
    is bulldog any good or just marketing | whats the best bang for buck
    should i just nick my wifes stuff`,
  product_storage: `
    does moisturiser expire | can i use out of date sunscreen | should i keep serum in the fridge
    my cream smells funny | how long does it last once opened | left my products in a hot car
    old bottle at the back of the cupboard, usable | it has gone watery and separated
    how long is an open tube good for | is the bathroom a bad place to keep products
    what does 12m on the jar mean | two year old sunscreen, bin it | serum changed colour
    my parcel froze in the post | when should i throw things out | are jars unhygienic
    is the bathroom a bad place to keep this stuff | does retinol go bad
    my moisturiser is like 3 yrs old, ok? | is expired stuff harmful
    how do i know it has gone off | cream has split | does heat ruin products
    can i decant into travel bottles | how long does sunscreen keep
    unopened for three years, still fine | moisturiser was left open all week, is it ruined`,
  optional_products: `
    is toner necessary | are clay masks worth it | what is a serum and do i need one
    do led masks work | is gua sha a scam | should i get a facial | what is an essence
    can men wear concealer | are skincare gadgets any good | what does toner do
    are sheet masks pointless | is a face steamer useful | jade roller, legit | do i need face oil
    is a charcoal mask good | which extras are a waste | do i need a neck cream
    are face mists useful | is an electric cleansing gadget worth it
    gf bought me a jade roller, legit? | what does toner even do
    do i need all these serums and essences | how often should i do a clay mask
    is a face serum necessary or a gimmick | how often can i use a clay mask
    is a pore mask useful | what is the point of essence | should i buy a microcurrent device
    is a professional facial worth it | do i need a separate night serum | what is toner for
    is rose water spray pointless | is primer a thing for men | is a toner just expensive water
    wife wants me to do sheet masks with her, any benefit`,
  diet_lifestyle: `
    does milk cause pimples | will drinking more water help my skin | whey protein and breakouts
    does stress affect skin | what should i eat for better skin | is vaping bad for my face
    does alcohol age you | do collagen supplements work | does lack of sleep show on your skin
    is sugar bad for acne | do energy drinks mess with skin | does masturbating cause spots
    breaking out on a bulk | does pizza give you pimples | will quitting smoking help my skin
    does coffee dry you out | which vitamins help skin | is zinc good for acne
    exam stress is ruining my face | does going dairy free work | does gut health matter for skin
    how many hours of sleep for good skin | does weed affect skin
    do energy drinks mess with your skin | breaking out since i started bulking on shakes
    does jerking off cause pimples | will cutting out sugar clear my skin
    how much water should i drink for good skin | does eating nuts cause breakouts
    is beer making my skin worse | are there foods that help with oily skin
    does cigarettes give u wrinkles | do silk pillowcases make a difference
    how often should i change my pillowcase | i quit dairy and it helped, can i go back
    does greasy food make skin greasy | does fasting help skin | are eggs bad for acne
    is nofap good for skin | what lifestyle changes help most | do probiotics clear skin
    does sleeping position matter | is gluten linked to spots | will losing weight change my skin
    does pollution affect skin | is fish oil good for skin | late nights and bad skin
    anyone actually notice a difference quitting booze | do multivitamins do anything for skin
    i sleep 5 hrs a night, is that why my skin sucks`,
  exercise_sweat: `
    wash my face before or after the gym | sweat makes me break out | spots where my helmet sits
    chlorine ruins my skin | is the sauna good for skin | cant shower after training
    skincare for runners | i sweat all day at my job | spots under my hard hat
    is sweating good for pores | should i moisturise before a workout
    i train twice a day, how often do i wash | sea water and my skin
    rugby and no shower until home | does exercise improve skin | face itches when i sweat
    breakouts from wrestling mats
    play rugby twice a week and cant shower til i get home, problem?
    forehead breaks out where my hard hat sits | is it bad to let sweat dry on my face
    do i wash my face before lifting | skin breaks out when i train more
    should i wear sunscreen running | wipe or wash after cardio | gym mats and spots
    cycling helmet strap gives me spots | is steam room good for pores
    protect skin from pool water | sweaty job in a kitchen
    i cycle to work and arrive sweaty, should i rewash`,
  home_remedies: `
    does toothpaste work on spots | lemon juice to lighten marks
    can i use coconut oil on my face | honey mask from the kitchen | apple cider vinegar as toner
    rubbing ice on my face | any natural cures | my nan swears by baking soda
    tiktok says rub banana peel on it | is aloe from the plant ok | does rice water work
    olive oil as moisturiser | is witch hazel good | diy mask ideas | garlic on a pimple
    is beef tallow legit | dunking my face in ice water | rubbing alcohol on spots
    crushed aspirin paste | my mum says put sudocrem on it
    saw a tiktok about rubbing banana peel on your face
    is honey antibacterial enough to treat spots | can i make my own face mask
    does putting ice on your face do anything | heard apple cider vinegar cures acne
    what is witch hazel for | is yoghurt good on your face | does salt water dry out spots
    can i use hydrogen peroxide on pimples | natural alternatives to products
    does green tea on the face work | is jojoba oil good | does urine or saliva cure spots
    potato slices for marks | is rosehip oil any good | can i put hand sanitiser on a zit
    my barber says put lemon on the dark bits | is plain aloe gel enough as a moisturiser`,
  shaving_technique: `
    how do i shave properly | with or against the grain | electric or blade
    how often do i swap my razor | shave before or after showering | i always nick my chin
    is foam or gel better | is shaving daily bad | how do i get a closer shave
    first time shaving, talk me through it | is a safety razor worth it | do more blades help
    does shaving make it grow faster | how do i shave over spots | can i shave with just soap
    is pre shave oil needed | how to get rid of five o clock shadow | how do i clean my razor
    shaving my chest | wet or dry shave | how do i stop missing bits under my jaw when shaving
    are 5 blade razors a con | cartridge vs double edge | should i shave up or down on my neck
    hot or cold water for shaving | how long does a razor blade last | best way to shave with acne
    how do i shave around pimples | my razor tugs and pulls | trimmer or razor for a clean look
    morning or night shave | how to map hair growth | is a shaving brush worth it
    can i use conditioner to shave | how do i shave my adams apple
    thick stubble blunts every blade | which shaving soap is least drying
    should i exfoliate before a shave | do i shave every day or every other
    why do i still have a shadow right after shaving | is it bad to shave with no cream
    thinking of switching to electric, pros and cons`,
  razor_bumps: `
    bumps on my neck after shaving | hairs keep growing into my skin
    curly beard hair gives me ingrowns | how do i get a trapped hair out
    barber leaves me with bumps | little spots come up two days after i shave
    which razor stops ingrown hairs | ingrowns all along my jaw | hair stuck under the skin
    shaving gives me whiteheads | should i tweeze an ingrown | job makes me shave and i get bumps
    bumps at the back of my head after a fade | does tend skin work | will laser stop ingrowns
    black guy, neck gets covered in bumps whenever i use a blade
    theres a hair stuck under the skin on my jaw
    get these painful little bumps on my throat from shaving | how do black men avoid shave bumps
    hairs grow inwards on my neck | how to free an ingrown | lumps with a hair inside
    ingrown hairs in my beard | coarse curly hair and bumps under my chin
    ingrowns after manscaping | what clears shaving bumps fast | does waxing cause fewer ingrowns
    army makes me shave daily and my neck is a bumpy mess`,
  razor_burn: `
    my neck is on fire after a shave | red and sore every time i shave
    how to soothe shaving rash | face stings for hours after the razor
    shaving leaves my skin irritated | how long does razor burn last
    neck is red raw after shaving | itchy rash after i shave | how to stop the sting after shaving
    red dots on my neck from the razor | electric shaver irritates my neck
    sensitive skin hates shaving | neck looks like raw meat after shaving
    why does my face burn after i shave | is aftershave actually needed
    which aftershave wont sting | balm or splash after shaving | what goes on my face post shave
    why does aftershave burn | skin hates me every time i shave | does alum help irritation
    blotchy neck after the razor | aftershave for sensitive skin
    face is red and angry for hours after a shave`,
  beard_care: `
    my beard is so itchy | do i need beard oil | flakes falling out of my beard
    how do i moisturise under facial hair | beard feels wiry | can i shampoo my beard
    my beard is patchy | growing stubble out and it is scratchy | spots under my moustache
    itch while growing it out | beard dandruff on my shirt | how to soften a beard | oil or balm
    how often to wash a beard | does minoxidil grow a beard | how do i get products under my beard
    can i use face wash on my beard | should i brush my beard
    girlfriend says my stubble is rough
    skin underneath the beard is dry as hell and snowing on my shirt
    two weeks into growing it out and the itch is unreal | beard smells and feels like straw
    any point in beard conditioner | how do i care for the skin below my beard
    do i moisturise with a beard | what does beard oil actually do | beard is dry and brittle
    how to keep a beard clean | skincare with a full beard | does trimming help it grow
    can i use hair conditioner on my beard | moustache area is flaky
    my beard hides a load of dead skin, gross. fix? | is it ok to never wash a beard`,
  bald_scalp: `
    just shaved my head, what now | my bald head is shiny | do i put sunscreen on my scalp
    what do bald guys wash their head with | dry skin on my dome
    thinning on top and it burns in the sun | bumps after shaving my head
    how do i look after a shaved head | flaky after i buzzed my hair off
    do i still need shampoo with no hair | moisturiser for my head | spots on my scalp
    going bald, how do i protect the top | razor on my head every other day
    bicd my head last week and its flaky and shiny
    hairs gone on top, do i just treat it like forehead now
    shaved head guy here, what do i put on it | does a bald head need moisturiser
    is my scalp like the rest of my skin | do i use face wash on my bald head
    how to make my head less shiny | sun protection for a receding hairline
    oily scalp with no hair | can retinol go on my scalp | newly bald, what routine
    started shaving my head, do i need special products`,
};
