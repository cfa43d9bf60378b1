export interface Point {
  x: number;
  y: number;
}

/** A roughly horizontal, possibly curved line of text, in image pixels. */
export interface TextLine {
  left: number;
  right: number;
  /** The height of a band that holds the line's ascenders and descenders. */
  height: number;
  /** At least two points of the centre line, in ascending order of x. */
  centerPoints: Point[];
}

/** Interpolates the centre line of `line` at `x`, and extrapolates it beyond its ends. */
export function getCenterY({ centerPoints }: TextLine, x: number): number {
  let index = 1;
  while (index < centerPoints.length - 1 && centerPoints[index]!.x < x) index++;
  const start = centerPoints[index - 1]!;
  const end = centerPoints[index]!;
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

export function getLineWidth({ left, right }: TextLine): number {
  return right - left;
}

/** Returns the middle part of `line` that is at most `maxAspectRatio` times as wide as high. */
export function cropLine(line: TextLine, maxAspectRatio: number): TextLine {
  const margin = Math.max(0, getLineWidth(line) - maxAspectRatio * line.height) / 2;
  return { ...line, left: line.left + margin, right: line.right - margin };
}

/** Returns the position of `line` after its `width` x `height` image is rotated by 180 degrees. */
export function rotateLineHalfTurn(line: TextLine, width: number, height: number): TextLine {
  return {
    left: width - line.right,
    right: width - line.left,
    height: line.height,
    centerPoints: line.centerPoints.map(({ x, y }) => ({ x: width - x, y: height - y })).reverse(),
  };
}
