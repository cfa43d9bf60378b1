import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ProBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { StatusMessage } from '@/components/StatusMessage';
import { useLatestRecords } from '@/hooks/useLatestRecords';
import { useIsPro, useProAccess } from '@/hooks/useProAccess';
import { useStartSkinScan } from '@/hooks/useOnlineActions';
import { useDatabase } from '@/providers/session';
import { hasProgressPhoto } from '@/store/schemas/skinScan';

import { PhotoStrip } from './PhotoStrip';

const PAGE_SIZE = 12;

function EmptyTimeline({ isPro }: { isPro: boolean }): ReactElement {
  const startSkinScan = useStartSkinScan();
  const { runWithPro } = useProAccess();
  return (
    <Card variant="flat">
      <StatusMessage
        isCompact
        illustration="photos"
        title="See the change for yourself"
        message="Save the photo from a skin scan, then set any two side by side."
      >
        <Button
          isCompact
          variant="tinted"
          label={isPro ? 'Take your first photo' : 'Unlock progress photos'}
          onPress={isPro ? startSkinScan : () => void runWithPro('photos')}
        />
      </StatusMessage>
    </Card>
  );
}

/** Saved photos stay viewable after Pro has ended. */
export function PhotoTimeline(): ReactElement {
  const { skinScans, photoScanIds } = useDatabase();
  const photoMonths = useStore(photoScanIds.state).partitionIds;
  const isPro = useIsPro();
  const [count, setCount] = useState(PAGE_SIZE);
  const { items, status, hasMore, retry } = useLatestRecords(
    skinScans,
    hasProgressPhoto,
    count,
    (month) => photoMonths.includes(month),
  );
  const isEmpty = items.length === 0;
  return (
    <Section title="Progress photos" trailing={isEmpty && !isPro && <ProBadge />}>
      {!isEmpty && (
        <PhotoStrip scans={items} onEndReached={() => hasMore && setCount(count + PAGE_SIZE)} />
      )}
      {isEmpty && status === 'loading' && <Skeleton height={200} />}
      {isEmpty && status === 'ready' && <EmptyTimeline isPro={isPro} />}
      {status === 'failed' && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message="We couldn't load all of your photos."
          action={{ label: 'Try again', onPress: retry }}
        />
      )}
    </Section>
  );
}
