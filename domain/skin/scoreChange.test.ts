import { SCORE_NOISE } from '../contracts/analyzeSkin';
import { getScoreChange } from './scoreChange';

test.each([
  [SCORE_NOISE.clarity, 'same'],
  [-SCORE_NOISE.clarity, 'same'],
  [SCORE_NOISE.clarity + 1, 'up'],
  [-SCORE_NOISE.clarity - 1, 'down'],
])('a difference of %i has the direction %s', (difference, direction) => {
  const change = getScoreChange('clarity', { clarity: 50 }, { clarity: 50 + difference });

  expect(change).toEqual({ direction, points: Math.abs(difference) });
});
