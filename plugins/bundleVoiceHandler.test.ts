import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { handleVoiceRequest } from '@domain/voice/handleVoiceRequest';

import { bundleVoiceHandler } from './bundleVoiceHandler';

const PROJECT_ROOT = path.dirname(__dirname);

function readSource(relativePath: string) {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

test('the script answers as the source does, with only the standard globals', () => {
  const request = {
    action: 'PM' as const,
    snapshotJson: JSON.stringify({
      date: '2027-03-23',
      fractions: { AM: 1, PM: 0 },
      streak: 4,
      streakEndDate: '2027-03-23',
    }),
    queuedLogIds: ['2027-03-24:AM'],
    now: { epochMs: Date.parse('2027-03-24T21:00Z'), timeZone: 'Europe/London' },
  };

  const script = `${bundleVoiceHandler(PROJECT_ROOT)};voiceHandler.handleVoiceRequest(request)`;
  const response = runInNewContext(script, { request });

  expect(response.reply).toBe('Evening routine logged. Your streak is 5 days.');
  expect(response).toEqual(handleVoiceRequest(request));
});

test('the intents write the timeline where the installed expo-widgets reads it', () => {
  const timelineKey = '"__expo_widgets_\\(name)_timeline"';
  const librarySource = readSource('node_modules/expo-widgets/ios/Widgets/Utils.swift');

  expect(readSource('modules/basin-voice/ios/VoiceHandler.swift')).toContain(timelineKey);
  expect(librarySource).toContain(timelineKey);
  expect(librarySource).toMatch(/entry\["timestamp"\] as\? Int.+entry\["props"\]/);
});
