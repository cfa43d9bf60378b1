import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

/** Throws a one-line error for the first prerequisite of the emulators that is missing. */
export function checkEmulatorPrerequisites(): void {
  // macOS has a `java` executable on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. Install Java 17 or later.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools@14',
    );
  }
}

export async function checkPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Stop the other "npm run dev" or "npm test" first.`);
  }
  await once(server.close(), 'close');
}
