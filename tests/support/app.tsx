import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { openDatabase } from '@/store/database';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { seedUser, type SeedOptions } from '../../dev/seed/seedUser';

export { createFakeServices, seedUser };

/** Runs the timers that are due within `durationMs`, and every promise that they start. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `services`, with its real navigator and stores. */
export async function launchApp(services: FakeServices = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
  return services;
}

/** Launches the app for a user who has taken the quiz. */
export async function launchAsUser(options: SeedOptions = {}) {
  const services = createFakeServices();
  await seedUser(services, options);
  return launchApp(services);
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

/** Runs `changeFakes` while the app is open, and lets the app react. */
export async function applyChange(changeFakes: () => unknown) {
  await act(async () => void (await changeFakes()));
  await advanceTime();
}

export function returnToForeground(services: FakeServices) {
  return applyChange(services.system.emitForeground);
}

/** Presses the control named `name` once it is enabled. In a sheet, the sheet's control is taken. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));
  fireEvent.press(control);
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

/** Opens a second view of what the app has stored. */
export function readDatabase(services: FakeServices) {
  return openDatabase(services);
}
