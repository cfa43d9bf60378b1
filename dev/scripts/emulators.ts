import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getBuildOptions } from '../../functions/scripts/buildOptions';
import {
  EMULATOR_FIREBASE_CONFIG,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../emulator/emulatorConfig';
import { EMULATOR_ENVIRONMENT, writeEmulatorConfig } from './emulatorSetup';
import { checkEmulatorPrerequisites, checkPortIsFree } from './prerequisites';
import { CODEBASE_DIRECTORIES, EMULATOR_DIRECTORY } from './projectPaths';

interface EmulatorOptions {
  /** The address to listen on. Defaults to loopback. */
  host?: string;
  /** Saves accounts and documents on exit and restores them on the next start. */
  keepsData?: boolean;
  /** Added to the environment of the Firebase CLI and of the functions. */
  environment?: Record<string, string>;
}

export interface Emulators {
  /** Resolves when the emulators have exited, for any reason. */
  exited: Promise<unknown>;
  /** Resolves when the emulators have exited and their ports are free. */
  stop(): Promise<void>;
}

export const EMULATOR_LOG_PATH = path.join(EMULATOR_DIRECTORY, 'emulators.log');

const READY_LINE = 'emulators-ready';
const LOAD_FAILURE_TEXT = 'Failed to load function definition';
const POLL_INTERVAL_MS = 200;

/**
 * `emulators:exec` runs this script once the emulators are ready, and stops them when it exits. It
 * exits when its standard input closes, which also happens when this process is killed.
 */
const WAIT_SCRIPT = `node -e "console.log('${READY_LINE}'); process.stdin.resume()"`;

async function waitUntilReady(hasExited: () => boolean): Promise<void> {
  for (;;) {
    const log = readFileSync(EMULATOR_LOG_PATH, 'utf8');
    if (hasExited() || log.includes(LOAD_FAILURE_TEXT)) {
      throw new Error(`The Firebase emulators failed to start:\n${log}`);
    }
    if (log.split(/\r?\n/).includes(READY_LINE)) return;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Builds the functions, then starts the Auth, Firestore and Functions emulators. */
export async function startEmulators({
  host = LOOPBACK_HOST,
  keepsData = false,
  environment,
}: EmulatorOptions = {}): Promise<Emulators> {
  checkEmulatorPrerequisites();
  for (const port of Object.values(EMULATOR_PORTS)) await checkPortIsFree(host, port);
  for (const directory of Object.values(CODEBASE_DIRECTORIES)) {
    await build(getBuildOptions(directory));
  }
  writeEmulatorConfig(host);

  const cliArguments = [
    ...['emulators:exec', WAIT_SCRIPT],
    ...['--project', EMULATOR_FIREBASE_CONFIG.projectId],
    ...['--only', Object.keys(EMULATOR_PORTS).join(',')],
    ...(keepsData ? ['--import', 'data', '--export-on-exit'] : []),
  ];
  const logDescriptor = openSync(EMULATOR_LOG_PATH, 'w');
  const cli = spawn('firebase', cliArguments, {
    cwd: EMULATOR_DIRECTORY,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, ...environment },
    stdio: ['pipe', logDescriptor, logDescriptor],
    // Ctrl-C must not reach the CLI: a second signal makes it exit and leave Firestore running.
    detached: true,
  });
  closeSync(logDescriptor);
  const exited = once(cli, 'exit');

  async function stop(): Promise<void> {
    cli.stdin?.end();
    await exited;
  }

  try {
    await waitUntilReady(() => cli.exitCode !== null || cli.signalCode !== null);
  } catch (error) {
    await stop();
    throw error;
  }
  return { exited, stop };
}
