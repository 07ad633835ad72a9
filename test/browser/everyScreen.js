/**
 * Walks through every screen, dialog, empty state and error, calling `look(name)` at each.
 */

import { readFixture } from '../support/fixtures';

const LONG_NAME = 'Burg Wächter Gamma 700/55 high-security padlock, second copy';
const LONG_ITEM = `${'Pick it on video in one unbroken shot, '.repeat(5)}again`;
const LONG_ADDRESS = `https://example.com/${'x'.repeat(80)}`;

const asFile = (text) => ({
  name: 'backup.json',
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

/** The longest names, items and times that there can be, with all but one belt earned. */
function extremes() {
  const file = JSON.parse(readFixture('v1/export.json'));
  const black = file.belts.at(-1);
  const earned = (belt) => ({ ...belt, earnedAt: file.lastExportAt });
  return asFile(
    JSON.stringify({
      ...file,
      belts: [...file.belts.slice(0, -1).map(earned), black],
      locks: file.locks.map((lock) => ({ ...lock, name: lock.owned ? LONG_NAME : 'W'.repeat(60) })),
      sessions: file.sessions.map((session) => ({ ...session, durationMs: 14400000 })),
      requirements: file.requirements.map((item, order) => ({
        ...item,
        order,
        beltId: black.id,
        text: item.lockId ? LONG_ITEM : `${item.text} ${LONG_ADDRESS}`,
      })),
    }),
  );
}

/** Each stop is its name, then the taps or other actions that lead to it from the one before. */
async function walk(app, look, stops) {
  for (const [name, ...steps] of stops) {
    for (const step of steps) await (typeof step === 'function' ? step() : app.tap(step));
    await look(name);
  }
}

async function importExtremes(app) {
  await app.tap('Settings');
  await app.chooseFile(extremes());
  await app.control('Replace').hover();
}

export const WALKS = {
  'a fresh install': ({ app }, look) => walk(app, look, [
    ['Roadmap, unranked', 'Roadmap'],
    ['Timer, empty', 'Timer'],
    ['Log, empty', 'Log'],
    ['Badges, locked', 'Badges'],
    ['Locks, empty', 'Locks'],
    ['Lock Form, with errors', 'Add lock', () => app.field('Pin count').fill('4.5'), 'Save'],
    ['Discard changes', 'Go back'],
    ['Belt Detail, empty and blocked', 'Discard', 'Roadmap', /^Yellow/, 'Mark belt earned'],
    ['Builder, empty', 'Build submission'],
    ['Preview, empty', 'Preview'],
    ['Edit mode, with an error', 'Back', 'Add items', 'Add'],
    ['Settings', 'Go back', 'Go back', 'Go back', 'Settings'],
    ['Import error', () => app.chooseFile(asFile('{"app')), () => app.control('Dismiss').hover()],
  ]),

  'timing, at the limits': ({ page, app }, look) => walk(app, look, [
    ['Replace all', () => importExtremes(app)],
    ['Locks', 'Replace', 'Go back', 'Locks'],
    ['Lock Detail', /^Burg/],
    ['Delete lock', 'Delete lock'],
    ['Timer, running', 'Cancel', 'Time this lock', 'Start'],
    ['Timer, at the limit', () => page.clock.fastForward('05:00:00'), 'Save'],
    ['Discard attempt', 'Reset'],
    ['Lock picker', 'Cancel', 'Change lock'],
    ['New best', /^WWW/, 'Success', 'Save'],
    ['Log', 'Log'],
    ['Session', /^Burg.*Best/],
    ['Log, no matches', 'Close', 'Fail', /^Filter by lock/, /^Burg/],
    ['Locks, no matches', 'Locks', () => app.field('Search locks').fill('zzz')],
    ['Badges', 'Badges'],
  ]),

  'belts, at the limits': ({ app }, look) => walk(app, look, [
    ['Erase all', () => importExtremes(app), 'Replace', /^Erase all/],
    ['Reset ladder', 'Cancel', /^Reset belt/],
    ['Builder, step 1', 'Cancel', 'Go back', 'Build submission'],
    ['Builder, step 2', 'Next'],
    ['Session picker', /^Session for Pick it/],
    ['Builder, step 3', 'Close', 'Preview'],
    ['Markdown', 'Markdown', 'Copy'],
    ['Belt Detail', 'Go back', /^Black/],
    ['Edit mode', 'Edit'],
    ['Edit item', /^Rename or delete: Pick it/],
    ['Calendar', 'Close', 'Done', /^Post a photo/, 'Mark belt earned'],
    ['Clear belt', /^Mark earned on/, 'Clear belt'],
    ['Roadmap, black', 'Cancel', 'Go back', () => app.text('Current rank').hover()],
  ]),

  'a second tab': async ({ page, app }, look) => {
    await app.tap('Roadmap');
    const second = await page.context().newPage();
    await second.goto(page.url());
    await second.getByRole('button', { name: 'Retry' }).hover();
    await look("Couldn't open", second);
  },
};
