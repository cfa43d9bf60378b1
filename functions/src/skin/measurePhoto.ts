import type { RejectionReason } from '@domain/contracts/analyzeSkin';

import { checkFraming, checkImageQuality, isUnlit } from './checkPhoto';
import { cropFace } from './cropFace';
import { detectFaces } from './detectFaces';
import { getEyeSpan } from './landmarks';
import { measureSkin, type SkinMeasurements } from './measureSkin';
import { decodePhoto } from './photo';

/** About 10 square centimetres. With less bare skin, the face is covered or outside the frame. */
const MIN_SKIN_AREA = 5000;

export type PhotoMeasurement =
  ({ status: 'done' } & SkinMeasurements) | { status: 'rejected'; reason: RejectionReason };

function createRejection(reason: RejectionReason): PhotoMeasurement {
  return { status: 'rejected', reason };
}

/** Finds the face in `image`, applies the quality gates and measures the skin. */
export async function measurePhoto(image: Buffer): Promise<PhotoMeasurement> {
  const photo = await decodePhoto(image);
  const faces = await detectFaces(photo);
  const [mainFace, ...otherFaces] = faces.sort(
    (first, second) => getEyeSpan(second) - getEyeSpan(first),
  );
  if (!mainFace) return createRejection(isUnlit(photo) ? 'tooDark' : 'noFace');

  const framingFault = checkFraming(mainFace, otherFaces, photo);
  if (framingFault) return createRejection(framingFault);

  const crop = await cropFace(photo, mainFace);
  const qualityFault = checkImageQuality(crop);
  if (qualityFault) return createRejection(qualityFault);

  const measurements = measureSkin(crop);
  const skinArea = measurements.regions.reduce((sum, { area }) => sum + area, 0);
  return skinArea < MIN_SKIN_AREA ? createRejection('noFace') : { status: 'done', ...measurements };
}
