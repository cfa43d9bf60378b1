import type { PhraseList } from '@domain/safety/phrasePattern';

/** What a yes/no question asks about its subject. */
export type Claim = 'isAdvisable' | 'isEffective' | 'isNecessary';

/** The subjects for which each claim is true and false. A subject in neither list gets no verdict. */
export const VERDICTS: Record<Claim, { yes: PhraseList; no: PhraseList }> = {
  isAdvisable: {
    yes: `parabens?, silicones?, dimethicone, mineral oil, niacinamide, azelaic acid, hyaluronic acid,
      squalane, glycerine?, ceramides?, (chemical |mineral )?sunscreen, micellar water, creatine,
      (dandruff shampoo|nizoral), aloe( vera)?, concealer, cold water,
      electric (razor|shaver)s?, (wifes|girlfriends|womens) (products|moisturiser|skincare),
      (sunscreen|spf) (on|over) (a |my )?(moles?|birth ?marks?),
      (regular |normal |usual )?moisturiser (under|around) my eyes`,
    no: `tooth ?paste, lemons?( juice)?, baking soda, (apple cider )?vinegar, rubbing alcohol,
      coconut oil(?= (\\w+ ){1,3}(face|moisturiser)), ((bar|hand) soap|shower gel|body wash) (on|for) my face, hot (water|showers?), sun ?beds?,
      tanning( beds?)?, dry shaving, (apricot|walnut|sugar|coffee|salt) scrubs?, smoking, vaping,
      (popping|squeezing) (pimples|spots|blackheads), bleaching creams?,
      expired (sunscreen|products?)`,
  },
  isEffective: {
    yes: `retinol, retinoids?, adapalene, tretinoin, benzoyl peroxide, salicylic acid, azelaic acid,
      niacinamide, vitamin c( serums?)?, (pimple|spot|acne|hydrocolloid) (patch*|stickers?),
      blotting (papers?|sheets?), sunscreen, botox, accutane, isotretinoin`,
    no: `collagen creams?, tooth ?paste, lemon( juice)?, baking soda, (apple cider )?vinegar,
      pore vacuums?, (expensive|luxury) (skincare|products|moisturiser|creams?), no ?fap`,
  },
  isNecessary: {
    yes: 'sunscreen, spf, moisturiser, moisturise, cleanser, wash my face, shaving (cream|gel|foam)',
    no: `toners?, eye creams?, aftershave, beard oil, essences?, (face|sheet|clay) masks?, night cream,
      double cleans*, serums?, exfoliate, supplements?, (expensive|mens) products, breathe( (overnight|at night))?`,
  },
};
