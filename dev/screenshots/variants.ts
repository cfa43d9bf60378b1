import type { Page } from 'playwright-core';

import { MAX_FONT_SCALE } from '@/theme/typography';

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

type Device = typeof PHONE;

/** The scale of the largest text size that iOS offers outside its accessibility settings. */
const LARGE_TEXT_SCALE = 1.35;

export async function setDevice(page: Page, { width, height, insets }: Device): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Makes the window tall enough to show all of the content that scrolls. */
async function expandToContent(page: Page): Promise<void> {
  await page.emulateMedia({ colorScheme: 'light' });
  const hiddenHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
      (element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
  await page.setViewportSize({
    width: PHONE.width,
    height: PHONE.height + Math.min(hiddenHeight, 3000),
  });
}

/** A browser has no system text size, so this scales each text element as a phone would. */
function enlargeText(page: Page): Promise<void> {
  const scales = {
    sans: LARGE_TEXT_SCALE,
    serif: Math.min(LARGE_TEXT_SCALE, MAX_FONT_SCALE.serif),
  };
  return page.evaluate(({ sans, serif }) => {
    const selector = ':is([dir="auto"], input, textarea):not([role="tab"] *)';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (!/Inter|InstrumentSerif/.test(fontFamily)) continue;
      const scale = fontFamily.includes('Inter') ? sans : serif;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, scales);
}

/** Each device replays the scene, because a sheet and a scroll position depend on the window. */
export const DEVICE_RUNS: {
  device: Device;
  variants: Record<string, (page: Page) => Promise<void>>;
}[] = [
  {
    device: PHONE,
    // By output directory, in the order of capture.
    variants: {
      light: async () => undefined,
      dark: (page) => page.emulateMedia({ colorScheme: 'dark' }),
      'full-length': expandToContent,
    },
  },
  { device: PHONE, variants: { 'large-text': enlargeText } },
  { device: SMALL_PHONE, variants: { small: async () => undefined } },
];
