/**
 * All of the data at once: for export, import and erase.
 */

import { evaluateBadges, seedBadges, setUnlockedAt } from './badges';
import { seedBelts } from './belts';
import { recomputeBest } from './bests';
import { toLock } from './locks';
import { toSession } from './log';
import { detachInvalidProofs, toRequirement } from './requirements';
import { setLastExportAt } from './settings';

// Rows that refer to others go first.
const TABLES = ['Attempt', 'SubmissionDraft', 'Requirement', 'Session', 'Lock', 'Belt', 'Badge'];

function counts(db) {
  return db.first(`
    SELECT (SELECT count(*) FROM Lock) AS locks,
      (SELECT count(*) FROM Session) AS sessions,
      (SELECT count(*) FROM Requirement) AS items,
      (SELECT count(earnedAt) FROM Belt) AS belts,
      (SELECT count(unlockedAt) FROM Badge) AS badges`);
}

function read(db) {
  const rows = (table, order) => db.run(`SELECT * FROM ${table} ORDER BY ${order}`);
  return {
    belts: rows('Belt', '"order"'),
    requirements: rows('Requirement', 'beltId, "order", id').map(toRequirement),
    locks: rows('Lock', 'createdAt, id').map(toLock),
    sessions: rows('Session', 'startedAt, id').map(toSession),
    badges: rows('Badge', 'rowid'),
    submissionDrafts: rows('SubmissionDraft', 'beltId'),
  };
}

function startOver(db, lastExportAt) {
  TABLES.forEach((table) => db.run(`DELETE FROM ${table}`));
  seedBadges(db);
  setLastExportAt(db, lastExportAt);
}

function erase(db) {
  startOver(db, null);
  seedBelts(db);
  return { replacedAll: true };
}

/** Takes a checked backup. Bests, opened locks and proofs are worked out anew. */
function replace(db, backup) {
  startOver(db, backup.lastExportAt);
  db.insertAll('Belt', backup.belts);
  db.insertAll('Lock', backup.locks.map(({ opened, ...lock }) => lock));
  db.insertAll('Session', backup.sessions.map(({ isBest, ...session }) => session));
  db.insertAll('Requirement', backup.requirements);
  db.insertAll('SubmissionDraft', backup.submissionDrafts);
  backup.badges.forEach(({ key, unlockedAt }) => setUnlockedAt(db, key, unlockedAt));

  backup.locks.forEach((lock) => recomputeBest(db, lock.id));
  detachInvalidProofs(db);
  return { replacedAll: true, unlocked: evaluateBadges(db) };
}

export const reads = { counts, read };

export const writes = { erase, replace };
