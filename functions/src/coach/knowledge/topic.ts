import type { Concern } from '@domain/profile/profile';
import type { ActiveId } from '@domain/routine/actives';
import type { StepType } from '@domain/routine/routine';
import type { PhraseList } from '@domain/safety/phrasePattern';

export const GENERAL_TOPIC_IDS = [
  'acne_scars',
  'acne_treatment',
  'application_order',
  'azelaic_acid',
  'bald_scalp',
  'beard_care',
  'benzoyl_peroxide',
  'blackheads_pores',
  'body_acne',
  'cleansing',
  'combining_actives',
  'dark_spots',
  'diet_lifestyle',
  'dryness',
  'dullness',
  'exercise_sweat',
  'exfoliation',
  'eye_area',
  'flaking_conditions',
  'home_remedies',
  'hydrating_ingredients',
  'ingredient_safety',
  'irritation',
  'lips',
  'moisturiser',
  'niacinamide',
  'oiliness',
  'optional_products',
  'pimple_popping',
  'prescription_treatment',
  'product_choice',
  'product_storage',
  'purging',
  'razor_bumps',
  'razor_burn',
  'redness',
  'results_timeline',
  'retinoids',
  'routine_basics',
  'salicylic_acid',
  'shaving_technique',
  'skin_type',
  'sunburn',
  'sunscreen_application',
  'sunscreen_choice',
  'sunscreen_need',
  'texture',
  'vitamin_c',
  'wrinkles',
] as const;

export const USER_DATA_TOPIC_IDS = ['my_profile', 'my_progress', 'my_routine', 'my_scan'] as const;
export const TOPIC_IDS = [...GENERAL_TOPIC_IDS, ...USER_DATA_TOPIC_IDS, 'off_topic'] as const;
export const QUESTION_TYPES = ['how', 'when', 'howOften', 'which', 'why'] as const;

export type GeneralTopicId = (typeof GENERAL_TOPIC_IDS)[number];
export type TopicId = (typeof TOPIC_IDS)[number];
export type SkincareTopicId = Exclude<TopicId, 'off_topic'>;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** The part of the user's data that the last line of a reply refers to. */
export type ProfileNoteSource =
  | { concern: Concern }
  | { activeId: ActiveId }
  | { stepType: StepType }
  | { describeTreatments: (activeNames: string) => string }
  | { subject: 'budget' | 'facialHair' | 'order' | 'skinType' | 'tone' | 'treatments' };

export type Detail = readonly [phrases: PhraseList, answer: string];

/** Each `QuestionType` key holds the opening of the reply to that type of question. */
export interface Topic extends Record<QuestionType, string> {
  /** The main advice. It follows the opening, or opens the reply to a message of no known type. */
  summary: string;
  /** Openings for specific questions. The first whose phrases match replaces the general one. */
  details: readonly Detail[];
  /** Like `details`, for questions to which the summary does not apply and is not added. */
  exceptions?: readonly Detail[];
  /** Replaces the sentences that recommend a strong active when the profile needs gentle care. */
  gentleAdvice?: string;
  profileNote: ProfileNoteSource;
}

export type TopicTable = Partial<Record<GeneralTopicId, Topic>>;

export function isTopicId(value: string | null | undefined): value is TopicId {
  return TOPIC_IDS.some((topicId) => topicId === value);
}
