import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { ApiError } from '@domain/contracts/common';
import { FREE_ENTITLEMENT } from '@domain/entitlement/entitlement';
import { RED_FLAGS } from '@domain/safety/redFlags';
import { addDays } from '@domain/time/localDate';

import { THREAD_PARTITION_ID } from '@/store/schemas/coachMessage';
import { SPACING, TAB_BAR_HEIGHT } from '@/theme';

import { handleCoachReply } from '../../dev/fakes/coachHandler';
import { START_DATE } from '../../dev/fakes/fakeClock';
import { throwStorageError } from '../../dev/fakes/fakeStorage';
import { createPendingPromise } from '../../dev/fakes/listeners';
import { seedCoachThread } from '../../dev/seed/seedCoachThread';
import { seedScanScore } from '../../dev/seed/seedHabits';
import {
  advanceTime,
  applyChange,
  createFakeServices,
  enterText,
  expectText,
  launchApp,
  press,
  readDatabase,
  restartApp,
  returnToForeground,
  seedUser,
} from '../support/app';

const QUESTION = 'How do I stop razor bumps?';
const ANSWER = /^Shave with the grain/;
const STORED_QUESTION = 'Do I need a toner?';
const URGENT_MESSAGE = 'My lips are swelling and it is hard to breathe';
const EMPTY_TITLE = 'Try asking';

async function openCoach({ storedCount = 0, setUp, ...user } = {}) {
  const services = createFakeServices();
  services.backend.handlers.coachReply = handleCoachReply;
  const database = await seedUser(services, { isPro: true, ...user });
  await seedCoachThread(services, database, Array(storedCount).fill(STORED_QUESTION));
  await setUp?.(services, database);
  await launchApp(services);
  await press('Coach', 'tab');
  return services;
}

async function sendQuestion(text = QUESTION) {
  await enterText('Your question', text);
  await press('Send');
}

async function deleteThread() {
  await press('Delete thread');
  await press('Delete');
}

function rejectRequests({ backend }, errorCode) {
  backend.handlers.coachReply = () => Promise.reject(new ApiError(errorCode));
}

/** Returns a function that answers the pending request. */
function deferReply({ backend }) {
  let resolveRequest;
  backend.handlers.coachReply = (request) =>
    new Promise((resolve) => (resolveRequest = () => resolve(handleCoachReply(request))));
  return () => applyChange(resolveRequest);
}

async function readThread(services) {
  return (await readDatabase(services)).coachMessages.load([THREAD_PARTITION_ID]);
}

function getDraft() {
  return screen.getByLabelText('Your question').props.value;
}

describe('a conversation', () => {
  it('survives a restart, under its day label', async () => {
    const services = await openCoach();
    await sendQuestion();
    services.clock.advanceDays(1);

    await restartApp(services);
    await press('Coach', 'tab');

    await expectText(ANSWER);
    await expectText('Yesterday');
  });

  it('shows the question and a typing indicator until the reply arrives', async () => {
    const sendReply = deferReply(await openCoach());
    await sendQuestion();
    expect(screen.getByLabelText(`You: ${QUESTION}`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Finding an answer')).toBeOnTheScreen();

    await sendReply();

    expect(screen.queryByLabelText('Finding an answer')).toBeNull();
  });

  it('announces the reply to a screen reader', async () => {
    await openCoach();

    await sendQuestion();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Coach: Shave with the grain/),
    );
  });

  it('sends a follow-up chip with the previous turns', async () => {
    const { backend } = await openCoach();
    await press(QUESTION);

    await press('How do I calm razor burn?');

    expect(backend.calls[1].payload).toMatchObject({
      message: 'How do I calm razor burn?',
      recentTurns: [{ text: QUESTION }, { role: 'coach', topicId: 'razor_bumps' }],
    });
  });

  it('sends one request for a double tap', async () => {
    const { backend } = await openCoach();
    const suggestion = await screen.findByRole('button', { name: QUESTION });

    fireEvent.press(suggestion);
    fireEvent.press(suggestion);
    await expectText(ANSWER);

    expect(backend.calls).toHaveLength(1);
  });

  it('keeps the last 200 messages', async () => {
    const services = await openCoach({ storedCount: 100 });

    await sendQuestion();

    const thread = await readThread(services);
    expect(thread).toHaveLength(200);
    expect(thread.at(-2).text).toBe(QUESTION);
  });

  it('shows earlier messages on request', async () => {
    await openCoach({ storedCount: 11 });
    expect(await screen.findAllByText(STORED_QUESTION)).toHaveLength(10);

    await press('Show earlier messages');

    await expectText('Saturday 13 March');
  });
});

describe('the request context', () => {
  it('holds the last two scans, oldest first, even when they are months old', async () => {
    const { backend } = await openCoach({
      async setUp(_services, database) {
        await seedScanScore(database, addDays(START_DATE, -500), 50);
        await seedScanScore(database, addDays(START_DATE, -300), 60);
        await seedScanScore(database, addDays(START_DATE, -100), 70);
      },
    });

    await sendQuestion();

    expect(backend.calls[0].payload.scans).toMatchObject([{ overall: 60 }, { overall: 70 }]);
  });

  it('holds two weeks of check-ins without their notes', async () => {
    const { backend } = await openCoach({ historyDays: 30 });

    await sendQuestion();

    const { checkIns } = backend.calls[0].payload;
    expect(checkIns[0].date >= addDays(START_DATE, -13)).toBe(true);
    expect(new Set(checkIns.flatMap(Object.keys))).toEqual(new Set(['date', 'feelScore', 'tags']));
  });
});

describe('the composer', () => {
  it('keeps text over 1,000 characters and names the excess', async () => {
    await openCoach();

    await enterText('Your question', 'a'.repeat(1005));

    await expectText(/5 over the limit/);
    await expectText('1,005 / 1,000');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(getDraft()).toHaveLength(1005);
  });

  it('sends 1,000 emoji, ignoring the whitespace around them', async () => {
    const { backend } = await openCoach();

    await sendQuestion(` ${'🙂'.repeat(1000)}\n`);

    expect(backend.calls[0].payload.message).toBe('🙂'.repeat(1000));
  });

  it('drops the clearance for the tab bar while the keyboard is open', async () => {
    await openCoach();
    const dock = await screen.findByTestId('coach-dock');
    expect(dock).toHaveStyle({ paddingBottom: TAB_BAR_HEIGHT + 2 * SPACING.sm });

    await applyChange(() =>
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 },
      }),
    );

    expect(dock).toHaveStyle({ paddingBottom: SPACING.sm });
  });
});

describe('a question without a reply', () => {
  it('can be retried after a server error', async () => {
    const services = await openCoach();
    rejectRequests(services, 'serverError');
    await sendQuestion();
    services.backend.handlers.coachReply = handleCoachReply;

    await press('Try again');

    await expectText(ANSWER);
    expect(await readThread(services)).toHaveLength(2);
    expect(getDraft()).toBe('');
  });

  it('returns to the draft after a timeout, before the text typed since', async () => {
    const { backend } = await openCoach();
    backend.handlers.coachReply = createPendingPromise;
    await sendQuestion();
    await enterText('Your question', 'On my neck.');

    await advanceTime(30_000);

    await expectText('That took too long');
    expect(getDraft()).toBe(`${QUESTION}\nOn my neck.`);
  });

  it('is kept and not queued while offline', async () => {
    const { backend, network } = await openCoach();
    await applyChange(() => network.setOnline(false));
    await sendQuestion();
    await expectText("You're offline");

    await applyChange(() => network.setOnline(true));

    expect(backend.calls).toEqual([]);
    expect(getDraft()).toBe(QUESTION);
  });

  it('shows the daily limit until midnight', async () => {
    const services = await openCoach();
    rejectRequests(services, 'quotaExceeded');
    await sendQuestion();
    await expectText("That's the limit for today");

    services.clock.setTime(addDays(START_DATE, 1), '00:01');
    await returnToForeground(services);

    expect(screen.queryByText("That's the limit for today")).toBeNull();
  });

  it('is not repeated when the server refuses a user who appears to have Pro', async () => {
    const services = await openCoach();
    rejectRequests(services, 'proRequired');

    await sendQuestion();

    await expectText('This is part of Basin Pro');
    expect(services.backend.calls).toHaveLength(1);
  });
});

describe('safety advice', () => {
  it.each([
    ['offline', ({ network }) => network.setOnline(false)],
    ['when the server fails', (services) => rejectRequests(services, 'serverError')],
    ['after Pro has ended', ({ billing }) => billing.setEntitlement(FREE_ENTITLEMENT)],
    [
      'when the Pro check fails',
      ({ billing, clock }) => {
        clock.advanceDays(4);
        billing.getEntitlement = () => Promise.reject(new Error('Store error.'));
      },
    ],
  ])('shows %s', async (_condition, setUp) => {
    await openCoach({ storedCount: 1, setUp });

    await sendQuestion(URGENT_MESSAGE);

    await expectText('Get urgent help');
    expect(
      screen.getByLabelText(`Coach: Get urgent help. ${RED_FLAGS.allergicEmergency.text}`),
    ).toBeOnTheScreen();
  });

  it('is not accompanied by the offer of Pro', async () => {
    await openCoach({ isPro: false, storedCount: 1 });
    await expectText('See plans');

    await sendQuestion('I want to hurt myself');

    await expectText('Talk to someone now');
    expect(screen.queryByText('See plans')).toBeNull();
  });

  it('shows over the daily limit', async () => {
    rejectRequests(await openCoach(), 'quotaExceeded');
    await sendQuestion();

    await sendQuestion('A mole on my cheek has changed shape');

    await expectText('Have this looked at');
    await expectText(/see a dermatologist/);
  });
});

describe('access', () => {
  it('takes a free user from the preview through the paywall to the chat', async () => {
    await openCoach({ isPro: false });
    expect(screen.queryByLabelText('Your question')).toBeNull();

    await press('Unlock the coach');
    await press('Start free trial');
    await press('Continue');

    await expectText(EMPTY_TITLE);
  });

  it('checks Pro on sending, and sends the question after a purchase', async () => {
    const { backend, billing } = await openCoach();
    await billing.setEntitlement(FREE_ENTITLEMENT);
    await sendQuestion();
    expect(backend.calls).toEqual([]);

    await press('Start free trial');
    await press('Continue');

    await expectText(ANSWER);
  });

  it('lets a user whose Pro has ended read and delete his thread', async () => {
    const services = await openCoach({ isPro: false, storedCount: 1 });
    await expectText(STORED_QUESTION);

    await deleteThread();

    expect(await readThread(services)).toEqual([]);
    await expectText('Unlock the coach');
  });
});

describe('storage', () => {
  it('ignores a reply that arrives after the thread was deleted', async () => {
    const services = await openCoach({ storedCount: 1 });
    const sendReply = deferReply(services);
    await sendQuestion();
    await deleteThread();

    await sendReply();

    await expectText(EMPTY_TITLE);
    expect(await readThread(services)).toEqual([]);
  });

  it('shows a reply that could not be written, and writes it with the next one', async () => {
    const services = await openCoach();
    services.storage.beforeWrite = throwStorageError;
    await sendQuestion();
    await expectText(/That didn't save/);
    await expectText(ANSWER);
    services.storage.beforeWrite = () => undefined;

    await sendQuestion(STORED_QUESTION);

    expect(await readThread(services)).toHaveLength(4);
  });

  it('offers a retry after a failed read', async () => {
    const { storage } = await openCoach({
      storedCount: 1,
      setUp: ({ storage }) =>
        (storage.beforeRead = (key) => key.includes('coachMessages') && throwStorageError()),
    });
    await expectText("We couldn't open the coach");
    storage.beforeRead = () => undefined;

    await press('Try again');

    await expectText(STORED_QUESTION);
  });
});
