import type { Scene } from '../scene';

export const paywallScenes: Scene[] = [];
