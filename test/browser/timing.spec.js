import { drive, expect, test } from './app';

test.beforeEach(async ({ page, app }) => {
  await page.goto('/');
  await app.addLock('Brass 4-pin');
});

test('a pick is timed and saved, with a reload while running, while stopped and after Save', async ({
  page,
  app,
}) => {
  await app.run();
  await page.reload();
  await app.tap('Timer, running', 'Stop', 'Success');
  await app.field('Note').fill('Light tension');
  const time = await app.digits.textContent();

  await page.reload();
  await app.tap('Timer');
  await expect(app.digits).toHaveText(time);
  await app.tap('Save');
  await expect(app.text('New personal best')).toBeVisible();
  await expect(app.text('Badge unlocked: First Pick')).toBeVisible();

  await page.reload();
  await app.tap('Log');
  await expect(app.logRows).toHaveAccessibleName(
    new RegExp(`${time}, .*Light tension, Best, Success$`),
  );
  await app.tap('Locks');
  await expect(app.control(/^Brass 4-pin/)).toContainText(`${time.slice(0, 5)}OwnedOpened`);
  await app.tap('Badges');
  await expect(page.getByLabel(/^First Pick, unlocked/)).toBeVisible();
});

test('an unload is held back while a store is pending', async ({ page, app }) => {
  await app.tap('Timer');
  const isHeld = await app.control('Start').evaluate((start) => {
    start.click();
    return !window.dispatchEvent(new Event('beforeunload', { cancelable: true }));
  });
  expect(isHeld).toBe(true);
  await page.waitForFunction(() => window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
});

test('a double tap on Start, Stop or Save does no harm', async ({ app }) => {
  await app.tap('Timer');
  await app.control('Start').dblclick();
  await expect(app.digits).not.toHaveText(/^00:00/);

  await app.control('Stop').dblclick();
  await expect(app.control('Success')).not.toBeChecked();
  await expect(app.text('Choose Success or Fail first.')).toBeHidden();

  await app.tap('Success');
  await app.control('Save').dblclick();
  await expect(app.digits).toHaveText('00:00.00');
  await app.tap('Log');
  await expect(app.logRows).toHaveCount(1);
  await expect(app.control('Timer, running')).toBeHidden();
});

test('Stop acts on touch-down anywhere on the display, and from the keyboard', async ({
  page,
  app,
}) => {
  await app.run();
  await page.mouse.move(60, 260);
  await page.mouse.down();
  await expect(app.control('Resume')).toBeVisible();
  await page.mouse.up();

  await app.tap('Resume');
  await app.control('Stop').press('Space');
  await expect(app.control('Resume')).toBeVisible();
});

test('deleting a lock still takes its sessions after the file has been stored', async ({ app }) => {
  await app.run();
  await app.tap('Stop', 'Fail', 'Save', 'Locks', /^Brass 4-pin/, 'Delete lock', 'Delete', 'Log');
  await expect(app.text('No sessions yet — time your first pick.')).toBeVisible();
});

test('a second tab waits for the first to close', async ({ page, context, app }) => {
  await app.run();
  const secondPage = await context.newPage();
  const second = drive(secondPage);
  await secondPage.goto('/');
  await expect(second.text(/Last Pin is open in another tab/)).toBeVisible();

  await page.close();
  await second.tap('Retry', 'Locks');
  await expect(second.text('Brass 4-pin')).toBeVisible();
});

test('a wide window frames the app, and links to sample data in a store of its own', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ width: 390, height: 844 });

  await page.getByRole('link', { name: 'Try it with sample data' }).click();
  await app.tap('Locks');
  await expect(app.text('American 1100')).toBeVisible();
  await page.getByRole('link', { name: 'Back to your own data' }).click();
  await app.tap('Locks');
  await expect(app.text('0 of 1 opened')).toBeVisible();
});
