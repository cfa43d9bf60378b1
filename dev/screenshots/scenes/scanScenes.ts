import { getSampleUri } from '../../fakes/samplePhotos';
import { seedLabels } from '../../seed/seedLabels';
import { seedSkinScans } from '../../seed/seedScans';
import { SAMPLE_PROFILE } from '../../seed/seedUser';
import type { Scene, SceneStep } from '../scene';
import { labelScenes } from './labelScenes';
import { skinScenes } from './skinScenes';

const OPEN_TAB: SceneStep = { press: 'Scan' };

export const scanScenes: Scene[] = [
  { name: 'scan-tab-free', steps: [OPEN_TAB] },
  {
    name: 'scan-tab-quota-used',
    setUp: ({ backend }) => (backend.ratingCount = 3),
    steps: [OPEN_TAB],
  },
  {
    name: 'scan-tab-offline',
    steps: [OPEN_TAB, ({ network }) => network.setOnline(false), { press: 'Ingredient Scan' }],
  },
  {
    name: 'scan-tab-history',
    user: { isPro: true },
    async setUp(services, database) {
      await seedLabels(services, database, SAMPLE_PROFILE, 3);
      await seedSkinScans(services, database, 42, getSampleUri('selfie'));
    },
    steps: [OPEN_TAB],
  },
  ...labelScenes,
  ...skinScenes,
];
