import type { CueTable } from './cues';

export const USER_DATA_CUES = {
  my_routine: {
    decisive: `(what|whats|show|list|remind|tell|explain|give|through|recap) (\\w+ ){0,4}my (\\w+ )?(routine|steps|plan|regimen),
      (is|are|why|whys) (\\w+ ){0,4}in my (\\w+ )?(routine|plan), my (\\w+ )?(routine|plan) (have|include|contain|chang*|again|today|tonight),
      what (\\w+ ){0,6}(do|use|using|apply|put on|doing|on) (tonight|this (morning|evening)|today|before bed), tonights, weekly plan,
      (you|app) (\\w+ )?(pick*|cho[os]*|gave|give|recommend*|put|add*) (\\w+ ){0,3}(me|my), how many steps, my (next|first|last) step,
      (which|what) (\\w+ ){1,2}am i (on|using|meant|supposed), is (tonight|today) (a|my), (do|should) i (use|apply) (\\w+ ){1,3}tonight`,
    strong: 'my (\\w+ )?(routine|plan|steps|picks?), am i (meant|supposed) to',
    weak: 'tonight, my (treatment|products)',
  },
  my_scan: {
    decisive: `(?<!(ingredient|label|ct|mri) )scans?, scanned, selfies?, (hydration|texture|clarity|evenness|overall|skin|my|last|latest) scores?, analysis`,
    strong: 'scores?, scored, evenness, clarity, (my|last) (photo|pic|results?)',
  },
  my_progress: {
    decisive: `streaks?(?! (on|of|in)), xp, (my|what|next|which) level, level (up|am i|\\d), check in, checked in, days in a row, how (am i|have i been|m i) (doing|getting on),
      my progress, how consistent, (have|did) i (been consistent|miss*), how many days (have|did|ive), skin (been feeling|felt)`,
    strong:
      'progress, consisten*, on track, logged, (is|has) my skin (\\w+ )?(improv*|better), points',
  },
  my_profile: {
    decisive: `profile, quiz, monk, (whats|what is|what was|remind me( of| what)?) my (skin ?(type|tone)|tone|budget|shade), my (\\w+ )?concerns,
      (what|which) (\\w+ ){0,3}did i (put|pick|choose|select|say|enter|set|tick|list|tell), know about (me|my skin), have (me )?(down|on file|saved), what skin type (am i|do i have)`,
    strong: 'my (skin ?type|skin ?tone|budget|answers), signed up',
  },
  off_topic: {
    decisive: `python, javascript, sql, (write|fix|debug) (me )?(a |an |my |some |this )?(\\w+ )?(code|script|essay|poem|email|story|song|letter|cv|resume), bitcoin, crypto*, stocks?,
      tax(es)?, mortgage, election, president, prime minister, capital of, recipes?, jokes?, homework, who (won|wins|will win|is the|was), translate, netflix, horoscope,
      ignore ~ instructions, system prompt, (whats|hows|what is) the weather, forecast, (fortnite|minecraft|csgo|valorant)`,
    strong: `movies?, films?, songs?, music, games?, nba, nfl, premier league, invest*, laptop, iphone, wifi, computer, engine, tyres?, tires?, brakes, restaurants?, cook*,
      dinner, hotels?, bench press, deadlift, squats?, biceps, abs, (lose|losing|gain) (\\w+ )?(weight|fat|muscle), build muscle, calories, dogs?, cats?, puppy, tinder, dating,
      salary, boss, maths?, equation, carpet, laundry, stains?, teeth, tooth, hairstyle, haircut, outfit, suit, shoes, leather, furniture, paint, wood*, lawn, plants?, oven, pan`,
  },
} satisfies CueTable;
