import { requireOptionalNativeModule } from 'expo';

import { createDeviceVoice } from './deviceVoice';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const SNAPSHOT = {
  date: '2027-03-24',
  fractions: { AM: 1, PM: 0 },
  streak: 3,
  streakEndDate: '2027-03-24',
};

function createAdapter(nativeModule: object | null) {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return createDeviceVoice();
}

test.each([
  [SNAPSHOT, JSON.stringify(SNAPSHOT)],
  [null, null],
])('publishing %j sets the JSON or removes it', (snapshot, expectedJson) => {
  const setSnapshot = jest.fn();

  createAdapter({ setSnapshot }).publish(snapshot);

  expect(setSnapshot).toHaveBeenCalledWith(expectedJson);
});

test('the queue is read and acknowledged by identifier', () => {
  const acknowledgeLogs = jest.fn();
  const voice = createAdapter({ listQueuedLogIds: () => ['2027-03-24:AM'], acknowledgeLogs });

  voice.acknowledgeLogs(voice.listQueuedLogIds());

  expect(acknowledgeLogs).toHaveBeenCalledWith(['2027-03-24:AM']);
});

test('a queue listener is added and removed', () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  const addListener = jest.fn(() => ({ remove }));

  const unsubscribe = createAdapter({ addListener }).subscribeToQueue(listener);
  unsubscribe();

  expect(addListener).toHaveBeenCalledWith('onLogQueued', listener);
  expect(remove).toHaveBeenCalled();
});

test('without the native module the queue is empty', () => {
  const voice = createAdapter(null);

  voice.publish(SNAPSHOT);

  expect(voice.listQueuedLogIds()).toEqual([]);
});
