const { defineConfig } = require('@playwright/test');
const { phoneInChromium } = require('../test/support/chromium');

const PORT = 5198;

// The benchmark and the screenshots both drive the production browser build.
module.exports = defineConfig({
  outputDir: '../build/script-results',
  workers: 1,
  timeout: 0,
  reporter: 'list',
  use: { ...phoneInChromium, actionTimeout: 300000 },
  projects: [
    { name: 'bench', testMatch: 'bench/index.js' },
    { name: 'screenshots', testMatch: 'screenshots.js', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: `npm run preview -- --port ${PORT} --strictPort`, port: PORT },
});
