import fc from 'fast-check';

import { rebuildIngredientList } from './rebuildIngredientList';

function rebuildText(text) {
  return rebuildIngredientList(text.split('\n'));
}

/** Rebuilds `text` between two clean names, and returns only its own part. */
function rebuildInsideList(text) {
  return rebuildText(`Ingredients: Propanediol, ${text}, Phenoxyethanol`).replace(
    /^Propanediol, |, Phenoxyethanol$/g,
    '',
  );
}

describe('correction', () => {
  test.each([
    ['lost spaces', 'CETEARYLALCOHOL,XANTHANGUM', 'Cetearyl Alcohol, Xanthan Gum'],
    ['lost commas', 'Limonene Linalool Geraniol', 'Limonene, Linalool, Geraniol'],
    ['a comma lost at a line end', 'Stearic Acid\nPanthenol', 'Stearic Acid, Panthenol'],
    ['commas read as full stops', 'CITRAL.COUMARIN', 'Citral, Coumarin'],
    ['a speck read as a full stop', 'Potassium.\nSorbate', 'Potassium Sorbate'],
    ['a hyphenated word', 'Niacin-\namide', 'Niacinamide'],
    ['a word wrapped without a hyphen', 'DIME\nTHICONE', 'Dimethicone'],
    ['similar shapes', 'lsopropyI MYRISTAIE', 'Isopropyl Myristate'],
    ['dropped letters', 'Tocophery Acetat', 'Tocopheryl Acetate'],
    ['a zero read as a letter', 'PEG-1OO Stearate', 'PEG-100 Stearate'],
    ['a misread colour index', 'C177891, Cl 7749l', 'CI 77891, CI 77491'],
    ['a word outside the table', 'Salvia Offcinalis Root Oil', 'Salvia Officinalis Root Oil'],
    ['a mark from a barcode', 'Mica,\nIl Squalane', 'Mica, Squalane'],
    ['an unclosed parenthesis', 'Parfum (Fragrance, Mica', 'Parfum (Fragrance), Mica'],
  ])('repairs %s', (_, text, expectedText) => {
    expect(rebuildInsideList(text)).toBe(expectedText);
  });

  test.each([
    'Sodium Aluminate',
    'Ethyl Palmitate',
    'CI 42080',
    'PEG-41 Hydrogenated Castor Oil',
    'PPG-1 Trideceth-6',
    '1,2-Hexanediol',
    'Salicylic Acid 0.5%',
    'Aqua/Water/Eau',
    'Butyrospermum Parkii (Shea) Butter',
    'Iron Oxides (CI 77491, CI 77492)',
  ])('leaves %s as it is', (text) => {
    expect(rebuildInsideList(text)).toBe(text);
  });

  test('keeps an unmatched span visible', () => {
    expect(rebuildInsideList('Zqxwkj Vrrpt')).toMatch(/^Zqxwkj Vrrpt$/i);
  });

  test('does not take plain alcohol out of a misread name', () => {
    expect(rebuildInsideList('Wxqzk\nAlcohol')).toMatch(/^Wxqzk Alcohol$/i);
  });
});

describe('list boundaries', () => {
  test.each([
    ['a heading in several languages', 'INGREDIENTS / SESTAVINE:\nAqua, Glycerin, Parfum'],
    ['claims before the heading', 'Now with shea butter.\nIngredients: Aqua, Glycerin, Parfum'],
    ['a batch code and an address', 'Aqua, Glycerin, Parfum. (B2041/7)\n12 Wharf Road, Leeds'],
    ['a free-from claim', 'Aqua, Glycerin, Parfum.\nFree from mineral oil, alcohol and talc.'],
  ])('leaves out %s', (_, text) => {
    expect(rebuildText(text)).toBe('Aqua, Glycerin, Parfum');
  });

  test('keeps the sections of a Drug Facts box', () => {
    const lines = [
      'Active ingredient Purpose',
      'Zinc Oxide 9.5% Sunscreen',
      'Warnings Rinse with water to remove.',
      'Inactive ingredients glycerin, silica',
    ];
    expect(rebuildIngredientList(lines)).toBe(
      'Active ingredients: Zinc Oxide 9.5%\nInactive ingredients: Glycerin, Silica',
    );
  });

  test('keeps optional colours in their own section', () => {
    expect(rebuildText('Talc, Dimethicone [+/- CI 77891, CI 77491]')).toBe(
      'Talc, Dimethicone\nMay contain: CI 77891, CI 77491',
    );
  });

  test.each(['', 'Keep out of reach of children'])('finds no list in "%s"', (text) => {
    expect(rebuildText(text)).toBe('');
  });
});

describe('properties', () => {
  const names = [
    'Aqua',
    'Glycerin',
    'Cetearyl Alcohol',
    'Sodium Hyaluronate',
    'PEG-100 Stearate',
    'Caprylic/Capric Triglyceride',
    'Aloe Barbadensis Leaf Juice',
    'Disodium EDTA',
  ];

  test('a list wrapped at any width is rebuilt exactly', () => {
    const listArbitrary = fc.shuffledSubarray(names, { minLength: 3 });
    fc.assert(
      fc.property(listArbitrary, fc.integer({ min: 12, max: 60 }), (list, lineLength) => {
        const text = list.join(', ');
        const lines = text.toUpperCase().match(new RegExp(`.{1,${lineLength}}`, 'g'));
        expect(rebuildIngredientList(lines)).toBe(text);
      }),
    );
  });

  test('the digits of a colour index never change', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10_000, max: 99_999 }), (colorIndex) => {
        expect(rebuildInsideList(`CI ${colorIndex}`)).toBe(`CI ${colorIndex}`);
      }),
    );
  });

  test('any text gives balanced parentheses', () => {
    const fragmentArbitrary = fc.oneof(fc.constantFrom(...names, '(', ')', ', '), fc.string());
    fc.assert(
      fc.property(fc.array(fragmentArbitrary), (lines) => {
        const text = rebuildIngredientList(lines);
        expect(text.split('(')).toHaveLength(text.split(')').length);
      }),
    );
  });
});

test.each(['Vanillic Acid', 'Lactase', 'Lactosamine'])(
  'keeps the chemical ending of %s',
  (name) => {
    expect(
      rebuildIngredientList([`Ingredients: Aqua, ${name}, Glycerin, Urea`]).toUpperCase(),
    ).toBe(`AQUA, ${name.toUpperCase()}, GLYCERIN, UREA`);
  },
);

test('returns a list once when an unmatched name follows its first name', () => {
  expect(rebuildIngredientList(['Ingredients: Aqua, Zorbuxa, Glycerin, Urea'])).toBe(
    'Aqua, Zorbuxa, Glycerin, Urea',
  );
});
