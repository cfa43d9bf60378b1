import type { RatedIngredient, Rating } from '../contracts/rateIngredients';
import type { SkinAnswers } from '../profile/profile';
import type { Clash } from './clashes';

export type LabelVerdict = 'poorMatch' | 'caution' | 'clash' | 'unclear' | 'goodMatch' | 'neutral';

const MIN_BAD_COUNT_OF_POOR_MATCH = 3;

/** Each group keeps the order of the label. */
export function groupByRating(
  items: readonly RatedIngredient[],
): Record<Rating, RatedIngredient[]> {
  const selectItems = (rating: Rating): RatedIngredient[] =>
    items.filter((item) => item.rating === rating);
  return { bad: selectItems('bad'), good: selectItems('good'), neutral: selectItems('neutral') };
}

/** A drawback outweighs any benefit, and a mostly unrecognised list is never called safe. */
export function getVerdict(
  items: readonly RatedIngredient[],
  clashes: readonly Clash[],
): LabelVerdict {
  const { bad, good } = groupByRating(items);
  if (bad.length >= MIN_BAD_COUNT_OF_POOR_MATCH) return 'poorMatch';
  if (bad.length > 0) return 'caution';
  if (clashes.length > 0) return 'clash';
  if (items.filter(({ isRecognized }) => isRecognized).length <= items.length / 2) return 'unclear';
  return good.length > 0 ? 'goodMatch' : 'neutral';
}

/** True when the answers that ratings depend on differ. Budget and facial hair are not among them. */
export function isRatingOutdated(ratedFor: SkinAnswers, current: SkinAnswers): boolean {
  const serializeAnswers = ({ skinType, monkTone, concerns }: SkinAnswers): string =>
    [skinType, monkTone, ...[...concerns].sort()].join();
  return serializeAnswers(ratedFor) !== serializeAnswers(current);
}
