import { CONCERNS, SKIN_TYPES } from '@domain/profile/profile';
import { ACTIVE_IDS, ACTIVES } from '@domain/routine/actives';
import { findConflictReason } from '@domain/routine/conflicts';
import { findCheckAdvice } from '@domain/safety/findCheckAdvice';

import { createRequest } from '../../../../evaluation/coach/createRequest';
import { listMentionedActives } from '../classifier/activeMentions';
import { normalizeQuestion } from '../classifier/normalizeQuestion';
import { findQuestionType } from '../classifier/questionType';
import { listExampleMessages } from '../examples/examples';
import { GENERAL_TOPIC_IDS, QUESTION_TYPES, USER_DATA_TOPIC_IDS } from '../knowledge/topic';
import { composeAnswer } from './composeAnswer';
import { countWords, MAX_WORD_COUNT, splitSentences } from './replyText';

const PROFILE = { skinType: 'oily', monkTone: 6, concerns: ['acne'], budget: 'low' };
const SCAN = {
  date: '2026-01-01',
  overall: 72,
  hydration: 55,
  texture: 80,
  clarity: 70,
  evenness: 83,
  concerns: [{ type: 'acne', severity: 1, regions: [] }],
};

function parseQuestion(message) {
  const text = normalizeQuestion(message);
  return { text, type: findQuestionType(text), activeIds: listMentionedActives(text) };
}

function getAnswer(topicId, message, overrides = {}) {
  return composeAnswer(
    { ...createRequest(message, PROFILE), ...overrides },
    topicId,
    parseQuestion(message),
    '',
  );
}

/** Lists the answers on every topic to each example message and each question type. */
function listAllAnswers(profile, checkAdvice = '') {
  const request = { ...createRequest('hello', profile), scans: [SCAN, SCAN] };
  return [...GENERAL_TOPIC_IDS, ...USER_DATA_TOPIC_IDS].flatMap((topicId) =>
    [
      ...listExampleMessages(topicId).map(parseQuestion),
      ...QUESTION_TYPES.map((type) => ({ text: '', type, activeIds: [] })),
      { text: '', type: null, activeIds: [...ACTIVE_IDS] },
    ].map((question) => composeAnswer(request, topicId, question, checkAdvice)),
  );
}

describe('every answer', () => {
  it.each(SKIN_TYPES)('is within the word limit for %s skin', (skinType) => {
    const answers = [
      ...listAllAnswers({ ...PROFILE, skinType, concerns: [...CONCERNS], budget: 'high' }),
      ...listAllAnswers({ ...PROFILE, skinType, facialHair: 'stubble' }, findCheckAdvice('a rash')),
    ];
    expect(
      answers.filter((answer) => answer === '' || countWords(answer) > MAX_WORD_COUNT),
    ).toEqual([]);
  });

  it.each([{ skinType: 'sensitive' }, { concerns: ['redness', 'acne'] }])(
    'names a strong active only with a caution for %j',
    (overrides) => {
      const sentences = new Set(
        listAllAnswers({ ...PROFILE, ...overrides }).flatMap(splitSentences),
      );
      const conflictReasons = ACTIVE_IDS.flatMap((firstId) =>
        ACTIVE_IDS.map((secondId) => findConflictReason(firstId, secondId)),
      );
      const recommendations = [...sentences]
        .filter((sentence) => !conflictReasons.includes(sentence))
        .filter((sentence) =>
          /retino[li]|adapalene|benzoyl|salicylic|glycolic|lactic|vitamin C/i.test(sentence),
        )
        .filter(
          (sentence) =>
            !/avoid|skip|better off without|don't put|isn't in your routine|doctor has advised/i.test(
              sentence,
            ),
        );
      expect(recommendations).toEqual([]);
    },
  );

  it.each(GENERAL_TOPIC_IDS)('opens differently for each question type on %s', (topicId) => {
    const request = createRequest('hello', PROFILE);
    const openings = QUESTION_TYPES.map(
      (type) =>
        splitSentences(composeAnswer(request, topicId, { text: '', type, activeIds: [] }, ''))[0],
    );
    expect(new Set(openings).size).toBe(QUESTION_TYPES.length);
  });
});

describe('ingredient answers', () => {
  it("agrees with the routine generator's conflict table for every pair", () => {
    for (const firstId of ACTIVE_IDS) {
      for (const secondId of ACTIVE_IDS.filter((activeId) => activeId !== firstId)) {
        const answer = getAnswer(
          'combining_actives',
          `Can I use ${ACTIVES[firstId].name} with ${ACTIVES[secondId].name}?`,
        );
        expect(answer).toContain(findConflictReason(firstId, secondId) ?? 'fine to use together');
      }
    }
  });

  it("checks a single named active against the user's routine", () => {
    expect(getAnswer('combining_actives', 'can i add glycolic acid')).toMatch(
      /^No, don't put glycolic acid and adapalene/,
    );
  });

  it("omits the topic's default active when the question does not name it", () => {
    expect(getAnswer('hydrating_ingredients', 'what do ceramides do')).not.toContain(
      'in your routine',
    );
  });

  it('takes the time to results from the table of actives', () => {
    expect(getAnswer('results_timeline', 'When will adapalene work?')).toMatch(
      /^Expect a change from adapalene after 8 to 12 weeks/,
    );
  });
});

describe('answers from user data', () => {
  it('lists only the period that was asked for', () => {
    const answer = getAnswer('my_routine', "What's in my evening routine?");
    expect(answer).toContain('cleanser, adapalene (3 nights a week) and moisturiser');
    expect(answer).not.toContain('sunscreen');
  });

  it('corrects a false premise', () => {
    expect(getAnswer('my_routine', 'Why is retinol in my routine?')).toMatch(
      /^Retinol isn't in your routine\./,
    );
  });

  it('uses a plural verb for peptides', () => {
    expect(getAnswer('my_routine', 'Why are peptides in my routine?')).toMatch(/^Peptides aren't/);
  });

  it('says when there is no scan', () => {
    expect(getAnswer('my_scan', 'what was my score')).toMatch(/^You haven't done a skin scan yet/);
  });

  it('opens with the score that was asked for', () => {
    expect(getAnswer('my_scan', 'how was my texture', { scans: [SCAN] })).toMatch(
      /^Your texture score was 80/,
    );
  });

  it.each([
    [60, 'up 12 points'],
    [80, 'down 8 points'],
    [69, 'about the same'],
  ])('compares a previous overall score of %i with 72 as "%s"', (overall, expected) => {
    expect(
      getAnswer('my_scan', 'did I improve', { scans: [{ ...SCAN, overall }, SCAN] }),
    ).toContain(expected);
  });

  it('reports the current and longest streaks', () => {
    const progress = { currentStreak: 1, longestStreak: 9, xp: 120, level: 2 };
    expect(getAnswer('my_progress', 'How is my streak going?', { progress })).toMatch(
      /^Your current streak is 1 day, and your longest is 9 days/,
    );
  });

  it('says that there is no streak yet instead of reporting 0 days', () => {
    expect(getAnswer('my_progress', 'whats my streak')).toMatch(/^You don't have a streak yet/);
  });

  it('averages only the check-ins of the last week', () => {
    const checkIns = [
      { date: '2025-12-25', feelScore: 1, tags: ['itchy'] },
      { date: '2025-12-26', feelScore: 3, tags: ['tight'] },
      { date: '2026-01-01', feelScore: 4, tags: ['tight'] },
    ];
    expect(getAnswer('my_progress', 'how are my check-ins', { checkIns })).toMatch(
      /^Your skin felt 3\.5 out of 5 .* "tight", on 2 days/,
    );
  });

  it('opens with the profile field that was asked for', () => {
    expect(getAnswer('my_profile', 'which tone did I pick')).toMatch(/^Your skin tone is 6/);
  });
});
