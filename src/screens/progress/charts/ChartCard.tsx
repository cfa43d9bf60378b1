import type { ReactElement, ReactNode } from 'react';

import { formatList } from '@domain/text/phrases';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/copy/dates';

import { ScoreChart, type ScoreChartProps } from './ScoreChart';

export type SeriesProps = Pick<ScoreChartProps, 'points' | 'range' | 'changeDates'>;

interface ChartCardProps extends Omit<ScoreChartProps, 'accessibilityLabel'> {
  title: string;
  /** The large figure, and the words after it. */
  figure: string;
  figureSuffix: string;
  badge?: ReactNode;
  summary: string;
}

export function ChartCard({
  title,
  figure,
  figureSuffix,
  badge,
  summary,
  ...chartProps
}: ChartCardProps): ReactElement {
  const { points, range, changeDates, formatValue } = chartProps;
  const latestPoint = points.at(-1);
  const accessibilityLabel = [
    `${title} chart, ${formatDate(range.startDate, 'medium')} to today.`,
    latestPoint &&
      `Latest: ${formatValue(latestPoint.value)} on ${formatDate(latestPoint.date, 'medium')}.`,
    summary,
    changeDates.length > 0 &&
      `Routine changed on ${formatList(changeDates.map((date) => formatDate(date, 'medium')))}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Card>
      <Stack gap="xs">
        <Row gap="sm" justify="space-between" isWrapping>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {badge}
        </Row>
        <Row accessible gap="sm" align="baseline" isWrapping>
          <Text variant="title">{figure}</Text>
          <Text variant="small" color="textSecondary">
            {figureSuffix}
          </Text>
        </Row>
      </Stack>
      <ScoreChart accessibilityLabel={accessibilityLabel} {...chartProps} />
      {changeDates.length > 0 && (
        <Row aria-hidden gap="xs">
          <Icon name="triangle" size={10} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            Routine changed
          </Text>
        </Row>
      )}
      <Text variant="small" color="textSecondary">
        {summary}
      </Text>
    </Card>
  );
}
