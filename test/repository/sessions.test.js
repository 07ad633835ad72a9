import { createMemoryRepository } from '../fakes/repository';
import {
  SECOND, addLock, addOpens, addSession, unlockedKeys,
} from '../support/records';

let store;
let lockId;

beforeEach(async () => {
  store = await createMemoryRepository();
  lockId = await addLock(store);
});

test('a tie goes to the earliest start, then to the lowest id', async () => {
  const tie = async (day) => (await addSession(store, lockId, 42 * SECOND, { startedAt: `2027-01-0${day}T10:00:00.000Z` }))
    .id;
  await tie(5);
  const earliest = [await tie(2), await tie(2), await tie(2)];
  await tie(3);
  expect(store.repository.locks.get(lockId).bestSessionId).toBe(earliest.sort()[0]);
});

test.each([
  ['2026 has a week 53', 'UTC', ['2026-12-21T12:00', '2027-01-01T12:00', '2027-01-04T12:00'], true],
  [
    'week 53 is skipped',
    'UTC',
    ['2026-12-14T12:00', '2026-12-21T12:00', '2027-01-04T12:00'],
    false,
  ],
  [
    'the middle week comes last',
    'UTC',
    ['2026-06-01T12:00', '2026-06-15T12:00', '2026-06-08T12:00'],
    true,
  ],
  [
    'one week has 167 hours',
    'America/New_York',
    ['2026-02-23T12:00', '2026-03-08T23:30', '2026-03-09T00:30'],
    true,
  ],
  [
    'those moments make two weeks',
    'UTC',
    ['2026-02-23T17:00', '2026-03-09T03:30', '2026-03-09T04:30'],
    false,
  ],
  [
    'Monday starts early',
    'Pacific/Kiritimati',
    ['2026-06-07T23:59', '2026-06-08T00:00', '2026-06-15T00:00'],
    true,
  ],
])('the streak when %s, in %s', async (_, zone, localTimes, expected) => {
  global.setTimeZone(zone);
  for (const localTime of localTimes) {
    await addSession(store, lockId, SECOND, {
      outcome: 'fail',
      startedAt: new Date(localTime).toISOString(),
    });
  }
  expect(unlockedKeys(store)).toEqual(expected ? ['weekly-streak'] : []);
});

test('the chart of a lock with thousands of opens starts from the best before it', async () => {
  await addOpens(store, lockId, [9, ...Array(2000).fill(60), 5, ...Array(29).fill(30)]);
  const { opens, earlierBestMs } = store.repository.log.recentOpens(lockId, 30);
  expect(opens.map((open) => open.durationMs)).toEqual([5000, ...Array(29).fill(30000)]);
  expect(earlierBestMs).toBe(9000);
});

test.each([
  ['too long', { durationMs: 14400001 }],
  ['fractional', { durationMs: 1.5 }],
  ['without an outcome', { outcome: null }],
  ['on a lock that is gone', { lockId: '00000000-0000-4000-8000-000000000000' }],
])('a session that is %s is rejected', async (_, fields) => {
  const before = store.tables();
  await expect(addSession(store, lockId, SECOND, fields)).rejects.toThrow();
  expect(store.tables()).toEqual(before);
});

test('no everyday query sorts the sessions or reads them without an index', async () => {
  const [first, second] = await addOpens(store, lockId, [70, 80]);
  const {
    badges, locks, log, sessions,
  } = store.repository;
  const [position] = log.list();
  const execute = jest.spyOn(store.database, 'execute');

  await addSession(store, lockId, 65 * SECOND);
  await sessions.edit(first, { outcome: 'fail' });
  await sessions.remove(second);
  [{}, { lockId }, { outcome: 'fail' }, { lockId, outcome: 'success' }].forEach((filter) => {
    log.list({ ...filter, olderThan: position, limit: 50 });
  });
  log.stats(lockId);
  log.recentOpens(lockId, 1);
  locks.suggested();
  badges.list(store.clock.now().wall);

  const plans = [...execute.mock.calls]
    .filter(([sql]) => /\bSession\b/.test(sql))
    .flatMap(([sql, params]) => store.database.execute(`EXPLAIN QUERY PLAN ${sql}`, params))
    .map((step) => step.detail);
  expect(plans.length).toBeGreaterThan(20);
  expect(plans.filter((step) => /TEMP B-TREE|^SCAN Session$/.test(step))).toEqual([]);
});
