/**
 * Reading sessions. Lists are newest first, and a position in one is a session's
 * `{ startedAt, id }`, which stays valid when that session or any other is deleted.
 */

function whereClause({
  lockId, outcome, olderThan, downTo,
}) {
  const conditions = [
    lockId && ['lockId = ?', lockId],
    outcome && ['outcome = ?', outcome],
    olderThan && ['(startedAt, id) < (?, ?)', olderThan.startedAt, olderThan.id],
    downTo && ['(startedAt, id) >= (?, ?)', downTo.startedAt, downTo.id],
  ].filter(Boolean);

  return {
    where: conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    params: conditions.flatMap(([, ...params]) => params),
  };
}

export const toSession = (row) => ({ ...row, isBest: Boolean(row.isBest) });

const NO_LIMIT = -1;

function list(db, { limit = NO_LIMIT, ...filter } = {}) {
  const { where, params } = whereClause(filter);
  const rows = db.run(`
    SELECT *, (SELECT name FROM Lock WHERE Lock.id = lockId) AS lockName
    FROM Session ${where}
    ORDER BY startedAt DESC, id DESC LIMIT ?`, [...params, limit]);
  return rows.map(toSession);
}

function count(db, filter = {}) {
  const { where, params } = whereClause(filter);
  return db.value(`SELECT count(*) FROM Session ${where}`, params);
}

function stats(db, lockId) {
  const { opens, averageMs } = db.first(`
    SELECT count(*) AS opens, avg(durationMs) AS averageMs
    FROM Session WHERE lockId = ? AND outcome = 'success'`, [lockId]);
  const attempts = opens + count(db, { lockId, outcome: 'fail' });
  const successPercent = attempts > 0 ? Math.round((opens * 100) / attempts) : null;
  return { attempts, successPercent, averageMs };
}

/** A lock's last opens, oldest first, and the best that stood before them. */
function recentOpens(db, lockId, limit) {
  const opens = list(db, { lockId, outcome: 'success', limit }).reverse();
  const earlierBestMs = opens.length < limit ? null : db.value(`
    SELECT durationMs FROM Session INDEXED BY OpenByDuration
    WHERE lockId = ? AND outcome = 'success' AND (startedAt, id) < (?, ?)
    ORDER BY durationMs LIMIT 1`, [lockId, opens[0].startedAt, opens[0].id]);
  return { opens, earlierBestMs };
}

export const reads = {
  list, count, stats, recentOpens,
};
