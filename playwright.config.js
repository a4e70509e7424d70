const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

// Differs from the default of `npm run dev`, so that both can run at once.
const PORT = process.env.PORT || '8190';
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  // All tests share the mode and the request list of one API stand-in.
  workers: 1,
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: 'e2e/*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: BASE_URL,
    timezoneId: 'Europe/Berlin',
    // Tall enough to show the default phone unscaled.
    viewport: { width: 1280, height: 900 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: {
    command: 'node dev/start-preview.js',
    env: { PORT },
    url: BASE_URL,
  },
});
