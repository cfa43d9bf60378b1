import { FREE_MONTHLY_RATING_LIMIT } from '@domain/contracts/rateIngredients';

import type { IllustrationName } from '@/components/artwork/Illustration';
import type { IconName } from '@/components/Icon';
import type { ProFeature } from '@/navigation/routes';

interface Benefit {
  icon: IconName;
  name: string;
  description: string;
  /** Null for a benefit that the user's own routines illustrate. */
  illustration: IllustrationName | null;
}

export const BENEFITS: Record<Exclude<ProFeature, 'routine'>, Benefit> = {
  treatment: {
    icon: 'flask-outline',
    name: 'Your treatment steps',
    description: 'The active ingredients for your concerns, and how to ease into them.',
    illustration: null,
  },
  picks: {
    icon: 'pricetag-outline',
    name: 'A product for every step',
    description: 'Real products that suit your skin, at your budget and at other prices.',
    illustration: 'budget',
  },
  skinScan: {
    icon: 'scan-outline',
    name: 'Skin scans',
    description: 'One selfie scores how your hydration, texture, clarity and evenness look.',
    illustration: 'skinScan',
  },
  photos: {
    icon: 'images-outline',
    name: 'Progress photos',
    description: 'Keep a private timeline and put any two days side by side.',
    illustration: 'photos',
  },
  weeklyPlan: {
    icon: 'calendar-outline',
    name: 'A weekly plan',
    description: 'Your routine adjusts each Monday to how your skin has felt.',
    illustration: 'plan',
  },
  coach: {
    icon: 'chatbubble-outline',
    name: 'The coach',
    description: 'Straight answers on skin, shaving and products, fitted to your routine.',
    illustration: 'coach',
  },
  ingredientScans: {
    icon: 'document-text-outline',
    name: 'Unlimited label scans',
    description: `Free includes ${FREE_MONTHLY_RATING_LIMIT} a month. Pro rates every label you pick up.`,
    illustration: 'labelScan',
  },
};

export const HEADLINES: Record<ProFeature, string> = {
  routine: 'Made for your skin.',
  treatment: 'Add your treatments.',
  picks: 'Know what to buy.',
  skinScan: 'See your skin change.',
  photos: "See how far you've come.",
  weeklyPlan: 'A routine that adapts.',
  coach: 'Ask the coach.',
  ingredientScans: 'Check every label.',
};
