import { createNameKey } from '../names/normalizeName';
import type { Ingredient, Role } from '../roles';
import { ADDITIVE_NAMES } from './additives';
import { ALIASES } from './aliases';
import { EXTRACT_NAMES } from './extracts';
import { IRRITANT_NAMES } from './irritants';
import { MOISTURISER_NAMES } from './moisturisers';
import { splitNames } from './splitNames';
import { TEXTURE_NAMES } from './textures';
import { TREATMENT_NAMES } from './treatments';

export interface TableRow {
  /** The canonical name or an alias. */
  name: string;
  ingredient: Ingredient;
}

const INGREDIENTS: Ingredient[] = [
  TREATMENT_NAMES,
  MOISTURISER_NAMES,
  IRRITANT_NAMES,
  ADDITIVE_NAMES,
  TEXTURE_NAMES,
  EXTRACT_NAMES,
]
  .flatMap((namesByRole) => Object.entries(namesByRole) as [Role, string][])
  .flatMap(([role, names]) => splitNames(names).map((inciName) => ({ inciName, role })));

export const TABLE_ROWS: readonly TableRow[] = INGREDIENTS.flatMap((ingredient) => {
  const names = [ingredient.inciName, ...splitNames(ALIASES[ingredient.inciName] ?? '')];
  return names.map((name) => ({ name, ingredient }));
});

const INGREDIENTS_BY_KEY = new Map(
  TABLE_ROWS.map(({ name, ingredient }) => [createNameKey(name), ingredient]),
);

/** Looks up the normalised `name`, ignoring spaces, punctuation and a plural's final S. */
export function findTableIngredient(name: string): Ingredient | undefined {
  const key = createNameKey(name);
  const otherNumberKey = key.endsWith('S') ? key.slice(0, -1) : `${key}S`;
  return INGREDIENTS_BY_KEY.get(key) ?? INGREDIENTS_BY_KEY.get(otherNumberKey);
}
