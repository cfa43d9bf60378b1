import type { Scene } from '../scene';

export const habitScenes: Scene[] = [];
