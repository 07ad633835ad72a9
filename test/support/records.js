/**
 * Puts records in through the repository, for tests that start from existing data.
 */

import { NEW_LOCK } from '../../src/rules/lockForm';
import { toTimestamp } from '../../src/utils/dates';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

export async function addLock({ repository }, fields = {}) {
  return (await repository.locks.add({ ...NEW_LOCK, name: 'Brass 4-pin', ...fields })).id;
}

/** A success that starts now, unless `fields` say otherwise. A minute then passes. */
export async function addSession({ repository, clock }, lockId, durationMs, fields = {}) {
  const startedAt = toTimestamp(clock.now().wall);
  clock.advance(MINUTE);
  const { recorded } = await repository.sessions.record({
    lockId, durationMs, startedAt, outcome: 'success', ...fields,
  });
  return recorded;
}

export async function addOpens(store, lockId, seconds) {
  const ids = [];
  for (const duration of seconds) ids.push((await addSession(store, lockId, duration * SECOND)).id);
  return ids;
}

export const beltId = ({ repository }, name) => (
  repository.belts.list().find((belt) => belt.name === name).id
);

export async function addItem(store, beltName, text, { done, lockId, sessionId } = {}) {
  const { requirements } = store.repository;
  const { id } = await requirements.add(beltId(store, beltName), text);
  if (done) await requirements.setDone(id, true);
  if (lockId) await requirements.linkLock(id, lockId);
  if (sessionId) await requirements.attachSession(id, sessionId);
  return id;
}

export async function earnBelts({ repository: { belts } }, count) {
  for (const { id } of belts.list().slice(0, count)) await belts.earn(id, '2027-01-02');
}

export function unlockedKeys({ tables }) {
  return tables().Badge.filter((badge) => badge.unlockedAt).map((badge) => badge.key);
}
