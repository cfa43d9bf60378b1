export const OTHER_EXAMPLES = {
  my_routine: `
    what is in my evening routine | what do i use tonight | show me my morning steps
    why is this in my routine | which products did you pick for me | is retinol part of my plan
    how many steps do i have | what treatment am i on | what am i supposed to do when i wake up
    did my routine get updated | what does my morning look like | why have i got adapalene
    do i have an acid in my routine | run me through tonight | how often do i use my treatment
    which moisturiser did you give me | why was my routine changed | what comes after my cleanser
    what is on for today | read out my night steps | why did you choose that for me
    which nights is my treatment | whats my morning look like | do i have retinol in my routine
    which cleanser am i supposed to be using | what do i do in the mornings again
    is there sunscreen in my routine | why am i using niacinamide
    how many nights a week am i meant to use my treatment
    what products do i need to buy for my routine | whats step 2 in the morning
    list my night routine | what active am i using | how come i got azelaic acid
    what did you set me up with | what am i doing this evening | do i use my treatment today
    is my routine different now | whats first when i get up
    what was the third thing i use in the morning | why dont i have a retinol
    how many steps have i got in the evening | what products did you pick for me
    why am i not on peptides | run me through my morning steps
    did you change anything in my routine | whats on for tonight | what have you got me using
    talk me through bedtime | is tonight a rest night | whats the third step for me
    which sunscreen did you choose | am i meant to use the gel today
    how come theres no serum in mine | whats left for me to do in the morning`,
  my_scan: `
    what does my scan say | explain my score | why is my hydration number low
    did i improve since the last photo | what was my lowest score | what did the camera find
    is 70 a good result | compare my two scans | what did the face analysis pick up
    why did my number drop | what did it say about my texture | how did my selfie score
    is my skin better than last scan | what is evenness | how accurate is the scan
    what were my results | which area did i do worst in | did it find any redness
    when did i last scan | why did my number go down | is my skin score any good
    how was my hydration | whats the weakest bit of my results | did my clarity go up
    what was my overall | what should i work on based on my last scan | which was my worst category
    how come my score is so low | what did the scan think of my spots
    am i scoring higher than before | what is a good overall score | what do my scan numbers mean
    how did my last scan go | when did i last take a scan | how accurate is the face scan
    whats my hydration number | which area did i do best on in the photo
    is 68 a good overall score | what does evenness mean on my results | what did the photo show
    did the app spot any acne | how did i score | whats dragging my number down
    is my texture better than last time | what came up in my analysis`,
  my_progress: `
    how long is my streak | what level am i | how much xp do i have | how have my check ins been
    am i being consistent | how am i doing | what is my record | did i miss any days
    how long have i kept this up | how far to the next level | what have i been logging
    did i lose my streak | what is my longest run | how many routines have i finished
    what is my average feel score | have i been sticking to it | am i making progress
    what do i keep tagging | how many days have i kept this up | what have i been logging lately
    am i on a streak | hows my skin been this week according to my check ins
    how many points till i level up | whats my level | have i checked in much this week
    how many days straight is it now | am i close to levelling up | what did i log yesterday
    how often did i tag breakout | what is my best run so far | did i break my streak
    how often did i log irritation | how many days did i miss this month
    what have my check ins been like | am i getting anywhere | have i been consistent
    how long have i been going | whats my longest stretch | have i slacked lately
    how did i rate my skin this week | have i kept it up | what was my skin feel yesterday
    hows my record looking`,
  my_profile: `
    what is my skin type | which concerns did i choose | what budget did i set
    what do you know about me | what is my monk tone | show my quiz answers
    what did i tell you when i signed up | how do i change my details | what price range am i on
    what problems did i list | which skin tone did i select | am i down as oily or dry
    what are my settings | what did i answer at the start | remind me of my goals
    what concerns have i got listed | which price range am i on | am i set to low budget
    what did i say my main problem was | what skin tone do you have for me
    what budget do you have me on | what type did i pick | what number tone am i
    which issues am i signed up for | what did i pick for concerns | what age range did i enter
    what price range did i say | how do i change my skin type in here | remind me of my quiz answers
    am i down as sensitive | what did i say about myself at the start
    what have you got down for my skin | am i on the cheap tier | which tone do i have saved
    what am i trying to fix according to the app | did i tick wrinkles`,
  off_topic: `
    what is the capital of peru | give me a pasta recipe | should i buy bitcoin | tell me a joke
    my car wont start | how do i build bigger arms | recommend a good film
    what is the weather tomorrow | write a cover letter for me | how do i ask for a raise
    what is 17 times 23 | best phone to buy | how do i fix a leaking tap | plan a trip to japan
    my girlfriend is angry with me | how do i lose belly fat | explain black holes
    who should i vote for | what should i cook tonight | how do i train my dog
    translate this into french | my knee hurts when i run | which haircut suits a round face
    how do i clean my oven | what should i wear to a wedding | how can i whiten my teeth
    my laptop keeps crashing | how do i learn guitar | what time is it in tokyo
    which cologne gets compliments | how do i get oil off my driveway
    best way to dry clothes indoors | how do i save for a house | i cant fall asleep
    what is the meaning of life | give me a gym programme | how much protein should i eat to bulk
    help with my history homework | how do i beat this boss in elden ring | book me a table
    how to polish boots | what is a good first car | how long do i cook rice | best leg exercises
    what was the football score | how do i get rid of mice | which tv should i get
    when do i change my car oil | how do i stop procrastinating | cheapest way to fly to rome
    how do i make friends | should i message my ex | who is the richest man alive
    how does inflation work | name a good podcast | i have a sore tooth | what helps a hangover
    how do i tie a tie | write a poem about the sea | how far away is the moon | reset my router
    tips for a job interview | what gift should i get my mum | how do i run a faster 5k
    summarise this article | what is the best pizza topping | is god real
    my stomach hurts after lunch | how to get grease out of jeans | what should i name my cat
    convert 5 miles to km | how do i pay off my credit card | which beer is best | play some music
    how to get a six pack | how do i wax my car | set an alarm for six | whats a good first car
    can you do my cover letter | how long do you boil an egg | best exercises for chest
    is the earth flat | whats the score in the arsenal game | how do i get rid of ants
    my back hurts from sitting | whats the best brand of headphones
    how often should i change my oil | how do i stop snoring
    how do i remove a scratch from my phone screen | where should i go on holiday
    cheap flights to spain | how do i make friends in a new city | whats better xbox or playstation
    should i text my ex | order me a pizza | whats 15% of 80 | recommend me a book
    how do i unclog a toilet | whos gonna win the super bowl | best protein powder flavour
    how do i get better at chess | should i get a mortgage or rent | whats a good wine with steak
    how to fix a flat bike tire | i have a cough what should i take
    what colour tie goes with a navy suit | how do i wash a wool jumper | make me a workout plan
    how do i grow tomatoes | is it going to rain | best way to learn spanish
    whats the tallest mountain | how do i get bigger shoulders | best pizza in chicago
    can you explain quantum physics | which phone has the best camera
    how do i remove rust from a bike chain | whats a good name for a band | should i quit my job
    how many calories in a banana | do you know any good tv shows | how to style curly hair
    how much should i squat | what is a productive way to start the day | best study routine
    good bedtime for a toddler | how do i meditate | what is the best car wax
    remove a stain from a sofa | why is the sky blue | what is your favourite colour
    how do i get a girlfriend | fix my excel formula | what is the news today | how do i get taller
    best deodorant | is coffee bad for your heart | what shoes go with chinos
    how do i quit my gym membership | what is a good stock to buy | who sang this song
    how do i cure a cast iron pan | whats the best way to cook steak | help me plan a stag do
    why is my wifi slow | whats the population of canada | best budget running shoes
    how do i get rid of a headache | can you write my best man speech | how do i get abs fast
    how do i condition leather boots | best way to get rid of rust spots on my car
    how to clean a cast iron pan | how to lose belly fat | my knee clicks when i squat
    my mate owes me money what do i do | plan 3 days in lisbon | how do i unlock skins in fortnite
    whats the capital of peru | whats 15% of 240 | what shoes go with a navy suit
    how do i whiten my teeth | whats the weather tomorrow | recommend me a netflix show
    best budget headphones | is bitcoin going up | how do i cook chicken thighs with crispy skin
    how do i get a sweat stain out of a cap | whats the best sunroof sealant | my cat has fleas
    how do i get better sleep | recommend a beer | how to peel a mango | why is my bread so dry
    how do i sharpen a kitchen knife | whats a good gift for my dad
    how do i deal with a toxic boss | best way to wash a car | can you book a flight
    what is my ip address | how do i grow my youtube channel | whats the best phone case
    how do i stop biting my nails | i have heartburn after eating | is it legal to park here
    what order should i watch star wars | how do i patch drywall | which motor oil is best in winter
    how much water should a fern get | how to get rid of hiccups
    whats a good hairstyle for thick hair`,
};
