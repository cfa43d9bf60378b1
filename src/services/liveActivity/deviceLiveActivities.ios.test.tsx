import { createLiveActivity } from 'expo-widgets';

import { getLiveActivityContent } from '@domain/widgets/liveActivityContent';

import { createDeviceLiveActivities } from './deviceLiveActivities.ios';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const POSITION = { period: 'AM', stepTitle: 'Cleanser', stepNumber: 1, stepCount: 3 } as const;
const CONTENT = getLiveActivityContent(POSITION);

function createAdapter() {
  const activity = { update: jest.fn(async () => undefined), end: jest.fn(async () => undefined) };
  const factory = { start: jest.fn(() => activity), getInstances: () => [activity] };
  jest.mocked(createLiveActivity).mockReturnValue(factory);
  return { liveActivities: createDeviceLiveActivities(), factory, activity };
}

test('an activity starts with the link back to the runner', () => {
  const { liveActivities, factory } = createAdapter();

  liveActivities.start(CONTENT);

  expect(factory.start).toHaveBeenCalledWith(CONTENT, 'basin://resume/am');
});

test('an update passes the new content', () => {
  const { liveActivities, activity } = createAdapter();
  const nextContent = getLiveActivityContent({ ...POSITION, stepNumber: 2 });

  liveActivities.start(CONTENT).update(nextContent);

  expect(activity.update).toHaveBeenCalledWith(nextContent);
});

test('an ended activity leaves the Lock Screen at once', () => {
  const { liveActivities, activity } = createAdapter();

  liveActivities.start(CONTENT).end();

  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('endAll ends an activity that this process did not start', () => {
  const { liveActivities, activity } = createAdapter();

  liveActivities.endAll();

  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('start returns null when ActivityKit refuses', () => {
  const { liveActivities, factory } = createAdapter();
  factory.start.mockImplementation(() => {
    throw new Error('Live Activities are not supported.');
  });

  expect(liveActivities.start(CONTENT)).toBeNull();
});
