import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { addDays, getMonth } from '@domain/time/localDate';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import {
  applyChange,
  enterText,
  expectText,
  launchAsUser,
  press,
  readDatabase,
  restartApp,
  returnToForeground,
} from '../support/app';
import { expectProgress } from '../support/flows';

const NOTE_LABEL = /^Note/;

async function readCheckIns(services) {
  const { activity } = await readDatabase(services);
  return activity.checkIns.load([getMonth(START_DATE)]);
}

async function fillCheckIn(note = '') {
  await press(/^Check in/);
  await press(/^Good/, 'radio');
  await press('Calm', 'checkbox');
  await enterText(NOTE_LABEL, note);
}

test('acceptance 5: a second check-in updates the same record and earns XP once', async () => {
  const services = await launchAsUser();
  await fillCheckIn();
  await press('Save');
  const [first] = await readCheckIns(services);

  await press(/^Edit today's check-in/);
  await press(/^Rough/, 'radio');
  await press('Save');

  expect(await readCheckIns(services)).toEqual([{ ...first, feelScore: 1 }]);
  expectProgress({ streak: 0, xp: 5 });
});

test('a saved check-in opens prefilled, with its emoji and line breaks', async () => {
  const note = 'New razor 🪒\n\nNo sting 👍🏾';
  const services = await launchAsUser();
  await fillCheckIn(note);
  await press('Save');

  await restartApp(services);
  await press(/^Edit today's check-in/);

  expect(screen.getByRole('radio', { name: /^Good/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Calm' })).toBeChecked();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(note);
});

test('saving without a feel score asks for one', async () => {
  const services = await launchAsUser();
  await press(/^Check in/);

  await press('Save');

  await expectText('Choose how your skin feels to save.');
  expect(await readCheckIns(services)).toEqual([]);
});

test('a note of 500 emoji is within the limit', async () => {
  const services = await launchAsUser();
  await fillCheckIn('😀'.repeat(500));

  await press('Save');

  expect(await readCheckIns(services)).toMatchObject([{ note: '😀'.repeat(500) }]);
});

test('a note over the limit is kept and cannot be saved', async () => {
  await launchAsUser();

  await fillCheckIn('a'.repeat(501));

  await expectText('501 / 500');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an unsaved note survives dismissing the sheet', async () => {
  await launchAsUser();
  await fillCheckIn('Half a thought');

  await press('Close');
  await press(/^Check in/);

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Half a thought');
});

test('a failed save is reported and keeps the note', async () => {
  const services = await launchAsUser();
  await fillCheckIn('Keep this');
  services.storage.beforeWrite = throwStorageError;

  await press('Save');

  await expectText(/That didn't save/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Keep this');
});

test('a double tap on Save stores one check-in', async () => {
  const services = await launchAsUser();
  await fillCheckIn();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await applyChange(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readCheckIns(services)).toHaveLength(1);
});

test('an open sheet keeps its date across the date boundary', async () => {
  const services = await launchAsUser();
  await fillCheckIn();
  services.clock.setTime(addDays(START_DATE, 1), '03:01');
  await returnToForeground(services);

  await press('Save');

  expect(await readCheckIns(services)).toMatchObject([{ date: START_DATE }]);
});

test('only the note and Save remain while the keyboard is open', async () => {
  await launchAsUser();
  await fillCheckIn();
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 336 };

  await applyChange(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByLabelText(NOTE_LABEL)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
