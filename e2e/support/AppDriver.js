const { expect } = require('@playwright/test');

const WELCOME_PAGE_COUNT = 3;

/** Operates the app in the preview as a user does. */
class AppDriver {
  constructor(page) {
    this.page = page;
    this.screen = page.getByTestId('phone-screen');
  }

  /** Calls a method of `globalThis.simulator`. */
  simulate(methodName, ...args) {
    return this.page.evaluate(
      ([name, values]) => globalThis.simulator[name](...values),
      [methodName, args],
    );
  }

  getText(text) {
    return this.screen
      .getByText(text, { exact: true })
      .filter({ visible: true });
  }

  getButton(name) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getLimitField() {
    return this.screen.getByLabel('Daily limit in minutes');
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  pressSystemControl(testId) {
    return this.screen.getByTestId(testId).click();
  }

  openTab(name) {
    return this.pressButton(name);
  }

  async startHold(name) {
    await this.getButton(name).hover();
    await this.page.mouse.down();
  }

  async holdButton(name, durationMs) {
    await this.startHold(name);
    await this.page.waitForTimeout(durationMs);
    await this.page.mouse.up();
  }

  async restartApp() {
    await this.simulate('terminateApp');
    await this.simulate('launchApp');
  }

  async openPermission() {
    for (let pageIndex = 0; pageIndex < WELCOME_PAGE_COUNT; pageIndex += 1) {
      await this.pressButton('Continue');
    }
  }

  async openPickApps() {
    await this.openPermission();
    await this.pressButton('Allow');
    await this.pressSystemControl('system-prompt-allow');
  }

  async pickItems(itemIndexes) {
    await this.pressButton('Choose apps');
    for (const itemIndex of itemIndexes) {
      await this.screen
        .getByTestId('system-picker-item')
        .nth(itemIndex)
        .click();
    }
    await this.pressSystemControl('system-picker-done');
  }

  async openSetLimit() {
    await this.openPickApps();
    await this.pickItems([0, 1, 2]);
    await this.pressButton('Save');
  }

  async completeOnboarding(limitMin) {
    await this.openSetLimit();
    await this.getLimitField().fill(String(limitMin));
    await this.pressButton('Save');
    await expect(this.getText('Active')).toBeVisible();
  }
}

module.exports = { AppDriver };
