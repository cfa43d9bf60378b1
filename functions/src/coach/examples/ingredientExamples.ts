export const INGREDIENT_EXAMPLES = {
  retinoids: `
    how do i start retinol | adapalene is making me peel | what strength of retinol for a beginner
    is tretinoin stronger than retinol | can i use differin every night
    how much retinoid do i put on | what is the sandwich method | am i too young for retinol
    what is a retinoid | retinol or retinal | do i use retinol forever
    can retinol go under my eyes | does retinol thin your skin | retinol in summer
    missed a few nights of adapalene | how do i move up in strength | is bakuchiol as good
    should tretinoin go on damp skin | is retinol ok for a 25 year old
    tret is peeling my face off lol how do i cope | should i be on retinol at 30
    whats the difference between retinol and retinoid | is retinol safe long term
    nervous about starting a retinoid | what does tretinoin do | how do i avoid the retinol uglies
    can men use retinol | should i wait after washing before adapalene
    best over the counter retinoid | do i need sunscreen with retinol
    whats all the fuss about retinol`,
  benzoyl_peroxide: `
    what percent benzoyl peroxide is best | my acne cream bleached my towels
    how long do i leave panoxyl on | benzoyl peroxide dries me out
    is benzoyl peroxide wash or gel better | can i leave benzoyl peroxide on overnight
    pillowcase has orange patches from my acne gel | does benzoyl peroxide age you
    spot treat or whole face with benzoyl peroxide | will it bleach my beard
    how does benzoyl peroxide work | is benzoyl peroxide safe long term
    my pillowcases have orange marks since i started the acne gel
    2.5 or 10 percent benzoil peroxyde | is bp wash as effective as the leave on
    can i go in the sun with benzoyl peroxide on | any side effects from benzoyl peroxide
    how do i stop benzoyl peroxide ruining my clothes | short contact benzoyl peroxide
    does benzoyl peroxide stop working | bp cream ruined two tshirts, any way round it`,
  salicylic_acid: `
    what is salicylic acid for | can i use bha daily | salicylic cleanser or leave on
    is 2 percent salicylic too strong | how do i apply salicylic acid
    salicylic acid morning or night | does salicylic acid dry you out
    how long do i leave a salicylic wash on | are stridex pads good | do i rinse off bha
    is salicylic acid good for oily skin | is paulas choice bha ok every day
    what does salicilic acid do | is a salicylic face wash ok twice a day
    is salicylic acid safe daily | how does bha work | which salicylic acid product
    salicylic acid is drying my cheeks | is 2% salicylic ok to leave on overnight`,
  vitamin_c: `
    is vitamin c serum worth it | when do i put vitamin c on | my vitamin c went orange
    do i need an antioxidant serum | what does ascorbic acid do | vitamin c stings a bit
    what strength of vitamin c | does vitamin c replace sunscreen | vitamin c smells odd
    should men use vitamin c | is vit c a waste of money | whats vitamin c do for your face
    morning or night for vit c | which vitamin c serum is best
    why does vitamin c smell like hot dogs | is a cheap vitamin c fine
    do i need vitamin c if i already wear spf`,
  azelaic_acid: `
    what is azelaic acid good for | azelaic acid makes me itch | how do i use azelaic acid
    is 10 percent azelaic enough | azelaic acid twice a day
    is azelaic acid ok for sensitive skin | where does azelaic acid go in a routine
    azelaic acid pills on my skin | does azelaic acid fade marks
    is the ordinary azaleic suspension any good | who should use azelaic acid
    azelaic acid before or after shaving`,
  niacinamide: `
    what is niacinamide | is 10 percent niacinamide too much | can i use niacinamide every day
    niacinamide in the morning or evening | benefits of niacinamide serum
    does niacinamide shrink pores | niacinamide makes me flush
    is the zinc and niacinamide serum good | can niacinamide break you out
    what does niacinamide actually do | is 5% niacinamide enough | does niacinamide help with oil
    why is niacinamide in everything | any downsides to niacinamide | is niacinamide overrated`,
  hydrating_ingredients: `
    what are ceramides | is hyaluronic acid worth using | does slugging with vaseline work
    glycerin or squalane | what is a humectant | which ingredients hydrate skin
    is snail mucin any good | do peptides do anything | hyaluronic acid makes me drier
    is petroleum jelly safe on the face | what does urea do | best ingredient for hydration
    what is an occlusive | do i need a hydrating serum | whats the deal with ceramides
    is glycerin better than ha | is slugging a good idea | what is slugging
    does hyaluronic acid work in dry climates | is aquaphor good on the face
    hydrating versus moisturising | is squalane oil ok for oily skin | what does panthenol do
    whats the big deal with hyaluronic acid`,
  exfoliation: `
    do men need to exfoliate | scrub or acid | how do i remove dead skin
    how to use glycolic acid | is apricot scrub bad | what is the difference between aha and bha
    are home peels safe | should i use a face brush | how often to scrub my face
    is a gritty scrub too harsh | physical versus chemical exfoliation
    exfoliate before or after shaving | is a washcloth enough to exfoliate
    lactic acid for beginners | did i over exfoliate | are exfoliating gloves ok
    what exfoliant is gentle | is st ives really that bad | how many times a week for an aha
    is it ok to use a scrub every day | whats exfoliating and do i need it
    what does exfoliating mean | can i exfoliate daily | how do i get rid of dead skin on my face
    is a konjac sponge good | best exfoliator for men | are microbeads bad
    glycolic toner every night | should i exfoliate my body
    is using a loofah on my face a bad idea | chemical exfoliant sounds scary, is it`,
  combining_actives: `
    can i use retinol with vitamin c | which ingredients clash | is it ok to mix two acids
    niacinamide and salicylic together | can both go on the same night
    how do i alternate my treatments | am i using too many actives
    what cant go with benzoyl peroxide | does one cancel the other out
    retinol and acid on different nights | can i add another serum to what i use
    what should never be layered | is adapalene ok with benzoyl peroxide | what is skin cycling
    got differin and a glycolic toner, ok on the same evening? | does niacinimide cancel out vit c
    can i use salicylic acid and benzoyl peroxide | retinol + vitamin c, yes or no
    is it safe to put retinol on top of salicylic acid | can i use these two together
    which acids can be layered | do i need to space out my actives | is three serums too many
    can i spot treat on top of my retinoid
    using differin at night and bp wash in the morning, too much?`,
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
    which ingredients are red flags | is propylene glycol safe
    what does dermatologist tested mean | app says my moisturiser is toxic, should i worry
    is dimethicone going to suffocate my pores`,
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
    do i honestly need spf just to walk to my car | isnt some sun good for your skin tho`,
  sunscreen_choice: `
    sunscreen that isnt greasy | mineral or chemical | spf 30 or 50
    every sunscreen makes me look like a ghost | sunscreen stings my eyes
    good sunscreen for oily skin | what sun protection for sport | is tinted sunscreen better
    one that wont stick in my stubble | sunscreen makes me shiny
    invisible sunscreen for dark skin | is spf 100 better | spray or lotion
    sweat proof one for building work | hate the feel of sunscreen
    can body sunscreen go on my face | is moisturiser with spf enough | what does pa plus mean
    sunscreen gives me spots | sunblock always leaves my beard white | best spf for sweaty runs
    is there a sunscreen that doesnt smell like the beach | zinc vs regular sunscreen
    want an spf that doesnt feel like paste | what spf should i get | sunscreen that dries matte
    which is better for daily use, 30 or 50 | sunscreen that wont stain collars
    do cheap sunscreens work as well | european versus american sunscreen
    one that doesnt run when i sweat | sunscreen for sensitive eyes | every one i try is too heavy
    is there such a thing as sunscreen that feels like nothing`,
  sunscreen_application: `
    how much sunscreen goes on my face | do i need to reapply at work
    how long before going out do i apply it | how long does spf last | sunscreen rolls off in bits
    do i put sunscreen on my ears and neck | topping up after a swim
    is once in the morning enough | am i using enough sunscreen
    is a pea sized blob of spf enough | still covered by the afternoon
    how do i get sunscreen through a beard | do i have to wash sunscreen off
    does sunscreen work straight away | how do i reapply when im sweaty | do i rub it in fully
    is a pea size enough spf | put spf on at 7am, am i still covered at lunch
    do i really have to reapply every 2 hrs | how long before the beach do i put sunscreen on
    how do people reapply during the day | do i redo it every two hours indoors
    how many fingers of spf | does it need time to sink in before the sun
    do i put it on my eyelids | how do i top up at work | spray sunscreen, how much
    does sweat wash it off | do i reapply after washing my face
    do i need to put more on if i go out at lunch`,
  sunburn: `
    got burnt at the beach | my nose is peeling after a day in the sun | what soothes sunburn
    bright red shoulders from yesterday outside | caught the sun badly on holiday
    how long until a burn fades | is aftersun any use | forgot sunscreen and now im bright red
    burnt my neck golfing | does aloe help a burn | should i peel the skin off
    face is tight and sore from the sun | how do i make the burn go quicker
    can i shave over sunburn | forgot suncream yesterday and im glowing red
    got roasted at a festival, nose is peeling | best thing to put on a sunburned face
    bit pink after being outside | caught too much sun, what now
    face is red from a day at the cricket | best thing for burnt skin
    will my burn turn into a tan | peeling after holiday | forehead got scorched
    should i stop my treatment while burnt | back of my neck got torched at the weekend`,
};
