export function PhotoTimeline(): null {
  return null;
}
