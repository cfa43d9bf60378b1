import { CONCERNS, FACIAL_HAIR_STYLES, SKIN_TYPES } from '../profile/profile';
import { ACTIVE_IDS, ACTIVES } from './actives';
import { describeRoutines } from './describeRoutines';
import { generateRoutines } from './generateRoutines';
import { createTreatmentStep } from './planRoutines';

const ANSWERS = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };
const MAX_WORD_COUNT = 45;

function listSteps(routines) {
  return [...routines.AM, ...routines.PM];
}

function getStep(overrides, stepId) {
  return listSteps(generateRoutines({ ...ANSWERS, ...overrides })).find(
    (step) => step.id === stepId,
  );
}

function describeEveningTreatment(activeId, daysPerWeek) {
  const plans = { AM: [], PM: [{ ...createTreatmentStep(activeId), daysPerWeek }] };
  return describeRoutines(ANSWERS, plans).PM[0];
}

function countWords(text) {
  return text.split(' ').length;
}

test('only treatments are premium', () => {
  const premiumSteps = listSteps(generateRoutines(ANSWERS)).filter((step) => step.premium);
  expect(premiumSteps.map((step) => step.id)).toEqual(['AM-treatment', 'PM-treatment']);
});

test('the first step repeats the skin type and the leading concern', () => {
  expect(getStep({ concerns: ['dullness', 'acne'] }, 'AM-cleanser').why).toMatch(
    /^You said your skin is oily and breaks out\./,
  );
});

test('every why names the skin type', () => {
  const unnamedSteps = SKIN_TYPES.flatMap((skinType) =>
    listSteps(generateRoutines({ ...ANSWERS, skinType })).filter(
      (step) => !step.why.toLowerCase().includes(skinType),
    ),
  );
  expect(unnamedSteps).toEqual([]);
});

test('a treatment says when to expect a change', () => {
  expect(getStep({}, 'PM-treatment').what).toContain('fewer new spots in 8 to 12 weeks');
});

test('a treatment for another concern points to the one for the leading concern', () => {
  expect(getStep({ concerns: ['acne', 'dryness'] }, 'AM-treatment').what).toContain(
    'Your evening treatment works on the breakouts.',
  );
});

test.each(['adapalene', 'retinol'])('%s carries the pregnancy caution', (activeId) => {
  expect(describeEveningTreatment(activeId, 3).how).toMatch(/^Caution: .*pregnan/m);
});

test.each([
  ['adapalene', 1, 'How often: 1 night a week for now.'],
  ['adapalene', 7, 'How often: Every night.'],
  ['lacticAcid', 3, 'How often: 3 nights a week. More than that'],
])('the frequency of %s follows a plan of %i days', (activeId, daysPerWeek, expectedText) => {
  expect(describeEveningTreatment(activeId, daysPerWeek).how).toContain(expectedText);
});

test('an active that matches no concern is attributed to the weekly plan', () => {
  expect(describeEveningTreatment('polyhydroxyAcid', 2).why).toContain('your weekly plan added');
});

test('the sunscreen advice mentions a tint for dark spots on deeper tones only', () => {
  expect(getStep({ concerns: ['darkSpots'], monkTone: 6 }, 'AM-sunscreen').how).toContain(
    'iron oxides',
  );
  expect(getStep({ concerns: ['darkSpots'], monkTone: 2 }, 'AM-sunscreen').how).not.toContain(
    'iron oxides',
  );
});

test('each facial hair style changes the how text of every step', () => {
  const howTexts = [undefined, ...FACIAL_HAIR_STYLES].flatMap((facialHair) =>
    listSteps(generateRoutines({ ...ANSWERS, facialHair })).map((step) => step.how),
  );
  expect(new Set(howTexts).size).toBe(howTexts.length);
});

describe('for every skin type, leading concern and active', () => {
  // The text depends on the other concerns only through the first three that an active helps with.
  const concernSets = [
    [],
    ...CONCERNS.flatMap((first) => CONCERNS.map((second) => [first, second])),
    [...CONCERNS],
  ];
  const steps = SKIN_TYPES.flatMap((skinType) =>
    concernSets.flatMap((concerns) => {
      const answers = { ...ANSWERS, skinType, concerns };
      const treatmentSteps = ACTIVE_IDS.flatMap((activeId) => {
        const plans = { AM: [], PM: [] };
        ACTIVES[activeId].periods.forEach((period) =>
          plans[period].push(createTreatmentStep(activeId)),
        );
        return listSteps(describeRoutines(answers, plans));
      });
      return [...listSteps(generateRoutines(answers)), ...treatmentSteps];
    }),
  );

  test.each(['why', 'what'])(`%s has at most ${MAX_WORD_COUNT} words`, (field) => {
    expect(
      steps.map((step) => step[field]).find((text) => countWords(text) > MAX_WORD_COUNT),
    ).toBeUndefined();
  });

  test('the instruction has at most 40 characters', () => {
    expect(steps.find((step) => step.instruction.length > 40)).toBeUndefined();
  });

  test('each how row is a label and one or two sentences', () => {
    const rows = steps.flatMap((step) => step.how.split('\n'));
    expect(rows.find((row) => !/^[A-Z][a-z ]+: [^.]+\.( [^.]+\.)?$/.test(row))).toBeUndefined();
  });

  test('no text has a gap or states a concentration', () => {
    expect(
      steps.find(({ why, what, how }) => /undefined|null| {2}|%/.test(`${why} ${what} ${how}`)),
    ).toBeUndefined();
  });
});
