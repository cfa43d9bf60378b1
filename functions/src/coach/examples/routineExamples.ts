export const ROUTINE_EXAMPLES = {
  ingredient_safety: `
    are parabens dangerous | is fragrance bad for skin | should i avoid alcohol in products
    are the chemicals in sunscreen toxic | is natural skincare safer
    what does non comedogenic mean | are sulfates harmful | what should i watch out for on a label
    do sunscreen chemicals affect hormones | are silicones bad for pores | is this ingredient safe
    which ingredients clog pores | is denatured alcohol drying | do i need fragrance free
    are essential oils irritating | is mineral oil bad | is clean beauty a real thing
    does skincare lower testosterone | is it bad if alcohol is the second ingredient
    heard sunscreen chemicals mess with your hormones
    are there any ingredients men should stay away from | whats wrong with parabens
    how reliable are comedogenic scores | is shea butter pore clogging
    are those ingredient checker apps right | is aluminium in products harmful
    does skin absorb chemicals | what does hypoallergenic mean
    is unscented the same as fragrance free | are preservatives bad | is talc safe
    which ingredients are red flags | is propylene glycol safe | what does dermatologist tested mean
    app says my moisturiser is toxic, should i worry | is dimethicone going to suffocate my pores
    do silicones suffocate your skin | is natural skincare safer than chemicals
    are essential oils in a face cream a red flag | are parabens actually bad
    alcohol denat is 2nd on the label, problem? | what does non comedogenic even mean
    the smell of this aftershave takes my breath away, is fragrance bad
    an app says my cream is toxic, should i bin it | are long ingredient names bad
    is paraffin in creams harmful | do skincare chemicals get into your blood | is limonene bad`,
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
    can you make me a starter kit | do men even need skincare | how do i get better skin in general
    is once a day enough | rate my routine, just wash and moisturise
    what should i be doing every day | teenager wanting a first routine
    im a 40 yr old man who has never done anything, whats step one
    can someone just tell me what to do morning and night | what do i actually need vs what is fluff
    i work night shifts, when do i do am and pm | what do i pack for a week away, hand luggage only
    is 10 steps too many | do i really need to do stuff both morning and night
    i have 2 minutes in the morning, what matters most
    i want to start taking care of myself, face wise | whats the 80/20 of skincare
    too lazy for all this, whats the one thing | total noob, point me in the right direction
    how do i make it a habit | do guys really need all this | whats a solid daily regimen
    i keep forgetting to do it at night`,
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
    what do i apply straight after washing | can i mix them all in my hand | why do my products pill
    is moisturiser the last thing at night | shower first or skincare first
    do i need to wait after serum or just slap the next thing on
    serum then cream or cream then serum | ive got 4 bottles and no idea what sequence they go in
    spf goes on top of the moisturiser right? | does differin go under or over lotion
    little eraser crumbs come off my face when i rub in the last step
    how long to wait between each layer | where in the lineup does an oil go
    face wash, toner, spf, lotion. correct? | should the medicated gel touch bare skin
    does it matter which one i put on last | do i do skincare before or after brushing and showering`,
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
    could hard tap water be the problem | is it bad to not wash my face | do i rinse with cold water
    what ph should a cleanser be | does cleanser need to foam | is shampoo running on my face bad
    how to wash properly | is it ok to only wash at night | do shower filters help skin
    how often should i shower | is a gentle cleanser enough | should i rub or pat with the towel
    is it gross that i dont use face wash | shower water or sink water for the face, does it matter
    my face wash has little beads and leaves me tight, should i change it
    are face wipes ok when im too tired | foaming or cream wash for me
    face feels squeaky and tight after washing, thats good right
    can i use my shower gel on my face | is just water enough in the morning
    does sunscreen come off with normal face wash | do i need to double cleanse
    am i hurting my skin by washing 3 times a day | is it bad to wash my face in the shower
    i use dove bar on everything, problem? | does the ph of a wash matter
    do you pat or air dry your face | is not washing your face at all better
    whats the right way to clean my face
    how do i get grime off my face after a day in the workshop
    softer water made my skin better on holiday why`,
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
    can i skip moisturiser | good face cream for winter | do i need different ones for day and night
    moisturiser that isnt shiny | is one pump enough | should i moisturise my body too
    what should i look for in a moisturiser | do i put moisturiser on if im just staying home
    hate the feeling of cream on my face, alternatives?
    will my skin get lazy if i moisturise daily | how much moisturiser per go
    can i just use body lotion on my face | should i let my face air out at night with nothing on it
    is nivea in the blue tin fine for face | does my skin need to breathe overnight
    all these options make me dizzy, just tell me a moisturiser
    whats a light daily lotion for the face | is it bad to never moisturise
    gel or cream for summer | whats the point of face cream
    my lotion just sits on top and doesnt sink in | something hydrating that isnt shiny`,
  skin_type: `
    how do i work out my skin type | am i oily or combination | oily nose but dry cheeks
    dry versus dehydrated | can skin type change | how would i know if my skin is sensitive
    greasy and tight at the same time | no idea what kind of skin i have
    what does combination mean | what counts as normal skin | shiny forehead and flaky chin
    is there a test for skin type | can you be oily and dehydrated | no idea if im oily or dry
    some days im oily some days dry, what am i | how can i tell if i have sensitive skin
    what are the skin types | is my skin dry or just dehydrated
    oily in summer dry in winter, which am i | does skin type matter
    is mens skin different from womens | how do people know what their skin type is
    greasy nose but dry cheeks what is that | how do i know if i count as sensitive
    can your skin type change as you get older | how do i work out what kind of skin i have
    is mens skin really different from womens | oily and flaky at the same time how
    not sure if im oily or just dehydrated | forehead shines but the rest flakes
    what category is my face`,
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
    how fast will i notice anything | have i hit a plateau | do products lose their effect over time
    how long do i stick with something before calling it
    if i stop will everything go back to how it was
    how long should i give a product before binning it | when will i actually see a difference
    progress seems to have stalled after a good first month
    2 weeks in and nothing, is this a waste of time | how many weeks is a fair trial
    been at it a month, should i see something by now | why is this taking so long
    how do i know if a product is doing anything | do i have to keep this up forever
    it worked at first and now it doesnt`,
  product_choice: `
    is expensive skincare better | cheapest products that work | is cerave a good brand
    can i use my girlfriends products | are mens products different
    what is worth spending money on | do i have to stick to one brand
    supermarket stuff good enough | im broke, what should i buy
    is the fancy stuff really better than nivea | i have 20 dollars, what do i get
    cerave or cetaphil | is the ordinary any good | are subscription kits for men worth it
    how do i pick a product | do i need to switch products now and then | is korean skincare better
    are tiktok products overhyped | medical grade versus drugstore | which brands do you trust
    is la mer really better than nivea | ive got 20 quid, what do i get
    are mens skincare lines a scam | whats a decent cheap brand | is kiehls worth the money
    do i need the pricey stuff or is supermarket ok | can a guy use womens moisturiser
    is stuff aimed at guys any different | is it worth paying more | where should i buy skincare
    are amazon products fake | best value brand | do you get what you pay for
    how much should a routine cost | is lumin or tiege hanley worth it | can i trust reviews
    student budget, what brands | are all in one products any good
    is the own label version identical | is bulldog any good or just marketing
    whats the best bang for buck | should i just nick my wifes stuff
    is korean stuff better than western | is cerave or cetaphil better | got 30 bucks, what do i buy
    do all my products need to be the same brand
    the acne tablets are hard to swallow price wise, cheaper options? | is aldi skincare any good
    which brands are legit and not just marketing | is aesop worth it
    where should i splurge and where save | is bulldog decent`,
  product_storage: `
    does moisturiser expire | can i use out of date sunscreen | should i keep serum in the fridge
    my cream smells funny | how long does it last once opened | left my products in a hot car
    old bottle at the back of the cupboard, usable | it has gone watery and separated
    how long is an open tube good for | is the bathroom a bad place to keep products
    what does 12m on the jar mean | two year old sunscreen, bin it | serum changed colour
    my parcel froze in the post | when should i throw things out | are jars unhygienic
    is the bathroom a bad place to keep this stuff | does retinol go bad
    my moisturiser is like 3 yrs old, ok? | is expired stuff harmful | how do i know it has gone off
    cream has split | does heat ruin products | can i decant into travel bottles
    how long does sunscreen keep | unopened for three years, still fine
    moisturiser was left open all week, is it ruined | moisturiser has gone watery and smells funny
    left my stuff in a hot car all weekend, ruined? | should i keep my serums in the fridge
    does face wash go off | how long is an opened tube good for | found an old jar from 2021
    my cream froze in the van | are tubs unhygienic compared to pumps
    can i decant into travel pots | theres no date on the bottle`,
  optional_products: `
    is toner necessary | are clay masks worth it | what is a serum and do i need one
    do led masks work | is gua sha a scam | should i get a facial | what is an essence
    can men wear concealer | are skincare gadgets any good | what does toner do
    are sheet masks pointless | is a face steamer useful | jade roller, legit | do i need face oil
    is a charcoal mask good | which extras are a waste | do i need a neck cream
    are face mists useful | is an electric cleansing gadget worth it
    gf bought me a jade roller, legit? | what does toner even do
    do i need all these serums and essences | how often should i do a clay mask
    is a face serum necessary or a gimmick | how often can i use a clay mask | is a pore mask useful
    what is the point of essence | should i buy a microcurrent device
    is a professional facial worth it | do i need a separate night serum | what is toner for
    is rose water spray pointless | is primer a thing for men | is a toner just expensive water
    wife wants me to do sheet masks with her, any benefit | is a charcoal mask doing anything
    are led masks a gimmick | gua sha for jawline? | whats an essence | does a guy need a serum
    sheet masks worth it? | do i need toner | do i need a face mist
    is a professional facial worth the money | are those high frequency wands real
    whats astringent for | is tinted moisturiser or bb cream ok for guys | do neck creams matter
    is a facial steamer useful`,
};
