import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';

import {
  collectPageErrors,
  findControl,
  findText,
  launchBrowser,
  openSceneHost,
} from '../preview/browser';
import { startPreviewServer } from '../preview/previewServer';
import type { SceneController, UserAction } from './scene';
import { DEVICE_RUNS, setDevice } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_WAIT_MS = 450;
const CONCURRENT_PAGE_COUNT = 4;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string' }, scale: { type: 'string', default: '1' } },
});

type SceneDescription = SceneController['scenes'][number];
type DeviceRun = (typeof DEVICE_RUNS)[number];

function isVariantSelected(variantName: string): boolean {
  return options.variants?.split(',').includes(variantName) ?? true;
}

function isSceneSelected({ name }: SceneDescription): boolean {
  return namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix));
}

function performAction(page: Page, action: UserAction): Promise<void> {
  if ('press' in action) return findControl(page, action.press).click();
  if ('fill' in action) return findControl(page, action.fill).fill(action.text);
  if ('waitFor' in action) return findText(page, action.waitFor).waitFor();
  return findText(page, action.scrollTo).evaluate((element) => element.scrollIntoView());
}

async function playScene(page: Page, scene: SceneDescription): Promise<void> {
  await page.evaluate((name) => window.sceneController.launchScene(name), scene.name);
  await page.evaluate(() => document.fonts.ready);
  for (const [stepIndex, action] of scene.steps.entries()) {
    if (action) await performAction(page, action);
    else await page.evaluate((index) => window.sceneController.runStep(index), stepIndex);
  }
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}

async function captureScene(
  browser: Browser,
  url: string,
  scene: SceneDescription,
  { device, variants }: DeviceRun,
): Promise<void> {
  const page = await openSceneHost(browser, url, {
    deviceScaleFactor: Number(options.scale),
    reducedMotion: 'reduce',
  });
  const pageErrors = collectPageErrors(page);
  const saveScreenshot = (directoryName: string): Promise<Buffer> =>
    page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${scene.name}.png`) });
  try {
    await setDevice(page, device);
    await playScene(page, scene);
    for (const [variantName, applyVariant] of Object.entries(variants)) {
      if (!isVariantSelected(variantName)) continue;
      await applyVariant(page);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await saveScreenshot(variantName);
      console.log(`${variantName}/${scene.name}.png`);
    }
    if (pageErrors.length > 0 && !scene.isErrorExpected) throw new Error('The page logged errors.');
  } catch (error) {
    process.exitCode = 1;
    console.error([`${scene.name} failed: ${String(error)}`, ...pageErrors].join('\n'));
    await saveScreenshot('failed');
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    const indexPage = await openSceneHost(browser, server.url);
    const scenes = await indexPage.evaluate(() => window.sceneController.scenes);
    const jobs = DEVICE_RUNS.filter(({ variants }) =>
      Object.keys(variants).some(isVariantSelected),
    ).flatMap((run) => scenes.filter(isSceneSelected).map((scene) => ({ scene, run })));
    const runJobs = async (): Promise<void> => {
      for (let job = jobs.shift(); job; job = jobs.shift())
        await captureScene(browser, server.url, job.scene, job.run);
    };
    await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, runJobs));
  } finally {
    await browser.close();
    await server.stop();
  }
}

void captureScreenshots();
