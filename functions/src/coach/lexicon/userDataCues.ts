import type { CueTable } from './cues';

export const USER_DATA_CUES = {
  my_routine: {
    overriding: `(why|whys|is|are|have i got|do i have) (?!it )(\\w+ ){1,4}(in|part of) my
      (\\w+ )?(routine|plan)(?! (ok|okay|good|bad|safe|worth|a good)),
      why (am i (on|using)|have i got|do i have) (a |an |the )?(retin*|adapalene|niacinamide|\\w+
      acid|benzoyl|vitamin c|peptides), why did (you|the app) (give|pick|choose|put|add),
      (do|should|am) i (use|apply|using) (\\w+ ){1,3}tonight,
      my (\\w+ )?routine (have|include|contain), for my routine,
      my (retinol|adapalene|niacinamide|treatment|\\w+ acid) (step|nights?),
      how come (i (have|got)|you (gave|picked|chose|put)), why (dont|havent) i (have|got),
      why (am i not|arent i|isnt there) (on |using )?(a |any )?(retin*|adapalene|niacinamide|
      \\w+ acid|benzoyl|vitamin c|peptides),
      (which|what) (\\w+ ){1,2}did you (choose|pick|give|recommend)`,

    decisive: `(what|whats|show|list|remind|tell|explain|give|through|recap) (\\w+ ){0,4}my
      (\\w+ )?(routine|steps|plan|regimen),
      my (\\w+ )?(routine|plan) (chang*|again|today|tonight),
      what (\\w+ ){0,6}(do|use|using|apply|put on|doing|on) (tonight|this (morning|evening)|
      today|before bed), tonights, weekly plan,
      (you|app) (\\w+ )?(pick*|cho[os]*|gave|give|recommend*|put|add*) (\\w+ ){0,3}(me|my),
      how many steps, my (next|first|last) step,
      (which|what) (\\w+ )?am i (on|using|meant|supposed), whats my (morning|evening|night),
      is (tonight|today) (a|my), set me up,
      whats (on|up|next|due) (for )?(tonight|today|this (morning|evening)),
      my (am|pm) (steps|routine)`,
    strong: `my (\\w+ )?(routine|plan|steps|picks?), am i (meant|supposed) to,
      step (\\d|one|two|three|four), (first|second|third|last|next) step`,
    weak: 'tonight, my (treatment|products)',
  },
  my_scan: {
    overriding: `my (last |latest |recent |skin |previous )?(scans?|selfie),
      (hydration|texture|clarity|evenness|overall) scores?`,
    decisive: `(?<!(ingredient|label|ct|mri) )scans?, scanned, selfies?,
      (hydration|texture|clarity|evenness|overall|skin|my|last|latest) scores?, analysis,
      did (the app|it|the camera) (spot|see|find|detect|pick up)`,
    strong: `scores?, scored, evenness, clarity, (my|last) (photo|pic|results?),
      what did it (say|find|see), my numbers?`,
  },
  my_progress: {
    decisive: `streaks?(?! (on|of|in)), xp, (my|what|next|which) level, level (up|am i|\\d),
      check in, checked in, days in a row, how (am i|have i been|m i) (doing|getting on),
      my progress, how consistent, (have|did) i (been consistent|miss*),
      how many days (have|did|ive), skin (been feeling|felt), days straight, did i (log|tag),
      levell?ing up,
      am i (getting anywhere|improving|on track|keeping up|doing (ok|okay|well)),
      how did i rate, skin feel (score|yesterday), longest (run|stretch)`,
    strong:
      'progress, consisten*, on track, logged, (is|has) my skin (\\w+ )?(improv*|better), points',
  },
  my_profile: {
    overriding: `(price|budget) (range|tier|level|setting) (am|did|do) i,
      am i (set|down|listed) (to|as|for), (in|on) (the|my) (quiz|profile),
      (which|what) (budget|tier|tone|skin ?type) (am i|do you have),
      (change|update|edit|switch) my (skin ?(type|tone)|budget|concerns?|answers),
      did i (tick|select), (have you|you have) got down, am i on the (\\w+ )?(tier|budget)`,
    decisive: `profile, quiz, monk,
      (whats|what is|what was|remind me( of|what)?) my (skin ?(type|tone)|tone|budget|shade),
      my (\\w+ )?concerns,
      (what|which) (\\w+ ){0,3}did i (put|pick|choose|select|say|enter|set|tick|list|tell),
      know about (me|my skin), have (me )?(down|on file|saved), what skin type (am i|do i have),
      (do you have|have you got) (\\w+ )?for me`,
    strong: 'my (skin ?type|skin ?tone|budget|answers), signed up',
  },
  off_topic: {
    decisive: `python, javascript, sql,
      (write|fix|debug) (me )?(a |an |my |some |this )?(\\w+ )?(code|script|essay|poem|email|
      story|song|letter|cv|resume), bitcoin, crypto*, stocks?, tax(es)?, mortgage, election,
      president, prime minister, capital of, recipes?, jokes?, homework,
      who (won|wins|will win|is the|was), translate, netflix, horoscope, ignore ~ instructions,
      system prompt, (whats|hows|what is) the weather, forecast,
      (fortnite|minecraft|csgo|valorant), productiv*, study*, meditat*,
      (bench|squat|deadlift) (at|for|max|more), how much should i (bench|squat|lift|weigh|eat),
      rust*, owes? me,
      my (car|bike|van|truck|phone|landlord|neighbou?r) (is|has|wont|keeps|needs),
      (on|off|from|out of) (my|the|a) (carpet|sofa|couch|walls?|ceiling|driveway|windscreen|jeans)`,
    strong: `movies?, films?, songs?, music, games?, nba, nfl, premier league, invest*, laptop,
      iphone, wifi, computer, engine, tyres?, tires?, brakes, restaurants?, cook*, dinner,
      hotels?, bench press, deadlift, squats?, biceps, abs,
      (lose|losing|gain) (\\w+ )?(weight|fat|muscle), build muscle, calories, dogs?, cats?, puppy,
      tinder, dating, salary, boss, maths?, equation, carpet, laundry, teeth, tooth, hairstyle,
      haircut, outfit, suit, shoes, leather, furniture, paint, wood*, lawn, plants?, oven, pan`,
  },
} satisfies CueTable;
