export function SkinScanScreen(): null {
  return null;
}
