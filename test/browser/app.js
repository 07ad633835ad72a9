/**
 * Drives the app in Chromium. Any console error or warning fails the test.
 */

import { test as base, expect } from '@playwright/test';

const ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

export function drive(page) {
  // A modal comes last in the page, so the last match is the one in front.
  const control = (name) => ROLES
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((any, next) => any.or(next))
    .last();

  const app = {
    control,
    digits: page.getByRole('timer'),
    logRows: page.getByRole('button', { name: /, (Success|Fail)$/ }),
    field: (name) => page.getByRole('textbox', { name, exact: true }).last(),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),

    async tap(...names) {
      for (const name of names) await control(name).click();
    },

    async addLock(name) {
      await app.tap('Locks', 'Add lock');
      await app.field('Name').fill(name);
      await app.tap('Save');
    },

    async exportFile() {
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(/^Export all/)]);
      return download;
    },

    async chooseFile(file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(/^Import/)]);
      await chooser.setFiles(file);
    },

    /** Starts, and waits until the attempt is too long for "Save anyway?". */
    async run() {
      await app.tap('Timer', 'Start');
      await expect(app.digits).not.toHaveText(/^00:00/);
    },
  };
  return app;
}

export const test = base.extend({
  app: async ({ page }, use) => {
    const complaints = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    page.on('pageerror', (error) => complaints.push(error.stack));
    await use(drive(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
