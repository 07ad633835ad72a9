/**
 * Remakes the README's pictures from the sample data.
 */

import { test } from '@playwright/test';
import { drive } from '../test/browser/app';

const ANIMATIONS_MS = 800;

test('screenshots', async ({ page }) => {
  const app = drive(page);

  async function shoot(name, colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATIONS_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.install({ time: '2027-01-07T19:00:00' });
  await page.goto('/?sample');
  await app.tap('Roadmap');
  await shoot('roadmap', 'dark');

  await app.tap('Locks', /^American 1100/, 'Time this lock', 'Start');
  await page.clock.fastForward('01:12');
  await app.tap('Stop', 'Success', 'Save');
  await shoot('timer', 'dark');

  await app.tap('Locks', /^American 1100/);
  await shoot('lock', 'light');

  await app.tap('Go back', 'Roadmap', 'Build submission', 'Next', 'Preview');
  await shoot('submission', 'light');
});
