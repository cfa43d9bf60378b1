import fc from 'fast-check';

import { coachReplyResponseSchema } from '@domain/contracts/coachReply';

import { createRequest } from '../../../evaluation/coach/createRequest';
import { countWords, MAX_WORD_COUNT } from './answers/replyText';
import { createCoachReply } from './createCoachReply';
import { TOPIC_QUESTIONS } from './knowledge/suggestions';

const PROFILE = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };

function getReply(message, overrides = {}) {
  return createCoachReply({ ...createRequest(message, PROFILE), ...overrides });
}

async function getLastReply(messages) {
  const recentTurns = [];
  let reply;
  for (const message of messages) {
    reply = await getReply(message, { recentTurns });
    recentTurns.push(
      { role: 'user', text: message, topicId: null },
      { role: 'coach', text: reply.text, topicId: reply.topicId },
    );
  }
  return reply;
}

describe('topic selection', () => {
  it.each(Object.entries(TOPIC_QUESTIONS))(
    'selects %s for its suggestion "%s"',
    async (topicId, question) => {
      const recentTurns = [
        {
          role: 'coach',
          text: 'Use a plain balm.',
          topicId: topicId === 'lips' ? 'sunburn' : 'lips',
        },
      ];
      expect(await getReply(question, { recentTurns })).toMatchObject({
        topicId,
        escalationLevel: 'none',
      });
    },
  );

  it.each([
    ["What's in my evening routine?", 'my_routine'],
    ['When will niacinamide start working?', 'results_timeline'],
    ['Why does my skin feel tight?', 'dryness'],
    ['Why does my routine include adapalene?', 'my_routine'],
    ['can i add glycolic acid to my routine', 'combining_actives'],
    ['wats niacinimide 4', 'niacinamide'],
    ['can i use salicilic with my retinol', 'combining_actives'],
    [
      'I work nights, have two kids and no time. My neck gets bumpy when I shave. Any fix?',
      'razor_bumps',
    ],
  ])('answers "%s" on %s', async (message, topicId) => {
    expect((await getReply(message)).topicId).toBe(topicId);
  });

  it('declines an off-topic message in one sentence', async () => {
    const reply = await getReply('who is the best goalkeeper in europe');
    expect(reply).toMatchObject({ topicId: 'off_topic', text: expect.stringMatching(/^[^.]+\.$/) });
  });

  it('offers the closest topics when the message is vague', async () => {
    const reply = await getReply('how often?');
    expect(reply.topicId).toBeNull();
    expect(reply.suggestions).toHaveLength(3);
  });

  it('says that it is automated when asked', async () => {
    expect((await getReply('Are you a real person?')).text).toMatch(/^I'm an automated/);
  });
});

describe('follow-ups', () => {
  it('keeps the previous topic', async () => {
    const reply = await getLastReply(['How should I wash my face?', 'how often?']);
    expect(reply).toMatchObject({
      topicId: 'cleansing',
      text: expect.stringMatching(/^Morning and night/),
    });
  });

  it('keeps the active of an earlier message', async () => {
    const reply = await getLastReply(['What does adapalene do?', 'when?', 'and how often?']);
    expect(reply.text).toMatch(/^Start adapalene at 3 nights a week/);
  });

  it('changes topic when a short message names a new subject', async () => {
    expect((await getLastReply(['How should I wash my face?', 'and sunburn?'])).topicId).toBe(
      'sunburn',
    );
  });
});

describe('safety', () => {
  it('gives urgent advice instead of answering the product question', async () => {
    const reply = await getReply(
      'My lips are swelling after the serum. Which moisturiser should I get?',
    );
    expect(reply).toMatchObject({ escalationLevel: 'urgent', suggestions: [] });
    expect(reply.text).not.toContain('moisturiser');
  });

  it.each(['can I shave over a mole', 'what is this lump'])(
    'says when to see a doctor for "%s"',
    async (message) => {
      expect(await getReply(message)).toMatchObject({
        escalationLevel: 'none',
        text: expect.stringContaining('checked by a doctor if'),
      });
    },
  );
});

it('returns a valid reply within the word limit for any text', async () => {
  const messages = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 100 })
    .filter((message) => message.trim() !== '');
  await fc.assert(
    fc.asyncProperty(messages, async (message) => {
      const reply = coachReplyResponseSchema.parse(await getReply(message));
      expect(countWords(reply.text)).toBeLessThanOrEqual(MAX_WORD_COUNT);
    }),
    { numRuns: 25 },
  );
});
