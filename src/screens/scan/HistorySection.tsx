import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Section } from '@/components/Heading';
import { ListGroup } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import type { LatestRecords } from '@/hooks/useLatestRecords';

interface HistorySectionProps<Item> {
  title: string;
  records: LatestRecords<Item>;
  renderRow(item: Item): ReactElement;
  onShowMore(): void;
}

/** Renders nothing for an empty history. */
export function HistorySection<Item>({
  title,
  records: { items, status, hasMore, retry },
  renderRow,
  onShowMore,
}: HistorySectionProps<Item>): ReactElement | null {
  if (status === 'ready' && items.length === 0) return null;
  return (
    <Section title={title}>
      {items.length > 0 && <ListGroup>{items.map(renderRow)}</ListGroup>}
      {status === 'loading' && <Skeleton height={64} />}
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={`We couldn't load your ${title.toLowerCase()}.`}
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
      {hasMore && (
        <Button
          isCompact
          label="Show more"
          accessibilityLabel={`Show more ${title.toLowerCase()}`}
          variant="link"
          onPress={onShowMore}
        />
      )}
    </Section>
  );
}
