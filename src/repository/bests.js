/** The session flagged as the lock's best, or null. */
export function currentBest(db, lockId) {
  return db.first('SELECT id, durationMs FROM Session WHERE lockId = ? AND isBest = 1', [lockId]);
}

/** Moves `isBest` to the fastest success, the earliest on a tie, and sets `opened` to match. */
export function recomputeBest(db, lockId) {
  const bestId = db.value(`
    SELECT id FROM Session INDEXED BY OpenByDuration
    WHERE lockId = ? AND outcome = 'success'
    ORDER BY durationMs, startedAt, id LIMIT 1`, [lockId]);
  const flaggedId = currentBest(db, lockId)?.id ?? null;

  if (flaggedId !== bestId) {
    db.run('UPDATE Session SET isBest = 0 WHERE id = ?', [flaggedId]);
    db.run('UPDATE Session SET isBest = 1 WHERE id = ?', [bestId]);
  }
  db.run('UPDATE Lock SET opened = ? WHERE id = ?', [bestId !== null, lockId]);
}
