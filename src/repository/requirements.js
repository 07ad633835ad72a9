import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { requirementText } from '../rules/fields';
import Refusal from '../rules/Refusal';
import { getLock } from './locks';

function rowsOf(db, beltId) {
  return db.run('SELECT * FROM Requirement WHERE beltId = ? ORDER BY "order", id', [beltId]);
}

export const toRequirement = (row) => ({ ...row, done: Boolean(row.done) });

/** A belt's checklist, each item with its linked lock and its proof session. */
function list(db, beltId) {
  return rowsOf(db, beltId).map((row) => ({
    ...toRequirement(row),
    lock: getLock(db, row.lockId),
    session: db.first('SELECT startedAt, durationMs FROM Session WHERE id = ?', [row.sessionId]),
  }));
}

/** A proof has to be a success on the linked lock. Returns how many were not. */
export function detachInvalidProofs(db) {
  return db.run(`
    UPDATE Requirement SET sessionId = NULL
    WHERE sessionId IS NOT NULL AND NOT EXISTS (
      SELECT 1 FROM Session
      WHERE Session.id = sessionId AND Session.lockId = Requirement.lockId AND outcome = 'success'
    ) RETURNING id`).length;
}

function add(db, beltId, text) {
  const order = (rowsOf(db, beltId).at(-1)?.order ?? 0) + 1;
  const id = uuid.v4();
  db.insert('Requirement', {
    id,
    beltId,
    order,
    text: v.parse(requirementText, text),
  });
  return { id };
}

function rename(db, id, text) {
  db.update('Requirement', id, { text: v.parse(requirementText, text) });
}

function setDone(db, id, done) {
  db.update('Requirement', id, { done });
}

function moveTo(db, id, index) {
  const beltId = db.value('SELECT beltId FROM Requirement WHERE id = ?', [id]);
  const ids = rowsOf(db, beltId)
    .map((row) => row.id)
    .filter((other) => other !== id);
  ids.splice(index, 0, id);
  ids.forEach((each, position) => db.update('Requirement', each, { order: position + 1 }));
}

function linkLock(db, id, lockId) {
  db.update('Requirement', id, { lockId });
  detachInvalidProofs(db);
}

function attachSession(db, id, sessionId) {
  db.update('Requirement', id, { sessionId });
  if (detachInvalidProofs(db) > 0) throw new Refusal('Proof must be a success on the linked lock');
}

function remove(db, id) {
  db.run('DELETE FROM Requirement WHERE id = ?', [id]);
}

export const reads = { list };

export const writes = {
  add,
  rename,
  setDone,
  moveTo,
  linkLock,
  attachSession,
  remove,
};
