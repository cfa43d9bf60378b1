import type { RoutineStep } from '../routine/routine';

/** Sums the prices of the first pick of each step. A product used in two steps counts once. */
export function getRoutineCost(steps: RoutineStep[]): number {
  const firstPicks = steps.flatMap((step) => step.picks.slice(0, 1));
  const pricesById = new Map(firstPicks.map((pick) => [pick.id, pick.approxPrice]));
  const total = [...pricesById.values()].reduce((sum, price) => sum + price, 0);
  return Math.round(total * 100) / 100;
}
