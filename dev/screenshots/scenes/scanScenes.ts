import type { Scene } from '../scene';

export const scanScenes: Scene[] = [];
