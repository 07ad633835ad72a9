/**
 * Ten years of made-up history for a purple belt with 150 locks, as an export file.
 */

import Chance from 'chance';
import { writeBackup } from '../../src/rules/backup/file';
import { BELTS, toEarnedAt } from '../../src/rules/ladder';
import { NEW_LOCK } from '../../src/rules/lockForm';
import { toDay, toTimestamp } from '../../src/utils/dates';
import { SAMPLE_NOTES } from './collection';

const TEN_YEARS_MS = 3652 * 24 * 3600000;
const MAKERS = ['ABUS', 'American Lock', 'ASSA', 'Burg Wächter', 'Master Lock', 'Medeco', 'Yale'];
const BELTS_EARNED = 6;

/** `favouriteShare` is the fraction of the sessions that go to one lock, named "Favourite". */
export function longHistory({
  sessionCount, favouriteShare = 0.02, seed = 1, now = Date.now(),
}) {
  const chance = new Chance(seed);
  const start = now - TEN_YEARS_MS;
  // chance.guid() would take most of the time for a large history.
  const hex = () => chance.natural({ min: 2 ** 28, max: 2 ** 32 - 1 }).toString(16);
  const newId = () => `${hex()}-0000-4000-8000-0000${hex()}`;

  const belts = BELTS.map((belt, index) => ({
    ...belt,
    id: newId(),
    order: index + 1,
    earnedAt: index < BELTS_EARNED ? toEarnedAt(toDay(start + (index * TEN_YEARS_MS) / 9)) : null,
  }));

  const locks = Array.from({ length: 150 }, (_, index) => {
    const [maker, model] = [chance.pickone(MAKERS), String(chance.integer({ min: 3, max: 9000 }))];
    return {
      ...NEW_LOCK,
      id: newId(),
      name: index === 0 ? 'Favourite' : `${maker.split(' ')[0]} ${model}`,
      maker,
      model,
      pinCount: chance.integer({ min: 4, max: 7 }),
      hasSecurityPins: chance.bool(),
      beltTag: chance.pickone(belts).id,
      owned: index === 0 || chance.bool({ likelihood: 85 }),
      createdAt: toTimestamp(start),
    };
  });

  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const outcome = chance.bool({ likelihood: 70 }) ? 'success' : 'fail';
    const onFavourite = chance.random() < favouriteShare || index >= sessionCount - 5;
    return {
      id: newId(),
      lockId: (onFavourite ? locks[0] : chance.pickone(locks)).id,
      startedAt: toTimestamp(start + ((index + chance.random()) * TEN_YEARS_MS) / sessionCount),
      durationMs: chance.integer({ min: 20000, max: 600000 }),
      outcome,
      note: chance.bool({ likelihood: 10 }) ? chance.pickone(SAMPLE_NOTES[outcome]) : null,
      isBest: false,
    };
  });

  const requirements = belts.flatMap((belt) => [1, 2, 3, 4, 5].map((order) => ({
    id: newId(),
    beltId: belt.id,
    order,
    text: `Pick and gut ${belt.name.toLowerCase()} lock ${order} on video`,
    done: Boolean(belt.earnedAt) || (belt.order === BELTS_EARNED + 1 && order < 4),
    lockId: locks[order - 1].id,
  })));

  return writeBackup({
    belts, requirements, locks, sessions, badges: [], submissionDrafts: [],
  }, now);
}
