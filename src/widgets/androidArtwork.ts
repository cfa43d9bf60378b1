import type { WidgetRing } from '@domain/widgets/widgetContent';

import type { Colors } from '@/theme/colors';

import { CENTER, GLYPH_PATHS, GLYPH_SIZE, GLYPH_STROKE_WIDTH } from './glyphs';

const RING_RADIUS = 21.5;

function createGlyph(path: string, color: string): string {
  return `<path d="${path}" fill="${color}" stroke="${color}" stroke-width="${GLYPH_STROKE_WIDTH}"/>`;
}

function createSvg(viewBox: string, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
}

export function createRingSvg({ period, fraction }: WidgetRing, colors: Colors): string {
  const circle = `cx="${CENTER[0]}" cy="${CENTER[1]}" r="${RING_RADIUS}" fill="none" stroke-width="4.5"`;
  const circumference = 2 * Math.PI * RING_RADIUS;
  const arc = `<circle ${circle} stroke="${colors.accentText}" stroke-dasharray="${fraction * circumference} ${circumference}" transform="rotate(-90 ${CENTER.join(' ')})"/>`;
  return createSvg(`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`, [
    `<circle ${circle} stroke="${colors.track}"/>`,
    fraction > 0 ? arc : '',
    createGlyph(GLYPH_PATHS[period], fraction === 1 ? colors.accentText : colors.textSecondary),
  ]);
}

export function createFlameSvg(colors: Colors): string {
  return createSvg('14 14 20 20', [createGlyph(GLYPH_PATHS.streak, colors.accentText)]);
}
