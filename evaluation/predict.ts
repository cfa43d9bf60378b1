import { createInterface } from 'node:readline';
import * as z from 'zod/mini';

import { ApiError } from '@domain/contracts/common';

import { loadTaskCommand } from './task';

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError) return error.code;
  if (error instanceof SyntaxError || error instanceof z.core.$ZodError) return 'invalidInput';
  console.error(error);
  return 'serverError';
}

async function runPredictions(): Promise<void> {
  const predict = await loadTaskCommand(process.argv[2], 'predict');
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await predict(JSON.parse(line.trim()))));
    } catch (error) {
      console.log(JSON.stringify({ error: getErrorCode(error) }));
    }
  }
}

void runPredictions();
