import { useStore } from 'zustand';

import type { RoutineStep } from '@domain/routine/routine';

import { useDatabase } from '@/providers/session';
import { getOwnProductKey } from '@/store/schemas/ownProducts';

/** Returns a function that gives the name of the user's own product for a step, if he has one. */
export function useOwnProductLookup(): (step: RoutineStep) => string | undefined {
  const ownProducts = useStore(useDatabase().ownProducts.state);
  return (step) => ownProducts[getOwnProductKey(step)];
}
