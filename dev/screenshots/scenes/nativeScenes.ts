import type { Scene } from '../scene';

export const nativeScenes: Scene[] = [];
