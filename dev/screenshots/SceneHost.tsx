import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/App';
import { openDatabase } from '@/store/database';

import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { seedUser } from '../seed/seedUser';
import type { Scene, SceneController } from './scene';
import { coachScenes } from './scenes/coachScenes';
import { habitScenes } from './scenes/habitScenes';
import { nativeScenes } from './scenes/nativeScenes';
import { paywallScenes } from './scenes/paywallScenes';
import { routineScenes } from './scenes/routineScenes';
import { scanScenes } from './scenes/scanScenes';
import { settingsScenes } from './scenes/settingsScenes';

const SCENES = [
  routineScenes,
  paywallScenes,
  settingsScenes,
  habitScenes,
  scanScenes,
  coachScenes,
  nativeScenes,
].flat();

function createController(services: FakeServices, onLaunch: () => void): SceneController {
  let activeScene: Scene | undefined;
  return {
    scenes: SCENES.map(({ name, isErrorExpected, steps = [] }) => ({
      name,
      isErrorExpected,
      steps: steps.map((step) => (typeof step === 'function' ? null : step)),
    })),
    services,
    launchApp: onLaunch,
    async launchScene(name) {
      activeScene = SCENES.find((scene) => scene.name === name);
      if (!activeScene) throw new Error(`No scene is named ${name}.`);
      const { user, setUp } = activeScene;
      const database = await (user === null ? openDatabase(services) : seedUser(services, user));
      await setUp?.(services, database);
      onLaunch();
    },
    async runStep(stepIndex) {
      const step = activeScene?.steps?.[stepIndex];
      if (typeof step === 'function') await step(services);
    },
  };
}

/** Runs the app on fakes alone, in the state that the screenshot script asks for. */
export function SceneHost(): ReactElement | null {
  const [services] = useState(createFakeServices);
  const [isLaunched, setIsLaunched] = useState(false);
  useEffect(() => {
    window.sceneController = createController(services, () => setIsLaunched(true));
  }, [services]);
  return isLaunched ? <App services={services} /> : null;
}
