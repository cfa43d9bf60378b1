import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '../../dev/fakes/listeners';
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
import { answerQuiz } from '../support/flows';

async function openPaywall(setUp = (_services) => {}) {
  const services = createFakeServices();
  await seedUser(services);
  setUp(services);
  await launchApp(services);
  await press('See the steps of the morning routine');
  await press(/^See your cleanser pick/);
  return services;
}

function listPlanLabels() {
  return screen.getAllByRole('radio').map((plan) => plan.props.accessibilityLabel);
}

describe('content', () => {
  test('acceptance 2: Skin Scan opens the paywall for a free user, with the annual plan first', async () => {
    await launchAsUser();

    await press('Scan', 'tab');
    await press(/^Skin Scan/);

    await expectText('See your skin change.');
    expect(listPlanLabels()).toEqual([
      expect.stringMatching(/^Annual/),
      expect.stringMatching(/^Monthly/),
    ]);
  });

  test("after the quiz it shows what Pro adds for the user's concerns", async () => {
    await launchApp();

    await answerQuiz();

    await expectText('Pro adds adapalene for acne');
  });

  test('the annual plan is selected, with the date of the first charge', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: /^Annual/ })).toBeChecked();
    await expectText(/^Free until 31 March, then \$39\.99 a year\. Renews automatically/);
  });

  test('the monthly equivalent and the saving come from the offers', async () => {
    await openPaywall(({ billing }) => {
      billing.getOffers = async () => [
        { plan: 'annual', price: 60, currency: 'EUR', trialDays: 14, isTrialEligible: true },
        { plan: 'monthly', price: 10, currency: 'EUR', trialDays: 0, isTrialEligible: false },
      ];
    });

    await expectText('14 days free · €5.00 a month');
    await expectText('Save 50%');
  });

  test('the monthly plan promises no trial', async () => {
    await openPaywall();

    await press(/^Monthly/, 'radio');

    await expectText(/^\$6\.99 a month, charged today/);
    expect(screen.queryByText('Start free trial')).toBeNull();
  });

  test('a used trial is not offered again', async () => {
    await openPaywall(({ billing }) => (billing.isTrialUsed = true));

    await expectText(/already used the free trial/);
    expect(screen.queryByText(/days free/)).toBeNull();
  });
});

describe('purchase', () => {
  test('it returns the user to the feature that he tapped', async () => {
    const { camera } = await launchAsUser();
    camera.dialogAnswer = 'denied';
    await press('Scan', 'tab');
    await press(/^Skin Scan/);

    await press('Start free trial');
    await press('Continue');

    await expectText('Open Settings');
  });

  test('it unlocks the treatment and the picks', async () => {
    await openPaywall();

    await press('Start free trial');
    await expectText(/Your free trial ends on 31 March 2027/);
    await press('Continue');

    await expectText('approx.');
    expect(screen.queryByRole('button', { name: /Part of Pro/ })).toBeNull();
  });

  test('a pending purchase unlocks Pro once the store approves it', async () => {
    const services = await openPaywall(({ billing }) => (billing.purchaseOutcome = 'pending'));
    await press('Start free trial');

    await services.billing.grantPro();
    await returnToForeground(services);

    await expectText("You're on Pro.");
  });

  test('Restore finds an earlier purchase', async () => {
    await openPaywall(({ billing }) => {
      billing.restorableEntitlement = {
        isPro: true,
        plan: 'monthly',
        inTrial: false,
        expiresAt: '2027-04-10T12:00:00.000Z',
      };
    });

    await press('Restore');

    await expectText('Pro is restored.');
  });

  test('failed offers load on retry', async () => {
    await openPaywall(({ billing }) =>
      jest.spyOn(billing, 'getOffers').mockRejectedValueOnce(new Error('Store error.')),
    );
    await expectText("We couldn't load the plans");

    await press('Try again');

    await expectText('Start free trial');
  });

  test('offers load when the network returns', async () => {
    const { network } = await openPaywall((services) => services.network.setOnline(false));

    await applyChange(() => network.setOnline(true));

    await expectText('Start free trial');
  });
});

test.each([
  ['loading', ({ billing }) => (billing.getOffers = createPendingPromise), null, 'Loading plans'],
  ['offline', ({ network }) => network.setOnline(false), null, "You're offline"],
  [
    'no store',
    ({ billing }) => (billing.getOffers = async () => []),
    null,
    "Pro isn't on sale yet",
  ],
  [
    'purchasing',
    ({ billing }) => (billing.purchase = createPendingPromise),
    'Start free trial',
    'Basin Pro',
  ],
  [
    'cancelled',
    ({ billing }) => (billing.purchaseOutcome = 'cancelled'),
    'Start free trial',
    /^Purchase cancelled/,
  ],
  [
    'pending',
    ({ billing }) => (billing.purchaseOutcome = 'pending'),
    'Start free trial',
    'Waiting for approval',
  ],
  [
    'failed',
    ({ billing }) => (billing.purchaseOutcome = 'failed'),
    'Start free trial',
    /didn't go through/,
  ],
  ['purchased', undefined, 'Start free trial', "You're on Pro."],
  ['nothing to restore', undefined, 'Restore', /found no subscription/],
])('the %s state is shown and can be closed', async (_state, setUp, buttonName, expectedText) => {
  await openPaywall(setUp);
  if (buttonName) await press(buttonName);
  await expectText(expectedText);

  await press('Close');

  await expectText('Your morning, in four steps');
});
