import { fireEvent, screen } from '@testing-library/react-native';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  advanceTime,
  applyChange,
  expectText,
  launchAsUser,
  press,
  readDatabase,
  restartApp,
  returnToForeground,
} from '../support/app';
import { answerSteps, completeRoutine, expectProgress, getRingPercent } from '../support/flows';

test('acceptance 3: finishing the morning routine fills the ring, starts a streak and earns 10 XP', async () => {
  await launchAsUser({ isPro: true });

  await press('Start morning routine');
  await answerSteps('Done', 'Done', 'Done', 'Done');
  await expectText('+10 XP');
  await press('Back to Today');

  expect(getRingPercent('Morning')).toBe(100);
  expectProgress({ streak: 1, xp: 10 });
});

test('a step shows why, what and how, with the pick and its alternatives for Pro', async () => {
  await launchAsUser({ isPro: true });

  await press('Start morning routine');

  await expectText(/You said your skin is oily/);
  await expectText('What it does');
  await expectText('Amount');
  await expectText('At other prices');
});

test('a free user sees a locked pick instead of products', async () => {
  await launchAsUser();

  await press('Start morning routine');

  expect(screen.getByRole('button', { name: /See your cleanser pick/ })).toBeOnTheScreen();
  expect(screen.queryByText('approx.')).toBeNull();
});

test('the locked treatment does not block a free user from finishing', async () => {
  await launchAsUser();

  await press('Start morning routine');
  await answerSteps('Done', 'Done', 'Done');

  await expectText('Morning done.');
});

test('the runner resumes at the first unanswered step after a restart', async () => {
  const services = await launchAsUser({ isPro: true });
  await press('Start morning routine');
  await answerSteps('Done', 'Skip');

  await restartApp(services);
  await press('Continue morning routine');

  await expectText(/^Step 3 of 4/);
});

test('a double tap advances one step', async () => {
  await launchAsUser({ isPro: true });
  await press('Start morning routine');

  await press('Done');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await advanceTime(1000);

  await expectText(/^Step 2 of 4/);
});

test('Back returns to the previous step', async () => {
  await launchAsUser({ isPro: true });
  await press('Start morning routine');
  await press('Done');

  await press('Back');

  await expectText(/^Step 1 of 4/);
});

test('skipping every step earns neither a streak nor XP', async () => {
  await launchAsUser();

  await press('Start morning routine');
  await answerSteps('Skip', 'Skip', 'Skip');
  await press('Not now');

  expect(getRingPercent('Morning')).toBe(0);
  expectProgress({ streak: 0, xp: 0 });
});

test('opening a finished routine again earns nothing more', async () => {
  await launchAsUser();
  await completeRoutine('Morning');

  await press(/^Morning routine,/);

  await expectText('Already done today.');
  expectProgress({ streak: 1, xp: 10 });
});

test('the completion page announces a new level', async () => {
  await launchAsUser({ streakDays: 2 });

  await press('Start morning routine');
  await answerSteps('Done', 'Done', 'Done');

  await expectText('You reached level 2');
});

test('a failed write is reported and the step stays open', async () => {
  const { storage } = await launchAsUser();
  await press('Start morning routine');
  storage.beforeWrite = throwStorageError;

  await press('Done');

  await expectText(/That didn't save/);
  await expectText(/^Step 1 of 3/);
});

test('a runner left open past 03:00 logs the date on which it started', async () => {
  const services = await launchAsUser();
  services.clock.setTime('2027-03-25', '02:55');
  await press(/^Evening routine,/);
  await press('Done');

  services.clock.setTime('2027-03-25', '03:10');
  await returnToForeground(services);
  await press('Done');

  const logs = await (await readDatabase(services)).activity.routineLogs.load(['2027-03']);
  expect(logs).toMatchObject([{ date: START_DATE, period: 'PM', status: 'complete' }]);
});

test('a runner left open for a day closes on foreground', async () => {
  const services = await launchAsUser();
  await press('Start morning routine');
  await press('Done');

  services.clock.advanceDays(1);
  await returnToForeground(services);

  await expectText('Thursday 25 March');
});

test('the timer counts down with the clock', async () => {
  const { clock } = await launchAsUser();
  await press('Start morning routine');
  await press('Start a 30 second timer');

  await applyChange(() => clock.advanceMs(12_000));

  await expectText('0:18');
});
