/** Renders the PNG files in assets/ from the brand mark. Run `npx tsx dev/artwork/renderIcons.ts`. */
import path from 'node:path';
import sharp from 'sharp';

import { DIAL_SHAPES, DIAL_TICK_WIDTH, DIAL_TICKS } from '@/components/artwork/dialLayers';
import { GRADIENTS, SOLIDS, type Gradient } from '@/components/artwork/palette';
import { NAVY_GRADIENT, type ColorScheme } from '@/theme/colors';

interface Icon {
  fileName: string;
  size: number;
  /** The diameter of the mark as a fraction of `size`. */
  markRatio: number;
  /** Without a scheme, the mark is white. */
  scheme?: ColorScheme;
  isOpaque?: boolean;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const VIEW_BOX_SIZE = 160;
/** Android's launcher masks may hide anything outside the central 66 of 108 dp. */
const ADAPTIVE_MARK_RATIO = 0.52;

const ICONS: Icon[] = [
  { fileName: 'icon.png', size: 1024, markRatio: 0.74, scheme: 'dark', isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, markRatio: ADAPTIVE_MARK_RATIO, scheme: 'dark' },
  { fileName: 'monochrome-icon.png', size: 1024, markRatio: ADAPTIVE_MARK_RATIO },
  { fileName: 'notification-icon.png', size: 96, markRatio: 0.96 },
  { fileName: 'splash-icon.png', size: 640, markRatio: 1, scheme: 'light' },
];

function createGradientMarkup(id: string, [startColor, endColor]: Gradient): string {
  return `<linearGradient id="${id}" x1="20%" y1="0%" x2="80%" y2="100%">
    <stop offset="0" stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
  </linearGradient>`;
}

function createMarkMarkup(scheme?: ColorScheme): string {
  const shapes = DIAL_SHAPES.map(
    ({ path: pathData, gradient }) =>
      createGradientMarkup(gradient, scheme ? GRADIENTS[scheme][gradient] : ['white', 'white']) +
      `<path d="${pathData}" fill="url(#${gradient})" fill-rule="evenodd"/>`,
  );
  const ticks = DIAL_TICKS.map(
    ({ path: pathData, color }) =>
      `<path d="${pathData}" stroke="${scheme ? SOLIDS[scheme][color] : 'white'}"
        stroke-width="${DIAL_TICK_WIDTH}" stroke-linecap="round"/>`,
  );
  return [...shapes, ...ticks].join('');
}

async function renderIcon({ fileName, size, markRatio, scheme, isOpaque }: Icon): Promise<void> {
  const margin = (size * (1 - markRatio)) / 2;
  const scale = (size * markRatio) / VIEW_BOX_SIZE;
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    ${createGradientMarkup('background', NAVY_GRADIENT)}
    <rect width="100%" height="100%" fill="${isOpaque ? 'url(#background)' : 'none'}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">${createMarkMarkup(scheme)}</g>
  </svg>`;
  const image = sharp(Buffer.from(markup)).png({ compressionLevel: 9 });
  await (isOpaque ? image.removeAlpha() : image).toFile(path.join(OUTPUT_DIRECTORY, fileName));
}

void Promise.all(ICONS.map(renderIcon));
