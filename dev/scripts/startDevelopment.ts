import { context } from 'esbuild';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getBuildOptions } from '../../functions/scripts/buildOptions';
import { LOOPBACK_HOST } from '../emulator/emulatorConfig';
import { EMULATOR_LOG_PATH, startEmulators } from './emulators';
import { checkPortIsFree } from './prerequisites';
import { CODEBASE_DIRECTORIES, ROOT_DIRECTORY } from './projectPaths';
import { runNodeProcess } from './runNodeProcess';
import { runScript } from './runScript';

const EXPO_PORT = 8081;

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}

function runExpo(host: string, signal: AbortSignal): Promise<number> {
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expoArguments = ['start', 'dev', hostOption, '--port', String(EXPO_PORT)];
  return runNodeProcess([require.resolve('expo/bin/cli'), ...expoArguments], signal, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Without it, each start downloads or checks the React Native DevTools desktop app.
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_EMULATOR_HOST: host,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
}

async function startDevelopment(signal: AbortSignal): Promise<number> {
  const { values: options } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const host = options.lan ? getLanAddress() : LOOPBACK_HOST;
  await checkPortIsFree(host, EXPO_PORT);

  // The Functions emulator reloads the bundle whenever esbuild rewrites it.
  const functionsBuild = await context(getBuildOptions(CODEBASE_DIRECTORIES.default));
  await functionsBuild.watch();

  console.log('Starting the Firebase emulators...');
  const emulators = await startEmulators({ host, keepsData: true });
  const emulatorExit = new AbortController();
  void emulators.exited.then(() => emulatorExit.abort());
  try {
    console.log(`Emulator log:    ${path.relative(ROOT_DIRECTORY, EMULATOR_LOG_PATH)}`);
    console.log(`Browser preview: http://${host}:${EXPO_PORT}`);
    if (options.lan) console.log('Anyone on this network can read and change the emulator data.');
    const exitCode = await runExpo(host, AbortSignal.any([signal, emulatorExit.signal]));
    if (emulatorExit.signal.aborted) throw new Error('The Firebase emulators exited. See the log.');
    return signal.aborted ? 0 : exitCode;
  } finally {
    console.log('Stopping the Firebase emulators...');
    await emulators.stop();
  }
}

runScript(startDevelopment);
