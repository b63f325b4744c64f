const { defineConfig } = require('@playwright/test');
const findChromium = require('./dev/scripts/findChromium');

module.exports = defineConfig({
  globalSetup: './test/e2e/servePreview.js',
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 30000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'browser', testDir: 'test/e2e' },
    { name: 'bench', testDir: 'bench', timeout: 1800000 },
  ],
});
