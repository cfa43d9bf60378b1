import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './projectPaths';

/** Runs Node in this terminal and resolves to its exit code. Aborting `signal` interrupts it. */
export async function runNodeProcess(
  nodeArguments: string[],
  signal: AbortSignal,
  environment: Record<string, string>,
): Promise<number> {
  if (signal.aborted) return 1;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
