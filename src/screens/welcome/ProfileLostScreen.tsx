import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StatusMessage } from '@/components/StatusMessage';

export function ProfileLostScreen({ onContinue }: { onContinue(): void }): ReactElement {
  return (
    <Screen
      isCentered
      footer={<Button label="Rebuild my routines" variant="ink" onPress={onContinue} />}
    >
      <StatusMessage
        illustration="error"
        title="We couldn't read your skin profile"
        message="Your streak, level and history are safe. Tell us about your skin once more and your routines will be back."
      />
    </Screen>
  );
}
