export function CheckInPrompt(): null {
  return null;
}
