export function WeeklyPlanPrompt(): null {
  return null;
}
