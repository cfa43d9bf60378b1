import { collectPageErrors, findControl, findText, launchBrowser } from '../../dev/preview/browser';
import { startPreviewServer } from '../../dev/preview/previewServer';

const EXPORT_TIMEOUT_MS = 600_000;

/** Gives each test of the file a fresh install of the preview, connected to the emulators. */
export function setUpBrowserApp() {
  let server;
  let browser;
  let pageErrors;

  const app = {
    page: undefined,
    async press(...labels) {
      for (const label of labels) await findControl(app.page, label).click();
    },
    fill: (label, text) => findControl(app.page, label).fill(text),
    readText: (text) => findText(app.page, text).innerText(),
    readLabel: (label) => findControl(app.page, label).getAttribute('aria-label'),
    answerQuiz: () =>
      app.press(
        'Take the quiz',
        'Oily',
        'Tone 6',
        'Acne',
        'Continue',
        'Budget. ',
        'Build my routines',
      ),
  };

  beforeAll(async () => {
    server = await startPreviewServer();
    browser = await launchBrowser();
  }, EXPORT_TIMEOUT_MS);

  beforeEach(async () => {
    app.page = await browser.newPage({ viewport: { width: 390, height: 844 } });
    app.page.setDefaultTimeout(60_000);
    pageErrors = collectPageErrors(app.page);
    await app.page.goto(server.url);
  });

  afterEach(async () => {
    await app.page.close();
    expect(pageErrors).toEqual([]);
  });

  afterAll(async () => {
    await browser?.close();
    await server?.stop();
  });

  return app;
}
