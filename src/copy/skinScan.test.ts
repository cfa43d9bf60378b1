import { getRednessCaveat, summarizeAnalysis } from './skinScan';

const createConcern = (type, severity) => ({ type, severity, regions: [] });

test('the summary names the two strongest concerns', () => {
  const concerns = [
    createConcern('dryness', 1),
    createConcern('acne', 3),
    createConcern('oiliness', 2),
  ];

  expect(summarizeAnalysis({ overall: 60, concerns })).toMatch(/with some spots and shine\.$/);
});

test('the summary leaves out a concern of severity 0', () => {
  const analysis = { overall: 80, concerns: [createConcern('acne', 0)] };

  expect(summarizeAnalysis(analysis)).toBe('Your skin looks in good shape.');
});

test('from Monk tone 5, a scan without redness says that it can miss it', () => {
  expect(getRednessCaveat({ concerns: [] }, 5)).toMatch(/can miss redness/);
  expect(getRednessCaveat({ concerns: [] }, 4)).toBeNull();
});

test('a scan that found redness has no caveat', () => {
  expect(getRednessCaveat({ concerns: [createConcern('redness', 1)] }, 8)).toBeNull();
});
