import { createWidget } from 'expo-widgets';

import { createDeviceWidgets } from './deviceWidgets.ios';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const NOW = { epochMs: Date.parse('2027-03-24T16:00Z'), timeZone: 'UTC' };
const SNAPSHOT = {
  date: '2027-03-24',
  fractions: { AM: 1, PM: 0 },
  streak: 3,
  streakEndDate: '2027-03-24',
};

function createAdapter() {
  const updateTimeline = jest.fn();
  jest.mocked(createWidget).mockReturnValue({ updateTimeline });
  return { widgets: createDeviceWidgets({ getNow: () => NOW }), updateTimeline };
}

test('the compiled layout is registered under the name in the app config', () => {
  createAdapter();

  expect(createWidget).toHaveBeenCalledWith('RoutineWidget', expect.stringMatching(/^function/));
});

test('a snapshot becomes a timeline that starts now', async () => {
  const { widgets, updateTimeline } = createAdapter();

  await widgets.publish(SNAPSHOT);

  expect(updateTimeline.mock.calls[0][0].slice(0, 2)).toMatchObject([
    { date: new Date(NOW.epochMs), props: { title: 'Evening' } },
    { date: new Date('2027-03-25T03:00Z'), props: { title: 'Morning' } },
  ]);
});

test('null replaces the timeline with the no-profile state', async () => {
  const { widgets, updateTimeline } = createAdapter();

  await widgets.publish(null);

  expect(updateTimeline.mock.calls[0][0]).toMatchObject([{ props: { title: 'Take the quiz' } }]);
});
