import type { Period } from '@domain/routine/routine';
import { ROUTINE_DATE_BOUNDARY, type TimeOfDay } from '@domain/time/zonedTime';

export function getGreeting(time: TimeOfDay, completedPeriods: readonly Period[]): string {
  if (completedPeriods.length === 2) return 'All done for today.';
  if (time < ROUTINE_DATE_BOUNDARY || time >= '18:00') return 'Good evening.';
  return time < '12:00' ? 'Good morning.' : 'Good afternoon.';
}
