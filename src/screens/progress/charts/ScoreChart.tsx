import { useState, type ComponentType, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import type { DateRange, ScorePoint } from '@domain/progress/scoreSeries';
import { addDays, countDaysBetween, type LocalDate } from '@domain/time/localDate';

import { Text } from '@/components/Text';
import { formatDate } from '@/copy/dates';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles, FONTS, RADIUS, SPACING, useTheme } from '@/theme';

import {
  CHART_HEIGHT,
  createChartLayout,
  findNearestPoint,
  PLOT_BOTTOM,
  PLOT_TOP,
  type ChartLayout,
  type ValueAxis,
} from './chartLayout';
import type { MarksProps } from './ChartMarks';

/** Used until the first layout event. */
const INITIAL_WIDTH = 308;
const TOOLTIP_HEIGHT = 24;

export interface ScoreChartProps {
  /** The summary that a screen reader speaks instead of the drawing. */
  accessibilityLabel: string;
  points: readonly ScorePoint[];
  range: DateRange;
  changeDates: readonly LocalDate[];
  axis: ValueAxis;
  Marks: ComponentType<MarksProps>;
  formatValue(value: number): string;
}

type AxesProps = Pick<ScoreChartProps, 'range' | 'axis'> & { layout: ChartLayout };

function Axes({ range, axis, layout }: AxesProps): ReactElement {
  const { colors } = useTheme();
  const { startDate, endDate } = range;
  const { left, right, getX, getY } = layout;
  const middleDate = addDays(startDate, Math.floor(countDaysBetween(startDate, endDate) / 2));
  const label = { fontFamily: FONTS.medium, fontSize: 11, fill: colors.textSecondary };
  const dateLabel = { ...label, y: CHART_HEIGHT - 3 };
  return (
    <>
      {axis.ticks.map(({ value, label: text }) => (
        <G key={value}>
          <Line x1={left} x2={right} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
          <SvgText {...label} x={0} y={getY(value) + 4}>
            {text}
          </SvgText>
        </G>
      ))}
      <Line x1={left} x2={right} y1={PLOT_BOTTOM} y2={PLOT_BOTTOM} stroke={colors.borderStrong} />
      <SvgText {...dateLabel} x={left}>
        {formatDate(startDate, 'short')}
      </SvgText>
      <SvgText {...dateLabel} x={getX(middleDate)} textAnchor="middle">
        {formatDate(middleDate, 'short')}
      </SvgText>
      <SvgText {...dateLabel} x={right} textAnchor="end">
        Today
      </SvgText>
    </>
  );
}

function ChangeMarker({ x }: { x: number }): ReactElement {
  const color = useTheme().colors.textSecondary;
  return (
    <>
      <Path d={`M${x} ${PLOT_TOP - 6}V${PLOT_BOTTOM}`} stroke={color} strokeDasharray={[2, 3]} />
      <Path d={`M${x} ${PLOT_BOTTOM + 2}l4.5 7h-9z`} fill={color} />
    </>
  );
}

/** Shows the value of the latest point, or of the one nearest to the last touch. */
export function ScoreChart({
  accessibilityLabel,
  points,
  Marks,
  formatValue,
  range,
  axis,
  changeDates,
}: ScoreChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const [touchedDate, setTouchedDate] = useState<LocalDate>();
  const layout = createChartLayout(width, range, axis);
  const selectedPoint = points.find(({ date }) => date === touchedDate) ?? points.at(-1);
  const selectedX = selectedPoint ? layout.getX(selectedPoint.date) : 0;
  const tooltipLeft = Math.max(0, Math.min(selectedX - tooltipWidth / 2, width - tooltipWidth));

  // It must return nothing: a true result of onResponderGrant would block scrolling on Android.
  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const point = findNearestPoint(points, layout, nativeEvent.locationX);
    if (point === selectedPoint) return;
    playHaptic('selection');
    setTouchedDate(point?.date);
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      onStartShouldSetResponder={() => points.length > 0}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      style={styles.chart}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Axes layout={layout} range={range} axis={axis} />
        {selectedPoint && (
          <>
            <Marks points={points} selectedPoint={selectedPoint} layout={layout} />
            <Path
              d={`M${selectedX} ${TOOLTIP_HEIGHT / 2}V${layout.getY(selectedPoint.value) - 3}`}
              stroke={colors.text}
            />
          </>
        )}
        {changeDates.map((date) => (
          <ChangeMarker key={date} x={layout.getX(date)} />
        ))}
      </Svg>
      {selectedPoint && (
        <View
          onLayout={({ nativeEvent }) => setTooltipWidth(nativeEvent.layout.width)}
          style={[styles.tooltip, { transform: [{ translateX: tooltipLeft }] }]}
        >
          <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1.3}>
            {`${formatDate(selectedPoint.date, 'short')} · ${formatValue(selectedPoint.value)}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // With box-only, the locationX of a touch is relative to the chart and never to a child.
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
  tooltip: {
    position: 'absolute',
    height: TOOLTIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm / 2,
    backgroundColor: colors.text,
  },
}));
