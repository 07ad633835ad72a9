import { BADGES } from '../rules/badges';
import { toTimestamp } from '../utils/dates';

/** What the catalogue's conditions may ask. No answer scans the sessions. */
function historyOf(db) {
  const exists = (query, params) => db.first(`${query} LIMIT 1`, params) !== null;
  return {
    opensUpTo: (limit) => db.value(`
      SELECT count(*) FROM (SELECT 1 FROM Session WHERE outcome = 'success' LIMIT ?)`, [limit]),
    hasOpenUnder: (ms) => exists(`
      SELECT 1 FROM Session INDEXED BY BestOfLock WHERE isBest = 1 AND durationMs < ?`, [ms]),
    locksOpened: () => db.value('SELECT count(*) FROM Lock WHERE opened'),
    hasOpenedSecurityPins: () => exists('SELECT 1 FROM Lock WHERE opened AND hasSecurityPins'),
    beltsEarned: () => db.value('SELECT count(earnedAt) FROM Belt'),
    latestBefore(date) {
      const startedAt = db.value('SELECT max(startedAt) FROM Session WHERE startedAt < ?', [
        toTimestamp(date),
      ]);
      return startedAt && new Date(startedAt);
    },
  };
}

function unlockTimes(db) {
  return Object.fromEntries(db.run('SELECT * FROM Badge').map((row) => [row.key, row.unlockedAt]));
}

export function seedBadges(db) {
  BADGES.forEach(({ key }) => db.insert('Badge', { key }));
}

export function setUnlockedAt(db, key, timestamp) {
  db.run('UPDATE Badge SET unlockedAt = ? WHERE key = ?', [timestamp, key]);
}

/** Unlocks every locked badge whose condition now holds, and returns their titles. */
export function evaluateBadges(db) {
  const history = historyOf(db);
  const unlockedAt = unlockTimes(db);
  const earned = BADGES.filter((badge) => !unlockedAt[badge.key] && badge.isMet(history));
  earned.forEach(({ key }) => setUnlockedAt(db, key, db.now()));
  return earned.map((badge) => badge.title);
}

/** The catalogue, with progress as of `today` on the locked badges that count something. */
function list(db, today) {
  const history = historyOf(db);
  const unlockedAt = unlockTimes(db);
  return BADGES.map(({ isMet, progress, ...badge }) => ({
    ...badge,
    unlockedAt: unlockedAt[badge.key],
    progress: progress && !unlockedAt[badge.key] ? progress(history, today) : null,
  }));
}

export const reads = { list };
