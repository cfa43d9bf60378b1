import { ACTIVES, type Active, type ActiveId } from './actives';

type Family = Active['family'];

/** Pairs of families that must not share a period, with the reason shown to the user. */
const CONFLICTS: readonly (readonly [Family, Family, string])[] = [
  ['retinoid', 'retinoid', 'Two retinoids add irritation, not results.'],
  ['retinoid', 'aha', 'A retinoid and an exfoliating acid together can leave skin sore.'],
  ['retinoid', 'bha', 'A retinoid and an exfoliating acid together can leave skin sore.'],
  ['retinoid', 'peroxide', 'Benzoyl peroxide can break retinol down, and both are drying.'],
  ['retinoid', 'ascorbic', 'Together they are more likely to sting.'],
  ['aha', 'aha', 'Two exfoliating acids at once is more than most skin can take.'],
  ['aha', 'bha', 'Two exfoliating acids at once is more than most skin can take.'],
  ['peroxide', 'aha', 'Together they dry and irritate skin.'],
  ['peroxide', 'bha', 'Two leave-on acne treatments together dry and irritate skin.'],
  ['ascorbic', 'aha', 'Two acids together are more likely to sting.'],
  ['ascorbic', 'bha', 'Two acids together are more likely to sting.'],
  ['ascorbic', 'peroxide', 'Benzoyl peroxide can stop vitamin C working.'],
];

/** Pairs that a family rule matches but that are chemically stable and sold combined. */
const COMPATIBLE_PAIRS: readonly (readonly [ActiveId, ActiveId])[] = [
  ['adapalene', 'benzoylPeroxide'],
];

function isSamePair<Item>(pair: readonly unknown[], first: Item, second: Item): boolean {
  return (pair[0] === first && pair[1] === second) || (pair[0] === second && pair[1] === first);
}

/** Returns why two different actives must not share a period, or null when they may. */
export function findConflictReason(firstId: ActiveId, secondId: ActiveId): string | null {
  if (firstId === secondId) return null;
  if (COMPATIBLE_PAIRS.some((pair) => isSamePair(pair, firstId, secondId))) return null;
  const conflict = CONFLICTS.find((row) =>
    isSamePair(row, ACTIVES[firstId].family, ACTIVES[secondId].family),
  );
  return conflict?.[2] ?? null;
}
