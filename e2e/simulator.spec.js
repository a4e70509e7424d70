/* global simulator */
const { expect, loadPreview, test } = require('./support/fixtures');

function getPhoneState(page) {
  return page.evaluate(() => simulator.getState());
}

async function loadSampleWeeks(page) {
  await page.getByTestId('panel-load-history').click();
  await expect(page.getByText('Current streak')).toBeVisible();
}

async function openPauseScreen(page) {
  await loadSampleWeeks(page);
  await page.getByTestId('panel-usage-limit').click();
  await page.getByTestId('panel-open-chat').click();
}

async function countCrashReports(page) {
  const requests = await page.evaluate(() => simulator.getApiRequests());
  return requests.filter(({ url }) => url === '/crash').length;
}

test('runs the clock in real time by default', async ({ page }) => {
  const startMs = Date.now();

  await expect
    .poll(async () => (await getPhoneState(page)).nowMs)
    .toBeGreaterThan(startMs);
});

test.describe('with a stopped clock', () => {
  test.beforeEach(({ page }) =>
    page.evaluate(() => simulator.setClock('2027-01-09T10:00')),
  );

  test('keeps the phone’s state across a reload', async ({ page }) => {
    await page.getByTestId('panel-usage-15').click();

    await loadPreview(page);

    await expect(page.getByTestId('panel-clock')).toHaveText('10:15');
    await expect(page.getByTestId('panel-usage')).toHaveText('15m');
  });

  test('returns to a new phone on reset', async ({ page }) => {
    await openPauseScreen(page);

    await page.getByTestId('panel-reset').click();

    expect(await getPhoneState(page)).toMatchObject({
      appState: 'active',
      authorizationStatus: 'notDetermined',
      isShielded: false,
      policy: null,
    });
  });

  test('remounts the app when it terminates and launches in one tick', async ({
    page,
  }) => {
    const appRoot = await page
      .getByTestId('tilmorrow-app')
      .locator('> *')
      .first()
      .elementHandle();

    await page.evaluate(() => {
      simulator.terminateApp();
      simulator.launchApp();
    });

    await expect
      .poll(() => appRoot.evaluate(element => element.isConnected))
      .toBe(false);
  });

  test('covers the chat app with the policy’s text at the limit', async ({
    page,
  }) => {
    await openPauseScreen(page);

    await expect(page.getByTestId('system-shield')).toContainText(
      'You used your 30 minutes today',
    );
  });

  test('hides a notification banner after its timeout', async ({ page }) => {
    await openPauseScreen(page);

    await page.getByTestId('system-shield-ask').click();

    await expect(page.getByTestId('system-notification')).toBeVisible();
    await expect(page.getByTestId('system-notification')).toBeHidden();
  });
});

test.describe('in a narrow window', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('fills the viewport with the app', async ({ page }) => {
    const bounds = await page.getByTestId('tilmorrow-app').boundingBox();

    expect(bounds).toEqual({ x: 0, y: 0, width: 375, height: 667 });
  });

  test('keeps the panel behind a toggle', async ({ page }) => {
    await expect(page.getByTestId('panel')).toBeHidden();

    await page.getByTestId('panel-toggle').click();

    await expect(page.getByTestId('panel')).toBeVisible();
  });
});

test.describe('a simulated crash', () => {
  test.use({ allowedErrorPattern: /Simulated (uncaught|render) error/ });
  test.beforeEach(({ page }) => loadSampleWeeks(page));

  for (const errorKind of ['uncaught', 'render']) {
    test(`reaches the stand-in: ${errorKind} error`, async ({ page }) => {
      const initialCount = await countCrashReports(page);

      await page.getByTestId('panel-tab-api').click();
      await page.getByTestId(`panel-${errorKind}-error`).click();

      await expect.poll(() => countCrashReports(page)).toBe(initialCount + 1);
    });
  }

  test('fails only one render, so that the app can recover', async ({
    page,
  }) => {
    await page.evaluate(() => simulator.triggerRenderError());

    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(page.getByText('Current streak')).toBeVisible();
  });
});
