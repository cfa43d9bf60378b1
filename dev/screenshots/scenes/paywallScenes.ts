import { createPendingPromise } from '../../fakes/listeners';
import type { Scene, SceneStep } from '../scene';
import { QUIZ_STEPS } from './routineScenes';

const OPEN_PAYWALL: SceneStep[] = [
  { press: 'See the steps of the morning' },
  { press: 'See your sunscreen pick' },
];
const START_TRIAL: SceneStep[] = [...OPEN_PAYWALL, { press: 'Start free trial' }];
const RESTORE: SceneStep[] = [...OPEN_PAYWALL, { press: 'Restore' }];

export const paywallScenes: Scene[] = [
  { name: 'paywall-after-quiz', user: null, steps: [...QUIZ_STEPS, { waitFor: 'First charge' }] },
  { name: 'paywall-from-feature', steps: OPEN_PAYWALL },
  { name: 'paywall-monthly', steps: [...OPEN_PAYWALL, { press: 'Monthly' }] },
  {
    name: 'paywall-loading',
    setUp: ({ billing }) => (billing.getOffers = createPendingPromise),
    steps: OPEN_PAYWALL,
  },
  {
    name: 'paywall-offers-failed',
    setUp: ({ billing }) => (billing.getOffers = () => Promise.reject(new Error('Store error.'))),
    steps: OPEN_PAYWALL,
  },
  {
    name: 'paywall-offline',
    setUp: ({ network }) => network.setOnline(false),
    steps: OPEN_PAYWALL,
  },
  {
    name: 'paywall-no-store',
    setUp: ({ billing }) => (billing.getOffers = async () => []),
    steps: OPEN_PAYWALL,
  },
  {
    name: 'paywall-trial-used',
    setUp: ({ billing }) => (billing.isTrialUsed = true),
    steps: OPEN_PAYWALL,
  },
  {
    name: 'paywall-purchasing',
    setUp: ({ billing }) => (billing.purchase = createPendingPromise),
    steps: START_TRIAL,
  },
  ...(['cancelled', 'pending', 'failed', 'purchased'] as const).map((outcome): Scene => ({
    name: `paywall-${outcome}`,
    setUp: ({ billing }) => (billing.purchaseOutcome = outcome),
    steps: START_TRIAL,
  })),
  {
    name: 'paywall-restored',
    setUp({ billing }) {
      billing.restorableEntitlement = {
        isPro: true,
        plan: 'annual',
        inTrial: false,
        expiresAt: '2027-11-02T12:00:00.000Z',
      };
    },
    steps: RESTORE,
  },
  { name: 'paywall-nothing-to-restore', steps: RESTORE },
  {
    name: 'paywall-subscription-check',
    user: { isPro: true },
    setUp({ clock, network }) {
      clock.advanceDays(4);
      network.setOnline(false);
    },
    steps: [...OPEN_PAYWALL, { press: 'Check again' }],
  },
];
