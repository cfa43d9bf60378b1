import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from 'playwright-core';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The preview has no favicon, and `deleteUser` finds that the server has deleted the account. */
const EXPECTED_FAILED_REQUEST = /favicon\.ico|accounts:delete/;

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--hide-scrollbars'],
  });
}

/** Finds the frontmost visible control whose accessibility label starts with `labelPrefix`. */
export function findControl(page: Page, labelPrefix: string): Locator {
  const isReachable = ':not([aria-hidden="true"] *):visible';
  return page.locator(`[aria-label^=${JSON.stringify(labelPrefix)}]${isReachable}`).last();
}

export function findText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

/** Returns a list that receives each uncaught exception and console error of `page`. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(String(error.stack)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_FAILED_REQUEST.test(message.location().url))
      errors.push(message.text());
  });
  return errors;
}

/** Opens the preview at `url` without launching the app, and waits for `window.sceneController`. */
export async function openSceneHost(
  browser: Browser,
  url: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
  await page.goto(`${url}/?scenes`, { timeout: 120_000 });
  await page.waitForFunction(() => 'sceneController' in window);
  return page;
}
