import { join } from 'node:path';
import sharp from 'sharp';

/** Rasterises selfie.svg to selfie.jpg. Run it with `npx tsx dev/samples/renderSelfie.ts`. */
async function renderSelfie(): Promise<void> {
  await sharp(join(__dirname, 'selfie.svg'))
    .jpeg({ quality: 92 })
    .toFile(join(__dirname, 'selfie.jpg'));
}

void renderSelfie();
