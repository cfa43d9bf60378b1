import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { CallableResponse } from '@domain/contracts/callables';
import type { ApiErrorCode } from '@domain/contracts/common';
import { findSafetyAdvice } from '@domain/safety/findSafetyAdvice';
import { getWallClock } from '@domain/time/zonedTime';

import { useCoachReply, type CoachContext } from '@/api/useCoachReply';
import { API_ERROR_COPY, getErrorCode } from '@/copy/errors';
import { useHaptics } from '@/hooks/useHaptics';
import { useProAccess } from '@/hooks/useProAccess';
import { useOfferPro, useRunWhenOnline } from '@/hooks/useOnlineActions';
import { useTapGuard } from '@/hooks/useTapGuard';
import { useNow } from '@/providers/NowProvider';
import { useServices } from '@/providers/services';
import { createQuestionMessage, createReplyMessage } from '@/store/coachThread';
import type { CoachMessage } from '@/store/schemas/coachMessage';

import type { Thread } from './useThread';

export interface Conversation {
  draft: string;
  setDraft(draft: string): void;
  /** The question that awaits its reply. It is stored only together with that reply. */
  pendingQuestion: CoachMessage | null;
  /** Why the last question got no reply. That question is back in `draft`. */
  errorCode: ApiErrorCode | null;
  isCheckingAccess: boolean;
  isBusy: boolean;
  sendQuestion(text: string): void;
  deleteThread(): void;
}

export function useConversation(context: CoachContext, thread: Thread): Conversation {
  const services = useServices();
  const now = useNow();
  const playHaptic = useHaptics();
  const { isChecking, runWithPro } = useProAccess();
  const offerPro = useOfferPro('coach');
  const runWhenOnline = useRunWhenOnline();
  const tapGuard = useTapGuard();
  const request = useCoachReply(context, thread.messages);
  const [draft, setDraft] = useState('');

  /** Keeps a draft that differs from `text`, as when the user taps a suggestion. */
  function createQuestionFromDraft(text: string): CoachMessage {
    setDraft((current) => (current.trim() === text ? '' : current));
    return createQuestionMessage(services, text);
  }

  function showReply(question: CoachMessage, reply: CallableResponse<'coachReply'>): void {
    request.reset();
    void thread.addMessages([question, createReplyMessage(services, reply)]);
    playHaptic('reply');
    AccessibilityInfo.announceForAccessibility(`Coach: ${reply.text}`);
    if (reply.escalationLevel !== 'none') Keyboard.dismiss();
  }

  function restoreDraft(text: string, errorCode: ApiErrorCode): void {
    setDraft((current) => (current.trim() === '' ? text : `${text}\n${current}`));
    AccessibilityInfo.announceForAccessibility(`Not sent. ${API_ERROR_COPY[errorCode].title}`);
    if (errorCode === 'proRequired') void offerPro(() => requestReply(text));
  }

  function requestReply(text: string): void {
    // `reset` and an unmount both drop these callbacks, so a late reply cannot restore a thread.
    request.mutate(createQuestionFromDraft(text), {
      onSuccess: (reply, question) => showReply(question, reply),
      onError: (error) => restoreDraft(text, getErrorCode(error)),
    });
  }

  /** The server would answer a red flag with the same advice, so it needs no request and no gate. */
  async function answerQuestion(text: string): Promise<void> {
    const advice = findSafetyAdvice(text);
    if (advice) return showReply(createQuestionFromDraft(text), { ...advice, suggestions: [] });
    await runWithPro('coach', () => void runWhenOnline(() => requestReply(text)));
  }

  function getCurrentErrorCode(): ApiErrorCode | null {
    if (!request.isError) return null;
    const errorCode = getErrorCode(request.error);
    // The server's quota day changes at local midnight, not at the routine date boundary.
    const askedAt = { ...now, epochMs: Date.parse(request.variables.createdAt) };
    const isQuotaReset = getWallClock(now).date > getWallClock(askedAt).date;
    return errorCode === 'quotaExceeded' && isQuotaReset ? null : errorCode;
  }

  return {
    draft,
    setDraft,
    pendingQuestion: request.isPending ? request.variables : null,
    errorCode: getCurrentErrorCode(),
    isCheckingAccess: isChecking,
    isBusy: tapGuard.isBusy || request.isPending,
    sendQuestion: (text) => void tapGuard.runGuarded(() => answerQuestion(text.trim())),
    deleteThread() {
      request.reset();
      void thread.deleteMessages();
    },
  };
}
