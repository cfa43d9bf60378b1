import type { ReactElement } from 'react';

import { FEEL_LABELS } from '@domain/progress/checkIn';
import { formatCount } from '@domain/text/phrases';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useCheckInEditor } from '@/components/checkIn/useCheckInEditor';
import { StatusMessage } from '@/components/StatusMessage';
import { getFeelLabel } from '@/copy/checkIn';

import { ChartCard, type SeriesProps } from './ChartCard';
import type { ValueAxis } from './chartLayout';
import { BarMarks } from './ChartMarks';

const MAX_FEEL_SCORE = FEEL_LABELS.length;
const MIN_GOOD_FEEL_SCORE = 4;

const FEEL_AXIS: ValueAxis = {
  min: 0,
  max: MAX_FEEL_SCORE,
  ticks: [1, 3, 5].map((value) => ({ value, label: getFeelLabel(value) })),
  width: 42,
};

function EmptyFeelCard(): ReactElement {
  const { openSheet, sheet } = useCheckInEditor();
  return (
    <Card>
      <StatusMessage
        isCompact
        illustration="chart"
        title="Chart how your skin feels"
        message="Each daily check-in adds a bar here. It takes about ten seconds."
      >
        <Button label="Check in now" variant="tinted" isCompact onPress={openSheet} />
      </StatusMessage>
      {sheet}
    </Card>
  );
}

export function FeelChartCard(series: SeriesProps): ReactElement {
  const values = series.points.map(({ value }) => value);
  if (values.length === 0) return <EmptyFeelCard />;
  const average = values.reduce((total, value) => total + value, 0) / values.length;
  const goodCount = values.filter((value) => value >= MIN_GOOD_FEEL_SCORE).length;
  const isSingle = values.length === 1;
  return (
    <ChartCard
      {...series}
      title="Skin feel"
      figure={isSingle ? String(average) : average.toFixed(1)}
      figureSuffix={`of ${MAX_FEEL_SCORE}${isSingle ? '' : ' on average'}`}
      badge={<Badge label={getFeelLabel(average)} tone="accent" />}
      summary={
        isSingle
          ? 'One check-in in this period. A few more will show a pattern.'
          : `Good or great on ${goodCount} of ${formatCount(values.length, 'check-in')}.`
      }
      axis={FEEL_AXIS}
      Marks={BarMarks}
      formatValue={(value) => `${getFeelLabel(value)}, ${value} of ${MAX_FEEL_SCORE}`}
    />
  );
}
