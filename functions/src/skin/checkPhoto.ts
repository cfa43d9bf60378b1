import type { RejectionReason } from '@domain/contracts/analyzeSkin';

import { readBrightness } from './channels';
import type { FaceCrop } from './cropFace';
import { blurPlane } from './filters';
import {
  getEyeSpan,
  getFaceAxes,
  getLandmark,
  LANDMARK_INDICES,
  type Landmarks,
  type Point,
} from './landmarks';
import type { RgbImage } from './photo';
import { computeMean, computeQuantile, type Plane, type Size } from './plane';
import { drawRegion } from './regions';

const MIN_EYE_SPAN_PIXELS = 140;
/** A second face below this fraction of the eye span of the first is in the background. */
const MIN_SECOND_FACE_SIZE_RATIO = 0.5;
/** About 35 degrees. The mesh fits poorly on a head that is tilted further. */
const MAX_ROLL_RADIANS = 0.6;
const MAX_YAW_OFFSET = 0.3;
const MAX_PITCH_OFFSET = 0.2;
/** The position of the nose tip between forehead and chin on a level head. */
const LEVEL_NOSE_POSITION = 0.55;
/** An 8-bit green value, which the brightest 2% of the eye pixels must reach. */
const MIN_EYE_BRIGHTNESS = 75;
const SHARPNESS_SIGMA = 1.5;
const MIN_SHARPNESS = 2.6;

/** The position of the nose tip along `axis`: 0 at landmark `startIndex` and 1 at `endIndex`. */
function getNosePosition(
  landmarks: Landmarks,
  axis: Point,
  startIndex: number,
  endIndex: number,
): number {
  const projectLandmark = (index: number): number => {
    const { x, y } = getLandmark(landmarks, index);
    return x * axis.x + y * axis.y;
  };
  const start = projectLandmark(startIndex);
  return (projectLandmark(LANDMARK_INDICES.noseTip) - start) / (projectLandmark(endIndex) - start);
}

function isTurnedAway(landmarks: Landmarks): boolean {
  const { across, down } = getFaceAxes(landmarks);
  const { leftFaceEdge, rightFaceEdge, foreheadTop, chinBottom } = LANDMARK_INDICES;
  const yawOffset = getNosePosition(landmarks, across, leftFaceEdge, rightFaceEdge) - 0.5;
  const pitchOffset =
    getNosePosition(landmarks, down, foreheadTop, chinBottom) - LEVEL_NOSE_POSITION;
  return (
    Math.abs(Math.atan2(across.y, across.x)) > MAX_ROLL_RADIANS ||
    Math.abs(yawOffset) > MAX_YAW_OFFSET ||
    Math.abs(pitchOffset) > MAX_PITCH_OFFSET
  );
}

/** The forehead and chin may be cut off in a close-up, but both eyes and the nose must be visible. */
function isInsidePhoto(landmarks: Landmarks, { width, height }: Size): boolean {
  const { leftEyeOuterCorner, rightEyeOuterCorner, noseTip } = LANDMARK_INDICES;
  return [leftEyeOuterCorner, rightEyeOuterCorner, noseTip]
    .map((index) => getLandmark(landmarks, index))
    .every(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height);
}

/** The detector can return one face twice, so a second face must lie outside the first. */
function isSecondPerson(mainFace: Landmarks, otherFace: Landmarks): boolean {
  const mainNose = getLandmark(mainFace, LANDMARK_INDICES.noseTip);
  const otherNose = getLandmark(otherFace, LANDMARK_INDICES.noseTip);
  const eyeSpan = getEyeSpan(mainFace);
  return (
    getEyeSpan(otherFace) >= MIN_SECOND_FACE_SIZE_RATIO * eyeSpan &&
    Math.hypot(mainNose.x - otherNose.x, mainNose.y - otherNose.y) > eyeSpan / 2
  );
}

/** Checks the number, size and pose of the faces. `mainFace` is the largest one. */
export function checkFraming(
  mainFace: Landmarks,
  otherFaces: readonly Landmarks[],
  photoSize: Size,
): RejectionReason | null {
  if (!isInsidePhoto(mainFace, photoSize)) return 'noFace';
  if (otherFaces.some((face) => isSecondPerson(mainFace, face))) return 'multipleFaces';
  if (isTurnedAway(mainFace)) return 'turnedAway';
  if (getEyeSpan(mainFace) < MIN_EYE_SPAN_PIXELS) return 'tooFar';
  return null;
}

/**
 * The factor by which a further blur lowers the edge energy: near 1 for a photo that is already
 * blurred, whatever its contrast. The minimum over four directions also detects motion blur.
 */
function measureSharpness(brightness: Plane, weights: Plane): number {
  const blurred = blurPlane(brightness, SHARPNESS_SIGMA);
  const measureEdgeEnergy = ({ values }: Plane, offset: number): number =>
    computeMean(weights, (index) => (values.at(index - offset)! - values[index]!) ** 2);
  const { width } = brightness;
  return Math.min(
    ...[1, width - 1, width, width + 1].map(
      (offset) => measureEdgeEnergy(brightness, offset) / measureEdgeEnergy(blurred, offset),
    ),
  );
}

/** Checks exposure and focus on the eyes, whose whites and edges do not depend on the skin. */
export function checkImageQuality({ image, landmarks }: FaceCrop): RejectionReason | null {
  const eyes = drawRegion(image, landmarks, 'eyes');
  const brightness = readBrightness(image);
  const eyeBrightness = computeQuantile(eyes, 0.98, (index) => brightness.values[index]!);
  if (eyeBrightness < MIN_EYE_BRIGHTNESS) return 'tooDark';
  return measureSharpness(brightness, eyes) >= MIN_SHARPNESS ? null : 'blurred';
}

/** True when nothing in `photo` is bright enough to be an eye, which explains a missing face. */
export function isUnlit(photo: RgbImage): boolean {
  return photo.data.every((code) => code < MIN_EYE_BRIGHTNESS);
}
