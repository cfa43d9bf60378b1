import { execFileSync } from 'node:child_process';

import jestConfig from '../../jest.config';
import { startEmulators } from './emulators';
import { ROOT_DIRECTORY } from './projectPaths';
import { runNodeProcess } from './runNodeProcess';
import { runScript } from './runScript';

const JEST_PATH = require.resolve('jest/bin/jest');
const JEST_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none' };

const EMULATOR_PROJECTS = ['emulator', 'e2e'];
const STANDALONE_PROJECTS = jestConfig.projects
  .map(({ displayName }): string => displayName)
  .filter((name) => !EMULATOR_PROJECTS.includes(name));

function selectsAnyTest(jestCommand: string[]): boolean {
  const output = execFileSync(process.execPath, [...jestCommand, '--listTests'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  return /\.test\.tsx?$/m.test(output);
}

async function runWithEmulators(jestCommand: string[], signal: AbortSignal): Promise<number> {
  if (signal.aborted) return 1;
  console.log('Starting the Firebase emulators...');
  const emulators = await startEmulators();
  try {
    return await runNodeProcess(jestCommand, signal, JEST_ENVIRONMENT);
  } finally {
    await emulators.stop();
  }
}

/** Passes the command-line arguments to Jest. The emulator projects run last, one file at a time. */
async function runTests(signal: AbortSignal): Promise<number> {
  const jestCommand = [JEST_PATH, ...process.argv.slice(2)];
  const standaloneCommand = [...jestCommand, '--ignoreProjects', ...EMULATOR_PROJECTS];
  const emulatorCommand = [
    // Jest refuses --maxWorkers together with --runInBand.
    ...jestCommand.filter((argument) => !argument.startsWith('--maxWorkers=')),
    ...['--runInBand', '--ignoreProjects', ...STANDALONE_PROJECTS],
  ];

  if (!selectsAnyTest(emulatorCommand)) {
    return runNodeProcess(standaloneCommand, signal, JEST_ENVIRONMENT);
  }
  const standaloneExitCode = selectsAnyTest(standaloneCommand)
    ? await runNodeProcess(standaloneCommand, signal, JEST_ENVIRONMENT)
    : 0;
  const emulatorExitCode = await runWithEmulators(emulatorCommand, signal);
  return standaloneExitCode || emulatorExitCode;
}

runScript(runTests);
