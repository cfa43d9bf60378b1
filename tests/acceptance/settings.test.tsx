import { expectText, launchAsUser, press, readDatabase, restartApp } from '../support/app';
import { expectProgress } from '../support/flows';

async function chooseSensitiveSkin() {
  const services = await launchAsUser({ streakDays: 3 });
  await press('Settings');
  await press(/^Edit profile/);
  await press(/^Sensitive/, 'radio');
  return services;
}

async function readRegimen(services) {
  return (await readDatabase(services)).profile.regimen.getState();
}

describe('editing the profile', () => {
  test('the confirmation shows how the routines will change before anything is saved', async () => {
    const services = await chooseSensitiveSkin();

    await press('Save changes');

    await expectText('Adapalene');
    await expectText('Azelaic acid');
    expect((await readRegimen(services)).profile.skinType).toBe('oily');
  });

  test('confirming activates a new version and returns to Settings', async () => {
    const services = await chooseSensitiveSkin();

    await press('Save changes');
    await press('Update routines');

    await expectText('Sensitive skin');
    expect((await readRegimen(services)).routines.PM).toMatchObject({ version: 2, active: true });
  });

  test('the streak and XP are kept', async () => {
    const services = await chooseSensitiveSkin();
    await press('Save changes');
    await press('Update routines');

    await restartApp(services);

    expectProgress({ streak: 3, xp: 60 });
  });

  test('leaving with unsaved changes asks first', async () => {
    await chooseSensitiveSkin();

    await press('Back');
    await press('Discard');

    await expectText('Oily skin');
  });
});

test('a trial shows its end date', async () => {
  const services = await launchAsUser();
  await services.billing.purchase('annual');
  await restartApp(services);

  await press('Settings');

  await expectText('Your free trial ends on 31 March 2027.');
});

test('Manage subscription opens the store', async () => {
  const { billing } = await launchAsUser({ isPro: true });
  await press('Settings');

  await press('Manage subscription');

  expect(billing.openSettingsCount).toBe(1);
});

test('no haptic plays once haptics are off', async () => {
  const { haptics } = await launchAsUser();
  await press('Settings');
  await press('Haptics', 'switch');
  haptics.events.length = 0;

  await press('Privacy');

  expect(haptics.events).toEqual([]);
});
