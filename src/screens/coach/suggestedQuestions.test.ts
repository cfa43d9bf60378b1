import { ACTIVE_IDS, ACTIVES } from '@domain/routine/actives';
import { addDays } from '@domain/time/localDate';

import { createRequest } from '../../../evaluation/coach/createRequest';
import { createCoachReply } from '../../../functions/src/coach/createCoachReply';
import { listSuggestedQuestions } from './suggestedQuestions';

const PROFILE = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };
const CONTEXT = createRequest('Hello', PROFILE);
const SCORES = { overall: 70, hydration: 70, texture: 70, clarity: 70, evenness: 70, concerns: [] };

function listQuestions(overrides) {
  return listSuggestedQuestions({ ...CONTEXT, ...overrides }).map(({ text }) => text);
}

function createScans(...agesDays) {
  return agesDays.map((ageDays) => ({ ...SCORES, date: addDays(CONTEXT.today, -ageDays) }));
}

function createCheckIns(tag, ageDays = 0) {
  return [{ date: addDays(CONTEXT.today, -ageDays), feelScore: 2, tags: [tag] }];
}

function listReplies(overrides) {
  return Promise.all(
    listQuestions(overrides).map((message) =>
      createCoachReply({ ...CONTEXT, ...overrides, message }),
    ),
  );
}

async function listReplyTopics(overrides) {
  return (await listReplies(overrides)).map(({ topicId }) => topicId);
}

describe('selection', () => {
  it('draws on the concern and the evening treatment of a new user', () => {
    expect(listQuestions()).toEqual([
      'How do I clear my acne?',
      'Why does my routine include adapalene?',
      'How do I stop razor bumps?',
    ]);
  });

  it('prefers the tag of a recent check-in to the concern', () => {
    expect(listQuestions({ checkIns: createCheckIns('tight', 3) })[0]).toMatch(/tight/);
  });

  it('ignores an old check-in and an old scan', () => {
    const history = { checkIns: createCheckIns('tight', 4), scans: createScans(15) };

    expect(listQuestions(history)).toEqual(listQuestions());
  });
});

describe("the coach's replies", () => {
  it.each([
    ['acne', 'acne_treatment'],
    ['dryness', 'dryness'],
    ['oiliness', 'oiliness'],
    ['darkSpots', 'dark_spots'],
    ['redness', 'redness'],
    ['wrinkles', 'wrinkles'],
    ['texture', 'texture'],
    ['dullness', 'dullness'],
  ])('answer the question for the concern %s with the topic %s', async (concern, topicId) => {
    const profile = { ...PROFILE, concerns: [concern] };

    expect(await listReplyTopics({ profile })).toEqual([topicId, 'my_routine', 'razor_bumps']);
  });

  it.each([
    ['tight', 'dryness'],
    ['itchy', 'irritation'],
    ['breakout', 'acne_treatment'],
  ])('answer the question for the tag %s with the topic %s', async (tag, topicId) => {
    expect((await listReplyTopics({ checkIns: createCheckIns(tag) }))[0]).toBe(topicId);
  });

  it.each([[[1]], [[8, 1]]])('answer from scans that are %j days old', async (agesDays) => {
    expect((await listReplyTopics({ scans: createScans(...agesDays) }))[0]).toBe('my_scan');
  });

  it.each(ACTIVE_IDS)('explain %s from the routine', async (activeIngredientId) => {
    const PM = [{ stepType: 'treatment', activeIngredientId, daysPerWeek: 7 }];

    const replies = await listReplies({ routines: { AM: [], PM } });

    expect(replies[1].text).toContain(`You use ${ACTIVES[activeIngredientId].name}`);
  });

  it('answer the questions for a bearded user without concerns or treatments', async () => {
    const profile = { ...PROFILE, concerns: [], facialHair: 'beard' };

    expect(await listReplyTopics({ profile, routines: { AM: [], PM: [] } })).toEqual([
      'my_routine',
      'beard_care',
      'sunscreen_choice',
    ]);
  });
});
