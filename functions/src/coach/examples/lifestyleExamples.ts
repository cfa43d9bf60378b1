export const LIFESTYLE_EXAMPLES = {
  sunscreen_need: `
    do i really have to wear sunscreen daily | is spf needed in winter
    i have dark skin and never burn, why bother | can you get uv through a window
    does sunscreen block vitamin d | is a base tan protective | it is cloudy so can i skip it
    is a bit of sun good for you | i live somewhere with no sun, surely i can skip it
    do i need it for a short commute | sunscreen at night | why is everyone obsessed with spf
    is tanning that bad | do black men need sunscreen | driving all day, do i need protection
    what uv index needs sunscreen | is it too late to start wearing it
    live in scotland, surely i dont need sunscreen | are sunbeds ok once a month
    is spf in december overkill | i like having a tan, is that so bad
    why should i wear sunscreen if i dont burn | is there a healthy way to tan
    how do i get some colour without damage | does sun advice apply to dark skin
    is ten minutes outside enough to need it | do i need it if i wear a hat
    how bad is the sun really | fair and freckly, how do i stay safe in the sun | is fake tan safe
    i never wore spf, does it matter | do screens damage skin | is sunscreen really that important
    does glass block uv | outdoors all summer, how do i protect myself
    do i honestly need spf just to walk to my car | isnt some sun good for your skin tho
    does the sun dry out acne | can you get sun damage through a car window
    its cloudy in manchester 300 days a year, do i still need spf | do i need spf in december
    wont sunscreen make me vitamin d deficient | i never burn so why bother with it
    birthmark on my cheek, same since birth, does it need extra spf
    i only walk to the car, does it matter | isnt some sun good for you | is a hat enough on its own
    at what uv index should i care | my grandad never wore any and hes fine
    is tanning really that bad`,
  sunscreen_choice: `
    sunscreen that isnt greasy | mineral or chemical | spf 30 or 50
    every sunscreen makes me look like a ghost | sunscreen stings my eyes
    good sunscreen for oily skin | what sun protection for sport | is tinted sunscreen better
    one that wont stick in my stubble | sunscreen makes me shiny | invisible sunscreen for dark skin
    is spf 100 better | spray or lotion | sweat proof one for building work
    hate the feel of sunscreen | can body sunscreen go on my face | is moisturiser with spf enough
    what does pa plus mean | sunscreen gives me spots | sunblock always leaves my beard white
    best spf for sweaty runs | is there a sunscreen that doesnt smell like the beach
    zinc vs regular sunscreen | want an spf that doesnt feel like paste | what spf should i get
    sunscreen that dries matte | which is better for daily use, 30 or 50
    sunscreen that wont stain collars | do cheap sunscreens work as well
    european versus american sunscreen | one that doesnt run when i sweat
    sunscreen for sensitive eyes | every one i try is too heavy
    is there such a thing as sunscreen that feels like nothing | best sunblock for surfing
    sunscreen runs into my eyes when i cycle and stings
    whats a breathable sunscreen for humid weather | ready to give up on this sunscreen, so greasy
    sunscreen got in my eye, stung a minute, fine now. any that dont do that
    what spf stops me blistering on holiday | all sun creams make me look wet
    whats a good everyday spf for the face | is spf 100 overkill | are asian sunscreens better
    is kids sunblock fine for me | one that doesnt smell like holidays
    spf that survives sweat on site`,
  sunscreen_application: `
    how much sunscreen goes on my face | do i need to reapply at work
    how long before going out do i apply it | how long does spf last | sunscreen rolls off in bits
    do i put sunscreen on my ears and neck | topping up after a swim | is once in the morning enough
    am i using enough sunscreen | is a pea sized blob of spf enough | still covered by the afternoon
    how do i get sunscreen through a beard | do i have to wash sunscreen off
    does sunscreen work straight away | how do i reapply when im sweaty | do i rub it in fully
    is a pea size enough spf | put spf on at 7am, am i still covered at lunch
    do i really have to reapply every 2 hrs | how long before the beach do i put sunscreen on
    how do people reapply during the day | do i redo it every two hours indoors
    how many fingers of spf | does it need time to sink in before the sun
    do i put it on my eyelids | how do i top up at work | spray sunscreen, how much
    does sweat wash it off | do i reapply after washing my face
    do i need to put more on if i go out at lunch
    sun cream gets stuck in my stubble and goes white | do i redo sunblock after a swim
    can i spray sunscreen straight on my face | how do i spread sunscreen evenly over my whole face
    ok to put sunscreen over a mole? | is one morning coat enough
    how do you top up without a mirror | do i rub spf in or pat it
    how long does sunblock keep working once on | is a pea of spf enough`,
  sunburn: `
    got burnt at the beach | my nose is peeling after a day in the sun | what soothes sunburn
    bright red shoulders from yesterday outside | caught the sun badly on holiday
    how long until a burn fades | is aftersun any use | forgot sunscreen and now im bright red
    burnt my neck golfing | does aloe help a burn | should i peel the skin off
    face is tight and sore from the sun | how do i make the burn go quicker
    can i shave over sunburn | forgot suncream yesterday and im glowing red
    got roasted at a festival, nose is peeling | best thing to put on a sunburned face
    bit pink after being outside | caught too much sun, what now
    face is red from a day at the cricket | best thing for burnt skin | will my burn turn into a tan
    peeling after holiday | forehead got scorched | should i stop my treatment while burnt
    back of my neck got torched at the weekend | can i shave over sunburnt skin
    how long till a sunburn fades | does aloe really help a burn
    caught the sun yesterday, should i skip my retinol | went pink at the cricket, what helps
    shoulders are fried, how do i sleep | how to stop peeling after too much sun
    forgot my hat and now my forehead is glowing red | fastest way to take the red out of a burn`,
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
    i sleep 5 hrs a night, is that why my skin sucks | face looks rough after a weekend of beers
    how often should i swap my pillow case | skin goes to hell every exam season
    will drinking a gallon of water a day clear my skin | does vaping mess up your face
    are zinc or fish oil pills worth taking for skin | is creatine bad for skin
    would taking collagen pills help | does being vegan clear skin | which foods should i cut out
    i sleep on my face, does that matter | quit sugar for a month, will i see anything
    is coffee making me break out | bulking diet is wrecking my face
    would an air purifier help my skin | what should i eat for good skin`,
  exercise_sweat: `
    wash my face before or after the gym | sweat makes me break out | spots where my helmet sits
    chlorine ruins my skin | is the sauna good for skin | cant shower after training
    skincare for runners | i sweat all day at my job | spots under my hard hat
    is sweating good for pores | should i moisturise before a workout
    i train twice a day, how often do i wash | sea water and my skin
    rugby and no shower until home | does exercise improve skin | face itches when i sweat
    breakouts from wrestling mats | play rugby twice a week and cant shower til i get home, problem?
    forehead breaks out where my hard hat sits | is it bad to let sweat dry on my face
    do i wash my face before lifting | skin breaks out when i train more
    should i wear sunscreen running | wipe or wash after cardio | gym mats and spots
    cycling helmet strap gives me spots | is steam room good for pores
    protect skin from pool water | sweaty job in a kitchen
    i cycle to work and arrive sweaty, should i rewash
    no showers at my 5 a side, what can i do for my face after | is sweating good or bad for pores
    surf every morning, is salt water bad for my face
    face goes red and hot when i work out then fades in 20 mins
    is it ok to sleep without showering after football | boxing headgear breaks me out
    my face pours with sweat on the treadmill | should i wipe my face with the gym towel
    goggles and chlorine wreck my face | morning runner, skincare before or after`,
  home_remedies: `
    does toothpaste work on spots | lemon juice to lighten marks | can i use coconut oil on my face
    honey mask from the kitchen | apple cider vinegar as toner | rubbing ice on my face
    any natural cures | my nan swears by baking soda | tiktok says rub banana peel on it
    is aloe from the plant ok | does rice water work | olive oil as moisturiser
    is witch hazel good | diy mask ideas | garlic on a pimple | is beef tallow legit
    dunking my face in ice water | rubbing alcohol on spots | crushed aspirin paste
    my mum says put sudocrem on it | saw a tiktok about rubbing banana peel on your face
    is honey antibacterial enough to treat spots | can i make my own face mask
    does putting ice on your face do anything | heard apple cider vinegar cures acne
    what is witch hazel for | is yoghurt good on your face | does salt water dry out spots
    can i use hydrogen peroxide on pimples | natural alternatives to products
    does green tea on the face work | is jojoba oil good | does urine or saliva cure spots
    potato slices for marks | is rosehip oil any good | can i put hand sanitiser on a zit
    my barber says put lemon on the dark bits | is plain aloe gel enough as a moisturiser
    is coconut oil ok as a face cream | does rubbing ice on your face do anything
    toothpaste on a zit overnight yes or no | beef tallow is all over my feed, worth trying
    grandma says use olive oil | anything in the kitchen that helps skin
    does green tea work if you put it on your face | is bicarb a good scrub
    can i use listerine on spots | manuka honey on acne? | does aloe straight from the plant work`,
};
