export const XP_AWARDS = { routine: 10, checkIn: 5, scan: 15 } as const;

const XP_PER_LEVEL_SQUARED = 50;

export function getLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED)) + 1;
}

function getLevelThreshold(level: number): number {
  return XP_PER_LEVEL_SQUARED * (level - 1) ** 2;
}

/** Returns the XP still needed for the next level, and the earned fraction of the current one. */
export function getLevelProgress(xp: number): { remainingXp: number; fraction: number } {
  const startXp = getLevelThreshold(getLevel(xp));
  const endXp = getLevelThreshold(getLevel(xp) + 1);
  return { remainingXp: endXp - xp, fraction: (xp - startXp) / (endXp - startXp) };
}
