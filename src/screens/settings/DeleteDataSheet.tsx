import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccessStatus } from '@/hooks/useProAccess';
import { useSession } from '@/providers/session';

export function DeleteDataSheet({ onCancel }: { onCancel(): void }): ReactElement {
  const { deleteAllData } = useSession();
  const isSubscriber = useAccessStatus() !== 'free';
  const isOnline = useIsOnline();
  return (
    <ConfirmSheet
      title="Delete all data?"
      message="This removes your profile, routines, streak, check-ins, scans, photos and chat from this phone, and your account from our servers. It can't be undone."
      confirmLabel="Delete everything"
      isDestructive
      onConfirm={deleteAllData}
      onCancel={onCancel}
    >
      {isSubscriber && (
        <Notice
          tone="warning"
          icon="card"
          title="Billing continues"
          message="This doesn't cancel Pro. To stop paying, use Manage subscription first."
        />
      )}
      {!isOnline && (
        <Notice
          icon="cloud-offline"
          title="You're offline"
          message="This phone is wiped now. The rest follows when you're back online."
        />
      )}
    </ConfirmSheet>
  );
}
