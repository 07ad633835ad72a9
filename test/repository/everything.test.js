import fc from 'fast-check';
import { longHistory } from '../../dev/sample/longHistory';
import { SCHEMA_VERSION, readBackup, writeBackup } from '../../src/rules/backup/file';
import { createMemoryRepository, openMemoryDatabase } from '../fakes/repository';
import { readFixture, releasedVersions } from '../support/fixtures';
import { randomSteps, takeStep } from '../support/randomSteps';
import { unlockedKeys } from '../support/records';

const EXPORTED_AT = '2027-01-07T19:08:00.000Z';

/** The export as it is read back from a disk. */
function exportOf({ repository }) {
  return Buffer.from(writeBackup(repository.everything.read(), EXPORTED_AT).text).toString();
}

async function importedFrom(text) {
  const store = await createMemoryRepository();
  await store.repository.everything.replace(readBackup(text));
  return store;
}

test('every reachable state comes back identical through export, erase and import', async () => {
  await fc.assert(fc.asyncProperty(randomSteps, async (steps) => {
    const store = await createMemoryRepository();
    const { everything, settings } = store.repository;
    for (const step of steps) await takeStep(store, step);
    await settings.setLastExportAt(EXPORTED_AT);
    const [before, text] = [store.tables(), exportOf(store)];

    await everything.erase();
    await everything.replace(readBackup(text));
    expect(store.tables()).toEqual({ ...before, Attempt: [] });
    expect(exportOf(store)).toBe(text);
  }), { numRuns: 40 });
});

test('100,000 sessions go in and come out again, under the size limit', async () => {
  const { text } = longHistory({ sessionCount: 100000, now: Date.parse(EXPORTED_AT) });
  const store = await importedFrom(text);
  const exported = exportOf(store);
  const sessionsIn = (file) => JSON.stringify(readBackup(file).sessions, [
    'id', 'lockId', 'startedAt', 'durationMs', 'outcome', 'note',
  ]);

  expect(Buffer.byteLength(exported)).toBeLessThan(21e6);
  expect(sessionsIn(exported) === sessionsIn(text)).toBe(true);
  expect(unlockedKeys(store)).toContain('weekly-streak');
});

test('the current format has its fixtures', () => {
  expect(releasedVersions()).toContain(`v${SCHEMA_VERSION}`);
});

describe.each(releasedVersions())('what format %s stored opens whole', (version) => {
  const text = readFixture(`${version}/export.json`).toString();
  const {
    app, schemaVersion, lastExportAt, ...tables
  } = JSON.parse(text);

  function expectWhole({ repository }) {
    expect(repository.everything.read()).toMatchObject(tables);
    expect(repository.settings.lastExportAt()).toBe(lastExportAt);
  }

  test('from an export', async () => {
    expectWhole(await importedFrom(text));
  });

  test('from a database, with its attempt in hand', async () => {
    const database = await openMemoryDatabase(readFixture(`${version}/database.sqlite`));
    const store = await createMemoryRepository({ database });
    expectWhole(store);
    expect(store.repository.attempt.get()).toMatchObject({ state: 'stopped', elapsedMs: 42000 });
  });
});
