import type { DateRange, ScorePoint } from '@domain/progress/scoreSeries';
import { countDaysBetween, listDates, type LocalDate } from '@domain/time/localDate';

export const CHART_HEIGHT = 168;
/** The space above the plot holds the tooltip, and the space below it the dates. */
export const PLOT_TOP = 36;
export const PLOT_BOTTOM = CHART_HEIGHT - 26;
const PLOT_RIGHT_INSET = 8;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: { value: number; label: string }[];
  /** The space for the tick labels. */
  width: number;
}

export interface ChartLayout {
  left: number;
  right: number;
  /** Every date of the range, each of which has a column. */
  dates: LocalDate[];
  dayWidth: number;
  /** Returns the centre of the column of `date`. */
  getX(date: LocalDate): number;
  getY(value: number): number;
}

export function createChartLayout(width: number, range: DateRange, axis: ValueAxis): ChartLayout {
  const left = axis.width;
  const right = width - PLOT_RIGHT_INSET;
  const dates = listDates(range.startDate, countDaysBetween(range.startDate, range.endDate) + 1);
  const dayWidth = (right - left) / dates.length;
  return {
    left,
    right,
    dates,
    dayWidth,
    getX: (date) => left + (countDaysBetween(range.startDate, date) + 0.5) * dayWidth,
    getY: (value) =>
      PLOT_BOTTOM - ((value - axis.min) / (axis.max - axis.min)) * (PLOT_BOTTOM - PLOT_TOP),
  };
}

export function findNearestPoint(
  points: readonly ScorePoint[],
  layout: ChartLayout,
  x: number,
): ScorePoint | undefined {
  const getDistance = (point: ScorePoint): number => Math.abs(layout.getX(point.date) - x);
  return [...points].sort((first, second) => getDistance(first) - getDistance(second))[0];
}

const SCORE_TICK_STEP = 20;
/** A narrower axis would make the noise between two scans look like a change. */
const MIN_SCORE_SPAN = 40;

/** Returns an axis within 0 to 100 that contains every one of `points`. */
export function createScoreAxis(points: readonly ScorePoint[]): ValueAxis {
  const values = points.length > 0 ? points.map(({ value }) => value) : [0, 100];
  const floor = Math.floor(Math.min(...values) / SCORE_TICK_STEP) * SCORE_TICK_STEP;
  const ceiling = Math.ceil(Math.max(...values) / SCORE_TICK_STEP) * SCORE_TICK_STEP;
  const min = Math.max(0, Math.min(floor, ceiling - MIN_SCORE_SPAN));
  const max = Math.max(ceiling, min + MIN_SCORE_SPAN);
  const ticks = [min, (min + max) / 2, max].map((value) => ({ value, label: String(value) }));
  return { min, max, ticks, width: 28 };
}
