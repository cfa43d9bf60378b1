import { screen } from '@testing-library/react-native';

import { advanceTime, press } from './app';

/** Longer than the double-tap guard. */
const READING_TIME_MS = 500;

export async function chooseOption(name: RegExp) {
  await press(name, 'radio');
  await advanceTime(READING_TIME_MS);
}

/** Answers oily skin, Monk tone 6, acne and a low budget. */
export async function answerQuiz() {
  await press('Take the quiz');
  await chooseOption(/^Oily/);
  await chooseOption(/^Tone 6/);
  await press(/^Acne/, 'checkbox');
  await press('Continue');
  await advanceTime(READING_TIME_MS);
  await chooseOption(/^Budget/);
  await press('Build my routines');
}

export async function answerSteps(...answers: ('Done' | 'Skip')[]) {
  for (const answer of answers) await press(answer);
}

/** Opens the routine from Today, marks every step as done and returns to Today. */
export async function completeRoutine(periodLabel: 'Morning' | 'Evening') {
  await press(new RegExp(`^${periodLabel} routine,`));
  while (screen.queryByRole('button', { name: 'Done' })) await press('Done');
  await press('Back to Today');
}

export function getRingPercent(periodLabel: 'Morning' | 'Evening') {
  return screen.getByLabelText(`${periodLabel} routine progress`).props['aria-valuenow'];
}

/** Expects the streak and XP that the frontmost screen shows. */
export function expectProgress({ streak, xp }: { streak: number; xp: number }) {
  expect(screen.getByLabelText(new RegExp(`^Streak: ${streak} days?$`))).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^Level \\d+ · ${xp} XP$`))).toBeOnTheScreen();
}
