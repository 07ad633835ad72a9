import { expect, test } from './app';

test.beforeEach(({ page }) => page.goto('/'));

async function writeChecklist(app, belt, items) {
  await app.tap('Roadmap', belt, 'Add items');
  for (const item of items) {
    await expect(app.field('New item')).toBeFocused();
    await app.field('New item').fill(item);
    await app.field('New item').press('Enter');
    await expect(app.text(item)).toBeVisible();
  }
  await app.tap('Done');
}

test('7. Belt checklist and earning', async ({ page, app }) => {
  await writeChecklist(app, /^White/, ['Open a lock', 'Say hello']);
  await app.tap('Open a lock');
  await expect(app.text('1 of 2 requirements')).toBeVisible();
  await expect(app.control('Mark belt earned')).toBeDisabled();

  await app.tap('Say hello', 'Mark belt earned', /^Mark earned on/, 'Go back');
  await expect(page.getByLabel('Current rank: White')).toBeVisible();
});

test('9. Submission post copy', async ({ page, app }) => {
  await app.addLock('Brass 4-pin');
  await app.run();
  await app.tap('Stop', 'Success');
  const best = (await app.digits.textContent()).slice(0, 5);
  await app.tap('Save');

  await writeChecklist(app, /^Yellow/, ['Pick it', 'Pick it again', 'Post a photo']);
  await app.tap('Build submission');
  for (const item of ['Pick it', 'Pick it again']) {
    await app.tap(item, `Lock for ${item}: Choose a lock`, 'Brass 4-pin');
  }
  await app.tap('Preview', 'Copy');

  await expect(app.text('Post copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`# Belt submission: Yellow

- Pick it — Brass 4-pin — best ${best}
- Pick it again — Brass 4-pin — best ${best}

## Still missing

- Post a photo`);
});

test('an intro typed just before a reload is kept', async ({ page, app }) => {
  await app.tap('Build submission', 'Next');
  await app.field('Intro (optional)').fill('Just in time');
  await page.reload();
  await app.tap('Build submission', 'Next');
  await expect(app.field('Intro (optional)')).toHaveValue('Just in time');
});
