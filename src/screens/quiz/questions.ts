import type { IllustrationName } from '@/components/artwork/Illustration';

interface Question {
  id: Extract<IllustrationName, 'skinType' | 'skinTone' | 'concerns' | 'budget' | 'reminder'>;
  title: string;
  /** Why the app asks. */
  reason: string;
}

export const QUESTIONS = [
  {
    id: 'skinType',
    title: "What's your skin like on a normal day?",
    reason: 'This picks your cleanser and moisturiser.',
  },
  {
    id: 'skinTone',
    title: 'Which is closest to your skin tone?',
    reason: "So your sunscreen won't leave a white cast.",
  },
  {
    id: 'concerns',
    title: 'What would you like to improve?',
    reason: 'Choose any that apply, or none.',
  },
  {
    id: 'budget',
    title: 'What do you want to spend?',
    reason: 'There are good products at every price.',
  },
  {
    id: 'reminder',
    title: 'When are you at the sink?',
    reason: "We'll remind you then, unless it's done.",
  },
] as const satisfies readonly Question[];
