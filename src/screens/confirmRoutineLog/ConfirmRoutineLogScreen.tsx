export function ConfirmRoutineLogScreen(): null {
  return null;
}
