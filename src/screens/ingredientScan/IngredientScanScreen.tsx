export function IngredientScanScreen(): null {
  return null;
}
