// The config plugins import this file, and they do not resolve path aliases.
import {
  createAngles,
  createCirclePath,
  createCrescentPath,
  createRaysPath,
  type Point,
} from '../components/artwork/paths';

/** The side of the square coordinate system of the paths below. */
export const GLYPH_SIZE = 48;
export const CENTER: Point = [GLYPH_SIZE / 2, GLYPH_SIZE / 2];

/** Each path is drawn with both a fill and a round stroke of GLYPH_STROKE_WIDTH. */
export const GLYPH_PATHS = {
  AM: createCirclePath(CENTER, 3.6) + createRaysPath(CENTER, 7, 8.6, createAngles(0, 45, 8)),
  PM: createCrescentPath(CENTER, 7),
  streak: 'M23 15.5C28 19 30.5 22.5 30.5 26A6.5 6.5 0 0 1 17.5 26C17.5 22 23 20.5 23 15.5Z',
};
export const GLYPH_STROKE_WIDTH = 1.6;
