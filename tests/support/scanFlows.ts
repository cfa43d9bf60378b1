import type { FakeServices } from '../../dev/fakes/fakeServices';
import { addScanHandlers } from '../../dev/fakes/scanHandlers';
import type { SeedOptions } from '../../dev/seed/seedUser';
import type { Database } from '../../src/store/database';
import { createFakeServices, enterText, launchApp, press, readDatabase, seedUser } from './app';

/** Launches the app with working scan callables, and opens the Scan tab. */
export async function launchOnScanTab(
  user: SeedOptions = {},
  setUp?: (services: FakeServices, database: Database) => unknown,
) {
  const services = createFakeServices();
  addScanHandlers(services);
  const database = await seedUser(services, user);
  await setUp?.(services, database);
  await launchApp(services);
  await press('Scan', 'tab');
  return services;
}

export async function submitSelfie() {
  await press(/^Skin Scan/);
  await press('Take photo');
  await press('Use this photo');
}

export function toggleProgressPhoto() {
  return press('Save as progress photo', 'switch');
}

export async function rateTypedList(text: string) {
  await press(/^Type it/);
  await enterText('Ingredients', text);
  await press('Rate ingredients');
}

export async function readSkinScans(services: FakeServices) {
  const { skinScans } = await readDatabase(services);
  return skinScans.load(skinScans.state.getState().partitionIds);
}

export async function readSavedLabels(services: FakeServices) {
  const { ingredientScans } = await readDatabase(services);
  return ingredientScans.load(ingredientScans.state.getState().partitionIds);
}

export async function countScanAwards(services: FakeServices) {
  const summaries = (await readDatabase(services)).activity.summaries.getState();
  return Object.values(summaries).flatMap(({ scanAwardKeys }) => scanAwardKeys).length;
}

export function resolveAfter<Value>(delayMs: number, getValue: () => Value | Promise<Value>) {
  return new Promise((resolve) => setTimeout(resolve, delayMs)).then(getValue);
}
