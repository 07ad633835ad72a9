import { expect, test } from './app';

test.use({ hasTouch: true });

const centreOf = async (control) => {
  const box = await control.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

test('a finger that rests on the display stops the stopwatch, and presses nothing on lifting', async ({
  page,
  context,
  app,
}) => {
  await page.goto('/?sample');
  await app.tap('Timer', 'Start', 'Stop');
  const whereResumeAppears = await centreOf(app.control('Resume'));
  await app.tap('Resume');
  await app.control('Stop').hover();

  const devtools = await context.newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [whereResumeAppears],
  });
  await page.waitForTimeout(400);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await app.tap('Success');
  await expect(app.control('Resume')).toBeVisible();
});

test('a dialog ignores a tap that comes as it opens', async ({ page, app }) => {
  await page.clock.install();
  await page.goto('/');
  await app.tap('Settings');
  await app.control(/^Erase all data/).hover();
  await page.clock.pauseAt(Date.now() + 60000);

  await app.tap(/^Erase all data/);
  const { x, y } = await centreOf(app.control('Erase'));
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await app.tap('Cancel');
  await expect(app.text('All data erased')).toBeHidden();
});
