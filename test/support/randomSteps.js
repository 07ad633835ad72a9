/**
 * Random sequences of everything that a user can do to their data.
 */

import fc from 'fast-check';
import { LOCK_TYPES } from '../../src/rules/fields';
import Refusal from '../../src/rules/Refusal';
import { toTimestamp } from '../../src/utils/dates';
import { HOUR, MINUTE } from './records';

const awkwardText = fc.constantFrom(
  ...['Plain', 'it\'s "quoted"', 'two\r\nlines', '🔒\u2028é'],
  ...['\\n', 'a\uFFFD', 'a\0b', 'half \uD83D'],
);

// Few values, so that ties and the badges' boundaries come up often.
const choices = fc.record({
  which: fc.nat(),
  text: awkwardText,
  note: fc.option(fc.oneof(awkwardText, fc.string({ unit: 'binary', maxLength: 8 }))),
  yes: fc.boolean(),
  type: fc.constantFrom(...LOCK_TYPES),
  pinCount: fc.option(fc.integer({ min: 1, max: 12 })),
  outcome: fc.constantFrom('success', 'success', 'success', 'fail'),
  durationMs: fc.constantFrom(0, 9999, 10000, 10000, 59999, 60000, 60000, 14400000),
  startedAt: fc.nat(24).map((step) => toTimestamp(Date.UTC(2026, 1, 16) + step * 42 * HOUR)),
});

const lockFields = (given) => ({
  ...given,
  name: given.text,
  maker: given.note,
  model: given.pinCount && given.text,
  notes: given.note,
  hasSecurityPins: given.yes,
  owned: given.type !== 'other',
  beltTag: given.yes ? given.Belt.id : null,
});

async function attachProof({ requirements }, id, { Session, yes }) {
  if (yes) await requirements.linkLock(id, Session?.lockId ?? null);
  await requirements.attachSession(id, Session?.id ?? null);
}

function saveLink({ drafts }, id, { Requirement, note }) {
  return drafts.save(Requirement.beltId, { proofUrls: { [id]: note } });
}

// Each is [weight, table, step]. A step gets a random row's id from that table, and its choices.
const STEPS = {
  addLock: [6, 'Belt', ({ locks }, id, given) => locks.add(lockFields(given))],
  editLock: [1, 'Lock', ({ locks }, id, given) => locks.edit(id, lockFields(given))],
  removeLock: [1, 'Lock', ({ locks }, id) => locks.remove(id)],
  record: [20, 'Lock', ({ sessions }, lockId, given) => sessions.record({ ...given, lockId })],
  editSession: [6, 'Session', ({ sessions }, id, given) => sessions.edit(id, given)],
  removeSession: [3, 'Session', ({ sessions }, id) => sessions.remove(id)],
  addItem: [2, 'Belt', ({ requirements }, id, { text }) => requirements.add(id, text)],
  renameItem: [1, 'Requirement', ({ requirements }, id, { text }) => requirements.rename(id, text)],
  tickItem: [4, 'Requirement', ({ requirements }, id) => requirements.setDone(id, true)],
  untickItem: [1, 'Requirement', ({ requirements }, id) => requirements.setDone(id, false)],
  moveItem: [1, 'Requirement', ({ requirements }, id) => requirements.moveTo(id, 0)],
  removeItem: [1, 'Requirement', ({ requirements }, id) => requirements.remove(id)],
  unlinkLock: [1, 'Requirement', ({ requirements }, id) => requirements.linkLock(id, null)],
  attachProof: [4, 'Requirement', attachProof],
  saveIntro: [1, 'Belt', ({ drafts }, id, { note }) => drafts.save(id, { intro: note })],
  saveLink: [1, 'Requirement', saveLink],
  earnAny: [1, 'Belt', ({ belts }, id) => belts.earn(id, '2026-06-01')],
  earnNext: [
    7,
    'Belt',
    ({ belts }, id) => belts.earn(belts.ladder().target?.id ?? id, '2027-01-02'),
  ],
  clearBelt: [1, 'Belt', ({ belts }, id) => belts.clear(id)],
};

const stepName = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
);

export const randomSteps = fc.noBias(
  fc.array(fc.tuple(stepName, choices), { maxLength: 160, size: 'max' }),
);

/** Takes a step if its table has a row. The app's rules may refuse it, but nothing may fail. */
export async function takeStep(store, [name, given]) {
  // By rowid, because ids are random and a seed must replay the same way.
  const rows = Object.fromEntries(
    ['Lock', 'Session', 'Belt', 'Requirement'].map((table) => {
      const all = store.database.execute(`SELECT * FROM ${table} ORDER BY rowid`, []);
      return [table, all[given.which % all.length]];
    }),
  );
  const [, table, step] = STEPS[name];
  store.clock.advance(MINUTE);
  try {
    if (rows[table]) await step(store.repository, rows[table].id, { ...given, ...rows });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
