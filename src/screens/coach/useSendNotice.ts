import { DAILY_MESSAGE_LIMIT } from '@domain/contracts/coachReply';

import type { NoticeProps } from '@/components/Notice';
import { API_ERROR_COPY } from '@/copy/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccessStatus, useProAccess } from '@/hooks/useProAccess';

import { canSendDraft } from './Composer';
import type { Conversation } from './useConversation';

/** Returns the notice that explains why a question was not sent or cannot be sent, if any. */
export function useSendNotice(conversation: Conversation): NoticeProps | null {
  const isOnline = useIsOnline();
  const accessStatus = useAccessStatus();
  const { runWithPro } = useProAccess();
  const { errorCode, draft, sendQuestion } = conversation;

  if (accessStatus === 'free') {
    return {
      tone: 'accent',
      icon: 'lock-closed',
      title: 'Your Pro has ended',
      message: 'New answers need Pro.',
      action: { label: 'See plans', onPress: () => void runWithPro('coach') },
    };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-offline',
      title: API_ERROR_COPY.offline.title,
      message: 'Send your question when you reconnect.',
    };
  }
  if (errorCode === 'quotaExceeded') {
    return {
      tone: 'warning',
      icon: 'time',
      title: API_ERROR_COPY.quotaExceeded.title,
      message: `You get ${DAILY_MESSAGE_LIMIT} more questions at midnight.`,
    };
  }
  if (errorCode === null || draft.trim() === '') return null;
  return {
    tone: 'danger',
    icon: 'alert-circle',
    title: errorCode === 'offline' ? 'The connection dropped' : API_ERROR_COPY[errorCode].title,
    message: 'Your question is kept below.',
    action: canSendDraft(conversation)
      ? { label: 'Try again', onPress: () => sendQuestion(draft) }
      : undefined,
  };
}
