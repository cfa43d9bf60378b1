import type { Ingredient } from '../roles';
import { findTableIngredient } from '../table/ingredientTable';
import { GENERA } from '../words/genera';
import { PLANT_NAMES } from '../words/plantNames';
import { SPECIES } from '../words/species';
import { splitWords } from '../words/splitWords';
import { getBotanicalRole } from './botanicalRoles';

const GENUS_WORDS = new Set(GENERA);
const SPECIES_WORDS = new Set([...SPECIES, ...GENERA]);

const PARTS = splitWords(`
  BARK BERRY BLOSSOM BODY BRAN BRANCH BUD BULB CALLUS CELL CONE CULTURE ESSENTIAL FLOWER FRUIT
  FRUITING GERM HERB HULL HUSK KERNEL LEAF LICHEN MERISTEM MYCELIUM NEEDLE NUT PEEL PERICARP PETAL
  POD POLLEN PULP RHIZOME ROOT SCLEROTIUM SEED SEEDCAKE SEEDCOAT SHELL SHOOT SKIN SPOROCARP SPROUT
  STALK STEM STRAW THALLUS TUBER TWIG VINE WOOD
`).join('|');

const FORMS = splitWords(`
  ABSOLUTE BALSAM BUTTER CERA EXTRACT FIBER FLOUR GUM JUICE MEAL OILS? POLYSACCHARIDES? POWDER PROTEIN
  RESIN SAP STARCH STEROLS? VESICLES WATER WAX
`).join('|');

/** The part of the plant and the form made from it, as in "FLOWER/LEAF JUICE POWDER". */
const PREPARATION = new RegExp(
  `^(?:(?:${PARTS})(?:[ /]|$))*(?:(?:${FORMS})(?:[ /](?:EXTRACT|EXPRESSED|OIL|POWDER|UNSAPONIFIABLES))*)?$`,
);
const PREPARATION_START = new RegExp(`^(?:${PARTS}|${FORMS})(?:/|$)`);
const HAS_FORM = new RegExp(String.raw`\b(?:${FORMS})\b`);
const MAX_EPITHET_COUNT = 2;

function isEpithet(word: string): boolean {
  return word.split('-').every((part) => SPECIES_WORDS.has(part));
}

/** Returns the Latin name that `words` spell, without an English name that follows it. */
function findLatinName(words: string[]): string | undefined {
  if (!GENUS_WORDS.has(words[0] ?? '')) return undefined;
  for (let length = 1; length <= Math.min(words.length, MAX_EPITHET_COUNT + 1); length++) {
    const latinName = words.slice(0, length).join(' ');
    if (length === words.length) return words.slice(1).every(isEpithet) ? latinName : undefined;
    const isEnglishRest = length > 1 && PLANT_NAMES.has(words.slice(length).join(' '));
    if (isEnglishRest && words.slice(1, length).every(isEpithet)) return latinName;
  }
  return undefined;
}

export interface BotanicalMatch {
  ingredient: Ingredient;
  /** `plantOnly` is a Latin name with no form, such as oil or extract, after it. */
  source: 'latinName' | 'englishName' | 'plantOnly';
}

/** Reads the normalised `name` as a plant in Latin or English, followed by its preparation. */
export function findBotanical(name: string): BotanicalMatch | undefined {
  const words = name.split(' ');
  const startIndex = words.findIndex((word, index) => index > 0 && PREPARATION_START.test(word));
  const plantWords = startIndex === -1 ? words : words.slice(0, startIndex);
  const preparation = words.slice(plantWords.length).join(' ');
  if (!PREPARATION.test(preparation)) return undefined;

  const translatedName = preparation ? PLANT_NAMES.get(plantWords.join(' ')) : undefined;
  const plantName = translatedName ?? (words.length > 1 ? findLatinName(plantWords) : undefined);
  if (!plantName) return undefined;

  const latinName = `${plantName} ${preparation}`.trim().replace(/ OILS$/, ' OIL');
  const isEnglishName = translatedName !== undefined;
  // An English name does not settle the species, so outside the table it stays as printed.
  const ingredient = findTableIngredient(latinName) ?? {
    inciName: isEnglishName ? name : latinName,
    role: getBotanicalRole(latinName),
  };
  if (isEnglishName) return { ingredient, source: 'englishName' };
  return { ingredient, source: HAS_FORM.test(preparation) ? 'latinName' : 'plantOnly' };
}
