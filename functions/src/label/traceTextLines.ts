import type { GrayImage } from './grayImage';
import type { Point, TextLine } from './textLine';

/** A vertical run of text pixels in one column of the mask. */
interface Run extends Point {
  thickness: number;
}

/** The runs of one text line, from left to right. */
interface Trace {
  runs: Run[];
  /** The last column that continues the trace. It can lie beyond the last of `runs`. */
  lastX: number;
  /** A moving average over `runs`. */
  thickness: number;
}

// The detector marks only the core of a line. These lengths are multiples of the core's thickness.
const LINE_HEIGHT = 2.6;
const END_PADDING = 1.2;
const MAX_GAP = 3;
const CENTER_POINT_SPACING = 5;
const MIN_LINE_WIDTH = 2;
const MIN_ESTABLISHED_WIDTH = 3;
const MIN_BRIDGE_THICKNESS = 1.9;

// In pixels of the mask.
const MIN_THICKNESS = 2;
/** A thinner trace is the faint start of a line, which a thicker run continues. */
const MIN_ESTABLISHED_THICKNESS = 3;
const THICKNESS_WINDOW = 20;

function findRuns({ pixels, width, height }: GrayImage, x: number): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    const top = y;
    while (y < height && pixels[y * width + x]) y++;
    if (y > top) runs.push({ x: x + 0.5, y: (top + y) / 2, thickness: y - top });
  }
  return runs;
}

function touchesRun(trace: Trace, run: Run): boolean {
  const { y, thickness } = trace.runs.at(-1)!;
  return Math.abs(y - run.y) <= (thickness + run.thickness) / 2;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Appends `run` to the longest of `traces`, unless it bridges two text lines. */
function extendTraces(traces: Trace[], run: Run): void {
  const establishedTraces = traces.filter(
    ({ runs, thickness }) =>
      thickness >= MIN_ESTABLISHED_THICKNESS && runs.length > MIN_ESTABLISHED_WIDTH * thickness,
  );
  const longestTrace = traces.reduce((a, b) => (b.runs.length > a.runs.length ? b : a));
  const isBridge =
    establishedTraces.length > 0 && run.thickness > MIN_BRIDGE_THICKNESS * longestTrace.thickness;
  if (isBridge) {
    for (const trace of establishedTraces) trace.lastX = run.x;
    return;
  }
  longestTrace.runs.push(run);
  longestTrace.lastX = run.x;
  longestTrace.thickness +=
    (run.thickness - longestTrace.thickness) / Math.min(longestTrace.runs.length, THICKNESS_WINDOW);
}

function findTraces(mask: GrayImage): Trace[] {
  const traces: Trace[] = [];
  let openTraces: Trace[] = [];
  for (let x = 0; x < mask.width; x++) {
    openTraces = openTraces.filter(({ lastX, thickness }) => x - lastX <= MAX_GAP * thickness);
    for (const run of findRuns(mask, x)) {
      const touchingTraces = openTraces.filter(
        (trace) => trace.runs.at(-1)!.x < run.x && touchesRun(trace, run),
      );
      if (touchingTraces.length > 0) {
        extendTraces(touchingTraces, run);
      } else {
        const trace = { runs: [run], lastX: run.x, thickness: run.thickness };
        traces.push(trace);
        openTraces.push(trace);
      }
    }
  }
  return traces;
}

/** Averages `runs` in groups of about `groupSize`, which smooths out the shapes of letters. */
function fitCenterPoints(runs: Run[], groupSize: number): Point[] {
  const groupCount = Math.max(2, Math.round(runs.length / groupSize));
  return Array.from({ length: groupCount }, (_, index) => {
    const group = runs.slice(
      Math.round((index * runs.length) / groupCount),
      Math.round(((index + 1) * runs.length) / groupCount),
    );
    return { x: getMean(group.map(({ x }) => x)), y: getMean(group.map(({ y }) => y)) };
  });
}

/**
 * Follows each text line through `mask`, in which a non-zero pixel is text. Unlike connected
 * components, a trace crosses wide word gaps and stays apart from a line that it touches.
 * `scale` converts mask coordinates to image coordinates.
 */
export function traceTextLines(mask: GrayImage, scale: Point): TextLine[] {
  return findTraces(mask).flatMap(({ runs, lastX }) => {
    const thickness = getMean(runs.map((run) => run.thickness));
    if (thickness < MIN_THICKNESS || runs.length < MIN_LINE_WIDTH * thickness) return [];
    const centerPoints = fitCenterPoints(runs, CENTER_POINT_SPACING * thickness);
    return {
      left: (runs[0]!.x - END_PADDING * thickness) * scale.x,
      right: (lastX + END_PADDING * thickness) * scale.x,
      height: LINE_HEIGHT * thickness * scale.y,
      centerPoints: centerPoints.map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y })),
    };
  });
}
