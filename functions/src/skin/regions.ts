import type { FaceRegion } from '@domain/contracts/analyzeSkin';

import { getFaceAxes, getLandmark, type Landmarks, type Point } from './landmarks';
import { createPlane, type Plane, type Size } from './plane';

/** A mesh index, or a mesh index and the number of crop pixels by which the point moves up. */
type Vertex = number | readonly [index: number, upwardOffset: number];
type Outline = readonly Vertex[];

// prettier-ignore
const FOREHEAD: Outline[] = [[
  103, [67, 12], [109, 20], [10, 22], [338, 20], [297, 12], 332,
  [334, 11], [296, 10], [336, 7], 8, [107, 7], [66, 10], [105, 11],
]];
const NOSE: Outline[] = [[168, 122, 174, 198, 134, 4, 363, 420, 399, 351]];
const UPPER_CHEEKS: Outline[] = [
  [116, 117, 118, 119, 100, 142, 36, 205, 187, 123],
  [345, 346, 347, 348, 329, 371, 266, 425, 411, 352],
];
const LOWER_CHEEKS: Outline[] = [
  [187, 205, 216, 212, 210, 135, 192],
  [411, 425, 436, 432, 430, 364, 416],
];
const CHIN: Outline[] = [[210, 204, 194, 200, 418, 424, 430, 395, 369, 175, 140, 170]];
const EYE_AREA: Outline[] = [
  [124, 35, 31, 228, 229, 230, 231, 120, 119, 118, 117, 111, 143, 156],
  [353, 265, 261, 448, 449, 450, 451, 349, 348, 347, 346, 340, 372, 383],
];
const EYES: Outline[] = [
  [226, 30, 27, 56, 243, 26, 23, 110],
  [446, 260, 257, 286, 463, 256, 253, 339],
];

const OUTLINES = {
  forehead: FOREHEAD,
  nose: NOSE,
  cheeks: [...UPPER_CHEEKS, ...LOWER_CHEEKS],
  chin: CHIN,
  eyeArea: EYE_AREA,
  /** The eyes themselves, with their lids and lashes. */
  eyes: EYES,
  /** The skin that neither a fringe nor a beard covers. */
  midface: [...NOSE, ...UPPER_CHEEKS],
  /** The skin that a smile and stubble change least. */
  upperFace: [...FOREHEAD, ...NOSE, ...UPPER_CHEEKS],
  beardArea: [...LOWER_CHEEKS, ...CHIN],
  wholeFace: [...FOREHEAD, ...NOSE, ...UPPER_CHEEKS, ...LOWER_CHEEKS, ...CHIN],
} satisfies Record<FaceRegion, Outline[]> & Record<string, Outline[]>;

export type RegionName = keyof typeof OUTLINES;

function fillPolygon({ width, height, values }: Plane, points: Point[]): void {
  for (let y = 0; y < height; y++) {
    const crossings: number[] = [];
    points.forEach((start, pointIndex) => {
      const end = points[(pointIndex + 1) % points.length]!;
      if (start.y > y === end.y > y) return;
      const x = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
      crossings.push(y * width + Math.min(width, Math.max(0, Math.round(x))));
    });
    crossings.sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      values.fill(1, crossings[index], crossings[index + 1]);
    }
  }
}

/** Returns a plane that is 1 inside the region and 0 elsewhere. */
export function drawRegion(size: Size, landmarks: Landmarks, regionName: RegionName): Plane {
  const { down } = getFaceAxes(landmarks);
  const plane = createPlane(size);
  for (const outline of OUTLINES[regionName]) {
    const points = outline.map((vertex) => {
      const [index, upwardOffset] = typeof vertex === 'number' ? [vertex, 0] : vertex;
      const { x, y } = getLandmark(landmarks, index);
      return { x: x - upwardOffset * down.x, y: y - upwardOffset * down.y };
    });
    fillPolygon(plane, points);
  }
  return plane;
}
