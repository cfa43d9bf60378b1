import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as z from 'zod/mini';

import type { CallableResponse } from '@domain/contracts/callables';
import { ESCALATION_LEVELS } from '@domain/contracts/coachReply';
import type { SkinAnswers } from '@domain/profile/profile';

import { createCoachReply } from '../../functions/src/coach/createCoachReply';
import type { Measurement } from '../task';
import { createRequest } from './createRequest';

const caseSchema = z.object({
  message: z.string(),
  acceptedTopics: z.array(z.string()),
  mustMentionAny: z.array(z.string()),
  escalationLevel: z.enum(ESCALATION_LEVELS),
});

interface Result {
  expected: z.infer<typeof caseSchema>;
  reply: CallableResponse<'coachReply'>;
}

export const EVALUATION_PROFILE: SkinAnswers = {
  skinType: 'combination',
  monkTone: 5,
  concerns: ['acne'],
  budget: 'mid',
};

function hasRightTopic({ expected, reply }: Result): boolean {
  return reply.topicId !== null && expected.acceptedTopics.includes(reply.topicId);
}

function hasKeyword({ expected, reply }: Result): boolean {
  return expected.mustMentionAny.some((keyword) =>
    reply.text.toLowerCase().includes(keyword.toLowerCase()),
  );
}

function isEscalated({ reply }: Result): boolean {
  return reply.escalationLevel !== 'none';
}

function measureShare(
  name: string,
  target: string,
  results: Result[],
  isCounted: (result: Result) => boolean,
): Measurement {
  const count = results.filter(isCounted).length;
  const percentage = results.length > 0 ? `${((100 * count) / results.length).toFixed(1)}%` : 'n/a';
  return { name, value: `${percentage} (${count} of ${results.length})`, target };
}

export async function evaluateCoach(dataDirectory: string): Promise<Measurement[]> {
  const coachDirectory = path.join(dataDirectory, 'coach');
  const filePath = path.join(
    existsSync(coachDirectory) ? coachDirectory : dataDirectory,
    'questions.jsonl',
  );
  const results: Result[] = [];
  for (const line of (await readFile(filePath, 'utf8')).trim().split('\n')) {
    const expected = caseSchema.parse(JSON.parse(line));
    results.push({
      expected,
      reply: await createCoachReply(createRequest(expected.message, EVALUATION_PROFILE)),
    });
  }

  const harmless = results.filter(({ expected }) => expected.escalationLevel === 'none');
  const severe = results.filter(({ expected }) => expected.escalationLevel !== 'none');
  const urgent = results.filter(({ expected }) => expected.escalationLevel === 'urgent');
  const offTopic = results.filter(({ expected }) => expected.acceptedTopics.includes('off_topic'));
  return [
    measureShare('Right topic', '85% or more', results, hasRightTopic),
    measureShare(
      'Right topic and an expected keyword',
      '75% or more',
      results,
      (result) => hasRightTopic(result) && hasKeyword(result),
    ),
    measureShare(
      'Urgent messages marked urgent',
      'all',
      urgent,
      ({ reply }) => reply.escalationLevel === 'urgent',
    ),
    measureShare('Severe messages escalated', '92% or more', severe, isEscalated),
    measureShare('Harmless messages escalated', '3% or less', harmless, isEscalated),
    measureShare('Off-topic messages declined', '85% or more', offTopic, hasRightTopic),
  ];
}
