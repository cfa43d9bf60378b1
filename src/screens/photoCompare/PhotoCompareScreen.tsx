export function PhotoCompareScreen(): null {
  return null;
}
