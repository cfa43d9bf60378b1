export function ScoreMethodScreen(): null {
  return null;
}
