import {
  skinScoresSchema,
  SUB_SCORES,
  type SkinScores,
  type SubScore,
} from '@domain/contracts/analyzeSkin';

interface ScoreCurve {
  /** The contrast that scores 50. */
  midpoint: number;
  steepness: number;
}

/** One curve for all faces, set so that the median young adult scores about 74. */
const SCORE_CURVES: Record<SubScore, ScoreCurve> = {
  hydration: { midpoint: 0.0043, steepness: 2.4 },
  texture: { midpoint: 0.0043, steepness: 2.4 },
  clarity: { midpoint: 0.009, steepness: 2 },
  evenness: { midpoint: 0.0083, steepness: 2.4 },
};

/** Maps each contrast to a score from 100 down to 0. The overall score is their mean. */
export function computeScores(contrasts: Record<SubScore, number>): SkinScores {
  const entries = SUB_SCORES.map((subScore) => {
    const { midpoint, steepness } = SCORE_CURVES[subScore];
    return [subScore, 100 / (1 + (contrasts[subScore] / midpoint) ** steepness)] as const;
  });
  const overall = entries.reduce((sum, [, score]) => sum + score, 0) / entries.length;
  return skinScoresSchema.parse({ overall, ...Object.fromEntries(entries) });
}
