import type { Concern } from '@domain/profile/profile';
import type { ActiveId } from '@domain/routine/actives';

export interface RoleFacts {
  /** What the ingredient does: the first sentence of its reason, without the full stop. */
  description: string;
  /** The routine generator's active that it acts as. ACTIVES then gives its strength and uses. */
  activeId?: ActiveId;
  /** The concerns that it helps with, for a role without `activeId`. */
  helpsWith?: readonly Concern[];
  /** Its effect on sensitive or red skin: `irritates` is bad, `mayTingle` neutral, `calms` good. */
  gentleCareEffect?: 'irritates' | 'mayTingle' | 'calms';
  /** True when it is bad for dry skin. */
  isDrying?: boolean;
  /** True when it is good for every profile. */
  isSunFilter?: boolean;
}

const ACTIVE_ROLES = {
  adapalene: { description: 'A retinoid that keeps pores clear', activeId: 'adapalene' },
  retinoid: { description: 'A form of vitamin A that speeds up renewal', activeId: 'retinol' },
  benzoylPeroxide: { description: 'Cuts the bacteria behind spots', activeId: 'benzoylPeroxide' },
  salicylicAcid: { description: 'An acid that clears inside pores', activeId: 'salicylicAcid' },
  glycolicAcid: { description: 'An acid that lifts dead surface cells', activeId: 'glycolicAcid' },
  lacticAcid: { description: 'An acid that smooths the surface', activeId: 'lacticAcid' },
  polyhydroxyAcid: { description: 'A slow, mild exfoliating acid', activeId: 'polyhydroxyAcid' },
  vitaminC: { description: 'Pure vitamin C, a brightening antioxidant', activeId: 'vitaminC' },
  azelaicAcid: { description: 'A gentle acid that calms and evens skin', activeId: 'azelaicAcid' },
  niacinamide: { description: 'Vitamin B3, a gentle all-rounder', activeId: 'niacinamide' },
  peptide: { description: 'A peptide, used to make skin look firmer', activeId: 'peptides' },
  hyaluronicAcid: { description: 'Holds water at the surface', activeId: 'hyaluronicAcid' },
} satisfies Record<string, RoleFacts>;

const CARE_ROLES = {
  vitaminCDerivative: {
    description: 'A milder, more stable form of vitamin C',
    helpsWith: ['darkSpots', 'dullness'],
  },
  retinylEster: { description: 'A weak form of vitamin A, far milder than retinol' },
  mildExfoliant: {
    description: 'Helps loosen dead surface cells',
    helpsWith: ['texture', 'dullness'],
    gentleCareEffect: 'mayTingle',
  },
  brightening: { description: 'Used to even out skin tone', helpsWith: ['darkSpots', 'dullness'] },
  firming: { description: 'Used to soften the look of fine lines', helpsWith: ['wrinkles'] },
  antioxidant: {
    description: 'An antioxidant that helps skin cope with sun and pollution',
    helpsWith: ['wrinkles', 'dullness'],
  },
  vitaminE: { description: 'Vitamin E, which conditions skin and keeps oils fresh' },
  caffeine: { description: 'Caffeine, which can briefly ease puffiness' },
  oilControl: { description: 'Helps keep oil and spots in check', helpsWith: ['oiliness', 'acne'] },
  absorbent: { description: 'Soaks up oil and cuts shine', helpsWith: ['oiliness'] },
  sulfur: {
    description: 'Dries out spots',
    helpsWith: ['acne', 'oiliness'],
    gentleCareEffect: 'mayTingle',
  },
  soothing: { description: 'Soothes and comforts skin', gentleCareEffect: 'calms' },
  humectant: { description: 'Draws water into the skin', helpsWith: ['dryness'] },
  urea: {
    description: 'Hydrates and softens rough patches',
    helpsWith: ['dryness', 'texture'],
    gentleCareEffect: 'mayTingle',
  },
  barrierLipid: {
    description: 'Tops up the fats in the skin barrier',
    helpsWith: ['dryness'],
    gentleCareEffect: 'calms',
  },
  occlusive: { description: 'Seals moisture in', helpsWith: ['dryness'] },
  plantOil: { description: 'A plant oil or butter that softens skin', helpsWith: ['dryness'] },
  uvFilter: { description: 'A sunscreen filter that absorbs UV light', isSunFilter: true },
  mineralFilter: { description: 'A mineral sunscreen filter', isSunFilter: true },
  ironOxide: { description: 'A mineral tint that also screens some visible light' },
  aminoAcid: { description: 'An amino acid, like those that keep skin hydrated' },
  protein: { description: 'A protein that leaves skin feeling smooth' },
  sugar: { description: 'A sugar that holds a little moisture' },
  ferment: { description: 'A fermented extract that conditions skin' },
  extract: { description: 'A natural extract, usually in a small amount' },
  plantWater: { description: 'A water or juice taken from a plant' },
  plantPowder: { description: 'Ground plant material that adds texture' },
  skinConditioner: { description: 'Helps keep skin in good condition' },
} satisfies Record<string, RoleFacts>;

const IRRITANT_ROLES = {
  fragrance: { description: 'Added fragrance', gentleCareEffect: 'irritates' },
  fragranceAllergen: {
    description: 'A fragrance compound that some people react to',
    gentleCareEffect: 'irritates',
  },
  scentCompound: { description: 'A fragrance compound', gentleCareEffect: 'irritates' },
  essentialOil: { description: 'A fragrant essential oil', gentleCareEffect: 'irritates' },
  scentedExtract: { description: 'A fragrant plant extract', gentleCareEffect: 'irritates' },
  cooling: { description: 'Gives a cooling or warming tingle', gentleCareEffect: 'irritates' },
  dryingAlcohol: {
    description: 'A fast-evaporating alcohol',
    gentleCareEffect: 'irritates',
    isDrying: true,
  },
  strongCleanser: {
    description: 'A strong foaming cleanser',
    gentleCareEffect: 'irritates',
    isDrying: true,
  },
  sensitisingPreservative: {
    description: 'A preservative that some people react to',
    gentleCareEffect: 'irritates',
  },
  medicine: {
    description: 'A medicine, best used on a doctor’s or pharmacist’s advice',
    gentleCareEffect: 'mayTingle',
  },
  scentedPreservative: {
    description: 'A faintly scented preservative, not a drying alcohol',
    gentleCareEffect: 'mayTingle',
  },
  astringent: { description: 'Makes skin feel tighter for a while', gentleCareEffect: 'mayTingle' },
  scrub: { description: 'Fine grains that scrub the surface', gentleCareEffect: 'mayTingle' },
} satisfies Record<string, RoleFacts>;

const FORMULA_ROLES = {
  water: { description: 'Water, which carries the other ingredients' },
  solvent: { description: 'Dissolves other ingredients and helps them spread' },
  glycol: { description: 'Carries other ingredients and holds a little moisture' },
  emollient: { description: 'Softens skin and helps the product spread' },
  fattyAlcohol: { description: 'A waxy alcohol that softens skin and does not dry it' },
  fattyAcid: { description: 'A fatty acid that gives the product body' },
  wax: { description: 'A wax that firms up the product' },
  silicone: { description: 'A silicone that gives a smooth finish' },
  cleanser: { description: 'A cleansing agent that lifts oil and dirt' },
  emulsifier: { description: 'Keeps the oil and water mixed' },
  thickener: { description: 'Thickens the product' },
  polymer: { description: 'Sets the texture or leaves a light film' },
  conditioner: { description: 'Leaves skin and hair feeling smooth' },
  powder: { description: 'A fine powder that gives a smooth, dry feel' },
  preservative: { description: 'Keeps the product free of bacteria and mould' },
  chelator: { description: 'Binds trace metals so the product stays stable' },
  stabiliser: { description: 'Keeps the formula stable over time' },
  phAdjuster: { description: 'Sets the product’s acidity' },
  traceAcid: { description: 'Probably a trace that keeps the formula stable, not a treatment' },
  acid: { description: 'An acid that conditions skin or balances the formula' },
  salt: { description: 'A salt that balances the formula' },
  mineral: { description: 'A mineral, usually in a tiny amount' },
  colour: { description: 'Gives the product its colour or sheen' },
  propellant: { description: 'A gas that makes the product spray or foam' },
  flavour: { description: 'Changes how the product tastes' },
} satisfies Record<string, RoleFacts>;

const FACTS_BY_ROLE = { ...ACTIVE_ROLES, ...CARE_ROLES, ...IRRITANT_ROLES, ...FORMULA_ROLES };

export type Role = keyof typeof FACTS_BY_ROLE;

export const ROLES: Record<Role, RoleFacts> = FACTS_BY_ROLE;

export interface Ingredient {
  /** The canonical upper-case name. */
  inciName: string;
  role: Role;
}
