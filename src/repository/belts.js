import uuid from 'react-native-uuid';
import {
  BELTS, describeLadder, toEarnedAt, whyNotClear, whyNotEarn,
} from '../rules/ladder';
import Refusal from '../rules/Refusal';
import { toDay } from '../utils/dates';
import { evaluateBadges } from './badges';

export function seedBelts(db) {
  BELTS.forEach((belt, index) => db.insert('Belt', { id: uuid.v4(), order: index + 1, ...belt }));
}

function list(db) {
  return db.run(`
    SELECT Belt.*, count(Requirement.id) AS itemCount, coalesce(sum(done), 0) AS doneCount
    FROM Belt LEFT JOIN Requirement ON beltId = Belt.id
    GROUP BY Belt.id ORDER BY Belt."order"`);
}

const ladder = (db) => describeLadder(list(db));

function enforce(db, beltId, whyNot) {
  const belts = list(db);
  const reason = whyNot(belts, belts.find(({ id }) => id === beltId));
  if (reason) throw new Refusal(reason);
}

function earn(db, beltId, day) {
  enforce(db, beltId, whyNotEarn);
  if (day > toDay(db.now())) throw new Refusal('Choose today or an earlier day');
  db.update('Belt', beltId, { earnedAt: toEarnedAt(day) });
  return { unlocked: evaluateBadges(db) };
}

function clear(db, beltId) {
  enforce(db, beltId, whyNotClear);
  db.update('Belt', beltId, { earnedAt: null });
}

/** The belts themselves stay, so that locks keep their tags. */
function reset(db) {
  db.run('DELETE FROM Requirement');
  db.run('DELETE FROM SubmissionDraft');
  db.run('UPDATE Belt SET earnedAt = NULL');
}

export const reads = { list, ladder };

export const writes = { earn, clear, reset };
