import sharp from 'sharp';

import { detectFaces } from '../../functions/src/skin/detectFaces';
import { getEyeSpan, getLandmark } from '../../functions/src/skin/landmarks';
import { decodePhoto } from '../../functions/src/skin/photo';
import { encodeUpload } from './prepareUpload';

export type Edit = (upload: Buffer) => Promise<Buffer>;

const MOTION_LENGTH_PIXELS = 15;
/** Mesh points on the forehead, cheeks and chin. */
const SPOT_LANDMARK_INDICES = [108, 151, 337, 50, 101, 205, 280, 330, 425, 199];
/** As a fraction of the eye span, which gives a diameter of about 4 mm. */
const SPOT_RADIUS = 0.022;

function scaleExposure(factor: number): Edit {
  return (upload) => encodeUpload(sharp(upload).linear(factor, 0));
}

/** Multiplies ten discs of skin by `colour`, as a pigment does. */
function paintSpots(colour: string): Edit {
  return async (upload) => {
    const photo = await decodePhoto(upload);
    const [landmarks = []] = await detectFaces(photo);
    const radius = SPOT_RADIUS * getEyeSpan(landmarks);
    const circles = SPOT_LANDMARK_INDICES.map((index) => getLandmark(landmarks, index)).map(
      ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`,
    );
    const overlay = `<svg width="${photo.width}" height="${photo.height}">${circles.join('')}</svg>`;
    return encodeUpload(
      sharp(upload).composite([{ input: Buffer.from(overlay), blend: 'multiply' }]),
    );
  };
}

/** Edits that must leave the scores unchanged. */
export const NEUTRAL_EDITS: Record<string, Edit> = {
  mirroring: (upload) => encodeUpload(sharp(upload).flop()),
  'exposure -20%': scaleExposure(0.8),
  'exposure +20%': scaleExposure(1.2),
  'JPEG quality 70': (upload) => sharp(upload).jpeg({ quality: 70 }).toBuffer(),
};

/** Edits that must cause a rejection. */
export const DEGRADING_EDITS: Record<string, Edit> = {
  'Gaussian blur, sigma 3': (upload) => encodeUpload(sharp(upload).blur(3)),
  'motion blur, 15 px': (upload) => {
    const emptyRow = Array<number>(MOTION_LENGTH_PIXELS).fill(0);
    const kernel = [...emptyRow, ...emptyRow.map(() => 1), ...emptyRow];
    return encodeUpload(sharp(upload).convolve({ width: MOTION_LENGTH_PIXELS, height: 3, kernel }));
  },
  'exposure 25%': scaleExposure(0.25),
};

/** Edits that must lower clarity or evenness. */
export const BLEMISH_EDITS: Record<string, Edit> = {
  'red spots': paintSpots('#ffd1d6'),
  'brown spots': paintSpots('#ccbdad'),
};
