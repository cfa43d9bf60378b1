import { screen } from '@testing-library/react-native';

import { getLiveActivityContent } from '@domain/widgets/liveActivityContent';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  advanceTime,
  createFakeServices,
  expectText,
  launchApp,
  launchAsUser,
  press,
  returnToForeground,
  seedUser,
} from '../support/app';
import { answerSteps, completeRoutine } from '../support/flows';

const waitForPublish = () => advanceTime(300);

describe('widgets', () => {
  test('a fresh install publishes the no-profile state', async () => {
    const { widgets } = await launchApp();
    await waitForPublish();

    expect(widgets.snapshot).toBeNull();
  });

  test('a step fills part of the ring, after the screen has responded', async () => {
    const { widgets } = await launchAsUser({ isPro: true });
    await press('Start morning routine');
    await waitForPublish();

    await answerSteps('Done');
    expect(widgets.snapshot.fractions.AM).toBe(0);
    await waitForPublish();

    expect(widgets.snapshot.fractions.AM).toBe(0.25);
  });

  test('a finished routine publishes the streak and the rings, and nothing else', async () => {
    const { widgets } = await launchAsUser({ streakDays: 4 });

    await completeRoutine('Morning');
    await waitForPublish();

    expect(widgets.snapshot).toEqual({
      date: START_DATE,
      fractions: { AM: 1, PM: 0 },
      streak: 5,
      streakEndDate: START_DATE,
    });
  });

  test('a foreground publishes again only when the time zone has changed', async () => {
    const services = await launchAsUser();
    await waitForPublish();

    await returnToForeground(services);
    await waitForPublish();
    expect(services.widgets.publishCount).toBe(1);

    services.clock.setTime(START_DATE, '09:00', 'Europe/London');
    await returnToForeground(services);
    await waitForPublish();
    expect(services.widgets.publishCount).toBe(2);
  });

  test.each([
    ['ios', '“Log my morning routine in Basin”'],
    ['android', '“Open morning log in Basin”'],
  ])('the help page on %s has its phrases and a preview', async (platform, phrase) => {
    const { widgets } = await launchAsUser({ streakDays: 4 });
    widgets.platform = platform;

    await press('Settings');
    await press(/^Widgets and voice/);

    await expectText(phrase);
    expect(screen.getByRole('img', { name: /^Widget preview.+4 day streak/ })).toBeOnTheScreen();
  });
});

describe('the live activity', () => {
  test('starts with the runner and follows each step', async () => {
    const { liveActivities } = await launchAsUser();

    await press('Start morning routine');
    expect(liveActivities.listRunning()).toMatchObject([
      { stepTitle: 'Cleanser', stepLabel: 'Step 1 of 3' },
    ]);

    await answerSteps('Done');
    expect(liveActivities.listRunning()).toMatchObject([
      { stepTitle: 'Moisturiser', stepLabel: 'Step 2 of 3' },
    ]);
  });

  test('ends on completion', async () => {
    const { liveActivities } = await launchAsUser();

    await press('Start morning routine');
    await answerSteps('Done', 'Done', 'Done');

    expect(liveActivities.listRunning()).toEqual([]);
  });

  test('ends on leaving the runner', async () => {
    const { liveActivities } = await launchAsUser();

    await press('Start morning routine');
    await press('Close');

    expect(liveActivities.listRunning()).toEqual([]);
  });

  test('ends at launch when a stale one remains', async () => {
    const services = createFakeServices();
    services.liveActivities.start(
      getLiveActivityContent({ period: 'PM', stepTitle: 'Cleanser', stepNumber: 1, stepCount: 2 }),
    );

    await launchApp(services);

    expect(services.liveActivities.listRunning()).toEqual([]);
  });

  test('is not needed to finish a routine', async () => {
    const { liveActivities } = await launchAsUser();
    liveActivities.isEnabled = false;

    await press('Start morning routine');
    await answerSteps('Done', 'Done', 'Done');

    await expectText('Morning done.');
  });
});

test('the error boundary records an error without its message', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeServices();
  await seedUser(services);
  services.system.subscribeToForeground = throwStorageError;

  await launchApp(services);

  const [report] = services.crashReporter.reports;
  expect(report).toEqual({
    errorType: 'Error',
    frames: expect.arrayContaining([expect.any(Object)]),
  });
  expect(JSON.stringify(report)).not.toContain('Simulated');
});
