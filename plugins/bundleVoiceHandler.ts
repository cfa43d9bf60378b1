import { buildSync } from 'esbuild';
import path from 'node:path';

/** Returns a script for JavaScriptCore that defines the global `voiceHandler.handleVoiceRequest`. */
export function bundleVoiceHandler(projectRoot: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(projectRoot, 'domain/voice/handleVoiceRequest.ts')],
    bundle: true,
    minify: true,
    globalName: 'voiceHandler',
    target: 'ios16',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
