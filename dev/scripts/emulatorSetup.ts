import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseJson from '../../firebase.json';
import { EMULATOR_PORTS } from '../emulator/emulatorConfig';
import { CODEBASE_DIRECTORIES, EMULATOR_DIRECTORY, ROOT_DIRECTORY } from './projectPaths';

const CLI_CONFIG_DIRECTORY = path.join(EMULATOR_DIRECTORY, 'config');

export const EMULATOR_ENVIRONMENT = {
  // These four keep the CLI and the functions from contacting an outside host.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The emulator starts a process, with its own copy of a model, for each concurrent request.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

function writeJsonFile(filePath: string, value: object): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value, null, 2));
}

/** Derives the emulators' firebase.json from the deployed one, adding `host` and dev/functions. */
export function writeEmulatorConfig(host: string): void {
  const listeners = Object.entries(EMULATOR_PORTS).map(([name, port]) => [name, { host, port }]);
  writeJsonFile(path.join(EMULATOR_DIRECTORY, 'firebase.json'), {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseJson.firestore.rules) },
    functions: Object.entries(CODEBASE_DIRECTORIES).map(([codebase, directory]) => ({
      codebase,
      source: path.relative(EMULATOR_DIRECTORY, directory),
      ignore: ['src/**', 'scripts/**'],
    })),
    emulators: { ...firebaseJson.emulators, ...Object.fromEntries(listeners) },
  });
  // The CLI downloads its message of the day unless the stored one is under 24 hours old.
  writeJsonFile(path.join(CLI_CONFIG_DIRECTORY, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
}
