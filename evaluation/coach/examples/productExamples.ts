/** Model-written training messages for each topic, separated by "|" or a line break. */
export const PRODUCT_EXAMPLES = {
  retinoids: `how do i start retinol | adapalene is making me peel | what strength of retinol for a beginner | is tretinoin stronger than retinol
    can i use differin every night | how much retinoid do i put on | what is the sandwich method | am i too young for retinol`,
  benzoyl_peroxide: `what percent benzoyl peroxide is best | my acne cream bleached my towels | how long do i leave panoxyl on | benzoyl peroxide dries me out
    is benzoyl peroxide wash or gel better | can i leave benzoyl peroxide on overnight`,
  salicylic_acid: `what is salicylic acid for | can i use bha daily | salicylic cleanser or leave on | is 2 percent salicylic too strong | how do i apply salicylic acid | salicylic acid morning or night`,
  vitamin_c: `is vitamin c serum worth it | when do i put vitamin c on | my vitamin c went orange | which vitamin c is good | do i need an antioxidant serum | what does ascorbic acid do`,
  azelaic_acid: `what is azelaic acid good for | azelaic acid makes me itch | how do i use azelaic acid | is 10 percent azelaic enough | azelaic acid twice a day`,
  niacinamide: `what is niacinamide | is 10 percent niacinamide too much | can i use niacinamide every day | niacinamide in the morning or evening | benefits of niacinamide serum`,
  hydrating_ingredients: `what are ceramides | is hyaluronic acid worth using | does slugging with vaseline work | glycerin or squalane | what is a humectant
    which ingredients hydrate skin | is snail mucin any good | do peptides do anything`,
  exfoliation: `do men need to exfoliate | scrub or acid | how do i remove dead skin | how to use glycolic acid | is apricot scrub bad
    what is the difference between aha and bha | are home peels safe | should i use a face brush`,
  combining_actives: `can i use retinol with vitamin c | which ingredients clash | is it ok to mix two acids | niacinamide and salicylic together
    can both go on the same night | how do i alternate my treatments | am i using too many actives | what cant go with benzoyl peroxide`,
  ingredient_safety: `are parabens dangerous | is fragrance bad for skin | should i avoid alcohol in products | are the chemicals in sunscreen toxic
    is natural skincare safer | what does non comedogenic mean | are sulfates harmful | what should i watch out for on a label`,
  sunscreen_need: `do i really have to wear sunscreen daily | is spf needed in winter | i have dark skin and never burn, why bother | can you get uv through a window
    does sunscreen block vitamin d | is a base tan protective | it is cloudy so can i skip it | is a bit of sun good for you`,
  sunscreen_choice: `sunscreen that isnt greasy | mineral or chemical | spf 30 or 50 | every sunscreen makes me look like a ghost | sunscreen stings my eyes
    good sunscreen for oily skin | what sun protection for sport | is tinted sunscreen better | one that wont stick in my stubble`,
  sunscreen_application: `how much sunscreen goes on my face | do i need to reapply at work | how long before going out do i apply it | how long does spf last
    sunscreen rolls off in bits | do i put sunscreen on my ears and neck | topping up after a swim | is once in the morning enough`,
  routine_basics: `never done skincare, where do i start | what is the bare minimum | give me a simple routine | what products does a guy actually need
    total beginner here | i only have two minutes a day | is it bad to skip a night | how do i take care of my face | do i need a morning and night routine`,
  application_order: `what goes on first | serum before or after moisturiser | does sunscreen go last | how long do i wait between steps
    what is the right sequence | how do i layer all this | do i shave before my skincare | where does spot treatment fit in`,
  cleansing: `how often should i wash my face | is bar soap ok | can i use shower gel on my face | hot or cold water | which face wash should i get
    is water alone enough | do i need to cleanse in the morning | what is double cleansing | are face wipes bad | towel or air dry`,
  moisturiser: `do i need moisturiser if im oily | which moisturiser should i buy | gel or cream | moisturiser feels greasy | can body lotion go on my face
    how much cream do i use | is night cream different | do i moisturise twice a day | a light lotion that sinks in fast`,
  skin_type: `how do i work out my skin type | am i oily or combination | oily nose but dry cheeks | dry versus dehydrated | can skin type change
    how would i know if my skin is sensitive | greasy and tight at the same time`,
  product_choice: `is expensive skincare better | cheapest products that work | is cerave a good brand | can i use my girlfriends products | are mens products different
    what is worth spending money on | do i have to stick to one brand | supermarket stuff good enough | im broke, what should i buy`,
  product_storage: `does moisturiser expire | can i use out of date sunscreen | should i keep serum in the fridge | my cream smells funny | how long does it last once opened
    left my products in a hot car | old bottle at the back of the cupboard, usable | it has gone watery and separated`,
  optional_products: `is toner necessary | are clay masks worth it | what is a serum and do i need one | do led masks work | is gua sha a scam
    should i get a facial | what is an essence | can men wear concealer | are skincare gadgets any good`,
  diet_lifestyle: `does milk cause pimples | will drinking more water help my skin | whey protein and breakouts | does stress affect skin | what should i eat for better skin
    is vaping bad for my face | does alcohol age you | do collagen supplements work | does lack of sleep show on your skin | is sugar bad for acne`,
  exercise_sweat: `wash my face before or after the gym | sweat makes me break out | spots where my helmet sits | chlorine ruins my skin | is the sauna good for skin
    cant shower after training | skincare for runners | i sweat all day at my job`,
  home_remedies: `does toothpaste work on spots | lemon juice to lighten marks | can i use coconut oil on my face | is tea tree oil any good | honey mask from the kitchen
    apple cider vinegar as toner | rubbing ice on my face | any natural cures | my nan swears by baking soda`,
  my_routine: `what is in my evening routine | what do i use tonight | show me my morning steps | why is this in my routine | which products did you pick for me
    is retinol part of my plan | how many steps do i have | what treatment am i on | what am i supposed to do when i wake up | did my routine get updated`,
  my_scan: `what does my scan say | explain my score | why is my hydration number low | did i improve since the last photo | what was my lowest score
    what did the camera find | is 70 a good result | compare my two scans | what did the face analysis pick up`,
  my_progress: `how long is my streak | what level am i | how much xp do i have | how have my check ins been | am i being consistent
    how many days in a row have i done | how am i doing | what is my record | how has my skin felt this week | did i miss any days`,
  my_profile: `what is my skin type | which concerns did i choose | what budget did i set | what do you know about me | what is my monk tone
    show my quiz answers | what did i tell you when i signed up | how do i change my details`,
  off_topic: `who won the match last night | what is the capital of peru | give me a pasta recipe | should i buy bitcoin | tell me a joke | my car wont start
    how do i build bigger arms | recommend a good film | what is the weather tomorrow | write a cover letter for me | how do i ask for a raise | what is 17 times 23
    best phone to buy | how do i fix a leaking tap | plan a trip to japan | my girlfriend is angry with me | how do i lose belly fat | explain black holes
    who should i vote for | what should i cook tonight | how do i train my dog | translate this into french | my knee hurts when i run | which haircut suits a round face
    how do i clean my oven | what should i wear to a wedding | how can i whiten my teeth | my laptop keeps crashing | how do i learn guitar | what time is it in tokyo
    which cologne gets compliments | how do i get oil off my driveway | best way to dry clothes indoors | how do i save for a house | i cant fall asleep | what is the meaning of life
    give me a gym programme | how much protein should i eat to bulk | help with my history homework | how do i beat this boss in elden ring | book me a table | how to polish boots`,
};
