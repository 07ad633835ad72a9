import axe from 'axe-core';
import { expect, test } from './app';
import { WALKS } from './everyScreen';

/** Runs in the page. */
async function findFaults() {
  const { violations } = await window.axe.run();
  const visible = (selector) => [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility())
    .map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      box: element.getBoundingClientRect(),
    }));

  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...visible('button, input, textarea, [role=tab], [aria-checked]')
      .filter(({ box }) => Math.min(box.width, box.height) < 44)
      .map(({ name }) => `smaller than 44: ${name}`),
    ...visible('button, [dir=auto]')
      .filter(({ box }) => box.left < 0 || box.right > window.innerWidth)
      .map(({ name }) => `off the side: ${name}`),
  ];
}

for (const [colorScheme, width, height] of [
  ['light', 390, 844],
  ['dark', 320, 568],
]) {
  test.describe(`${colorScheme}, ${width} wide`, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [name, walk] of Object.entries(WALKS)) {
      test(`${name}: no axe violation, small target or overflow`, async ({ page, app }) => {
        await page.clock.install();
        await page.goto('/');
        await walk({ page, app }, async (screen, shownOn = page) => {
          // A modal gets its role a moment after it appears.
          await expect(shownOn.locator('[aria-modal]:not([role])')).toHaveCount(0);
          await shownOn.evaluate(axe.source);
          expect.soft(await shownOn.evaluate(findFaults), screen).toEqual([]);
        });
      });
    }
  });
}
