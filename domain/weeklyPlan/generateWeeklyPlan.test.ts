import { SCORE_NOISE } from '../contracts/analyzeSkin';
import { createWeekLogs, WEEK_DATES } from '../../evaluation/routines/weekLogs';
import { createTreatmentStep, planRoutines } from '../routine/planRoutines';
import { applyPlanChanges } from './applyPlanChanges';
import { generateWeeklyPlan } from './generateWeeklyPlan';

const ACNE_PROFILE = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };
const PLAIN_PROFILE = { skinType: 'normal', monkTone: 3, concerns: [], budget: 'mid' };

/** Returns 5 check-ins, of which the first `dayCount` carry `tags`. */
function createCheckIns(tags, dayCount = 3, feelScore = 3) {
  return WEEK_DATES.slice(0, 5).map((date, index) => ({
    date,
    feelScore,
    tags: index < dayCount ? tags : [],
  }));
}

function createScans(lastScanOverrides) {
  const scan = { overall: 70, hydration: 70, texture: 70, clarity: 70, evenness: 70, concerns: [] };
  return [
    { ...scan, date: WEEK_DATES[0] },
    { ...scan, date: WEEK_DATES[6], ...lastScanOverrides },
  ];
}

function setTreatment(routines, period, activeId, daysPerWeek) {
  const after = { ...createTreatmentStep(activeId), daysPerWeek };
  return applyPlanChanges(routines, [{ period, stepType: 'treatment', after }]);
}

function generatePlan({
  profile = ACNE_PROFILE,
  routines = planRoutines(profile),
  skippedStepIds = [],
  ...overrides
}) {
  const logs = createWeekLogs(routines, (period, stepType) =>
    skippedStepIds.includes(`${period}-${stepType}`),
  );
  return generateWeeklyPlan({
    profile,
    routines,
    logs,
    checkIns: createCheckIns([]),
    scans: [],
    ...overrides,
  });
}

function getDetails(options) {
  return generatePlan(options).changes.map((change) => change.detail);
}

function createAcneRoutines(adapaleneDays) {
  return setTreatment(planRoutines(ACNE_PROFILE), 'PM', 'adapalene', adapaleneDays);
}

test.each([0, 1, 2])('%i check-ins give no plan', (checkInCount) => {
  expect(generatePlan({ checkIns: createCheckIns([]).slice(0, checkInCount) })).toEqual({
    status: 'tooFewCheckIns',
    missingCheckInCount: 3 - checkInCount,
  });
});

test('an uneventful week gives a plan without changes', () => {
  expect(generatePlan({})).toMatchObject({ status: 'proposed', changes: [] });
});

test.each(['itchy', 'tight', 'oily', 'breakout'])('a single %s day changes nothing', (tag) => {
  expect(getDetails({ checkIns: createCheckIns([tag], 1) })).toEqual([]);
});

describe('irritation', () => {
  const checkIns = createCheckIns(['itchy']);

  test('lowers the frequency of the strong active and gives the evidence', () => {
    expect(generatePlan({ checkIns }).changes).toEqual([
      {
        period: 'PM',
        stepType: 'treatment',
        action: 'swap',
        before: createTreatmentStep('adapalene'),
        after: { ...createTreatmentStep('adapalene'), daysPerWeek: 2 },
        detail: 'Cut back adapalene from 3 nights a week to 2 nights a week.',
        reason: 'You logged itchy on 3 of 5 days, and this is the step most likely to irritate.',
      },
    ]);
  });

  test('swaps an active that is already at one day a week', () => {
    expect(getDetails({ checkIns, routines: createAcneRoutines(1) })).toEqual([
      'Swap adapalene for azelaic acid, 4 nights a week.',
    ]);
  });

  test('is not attributed to a treatment that was always skipped', () => {
    const [change] = generatePlan({ checkIns, skippedStepIds: ['PM-treatment'] }).changes;
    expect(change.before.activeIngredientId).toBe('niacinamide');
  });

  test('is inferred from low scores without tags', () => {
    expect(generatePlan({ checkIns: createCheckIns([], 0, 1) }).changes[0].after.daysPerWeek).toBe(
      2,
    );
  });

  test('outranks breakouts', () => {
    expect(getDetails({ checkIns: createCheckIns(['itchy', 'breakout']) })).toEqual([
      expect.stringMatching(/^Cut back adapalene/),
    ]);
  });

  test('gives advice when no treatment is a likely cause', () => {
    expect(generatePlan({ checkIns, profile: PLAIN_PROFILE })).toMatchObject({
      summary: expect.stringContaining('pharmacist'),
      changes: [],
    });
  });
});

describe('a calm week', () => {
  const checkIns = createCheckIns(['calm'], 4, 4);

  test('adds one night', () => {
    expect(getDetails({ checkIns })).toEqual([
      'Step up adapalene from 3 nights a week to 4 nights a week.',
    ]);
  });

  test('adds nothing when the treatment was not logged', () => {
    expect(getDetails({ checkIns, logs: [] })).toEqual([]);
  });

  test('adds nothing at the maximum frequency', () => {
    expect(getDetails({ checkIns, routines: createAcneRoutines(7) })).toEqual([]);
  });
});

describe('tightness', () => {
  const checkIns = createCheckIns(['tight']);

  test('adds a hydrating serum to a morning without a treatment', () => {
    expect(getDetails({ checkIns, profile: PLAIN_PROFILE })).toEqual([
      'Add hyaluronic acid every morning.',
    ]);
  });

  test('lowers an active that is above its starting frequency', () => {
    expect(getDetails({ checkIns, routines: createAcneRoutines(7) })).toEqual([
      'Cut back adapalene from every night to 5 nights a week.',
    ]);
  });

  test('replaces the mild treatment and keeps the one for the leading concern', () => {
    expect(getDetails({ checkIns })).toEqual([
      'Swap niacinamide for hyaluronic acid, every morning.',
    ]);
  });

  test('drops the morning cleanser once both treatments hydrate', () => {
    const profile = { ...PLAIN_PROFILE, skinType: 'dry', concerns: ['dryness'] };
    expect(generatePlan({ checkIns, profile }).changes).toMatchObject([
      { period: 'AM', stepType: 'cleanser', action: 'remove' },
    ]);
  });
});

describe('breakouts', () => {
  const checkIns = createCheckIns(['breakout']);

  test('raise the frequency of a tolerated acne treatment', () => {
    expect(getDetails({ checkIns })).toEqual([expect.stringMatching(/^Step up adapalene/)]);
  });

  test('add a gentle active to a routine without an acne treatment', () => {
    expect(getDetails({ checkIns, profile: PLAIN_PROFILE })).toEqual([
      'Add azelaic acid 4 mornings a week.',
    ]);
  });

  test('keep adapalene when it is at the maximum frequency', () => {
    expect(getDetails({ checkIns, routines: createAcneRoutines(7) })).toEqual([
      'Swap niacinamide for azelaic acid, 4 mornings a week.',
    ]);
  });
});

describe('oiliness', () => {
  const checkIns = createCheckIns(['oily']);

  test('adds niacinamide', () => {
    expect(getDetails({ checkIns, profile: PLAIN_PROFILE })).toEqual([
      'Add niacinamide every morning.',
    ]);
  });

  test('restores a dropped morning cleanser', () => {
    const routines = applyPlanChanges(planRoutines(PLAIN_PROFILE), [
      { period: 'AM', stepType: 'cleanser', after: null },
    ]);
    const { changes } = generatePlan({ checkIns, routines, profile: PLAIN_PROFILE });
    expect(applyPlanChanges(routines, changes)).toEqual(planRoutines(PLAIN_PROFILE));
  });
});

describe('scans', () => {
  test('a clear decrease in hydration is evidence', () => {
    const [change] = generatePlan({
      profile: PLAIN_PROFILE,
      scans: createScans({ hydration: 55 }),
    }).changes;
    expect(change.reason).toMatch(/^Your hydration score fell from 70 to 55/);
  });

  test('a decrease within the noise is not', () => {
    expect(
      getDetails({
        profile: PLAIN_PROFILE,
        scans: createScans({ hydration: 70 - SCORE_NOISE.hydration }),
      }),
    ).toEqual([]);
  });

  test('clearly more redness counts as irritation', () => {
    const scans = createScans({ concerns: [{ type: 'redness', severity: 2, regions: [] }] });
    expect(getDetails({ scans })).toEqual([expect.stringMatching(/^Cut back adapalene/)]);
  });
});

describe('skipping', () => {
  test('lowers the frequency of a treatment', () => {
    expect(generatePlan({ skippedStepIds: ['AM-treatment'] }).changes).toMatchObject([
      {
        after: { daysPerWeek: 2 },
        reason: expect.stringMatching(/^You skipped it 7 times out of 7/),
      },
    ]);
  });

  test('removes a morning treatment that is still skipped at 2 days a week', () => {
    const routines = setTreatment(planRoutines(ACNE_PROFILE), 'AM', 'niacinamide', 2);
    expect(getDetails({ routines, skippedStepIds: ['AM-treatment'] })).toEqual([
      'Drop niacinamide from your morning routine.',
    ]);
  });

  test('replaces a strong evening treatment that is still skipped at 2 days a week', () => {
    expect(
      getDetails({ routines: createAcneRoutines(2), skippedStepIds: ['PM-treatment'] }),
    ).toEqual([expect.stringMatching(/^Swap adapalene for azelaic acid/)]);
  });

  test('of sunscreen gives a reminder and no change', () => {
    expect(generatePlan({ skippedStepIds: ['AM-sunscreen'] })).toMatchObject({
      summary: expect.stringContaining('You skipped sunscreen 7 times'),
      changes: [],
    });
  });
});
