import { createAlphabet, decodeCtc } from './decodeCtc';

const LABELS = ['', 'l', 'o', ',', '，', '口', ' '];

/** Each step maps labels to probabilities. The label '' is the blank. */
function decodeSteps(...steps) {
  const probabilities = steps.flatMap((step) => LABELS.map((label) => step[label] ?? 0));
  return decodeCtc(Float32Array.from(probabilities), createAlphabet(LABELS));
}

test('merges a character that spans several steps', () => {
  expect(decodeSteps({ o: 1 }, { o: 1 }, { l: 1 }).text).toBe('ol');
});

test('keeps a double letter that a blank divides', () => {
  expect(decodeSteps({ l: 1 }, { '': 1 }, { l: 1 }).text).toBe('ll');
});

test('keeps a faint character and drops noise', () => {
  expect(decodeSteps({ '': 0.9, l: 0.1 }, { '': 0.99, o: 0.01 }).text).toBe('l');
});

test('reads a full-width comma as a comma', () => {
  expect(decodeSteps({ l: 1 }, { '，': 1 }).text).toBe('l,');
});

test('prefers a Latin letter to a more probable Chinese character', () => {
  expect(decodeSteps({ 口: 0.8, o: 0.2 }).text).toBe('o');
});

test('averages the confidence over the letters only', () => {
  const { confidence } = decodeSteps({ l: 1 }, { ' ': 0.1, '': 0.9 }, { o: 0.5, '': 0.5 });
  expect(confidence).toBeCloseTo(0.75);
});
