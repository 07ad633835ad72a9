import fc from 'fast-check';
import { createMemoryRepository } from '../fakes/repository';
import { randomSteps, takeStep } from '../support/randomSteps';
import { badgesDeserved, expectedForLock } from './recomputation';

const zones = fc.constantFrom('UTC', 'America/New_York', 'Pacific/Auckland', 'Asia/Kathmandu');

function expectLocksToAgree({ repository }, tables) {
  repository.locks.list().forEach(({ id, opened, bestMs }) => {
    const flagged = tables.Session.filter((row) => row.lockId === id && row.isBest);
    expect({
      opened,
      bestMs,
      flagged: flagged.map((row) => row.id),
      ...repository.log.stats(id),
    }).toEqual(expectedForLock(tables, id));
  });
}

function expectLadderToHold({ Belt, Requirement, Session }, before) {
  const earned = Belt.filter((belt) => belt.earnedAt);
  expect(earned.filter((belt) => belt.order > earned.length)).toEqual([]);

  const justEarned = earned.find(({ id }) => !before.Belt.find((belt) => belt.id === id).earnedAt);
  expect(Requirement.filter((item) => item.beltId === justEarned?.id && !item.done)).toEqual([]);

  Requirement.filter((item) => item.sessionId).forEach(({ sessionId, lockId }) => {
    expect(Session.find(({ id }) => id === sessionId)).toMatchObject({
      lockId,
      outcome: 'success',
    });
  });
}

test('after every step, derived data agrees with a recomputation and no badge is lost', async () => {
  const everUnlocked = new Set();

  await fc.assert(
    fc.asyncProperty(zones, randomSteps, async (zone, steps) => {
      global.setTimeZone(zone);
      const store = await createMemoryRepository();
      const unlockedAt = {};

      for (const step of steps) {
        const before = store.tables();
        await takeStep(store, step);
        const tables = store.tables();
        expectLocksToAgree(store, tables);
        expectLadderToHold(tables, before);

        Object.entries(badgesDeserved(tables)).forEach(([key, isDeserved]) => {
          unlockedAt[key] ??= isDeserved ? new Date(store.clock.now().wall).toISOString() : null;
          if (isDeserved) everUnlocked.add(key);
        });
        const stored = tables.Badge.map((badge) => [badge.key, badge.unlockedAt]);
        expect(Object.fromEntries(stored)).toEqual(unlockedAt);
      }
    }),
    { numRuns: 40 },
  );

  // Otherwise the steps would be too tame to prove much.
  expect(everUnlocked.size).toBe(9);
});
