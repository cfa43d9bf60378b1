import type {
  FaceRegion,
  SkinAnalysis,
  SubScore,
  VisibleConcern,
} from '@domain/contracts/analyzeSkin';
import type { ScoreChange, ScoreName } from '@domain/skin/scoreChange';
import { formatList } from '@domain/text/phrases';

export const SCORE_LABELS: Record<ScoreName, string> = {
  overall: 'Overall',
  hydration: 'Hydration',
  texture: 'Texture',
  clarity: 'Clarity',
  evenness: 'Evenness',
};

type ScoreBand = 'high' | 'middle' | 'low';

const MIN_HIGH_SCORE = 70;
const MIN_MIDDLE_SCORE = 45;

/** From this tone on, a photo can hide redness, so its absence says nothing. */
const MIN_MONK_TONE_WITH_HIDDEN_REDNESS = 5;

const OVERALL_PHRASES: Record<ScoreBand, string> = {
  high: 'Your skin looks in good shape',
  middle: 'Your skin looks in fair shape',
  low: 'Your skin has room to improve',
};

/** No sentence mentions redness, so none reassures a user on whom a photo cannot show it. */
const SUB_SCORE_SENTENCES: Record<SubScore, Record<ScoreBand, string>> = {
  hydration: {
    high: 'Your skin looks supple, with few fine creases.',
    middle: 'Some fine creases make your skin look a little dry.',
    low: 'Fine creases make your skin look dry.',
  },
  texture: {
    high: 'The surface looks smooth.',
    middle: 'Pores and small bumps show in places.',
    low: 'Pores and bumps are easy to see.',
  },
  clarity: {
    high: 'Few spots stand out.',
    middle: 'Some spots stand out from the skin around them.',
    low: 'Spots stand out clearly.',
  },
  evenness: {
    high: 'Your tone looks even.',
    middle: 'Your tone looks a little patchy in places.',
    low: 'Darker and lighter patches are easy to see.',
  },
};

/** Named by appearance: a photo cannot tell acne from a shaving rash. */
export const CONCERN_COPY: Record<VisibleConcern['type'], { title: string; noun: string }> = {
  dryness: { title: 'Dryness', noun: 'dryness' },
  oiliness: { title: 'Oiliness', noun: 'shine' },
  acne: { title: 'Acne-like spots', noun: 'spots' },
  darkSpots: { title: 'Dark spots', noun: 'dark marks' },
  redness: { title: 'Redness', noun: 'redness' },
  wrinkles: { title: 'Lines and wrinkles', noun: 'lines' },
};

/** By severity, from 1. */
export const SEVERITY_LABELS: Record<number, string> = { 1: 'Mild', 2: 'Moderate', 3: 'Marked' };

const REGION_NOUNS: Record<FaceRegion, string> = {
  forehead: 'forehead',
  nose: 'nose',
  cheeks: 'cheeks',
  chin: 'chin',
  eyeArea: 'eye area',
};

const MAX_SUMMARY_CONCERN_COUNT = 2;

function getScoreBand(score: number): ScoreBand {
  if (score >= MIN_HIGH_SCORE) return 'high';
  return score >= MIN_MIDDLE_SCORE ? 'middle' : 'low';
}

/** Returns the concerns of severity 1 or more, strongest first. */
export function listVisibleConcerns({ concerns }: SkinAnalysis): VisibleConcern[] {
  return concerns
    .filter(({ severity }) => severity > 0)
    .sort((first, second) => second.severity - first.severity);
}

export function summarizeAnalysis(analysis: SkinAnalysis): string {
  const opening = OVERALL_PHRASES[getScoreBand(analysis.overall)];
  const nouns = listVisibleConcerns(analysis)
    .slice(0, MAX_SUMMARY_CONCERN_COUNT)
    .map(({ type }) => CONCERN_COPY[type].noun);
  return nouns.length === 0 ? `${opening}.` : `${opening}, with some ${formatList(nouns)}.`;
}

export function describeSubScore(subScore: SubScore, score: number): string {
  return SUB_SCORE_SENTENCES[subScore][getScoreBand(score)];
}

export function describeRegions(regions: readonly FaceRegion[]): string {
  if (regions.length === 0) return 'Spread across your face.';
  return `Most visible on your ${formatList(regions.map((region) => REGION_NOUNS[region]))}.`;
}

export function describeScoreChange({ direction, points }: ScoreChange): string {
  if (direction === 'same') return 'About the same';
  return `${direction === 'up' ? 'Up' : 'Down'} ${points}`;
}

/** Returns a caveat when the scan found no redness and could have missed it. */
export function getRednessCaveat(analysis: SkinAnalysis, monkTone: number): string | null {
  const hasRedness = listVisibleConcerns(analysis).some(({ type }) => type === 'redness');
  if (hasRedness || monkTone < MIN_MONK_TONE_WITH_HIDDEN_REDNESS) return null;
  return 'A photo can miss redness on your skin tone. Watch for stinging, itching or heat.';
}
