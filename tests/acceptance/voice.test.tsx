import { screen } from '@testing-library/react-native';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  advanceTime,
  applyChange,
  expectText,
  launchApp,
  launchAsUser,
  press,
  readDatabase,
  returnToForeground,
} from '../support/app';
import { expectProgress, getRingPercent } from '../support/flows';

/** Resolves once the app has published the snapshot that the intents answer from. */
async function launchAndPublish(options = {}) {
  const services = await launchAsUser(options);
  await advanceTime(300);
  return services;
}

/** Logs the morning routine today and on each following day, and stops on the day after the last. */
function logMorningsByVoice({ voice, clock }, dayCount: number) {
  for (let index = 0; index < dayCount; index += 1) {
    voice.runIntent('AM');
    clock.advanceDays(1);
  }
}

test('a log shows at once while the app is open', async () => {
  const { voice } = await launchAndPublish();

  voice.runIntent('AM');
  await applyChange(voice.emitLogQueued);

  expect(getRingPercent('Morning')).toBe(100);
  expect(voice.listQueuedLogIds()).toEqual([]);
});

test('a log is stored on the date it was spoken', async () => {
  const services = await launchAndPublish();
  logMorningsByVoice(services, 1);

  await returnToForeground(services);

  const { activity } = await readDatabase(services);
  expect(await activity.routineLogs.load(['2027-03'])).toMatchObject([
    { date: START_DATE, period: 'AM', status: 'complete' },
  ]);
});

test('days logged by voice alone are not a lapse at launch', async () => {
  const services = await launchAndPublish({ streakDays: 3 });
  screen.unmount();
  logMorningsByVoice(services, 5);

  await launchApp(services);
  await advanceTime();

  expectProgress({ streak: 8, xp: 110 });
});

test('days logged by voice alone are not a lapse on foreground', async () => {
  const services = await launchAndPublish({ streakDays: 3 });
  logMorningsByVoice(services, 5);

  await returnToForeground(services);

  expectProgress({ streak: 8, xp: 110 });
});

test('the spoken streak is right as soon as the queue has been emptied', async () => {
  const services = await launchAndPublish({ streakDays: 3 });
  logMorningsByVoice(services, 2);

  await returnToForeground(services);

  expect(services.voice.runIntent('streak')).toMatch(/^Your streak is 5 days/);
});

test('a log that was stored but not acknowledged earns XP once', async () => {
  const services = await launchAndPublish();
  services.voice.runIntent('AM');
  jest.spyOn(services.voice, 'acknowledgeLogs').mockImplementationOnce(() => undefined);

  await returnToForeground(services);
  await returnToForeground(services);

  expect(services.voice.listQueuedLogIds()).toEqual([]);
  expectProgress({ streak: 1, xp: 10 });
});

test('a log that arrives while another is being stored stays in the queue', async () => {
  const services = await launchAndPublish();
  services.voice.runIntent('AM');
  services.storage.beforeWrite = () => void services.voice.runIntent('PM');

  await returnToForeground(services);

  expect(services.voice.listQueuedLogIds()).toEqual([`${START_DATE}:PM`]);
});

test('a failed write is reported and keeps the log in the queue', async () => {
  const services = await launchAndPublish();
  services.voice.runIntent('AM');
  services.storage.beforeWrite = throwStorageError;

  await returnToForeground(services);

  await expectText(/That didn't save/);
  expect(services.voice.listQueuedLogIds()).toEqual([`${START_DATE}:AM`]);
});

test("a log's identifier is that of the reminder to cancel", async () => {
  const services = await launchAndPublish();
  services.reminders.permissionStatus = 'granted';
  await returnToForeground(services);

  services.voice.runIntent('PM');

  expect(services.reminders.scheduled.has(services.voice.listQueuedLogIds()[0])).toBe(true);
});

test('Delete all data clears the queue, the spoken streak and the widgets', async () => {
  const { voice, widgets } = await launchAndPublish({ streakDays: 3 });
  await press('Settings');
  voice.runIntent('AM');

  await press('Delete all data');
  await press('Delete everything');

  expect(voice.listQueuedLogIds()).toEqual([]);
  expect(voice.runIntent('streak')).toBe('Open Basin first to set up your routine.');
  expect(widgets.snapshot).toBeNull();
});
