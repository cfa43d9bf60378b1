import type { ReactElement } from 'react';

import { SCORE_NOISE } from '@domain/contracts/analyzeSkin';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatusMessage } from '@/components/StatusMessage';
import { formatDate } from '@/copy/dates';
import { useIsPro } from '@/hooks/useProAccess';
import { useStartSkinScan } from '@/hooks/useOnlineActions';

import { ChartCard, type SeriesProps } from './ChartCard';
import { createScoreAxis } from './chartLayout';
import { LineMarks } from './ChartMarks';

function EmptyScoreCard(): ReactElement {
  const isPro = useIsPro();
  const startSkinScan = useStartSkinScan();
  return (
    <Card>
      <StatusMessage
        isCompact
        illustration="skinScan"
        title="Chart your skin score"
        message="A selfie scan scores how your skin looks. One a week is enough to show a trend."
      >
        <Button
          label={isPro ? 'Take a skin scan' : 'Unlock skin scans'}
          icon={isPro ? undefined : 'lock-closed'}
          variant="tinted"
          isCompact
          onPress={startSkinScan}
        />
      </StatusMessage>
    </Card>
  );
}

function ChangeBadge({ change }: { change: number }): ReactElement {
  if (Math.abs(change) <= SCORE_NOISE.overall) return <Badge label="About the same" />;
  return change > 0 ? (
    <Badge label={`Up ${change}`} tone="success" icon="trending-up" />
  ) : (
    <Badge label={`Down ${-change}`} tone="warning" icon="trending-down" />
  );
}

export function SkinScoreCard(series: SeriesProps): ReactElement {
  const first = series.points[0];
  const latest = series.points.at(-1);
  if (!first || !latest) return <EmptyScoreCard />;
  const isSingle = first === latest;
  return (
    <ChartCard
      {...series}
      title="Skin score"
      figure={String(latest.value)}
      figureSuffix="of 100 at your last scan"
      badge={!isSingle && <ChangeBadge change={latest.value - first.value} />}
      summary={
        isSingle
          ? 'One scan in this period. Scan weekly, in the same light, to see a trend.'
          : `From ${first.value} on ${formatDate(first.date, 'medium')} to ${latest.value} on ${formatDate(latest.date, 'medium')}.`
      }
      axis={createScoreAxis(series.points)}
      Marks={LineMarks}
      formatValue={(value) => `${value} of 100`}
    />
  );
}
