import fc from 'fast-check';

import { mergeIntoSummary } from '../progress/monthSummary';
import { addDays, getMonth, listDates } from '../time/localDate';
import { getRoutineDate, getWallClock, toEpochMs } from '../time/zonedTime';
import { planReminders } from './planReminders';

const TODAY = '2027-03-24';
const NEW_YORK = 'America/New_York';
const CLEANSER = { stepType: 'cleanser', activeIngredientId: null, daysPerWeek: 7 };
const ADAPALENE = { stepType: 'treatment', activeIngredientId: 'adapalene', daysPerWeek: 3 };

const CONTEXT = {
  times: { AM: '07:30', PM: '21:30' },
  isEnabled: { AM: true, PM: true },
  routines: {
    AM: { period: 'AM', startDate: TODAY, steps: [CLEANSER] },
    PM: { period: 'PM', startDate: TODAY, steps: [CLEANSER, ADAPALENE] },
  },
  summaries: {},
  excusedDates: [],
  isPro: false,
  entitlement: null,
};

function createTime(time, date = TODAY, timeZone = NEW_YORK) {
  return { epochMs: toEpochMs(date, time, timeZone), timeZone };
}

function summarizeMornings(dates) {
  const routineLogs = dates.map((date) => ({ date, period: 'AM', status: 'complete' }));
  return { [getMonth(TODAY)]: mergeIntoSummary(undefined, { routineLogs }) };
}

function createPlan(overrides = {}, now = createTime('06:00')) {
  return planReminders({ ...CONTEXT, ...overrides }, now);
}

function countPerDay(plan) {
  return listDates(TODAY, 9).map((date) => plan.filter(({ id }) => id.startsWith(date)).length);
}

function findReminder(plan, dayOffset, period) {
  return plan.find(({ id }) => id === `${addDays(TODAY, dayOffset)}:${period}`);
}

describe('schedule', () => {
  test('tapers to one a day after 3 missed days and stops after 7', () => {
    expect(countPerDay(createPlan())).toEqual([2, 2, 2, 1, 1, 1, 1, 0, 0]);
  });

  test('counts missed days from tomorrow when today is complete', () => {
    const plan = createPlan({ summaries: summarizeMornings([TODAY]) });

    expect(countPerDay(plan)).toEqual([1, 2, 2, 2, 1, 1, 1, 1, 0]);
  });

  test('starts again when the app is opened after a long lapse', () => {
    const plan = createPlan({ summaries: summarizeMornings([addDays(TODAY, -20)]) });

    expect(countPerDay(plan)).toEqual([2, 2, 2, 1, 1, 1, 1, 0, 0]);
  });

  test('tapers to the evening reminder when the morning one is disabled', () => {
    const plan = createPlan({ isEnabled: { AM: false, PM: true } });

    expect(plan.map(({ id }) => id)).toEqual(listDates(TODAY, 7).map((date) => `${date}:PM`));
  });

  test('assigns a time before 03:00 to the previous routine date', () => {
    const now = createTime('00:10', addDays(TODAY, 1));

    const [reminder] = createPlan({ times: { AM: '07:30', PM: '00:30' } }, now);

    expect(reminder).toMatchObject({ id: `${TODAY}:PM`, epochMs: now.epochMs + 20 * 60_000 });
  });

  test('keeps the wall-clock time across a daylight saving change', () => {
    const plan = createPlan({}, createTime('06:00', '2027-03-13'));

    const times = plan.map(({ epochMs }) => getWallClock({ epochMs, timeZone: NEW_YORK }).time);
    expect(new Set(times)).toEqual(new Set(['07:30', '21:30']));
  });

  test('every reminder is unique, in the future and within the routine date of its id', () => {
    const timeOfDay = fc
      .integer({ min: 0, max: 1439 })
      .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
    const zonedTime = fc.record({
      epochMs: fc.integer({ min: Date.UTC(2027, 3, 10), max: Date.UTC(2027, 8, 20) }),
      timeZone: fc.constantFrom(NEW_YORK, 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Europe/London'),
    });
    fc.assert(
      fc.property(timeOfDay, timeOfDay, zonedTime, (AM, PM, now) => {
        const plan = createPlan({ times: { AM, PM } }, now);

        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        for (const { id, epochMs } of plan) {
          expect(epochMs).toBeGreaterThan(now.epochMs);
          expect(getRoutineDate({ ...now, epochMs })).toBe(id.slice(0, 10));
        }
      }),
    );
  });
});

describe('content', () => {
  const summaries = summarizeMornings(listDates(addDays(TODAY, -5), 5));

  test('links to the routine of its period', () => {
    const urls = createPlan().map(({ content }) => content.url);

    expect(urls.slice(0, 2)).toEqual(['basin://routine/am', 'basin://routine/pm']);
  });

  test('mentions the streak only while it can still be extended', () => {
    const plan = createPlan({ summaries });

    expect(findReminder(plan, 0, 'AM').content.body).toMatch(/^5 days in a row/);
    expect(findReminder(plan, 1, 'AM').content.body).not.toMatch(/in a row/);
  });

  test('becomes a gentle return after 2 missed days', () => {
    const plan = createPlan({ summaries });

    expect(findReminder(plan, 2, 'AM').content.title).toBe("Whenever you're ready");
  });

  test('announces a treatment night only on a scheduled night', () => {
    const plan = createPlan({ isPro: true });

    expect(findReminder(plan, 0, 'PM').content.title).toBe('Treatment night');
    expect(findReminder(plan, 1, 'PM').content.title).toBe('Evening routine');
  });

  test('does not announce the locked treatment of a free user', () => {
    expect(findReminder(createPlan(), 0, 'PM').content.title).toBe('Evening routine');
  });
});

describe('trial', () => {
  const expiresAt = '2027-03-31T15:00:00.000Z';
  const isEnabled = { AM: false, PM: false };

  test('is announced two days before it ends, even with routine reminders disabled', () => {
    const plan = createPlan({ isEnabled, entitlement: { inTrial: true, expiresAt } });

    expect(plan).toMatchObject([
      { epochMs: Date.parse('2027-03-29T15:00:00Z'), content: { url: 'basin://settings' } },
    ]);
  });

  test('a paid subscription has no reminder', () => {
    expect(createPlan({ isEnabled, entitlement: { inTrial: false, expiresAt } })).toEqual([]);
  });
});
