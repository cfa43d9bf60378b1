import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import type { PartitionsStatus } from '@/hooks/combinePartitions';

interface HistoryPlaceholderProps {
  history: PartitionsStatus;
  height: number;
}

/** Replaces content whose records are still loading or could not be read. */
export function HistoryPlaceholder({ history, height }: HistoryPlaceholderProps): ReactElement {
  if (history.status !== 'failed') return <Skeleton height={height} />;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title="We couldn't read your history"
      message="It's still saved on this phone."
      action={{ label: 'Retry', onPress: history.retry }}
    />
  );
}
