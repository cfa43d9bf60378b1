import type { Browser, Page } from 'playwright-core';

import { findControl, openSceneHost } from '../../dev/preview/browser';
import type { StorageEntries } from './history';

export interface SessionTimings {
  launchMs: number;
  progressMs: number;
  doneTapMs: number;
  lastDoneTapMs: number;
  doneTapBytes: number;
}

/** Longer than the entrance animations, so that they do not overlap the next measurement. */
const SETTLE_MS = 700;

/** Times, inside the page, from a press (or from launch) until the frame after `selector` appears. */
async function measureUntilVisible(
  page: Page,
  controlLabel: string | null,
  selector: string,
): Promise<number> {
  const control =
    controlLabel === null ? null : await findControl(page, controlLabel).elementHandle();
  const durationMs = await page.evaluate(
    async ({ element, targetSelector }) => {
      const appearance = new Promise((resolve) => {
        new MutationObserver((_records, observer) => {
          if (!document.querySelector(targetSelector)) return;
          observer.disconnect();
          requestAnimationFrame(() => setTimeout(resolve));
        }).observe(document.body, { childList: true, subtree: true, attributes: true });
      });
      const startMs = performance.now();
      if (element instanceof HTMLElement) element.click();
      else window.sceneController.launchApp();
      await appearance;
      return performance.now() - startMs;
    },
    { element: control, targetSelector: selector },
  );
  await page.waitForTimeout(SETTLE_MS);
  return durationMs;
}

/** Launches the app on `entries`, finishes the morning routine and opens Progress. */
export async function measureSession(
  browser: Browser,
  url: string,
  entries: StorageEntries,
): Promise<SessionTimings> {
  const page = await openSceneHost(browser, url);
  const writeSizes = await page.evaluateHandle(async (storedEntries) => {
    const { storage, billing } = window.sceneController.services;
    const sizes: number[] = [];
    for (const [key, value] of storedEntries) storage.entries.set(key, value);
    storage.beforeWrite = (_key, value) => void sizes.push(new Blob([value ?? '']).size);
    await billing.grantPro();
    return sizes;
  }, entries);

  const launchMs = await measureUntilVisible(page, null, '[aria-label="Start morning routine"]');
  await measureUntilVisible(page, 'Start morning routine', '[aria-label="Done"]');
  const doneTapMs = await measureUntilVisible(
    page,
    'Done',
    '[aria-label="Start a 45 second timer"]',
  );
  for (const label of ['Done', 'Done']) await findControl(page, label).click();
  await page.waitForTimeout(SETTLE_MS);
  await writeSizes.evaluate((sizes) => sizes.splice(0));
  const lastDoneTapMs = await measureUntilVisible(page, 'Done', '[aria-label="Back to Today"]');
  const doneTapBytes = await writeSizes.evaluate((sizes) =>
    sizes.reduce((total, size) => total + size, 0),
  );
  await findControl(page, 'Back to Today').click();
  await page.waitForTimeout(SETTLE_MS);
  const progressMs = await measureUntilVisible(
    page,
    'Progress',
    'body:has([aria-label^="Skin score chart"]) [aria-label="Take your first photo"]',
  );
  await page.close();
  return { launchMs, progressMs, doneTapMs, lastDoneTapMs, doneTapBytes };
}
