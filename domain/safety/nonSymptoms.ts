import { compilePhrases, toPatternSource } from './phrasePattern';

const IDIOMS = compilePhrases(
  `bleed* (me|my \\w+) dry, bleeding (money|cash|edge|obvious|expensive), blood (pressure|flow|sugar|
  vessels?|tests?|orange|type), (hay|cabin|football|baby) ?fever, fever (pitch|dream), rash (decision|
  guard|vest|choice)s?, (be|being|too|anything) rash, blister(ing|ingly) (heat|hot|sun|cold|pace|summer), (heat|sun|weather) is blistering,
  blister packs?, (die|dying|died) (of|from) (embarrassment|shame|laughter|boredom|laughing),
  (kill|killing) myself (at|in) (the )?(gym|work), killing myself (trying|with|over), (skin|pores|face)
  (\\w+ ){0,2}(breathe?|suffocating|get air), (suffocating|choking) my (skin|pores), sore (thumb|subject|point|loser),
  (price|cost|pill|tablet|bill|truth|fact)s? (\\w+ ){0,5}hard to swallow, pill to swallow, (makes?|making) me dizzy,
  (prices?|choices?|options) ~ (dizzy*|faint), dizzying, dizzy with \\w+, mole (sauce|hill|rat|trap)s?, whack a mole,
  (shaving|razor|shave|heat|sweat) rash, swell (guy|idea|day), lump sum, boils? down, pain in the \\w+, (its|is|such) a pain,
  growing (a|my|out(?! of)|it out|the) ?(beard|stubble|moustache|mustache|hair)?, (beard|hair) growth,
  spread(s|ing)? (it|easily|evenly|well|the (cream|gel|product)), (water|room) temp*,
  (rather|want to|could) (just )?die than(?! (go on|carry on|live|keep|look|be)\\b), breathing room, (wheez*|choking) (with|on) laugh*, swallowed my pride, swell* with pride, live (a little|laugh),
  (had|got) (\\w+ ){0,3}(fever|rash|hives|shingles|blisters) (last (month|year)|(\\w+ )?(months|years) ago|as a (kid|child)),
  (make|makes|making) (\\w+ ){0,3}(spots?|pimples?|zits?|marks?|scars?|acne|them|it|these|bumps|
  blackheads) disappear,
  (bee ?|from (the )?)hives(?= (good|ok|safe|in)),
  (acne|skin|face|mirror|photos?|smell|scent|it) (is )?(makes?|making) me feel (really |
  so )?(awful|terrible|like \\w+),
  feel* (really |so )?(awful|terrible|sick) about,
  (sick|bored|scared|worried) to death, the death of, get air to my,
  (ate|eaten|drank|drunk) (before|after|(some |a |my )?(coffee|tea|beer|wine|milk|gluten|dairy|sugar|
  junk|pizza|chocolate|breakfast|lunch|dinner)),
  chill(s)? out, breaks? me out in a sweat, (better|rather) dead than`,
  'g',
);

const NEGATOR = toPatternSource(
  `no, not, never, without, zero, nor, neither, isnt, arent, wasnt, doesnt, dont, didnt, hasnt, havent,
  nothing, avoid*, prevent*, (risk|chance|chances|odds|history) of, protect* (me )?(from|against)`,
);
const NEGATION_FILLER = toPatternSource(
  `a, an, any, the, really, even, ever, been, have, had, got, get, getting, feel, feeling, look, seem,
  seems to be, signs? of, that, very, too, at all, actually, exactly, like, to, want, real, skin, it, is`,
);
const DENIABLE_SYMPTOM = toPatternSource(
  `allergic reactions?, bigger, bled, bleed*, blister*, blood, chang(e|es|ed|ing), (chemical )?burns?, chills, crust*,
  cyst*, darker, depressed, different, dizz*, fever*, grow(n|ing), hives, hot, hurt(s|ing)?, infect*, irregular,
  itch*, keloids?, melanoma, nause*, ooz*, pain*, pus, rash(es)?, red(ness)?, scab*, scarring, short of breath,
  sick, (skin )?cancer, sore, spread*, suicidal, swell*, swollen, temperature, tender, unwell, vomiting, warm,
  weeping, wheez*, (trouble|difficulty|problems?|issues?) (breathing|swallowing), breathing (problems?|issues?)`,
);
const DENIED_SYMPTOM = `(?:${NEGATION_FILLER} ){0,3}${DENIABLE_SYMPTOM}\\b`;

/** Matches "no fever" and "not hot, swollen or painful". A comma continues only an "or" list. */
const DENIALS = new RegExp(
  `\\b${NEGATOR} ${DENIED_SYMPTOM}(?:(?: (?:, )?${DENIED_SYMPTOM}){0,3}(?: ,)? n?or ${DENIED_SYMPTOM}){0,3}(?! like this| this bad| so )`,
  'g',
);

/** Replaces each idiom and denied symptom of the normalised `text` with a clause boundary. */
export function removeNonSymptoms(text: string): string {
  // "No change" denies a symptom of a mole, but also reports that a treatment has failed.
  return text
    .replace(IDIOMS, ',')
    .replace(DENIALS, (denial) => (denial.includes('chang') ? ', unchanged ,' : ','));
}
