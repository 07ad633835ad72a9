const fs = require('node:fs');
const path = require('node:path');

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const found = process.env.CHROMIUM_PATH || process.env.PATH.split(path.delimiter)
    .flatMap((folder) => PROGRAMS.map((program) => path.join(folder, program)))
    .find((candidate) => fs.existsSync(candidate));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** Playwright options for a phone-sized page in the system's Chromium. */
const phoneInChromium = {
  launchOptions: { executablePath: findChromium() },
  viewport: { width: 390, height: 844 },
  permissions: ['clipboard-read', 'clipboard-write'],
  actionTimeout: 30000,
};

module.exports = { phoneInChromium };
