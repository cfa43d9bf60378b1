export interface Point {
  x: number;
  y: number;
}

/** The 468 points of the MediaPipe face mesh, in pixels. */
export type Landmarks = readonly Point[];

/** Mesh indices. Left and right refer to the image, not to the subject. */
export const LANDMARK_INDICES = {
  leftEyeOuterCorner: 33,
  rightEyeOuterCorner: 263,
  leftFaceEdge: 234,
  rightFaceEdge: 454,
  foreheadTop: 10,
  noseTip: 1,
  chinBottom: 152,
} as const;

export function getLandmark(landmarks: Landmarks, index: number): Point {
  const point = landmarks[index];
  if (!point) throw new RangeError(`landmarks has no point at index ${index}.`);
  return point;
}

/** The vector from the outer corner of the left eye to that of the right eye. */
function getEyeVector(landmarks: Landmarks): Point {
  const left = getLandmark(landmarks, LANDMARK_INDICES.leftEyeOuterCorner);
  const right = getLandmark(landmarks, LANDMARK_INDICES.rightEyeOuterCorner);
  return { x: right.x - left.x, y: right.y - left.y };
}

/** The distance between the outer eye corners in pixels. It is about 90 mm in an adult. */
export function getEyeSpan(landmarks: Landmarks): number {
  const { x, y } = getEyeVector(landmarks);
  return Math.hypot(x, y);
}

/** The unit vectors of the face: `across` follows the eye line and `down` points to the chin. */
export function getFaceAxes(landmarks: Landmarks): { across: Point; down: Point } {
  const { x, y } = getEyeVector(landmarks);
  const length = Math.hypot(x, y);
  return { across: { x: x / length, y: y / length }, down: { x: -y / length, y: x / length } };
}
