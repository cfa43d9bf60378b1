import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeReminders } from '../../../dev/fakes/fakeReminders';
import { createReminderSync } from './reminderSync';

const ROUTINE = { startDate: '2027-03-01', steps: [] };
const CONTEXT = {
  times: { AM: '08:00', PM: '21:30' },
  isEnabled: { AM: true, PM: true },
  routines: { AM: ROUTINE, PM: ROUTINE },
  summaries: {},
  excusedDates: [],
  isPro: false,
  entitlement: null,
};

function setUpSync() {
  const reminders = createFakeReminders();
  reminders.permissionStatus = 'granted';
  const controller = new AbortController();
  const syncReminders = createReminderSync(reminders, createFakeClock());
  return { reminders, controller, sync: (context) => syncReminders(context, controller.signal) };
}

test('the later of two overlapping syncs decides the result', async () => {
  const { reminders, sync } = setUpSync();

  await Promise.all([sync(CONTEXT), sync({ ...CONTEXT, isEnabled: { AM: false, PM: false } })]);

  expect(reminders.scheduled.size).toBe(0);
});

test('an aborted sync schedules nothing more', async () => {
  const { reminders, controller, sync } = setUpSync();
  const schedule = jest.spyOn(reminders, 'schedule');
  schedule.mockImplementationOnce(async () => controller.abort());

  await sync(CONTEXT);

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('a failed sync does not block the next one', async () => {
  const { reminders, sync } = setUpSync();
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Simulated failure.'));
  await sync(CONTEXT);

  await sync(CONTEXT);

  expect(reminders.scheduled.size).toBe(10);
});
