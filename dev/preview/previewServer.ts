import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const DEV_DIRECTORY = path.dirname(__dirname);

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Exports the dev entry for the browser and serves it on loopback. */
export async function startPreviewServer(): Promise<PreviewServer> {
  // Expo only exports to a directory inside the project.
  const outputDirectory = await mkdtemp(path.join(DEV_DIRECTORY, 'dist-'));
  const exportArguments = [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ];
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...exportArguments],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
