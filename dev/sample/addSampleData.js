/**
 * Plays four months of practice through the real repository, so that bests and badges fall where
 * they would have.
 */

import Chance from 'chance';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { createRepository } from '../../src/repository';
import { NEW_LOCK } from '../../src/rules/lockForm';
import { toTimestamp } from '../../src/utils/dates';
import { SAMPLE_LOCKS, SAMPLE_NOTES } from './collection';

const DAYS = 120;
const REST_MS = 90000;

function attemptOn({ fromDay, seconds: [atFirst, lately], odds }, daysAgo, chance) {
  const outcome = chance.bool({ likelihood: odds }) ? 'success' : 'fail';
  const typicalMs = 1000 * lately * (atFirst / lately) ** (daysAgo / fromDay);
  const luck = chance.floating({ min: 0.8, max: 1.4 }) * (outcome === 'fail' ? 1.8 : 1);
  const note = chance.bool({ likelihood: 20 }) ? chance.pickone(SAMPLE_NOTES[outcome]) : null;
  return { outcome, note, durationMs: Math.round(typicalMs * luck) };
}

export async function addSampleData(database, today) {
  const chance = new Chance(11);
  let wall = subDays(today, DAYS).getTime();
  const repository = createRepository(database, { now: () => ({ wall }) });
  const belts = repository.belts.list();

  const locks = [];
  for (const { lock, belt, practice } of SAMPLE_LOCKS) {
    const beltTag = belts.find(({ name }) => name === belt).id;
    const { id } = await repository.locks.add({ ...NEW_LOCK, ...lock, beltTag });
    if (practice) locks.push({ id, practice });
  }

  for (let daysAgo = DAYS; daysAgo > 0; daysAgo -= daysAgo > 4 ? chance.d4() : 1) {
    const atHand = locks.filter(({ practice }) => practice.fromDay >= daysAgo);
    const appeal = atHand.map(({ practice }) => (practice.odds > 0 ? 100 - practice.odds : 15));
    wall = set(subDays(today, daysAgo), { hours: 19, minutes: chance.minute() }).getTime();

    for (let attempts = chance.integer({ min: 2, max: 5 }); attempts > 0; attempts -= 1) {
      const { id, practice } = chance.weighted(atHand, appeal);
      const attempt = attemptOn(practice, daysAgo, chance);
      await repository.sessions.record({ ...attempt, lockId: id, startedAt: toTimestamp(wall) });
      wall += attempt.durationMs + REST_MS;
    }
  }
}
