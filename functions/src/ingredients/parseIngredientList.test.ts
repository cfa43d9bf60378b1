import { parseIngredientList } from './parseIngredientList';

function parseNames(text) {
  return parseIngredientList(text).map(({ name, inciName }) => inciName ?? `unknown: ${name}`);
}

const BASE_NAMES = ['AQUA', 'SODIUM PCA', 'PARFUM'];

describe('layout', () => {
  test.each([
    ['semicolons', 'Aqua; Sodium PCA; Parfum'],
    ['full stops', 'Aqua. Sodium PCA. Parfum.'],
    ['slashes', 'Aqua/Sodium PCA/Parfum'],
    ['no separator', 'aqua sodium pca parfum'],
    ['a final "and"', 'Aqua, sodium PCA and parfum'],
    ['numbered lines', '1. Aqua\n2. Sodium PCA\n3. Parfum'],
    ['dashed lines with Windows line ends', '- Aqua\r\n- Sodium PCA\r\n- Parfum\r\n'],
    ['table rows with amounts', 'Aqua,80.5\nSodium PCA,2\nParfum,0.2'],
    ['a purpose on each line', 'Aqua - solvent\nSodium PCA - humectant\nParfum - scent'],
    ['a line break inside a name', 'Aqua, Sodium\nPCA, Parfum'],
    ['a word hyphenated at a line end', 'Aqua, So-\ndium PCA, Par-\nfum'],
    ['footnote marks', 'Aqua, Sodium PCA*, Parfum**¹. *Organic origin **From natural sources'],
    ['percentages', 'Aqua (70-80%), 2,5 % Sodium PCA, Parfum <1%'],
    ['HTML', '<b>Ingredients:</b> Aqua,&nbsp;Sodium PCA,<br>Parfum'],
    ['an unclosed bracket', 'Aqua (Eau, Sodium PCA, Parfum'],
    ['names in several languages', 'Water\\Aqua\\Eau, Sodium PCA, Fragrance (Parfum)'],
    ['emoji as bullets', '🚿 Aqua 🧴 Sodium PCA 🌹 Parfum'],
    ['keycap numbers', '1️⃣ Aqua 2️⃣ Sodium PCA 3️⃣ Parfum'],
    ['numbers on one line', 'Ingredients: 1) Aqua 2) Sodium PCA 3) Parfum'],
    ['a purpose column', 'Aqua\tCarrier\nSodium PCA\tHumectant\nParfum\tPerfuming'],
    ['a note after each dash', 'Aqua - base\nSodium PCA - holds moisture\nParfum - smells fresh'],
    ['a note after each colon', 'Aqua: base\nSodium PCA: holds moisture\nParfum: smells fresh'],
    ['Markdown', '[Aqua](https://example.com/a), _Sodium PCA_, **Parfum**'],
    ['a line break inside a word', 'Aqua, Sod\nium PCA, Par\nfum'],
    ['an introduction', 'This contains aqua, sodium PCA, parfum'],
    ['a claim as one item', 'Aqua, no parabens, Sodium PCA, Parfum'],
    ['a repeated list', 'Aqua, Sodium PCA, Parfum\n\nWater, Sodium PCA, Fragrance'],
  ])('reads a list with %s', (_description, text) => {
    expect(parseNames(text)).toEqual(BASE_NAMES);
  });

  test('keeps the commas inside chemical names', () => {
    expect(parseNames('Laureth-7,2,3-Butanediol, 5-Bromo-5-Nitro-1,3-Dioxane')).toEqual([
      'LAURETH-7',
      '2,3-BUTANEDIOL',
      '5-BROMO-5-NITRO-1,3-DIOXANE',
    ]);
  });

  test('rejoins a name that a stray comma splits', () => {
    expect(parseNames('Urea, C12, 15 Alkyl Benzoate')).toEqual(['UREA', 'C12-15 ALKYL BENZOATE']);
  });

  test('prefers the longer name on one line and two names on two lines', () => {
    expect(parseNames('Urea, Lanolin Alcohol, Talc')).toEqual(['UREA', 'LANOLIN ALCOHOL', 'TALC']);
    expect(parseNames('Urea\nLanolin\nAlcohol')).toEqual(['UREA', 'LANOLIN', 'ALCOHOL']);
  });

  test('lists the names of a list in parentheses', () => {
    expect(parseNames('Urea, Parfum (Citral, Geraniol)')).toEqual([
      'UREA',
      'PARFUM',
      'CITRAL',
      'GERANIOL',
    ]);
  });

  test('reads colour index numbers that share one prefix', () => {
    expect(parseNames('Talc, CI 77492, 77499')).toEqual(['TALC', 'CI 77492', 'CI 77499']);
  });

  test('splits a run of names with no commas', () => {
    expect(parseNames('Aqua, Squalane Urea Caprylic/Capric Triglyceride, Talc')).toEqual([
      'AQUA',
      'SQUALANE',
      'UREA',
      'CAPRYLIC/CAPRIC TRIGLYCERIDE',
      'TALC',
    ]);
  });

  test.each([
    ['Menthol PEG-55 Stearate', ['MENTHOL', 'PEG-55 STEARATE']],
    ['Menthol Zinc PCA', ['MENTHOL', 'ZINC PCA']],
    ['PEG-55 Stearate Retinol', ['PEG-55 STEARATE', 'RETINOL']],
  ])('separates the two names in %s', (run, expectedNames) => {
    expect(parseNames(`Aqua, ${run}, Urea`)).toEqual(['AQUA', ...expectedNames, 'UREA']);
  });

  test('reports the printed name and its percentage', () => {
    expect(parseIngredientList('Vitamin B3* 4,5%')).toMatchObject([
      { name: 'Vitamin B3 4,5%', inciName: 'NIACINAMIDE', percentage: 4.5 },
    ]);
  });
});

describe('text around the list', () => {
  test.each([
    ['a heading with no colon', 'INGRÉDIENTS / INCI Aqua, Sodium PCA, Parfum'],
    ['a product name', 'No Shine Daily Wash\nAqua, Sodium PCA, Parfum'],
    ['a description', 'With retinol, urea and menthol.\nIngredients: Aqua, Sodium PCA, Parfum'],
    ['highlights', 'Key ingredients: Retinol. Ingredients: Aqua, Sodium PCA, Parfum'],
    ['directions', 'Aqua, Sodium PCA, Parfum. Massage in, then wipe off with alcohol.'],
    ['a size and an address', 'Aqua, Sodium PCA, Parfum 150 ml Made in Wales www.example.com'],
    ['a heading with no space before it', 'Aqua, Sodium PCA, ParfumDirections: Apply daily'],
    ['a size after a comma', 'Aqua, Sodium PCA, Parfum, 75 ml'],
    ['a batch code', 'Aqua, Sodium PCA, Parfum. (F.I.L. B204817/1)'],
  ])('leaves out %s', (_description, text) => {
    expect(parseNames(text)).toEqual(BASE_NAMES);
  });

  test.each([
    'Fragrance-free.',
    'FRAGRANCE\nFREE',
    'Alcohol, dye and fragrance free.',
    'No added fragrance.',
    'No parabens, alcohol or perfume.',
    'Made without animal fats, fragrance,\nor mineral oil.',
    'Free from:\nFragrance\nAlcohol\n',
    '0% alcohol, perfume, colourants.',
    'Sans parfum.',
    '🚫 Fragrance 🚫 Alcohol',
    'Fragrance: none.',
  ])('takes no ingredient from the claim %j', (claim) => {
    const list = 'Aqua, Urea, Squalane.';
    expect(parseNames(`${list}\n${claim}`)).toEqual(['AQUA', 'UREA', 'SQUALANE']);
    expect(parseNames(`${claim}\n${list}`)).toEqual(['AQUA', 'UREA', 'SQUALANE']);
  });

  test('keeps a listed fragrance that a claim follows', () => {
    expect(parseNames('Aqua\nSodium PCA\nFragrance\nFree from parabens')).toEqual(BASE_NAMES);
  });

  test('reads both sections of a Drug Facts box and none of its warnings', () => {
    const text = [
      'Drug Facts',
      'Active ingredient  Purpose',
      'Benzoyl peroxide 2.5%......Acne treatment',
      'Warnings For external use only. If it gets in the eyes, rinse with water.',
      'Inactive ingredients carbomer, glycerin',
      'Questions? 1-800-555-0100',
    ].join('\n');
    expect(parseIngredientList(text)).toMatchObject([
      { inciName: 'BENZOYL PEROXIDE', section: 'active' },
      { inciName: 'CARBOMER', section: 'inactive' },
      { inciName: 'GLYCERIN', section: 'inactive' },
    ]);
  });

  test('marks the colours that a product may contain', () => {
    expect(parseIngredientList('Talc [+/- FD&C Yellow No. 5 Lake, Cl77499]')).toMatchObject([
      { inciName: 'TALC', section: 'preamble' },
      { inciName: 'CI 19140', section: 'mayContain' },
      { inciName: 'CI 77499', section: 'mayContain' },
    ]);
  });

  test.each(['', ' \n ', 'Splash your face with water, then pat it dry.', 'qwfp zxcv, hjkl uiop'])(
    'finds no ingredient in %j',
    (text) => {
      expect(parseNames(text)).toEqual([]);
    },
  );
});

describe('unknown names', () => {
  test('keeps an unknown name at its index in the list', () => {
    expect(parseNames('Aqua, Zorbexium, Urea')).toEqual(['AQUA', 'unknown: Zorbexium', 'UREA']);
  });

  describe.each(['CI 90010', 'ZX-4', 'Zorbex Complex', '향료'])('the item %s', (name) => {
    test.each([', ', ' • ', '\n'])('stays between names separated by %j', (separator) => {
      const text = ['Aqua', name, 'Urea'].join(separator);
      expect(parseNames(text)).toEqual(['AQUA', `unknown: ${name}`, 'UREA']);
    });

    test('stays at the end of a list', () => {
      expect(parseNames(`Aqua, Urea, ${name}`)).toEqual(['AQUA', 'UREA', `unknown: ${name}`]);
    });
  });

  test('keeps an unknown active ingredient that has no percentage', () => {
    expect(parseNames('Active ingredients: Sulfur, Zorbexium')).toEqual([
      'SULFUR',
      'unknown: Zorbexium',
    ]);
  });

  test('gives a plant listed with no form the role of its extract', () => {
    expect(parseIngredientList('aqua, jasmine, urea')[1].role).toBe('scentedExtract');
  });

  test.each([
    'Sodium Hyaluronate Zorbexate',
    'Dimethicone/Zorbexyl Copolymer',
    'Palm Kernel Alcohol',
  ])('does not take a shorter name out of %s', (name) => {
    expect(parseNames(`Aqua, ${name}, Urea`)).toEqual(['AQUA', `unknown: ${name}`, 'UREA']);
  });

  test.each(['Natural Fragrance Blend', 'Fragrance from plants', 'Parfum de synthèse'])(
    'finds fragrance in the item %s',
    (name) => {
      expect(parseNames(`Aqua, ${name}, Urea`)).toContain('PARFUM');
    },
  );

  test('keeps a long family name whole', () => {
    const name = 'ACETYL TETRAPEPTIDE-2 PALMITOYL HEXAPEPTIDE-99 AMIDE';
    expect(parseNames(`Aqua, ${name}, Urea`)).toEqual(['AQUA', name, 'UREA']);
  });

  test('finds fragrance beside an unknown word when the comma is missing', () => {
    expect(parseNames('Aqua, Zorbexium Parfum')).toEqual(['AQUA', 'unknown: Zorbexium', 'PARFUM']);
  });

  test.each([
    ['Alcool cétylique (Cetyl Alcohol)', 'CETYL ALCOHOL'],
    ['Knotweed (Polygonum Aviculare) Extract', 'POLYGONUM AVICULARE EXTRACT'],
    ["Hordeum Vulgare (Barley) Extract/Extrait d'orge", 'HORDEUM VULGARE EXTRACT'],
  ])('identifies %s by the half that it knows', (name, inciName) => {
    expect(parseNames(`Aqua, ${name}, Urea`)).toEqual(['AQUA', inciName, 'UREA']);
  });
});
