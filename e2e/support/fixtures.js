const { test: baseTest, expect } = require('@playwright/test');

// The first page load waits for Metro to build the bundle with an empty cache.
const BUNDLE_TIMEOUT_MS = 300_000;

/** Loads or reloads the preview and waits for its bundle. */
async function loadPreview(page) {
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  const phoneScreen = page.getByTestId('phone-screen');
  const loadError = page.locator('#loader-error:visible');
  await phoneScreen
    .or(loadError)
    .first()
    .waitFor({ timeout: BUNDLE_TIMEOUT_MS });
  expect(await loadError.allTextContents(), 'load errors').toEqual([]);
  await expect(page.locator('#loader')).toBeHidden();
}

const test = baseTest.extend({
  /** A RegExp for the errors that a test provokes: `test.use({ allowedErrorPattern })`. */
  allowedErrorPattern: [null, { option: true }],

  page: [
    async ({ page, allowedErrorPattern }, runTest) => {
      const errorMessages = [];
      page.on('pageerror', error => errorMessages.push(error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errorMessages.push(message.text());
        }
      });

      await loadPreview(page);
      const standInUrl = await page.evaluate(() => globalThis.standInUrl);
      await runTest(page);

      // The stand-in outlives the page.
      await page.request.put(`${standInUrl}/control`, {
        data: { mode: 'current' },
      });
      expect(
        errorMessages.filter(message => !allowedErrorPattern?.test(message)),
        'console and page errors',
      ).toEqual([]);
    },
    { scope: 'test', timeout: BUNDLE_TIMEOUT_MS },
  ],
});

module.exports = { expect, loadPreview, test };
