import { screen } from '@testing-library/react-native';

import { ApiError } from '@domain/contracts/common';

import { START_DATE } from '../../dev/fakes/fakeClock';
import { createPendingPromise } from '../../dev/fakes/listeners';
import {
  advanceTime,
  applyChange,
  createFakeServices,
  expectText,
  launchApp,
  launchAsUser,
  press,
  returnToForeground,
  seedUser,
} from '../support/app';
import { answerSteps, completeRoutine, expectProgress, getRingPercent } from '../support/flows';

async function createUserServices() {
  const services = createFakeServices();
  await seedUser(services);
  return services;
}

describe('routine cards', () => {
  test('the ring shows the share of steps that are done', async () => {
    await launchAsUser({ isPro: true });

    await press('Start morning routine');
    await answerSteps('Done');
    await press('Close');

    expect(getRingPercent('Morning')).toBe(25);
  });

  test('the evening routine becomes the due one after the morning routine', async () => {
    await launchAsUser();

    await completeRoutine('Morning');

    await expectText('Start evening routine');
  });

  test('both routines complete ends the day', async () => {
    await launchAsUser();

    await completeRoutine('Morning');
    await completeRoutine('Evening');

    await expectText('All done for today.');
    expectProgress({ streak: 1, xp: 20 });
  });

  test('a treatment on a rest day reads "Not tonight"', async () => {
    const services = await launchAsUser({ isPro: true });

    services.clock.setTime('2027-03-25', '21:00');
    await returnToForeground(services);

    await expectText('Not tonight');
  });
});

describe('the date', () => {
  test('an app left in the background overnight shows empty rings and keeps the streak', async () => {
    const services = await launchAsUser();
    await completeRoutine('Morning');

    services.clock.advanceDays(1);
    await returnToForeground(services);

    expect(getRingPercent('Morning')).toBe(0);
    expectProgress({ streak: 1, xp: 10 });
  });

  test('an open app changes the date at 03:00', async () => {
    const services = await createUserServices();
    services.clock.setTime('2027-03-25', '02:59');
    await launchApp(services);
    await expectText('Wednesday 24 March');

    services.clock.advanceMs(60_000);
    await advanceTime(60_000);

    await expectText('Thursday 25 March');
  });

  test('a flight west across the date line keeps the streak', async () => {
    const services = await createUserServices();
    services.clock.setTime(START_DATE, '20:00', 'America/Los_Angeles');
    await launchApp(services);
    await completeRoutine('Evening');

    services.clock.setTime('2027-03-26', '08:00', 'Australia/Sydney');
    await returnToForeground(services);

    expectProgress({ streak: 1, xp: 10 });
  });
});

describe('sign-in', () => {
  test('Today opens while sign-in is pending', async () => {
    const services = await createUserServices();
    services.backend.signIn = createPendingPromise;

    await launchApp(services);

    expect(screen.getByText('Start morning routine')).toBeOnTheScreen();
  });

  test('a slow sign-in is retried in the background', async () => {
    const services = await createUserServices();
    jest.spyOn(services.backend, 'signIn').mockImplementationOnce(createPendingPromise);
    await launchApp(services);

    await advanceTime(15_000);

    expect(services.backend.uid).not.toBeNull();
  });

  test('an offline launch signs in when the network returns', async () => {
    const services = await createUserServices();
    services.network.setOnline(false);
    await launchApp(services);

    await applyChange(() => services.network.setOnline(true));

    expect(services.backend.uid).not.toBeNull();
  });

  test('a refused sign-in offers a retry', async () => {
    const services = await createUserServices();
    jest.spyOn(services.backend, 'signIn').mockRejectedValueOnce(new ApiError('signInRefused'));
    await launchApp(services);

    await press('Retry');

    expect(services.backend.uid).not.toBeNull();
    expect(screen.queryByText("We couldn't connect you")).toBeNull();
  });
});
