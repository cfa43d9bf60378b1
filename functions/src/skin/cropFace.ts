import { getEyeSpan, type Landmarks } from './landmarks';
import { openRgbImage, readRgbImage, type RgbImage } from './photo';

/** Every crop has this eye span, so one pixel is about 0.45 mm of skin at any camera distance. */
export const CROP_EYE_SPAN_PIXELS = 200;
/** The mesh ends below the hairline, so the crop extends above it. */
const FOREHEAD_MARGIN_PIXELS = 30;

export interface FaceCrop {
  image: RgbImage;
  /** In the pixel coordinates of `image`. */
  landmarks: Landmarks;
}

/** Extracts the bounding box of `landmarks` from `photo` and scales it to the standard eye span. */
export async function cropFace(photo: RgbImage, landmarks: Landmarks): Promise<FaceCrop> {
  const scale = CROP_EYE_SPAN_PIXELS / getEyeSpan(landmarks);
  const xValues = landmarks.map(({ x }) => x);
  const yValues = landmarks.map(({ y }) => y);
  const left = Math.max(0, Math.floor(Math.min(...xValues)));
  const top = Math.max(0, Math.floor(Math.min(...yValues) - FOREHEAD_MARGIN_PIXELS / scale));
  const width = Math.min(photo.width, Math.ceil(Math.max(...xValues))) - left;
  const height = Math.min(photo.height, Math.ceil(Math.max(...yValues))) - top;
  const image = await readRgbImage(
    openRgbImage(photo)
      .extract({ left, top, width, height })
      .resize(Math.round(width * scale), Math.round(height * scale), { fit: 'fill' }),
  );
  return {
    image,
    landmarks: landmarks.map(({ x, y }) => ({ x: (x - left) * scale, y: (y - top) * scale })),
  };
}
