/**
 * Random sequences of everything that a user can do to their data.
 */

import fc from 'fast-check';
import { LOCK_TYPES } from '../../src/rules/fields';
import { toTimestamp } from '../../src/utils/dates';
import { HOUR, MINUTE } from './records';

const awkwardText = fc.constantFrom('Plain', 'it\'s "quoted"', 'two\r\nlines', '🔒\u2028é', '\\n', 'a\uFFFD', 'a\0b', 'half \uD83D');
const maybeText = fc.option(fc.oneof(awkwardText, fc.string({ unit: 'binary', maxLength: 8 })));

// Few values, so that ties and the badges' boundaries come up often.
const choices = fc.record({
  which: fc.nat(),
  text: awkwardText,
  otherText: maybeText,
  yes: fc.boolean(),
  type: fc.constantFrom(...LOCK_TYPES),
  pinCount: fc.option(fc.integer({ min: 1, max: 12 })),
  outcome: fc.constantFrom('success', 'success', 'success', 'fail'),
  durationMs: fc.constantFrom(0, 9999, 10000, 10000, 59999, 60000, 60000, 14400000),
  startedAt: fc.nat(24).map((step) => toTimestamp(Date.UTC(2026, 1, 16) + step * 42 * HOUR)),
});

const lockFields = ({
  text, otherText, yes, type, pinCount, Belt,
}) => ({
  name: text,
  maker: otherText,
  model: pinCount && text,
  notes: otherText,
  type,
  pinCount,
  hasSecurityPins: yes,
  owned: type !== 'other',
  beltTag: yes ? Belt.id : null,
});

// Each is [weight, step]. A step gets its choices, with one row of each table if there is any.
const STEPS = {
  addLock: [6, ({ locks }, given) => locks.add(lockFields(given))],
  editLock: [1, ({ locks }, given) => given.Lock && locks.edit(given.Lock.id, lockFields(given))],
  removeLock: [1, ({ locks }, { Lock }) => Lock && locks.remove(Lock.id)],
  record: [20, ({ sessions }, { Lock, otherText, ...given }) => (
    Lock && sessions.record({ ...given, lockId: Lock.id, note: otherText })
  )],
  editSession: [4, ({ sessions }, { Session, yes, otherText }) => (
    Session && sessions.edit(Session.id, { outcome: yes ? 'success' : 'fail', note: otherText })
  )],
  removeSession: [3, ({ sessions }, { Session }) => Session && sessions.remove(Session.id)],
};

const stepName = fc.oneof(...Object.entries(STEPS).map(([name, [weight]]) => (
  { weight, arbitrary: fc.constant(name) }
)));

export const randomSteps = fc.array(fc.noBias(fc.tuple(stepName, choices)), { maxLength: 120, size: 'max' });

export async function takeStep(store, [name, given]) {
  // By rowid, because ids are random and a seed must replay the same way.
  const rows = ['Lock', 'Session', 'Belt', 'Requirement'].map((table) => {
    const all = store.database.execute(`SELECT * FROM ${table} ORDER BY rowid`, []);
    return [table, all[given.which % all.length]];
  });
  store.clock.advance(MINUTE);
  await STEPS[name][1](store.repository, { ...given, ...Object.fromEntries(rows) });
}
