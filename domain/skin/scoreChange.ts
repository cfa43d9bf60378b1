import { SCORE_NOISE, type SkinScores } from '../contracts/analyzeSkin';

export type ScoreName = keyof SkinScores;

export interface ScoreChange {
  direction: 'up' | 'down' | 'same';
  /** The absolute difference. */
  points: number;
}

/** A difference within SCORE_NOISE has the direction `same`. */
export function getScoreChange(
  scoreName: ScoreName,
  earlier: SkinScores,
  later: SkinScores,
): ScoreChange {
  const difference = later[scoreName] - earlier[scoreName];
  const points = Math.abs(difference);
  if (points <= SCORE_NOISE[scoreName]) return { direction: 'same', points };
  return { direction: difference > 0 ? 'up' : 'down', points };
}
