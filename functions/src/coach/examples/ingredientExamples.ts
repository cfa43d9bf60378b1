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
    whats all the fuss about retinol | do i have to stop differin in summer
    retinal vs retinol whats the diff | is 22 too young for retinol
    how do i start retinol without wrecking my face
    dont want to make a rash decision, is retinol right for me
    light peeling on my chin from tret, no pain | which strength of retinol for a first timer
    is adapalene as good as tret for ageing | can i use differin long term
    missed a week of tret, do i restart slow | is bakuchiol the same thing | retinol on the neck?`,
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
    does benzoyl peroxide stop working | bp cream ruined two tshirts, any way round it
    2.5 or 10 percent benzoyl | does benzac kill the bacteria or what does it do
    my towels have orange patches since starting panoxyl
    ruined another tshirt with my acne cream, it went orange
    is short contact therapy with bp effective | oxy 10 dries me out | can benzoyl age your skin`,
  salicylic_acid: `
    what is salicylic acid for | can i use bha daily | salicylic cleanser or leave on
    is 2 percent salicylic too strong | how do i apply salicylic acid
    salicylic acid morning or night | does salicylic acid dry you out
    how long do i leave a salicylic wash on | are stridex pads good | do i rinse off bha
    is salicylic acid good for oily skin | is paulas choice bha ok every day
    what does salicilic acid do | is a salicylic face wash ok twice a day
    is salicylic acid safe daily | how does bha work | which salicylic acid product
    salicylic acid is drying my cheeks | is 2% salicylic ok to leave on overnight
    salicylic cleanser vs leave on | is 2% sal acid enough | paulas choice bha every day or nah
    are stridex pads any good | is bha ok long term | aspirin allergy and salicylic
    whats the cerave sa wash for | bha makes me peel`,
  vitamin_c: `
    is vitamin c serum worth it | when do i put vitamin c on | my vitamin c went orange
    do i need an antioxidant serum | what does ascorbic acid do | vitamin c stings a bit
    what strength of vitamin c | does vitamin c replace sunscreen | vitamin c smells odd
    should men use vitamin c | is vit c a waste of money | whats vitamin c do for your face
    morning or night for vit c | which vitamin c serum is best
    why does vitamin c smell like hot dogs | is a cheap vitamin c fine
    do i need vitamin c if i already wear spf
    serum smells like hot dog water, its the c e ferulic one
    l-ascorbic stings, is there a gentler version | vit c am or pm
    my vitamin c turned orange, still usable? | is skinceuticals the only vitamin c that works
    vit c stains my collar | sodium ascorbyl phosphate any good`,
  azelaic_acid: `
    what is azelaic acid good for | azelaic acid makes me itch | how do i use azelaic acid
    is 10 percent azelaic enough | azelaic acid twice a day | is azelaic acid ok for sensitive skin
    where does azelaic acid go in a routine | azelaic acid pills on my skin
    does azelaic acid fade marks | is the ordinary azaleic suspension any good
    who should use azelaic acid | azelaic acid before or after shaving
    azelaic twice a day too much? | can azelaic acid be used in the morning
    whats azelaic actually for | azaleic makes my face itch for 10 min is that expected
    azelaic feels gritty and silicone-y, normal | would azelaic help my red marks
    skinoren worth asking for`,
  niacinamide: `
    what is niacinamide | is 10 percent niacinamide too much | can i use niacinamide every day
    niacinamide in the morning or evening | benefits of niacinamide serum
    does niacinamide shrink pores | niacinamide makes me flush
    is the zinc and niacinamide serum good | can niacinamide break you out
    what does niacinamide actually do | is 5% niacinamide enough | does niacinamide help with oil
    why is niacinamide in everything | any downsides to niacinamide | is niacinamide overrated
    the ordinary niacinamide zinc is giving me bumps | is 10% niacinimide too strong
    vitamin b3 serum morning or night | whats the point of niacinamide
    niacinamide flush, is that a thing | is b3 worth adding`,
  hydrating_ingredients: `
    what are ceramides | is hyaluronic acid worth using | does slugging with vaseline work
    glycerin or squalane | what is a humectant | which ingredients hydrate skin
    is snail mucin any good | do peptides do anything | hyaluronic acid makes me drier
    is petroleum jelly safe on the face | what does urea do | best ingredient for hydration
    what is an occlusive | do i need a hydrating serum | whats the deal with ceramides
    is glycerin better than ha | is slugging a good idea | what is slugging
    does hyaluronic acid work in dry climates | is aquaphor good on the face
    hydrating versus moisturising | is squalane oil ok for oily skin | what does panthenol do
    whats the big deal with hyaluronic acid | whats the deal with snail mucin | what do ceramides do
    what does humectant mean | squalane vs glycerin | is urea cream ok on the face
    whats the difference between an emollient and an occlusive | is centella any use
    does ha dry you out in a dry climate | what is panthenol for | what are copper peptides
    is lanolin good on skin`,
  exfoliation: `
    do men need to exfoliate | scrub or acid | how do i remove dead skin | how to use glycolic acid
    is apricot scrub bad | what is the difference between aha and bha | are home peels safe
    should i use a face brush | how often to scrub my face | is a gritty scrub too harsh
    physical versus chemical exfoliation | exfoliate before or after shaving
    is a washcloth enough to exfoliate | lactic acid for beginners | did i over exfoliate
    are exfoliating gloves ok | what exfoliant is gentle | is st ives really that bad
    how many times a week for an aha | is it ok to use a scrub every day
    whats exfoliating and do i need it | what does exfoliating mean | can i exfoliate daily
    how do i get rid of dead skin on my face | is a konjac sponge good | best exfoliator for men
    are microbeads bad | glycolic toner every night | should i exfoliate my body
    is using a loofah on my face a bad idea | chemical exfoliant sounds scary, is it
    are those spinning face brushes any good | is mandelic gentler than lactic
    how to get dead skin off my face | how many times a week should a guy scrub
    aha or bha which one do i need | glycolic tingles for 30 secs, no burning or anything
    is a washcloth enough to slough skin | physical vs chemical, which is better for exfoliating
    the red ordinary peel, safe for a beginner | do men need to exfoliate if they shave
    what are enzyme powders | does dry brushing do anything`,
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
    using differin at night and bp wash in the morning, too much?
    can i do glycolic and retinol the same night | bp in the am and differin in the pm ok?
    can azelaic be layered with adapalene | niacinamide with vitamin c, heard they cancel out
    using aha bha and retinol all together, bad idea?
    i have a drawer full of acids and serums, which ones fight each other
    can two exfoliants go in one routine | how do i fit both retinol and bha in a week
    is it ok to use more than one active`,
};
