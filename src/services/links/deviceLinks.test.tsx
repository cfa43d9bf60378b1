import { addEventListener, getInitialURL } from 'expo-linking';

import { deviceLinks } from './deviceLinks';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

test('the launch URL is the initial URL', async () => {
  jest.mocked(getInitialURL).mockResolvedValue('basin://routine/am');

  expect(await deviceLinks.getLaunchUrl()).toBe('basin://routine/am');
});

test('a listener receives the URL of each event', () => {
  const listener = jest.fn();
  deviceLinks.subscribeToUrls(listener);
  const [eventName, emitEvent] = jest.mocked(addEventListener).mock.lastCall;

  emitEvent({ url: 'basin://settings' });

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith('basin://settings');
});
