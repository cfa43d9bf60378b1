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
  streak:
    'M24 15.5C28 18.5 30.5 22.5 30.5 26A6.5 6.5 0 0 1 17.5 26C17.5 24.2 18 22.6 19 21.4C19.4 23.4 20.4 24.4 21.8 24.4C24.4 23 25 19.5 24 15.5Z',
};
export const GLYPH_STROKE_WIDTH = 1.6;
