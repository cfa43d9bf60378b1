import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { ScorePoint } from '@domain/progress/scoreSeries';
import { countDaysBetween } from '@domain/time/localDate';

import { useTheme } from '@/theme';

import { PLOT_BOTTOM, PLOT_TOP, type ChartLayout } from './chartLayout';

export interface MarksProps {
  points: readonly ScorePoint[];
  selectedPoint: ScorePoint;
  layout: ChartLayout;
}

const BAR_WIDTH_SHARE = 0.66;

/** One bar per day. A day without data is an empty track. */
export function BarMarks({ points, selectedPoint, layout }: MarksProps): ReactElement {
  const { colors } = useTheme();
  const width = layout.dayWidth * BAR_WIDTH_SHARE;
  const trackPath = layout.dates
    .map((date) => `M${layout.getX(date)} ${PLOT_TOP + width / 2}V${PLOT_BOTTOM - width / 2}`)
    .join('');
  return (
    <>
      <Path d={trackPath} stroke={colors.inset} strokeWidth={width} strokeLinecap="round" />
      {points.map((point) => (
        <Rect
          key={point.date}
          x={layout.getX(point.date) - width / 2}
          y={layout.getY(point.value)}
          width={width}
          height={PLOT_BOTTOM - layout.getY(point.value)}
          rx={width / 2}
          fill={colors.accent}
          opacity={point === selectedPoint ? 1 : 0.8}
        />
      ))}
    </>
  );
}

/** One dot per day. The line is solid between consecutive days, and dotted across a gap. */
export function LineMarks({ points, selectedPoint, layout }: MarksProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = `area${useId().replace(/\W/g, '')}`;
  const positions = points.map(({ date, value }) => `${layout.getX(date)} ${layout.getY(value)}`);
  const startX = layout.getX((points[0] ?? selectedPoint).date);
  const solidPath = points
    .map(({ date }, index) => {
      const previous = points[index - 1];
      const isConsecutive = previous && countDaysBetween(previous.date, date) === 1;
      return `${isConsecutive ? 'L' : 'M'}${positions[index]}`;
    })
    .join('');
  const fullPath = `M${positions.join('L')}`;
  const line = { fill: 'none', stroke: colors.accent, strokeWidth: 2 };
  const selectedCenter = {
    cx: layout.getX(selectedPoint.date),
    cy: layout.getY(selectedPoint.value),
  };
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${fullPath}V${PLOT_BOTTOM}H${startX}Z`} fill={`url(#${gradientId})`} />
      <Path d={fullPath} {...line} strokeLinecap="round" strokeDasharray={[0.1, 4.5]} />
      {points.length === 1 && (
        <Path
          d={`M${layout.left} ${selectedCenter.cy}H${layout.right}`}
          stroke={colors.accent}
          strokeDasharray={[4, 4]}
          opacity={0.5}
        />
      )}
      <Path d={solidPath} {...line} strokeLinejoin="round" />
      {points.map(({ date, value }) => (
        <Circle
          key={date}
          cx={layout.getX(date)}
          cy={layout.getY(value)}
          r={points.length > 30 ? 1.2 : 3.2}
          fill={colors.accent}
        />
      ))}
      <Circle {...selectedCenter} r={9} fill={colors.accent} opacity={0.2} />
      <Circle {...selectedCenter} r={5} fill={colors.accent} stroke={colors.card} strokeWidth={2} />
    </>
  );
}
