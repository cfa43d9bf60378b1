import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { useResumeLockedAction } from '@/hooks/useProAccess';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/providers/session';

/** Replaces the paywall when a subscriber's entitlement cannot be verified. */
export function SubscriptionCheckScreen({
  navigation,
  route,
}: ScreenProps<'SubscriptionCheck'>): ReactElement {
  const { entitlements } = useSession();
  const resumeLockedAction = useResumeLockedAction();
  const check = useMutation({ mutationFn: entitlements.verifyEntitlement });

  function checkAgain(): void {
    check.mutate(undefined, {
      onSuccess(status) {
        if (status === 'pro') resumeLockedAction();
        if (status === 'free') navigation.replace('Paywall', route.params);
      },
    });
  }

  return (
    <Screen
      isCentered
      header={<NavigationBar exit="close" />}
      footer={
        <Button
          label="Check again"
          variant="ink"
          isLoading={check.isPending}
          onPress={checkAgain}
        />
      }
    >
      <StatusMessage
        illustration="offline"
        title="We need to check your subscription"
        message="We haven't been able to confirm Pro lately. Go online for a moment and it will be back."
      >
        {check.data === 'unverified' && (
          <Notice tone="warning" message="We still can't reach the store. Check your connection." />
        )}
      </StatusMessage>
    </Screen>
  );
}
