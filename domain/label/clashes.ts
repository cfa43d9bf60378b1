import type { RatedIngredient } from '../contracts/rateIngredients';
import { isStrongActive, type ActiveId } from '../routine/actives';
import { findConflictReason } from '../routine/conflicts';
import { PERIODS, type Period, type RoutinePlans } from '../routine/routine';

/** An active of a scanned product that should not be used together with a routine step. */
export interface Clash {
  productActiveId: ActiveId;
  routineActiveId: ActiveId;
  period: Period;
  reason: string;
}

const SAME_ACTIVE_REASON = 'A second helping adds irritation, not results.';

function listActiveIds(activeIds: readonly (ActiveId | null)[]): ActiveId[] {
  return [...new Set(activeIds)].filter((activeId) => activeId !== null);
}

function findClashReason(productActiveId: ActiveId, routineActiveId: ActiveId): string | null {
  if (productActiveId === routineActiveId && isStrongActive(productActiveId)) {
    return SAME_ACTIVE_REASON;
  }
  return findConflictReason(productActiveId, routineActiveId);
}

export function findClashes(items: readonly RatedIngredient[], routines: RoutinePlans): Clash[] {
  const productActiveIds = listActiveIds(items.map(({ activeId }) => activeId));
  return PERIODS.flatMap((period) =>
    listActiveIds(routines[period].map((step) => step.activeIngredientId)).flatMap(
      (routineActiveId) =>
        productActiveIds.flatMap((productActiveId) => {
          const reason = findClashReason(productActiveId, routineActiveId);
          return reason ? [{ productActiveId, routineActiveId, period, reason }] : [];
        }),
    ),
  );
}
