import type { Database } from '@/store/database';

import type { FakeServices } from '../fakes/fakeServices';
import type { SeedOptions } from '../seed/seedUser';

/** `press` and `fill` match the start of an accessibility label, and `waitFor` any visible text. */
export type UserAction =
  { press: string } | { fill: string; text: string } | { waitFor: string } | { scrollTo: string };

/** A user action, or a change to the fakes while the app is running. */
export type SceneStep = UserAction | ((services: FakeServices) => unknown);

/** One state of one screen, and how to reach it from launch. */
export interface Scene {
  /** The screenshot's file name, without the extension. */
  name: string;
  /** The stored user. Null launches a fresh install. The default is a free user on his first day. */
  user?: SeedOptions | null;
  /** Runs before launch, after `user` has been stored. */
  setUp?(services: FakeServices, database: Database): unknown;
  steps?: SceneStep[];
  /** Otherwise a console error fails the scene. */
  isErrorExpected?: boolean;
}

/** What the preview exposes to the screenshot script and the benchmark, as `window.sceneController`. */
export interface SceneController {
  /** Every scene, with null instead of each step that is a function. */
  scenes: (Pick<Scene, 'name' | 'isErrorExpected'> & { steps: (UserAction | null)[] })[];
  services: FakeServices;
  /** Launches the app on `services` as they are. */
  launchApp(): void;
  launchScene(name: string): Promise<void>;
  runStep(stepIndex: number): Promise<void>;
}

declare global {
  interface Window {
    sceneController: SceneController;
  }
}
