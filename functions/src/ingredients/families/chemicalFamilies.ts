import type { Role } from '../roles';

const CATION =
  '(?:DI|TRI|TETRA|PENTA)?(?:SODIUM|POTASSIUM|AMMONIUM|CALCIUM|MAGNESIUM)|ZINC|COPPER|MANGANESE|ALUMINUM|BARIUM|LITHIUM|SILVER|FERROUS|FERRIC|TEA|MEA|MIPA';
const FATTY_STEM =
  'LAUR|COC|MYRIST|PALM|STEAR|OLE|OLIV|CAPR|(?<!A)CET|DEC|BEHEN|TALLOW|BABASSU|ARACHID';

/** Patterns over an upper-case name. The first match gives the role. */
const FAMILY_RULES: readonly (readonly [RegExp, Role])[] = [
  [/^CI 7749[129]$/, 'ironOxide'],
  [/^CI [1-7]\d{4}$/, 'colour'],
  [/^(?:RED|YELLOW|BLUE|GREEN|ORANGE|VIOLET|BLACK|BROWN) \d{1,2}$/, 'colour'],
  [/^(?:ALCOHOL DENAT\.? )?SD ALCOHOL \d{1,2}(?:-[A-H])?$/, 'dryingAlcohol'],
  [/[A-Z]PEPTIDE-\d|^\S+YL [A-Z]+PEPTIDE$|^PEPTIDES$/, 'peptide'],
  [/^CERAMIDE (?:\d|[A-Z]{2,3}$)|^CERAMIDES$|SPHINGOSINE$/, 'barrierLipid'],
  [/ HYALURON(?:ATE|IC ACID)\b/, 'hyaluronicAcid'],
  [/ RETINOATE$/, 'retinoid'],
  [/^RETINYL \S+ATE$/, 'retinylEster'],
  [/ASCORBYL \S|\S ASCORB(?:ATE|IC ACID)$/, 'vitaminCDerivative'],
  [/TOCOPHERYL \S+(?:ATE|IDE)$/, 'vitaminE'],
  [/[A-Z]PARABEN$/, 'preservative'],
  [/ISOTHIAZOLINONE$/, 'sensitisingPreservative'],
  [/\S FERMENT(?: (?:LYSATE|EXTRACT|FILTRATE|OIL))*$|\S (?:LYSATE|FILTRATE)$/, 'ferment'],
  [
    /[A-Z]METHICON(?:E|OL)\b|SILOXANE\b|SILSESQUIOXANE\b|SILOXYSILICATE\b|^POLYSILICONE-\d|[A-Z]SILANE$/,
    'silicone',
  ],
  [
    /\S (?:CO|CROSS)POLYMER(?:-\d+)?$|^POLY(?:ACRYLATE|URETHANE|ESTER|AMIDE)-\d+$|\S POLY(?:METH)?ACRYLATE$/,
    'polymer',
  ],
  [/^(?:POLY)?QUATERNIUM-\d+$|MONIUM (?:CHLORIDE|BROMIDE|METHOSULFATE)$/, 'conditioner'],
  [
    new RegExp(`^(?:${CATION})[ -](?:LAURYL|COCO|C14-16 OLEFIN)[ -]SULF(?:ON)?ATE$`),
    'strongCleanser',
  ],
  [
    new RegExp(
      `^(?:${CATION})[ -].*(?:${FATTY_STEM}).*(?:SULF[A-Z]*|TAUR|ISETHION|SARCOSIN|GLYCIN|GLUTAM|ALANIN|ACET|CARBOXYL|PROPION)ATE$`,
    ),
    'cleanser',
  ],
  [
    /^(?:SODIUM|POTASSIUM) \S+OYL .*(?:AMINO ACIDS|PROTEIN)$|\S (?:BETAINE|HYDROXYSULTAINE)$|AMINE OXIDE$|AMIDE (?:MEA|DEA|MIPA)$/,
    'cleanser',
  ],
  [new RegExp(`^(?:SODIUM|POTASSIUM) (?:${FATTY_STEM})[A-Z ]*ATE$`), 'cleanser'],
  [/^(?:PEG|PPG|POLYGLYCERIN|GLYCERETH)-\d+M?$/, 'glycol'],
  [
    /\b(?:PEG|PPG|POLYGLYCERYL|[A-Z]+ETH)-\d|^(?:POLYSORBATE|POLOXAMER) \d+$|^(?:SORBITAN|SUCROSE|GLYCERYL) \S+ATE(?: SE| CITRATE)?$|YL GLUCOSIDE$/,
    'emulsifier',
  ],
  [/^HYDROLYZED .*(?:PROTEIN|COLLAGEN|KERATIN|ELASTIN|SILK)$/, 'protein'],
  [/\S AMINO ACIDS$/, 'aminoAcid'],
  [/^HYDROLYZED \S/, 'skinConditioner'],
  [
    /^HYDROGENATED .*(?:OIL|BUTTER|ENE)$|\S (?:TRI)?GLYCERIDES?$|\S ESTERS$|^C\d+-\d+ (?:ISO)?(?:ALKANE|PARAFFIN)$/,
    'emollient',
  ],
  [
    new RegExp(`^(?:C\\d+-\\d+ ALCOHOLS|(?:ISO)?(?:${FATTY_STEM})[A-Z]*YL ALCOHOL)$`),
    'fattyAlcohol',
  ],
  [/^\S+(?:ENE|YL) GLYCOL$/, 'glycol'],
  [/^\S.*YL ?(?:METHYL|ETHYL)?CELLULOSE$/, 'thickener'],
  [new RegExp(`^(?:${CATION})[ -](?:\\S+ ){0,2}\\S+(?:ATE|IDE|ITE)$`), 'salt'],
  [
    new RegExp(
      `(?:YL|GLYCOL|DIMER) \\S*(?:${FATTY_STEM}|NONANO|HEXANO|HEPTANO|OCTANO|PENTANO|ADIP|SEBAC)[A-Z]*ATE$`,
    ),
    'emollient',
  ],
  [/^(?:\S+ )?\S+IC ACID$/, 'acid'],
  [/\S EXTRACT$/, 'extract'],
];

/** Returns the role of the chemical family that `name` belongs to. It does not check spelling. */
export function findChemicalRole(name: string): Role | undefined {
  return FAMILY_RULES.find(([pattern]) => pattern.test(name))?.[1];
}
