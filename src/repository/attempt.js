/**
 * The attempt in hand, kept so that it survives the app being killed.
 * When idle, its one row only remembers the Timer's lock.
 */

import { cleanText } from '../utils/text';

function get(db) {
  return db.first(`
    SELECT lockId, state, startedAt, elapsedMs, readAt, outcome, coalesce(note, '') AS note
    FROM Attempt`);
}

function store(db, { note = '', ...attempt }) {
  db.run('DELETE FROM Attempt');
  db.insert('Attempt', { id: 1, ...attempt, note: cleanText(note) });
}

export function clearAttempt(db, lockId) {
  store(db, { lockId, state: 'idle' });
}

export const reads = { get };

// Only the stopwatch reads this table, so no screen needs to hear of a change to it.
export const quietWrites = { store, clear: clearAttempt };
