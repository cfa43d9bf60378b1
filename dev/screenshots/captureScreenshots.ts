import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import {
  collectPageErrors,
  findControl,
  findText,
  launchBrowser,
  openSceneHost,
} from '../preview/browser';
import { startPreviewServer } from '../preview/previewServer';
import type { SceneController, UserAction } from './scene';
import { resetVariant, VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_WAIT_MS = 450;

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    scale: { type: 'string', default: '1' },
  },
});

function performAction(page: Page, action: UserAction): Promise<void> {
  if ('press' in action) return findControl(page, action.press).click();
  if ('fill' in action) return findControl(page, action.fill).fill(action.text);
  if ('waitFor' in action) return findText(page, action.waitFor).waitFor();
  return findText(page, action.scrollTo).evaluate((element) => element.scrollIntoView());
}

async function captureScene(page: Page, scene: SceneController['scenes'][number]): Promise<void> {
  await resetVariant(page);
  await page.evaluate((name) => window.sceneController.launchScene(name), scene.name);
  await page.evaluate(() => document.fonts.ready);
  for (const [stepIndex, action] of scene.steps.entries()) {
    if (action) await performAction(page, action);
    else await page.evaluate((index) => window.sceneController.runStep(index), stepIndex);
  }
  await page.mouse.move(0, 0);
  for (const [variantName, applyVariant] of Object.entries(VARIANTS)) {
    if (!options.variants.split(',').includes(variantName)) continue;
    await resetVariant(page);
    await applyVariant(page);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}.png`) });
  }
}

async function captureScreenshots(): Promise<void> {
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    const indexPage = await openSceneHost(browser, server.url);
    const pendingScenes = (await indexPage.evaluate(() => window.sceneController.scenes)).filter(
      ({ name }) =>
        namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
    const capturePendingScenes = async (): Promise<void> => {
      for (let scene = pendingScenes.shift(); scene; scene = pendingScenes.shift()) {
        const page = await openSceneHost(browser, server.url, {
          deviceScaleFactor: Number(options.scale),
          reducedMotion: 'reduce',
        });
        const pageErrors = collectPageErrors(page);
        try {
          await captureScene(page, scene);
          if (pageErrors.length > 0 && !scene.isErrorExpected)
            throw new Error('The page logged errors.');
          console.log(scene.name);
        } catch (error) {
          process.exitCode = 1;
          console.error([`${scene.name} failed: ${String(error)}`, ...pageErrors].join('\n'));
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, 'failed', `${scene.name}.png`),
          });
        }
        await page.close();
      }
    };
    await Promise.all([capturePendingScenes(), capturePendingScenes(), capturePendingScenes()]);
  } finally {
    await browser.close();
    await server.stop();
  }
}

void captureScreenshots();
