import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { createPhone, launchWithLock } from '../../support/phone';
import {
  HOUR, MINUTE, SECOND, addLock, addOpens, addSession,
} from '../../support/records';
import {
  field,
  hasControl,
  labels,
  logRows,
  settle,
  tap,
  toasts,
  type,
  visibleText,
} from '../../support/user';

test('editing the best to a Fail moves it on every screen', async () => {
  await launchWithLock([42, 50], 'Timer', 'Locks', 'Log', '00:42.00', 'Fail', 'Save');

  expect(logRows()).toEqual([
    'Brass 4-pin, 00:50.00, 19:01, Best, Success',
    'Brass 4-pin, 00:42.00, 19:00, Fail',
  ]);
  await tap('Timer');
  expect(visibleText()).toContain('Best 00:50.00');
  await tap('Locks');
  expect(visibleText()).toContain('00:50');
  await tap('Brass 4-pin');
  expect(labels(/^Best:/)).toEqual(['Best: 00:50']);
});

test('editing an outcome opens a lock, earns badges, and can close it again', async () => {
  const phone = await launchWithLock([], 'Timer');
  await phone.record(90 * SECOND, 'Fail');
  await tap('Log', '01:30.00', 'Success', 'Save');
  expect(toasts()).toEqual(['Badge unlocked: First Pick']);
  await tap('Locks');
  expect(visibleText()).toContain('Opened');

  await tap('Log', '01:30.00', 'Fail', 'Save', 'Locks');
  expect(visibleText()).not.toContain('Opened');
});

test('a changed note is not dropped without a question', async () => {
  await launchWithLock([42], 'Log', '00:42.00');
  await type('Note', 'Raked');
  await tap('Close', 'Cancel');
  expect(field('Note')).toHaveDisplayValue('Raked');
  await tap('Save');
  expect(logRows()).toEqual(['Brass 4-pin, 00:42.00, 19:00 · Raked, Best, Success']);
});

test('filters combine, have their own empty state, and drop a deleted lock', async () => {
  const phone = await createPhone();
  const brassId = await addLock(phone);
  await addOpens(phone, brassId, [10]);
  await addSession(phone, brassId, 20 * SECOND, { outcome: 'fail' });
  await addOpens(phone, await addLock(phone, { name: 'Titalium' }), [30]);
  await phone.launch();

  await tap('Log', 'Success', 'All locks', 'Brass 4-pin', 'Timer', 'Log');
  expect(logRows()).toEqual(['Brass 4-pin, 00:10.00, 19:00, Best, Success']);
  await tap(/^Filter by lock/, 'Titalium', 'Fail');
  expect(visibleText()).toContain('No sessions match');
  await tap('Clear filters');
  expect(logRows()).toHaveLength(3);

  await tap('All locks', 'Titalium', 'Locks', 'Titalium', 'Delete lock', 'Delete', 'Log');
  expect(hasControl('All locks')).toBe(true);
  expect(logRows()).toHaveLength(2);
});

describe('days', () => {
  const headings = () => screen
    .getAllByRole('heading')
    .slice(1)
    .map(({ props }) => props.children);

  test.each([
    ['UTC', ['Today', 'Yesterday', 'Thu 31 Dec 2026'], '03:00'],
    ['America/Los_Angeles', ['Yesterday', 'Thu 31 Dec 2026'], '19:00'],
    ['Asia/Kathmandu', ['Yesterday', 'Fri 1 Jan'], '08:45'],
  ])('are those of %s', async (zone, expected, newestTime) => {
    global.setTimeZone(zone);
    const phone = await createPhone();
    const lockId = await addLock(phone);
    for (const moment of ['2027-01-07T03', '2027-01-06T22', '2026-12-31T20']) {
      await addSession(phone, lockId, SECOND, { startedAt: `${moment}:00:00.000Z` });
    }
    await phone.launch();
    await tap('Log');
    expect(headings()).toEqual(expected);
    expect(logRows()[0]).toContain(newestTime);
  });

  test('turn over when the app is resumed after midnight', async () => {
    const phone = await launchWithLock([42], 'Log');
    expect(headings()).toEqual(['Today']);
    await phone.setAppState('background');
    phone.clock.moveWall(6 * HOUR);
    await phone.setAppState('active');
    expect(headings()).toEqual(['Yesterday']);
  });

  test('turn over while the app is open', async () => {
    const phone = await launchWithLock([42], 'Log');
    phone.clock.advance(6 * HOUR);
    await settle(MINUTE);
    expect(headings()).toEqual(['Yesterday']);
  });
});

test('paging over equal timestamps, with changes between pages, skips and repeats nothing', async () => {
  const phone = await createPhone();
  const lockId = await addLock(phone);
  for (let index = 0; index < 230; index += 1) {
    await addSession(phone, lockId, index * SECOND, {
      startedAt: `2027-01-0${1 + (index % 2)}T10:00:00.000Z`,
    });
  }
  await phone.launch();
  await tap('Log');
  const list = () => screen.UNSAFE_getByType(FlatList).props;
  const { sessions, log } = phone.repository;
  expect(list().data).toHaveLength(50);

  for (let page = 0; page < 4; page += 1) {
    await act(() => sessions.remove(list().data.at(-1).id));
    await act(() => sessions.edit(list().data.at(-1).id, { outcome: 'fail' }));
    await act(() => addSession(phone, lockId, SECOND));
    const loaded = list().data.length;
    act(() => list().onEndReached());
    expect(list().data).toEqual(log.list({ limit: loaded + 50 }));
  }
  expect(list().data).toHaveLength(230);
});
