import { createCoreStep, createTreatmentStep } from './planRoutines';
import { diffRoutinePlans, getStepTitle } from './routineDiff';

const cleanser = createCoreStep('cleanser');
const retinol = createTreatmentStep('retinol');
const plans = { AM: [cleanser], PM: [cleanser, retinol] };

test('equal plans have no difference', () => {
  expect(diffRoutinePlans(plans, structuredClone(plans))).toEqual([]);
});

test.each([
  ['a new frequency', { ...retinol, daysPerWeek: 3 }],
  ['a new active', createTreatmentStep('lacticAcid')],
])('%s is a difference', (_name, after) => {
  expect(diffRoutinePlans(plans, { ...plans, PM: [cleanser, after] })).toEqual([
    { period: 'PM', stepType: 'treatment', before: retinol, after },
  ]);
});

test('a removed step has no after and an added step has no before', () => {
  const sunscreen = createCoreStep('sunscreen');
  expect(diffRoutinePlans(plans, { ...plans, AM: [sunscreen] })).toEqual([
    { period: 'AM', stepType: 'cleanser', before: cleanser, after: null },
    { period: 'AM', stepType: 'sunscreen', before: null, after: sunscreen },
  ]);
});

test('a title is the name of the active, or else of the step type', () => {
  expect([createTreatmentStep('vitaminC'), cleanser].map(getStepTitle)).toEqual([
    'Vitamin C',
    'Cleanser',
  ]);
});
