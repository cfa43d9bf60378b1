import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@domain/time/localDate';
import { getWallClock } from '@domain/time/zonedTime';

import { START_DATE } from '../../dev/fakes/fakeClock';
import {
  applyChange,
  createFakeServices,
  expectText,
  launchApp,
  press,
  returnToForeground,
  seedUser,
} from '../support/app';
import { completeRoutine } from '../support/flows';

/** Launches at 06:00, before both of the day's reminders. */
async function launchWithPermission(permissionStatus) {
  const services = createFakeServices();
  services.clock.setTime(START_DATE, '06:00');
  services.reminders.permissionStatus = permissionStatus;
  await seedUser(services);
  return launchApp(services);
}

async function openReminderSettings() {
  await press('Settings');
  await press(/^Reminders/);
}

function listScheduledIds({ reminders }) {
  return [...reminders.scheduled.keys()].sort();
}

/** Returns the distinct wall-clock times of the scheduled reminders, in the current time zone. */
function listScheduledTimes({ reminders, clock }) {
  const times = [...reminders.scheduled.values()].map(
    ({ epochMs }) => getWallClock({ ...clock.getNow(), epochMs }).time,
  );
  return [...new Set(times)].sort();
}

test('a completed routine cancels its reminder and keeps the other', async () => {
  const services = await launchWithPermission('granted');
  expect(listScheduledIds(services)).toContain(`${START_DATE}:AM`);

  await completeRoutine('Morning');

  expect(listScheduledIds(services)[0]).toBe(`${START_DATE}:PM`);
});

test('the reminders left when the app closes taper after 3 days and end after 7', async () => {
  const services = await launchWithPermission('granted');

  screen.unmount();

  const dailyCounts = [0, 1, 2, 3, 4, 5, 6, 7].map(
    (dayOffset) =>
      listScheduledIds(services).filter((id) => id.startsWith(addDays(START_DATE, dayOffset)))
        .length,
  );
  expect(dailyCounts).toEqual([2, 2, 2, 1, 1, 1, 1, 0]);
});

test('40 time changes leave one reminder per routine, at the last time', async () => {
  const services = await launchWithPermission('granted');
  const initialIds = listScheduledIds(services);
  await openReminderSettings();

  for (let changeCount = 0; changeCount < 40; changeCount += 1) {
    await applyChange(() => fireEvent.press(screen.getByLabelText('Evening reminder time')));
  }

  expect(listScheduledIds(services)).toEqual(initialIds);
  expect(listScheduledTimes(services)).toEqual(['07:30', '17:30']);
});

test('after a change of time zone, reminders keep their local time and none is in the past', async () => {
  const services = await launchWithPermission('granted');

  services.clock.setTime(START_DATE, '19:00', 'Asia/Tokyo');
  await returnToForeground(services);

  expect(listScheduledTimes(services)).toEqual(['07:30', '21:30']);
  expect(listScheduledIds(services)[0]).toBe(`${START_DATE}:PM`);
});

test('turning a reminder off cancels that period only', async () => {
  const services = await launchWithPermission('granted');
  await openReminderSettings();

  await press('Morning reminder', 'switch');

  expect(listScheduledTimes(services)).toEqual(['21:30']);
});

test('the permission is requested only on a tap, and then reminders are scheduled', async () => {
  const services = await launchWithPermission('undetermined');
  await openReminderSettings();
  expect(services.reminders.permissionStatus).toBe('undetermined');

  await press('Allow notifications');

  await expectText('Next · Today at 7:30 am');
  expect(listScheduledIds(services)).toHaveLength(10);
});

test('a denied permission disables the settings and links to the system settings', async () => {
  const services = await launchWithPermission('denied');
  await openReminderSettings();

  await press('Open Settings');

  await expectText('Notifications are off for Basin');
  expect(screen.getByLabelText('Morning reminder time')).toBeDisabled();
  expect(services.system.openSettingsCount).toBe(1);
});

test('a permission granted in the system settings takes effect on foreground', async () => {
  const services = await launchWithPermission('denied');
  await openReminderSettings();

  services.reminders.permissionStatus = 'granted';
  await returnToForeground(services);

  expect(screen.getByLabelText('Morning reminder time')).toBeEnabled();
  expect(listScheduledIds(services)).toHaveLength(10);
});

test('starting a trial schedules a reminder five days later', async () => {
  const services = await launchWithPermission('granted');

  await services.billing.purchase('annual');
  await returnToForeground(services);

  const { epochMs } = services.reminders.scheduled.get('trial');
  expect(getWallClock({ ...services.clock.getNow(), epochMs }).date).toBe(addDays(START_DATE, 5));
});

test('tapping a reminder opens its routine', async () => {
  const services = await launchWithPermission('granted');
  const { url } = services.reminders.scheduled.get(`${START_DATE}:PM`);

  await applyChange(() => services.reminders.emitTap(url));

  await expectText(/^Step 1 of 2/);
});
