const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./scripts/launchOptions');

module.exports = defineConfig({
  globalSetup: './test/e2e/globalSetup.js',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 55000,
  expect: { timeout: 10000 },
  reporter: 'dot',
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'takeScreenshots.js' },
  ],
});
