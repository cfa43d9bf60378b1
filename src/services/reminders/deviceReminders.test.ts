import * as Notifications from 'expo-notifications';

import { createDeviceReminders } from './deviceReminders';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const CONTENT = { title: 'Morning routine', body: 'Body', url: 'basin://routine/am' };

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'granted $granted and canAskAgain $canAskAgain is $expected',
  async ({ expected, ...status }) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status);

    expect(await createDeviceReminders().getPermissionStatus()).toBe(expected);
  },
);

test('a reminder is scheduled under its id on the channel that was created', async () => {
  await createDeviceReminders().schedule(1000, '2027-03-24:AM', CONTENT);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: '2027-03-24:AM',
    content: { data: { url: CONTENT.url } },
    trigger: { type: 'date', date: 1000, channelId },
  });
});

test('the launch url is read from the last response, which is then cleared', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { url: CONTENT.url } } } },
  });

  expect(await createDeviceReminders().getLaunchUrl()).toBe(CONTENT.url);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
