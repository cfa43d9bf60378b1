import { accountExists, readUserDocuments } from '../emulator/support/admin';
import { setUpBrowserApp } from './browserApp';

const app = setUpBrowserApp();

async function startTrial() {
  await app.answerQuiz();
  await app.press('Start free trial', 'Continue');
}

async function readStorageKeys() {
  return app.page.evaluate(() => Object.keys(localStorage));
}

async function readUid() {
  const authKey = (await readStorageKeys()).find((key) => key.startsWith('firebase:authUser'));
  return app.page.evaluate((key) => JSON.parse(localStorage.getItem(key)).uid, authKey);
}

test('a routine finished after the quiz is still there after a restart', async () => {
  await app.answerQuiz();
  await app.press('Close', 'Morning routine,', 'Done', 'Done', 'Done', 'Back to Today');

  await app.page.reload();

  expect(await app.readLabel('Morning routine,')).toBe('Morning routine, 4 steps · Done');
  expect(await app.readLabel('Streak:')).toBe('Streak: 1 day');
  expect(await app.readText('Level 1')).toBe('Level 1 · 10 XP');
});

test('the annual trial unlocks the treatment and its pick', async () => {
  await startTrial();

  await app.press('Evening routine,', 'Done');

  expect(await app.readText('Step 2 of 3')).toMatch(/adapalene/i);
  expect(await app.readText('Adapalene Gel')).toContain('0.1%');
});

test('the trial is stored by the server under the same account after a restart', async () => {
  await startTrial();
  const uid = await readUid();

  await app.page.reload();
  await app.press('Settings');

  expect(await app.readText('Your free trial ends')).toMatch(/\d{4}\.$/);
  expect(await readUid()).toBe(uid);
  expect(await readUserDocuments(uid)).toMatchObject({
    'entitlement/current': { isPro: true, inTrial: true },
  });
});

test('Delete all data leaves nothing in storage, Firestore or Auth', async () => {
  await startTrial();
  const uid = await readUid();

  await app.press('Settings', 'Delete all data', 'Delete everything');
  await app.readText('Take the quiz');

  expect(await readStorageKeys()).toEqual([]);
  expect(await readUserDocuments(uid)).toEqual({});
  expect(await accountExists(uid)).toBe(false);
});

test('the dev menu seeds a history', async () => {
  await app.press('Dev menu', 'Seed 7 days');
  await app.readText('Seed 7 days: done');

  await app.press('Launch Basin');

  expect(await app.readLabel('Streak:')).toBe('Streak: 7 days');
});

test('a photographed label is read and rated by the functions', async () => {
  await app.answerQuiz();
  await app.press('Close', 'Scan', 'Ingredient Scan', 'Take photo', 'Rate ingredients');
  await app.readText('Save to history');

  expect(await app.readText('Isopropyl Myristate')).toBe('Isopropyl Myristate');
});

test('a selfie is analysed, and only its saved copy stays on the server', async () => {
  await startTrial();

  await app.press('Scan', 'Skin Scan', 'Take photo', 'Use this photo', 'Save as progress photo');
  await app.readText('Saved to your Progress tab');

  const documents = Object.entries(await readUserDocuments(await readUid()));
  expect(documents.filter(([path]) => path.startsWith('media/'))).toMatchObject([
    [expect.any(String), { isProgressPhoto: true }],
  ]);
});

test("the coach answers from the user's routine", async () => {
  await startTrial();
  await app.press('Coach');

  await app.fill('Your question', "What's in my evening routine?");
  await app.press('Send');

  expect(await app.readText('From your routine')).toBe('From your routine');
});

test('a weekly plan from the server can be accepted', async () => {
  await app.press('Dev menu', 'Seed 7 days', 'Grant Pro');
  await app.readText('Grant Pro: done');

  await app.press('Launch Basin', 'Weekly plan', 'Accept');

  await app.page.waitForFunction(
    () => JSON.parse(localStorage.getItem('basin:regimen')).data.routines.AM.version > 1,
  );
  expect(
    await app.page.evaluate(() => JSON.parse(localStorage.getItem('basin:weeklyPlan')).data.state),
  ).toBe('accepted');
});
