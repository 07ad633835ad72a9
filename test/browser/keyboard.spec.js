import { expect, test } from './app';

// A browser shows no keyboard, but a shorter window takes the same room.
test('with room taken for a keyboard, the field and its Save button stay in view', async ({ page, app }) => {
  const forms = {
    Notes: () => app.tap('Locks', 'Add lock'),
    'Pin count': () => app.tap('Locks', 'Add lock'),
    Item: () => app.tap(/^Green/, 'Edit', /^Rename or delete/),
    Note: () => app.tap('Timer', 'Start', 'Stop'),
  };

  for (const [label, open] of Object.entries(forms)) {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/?sample');
    await open();
    await app.field(label).click();
    await page.setViewportSize({ width: 320, height: 330 });
    await expect(app.field(label)).toBeInViewport({ ratio: 1 });
    await expect(app.control('Save')).toBeInViewport({ ratio: 1 });
  }
});
