import { getVerdict, isRatingOutdated } from './verdict';

const createItems = (...ratings) =>
  ratings.map((rating) => ({
    rating: rating === 'unknown' ? 'neutral' : rating,
    isRecognized: rating !== 'unknown',
  }));

test.each([
  [['good', 'bad', 'bad', 'bad'], 'poorMatch'],
  [['good', 'good', 'bad'], 'caution'],
  [['unknown', 'unknown', 'bad'], 'caution'],
  [['unknown', 'unknown', 'good'], 'unclear'],
  [['unknown', 'neutral', 'good'], 'goodMatch'],
  [['neutral', 'neutral', 'neutral'], 'neutral'],
])('the ratings %j give the verdict %s', (ratings, expected) => {
  expect(getVerdict(createItems(...ratings), [])).toBe(expected);
});

test('a clash with the routine outweighs good ingredients', () => {
  expect(getVerdict(createItems('good', 'good', 'good'), [{ period: 'PM' }])).toBe('clash');
});

const PROFILE = { skinType: 'oily', monkTone: 6, concerns: ['acne', 'redness'], budget: 'low' };

test.each([
  [{ skinType: 'dry' }, true],
  [{ monkTone: 3 }, true],
  [{ concerns: ['acne'] }, true],
  [{ concerns: ['redness', 'acne'] }, false],
  [{ budget: 'high', facialHair: 'beard' }, false],
])('after the change %j, isRatingOutdated is %s', (change, expected) => {
  expect(isRatingOutdated(PROFILE, { ...PROFILE, ...change })).toBe(expected);
});
