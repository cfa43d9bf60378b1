import type { Role } from '../roles';
import { splitWords } from '../words/splitWords';

/** Genera whose oil is a fragrant essential oil, unless it is pressed from the seed. */
const AROMATIC_GENERA = new Set(
  splitWords(`
    ABIES ACHILLEA ACORUS AGATHOSMA ALOYSIA ALPINIA AMYRIS ANGELICA ANIBA ANTHEMIS AQUILARIA
    ARTEMISIA BACKHOUSIA BAROSMA BOSWELLIA BULNESIA BURSERA CALLITRIS CANANGA CANARIUM CEDRUS
    CHAMAECYPARIS CHAMAEMELUM CHAMOMILLA CINNAMOMUM CISTUS CITRUS COMMIPHORA COPAIFERA CORYMBIA
    CRYPTOMERIA CUPRESSUS CURCUMA CYMBOPOGON CYPERUS EUCALYPTUS EUGENIA FERULA FUSANUS GAULTHERIA
    GERANIUM HELICHRYSUM HYSSOPUS JASMINUM JUNIPERUS KUNZEA LAURUS LAVANDULA LEPTOSPERMUM LIPPIA
    LITSEA MAGNOLIA MATRICARIA MELALEUCA MELISSA MENTHA MICHELIA MYROCARPUS MYROXYLON MYRTUS
    NARDOSTACHYS OCIMUM ORIGANUM ORMENIS OSMANTHUS PELARGONIUM PICEA PIMENTA PINUS POGOSTEMON
    RAVENSARA ROSA ROSMARINUS SALVIA SANTALUM STYRAX SYZYGIUM TAGETES TANACETUM THUJA THYMUS
    VALERIANA VERBENA VETIVERIA ZINGIBER
  `),
);

/** Genera whose seed or fruit oil is itself the essential oil. */
const SPICE_GENERA = new Set(
  splitWords(`
    ANETHUM APIUM CARUM CORIANDRUM CUMINUM ELETTARIA FOENICULUM ILLICIUM MYRISTICA PIMPINELLA PIPER
  `),
);

/** Oils of an aromatic genus that are pressed and have no scent: rosehip and chia. */
const PRESSED_OIL = /^ROSA \S+ FRUIT OIL$|^ROSA (?:CANINA|RUBIGINOSA) OIL$|^SALVIA HISPANICA/;
/** Parts that hold no oil to press, so their oil is distilled, or else an infusion. */
const DISTILLED_PART =
  /\b(?:BALSAM|BARK|BUD|ESSENTIAL|FLOWER|GUM|HERB|LEAF|NEEDLE|PEEL|RESIN|ROOT|TWIG|WOOD)\b/;
const INFUSED_PLANT = /^(?:ALOE|ARNICA|CALENDULA|CAMELLIA|CENTELLA|DAUCUS|HELIANTHUS|HYPERICUM) /;

/** Extracts that perfumers use and that EU law lists as fragrance allergens. */
const SCENTED_EXTRACT =
  /^(?:CANANGA|CEDRUS|EVERNIA|JASMINUM|LAVANDULA|MYROXYLON|NARCISSUS) |^ROSA (?:ALBA|CENTIFOLIA|DAMASCENA) (?:FLOWER )?EXTRACT/;

/** Plants whose extracts, waters and powders have a use of their own. */
const PLANT_ROLES: readonly (readonly [RegExp, Role])[] = [
  [/^(?:ALOE|AVENA|CALENDULA|CENTELLA|CHAMOMILLA|GLYCYRRHIZA|PORTULACA|HOUTTUYNIA) /, 'soothing'],
  [
    /^(?:CAMELLIA SINENSIS|GINKGO|PUNICA|SILYBUM|VITIS VINIFERA SEED|HAEMATOCOCCUS) /,
    'antioxidant',
  ],
  [/^HAMAMELIS /, 'astringent'],
  [/^(?:CAPSICUM|MENTHA PIPERITA) /, 'cooling'],
];

/** Roles that the last word of a name settles, whatever the plant. */
const ROLES_BY_FORM: Record<string, Role> = {
  BUTTER: 'plantOil',
  UNSAPONIFIABLES: 'plantOil',
  STEROLS: 'barrierLipid',
  WAX: 'wax',
  CERA: 'wax',
  GUM: 'thickener',
  STARCH: 'absorbent',
  PROTEIN: 'protein',
  ABSOLUTE: 'essentialOil',
};

function isEssentialOil(name: string, genus: string): boolean {
  if (SPICE_GENERA.has(genus)) return true;
  if (DISTILLED_PART.test(name)) return !INFUSED_PLANT.test(name);
  return (
    AROMATIC_GENERA.has(genus) && !/\b(?:SEED|KERNEL) OIL/.test(name) && !PRESSED_OIL.test(name)
  );
}

/** Returns the role of the upper-case botanical `name`, which starts with its genus. */
export function getBotanicalRole(name: string): Role {
  const words = name.split(/[ /]/);
  const form = words.at(-1) ?? '';
  if (form === 'OIL' || form === 'EXPRESSED')
    return isEssentialOil(name, words[0] ?? '') ? 'essentialOil' : 'plantOil';
  const formRole = ROLES_BY_FORM[form];
  if (formRole) return formRole;
  if (SCENTED_EXTRACT.test(name)) return 'scentedExtract';
  const plantRole = PLANT_ROLES.find(([pattern]) => pattern.test(name))?.[1];
  if (plantRole) return plantRole;
  if (/ (?:SHELL|SEED) POWDER$/.test(name)) return 'scrub';
  if (/ (?:POWDER|FLOUR|MEAL)$/.test(name)) return 'plantPowder';
  return / (?:WATER|JUICE|SAP)$/.test(name) ? 'plantWater' : 'extract';
}
