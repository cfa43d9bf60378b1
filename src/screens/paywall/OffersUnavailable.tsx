import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { API_ERROR_COPY, type ErrorCopy } from '@/copy/errors';

export type UnavailableReason = 'loading' | 'offline' | 'failed' | 'noStore';

const MESSAGES: Record<Exclude<UnavailableReason, 'loading'>, ErrorCopy> = {
  offline: {
    ...API_ERROR_COPY.offline,
    message: 'Plans appear as soon as you reconnect. Your free routine works without a connection.',
  },
  failed: {
    illustration: 'error',
    title: "We couldn't load the plans",
    message: "The store didn't answer. Try again in a moment.",
  },
  noStore: {
    illustration: 'pending',
    title: "Pro isn't on sale yet",
    message:
      "This version of Basin can't take payments. Your core routine, streak and check-ins are free.",
  },
};

/** Replaces the plans while there are no offers. */
export function OffersUnavailable({ reason }: { reason: UnavailableReason }): ReactElement {
  if (reason === 'loading') {
    return (
      <Stack accessible role="progressbar" accessibilityLabel="Loading plans" gap="sm">
        <Skeleton height={76} />
        <Skeleton height={76} />
      </Stack>
    );
  }
  return (
    <Card variant="flat">
      <StatusMessage isCompact {...MESSAGES[reason]} />
    </Card>
  );
}
