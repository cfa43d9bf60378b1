import type { Scene } from '../scene';

export const coachScenes: Scene[] = [];
