import { useMemo } from 'react';
import { useStore } from 'zustand';

import { describeRoutines } from '@domain/routine/describeRoutines';
import type { RoutineSteps } from '@domain/routine/routine';

import { useDatabase } from '@/providers/session';
import { getRoutinePlans, type Regimen } from '@/store/profileStore';

/** Returns the profile and its active routines. Only for screens that require a profile. */
export function useRegimen(): Regimen {
  const regimen = useStore(useDatabase().profile.regimen);
  if (!regimen) throw new Error('useRegimen was called before a profile exists.');
  return regimen;
}

export function useHasProfile(): boolean {
  return useStore(useDatabase().profile.regimen, (regimen) => regimen !== null);
}

/** Returns the active routines with their explanations and product picks. */
export function useRoutineSteps(): RoutineSteps {
  const regimen = useRegimen();
  return useMemo(() => describeRoutines(regimen.profile, getRoutinePlans(regimen)), [regimen]);
}
