import { toEpochMs } from '../time/zonedTime';
import { handleVoiceRequest } from './handleVoiceRequest';

const SNAPSHOT_JSON = JSON.stringify({
  date: '2027-03-24',
  fractions: { AM: 1, PM: 0 },
  streak: 5,
  streakEndDate: '2027-03-24',
});

function sendRequest(action, date: string, { time = '09:00', ...overrides } = {}) {
  const timeZone = 'Asia/Kolkata';
  const now = { epochMs: toEpochMs(date, time, timeZone), timeZone };
  return handleVoiceRequest({
    action,
    now,
    snapshotJson: SNAPSHOT_JSON,
    queuedLogIds: [],
    ...overrides,
  });
}

test('a log returns its queue entry and speaks the new streak', () => {
  expect(sendRequest('AM', '2027-03-25')).toMatchObject({
    logId: '2027-03-25:AM',
    reply: 'Morning routine logged. Your streak is 6 days.',
  });
});

test('a log shows on the widget', () => {
  const [{ props }] = sendRequest('AM', '2027-03-25').timeline;

  expect(props).toMatchObject({ streak: 6, rings: [{ fraction: 1 }, { fraction: 0 }] });
});

test('a log before 03:00 counts for the previous date', () => {
  expect(sendRequest('PM', '2027-03-25', { time: '00:30' }).logId).toBe('2027-03-24:PM');
});

test('a routine that is complete in the app is not queued', () => {
  expect(sendRequest('AM', '2027-03-24')).toEqual({
    reply: 'Morning routine already logged. Your streak is 5 days.',
  });
});

test('a routine that is in the queue is not queued again', () => {
  const response = sendRequest('PM', '2027-03-24', { queuedLogIds: ['2027-03-24:PM'] });

  expect(response.logId).toBeUndefined();
});

test.each([
  ['2027-03-24', 'Your streak is 5 days.'],
  ['2027-03-25', 'Your streak is 5 days. One routine today keeps it going.'],
  ['2027-03-26', 'No streak at the moment. One routine today starts one.'],
])('the streak on %s is spoken as "%s"', (date, reply) => {
  expect(sendRequest('streak', date)).toEqual({ reply });
});

test('the streak includes queued logs in any order and ignores malformed ones', () => {
  const queuedLogIds = ['2027-03-27:PM', '2027-03-25:AM', '2027-03-26:AM', '2027-13-01:AM', 'x'];

  expect(sendRequest('streak', '2027-03-27', { queuedLogIds }).reply).toBe(
    'Your streak is 8 days.',
  );
});

test('a log after a missed day starts a new streak', () => {
  expect(sendRequest('AM', '2027-03-26').reply).toContain('Your streak is 1 day.');
});

test('nothing is queued without a profile', () => {
  expect(sendRequest('AM', '2027-03-24', { snapshotJson: null })).toEqual({
    reply: 'Open Basin first to set up your routine.',
  });
});
