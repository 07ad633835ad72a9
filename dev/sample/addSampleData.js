/**
 * Plays four months of practice through the real repository, so that bests and badges fall where
 * they would have.
 */

import Chance from 'chance';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { createRepository } from '../../src/repository';
import { NEW_LOCK } from '../../src/rules/lockForm';
import { toDay, toTimestamp } from '../../src/utils/dates';
import { SAMPLE_CHECKLISTS } from './checklists';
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

async function fillChecklist({ locks, requirements, drafts }, belt) {
  const { items, intro } = SAMPLE_CHECKLISTS[belt.name];
  for (const item of items) {
    const { id } = await requirements.add(belt.id, item.text);
    const lock = locks.list().find(({ name }) => name === item.lock);
    if (lock) {
      await requirements.setDone(id, true);
      await requirements.linkLock(id, lock.id);
      await requirements.attachSession(id, lock.bestSessionId);
    }
    if (item.link) await drafts.save(belt.id, { intro, proofUrls: { [id]: item.link } });
  }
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
    const appeal = atHand.map(({ practice }) => (practice.odds > 0 ? 100 - practice.odds : 6));
    wall = set(subDays(today, daysAgo), { hours: 19, minutes: chance.minute() }).getTime();

    for (let attempts = chance.integer({ min: 2, max: 5 }); attempts > 0; attempts -= 1) {
      const { id, practice } = chance.weighted(atHand, appeal);
      const attempt = attemptOn(practice, daysAgo, chance);
      await repository.sessions.record({ ...attempt, lockId: id, startedAt: toTimestamp(wall) });
      wall += attempt.durationMs + REST_MS;
    }

    const { target } = repository.belts.ladder();
    if (SAMPLE_CHECKLISTS[target.name].earnedDaysAgo >= daysAgo) {
      await fillChecklist(repository, target);
      await repository.belts.earn(target.id, toDay(wall));
    }
  }

  for (const belt of repository.belts.list()) {
    if (!belt.earnedAt && SAMPLE_CHECKLISTS[belt.name]) await fillChecklist(repository, belt);
  }
}
