const { defineConfig } = require('@playwright/test');
const { phoneInChromium } = require('./test/support/chromium');

const PORT = 5199;

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 15000 },
  use: phoneInChromium,
  // The development server, because only there does React print its warnings.
  webServer: { command: `npm run dev -- --mode test --port ${PORT} --strictPort`, port: PORT },
});
