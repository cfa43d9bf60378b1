import { deleteApp } from 'firebase/app';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { quantile } from 'simple-statistics';
import * as z from 'zod/mini';

import { CALLABLES, type CallableName } from '@domain/contracts/callables';

import { startEmulators } from '../../dev/scripts/emulators';
import { createEmulatorApp, prepareRequest, type EmulatorApp } from '../callables/scenarios';
import type { Measurement } from '../task';

const WARM_CALL_COUNT = 40;
/** Longer than the interval at which processProbe.js writes its report. */
const PROBE_DELAY_MS = 1000;

const MEMORY_TARGETS: Partial<Record<CallableName, string>> = {
  analyzeSkin: '512 MB',
  recognizeLabel: '512 MB',
  coachReply: '400 MB',
};
const MODEL_FREE_CALLABLES: CallableName[] = ['rateIngredients', 'weeklyPlan', 'deleteAccount'];

const probeReportSchema = z.object({ peakMemoryKiB: z.number(), isModelLoaded: z.boolean() });

async function measureCallMs(app: EmulatorApp, name: CallableName): Promise<number> {
  const payload = await prepareRequest(app, name);
  const startMs = performance.now();
  const response = CALLABLES[name].response.parse(await app.backend.invoke(name, payload));
  const durationMs = performance.now() - startMs;
  if ('reason' in response) throw new Error(`${name} rejected the sample: ${response.reason}.`);
  return durationMs;
}

/** The first call starts the function's process, and every later call reuses it. */
async function measureCallable(
  app: EmulatorApp,
  name: CallableName,
  probeDirectory: string,
): Promise<Measurement[]> {
  const coldMs = await measureCallMs(app, name);
  const warmMs: number[] = [];
  while (warmMs.length < WARM_CALL_COUNT) warmMs.push(await measureCallMs(app, name));
  await sleep(PROBE_DELAY_MS);
  const { peakMemoryKiB, isModelLoaded } = probeReportSchema.parse(
    JSON.parse(readFileSync(path.join(probeDirectory, `${name}.json`), 'utf8')),
  );
  return [
    { name: `${name} cold`, value: `${coldMs.toFixed(0)} ms` },
    { name: `${name} warm p50`, value: `${quantile(warmMs, 0.5).toFixed(0)} ms` },
    { name: `${name} warm p95`, value: `${quantile(warmMs, 0.95).toFixed(0)} ms` },
    {
      name: `${name} peak memory`,
      value: `${(peakMemoryKiB / 1024).toFixed(0)} MB`,
      target: MEMORY_TARGETS[name],
    },
    {
      name: `${name} loads a model`,
      value: isModelLoaded ? 'yes' : 'no',
      target: MODEL_FREE_CALLABLES.includes(name) ? 'no' : undefined,
    },
  ];
}

async function measureAllCallables(probeDirectory: string): Promise<Measurement[]> {
  const probePath = path.join(__dirname, '../callables/processProbe.js');
  const emulators = await startEmulators({
    environment: {
      NODE_OPTIONS: `--require ${JSON.stringify(probePath)}`,
      PROBE_DIRECTORY: probeDirectory,
    },
  });
  const app = createEmulatorApp();
  try {
    const measurements: Measurement[] = [];
    for (const name of Object.keys(CALLABLES) as CallableName[]) {
      measurements.push(...(await measureCallable(app, name, probeDirectory)));
    }
    return measurements;
  } finally {
    await deleteApp(app.client.auth.app);
    await emulators.stop();
  }
}

/** Calls each function through the emulators with the app's own Firebase backend. */
export async function benchmark(): Promise<Measurement[]> {
  const probeDirectory = mkdtempSync(path.join(tmpdir(), 'basin-probe-'));
  try {
    return await measureAllCallables(probeDirectory);
  } finally {
    rmSync(probeDirectory, { recursive: true });
  }
}
