/**
 * Everything that the repository derives, worked out again from the raw tables in the plainest way.
 */

const DAY_MS = 86400000;

const opensIn = (sessions) => sessions.filter((session) => session.outcome === 'success');

export function expectedForLock({ Session }, lockId) {
  const sessions = Session.filter((session) => session.lockId === lockId);
  const opens = opensIn(sessions);
  const rank = (open) => `${String(open.durationMs).padStart(9, '0')} ${open.startedAt} ${open.id}`;
  const best = opens.find((open) => opens.every((other) => rank(open) <= rank(other)));
  const totalMs = opens.reduce((sum, open) => sum + open.durationMs, 0);
  return {
    opened: opens.length > 0,
    bestMs: best?.durationMs ?? null,
    flagged: best ? [best.id] : [],
    attempts: sessions.length,
    successPercent: sessions.length ? Math.round((100 * opens.length) / sessions.length) : null,
    averageMs: opens.length ? totalMs / opens.length : null,
  };
}

/** Local weeks since 1970, which began on a Thursday. */
function weekNumber(timestamp) {
  const date = new Date(timestamp);
  const days = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
  return Math.floor((days + 3) / 7);
}

export function badgesDeserved({ Session, Lock, Belt }) {
  const opens = opensIn(Session);
  const opened = Lock.filter((lock) => opens.some((open) => open.lockId === lock.id));
  const weeks = Session.map((session) => weekNumber(session.startedAt));
  return {
    'first-pick': opens.length >= 1,
    'sub-60': opens.some((open) => open.durationMs < 60000),
    'sub-10': opens.some((open) => open.durationMs < 10000),
    'ten-opens': opens.length >= 10,
    'five-locks-opened': opened.length >= 5,
    'security-pins': opened.some((lock) => lock.hasSecurityPins),
    'weekly-streak': weeks.some((week) => weeks.includes(week + 1) && weeks.includes(week + 2)),
    'first-belt': Belt.some((belt) => belt.earnedAt),
    'black-belt': Belt.some((belt) => belt.earnedAt && belt.name === 'Black'),
  };
}
