import { screen } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '../../../src/rules/backup/file';
import { createMemoryRepository } from '../../fakes/repository';
import { launchWithLock, launchWithSample } from '../../support/phone';
import { HOUR, unlockedKeys } from '../../support/records';
import {
  control,
  digits,
  field,
  hasControl,
  settle,
  tap,
  toasts,
  type,
  visibleText,
} from '../../support/user';

const never = () => new Promise(() => {});

async function exportAndEdit(phone, edit = (file) => file) {
  await tap('Export all data');
  phone.files.offer(JSON.stringify(edit(JSON.parse(phone.files.shared.at(-1).text))));
}

describe('export', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithLock([42], 'Settings');
  });

  test('shares a dated file, and shows the same moment in Settings', async () => {
    global.setTimeZone('Pacific/Auckland');
    expect(visibleText()).toContain('Never exported');
    await tap('Export all data');

    const [{ path, text }] = phone.files.shared;
    expect(path).toBe('cache/last-pin-2027-01-08.json');
    expect(JSON.parse(text).lastExportAt).toBe('2027-01-07T19:01:00.000Z');
    expect(visibleText()).toContain('Last exported 8 Jan 2027, 08:01');
  });

  test('keeps its temporary file until the next export or launch, even if a share hangs', async () => {
    jest.spyOn(phone.files, 'share').mockImplementation(never);
    await tap('Export all data');
    await phone.wait(24 * HOUR);
    await tap('Export all data');
    expect([...phone.files.disk.keys()]).toEqual(['cache/last-pin-2027-01-08.json']);

    phone.kill();
    await phone.launch();
    expect(phone.files.disk.size).toBe(0);
  });

  test.each(['writeExport', 'share'])(
    'shows an error and changes nothing when %s fails',
    async (call) => {
      await tap('Export all data');
      const before = phone.tables();
      await phone.wait(HOUR);
      jest.spyOn(phone.files, call).mockRejectedValue(new Error('ENOSPC'));
      await tap('Export all data');

      expect(visibleText()).toContain("Couldn't export");
      expect(phone.tables()).toEqual(before);
    },
  );

  test('still hands the file over when the database can no longer be written', async () => {
    phone.failNextWrite();
    await tap('Export all data');
    expect(phone.files.shared).toHaveLength(1);
  });

  test('says when the file is too large to come back', async () => {
    jest
      .spyOn(phone.files, 'writeExport')
      .mockResolvedValue({ path: 'big', size: MAX_FILE_BYTES + 1 });
    await tap('Export all data');
    expect(visibleText()).toContain('This export is too large to import');
  });
});

describe('import', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithLock([50, 70], 'Settings');
  });

  test('asks with the counts on both sides, and either cancel is silent', async () => {
    await tap('Import from JSON');
    await exportAndEdit(phone, (file) => ({ ...file, sessions: file.sessions.slice(1) }));
    const before = phone.tables();
    await tap('Import from JSON');
    expect(
      screen.getByText(/^The file has 1 lock, 1 session .* replace the 1 lock, 2 sessions /s),
    ).toBeVisible();
    await tap('Cancel');

    expect(toasts()).toEqual([]);
    expect(hasControl('Dismiss')).toBe(false);
    expect(phone.tables()).toEqual(before);
  });

  test('names bad row 900 of 1,000 until dismissed, and changes nothing', async () => {
    const message = 'Session 900: durationMs must be a whole number';
    await exportAndEdit(phone, (file) => ({
      ...file,
      sessions: Array.from({ length: 1000 }, (_, index) => ({
        ...file.sessions[0],
        id: `session-${index}`,
        durationMs: index < 899 ? 5000 : 1.5,
      })),
    }));
    const before = phone.tables();
    await tap('Import from JSON');
    await settle(HOUR);

    expect(visibleText()).toContain(message);
    expect(phone.tables()).toEqual(before);
    await tap('Dismiss');
    expect(visibleText()).not.toContain(message);
  });

  test('works out the best, opened and badges for itself', async () => {
    await exportAndEdit(phone, ({ sessions: [flagged, other], locks: [lock], ...file }) => ({
      ...file,
      locks: [{ ...lock, opened: false }],
      sessions: [flagged, { ...other, durationMs: 30000 }],
      badges: [],
    }));
    await tap('Import from JSON', 'Replace', 'Go back', 'Locks');
    expect(visibleText()).toEqual(expect.arrayContaining(['00:30', 'Opened']));
    expect(unlockedKeys(phone)).toEqual(['first-pick', 'sub-60']);
  });

  test.each(['pick', 'read'])('shows an error when %s fails', async (call) => {
    phone.files.offer('{}');
    jest.spyOn(phone.files, call).mockRejectedValue(new Error('EIO'));
    await tap('Import from JSON');
    expect(screen.getByText(/^The file couldn't be read/)).toBeVisible();
  });

  test('refuses a file over 30 MB', async () => {
    phone.files.offer(' '.repeat(30 * 1024 * 1024 + 1));
    await tap('Import from JSON');
    expect(screen.getByText(/^This file is over 30 MB/)).toBeVisible();
  });

  test('names its step and puts the screen out of reach meanwhile', async () => {
    await exportAndEdit(phone);
    jest.spyOn(phone.repository.everything, 'replace').mockImplementation(never);
    await tap('Import from JSON', 'Replace');
    expect(visibleText()).toEqual(['Replacing your data…']);
    expect(hasControl('Go back')).toBe(false);
  });
});

test.each([
  ['Import from JSON', 'Replace'],
  ['Erase all data', 'Erase'],
])(
  '%s discards the attempt in hand, says so, and leaves no filter behind',
  async (action, verb) => {
    const phone = await launchWithLock([42], 'Timer', 'Start', 'Log', 'Fail', 'Locks');
    await type('Search locks', 'zzz');
    await tap('Roadmap', 'Settings');
    await exportAndEdit(phone);
    await tap(action);
    expect(screen.getByText(/The attempt on the Timer will be discarded/)).toBeVisible();
    await tap(verb);
    expect(phone.screenAwake.isHeld).toBe(false);
    expect(phone.tables().Attempt).toEqual([]);

    await tap('Import from JSON', 'Replace', 'Go back', 'Timer');
    expect(digits()).toBe('00:00.00');
    await tap('Log');
    expect(control('All')).toBeChecked();
    await tap('Locks');
    expect(field('Search locks')).toHaveDisplayValue('');
  },
);

test('resetting the ladder keeps belt ids, lock tags, sessions and badges', async () => {
  const phone = await launchWithSample('Settings', 'Reset belt ladder');
  const before = phone.tables();
  expect(screen.getByText(/^This clears 9 checklist items, 3 earned belts/)).toBeVisible();
  await tap('Reset', 'Go back');

  expect(visibleText()).toContain('Unranked');
  expect(phone.tables()).toEqual({
    ...before,
    Belt: before.Belt.map((belt) => ({ ...belt, earnedAt: null })),
    Requirement: [],
    SubmissionDraft: [],
  });
});

test('erasing leaves a first launch, and no temporary export', async () => {
  const phone = await launchWithSample('Settings', 'Export all data', 'Erase all data', 'Erase');
  const fresh = await createMemoryRepository();
  const state = ({ tables, repository }) => ({
    ...tables(),
    Belt: repository.belts.list().map(({ id, ...belt }) => belt),
  });

  expect(state(phone)).toEqual(state(fresh));
  expect(phone.files.disk.size).toBe(0);
  expect(Buffer.from(phone.database.toBytes()).includes('Overset pin 3')).toBe(false);
});
