import fc from 'fast-check';

import { MAX_LABEL_TEXT_LENGTH, ratedIngredientSchema } from '@domain/contracts/rateIngredients';
import { CONCERNS, needsGentleCare, SKIN_TYPES } from '@domain/profile/profile';
import { ACTIVE_IDS, ACTIVES, isStrongActive } from '@domain/routine/actives';

import { rateLabelText } from './rateLabelText';
import { ROLES } from './roles';
import { TABLE_ROWS } from './table/ingredientTable';

function createProfile(skinType, ...concerns) {
  return { skinType, concerns, monkTone: 3, budget: 'mid' };
}

const NORMAL = createProfile('normal');
const SENSITIVE = createProfile('sensitive');
const anyProfile = fc
  .tuple(fc.constantFrom(...SKIN_TYPES), fc.subarray([...CONCERNS]))
  .map(([skinType, concerns]) => createProfile(skinType, ...concerns));

function rateName(name, profile) {
  return rateLabelText(`Aqua, ${name}, Carbomer`, profile)[1];
}

describe('ratings', () => {
  test.each(['Parfum', 'Linalool', 'Lavender Oil', 'Alcohol Denat.', 'Menthol', 'DMDM Hydantoin'])(
    '%s is bad for sensitive or red skin only',
    (name) => {
      expect(rateName(name, SENSITIVE).rating).toBe('bad');
      expect(rateName(name, createProfile('oily', 'redness')).rating).toBe('bad');
      expect(rateName(name, NORMAL).rating).toBe('neutral');
    },
  );

  test.each(['Cetyl Alcohol', 'Behenyl Alcohol', 'Benzyl Alcohol'])(
    '%s is not a drying alcohol',
    (name) => {
      expect(rateName(name, createProfile('sensitive', 'dryness')).rating).toBe('neutral');
    },
  );

  test('drying alcohol is bad for dry skin', () => {
    expect(rateName('Alcohol', createProfile('dry')).rating).toBe('bad');
  });

  test('coconut oil is good for dry skin unless it is also acne-prone', () => {
    expect(rateName('Coconut Oil', createProfile('dry')).rating).toBe('good');
    expect(rateName('Coconut Oil', createProfile('dry', 'acne')).rating).toBe('bad');
  });

  test('an oil of low comedogenicity is not bad for oily skin', () => {
    expect(rateName('Jojoba Oil', createProfile('oily')).rating).toBe('neutral');
  });

  test('an unknown name is neutral and says that it is not recognised', () => {
    expect(rateName('Zorbexium', SENSITIVE)).toEqual({
      name: 'Zorbexium',
      inciName: null,
      isRecognized: false,
      rating: 'neutral',
      reason: expect.stringContaining('Not recognised'),
      activeId: null,
    });
  });

  test.each(ACTIVE_IDS)('%s is rated as the routine generator treats it', (activeId) => {
    const { name } = TABLE_ROWS.find(
      ({ ingredient }) => ROLES[ingredient.role].activeId === activeId,
    );
    fc.assert(
      fc.property(anyProfile, (profile) => {
        const item = rateName(name, profile);
        const isExcluded = needsGentleCare(profile) && isStrongActive(activeId);
        const isHelpful = ACTIVES[activeId].helpsWith.some((concern) =>
          profile.concerns.includes(concern),
        );
        expect(item.activeId).toBe(activeId);
        expect(item.rating === 'bad').toBe(isExcluded);
        if (isHelpful && !isExcluded) expect(item.rating).toBe('good');
      }),
    );
  });
});

describe('reasons', () => {
  test.each([
    ['Parfum', SENSITIVE, 'Added fragrance. Can irritate your sensitive skin.'],
    ['Isopropyl Myristate', createProfile('oily'), 'Can clog pores on your oily skin.'],
    ['Niacinamide', createProfile('oily', 'darkSpots'), 'your oiliness and dark spots.'],
    ['Zinc Oxide', { ...NORMAL, monkTone: 8 }, 'can look white on your skin tone'],
  ])('the reason for %s names the part of the profile that applies', (name, profile, expected) => {
    expect(rateName(name, profile).reason).toContain(expected);
  });

  test('every good or bad rating satisfies the contract and mentions the user’s skin', () => {
    fc.assert(
      fc.property(fc.constantFrom(...TABLE_ROWS), anyProfile, ({ name }, profile) => {
        const item = ratedIngredientSchema.parse(rateLabelText(name, profile)[0]);
        if (item.rating !== 'neutral') expect(item.reason).toContain('your');
      }),
      { numRuns: 500 },
    );
  });
});

describe('trace amounts', () => {
  test.each([
    ['near the start of a list', 'Aqua, Lactic Acid, Glycerin, Phenoxyethanol', 'lacticAcid'],
    ['after a preservative', 'Aqua, Glycerin, Phenoxyethanol, Lactic Acid', null],
    ['late in a list', 'Aqua, Urea, Glycerin, Talc, Betaine, Silica, Mica, Lactic Acid', null],
    ['with a high percentage', 'Aqua, Phenoxyethanol, Lactic Acid 10%', 'lacticAcid'],
    ['with a low percentage', 'Aqua, Lactic Acid 0.2%, Glycerin', null],
    [
      'early in an alphabetical Drug Facts list',
      'Inactive ingredients: glycerin, lactic acid, mica, silica, talc, urea, water',
      null,
    ],
  ])('sets activeId by the amount of lactic acid %s', (_description, text, activeId) => {
    const item = rateLabelText(text, SENSITIVE).find(({ inciName }) => inciName === 'LACTIC ACID');
    expect(item).toMatchObject({ activeId, rating: activeId ? 'bad' : 'neutral' });
  });

  test('retinol is an active at any index', () => {
    const items = rateLabelText('Aqua, Glycerin, Phenoxyethanol, BHT, Retinol', NORMAL);
    expect(items.at(-1).activeId).toBe('retinol');
  });

  test('titanium dioxide that a product may contain is a colour, not a sunscreen', () => {
    const items = rateLabelText('Aqua, Kaolin. May contain: Titanium Dioxide', NORMAL);
    expect(items.at(-1)).toMatchObject({
      rating: 'neutral',
      reason: expect.stringContaining('colour'),
    });
  });
});

describe('limits', () => {
  const textAtLimit = 'Aqua, Urea, Parfum'.padEnd(MAX_LABEL_TEXT_LENGTH);

  test('rates text at the length limit', () => {
    expect(rateLabelText(textAtLimit, NORMAL)).toHaveLength(3);
  });

  test('refuses text past the length limit', () => {
    expect(() => rateLabelText(`${textAtLimit} `, NORMAL)).toThrow(
      expect.objectContaining({ code: 'invalidInput' }),
    );
  });
});
