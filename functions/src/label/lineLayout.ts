import { getCenterY, getLineWidth, type TextLine } from './textLine';

// These distances are multiples of a line's height.
const MAX_ROW_OFFSET = 0.45;
const MIN_OVERLAP = 1;
const MAX_LINE_SPACING = 2.2;
const MAX_HEIGHT_GROWTH = 1.8;

const HEIGHT_PER_LINE_SPACING = 1.1;

function getOverlapWidth(a: TextLine, b: TextLine): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** Returns how far `b` lies below `a`. Without an overlap, only the wider one is extrapolated. */
function getVerticalOffset(a: TextLine, b: TextLine): number {
  const middleX = (Math.max(a.left, b.left) + Math.min(a.right, b.right)) / 2;
  const narrowerLine = getLineWidth(a) < getLineWidth(b) ? a : b;
  const x = Math.min(Math.max(middleX, narrowerLine.left), narrowerLine.right);
  return getCenterY(b, x) - getCenterY(a, x);
}

export function isAbove(a: TextLine, b: TextLine): boolean {
  return getVerticalOffset(a, b) > 0;
}

function isSameRow(a: TextLine, b: TextLine): boolean {
  return Math.abs(getVerticalOffset(a, b)) < MAX_ROW_OFFSET * Math.max(a.height, b.height);
}

/** Returns those of `lines` that lie directly above or below `line`. */
export function findAdjacentLines(line: TextLine, lines: TextLine[]): TextLine[] {
  return lines.filter(
    (other) =>
      getOverlapWidth(line, other) > MIN_OVERLAP * line.height &&
      !isSameRow(line, other) &&
      Math.abs(getVerticalOffset(line, other)) < MAX_LINE_SPACING * line.height,
  );
}

/**
 * Grows each line to the spacing of its paragraph. The detector underrates the height of tall,
 * condensed type, which would lose the tops and bottoms of its letters.
 */
export function fitHeightsToSpacing(lines: TextLine[]): TextLine[] {
  return lines.map((line) => {
    const spacings = findAdjacentLines(line, lines)
      .filter((other) => getOverlapWidth(line, other) > getLineWidth(line) / 3)
      .map((other) => Math.abs(getVerticalOffset(line, other)));
    if (spacings.length === 0) return line;
    const height = HEIGHT_PER_LINE_SPACING * Math.min(...spacings);
    return {
      ...line,
      height: Math.min(Math.max(height, line.height), MAX_HEIGHT_GROWTH * line.height),
    };
  });
}

/** Sorts the lines of one column from top to bottom, and the parts of a row from left to right. */
export function sortInReadingOrder(lines: TextLine[]): TextLine[] {
  return [...lines].sort((a, b) => (isSameRow(a, b) ? a.left - b.left : getVerticalOffset(b, a)));
}

/** Sorts `blocks` of ordered lines from top to bottom, and side-by-side ones from left to right. */
export function sortBlocksInReadingOrder(blocks: TextLine[][]): TextLine[][] {
  const endsAbove = (a: TextLine[], b: TextLine[]): boolean => isAbove(a.at(-1)!, b[0]!);
  return [...blocks].sort((a, b) => {
    if (endsAbove(a, b)) return -1;
    return endsAbove(b, a) ? 1 : a[0]!.left - b[0]!.left;
  });
}
