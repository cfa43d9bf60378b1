import type { LocalDate } from '@domain/time/localDate';
import { getRoutineDate } from '@domain/time/zonedTime';

import { useNow } from '@/providers/NowProvider';

import { useRegimen } from './useRegimen';

/** Returns the routine date on which the user first submitted the quiz. */
export function useQuizDate(): LocalDate {
  const { createdAt } = useRegimen().profile;
  return getRoutineDate({ epochMs: Date.parse(createdAt), timeZone: useNow().timeZone });
}
