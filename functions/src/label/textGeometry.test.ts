import { getTextAngle } from './getTextAngle';
import { sampleStrip, STRIP_HEIGHT } from './sampleStrip';
import { getCenterY } from './textLine';
import { traceTextLines } from './traceTextLines';

const SIDE_LENGTH = 200;

function createMask(isText) {
  const pixels = Uint8Array.from({ length: SIDE_LENGTH ** 2 }, (_, index) =>
    Number(isText((index % SIDE_LENGTH) + 0.5, Math.floor(index / SIDE_LENGTH) + 0.5)),
  );
  return { pixels, width: SIDE_LENGTH, height: SIDE_LENGTH };
}

function traceMask(isText) {
  return traceTextLines(createMask(isText), { x: 1, y: 1 });
}

function isNear(value, expectedValue) {
  return Math.abs(value - expectedValue) < 3;
}

function getCurveY(x) {
  return 50 + (x - 100) ** 2 / 600;
}

describe('traceTextLines', () => {
  test('follows a curved line', () => {
    const [line] = traceMask((x, y) => isNear(y, getCurveY(x)));
    for (const x of [20, 100, 180]) {
      expect(Math.abs(getCenterY(line, x) - getCurveY(x))).toBeLessThan(1);
    }
  });

  test('continues across a word gap', () => {
    expect(traceMask((x, y) => isNear(y, 50) && Math.abs(x - 100) > 6)).toHaveLength(1);
  });

  test('stops at the gap between two columns', () => {
    expect(traceMask((x, y) => isNear(y, 50) && Math.abs(x - 100) > 20)).toHaveLength(2);
  });

  test('keeps apart two lines that touch', () => {
    const isBridge = (x, y) => isNear(x, 100) && y > 50 && y < 62;
    const lines = traceMask((x, y) => isNear(y, 50) || isNear(y, 62) || isBridge(x, y));
    expect(lines.map((line) => getCenterY(line, 150))).toEqual([50, 62]);
  });

  test('follows a line from its faint start', () => {
    const [line] = traceMask((x, y) => Math.abs(y - 50.5) < (x < 20 ? 1 : 3));
    expect(line.centerPoints.at(-1).x).toBeGreaterThan(150);
  });

  test('ignores a speck', () => {
    expect(traceMask((x, y) => isNear(x, 50) && isNear(y, 50))).toEqual([]);
  });
});

test.each([0, 30, -45, 80])('getTextAngle finds lines that run at %i degrees', (degrees) => {
  const radians = (degrees * Math.PI) / 180;
  const mask = createMask((x, y) => (400 + y * Math.cos(radians) - x * Math.sin(radians)) % 20 < 6);
  expect(Math.abs(getTextAngle(mask) - degrees)).toBeLessThan(4);
});

test('sampleStrip puts a curved line along the middle row of the strip', () => {
  const image = createMask((x, y) => isNear(y, getCurveY(x)));
  const [line] = traceTextLines(image, { x: 1, y: 1 });
  const { pixels, width } = sampleStrip(image, { ...line, left: 10, right: 190 }, 1);
  const getRowValues = (row) => new Set(pixels.subarray(row * width, (row + 1) * width));
  expect([0, STRIP_HEIGHT / 2, STRIP_HEIGHT - 1].map(getRowValues)).toEqual([
    new Set([0]),
    new Set([1]),
    new Set([0]),
  ]);
});
