import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';
import { describeSubscription } from '@/copy/billing';
import { useResumeLockedAction } from '@/hooks/useProAccess';
import { useNow } from '@/providers/NowProvider';
import { useSession } from '@/providers/session';

import { BENEFITS } from './features';

export function ProUnlockedPage({ isRestored }: { isRestored: boolean }): ReactElement {
  const resumeLockedAction = useResumeLockedAction();
  const entitlement = useStore(useSession().entitlements.lastKnown)?.entitlement;
  const { timeZone } = useNow();
  const subscription = entitlement ? describeSubscription(entitlement, timeZone) : '';
  return (
    <Screen
      isCentered
      header={<NavigationBar exit="close" />}
      footer={<Button label="Continue" onPress={resumeLockedAction} />}
    >
      <StatusMessage
        illustration="pro"
        title={isRestored ? 'Pro is restored.' : "You're on Pro."}
        message={`${subscription} Manage it any time in Settings.`.trim()}
      />
      <ListGroup>
        {[BENEFITS.treatment, BENEFITS.picks, BENEFITS.skinScan].map(({ icon, name }) => (
          <ListRow key={name} icon={icon} label={name} tone="success" />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function PurchasePendingPage(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      isCentered
      header={<NavigationBar exit="close" />}
      footer={<Button label="Keep using Basin" variant="ink" onPress={navigation.goBack} />}
    >
      <StatusMessage
        illustration="pending"
        title="Waiting for approval"
        message="The store hasn't confirmed your purchase yet. Pro unlocks by itself once it does, so there's no need to buy again."
      />
    </Screen>
  );
}
