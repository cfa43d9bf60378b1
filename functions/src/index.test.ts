import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { isBuiltin } from 'node:module';

import { CALLABLES } from '@domain/contracts/callables';

import manifest from '../package.json';
import { FUNCTIONS_DIRECTORY, getBuildOptions } from '../scripts/buildOptions';

const STARTUP_PACKAGES = ['firebase-admin', 'firebase-functions', 'zod'];

/** Evaluates the bundle from standard input, and prints its exports and what it required. */
const LOADER_SCRIPT = `
  const bundle = { exports: {} };
  const specifiers = [];
  const recordRequire = (specifier) => (specifiers.push(specifier), require(specifier));
  const source = require('node:fs').readFileSync(0, 'utf8');
  new Function('module', 'require', source)(bundle, recordRequire);
  console.log(JSON.stringify({ exportNames: Object.keys(bundle.exports), specifiers }));
`;

function getPackageNames(specifiers) {
  const packageNames = specifiers
    .filter((specifier) => !isBuiltin(specifier))
    .map((specifier) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0]);
  return [...new Set(packageNames)].sort();
}

let metafile;
let startup;

beforeAll(async () => {
  const options = { ...getBuildOptions(FUNCTIONS_DIRECTORY), write: false, metafile: true };
  const result = await build(options);
  metafile = result.metafile;
  startup = JSON.parse(
    execFileSync(process.execPath, ['-e', LOADER_SCRIPT], {
      cwd: FUNCTIONS_DIRECTORY,
      input: result.outputFiles[0].text,
      encoding: 'utf8',
    }),
  );
});

test('the deployed bundle exports exactly the callables of the contract', () => {
  expect(startup.exportNames.sort()).toEqual(Object.keys(CALLABLES).sort());
});

test('loading the bundle loads no model or image library', () => {
  expect(getPackageNames(startup.specifiers)).toEqual(STARTUP_PACKAGES);
});

test('functions/package.json declares every package that the bundle imports', () => {
  const specifiers = metafile.outputs['lib/index.js'].imports.map(({ path }) => path);
  expect(Object.keys(manifest.dependencies)).toEqual(
    expect.arrayContaining(getPackageNames(specifiers)),
  );
});
