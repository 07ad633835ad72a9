import { expect, test } from './app';

test('deep in the Log, an edit, a delete and a visit elsewhere keep the scroll position', async ({
  page,
  app,
}) => {
  await page.goto('/?sample');
  await app.tap('Log');
  const scroller = await app.logRows.first().evaluateHandle((row) => {
    let element = row;
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element;
  });
  await expect
    .poll(
      () => scroller.evaluate((list) => {
        list.scrollBy(0, 400);
        return list.scrollTop;
      }),
      { intervals: [100], timeout: 60000 },
    )
    .toBeGreaterThan(8000);

  const rowAt = async (minY) => (
    await page.waitForFunction(
      ([list, top]) => {
        const row = [...list.querySelectorAll('button')].find(
          (each) => each.getBoundingClientRect().y > top,
        );
        return row && { name: row.ariaLabel, y: Math.round(row.getBoundingClientRect().y) };
      },
      [scroller, minY],
    )
  ).jsonValue();
  async function below() {
    // Waits out the double-tap shield. Playwright would otherwise scroll to get around it.
    await app.control('Log').hover();
    return (await rowAt(450)).name;
  }
  await below();
  const anchor = await rowAt(200);

  await app.tap(await below());
  await app.field('Note').fill('Edited');
  await app.tap('Save');
  await expect(app.control(/Edited/)).toBeInViewport();
  expect(await rowAt(200)).toEqual(anchor);

  await app.tap(await below(), 'Delete session', 'Delete');
  await expect(app.control(/Edited/)).toBeHidden();
  expect(await rowAt(200)).toEqual(anchor);

  await app.tap('Locks', /^Gamma/, 'Go back', 'Log');
  await expect.poll(() => rowAt(200)).toEqual(anchor);
});
