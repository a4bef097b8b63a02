// Browser tests run on the web export in dist/, served as plain static files.

const { defineConfig } = require('@playwright/test');

const { launchOptions } = require('./scripts/chromium');

const PORT = 4173;

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 400_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 1024, height: 768 },
    hasTouch: true,
    launchOptions: launchOptions(),
  },
  webServer: { command: `sirv dist --quiet --port ${PORT}`, port: PORT },
});
