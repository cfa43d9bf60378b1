import { median } from 'simple-statistics';

import { launchBrowser } from '../../dev/preview/browser';
import { startPreviewServer } from '../../dev/preview/previewServer';
import { createHistoryEntries } from '../app/history';
import { measureSession, type SessionTimings } from '../app/measureSession';
import type { Measurement } from '../task';

const RUN_COUNT = 9;
const HISTORY_DAYS = { 'one day': 1, 'one month': 31, 'ten years': 3653 };

const TIMED_ACTIONS = [
  { name: 'Launch to Today', field: 'launchMs', maxRatio: 2 },
  { name: 'Done tap', field: 'doneTapMs', maxRatio: 1.5 },
  { name: 'Last Done tap', field: 'lastDoneTapMs', maxRatio: 1.5 },
  { name: 'Open Progress', field: 'progressMs', maxRatio: 1.5 },
] as const;

/** The histories alternate within each run, so that background load affects them alike. */
async function collectTimings(): Promise<Map<string, SessionTimings[]>> {
  const histories = [];
  for (const [name, dayCount] of Object.entries(HISTORY_DAYS)) {
    histories.push({
      name,
      entries: await createHistoryEntries(dayCount),
      timings: [] as SessionTimings[],
    });
  }
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
      for (const { entries, timings } of histories)
        timings.push(await measureSession(browser, server.url, entries));
    }
  } finally {
    await browser.close();
    await server.stop();
  }
  return new Map(histories.map(({ name, timings }) => [name, timings]));
}

export async function benchmark(): Promise<Measurement[]> {
  const timings = await collectTimings();
  const getMedian = (history: string, field: keyof SessionTimings): number =>
    median((timings.get(history) ?? []).map((session) => session[field]));
  const formatMedians = (field: keyof SessionTimings, unit: string): string =>
    [...timings.keys()]
      .map((history) => `${history} ${getMedian(history, field).toFixed(0)} ${unit}`)
      .join(', ');
  return [
    ...TIMED_ACTIONS.map(({ name, field, maxRatio }) => ({
      name,
      value: `${formatMedians(field, 'ms')}; ratio ${(getMedian('ten years', field) / getMedian('one day', field)).toFixed(2)}`,
      target: `ratio ${maxRatio} or less`,
    })),
    {
      name: 'Written by the last Done tap',
      value: formatMedians('doneTapBytes', 'B'),
      target: 'no growth with history',
    },
  ];
}
