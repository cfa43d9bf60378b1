export function WeeklyPlanScreen(): null {
  return null;
}
