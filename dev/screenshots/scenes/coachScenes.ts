import { ApiError, type ApiErrorCode } from '@domain/contracts/common';

import { handleCoachReply, RAZOR_BURN_QUESTION } from '../../fakes/coachHandler';
import type { FakeServices } from '../../fakes/fakeServices';
import { throwStorageError } from '../../fakes/fakeStorage';
import { createPendingPromise } from '../../fakes/listeners';
import { seedCoachThread } from '../../seed/seedCoachThread';
import { seedSkinScans } from '../../seed/seedScans';
import type { Scene, SceneStep } from '../scene';

const OPEN_COACH: SceneStep = { press: 'Coach' };
const EARLIER_QUESTIONS = ['Which sunscreen suits me?', 'Why does my routine include adapalene?'];
const LONG_SENTENCE = 'My skin gets shiny by lunch and I am not sure which step is wrong. ';

interface ChatOptions {
  storedQuestions?: string[];
  isPro?: boolean;
  setUp?(services: FakeServices): unknown;
}

function createChatScene(
  name: string,
  steps: SceneStep[],
  { storedQuestions = [], isPro = true, setUp }: ChatOptions = {},
): Scene {
  return {
    name: `coach-${name}`,
    user: { isPro, historyDays: 12 },
    async setUp(services, database) {
      services.backend.handlers.coachReply = handleCoachReply;
      await seedSkinScans(services, database, 12);
      await seedCoachThread(services, database, storedQuestions);
      setUp?.(services);
    },
    steps: [OPEN_COACH, ...steps],
  };
}

function listSendSteps(text: string, expectedText: string): SceneStep[] {
  return [{ fill: 'Your question', text }, { press: 'Send' }, { waitFor: expectedText }];
}

function createFailureScene(name: string, errorCode: ApiErrorCode, expectedText: string): Scene {
  return createChatScene(name, listSendSteps('How do I stop razor bumps?', expectedText), {
    storedQuestions: EARLIER_QUESTIONS,
    setUp: ({ backend }) =>
      (backend.handlers.coachReply = () => Promise.reject(new ApiError(errorCode))),
  });
}

function createThreadReadScene(name: string, readThread: () => Promise<never>): Scene {
  return createChatScene(name, [], {
    storedQuestions: EARLIER_QUESTIONS,
    setUp: ({ storage }) =>
      (storage.beforeRead = (key) => (key.includes('coachMessages') ? readThread() : undefined)),
  });
}

export const coachScenes: Scene[] = [
  { name: 'coach-locked', steps: [OPEN_COACH] },
  createChatScene('empty', []),
  createChatScene('about', [{ press: 'How the coach works' }]),
  createChatScene('sending', listSendSteps(RAZOR_BURN_QUESTION, 'Written answers, not'), {
    setUp: ({ backend }) => (backend.handlers.coachReply = createPendingPromise),
  }),
  createChatScene('reply', listSendSteps(RAZOR_BURN_QUESTION, "From Basin's guide")),
  createChatScene(
    'long-thread',
    [{ press: 'What changed since' }, { waitFor: 'From your scans' }],
    {
      storedQuestions: Array.from({ length: 50 }, () => EARLIER_QUESTIONS).flat(),
    },
  ),
  createFailureScene('failed', 'serverError', 'Try again'),
  createFailureScene('daily-limit', 'quotaExceeded', 'at midnight'),
  createChatScene('offline', [{ fill: 'Your question', text: 'Do I need a toner?' }], {
    storedQuestions: EARLIER_QUESTIONS,
    setUp: ({ network }) => network.setOnline(false),
  }),
  createChatScene('too-long', [{ fill: 'Your question', text: LONG_SENTENCE.repeat(16) }]),
  createChatScene(
    'urgent-offline',
    listSendSteps('My lips are swelling and it is hard to breathe', 'Get urgent help'),
    { setUp: ({ network }) => network.setOnline(false) },
  ),
  createChatScene(
    'dermatologist',
    listSendSteps('A mole on my cheek has changed shape', 'Have this looked at'),
  ),
  createChatScene('crisis', listSendSteps('I want to hurt myself', 'Talk to someone now')),
  createChatScene('pro-ended', [], { storedQuestions: EARLIER_QUESTIONS, isPro: false }),
  createChatScene('delete', [{ press: 'Delete thread' }], { storedQuestions: EARLIER_QUESTIONS }),
  createThreadReadScene('loading', createPendingPromise),
  createThreadReadScene('read-failed', throwStorageError),
];
