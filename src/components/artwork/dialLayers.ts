import type { GradientName, SolidName } from './palette';
import { createAngles, createCirclePath, createRaysPath, type Point } from './paths';

const DIAL_CENTER: Point = [80, 80];

const BASIN = 'M9 88H151Q155.5 88 154.9 92.5A76 76 0 0 1 5.1 92.5Q4.5 88 9 88Z';
const RIPPLES = [
  'M53 100h54a2 2 0 0 1 0 4h-54a2 2 0 0 1 0-4Z',
  'M63 113h34a2 2 0 0 1 0 4h-34a2 2 0 0 1 0-4Z',
  'M73 126h14a2 2 0 0 1 0 4h-14a2 2 0 0 1 0-4Z',
].join('');
const MOON = 'M78 28.6A26 26 0 1 1 78 79.4A25.5 25.5 0 0 0 78 28.6Z';

export const DIAL_TICK_WIDTH = 3.5;

/** The filled shapes of the brand mark. They need the `evenodd` fill rule. */
export const DIAL_SHAPES: { path: string; gradient: GradientName }[] = [
  { path: BASIN + RIPPLES, gradient: 'blue' },
  { path: createCirclePath([74, 54], 21), gradient: 'sun' },
  { path: MOON, gradient: 'moon' },
];

export const DIAL_TICKS: { path: string; color: SolidName }[] = [
  { path: createRaysPath(DIAL_CENTER, 64, 74, createAngles(-88, 16, 6)), color: 'warm' },
  { path: createRaysPath(DIAL_CENTER, 70, 74, createAngles(8, 16, 6)), color: 'accent' },
];
