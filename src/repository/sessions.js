/**
 * Changing sessions. The best, `opened`, proofs and badges follow in the same transaction.
 */

import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { sessionFields } from '../rules/fields';
import { clearAttempt } from './attempt';
import { evaluateBadges } from './badges';
import { currentBest, recomputeBest } from './bests';
import { detachInvalidProofs } from './requirements';

const editableFields = v.pick(sessionFields, ['outcome', 'note']);

function record(db, { startedAt, ...fields }) {
  const session = { id: uuid.v4(), startedAt, ...v.parse(sessionFields, fields) };
  const previousBestMs = currentBest(db, session.lockId)?.durationMs ?? null;

  db.insert('Session', session);
  recomputeBest(db, session.lockId);
  clearAttempt(db, session.lockId);

  const { id, outcome, durationMs } = session;
  const isNewBest = outcome === 'success' && durationMs < (previousBestMs ?? Infinity);
  return { recorded: { id, isNewBest, previousBestMs }, unlocked: evaluateBadges(db) };
}

function edit(db, id, fields) {
  const { lockId } = db.update('Session', id, v.parse(editableFields, fields));
  recomputeBest(db, lockId);
  detachInvalidProofs(db);
  return { unlocked: evaluateBadges(db) };
}

function remove(db, id) {
  recomputeBest(db, db.value('DELETE FROM Session WHERE id = ? RETURNING lockId', [id]));
}

export const writes = { record, edit, remove };
