import type { GrayImage } from './grayImage';

/**
 * Returns the dominant direction of the text lines in `mask`, in degrees clockwise from the
 * horizontal, between -90 and 90. It is perpendicular to the mean gradient at the lines' edges.
 */
export function getTextAngle({ pixels, width, height }: GrayImage): number {
  let doubleAngleSine = 0;
  let doubleAngleCosine = 0;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      // The Sobel operator, with the two diagonal differences shared between both directions.
      const fallingDifference = pixels[index + width + 1]! - pixels[index - width - 1]!;
      const risingDifference = pixels[index - width + 1]! - pixels[index + width - 1]!;
      const gradientX =
        2 * (pixels[index + 1]! - pixels[index - 1]!) + fallingDifference + risingDifference;
      const gradientY =
        2 * (pixels[index + width]! - pixels[index - width]!) +
        fallingDifference -
        risingDifference;
      doubleAngleSine -= 2 * gradientX * gradientY;
      doubleAngleCosine += gradientY ** 2 - gradientX ** 2;
    }
  }
  return (Math.atan2(doubleAngleSine, doubleAngleCosine) / 2) * (180 / Math.PI);
}
