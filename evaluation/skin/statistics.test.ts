import { computeIntraclassCorrelation, computeRankCorrelation } from './statistics';

test('a constant difference between the two photos lowers the intraclass correlation', () => {
  const pairs = [10, 20, 30].map((score) => [score, score + 10]);
  expect(computeIntraclassCorrelation(pairs)).toBeCloseTo(0.6);
});

test('tied values share a rank, so their order adds no correlation', () => {
  expect(computeRankCorrelation([1, 2, 3, 4], [0, 0, 1, 1])).toBeCloseTo(0.894);
});
