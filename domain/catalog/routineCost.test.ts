import { generateRoutines } from '../routine/generateRoutines';
import { getRoutineCost } from './routineCost';

function createStep(...picks) {
  return { picks: picks.map(([id, approxPrice]) => ({ id, approxPrice })) };
}

test('only first picks count, and the total is rounded to cents', () => {
  expect(getRoutineCost([createStep(['a', 0.1], ['b', 40]), createStep(['c', 0.2])])).toBe(0.3);
});

test('a product used twice counts once', () => {
  expect(getRoutineCost([createStep(['a', 12.99]), createStep(['a', 12.99])])).toBe(12.99);
});

test('the evening routine adds only the price of its treatment', () => {
  const { AM, PM } = generateRoutines({
    skinType: 'oily',
    monkTone: 6,
    concerns: ['acne'],
    budget: 'low',
  });
  expect(getRoutineCost([...AM, ...PM]) - getRoutineCost(AM)).toBeCloseTo(
    PM[1].picks[0].approxPrice,
  );
});
