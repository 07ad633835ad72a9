import { createPhone, launchWithLock } from '../../support/phone';
import {
  SECOND, addLock, addOpens, addSession,
} from '../../support/records';
import {
  labels, logRows, tap, type, visibleText,
} from '../../support/user';

describe('a collection', () => {
  const NAMES = ['Zone', 'écrou', 'No. 140', 'No. 3', 'Gamma'];
  const shown = () => visibleText().filter((text) => [...NAMES, 'Abloy', 'Not owned'].includes(text));

  beforeEach(async () => {
    const phone = await createPhone();
    for (const name of NAMES) await addLock(phone, { name, maker: name === 'Gamma' ? 'Burg Wächter' : null });
    await addOpens(phone, await addLock(phone, { name: 'Abloy', owned: false }), [30]);
    await addOpens(phone, phone.repository.locks.list().at(-1).id, [30]);
    await phone.launch();
  });

  test('sorts by name within Owned and Not owned', async () => {
    await tap('Locks');
    expect(shown()).toEqual(['écrou', 'Gamma', 'No. 3', 'No. 140', 'Zone', 'Not owned', 'Abloy']);
  });

  test('is searched without regard to case, accents or word order', async () => {
    await tap('Locks');
    await type('Search locks', 'wachter BURG');
    expect(shown()).toEqual(['Gamma']);
    await type('Search locks', '%');
    expect(visibleText()).toContain('No locks match');
    await tap('Clear search');
    expect(shown()).toHaveLength(7);
  });

  test('is offered by the picker with the recently timed first, and searched there too', async () => {
    await tap('Timer', 'Change lock');
    expect(labels(/^(Zone|Abloy|écrou)/)).toEqual(['Zone, chosen', 'Abloy, Not owned', 'écrou']);
    await type('Search locks', 'wachter');
    expect(labels(/^(Zone|Gamma)/)).toEqual(['Gamma, Burg Wächter']);
  });
});

describe('Lock Detail', () => {
  const figures = () => labels(/^(Best|Average open|Attempts|Success rate):/);

  test('has no figures to show before the first attempt', async () => {
    await launchWithLock([], 'Locks', 'Brass 4-pin');
    expect(figures()).toEqual(['Best: —', 'Average open: —', 'Attempts: 0', 'Success rate: —']);
    expect(visibleText()).toContain('Open this lock and your times will be charted here.');
  });

  test("averages the successes only, and follows a deletion in the lock's Log", async () => {
    const phone = await createPhone();
    const lockId = await addLock(phone);
    await addOpens(phone, lockId, [40, 60]);
    await addSession(phone, lockId, 5 * SECOND, { outcome: 'fail' });
    await addOpens(phone, await addLock(phone, { name: 'Other' }), [7]);
    await phone.launch();

    await tap('Log', 'Fail', 'Locks', 'Brass 4-pin');
    expect(figures()).toEqual([
      'Best: 00:40',
      'Average open: 00:50',
      'Attempts: 3',
      'Success rate: 67%',
    ]);
    await tap('See 3 sessions');
    expect(logRows()).toHaveLength(3);
    await tap('00:40.00', 'Delete session', 'Delete', 'Locks', 'Brass 4-pin');
    expect(figures()).toContain('Average open: 01:00');
  });

  test.each([
    [[42], 'First open: 00:42'],
    [Array.from({ length: 45 }, (_, index) => 100 - index), 'Last 30 opens: 01:25 to 00:56'],
  ])('charts the last opens (%#)', async (seconds, label) => {
    await launchWithLock(seconds, 'Locks', 'Brass 4-pin');
    expect(labels(/^(First open|Last \d+ opens)/)).toEqual([label]);
  });

  test('says when an open is off the chart', async () => {
    await launchWithLock([50, 14400, 40], 'Locks', 'Brass 4-pin');
    expect(visibleText()).toContain(
      'The line is your best so far. Arrows mark 1 open too slow for the scale.',
    );
  });
});
