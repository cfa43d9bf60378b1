import type { BuildOptions } from 'esbuild';
import path from 'node:path';

export const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');

/**
 * Bundles `src/index.ts` of `packageDirectory` with the domain code that it imports. Packages stay
 * external because they hold native binaries and model files. In CommonJS output, a module that is
 * reached only through `import()` is not evaluated until that import runs.
 */
export function getBuildOptions(packageDirectory: string): BuildOptions {
  return {
    absWorkingDir: packageDirectory,
    entryPoints: ['src/index.ts'],
    outfile: 'lib/index.js',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    logLevel: 'warning',
  };
}
