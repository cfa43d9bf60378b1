import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRestorePurchases } from '@/api/useRestorePurchases';
import { Badge } from '@/components/Badge';
import { Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { showToast } from '@/components/Toast';
import { BILLING_MESSAGES, describeSubscription } from '@/copy/billing';
import { useAccessStatus, useProAccess } from '@/hooks/useProAccess';
import { useNow } from '@/providers/NowProvider';
import { useServices } from '@/providers/services';
import { useSession } from '@/providers/session';

function StatusRow(): ReactElement {
  const status = useAccessStatus();
  const entitlement = useStore(useSession().entitlements.lastKnown)?.entitlement;
  const { timeZone } = useNow();
  const { runWithPro } = useProAccess();
  if (status === 'pro' && entitlement) {
    const badge = <Badge tone="success" label={entitlement.inTrial ? 'Trial' : 'Active'} />;
    return (
      <ListRow
        icon="sparkles-outline"
        label="Basin Pro"
        description={describeSubscription(entitlement, timeZone)}
        trailing={badge}
      />
    );
  }
  const text =
    status === 'unverified'
      ? { label: 'Basin Pro', description: "We couldn't confirm it lately. Tap to check." }
      : { label: "You're on the free plan", description: 'See what Pro adds.' };
  return <ListRow icon="sparkles-outline" {...text} onPress={() => void runWithPro('treatment')} />;
}

export function SubscriptionSection(): ReactElement {
  const { billing } = useServices();
  const restore = useRestorePurchases();

  function openSubscriptionSettings(): void {
    billing
      .openSubscriptionSettings()
      .catch(() => showToast(BILLING_MESSAGES.storeUnreachable, 'alert-circle'));
  }

  function restorePurchases(): void {
    if (restore.isPending) return;
    restore.mutate(undefined, {
      onSuccess: (outcome) => showToast(BILLING_MESSAGES[outcome], 'information-circle'),
    });
  }

  return (
    <Section title="Subscription">
      <ListGroup>
        <StatusRow />
        {useAccessStatus() !== 'free' && (
          <ListRow
            icon="card-outline"
            label="Manage subscription"
            onPress={openSubscriptionSettings}
          />
        )}
        <ListRow
          icon="refresh-outline"
          label={restore.isPending ? 'Restoring…' : 'Restore purchases'}
          onPress={restorePurchases}
        />
      </ListGroup>
    </Section>
  );
}
