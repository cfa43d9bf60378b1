export function useLinking(): undefined {
  return undefined;
}
