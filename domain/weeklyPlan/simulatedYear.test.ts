import fc from 'fast-check';

import { createWeekLogs, WEEK_DATES } from '../../evaluation/routines/weekLogs';
import { SUB_SCORES, VISIBLE_CONCERNS } from '../contracts/analyzeSkin';
import { weeklyPlanResponseSchema } from '../contracts/weeklyPlan';
import { BUDGETS, CONCERNS, needsGentleCare, SKIN_TYPES } from '../profile/profile';
import { CHECK_IN_TAGS } from '../progress/checkIn';
import { ACTIVES, isStrongActive } from '../routine/actives';
import { describeRoutines } from '../routine/describeRoutines';
import { planRoutines } from '../routine/planRoutines';
import { PERIODS } from '../routine/routine';
import { diffRoutinePlans, findStep } from '../routine/routineDiff';
import { applyPlanChanges } from './applyPlanChanges';
import { generateWeeklyPlan } from './generateWeeklyPlan';

const WEEK_COUNT = 52;
const YEAR_COUNT = 200;

const profileArbitrary = fc.record({
  skinType: fc.constantFrom(...SKIN_TYPES),
  monkTone: fc.integer({ min: 1, max: 10 }),
  concerns: fc.subarray([...CONCERNS], { maxLength: 3 }),
  budget: fc.constantFrom(...BUDGETS),
});

const scanArbitrary = fc.record({
  ...Object.fromEntries(SUB_SCORES.map((subScore) => [subScore, fc.integer({ min: 60, max: 75 })])),
  concerns: fc.array(
    fc.record({
      type: fc.constantFrom(...VISIBLE_CONCERNS),
      severity: fc.integer({ min: 0, max: 3 }),
    }),
    { maxLength: 1 },
  ),
});

// Tags recur within a week, as real ones do, so that every rule is reached often.
const weekArbitrary = fc.record({
  checkInCount: fc.integer({ min: 3, max: 7 }),
  tags: fc.subarray([...CHECK_IN_TAGS], { maxLength: 3 }),
  feelScore: fc.integer({ min: 1, max: 5 }),
  scans: fc.array(scanArbitrary, { maxLength: 2 }),
  skippedDayCounts: fc.record({
    AM: fc.constantFrom(0, 0, 0, 2, 7),
    PM: fc.constantFrom(0, 0, 0, 2, 7),
  }),
});

const yearArbitrary = fc.record({
  profile: profileArbitrary,
  weeks: fc.array(weekArbitrary, { minLength: WEEK_COUNT, maxLength: WEEK_COUNT }),
});

function createRequest(
  profile,
  routines,
  { checkInCount, tags, feelScore, scans, skippedDayCounts },
) {
  const logs = createWeekLogs(
    routines,
    (period, _stepType, dayIndex) => dayIndex < skippedDayCounts[period],
  );
  const checkIns = WEEK_DATES.slice(0, checkInCount).map((date) => ({ date, feelScore, tags }));
  return { profile, routines, logs, checkIns, scans };
}

function simulateYear({ profile, weeks }) {
  let routines = planRoutines(profile);
  return weeks.map((week) => {
    const before = routines;
    const plan = generateWeeklyPlan(createRequest(profile, before, week));
    routines = applyPlanChanges(before, plan.changes);
    return { profile, week, plan, before, after: routines };
  });
}

function listTreatments(routines) {
  return PERIODS.flatMap((period) =>
    routines[period].filter((step) => step.activeIngredientId).map((step) => ({ ...step, period })),
  );
}

function listStrongActives(routines) {
  return listTreatments(routines)
    .map((step) => step.activeIngredientId)
    .filter(isStrongActive);
}

function isEasing({ before, after }) {
  if (!after || after.activeIngredientId === 'hyaluronicAcid') return true;
  if (!before?.activeIngredientId) return false;
  return before.activeIngredientId === after.activeIngredientId
    ? after.daysPerWeek < before.daysPerWeek
    : ACTIVES[after.activeIngredientId].irritationLevel <
        ACTIVES[before.activeIngredientId].irritationLevel;
}

const INVARIANTS = {
  'the response matches the contract': ({ plan }) =>
    weeklyPlanResponseSchema.safeParse(plan).success,
  'there are at most two changes': ({ plan }) => plan.changes.length <= 2,
  'every change alters a different step': ({ plan, before, after }) =>
    diffRoutinePlans(before, after).length === plan.changes.length,
  'every change gives its evidence': ({ plan }) =>
    plan.changes.every(({ reason }) => /^Your? .*(\d|scans).*\.$/.test(reason)),
  'sunscreen stays daily and last': ({ after }) =>
    after.AM.at(-1).stepType === 'sunscreen' && after.AM.at(-1).daysPerWeek === 7,
  'the morning keeps its moisturiser': ({ after }) => findStep(after.AM, 'moisturiser') !== null,
  'the evening keeps its three steps': ({ after }) =>
    after.PM.map((step) => step.stepType).join() === 'cleanser,treatment,moisturiser',
  'a period has at most one active, so none can conflict': ({ after }) =>
    PERIODS.every((period) => after[period].filter((step) => step.activeIngredientId).length <= 1),
  'no strong active is introduced': ({ before, after }) =>
    listStrongActives(after).every((activeId) => listStrongActives(before).includes(activeId)),
  'gentle care has no strong active': ({ profile, after }) =>
    !needsGentleCare(profile) || listStrongActives(after).length === 0,
  'an active keeps to its periods and maximum frequency': ({ after }) =>
    listTreatments(after).every(({ activeIngredientId, period, daysPerWeek }) => {
      const { periods, maximumDaysPerWeek } = ACTIVES[activeIngredientId];
      return periods.includes(period) && daysPerWeek <= maximumDaysPerWeek;
    }),
  'an itchy week only eases the routine': ({ week, plan }) =>
    !week.tags.includes('itchy') || plan.changes.every(isEasing),
  'every step keeps a pick and complete text': ({ profile, after }) =>
    Object.values(describeRoutines(profile, after))
      .flat()
      .every(
        ({ picks, why, what, how }) =>
          picks.length > 0 && !`${why}${what}${how}`.includes('undefined'),
      ),
};

describe(`over ${WEEK_COUNT} weeks of accepted plans`, () => {
  const results = fc.sample(yearArbitrary, YEAR_COUNT).flatMap(simulateYear);

  test('the simulation reaches every kind of change', () => {
    const kinds = results.flatMap(({ plan }) =>
      plan.changes.map((change) => `${change.action} ${change.stepType}`),
    );
    expect(new Set(kinds)).toEqual(
      new Set([
        'add cleanser',
        'remove cleanser',
        'add treatment',
        'remove treatment',
        'swap treatment',
      ]),
    );
  });

  test.each(Object.entries(INVARIANTS))('%s', (_name, isValid) => {
    expect(results.find((result) => !isValid(result))).toBeUndefined();
  });
});
