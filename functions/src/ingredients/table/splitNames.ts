import type { Role } from '../roles';

/** Upper-case names by role. Semicolons separate them, since many names contain a comma. */
export type NamesByRole = Partial<Record<Role, string>>;

export function splitNames(text: string): string[] {
  return text
    .split(';')
    .map((name) => name.trim())
    .filter((name) => name !== '');
}
