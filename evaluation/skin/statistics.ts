import { mean, sampleCorrelation, sampleVariance } from 'simple-statistics';

/** The one-way intraclass correlation, ICC(1,1), of two measurements of each subject. */
export function computeIntraclassCorrelation(pairs: [number, number][]): number {
  const betweenSubjects = 2 * sampleVariance(pairs.map((pair) => mean(pair)));
  const withinSubjects = mean(pairs.map((pair) => sampleVariance(pair)));
  return (betweenSubjects - withinSubjects) / (betweenSubjects + withinSubjects);
}

function computeMeanRanks(values: number[]): number[] {
  const sorted = [...values].sort((first, second) => first - second);
  return values.map((value) => (sorted.indexOf(value) + sorted.lastIndexOf(value)) / 2);
}

/** Spearman's correlation. Ties share their mean rank, since ages and severities have many. */
export function computeRankCorrelation(first: number[], second: number[]): number {
  return sampleCorrelation(computeMeanRanks(first), computeMeanRanks(second));
}
