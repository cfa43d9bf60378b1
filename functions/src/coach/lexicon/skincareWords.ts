import { compilePhrases } from '@domain/safety/phrasePattern';

import { ACNE_WORDS, ACTIVE_WORDS, SHAVING_WORDS, SUNSCREEN_WORDS } from './cues';

const SKINCARE_WORDS = compilePhrases(
  `${ACNE_WORDS}, ${ACTIVE_WORDS}, ${SHAVING_WORDS}, ${SUNSCREEN_WORDS}, skin*, face, facial,
    complexion, cheeks?, forehead, chin, jaw*, nose, lips?, eyes?, eyelids?, (eye)?brows?, scalp,
    bald*, beard*, stubble, mo?ustache, pores?, blackheads, wrinkl*, scars?, bumps?, moisturis*,
    cleanser, serums?, toners?, lotions?, (?<!(ice|sour|whipped) )creams?, exfoli*, scrubs?,
    dermatologist, sun ?b*, flak*, itch*, oily, greas(y|eball), spotty, shiny, blemish*, ashy,
    chafe*, razor*, shaver, redness, rosacea, eczema, psoriasis, dandruff, in ?grown*, aftershave,
    (ro)?accutane, isotretinoin, purg*, products?, ingredients?, streak, scans?, selfies?, xp,
    check in, quiz, cerave, cetaphil, nivea, neutrogena, vaseline, parabens?, ceramides?,
    \\w+ marks?, pigment*, hyperpigment*, bacne, knuckles, shower*, razors?, cartridges?,
    fragrance*, parfum, sulph?ates?, chapped, dryness, dull, hydrat*, comedo*, pillow*, sun, tan,
    tann*, uv[ab]?, pih, chestne, freckles?, moles?, dermatitis, hypoallergenic, masks?, balm,
    soap, youthful, kp, milia, pfb, melasma, sebum, goatee, sideburns, t ?zone, flush*, blush*,
    collagen, botox, keratosis, sebaceous, emollient, slugging, regimen, whiskers,
    lather, dewy`,
);

/** True when the normalised `text` has a word that is rare outside skincare and this app. */
export function hasSkincareWord(text: string): boolean {
  return SKINCARE_WORDS.test(text);
}
