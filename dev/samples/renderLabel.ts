import { join } from 'node:path';
import sharp from 'sharp';

/** Rasterises label.svg to label.jpg. Run it with `npx tsx dev/samples/renderLabel.ts`. */
async function renderLabel(): Promise<void> {
  await sharp(join(__dirname, 'label.svg'))
    .jpeg({ quality: 70 })
    .toFile(join(__dirname, 'label.jpg'));
}

void renderLabel();
