import { screen } from '@testing-library/react-native';

import {
  expectText,
  launchApp,
  press,
  readDatabase,
  restartApp,
  createFakeServices,
} from '../support/app';
import { answerQuiz, chooseOption } from '../support/flows';

test('acceptance 1: oily skin, Monk 6, acne and a low budget give 4 morning and 3 evening steps', async () => {
  await launchApp();

  await answerQuiz();
  await press('Close');

  expect(screen.getByRole('button', { name: /^Morning routine, 4 steps/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Evening routine, 3 steps/ })).toBeOnTheScreen();
});

test('a fresh install offers only the quiz', async () => {
  await launchApp();

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Take the quiz',
  ]);
});

test('the quiz stores the answers with the default reminder times', async () => {
  const services = await launchApp();

  await answerQuiz();

  expect((await readDatabase(services)).profile.regimen.getState().profile).toMatchObject({
    skinType: 'oily',
    monkTone: 6,
    concerns: ['acne'],
    budget: 'low',
    amReminder: '07:30',
    pmReminder: '21:30',
  });
});

test('Back shows the previous question with its answer selected', async () => {
  await launchApp();
  await press('Take the quiz');
  await chooseOption(/^Dry/);

  await press('Back');

  expect(screen.getByRole('radio', { name: /^Dry/ })).toBeChecked();
});

test('notification permission is requested once the times are chosen', async () => {
  const { reminders } = await launchApp();
  expect(reminders.permissionStatus).toBe('undetermined');

  await answerQuiz();

  expect(reminders.permissionStatus).toBe('granted');
});

test('a quiz taken offline leads to routines that survive a restart', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);
  await launchApp(services);
  await answerQuiz();

  await restartApp(services);

  await expectText('Start morning routine');
});
