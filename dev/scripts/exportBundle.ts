import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './projectPaths';

export type PhonePlatform = 'ios' | 'android';

export interface BundleReport {
  codeBytes: number;
  assetBytes: number;
  /** The bundled source files, relative to the project root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { path: string }[] }>;
}

/** Hermes ships no bytecode compiler for Linux on Arm. */
const HAS_BYTECODE_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production entry to `dist/<platform>`. */
export function exportBundle(platform: PhonePlatform): BundleReport {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  const exportArguments = [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  if (!HAS_BYTECODE_COMPILER) exportArguments.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const readJson = <Value>(fileName: string): Value =>
    JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
  const getFileSize = (fileName: string): number =>
    statSync(path.join(outputDirectory, fileName)).size;
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return {
    codeBytes: getFileSize(bundle),
    assetBytes: assetPaths.reduce((total, assetPath) => total + getFileSize(assetPath), 0),
    sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources.map((source) =>
      source.replace(/^\//, ''),
    ),
  };
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}
