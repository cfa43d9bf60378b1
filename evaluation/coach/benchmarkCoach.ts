import { median } from 'simple-statistics';

import { MAX_MESSAGE_LENGTH } from '@domain/contracts/coachReply';

import { loadEncoder } from '../../functions/src/coach/classifier/encoder';
import { createCoachReply } from '../../functions/src/coach/createCoachReply';
import type { Measurement } from '../task';
import { createRequest } from './createRequest';
import { EVALUATION_PROFILE } from './evaluateCoach';

const ROUND_COUNT = 8;
const KIB_PER_MB = 1e6 / 1024;

const SHORT_MESSAGES = [
  'my neck gets bumpy two days after every shave, what am i doing wrong',
  'Is it alright to put niacinamide on with my retinol?',
  'need a sunscreen i can run in',
  'what am I using tonight',
  'any idea who won the darts',
];

const LONG_MESSAGE =
  'I work long shifts on a building site and by the afternoon my forehead is greasy. '
    .repeat(13)
    .concat('What would keep the shine down?')
    .slice(-MAX_MESSAGE_LENGTH);

async function measureMilliseconds(run: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await run();
  return performance.now() - startTime;
}

function replyTo(message: string): Promise<unknown> {
  return createCoachReply(createRequest(message, EVALUATION_PROFILE));
}

/** Alternates replies with bare embeddings of the same messages, so both see the same load. */
async function compareWithEncoder(
  label: string,
  messages: readonly string[],
): Promise<Measurement> {
  const encoder = await loadEncoder();
  const replyTimes: number[] = [];
  const encoderTimes: number[] = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const message of messages) {
      replyTimes.push(await measureMilliseconds(() => replyTo(message)));
      encoderTimes.push(await measureMilliseconds(() => encoder.embed(message)));
    }
  }
  const replyTime = median(replyTimes);
  const encoderTime = median(encoderTimes);
  return {
    name: `Warm reply, ${label}`,
    value: `${(replyTime / encoderTime).toFixed(2)} times the bare encoder (median ${replyTime.toFixed(1)} ms against ${encoderTime.toFixed(1)} ms)`,
    target: '2 times or less',
  };
}

export async function benchmarkCoach(): Promise<Measurement[]> {
  const coldTime = await measureMilliseconds(() => replyTo(LONG_MESSAGE));
  return [
    { name: 'First reply, with the encoder load', value: `${coldTime.toFixed(0)} ms` },
    await compareWithEncoder('short message', SHORT_MESSAGES),
    await compareWithEncoder('1,000 characters', [LONG_MESSAGE]),
    {
      name: 'Peak memory',
      value: `${(process.resourceUsage().maxRSS / KIB_PER_MB).toFixed(0)} MB`,
      target: '400 MB or less',
    },
  ];
}
