import { identifyName } from './identifyName';

test.each([
  ['Purified Water USP', 'AQUA'],
  ['avobenzone', 'BUTYL METHOXYDIBENZOYLMETHANE'],
  ['Sodium Lauryl Sulphate', 'SODIUM LAURYL SULFATE'],
  ['Vit. B3', 'NIACINAMIDE'],
  ['peppermint oils', 'MENTHA PIPERITA OIL'],
  ['L-Arginine', 'ARGININE'],
  ['PEG 100 Stearate', 'PEG-100 STEARATE'],
  ['Zinc Oxide (nano)', 'ZINC OXIDE'],
  ['Butyrospermum Parkii (Shea Butter)', 'BUTYROSPERMUM PARKII BUTTER'],
  ['Organic Apricot Kernel Oil', 'PRUNUS ARMENIACA KERNEL OIL'],
  ['Vitamin A (Retinyl Palmitate)', 'RETINYL PALMITATE'],
])('reads %s as %s', (name, inciName) => {
  expect(identifyName(name).ingredient.inciName).toBe(inciName);
});

test.each([
  ['Quercus Robur Twig Extract', 'extract'],
  ['Picea Mariana Leaf Oil', 'essentialOil'],
  ['Citrus Limon Seed Oil', 'plantOil'],
  ['Carum Carvi Seed Oil', 'essentialOil'],
  ['Calendula Officinalis Flower Oil', 'plantOil'],
  ['PEG-55 Stearate', 'emulsifier'],
  ['Myristoyl Pentapeptide-17', 'peptide'],
  ['PEG-14 Dimethicone', 'silicone'],
  ['Lactobacillus/Soybean Ferment', 'ferment'],
  ['SD Alcohol 39-C', 'dryingAlcohol'],
  ['CI 74160', 'colour'],
])('gives %s, which is outside the table, the role %s', (name, role) => {
  expect(identifyName(name).ingredient.role).toBe(role);
  expect(identifyName(name).source).not.toBe('table');
});

test.each([
  ['Niacinimide', 'NIACINAMIDE'],
  ['Potassium Choride', 'POTASSIUM CHLORIDE'],
  ['Glicolyc Acid', 'GLYCOLIC ACID'],
  ['GERAN10L', 'GERANIOL'],
  ['Pafrum', 'PARFUM'],
  ['Fenoxyethanol', 'PHENOXYETHANOL'],
  ['Helianthus Annus Seed Oil', 'HELIANTHUS ANNUUS SEED OIL'],
  ['lsopropyl Myristate', 'ISOPROPYL MYRISTATE'],
])('corrects %s to %s', (name, inciName) => {
  expect(identifyName(name).ingredient.inciName).toBe(inciName);
});

test.each(['CI 42080', 'PEG-101 STEARATE', 'SODIUM CHLORITE', 'SODIUM SULFITE'])(
  'does not correct %s into a more common name',
  (name) => {
    expect(identifyName(name).ingredient.inciName).toBe(name);
  },
);

test.each([
  'later',
  'lavender',
  'Nyacinomydd',
  'Tricaprylyl Ether',
  'Bornyl Acetate',
  'Ferment Filtrate',
])('does not identify %s', (name) => {
  expect(identifyName(name)).toBeUndefined();
});
