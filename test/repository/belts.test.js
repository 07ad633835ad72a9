import { createMemoryRepository } from '../fakes/repository';
import {
  SECOND, addItem, addLock, addOpens, addSession, beltId, earnBelts, unlockedKeys,
} from '../support/records';

let store;
let belts;

beforeEach(async () => {
  store = await createMemoryRepository();
  ({ belts } = store.repository);
});

const earn = (name, day = '2027-01-07') => belts.earn(beltId(store, name), day);

test('earning is refused out of order, with items left, twice, or on a future day', async () => {
  await earn('White');
  await expect(earn('Green')).rejects.toThrow('Earn yellow first');
  await expect(earn('White')).rejects.toThrow('White is already earned');
  await expect(earn('Yellow', '2027-01-08')).rejects.toThrow('Choose today or an earlier day');
  await addItem(store, 'Yellow', 'Pick it');
  await expect(earn('Yellow')).rejects.toThrow('Tick 1 more item to earn this belt.');
  expect(belts.ladder().rank.name).toBe('White');
});

test("today is the phone's today", async () => {
  global.setTimeZone('Pacific/Auckland');
  await earn('White', '2027-01-08');
  expect(belts.ladder().rank.earnedAt).toBe('2027-01-08T12:00:00.000Z');
});

test('only the highest belt can be cleared, and its badge stays', async () => {
  await earnBelts(store, 9);
  await expect(belts.clear(beltId(store, 'White'))).rejects.toThrow('Clear black first');
  await belts.clear(beltId(store, 'Black'));
  expect(belts.ladder().rank.name).toBe('Red');
  expect(unlockedKeys(store)).toEqual(['black-belt', 'first-belt']);
});

test("progression counts earned belts and the next target's ticks, and no later ones", async () => {
  await earnBelts(store, 3);
  expect(belts.ladder().percent).toBe(33);
  for (const done of [true, true, false]) await addItem(store, 'Green', 'Step', { done });
  await addItem(store, 'Blue', 'Step', { done: true });
  await addItem(store, 'White', 'Added later');
  expect(belts.ladder()).toMatchObject({ percent: 41, rank: { name: 'Orange' } });
});

describe('a proof session', () => {
  let ids;

  beforeEach(async () => {
    const lockId = await addLock(store);
    const [sessionId] = await addOpens(store, lockId, [42]);
    const itemId = await addItem(store, 'White', 'Pick it', { done: true, lockId, sessionId });
    await store.repository.drafts.save(beltId(store, 'White'), { proofUrls: { [itemId]: 'clip' } });
    ids = {
      lockId, sessionId, itemId, otherLockId: await addLock(store),
    };
  });

  test.each([
    ['it is deleted', ({ sessions }) => sessions.remove(ids.sessionId)],
    ['it becomes a Fail', ({ sessions }) => sessions.edit(ids.sessionId, { outcome: 'fail' })],
    ['the lock changes', ({ requirements }) => requirements.linkLock(ids.itemId, ids.otherLockId)],
    ['the lock is unlinked', ({ requirements }) => requirements.linkLock(ids.itemId, null)],
    ['the lock is deleted', ({ locks }) => locks.remove(ids.lockId)],
  ])('is detached when %s, and the rest stays', async (_, change) => {
    await change(store.repository);
    expect(store.tables().Requirement).toMatchObject([{
      sessionId: null, done: 1, text: 'Pick it', proofUrl: 'clip',
    }]);
  });

  test("cannot be a Fail, or another lock's success", async () => {
    const wrong = [
      await addSession(store, ids.lockId, SECOND, { outcome: 'fail' }),
      await addSession(store, ids.otherLockId, SECOND),
    ];
    for (const { id } of wrong) {
      await expect(store.repository.requirements.attachSession(ids.itemId, id))
        .rejects.toThrow('Proof must be a success on the linked lock');
    }
    expect(store.tables().Requirement[0].sessionId).toBe(ids.sessionId);
  });
});
