import fs from 'node:fs/promises';
import { expect, test } from './app';

const contentsOf = async (download) => JSON.parse(await fs.readFile(await download.path(), 'utf8'));

test('11. Export and import round-trip', async ({ page, app }) => {
  await page.goto('/?sample');
  await app.tap('Settings');
  const download = await app.exportFile();
  expect(download.suggestedFilename()).toMatch(/^last-pin-\d{4}-\d\d-\d\d\.json$/);

  await app.tap(/^Erase all data/, 'Erase', 'Go back');
  await page.reload();
  await expect(app.text('Unranked')).toBeVisible();

  await app.tap('Settings');
  await app.chooseFile(await download.path());
  await app.tap('Replace', 'Go back');
  await page.reload();
  await expect(page.getByLabel('Current rank: Orange')).toBeVisible();

  await app.tap('Settings');
  const original = await contentsOf(download);
  expect(original.sessions.length).toBeGreaterThan(100);
  expect(await contentsOf(await app.exportFile())).toEqual({
    ...original,
    lastExportAt: expect.any(String),
  });
});

test('12. No network', async ({ page, context, app }) => {
  await page.goto('/');
  await expect(app.text('Unranked')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));

  await app.addLock('Brass 4-pin');
  await app.run();
  await app.tap('Stop', 'Success', 'Save', 'Log', /, Success$/, 'Save', 'Badges');
  await app.tap('Locks', /^Brass 4-pin/, 'Go back', 'Roadmap', /^White/, 'Add items');
  await app.field('New item').fill('Pick it');
  await app.tap('Done', 'Pick it', 'Mark belt earned', /^Mark earned on/, 'Build submission');
  await app.field('Photo or video link for Pick it').fill('https://example.com/clip.png');
  await app.tap('Preview', 'Copy');
  await app.text('https://example.com/clip.png').click();
  await app.tap('Go back', 'Go back', 'Settings');
  const download = await app.exportFile();
  await app.tap(/^Reset belt ladder/, 'Reset', /^Erase all data/, 'Erase');
  await app.chooseFile(await download.path());
  await app.tap('Replace');

  await expect(app.text('Data imported')).toBeVisible();
  expect(requests).toEqual([]);
});

test('each step of an import is on screen for a frame', async ({ page, app }) => {
  await page.goto('/');
  await app.tap('Settings');
  const painted = await page.evaluateHandle(() => {
    const steps = new Set();
    (function watch() {
      steps.add(document.querySelector('[role=status]')?.textContent);
      requestAnimationFrame(watch);
    }());
    return steps;
  });

  await app.chooseFile('test/fixtures/v1/export.json');
  await app.tap('Replace');
  await expect(app.text('Data imported')).toBeVisible();
  expect(await painted.evaluate((steps) => [...steps].filter(Boolean))).toEqual([
    'Reading the file…',
    'Checking the file…',
    'Replacing your data…',
  ]);
});
