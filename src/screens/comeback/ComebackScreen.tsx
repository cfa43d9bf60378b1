export function ComebackScreen(): null {
  return null;
}
