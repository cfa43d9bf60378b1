import { screen } from '@testing-library/react-native';

import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  applyChange,
  createFakeServices,
  expectText,
  launchApp,
  launchAsUser,
  press,
  returnToForeground,
  seedUser,
} from '../support/app';
import {
  answerQuiz,
  answerSteps,
  completeRoutine,
  expectProgress,
  getRingPercent,
} from '../support/flows';

async function launchFromLink(url: string, source: 'links' | 'reminders' = 'links') {
  const services = createFakeServices();
  await seedUser(services);
  services[source].launchUrl = url;
  return launchApp(services);
}

function openLink({ links }, url: string) {
  return applyChange(() => links.emitUrl(url));
}

function queryDoneButton() {
  return screen.queryByRole('button', { name: 'Done' });
}

test.each(['links', 'reminders'] as const)(
  'a cold start from %s opens the runner above Today',
  async (source) => {
    await launchFromLink('basin://routine/pm', source);

    await answerSteps('Done');
    await press('Close');

    expect(getRingPercent('Evening')).toBe(50);
  },
);

test('a reminder tap opens Settings while the app is running', async () => {
  const { reminders } = await launchAsUser();

  await applyChange(() => reminders.emitTap('basin://settings'));

  await expectText('Widgets and voice');
});

test('the streak shortcut opens Progress', async () => {
  await launchFromLink('basin://streak');

  expect(await screen.findByRole('tab', { name: /Progress/, selected: true })).toBeOnTheScreen();
});

test('without a profile a link shows the quiz, and is not opened afterwards', async () => {
  const services = createFakeServices();
  services.links.launchUrl = 'basin://routine/am';
  await launchApp(services);

  await answerQuiz();
  await press('Close');

  expect(queryDoneButton()).toBeNull();
  expectProgress({ streak: 0, xp: 0 });
});

test('the launch link is not repeated after Delete all data', async () => {
  await launchFromLink('basin://settings');

  await press('Delete all data');
  await press('Delete everything');
  await answerQuiz();
  await press('Close');

  expectProgress({ streak: 0, xp: 0 });
});

test('a link to a finished routine says that it is done', async () => {
  const services = await launchAsUser();
  await completeRoutine('Morning');

  await openLink(services, 'basin://routine/am');

  await expectText('Already done today.');
});

test("a link replaces yesterday's completion page with today's routine", async () => {
  const services = await launchFromLink('basin://routine/pm');
  await answerSteps('Done', 'Done');
  services.clock.advanceDays(1);
  await returnToForeground(services);

  await openLink(services, 'basin://routine/pm');

  await expectText(/Step 1 of 2/);
});

test("the live activity's link returns to the open runner", async () => {
  const services = await launchFromLink('basin://routine/am');
  await answerSteps('Done');
  await press('Back');

  await openLink(services, services.liveActivities.listRunning()[0].url);

  await expectText(/Step 1 of 3/);
});

test('a malformed link opens Today', async () => {
  await launchFromLink('basin://routine/%E0%A4%A');

  expectProgress({ streak: 0, xp: 0 });
});

test('a log link logs nothing without a confirmation', async () => {
  await launchFromLink('basin://log/am?confirmed=true');
  await expectText('Log your morning routine?');

  await press('Close');

  expectProgress({ streak: 0, xp: 0 });
});

test('a confirmed log link completes the routine', async () => {
  await launchFromLink('basin://log/am');

  await press('Log morning routine');
  await press('Back to Today');

  expect(getRingPercent('Morning')).toBe(100);
  expectProgress({ streak: 1, xp: 10 });
});

test('a failed confirmation is reported and can be repeated', async () => {
  const { storage } = await launchFromLink('basin://log/am');
  storage.beforeWrite = throwStorageError;

  await press('Log morning routine');

  await expectText(/That didn't save/);
  await expectText('Log your morning routine?');
});
