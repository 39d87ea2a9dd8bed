const { defineConfig } = require('@playwright/test');

const { PHONE_CONTEXT_OPTIONS } = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  // The default is one worker on two cores, but the longest tests mostly wait for the app's timers.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Headless Chromium draws the map in software, which is slow on a small machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [{ name: 'acceptance' }, { name: 'screenshots', testMatch: 'screenshots.capture.js' }],
});
