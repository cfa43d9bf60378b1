import { createPendingPromise } from '../../fakes/listeners';
import type { Scene, SceneStep } from '../scene';

const OPEN_SETTINGS: SceneStep = { press: 'Settings' };
const EDIT_PROFILE: SceneStep[] = [
  OPEN_SETTINGS,
  { press: 'Edit profile' },
  { press: 'Sensitive' },
];
const ASK_TO_DELETE: SceneStep[] = [OPEN_SETTINGS, { press: 'Delete all data' }];
const DELETE: SceneStep[] = [...ASK_TO_DELETE, { press: 'Delete everything' }];

export const settingsScenes: Scene[] = [
  { name: 'settings-free', steps: [OPEN_SETTINGS] },
  {
    name: 'settings-trial',
    setUp: ({ billing }) => billing.purchase('annual'),
    steps: [OPEN_SETTINGS],
  },
  { name: 'settings-edit-profile', steps: EDIT_PROFILE },
  { name: 'settings-routine-changes', steps: [...EDIT_PROFILE, { press: 'Save changes' }] },
  { name: 'settings-discard-changes', steps: [...EDIT_PROFILE, { press: 'Back' }] },
  ...['Privacy', 'Terms', 'Credits'].map((page): Scene => ({
    name: `settings-${page.toLowerCase()}`,
    steps: [OPEN_SETTINGS, { press: page }],
  })),
  { name: 'settings-delete-subscriber', user: { isPro: true }, steps: ASK_TO_DELETE },
  {
    name: 'settings-deleting',
    setUp: ({ backend }) => (backend.deleteAccount = createPendingPromise),
    steps: DELETE,
  },
  {
    name: 'settings-deleted-offline',
    setUp: ({ network }) => network.setOnline(false),
    steps: [...DELETE, { waitFor: 'This phone is wiped' }],
  },
];
