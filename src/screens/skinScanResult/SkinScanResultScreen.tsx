export function SkinScanResultScreen(): null {
  return null;
}
