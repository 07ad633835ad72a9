import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { sortByName } from '../rules/collection';
import { lockFields } from '../rules/fields';
import { evaluateBadges } from './badges';

const LOCKS_WITH_DETAILS = `
  SELECT Lock.*, Belt.name AS beltName, Belt.colorHex AS beltColor,
    Best.id AS bestSessionId, Best.durationMs AS bestMs,
    (SELECT max(startedAt) FROM Session WHERE lockId = Lock.id) AS lastTimedAt
  FROM Lock
  LEFT JOIN Belt ON Belt.id = Lock.beltTag
  LEFT JOIN Session AS Best ON Best.lockId = Lock.id AND Best.isBest = 1`;

export function toLock(row) {
  return {
    ...row,
    hasSecurityPins: Boolean(row.hasSecurityPins),
    owned: Boolean(row.owned),
    opened: Boolean(row.opened),
  };
}

function list(db) {
  return sortByName(db.run(`${LOCKS_WITH_DETAILS} ORDER BY Lock.createdAt, Lock.id`).map(toLock));
}

export function getLock(db, id) {
  const row = id ? db.first(`${LOCKS_WITH_DETAILS} WHERE Lock.id = ?`, [id]) : null;
  return row && toLock(row);
}

const count = (db) => db.value('SELECT count(*) FROM Lock');

/** What the Timer offers before any choice: the lock timed last, or the only one there is. */
function suggested(db) {
  const lastTimedId = db.value('SELECT lockId FROM Session ORDER BY startedAt DESC LIMIT 1');
  return getLock(db, lastTimedId) ?? (count(db) === 1 ? list(db)[0] : null);
}

function add(db, fields) {
  const lock = { id: uuid.v4(), ...v.parse(lockFields, fields), createdAt: db.now() };
  db.insert('Lock', lock);
  return { id: lock.id };
}

function edit(db, id, fields) {
  db.update('Lock', id, v.parse(lockFields, fields));
  return { unlocked: evaluateBadges(db) };
}

/** Foreign keys take its sessions and its attempt along, and unlink its requirements. */
function remove(db, id) {
  db.run('DELETE FROM Lock WHERE id = ?', [id]);
  return { removedLockId: id };
}

export const reads = {
  list, get: getLock, count, suggested,
};

export const writes = { add, edit, remove };
