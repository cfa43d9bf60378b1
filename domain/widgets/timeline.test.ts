import { toEpochMs } from '../time/zonedTime';
import { createTimeline } from './timeline';

const TIME_ZONE = 'America/New_York';
const SNAPSHOT = {
  date: '2027-03-13',
  fractions: { AM: 1, PM: 0.5 },
  streak: 5,
  streakEndDate: '2027-03-13',
};

function createTime(date: string, time: string) {
  return { epochMs: toEpochMs(date, time, TIME_ZONE), timeZone: TIME_ZONE };
}

/** Returns what the widget shows at `date` and `time`, after a publish at 08:00 on 13 March. */
function getContentAt(date: string, time: string, snapshot = SNAPSHOT) {
  const timeline = createTimeline(snapshot, createTime('2027-03-13', '08:00'));
  return timeline.findLast(({ timestamp }) => timestamp <= createTime(date, time).epochMs).props;
}

function listFractions({ rings }) {
  return rings.map(({ fraction }) => fraction);
}

test('today shows the streak, both rings and the next routine', () => {
  expect(getContentAt('2027-03-13', '08:00')).toMatchObject({
    streak: 5,
    title: 'Evening',
    url: 'basin://routine/pm',
    rings: [{ status: 'Done' }, { status: '50%' }],
  });
});

// Clocks in New York go forward at 02:00 on 14 March.
test('the rings empty at 03:00 the next day, across a daylight saving change', () => {
  expect(listFractions(getContentAt('2027-03-14', '01:59'))).toEqual([1, 0.5]);
  expect(listFractions(getContentAt('2027-03-14', '03:00'))).toEqual([0, 0]);
});

test('the streak lasts through the next day and is 0 the day after', () => {
  expect(getContentAt('2027-03-15', '02:59').streak).toBe(5);
  expect(getContentAt('2027-03-15', '03:00').streak).toBe(0);
});

test('the streak is 0 the next day when today has no complete routine', () => {
  const snapshot = { ...SNAPSHOT, fractions: { AM: 0, PM: 0 }, streakEndDate: '2027-03-12' };

  expect(getContentAt('2027-03-13', '23:00', snapshot).streak).toBe(5);
  expect(getContentAt('2027-03-14', '03:00', snapshot).streak).toBe(0);
});

test('the next routine changes from morning to evening at 15:00', () => {
  expect(getContentAt('2027-03-14', '14:59').url).toBe('basin://routine/am');
  expect(getContentAt('2027-03-14', '15:00').url).toBe('basin://routine/pm');
});

test('a finished day opens Today', () => {
  const snapshot = { ...SNAPSHOT, fractions: { AM: 1, PM: 1 } };

  expect(getContentAt('2027-03-13', '22:00', snapshot)).toMatchObject({
    title: 'Done',
    url: 'basin://today',
  });
});

test('the last entry names no routine, so it stays correct for any length of time', () => {
  expect(getContentAt('2027-06-01', '08:00')).toMatchObject({
    title: 'Start today',
    streak: 0,
    url: 'basin://today',
  });
});

test('without a profile the only entry invites the user to the quiz', () => {
  expect(createTimeline(null, createTime('2027-03-13', '08:00'))).toMatchObject([
    { props: { title: 'Take the quiz', streak: 0 } },
  ]);
});

test.each([SNAPSHOT, null])('no entry holds a null, which UserDefaults rejects', (snapshot) => {
  const timeline = createTimeline(snapshot, createTime('2027-03-13', '08:00'));

  expect(JSON.stringify(timeline)).not.toContain('null');
});
