import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { combinePartitions } from '@/hooks/combinePartitions';
import { useAccessStatus } from '@/hooks/useProAccess';

import { AboutSheet } from './AboutSheet';
import { Chat } from './Chat';
import { LockedPreview } from './LockedPreview';
import { useCoachContext } from './useCoachContext';
import { useConversation } from './useConversation';
import { useThread } from './useThread';

export function CoachScreen(): ReactElement {
  const accessStatus = useAccessStatus();
  const { context, ...contextRead } = useCoachContext();
  const thread = useThread();
  const conversation = useConversation(context, thread);
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const { status, retry } = combinePartitions(contextRead, thread);
  const { pendingQuestion, draft } = conversation;
  const messages = pendingQuestion ? [...thread.messages, pendingQuestion] : thread.messages;
  const isLocked = accessStatus === 'free' && messages.length === 0 && draft === '';

  function openAbout(): void {
    Keyboard.dismiss();
    setIsAboutOpen(true);
  }

  if (status === 'loading') {
    return (
      <Screen>
        <Skeleton height={52} width="55%" />
        <Skeleton height={140} />
        <Stack gap="md" align="flex-end">
          <Skeleton height={44} width="65%" />
          <Skeleton height={180} />
        </Stack>
      </Screen>
    );
  }
  if (status === 'failed') {
    return (
      <Screen isCentered>
        <StatusMessage
          illustration="error"
          title="We couldn't open the coach"
          message="This phone's storage didn't respond. Nothing has been lost."
        >
          <Button label="Try again" variant="ink" onPress={retry} />
        </StatusMessage>
      </Screen>
    );
  }
  return (
    <>
      {isLocked ? (
        <LockedPreview context={context} onOpenAbout={openAbout} />
      ) : (
        <Chat
          messages={messages}
          context={context}
          conversation={conversation}
          onOpenAbout={openAbout}
        />
      )}
      {isAboutOpen && <AboutSheet context={context} onClose={() => setIsAboutOpen(false)} />}
    </>
  );
}
