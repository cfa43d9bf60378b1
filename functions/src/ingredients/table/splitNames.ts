/** Splits a table block in which a semicolon ends each name. */
export function splitNames(text: string): string[] {
  return text
    .split(';')
    .map((name) => name.trim())
    .filter((name) => name !== '');
}
