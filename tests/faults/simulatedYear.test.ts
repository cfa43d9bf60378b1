import fc from 'fast-check';

import { recordVisit } from '@domain/progress/travel';
import { getRoutineDate } from '@domain/time/zonedTime';

import { SAMPLE_PROFILE } from '../../dev/seed/seedUser';
import { createStores, getRoutineDay, readProgress, reopenDatabase } from './support/storeHarness';

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
];
const CORE_STEPS = {
  AM: ['cleanser', 'moisturiser', 'sunscreen'],
  PM: ['cleanser', 'moisturiser'],
};

/** Days are integers, and progress is recounted from plain sets. It shares no code with the app. */
function createReferenceModel() {
  const awards = new Map();
  const completedDays = new Set();
  const excusedDays = new Set();
  let today;
  let offsetHours;

  function countStreakEndingOn(lastDay) {
    let length = 0;
    for (let day = lastDay; completedDays.has(day) || excusedDays.has(day); day--)
      length += completedDays.has(day);
    return length;
  }

  return {
    visit({ epochMs, timeZone }) {
      const wallClockMs = Date.parse(`${new Date(epochMs).toLocaleString('sv-SE', { timeZone })}Z`);
      const nextToday = Math.floor((wallClockMs - 3 * MS_PER_HOUR) / MS_PER_DAY);
      const nextOffsetHours = (wallClockMs - epochMs) / MS_PER_HOUR;
      if (nextToday > today && nextOffsetHours - offsetHours > 12) excusedDays.add(nextToday - 1);
      [today, offsetHours] = [nextToday, nextOffsetHours];
    },
    completeRoutine(period) {
      awards.set(`${today}:${period}`, 10);
      completedDays.add(today);
    },
    checkIn: () => awards.set(`${today}:checkIn`, 5),
    scan: (awardKey) => awards.set(awardKey, 15),
    getProgress() {
      const xp = [...awards.values()].reduce((total, award) => total + award, 0);
      const recentDay = [today + 1, today].find((day) => completedDays.has(day)) ?? today - 1;
      let lastDay = recentDay;
      while (recentDay > today && (completedDays.has(lastDay + 1) || excusedDays.has(lastDay + 1)))
        lastDay++;
      return {
        xp,
        level: Math.floor(Math.sqrt(xp / 50)) + 1,
        currentStreak: countStreakEndingOn(lastDay),
        longestStreak: Math.max(0, ...[...completedDays].map(countStreakEndingOn)),
      };
    },
  };
}

function createAction(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const actionArbitrary = fc.oneof(
  createAction(30, 'runRoutine', {
    period: fc.constantFrom('AM', 'PM'),
    statuses: fc.array(fc.constantFrom('done', 'done', 'skipped'), { minLength: 3, maxLength: 3 }),
  }),
  createAction(30, 'moveClock', { hours: fc.integer({ min: 1, max: 30 }) }),
  createAction(1, 'moveClock', { hours: fc.integer({ min: -30, max: 240 }) }),
  createAction(2, 'fly', { timeZone: fc.constantFrom(...TIME_ZONES) }),
  createAction(8, 'checkIn'),
  createAction(3, 'scan', { labelIndex: fc.nat(20) }),
  createAction(1, 'editProfile', { skinType: fc.constantFrom('dry', 'sensitive') }),
  createAction(4, 'restart'),
);

async function simulateActions(actions) {
  let { services, database } = await createStores();
  const model = createReferenceModel();
  let now = services.clock.getNow();
  const startMs = now.epochMs;
  services.clock.getNow = () => now;

  const handlers = {
    async runRoutine({ period, statuses }) {
      const day = getRoutineDay(database, period, getRoutineDate(now));
      for (const [index, stepType] of CORE_STEPS[period].entries()) {
        await database.activity.logStep(day, {
          stepType,
          activeIngredientId: null,
          status: statuses[index],
        });
      }
      if (statuses.slice(0, CORE_STEPS[period].length).includes('done'))
        model.completeRoutine(period);
    },
    moveClock: ({ hours }) => (now = { ...now, epochMs: now.epochMs + hours * MS_PER_HOUR }),
    fly: ({ timeZone }) => (now = { timeZone, epochMs: now.epochMs + 14 * MS_PER_HOUR }),
    async checkIn() {
      await database.activity.saveCheckIn({
        date: getRoutineDate(now),
        feelScore: 3,
        tags: [],
        note: '',
      });
      model.checkIn();
    },
    async scan({ labelIndex }) {
      await database.activity.awardScanXp(`label:${labelIndex}`, getRoutineDate(now));
      model.scan(`label:${labelIndex}`);
    },
    editProfile: ({ skinType }) => database.profile.saveProfile({ ...SAMPLE_PROFILE, skinType }),
    restart: async () => (database = await reopenDatabase(database, services)),
  };

  for (const action of actions) {
    await database.travelLog.update((log) => recordVisit(log, now));
    model.visit(now);
    expect(readProgress(database, services)).toMatchObject(model.getProgress());
    await handlers[action.type](action);
  }
  return (now.epochMs - startMs) / MS_PER_DAY;
}

test('streak, XP and level match a reference model over a simulated year', async () => {
  const actionLists = fc.array(actionArbitrary, { minLength: 1600, maxLength: 1600 });

  await fc.assert(
    fc.asyncProperty(fc.noBias(actionLists), async (actions) => {
      expect(await simulateActions(actions)).toBeGreaterThan(365);
    }),
    { numRuns: 6, endOnFailure: true },
  );
});
