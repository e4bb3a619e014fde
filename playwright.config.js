const { defineConfig } = require('@playwright/test');
const which = require('which');

const PORT = 4179;

module.exports = defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // The process's zone must affect no result, so the browser gets one that no test location has.
    timezoneId: 'Pacific/Kiritimati',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'dev/screenshots' },
    { name: 'benchmarks', testDir: 'benchmarks/browser', timeout: 900_000 },
  ],
  webServer: {
    command: `sirv build/preview --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
  },
});
