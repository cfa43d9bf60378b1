import { quantile } from 'simple-statistics';
import * as z from 'zod/mini';

import type { CallableRequest } from '@domain/contracts/callables';
import { CONCERNS, skinAnswersSchema, type SkinAnswers } from '@domain/profile/profile';
import { generateRoutines } from '@domain/routine/generateRoutines';
import { planRoutines } from '@domain/routine/planRoutines';
import type { RoutineSteps } from '@domain/routine/routine';
import { generateWeeklyPlan } from '@domain/weeklyPlan/generateWeeklyPlan';

import { checkCatalog, checkPicks } from '../routines/checkPicks';
import { listAllQuizAnswers } from '../routines/quizAnswers';
import { readReferenceProducts } from '../routines/referenceProducts';
import { createWeekLogs, WEEK_DATES } from '../routines/weekLogs';
import type { Measurement } from '../task';

const inputSchema = z.object({ profile: skinAnswersSchema });

export async function predict(input: unknown): Promise<RoutineSteps> {
  return generateRoutines(inputSchema.parse(input).profile);
}

export async function evaluate(dataDirectory: string): Promise<Measurement[]> {
  const references = readReferenceProducts(dataDirectory);
  return [...checkCatalog(references), ...checkPicks(references)];
}

function createFullWeek(profile: SkinAnswers): CallableRequest<'weeklyPlan'> {
  const routines = planRoutines(profile);
  return {
    profile,
    routines,
    logs: createWeekLogs(routines, () => false),
    checkIns: WEEK_DATES.map((date) => ({
      date,
      feelScore: 2,
      tags: ['itchy', 'tight', 'breakout'],
    })),
    scans: [],
  };
}

function measureCalls<Input>(
  name: string,
  inputs: Input[],
  call: (input: Input) => unknown,
): Measurement {
  const durations = inputs.map((input) => {
    const startTime = performance.now();
    call(input);
    return performance.now() - startTime;
  });
  const formatQuantile = (probability: number): string =>
    `${quantile(durations, probability).toFixed(3)} ms`;
  return { name, value: `median ${formatQuantile(0.5)}, p99 ${formatQuantile(0.99)}` };
}

export async function benchmark(): Promise<Measurement[]> {
  const allAnswers = listAllQuizAnswers();
  const largestAnswers = allAnswers.filter(({ concerns }) => concerns.length === CONCERNS.length);
  return [
    measureCalls('Routines, first call', largestAnswers.slice(0, 1), generateRoutines),
    measureCalls('Routines, all quiz answers', allAnswers, generateRoutines),
    measureCalls('Routines, all concerns', largestAnswers, generateRoutines),
    measureCalls('Weekly plan, full week', largestAnswers.map(createFullWeek), generateWeeklyPlan),
  ];
}
