import type { ParsedIngredient } from '../parseIngredientList';
import type { Role } from '../roles';

interface TraceUse {
  /** The role that the ingredient has in a small amount. */
  role: Role;
  /** It is a trace from this index on, in a list ordered by amount. */
  fromIndex: number;
  /** It is a trace below this printed percentage. */
  belowPercentage: number;
  /** True when it is a trace wherever it follows a preservative, which is at most about 1%. */
  isTraceAfterPreservative?: boolean;
}

/** Ingredients that formulators also add in amounts too small to treat or protect the skin. */
const TRACE_USES: Partial<Record<Role, TraceUse>> = {
  lacticAcid: {
    role: 'traceAcid',
    fromIndex: 7,
    belowPercentage: 2,
    isTraceAfterPreservative: true,
  },
  vitaminC: {
    role: 'traceAcid',
    fromIndex: 10,
    belowPercentage: 2,
    isTraceAfterPreservative: true,
  },
  polyhydroxyAcid: {
    role: 'traceAcid',
    fromIndex: 10,
    belowPercentage: 2,
    isTraceAfterPreservative: true,
  },
  glycolicAcid: { role: 'traceAcid', fromIndex: 18, belowPercentage: 1 },
  salicylicAcid: { role: 'traceAcid', fromIndex: 20, belowPercentage: 0.5 },
  mineralFilter: { role: 'colour', fromIndex: 15, belowPercentage: 1 },
  uvFilter: { role: 'stabiliser', fromIndex: 25, belowPercentage: 0.5 },
};

const MIN_ALPHABETICAL_LENGTH = 6;
const MIN_ALPHABETICAL_SHARE = 0.85;

/** True when `ingredients` are in alphabetical order, which says nothing about amounts. */
function isAlphabetical(ingredients: ParsedIngredient[]): boolean {
  const initials = ingredients.map(({ name }) => /[A-Z]/.exec(name.toUpperCase())?.[0] ?? '');
  const orderedCount = initials.filter(
    (initial, index) => initial >= (initials[index - 1] ?? ''),
  ).length;
  return (
    initials.length >= MIN_ALPHABETICAL_LENGTH &&
    orderedCount / initials.length >= MIN_ALPHABETICAL_SHARE
  );
}

/** Returns `ingredients` with the role that each has in this product, judged by its amount. */
export function applyTraceUses(ingredients: ParsedIngredient[]): ParsedIngredient[] {
  const isOrderedByAmount = !isAlphabetical(
    ingredients.filter(({ section }) => section !== 'active'),
  );
  const preservativeIndex = ingredients.findIndex(({ role }) => role === 'preservative');

  function isTrace(ingredient: ParsedIngredient, index: number, use: TraceUse): boolean {
    if (ingredient.percentage !== null) return ingredient.percentage < use.belowPercentage;
    if (ingredient.section === 'active') return false;
    if (ingredient.section === 'mayContain') return true;
    // Without an order, only a Drug Facts box shows that the ingredient is not an active.
    if (!isOrderedByAmount) return ingredient.section === 'inactive';
    const followsPreservative = preservativeIndex !== -1 && index > preservativeIndex;
    return index >= use.fromIndex || (followsPreservative && use.isTraceAfterPreservative === true);
  }

  return ingredients.map((ingredient, index) => {
    const use = ingredient.role && TRACE_USES[ingredient.role];
    return use && isTrace(ingredient, index, use) ? { ...ingredient, role: use.role } : ingredient;
  });
}
