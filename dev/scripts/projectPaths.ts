import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds the generated emulator configuration, the logs and the data of `npm run dev`. */
export const EMULATOR_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/emulators');

/** The production functions and the emulator-only ones, by Firebase codebase name. */
export const CODEBASE_DIRECTORIES = {
  default: path.join(ROOT_DIRECTORY, 'functions'),
  emulator: path.join(ROOT_DIRECTORY, 'dev/functions'),
};
