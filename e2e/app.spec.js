const { AppDriver } = require('./support/AppDriver');
const { expect, test: previewTest } = require('./support/fixtures');

const test = previewTest.extend({
  app: async ({ page }, runTest) => {
    const app = new AppDriver(page);
    await app.simulate('setClock', '2027-01-06T14:00');
    await runTest(app);
  },
});

async function openAskForTime(app) {
  await app.completeOnboarding(5);
  await app.simulate('addUsage', 5);
  await app.pressButton('Ask for time');
}

test('a new user goes from set-up through a pause and extra time to a streak and a report', async ({
  app,
}) => {
  await app.completeOnboarding(5);
  await app.pressButton('Turn on');
  await app.pressSystemControl('system-prompt-allow');
  await expect(app.getButton('Turn on')).toBeHidden();

  await app.simulate('terminateApp');
  await app.simulate('openChatApp');
  await app.simulate('addUsage', 5);
  await expect(app.getText('You used your 5 minutes today')).toBeVisible();

  await app.pressButton('Ask for time');
  await app.getText('Tap to choose 15 or 30 more minutes.').click();
  await app.holdButton('Hold to unlock', 3400);
  await expect(app.getText('Extra time until 14:20')).toBeVisible();

  await app.simulate('advanceClock', 2 * 24 * 60);
  await expect(app.screen.getByLabel('Current streak: 1 day')).toBeVisible();

  await app.openTab('Report');
  await expect(app.getButton('Wednesday, 5 of 5 minutes, over')).toBeVisible();
});

test('a hold released at 2 s grants nothing', async ({ app, page }) => {
  await openAskForTime(app);

  await app.holdButton('Hold to unlock', 2000);
  await page.waitForTimeout(1500);

  await expect(app.getText('Released too soon.')).toBeVisible();
  expect(await app.simulate('isShielded')).toBe(true);
});

test('a hold of 3 s lifts the shield', async ({ app }) => {
  await openAskForTime(app);

  await app.holdButton('Hold to unlock', 3400);

  await expect.poll(() => app.simulate('isShielded')).toBe(false);
});

test('a hold survives a finger that drifts', async ({ app, page }) => {
  await openAskForTime(app);
  const { x, y, width, height } = await app
    .getButton('Hold to unlock')
    .boundingBox();

  await app.startHold('Hold to unlock');
  await page.mouse.move(x + width / 2, y + height / 2 + 25, { steps: 5 });

  await expect(app.getText('Extra time until 14:20')).toBeVisible();
});

test('the stepper repeats while held and stops at the lowest limit', async ({
  app,
}) => {
  await app.openSetLimit();

  await app.startHold('Decrease limit');

  await expect(app.getLimitField()).toHaveValue('5');
});

test('the limit line meets the top of a bar that equals the limit', async ({
  app,
}) => {
  await app.simulate('loadHistory', [{ usedMin: 60 }], 30);
  await app.openTab('Report');
  await app.getButton('Wednesday, 30 of 30 minutes, over').waitFor();

  const chart = app.screen.getByTestId('week-chart');
  const lineTop = await chart
    .locator('path')
    .last()
    .evaluate(path => path.getBoundingClientRect().top);
  const barTops = await chart
    .locator('div')
    .evaluateAll(elements =>
      elements
        .filter(element => element.style.backgroundColor === 'rgb(180, 83, 9)')
        .map(element => element.getBoundingClientRect().top),
    );

  expect(Math.abs(barTops.at(-1) - lineTop)).toBeLessThanOrEqual(1);
});

for (const tabName of ['Home', 'Report', 'Settings']) {
  test(`every control on ${tabName} is at least 44 pt on the smallest phone`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await app.simulate('loadHistory', [{ usedMin: 20 }], 30);
    await app.openTab(tabName);

    const smallControlNames = await page
      .getByTestId('tilmorrow-app')
      .getByRole('button')
      .evaluateAll(controls =>
        controls
          .filter(
            control => Math.min(control.offsetWidth, control.offsetHeight) < 44,
          )
          .map(control => control.ariaLabel),
      );

    expect(smallControlNames).toEqual([]);
  });
}
