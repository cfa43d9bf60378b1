import { ACNE_TOPICS } from './acneTopics';
import { CONCERN_TOPICS } from './concernTopics';
import { INGREDIENT_TOPICS } from './ingredientTopics';
import { LIFESTYLE_TOPICS } from './lifestyleTopics';
import { PRODUCT_TOPICS } from './productTopics';
import { ROUTINE_TOPICS } from './routineTopics';
import { SENSITIVITY_TOPICS } from './sensitivityTopics';
import { SHAVING_TOPICS } from './shavingTopics';
import { SUN_TOPICS } from './sunTopics';
import type { GeneralTopicId, Topic } from './topic';

export const TOPICS: Record<GeneralTopicId, Topic> = {
  ...ACNE_TOPICS,
  ...CONCERN_TOPICS,
  ...INGREDIENT_TOPICS,
  ...LIFESTYLE_TOPICS,
  ...PRODUCT_TOPICS,
  ...ROUTINE_TOPICS,
  ...SENSITIVITY_TOPICS,
  ...SHAVING_TOPICS,
  ...SUN_TOPICS,
};
