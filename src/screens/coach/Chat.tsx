import type { ReactElement } from 'react';

import type { CoachContext } from '@/api/useCoachReply';
import { Notice } from '@/components/Notice';
import { ScreenFrame } from '@/components/Screen';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { CoachMessage } from '@/store/schemas/coachMessage';

import { Composer } from './Composer';
import { Dock } from './Dock';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { listSuggestedQuestions } from './suggestedQuestions';
import { SuggestionChips } from './SuggestionChips';
import { ThreadHeader } from './ThreadHeader';
import type { Conversation } from './useConversation';
import { useSendNotice } from './useSendNotice';

interface ChatProps {
  /** Ends with the pending question, if there is one. */
  messages: readonly CoachMessage[];
  context: CoachContext;
  conversation: Conversation;
  onOpenAbout(): void;
}

/** Today's last reply brings its own follow-ups. On a later day, the user's data suggests them. */
function listChipQuestions(latest: CoachMessage | undefined, context: CoachContext): string[] {
  if (latest?.role !== 'coach') return [];
  return latest.date === context.today
    ? latest.suggestions
    : listSuggestedQuestions(context).map(({ text }) => text);
}

/** The composer stays available under every notice, because safety advice needs no server. */
export function Chat({ messages, context, conversation, onOpenAbout }: ChatProps): ReactElement {
  const { draft, isBusy, sendQuestion, deleteThread } = conversation;
  const latest = messages.at(-1);
  const sendNotice = useSendNotice(conversation);
  // No notice, such as the offer of Pro, is shown with safety advice until the user types again.
  const isAdviceInFocus =
    latest?.date === context.today && latest.escalationLevel !== 'none' && draft === '';
  const notice = isAdviceInFocus ? null : sendNotice;
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasSpaceForHeader = !useIsShortWindow() || !isKeyboardVisible;
  const chipQuestions = notice || draft !== '' ? [] : listChipQuestions(latest, context);
  return (
    <ScreenFrame>
      {messages.length === 0 ? (
        <EmptyThread context={context} onAsk={sendQuestion} onOpenAbout={onOpenAbout} />
      ) : (
        <>
          {hasSpaceForHeader && <ThreadHeader onOpenAbout={onOpenAbout} onDelete={deleteThread} />}
          <MessageList messages={messages} context={context} />
        </>
      )}
      <Dock>
        {notice && <Notice {...notice} />}
        {chipQuestions.length > 0 && (
          <SuggestionChips questions={chipQuestions} isDisabled={isBusy} onSelect={sendQuestion} />
        )}
        <Composer conversation={conversation} />
      </Dock>
    </ScreenFrame>
  );
}
