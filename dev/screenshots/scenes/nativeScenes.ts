import { START_DATE } from '../../fakes/fakeClock';
import { seedCompletedRoutines } from '../../seed/seedUser';
import type { Scene, SceneStep } from '../scene';

const USER = { isPro: true, streakDays: 9 };
const OPEN_HELP: SceneStep[] = [{ press: 'Settings' }, { press: 'Widgets and voice' }];

export const nativeScenes: Scene[] = [
  {
    name: 'widget-help',
    user: USER,
    setUp: (_, database) => seedCompletedRoutines(database, START_DATE, ['AM']),
    steps: OPEN_HELP,
  },
  {
    name: 'widget-help-android',
    setUp: ({ widgets }) => (widgets.platform = 'android'),
    steps: OPEN_HELP,
  },
  {
    name: 'log-link-morning',
    user: USER,
    setUp: ({ links }) => (links.launchUrl = 'basin://log/am'),
    steps: [{ waitFor: 'Log your morning routine?' }],
  },
  {
    name: 'log-link-evening',
    setUp: ({ links }) => (links.launchUrl = 'basin://log/pm'),
    steps: [{ waitFor: 'Log your evening routine?' }],
  },
  {
    name: 'log-link-done',
    user: USER,
    setUp: ({ links }) => (links.launchUrl = 'basin://log/am'),
    steps: [{ press: 'Log morning routine' }, { waitFor: 'Morning logged.' }],
  },
];
