const {
  getMaxFontScale,
  TEXT_STYLES,
} = require('../../src/constants/typography');
const { AppDriver } = require('../support/AppDriver');
const { test } = require('../support/fixtures');

const STATES = { ...require('./setupStates'), ...require('./dailyStates') };

const DEVICES = {
  '375x667': { width: 375, height: 667 },
  '390x844': { width: 390, height: 844 },
  '440x956': { width: 440, height: 956 },
  'large-text': { width: 375, height: 667, hasLargeText: true },
};

const ANIMATION_TIMEOUT_MS = 900;

/** Imitates 200% Dynamic Type, which browsers lack, with each variant's own maximum scale. */
function enlargeText(page) {
  const scalesByFontSize = Object.fromEntries(
    Object.entries(TEXT_STYLES).map(([variant, { fontSize }]) => [
      `${fontSize}px`,
      getMaxFontScale(variant),
    ]),
  );
  return page.locator('[dir="auto"], input').evaluateAll((elements, scales) => {
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } =
        globalThis.getComputedStyle(element);
      if (fontFamily.includes('Figtree') && scales[fontSize]) {
        element.style.fontSize = `calc(${fontSize} * ${scales[fontSize]})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scales[fontSize]})`;
      }
    }
  }, scalesByFontSize);
}

/** Resolves false if nothing was left to scroll. */
function scrollToEnd(page) {
  return page
    .locator('[data-testid="phone-screen"] div')
    .evaluateAll(elements => {
      const scrollView = elements.findLast(
        element =>
          globalThis.getComputedStyle(element).overflowY === 'auto' &&
          element.checkVisibility() &&
          !element.closest('[aria-hidden="true"]'),
      );
      const previousOffset = scrollView?.scrollTop;
      scrollView?.scrollBy(0, scrollView.scrollHeight);
      return scrollView?.scrollTop !== previousOffset;
    });
}

async function captureBothSchemes(page, pathPrefix) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}.png` });
  }
}

test.describe.configure({ mode: 'parallel' });

for (const [deviceName, { hasLargeText, ...viewport }] of Object.entries(
  DEVICES,
)) {
  test.describe(deviceName, () => {
    test.use({
      viewport,
      deviceScaleFactor: 2,
      allowedErrorPattern: /render error/i,
    });

    for (const [stateName, openState] of Object.entries(STATES)) {
      test(stateName, async ({ page }) => {
        const app = new AppDriver(page);
        await app.simulate('setClock', '2027-01-09T21:41');
        await openState(app);
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        if (hasLargeText) {
          await enlargeText(page);
        }

        const pathPrefix = `out/screenshots/${deviceName}/${stateName}`;
        await captureBothSchemes(page, pathPrefix);
        if (await scrollToEnd(page)) {
          await captureBothSchemes(page, `${pathPrefix}.scrolled`);
        }
      });
    }
  });
}
