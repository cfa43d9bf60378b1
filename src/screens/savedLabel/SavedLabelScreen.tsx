export function SavedLabelScreen(): null {
  return null;
}
