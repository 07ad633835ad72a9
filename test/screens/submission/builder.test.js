import { createPhone } from '../../support/phone';
import {
  SECOND, addItem, addLock, addOpens, addSession, earnBelts,
} from '../../support/records';
import {
  control,
  field,
  labels,
  settle,
  tap,
  tapQuickly,
  toasts,
  type,
  visibleText,
} from '../../support/user';

const INTRO = 'Intro (optional)';
const LINK = 'Photo or video link for Pick it';

let phone;

beforeEach(async () => {
  phone = await createPhone();
  const lockId = await addLock(phone);
  await addOpens(phone, lockId, [42, 50]);
  await addSession(phone, lockId, 5 * SECOND, { outcome: 'fail' });
  await earnBelts(phone, 1);
  await addItem(phone, 'Yellow', 'Pick it');
  await phone.launch();
  await tap('Build submission', 'Next');
});

test('an item takes a tick, a lock and one of its successes; the post gives the best', async () => {
  expect(control(/^Session for/)).toBeDisabled();
  await tap('Pick it', 'Choose a lock', 'Brass 4-pin', 'Attach a session');
  expect(labels(/^00:/)).toEqual([
    '00:50.00, 7 Jan 2027, 19:01',
    '00:42.00, 7 Jan 2027, 19:00 · Best',
  ]);
  await tap('00:50.00');
  expect(visibleText()).toContain('00:50.00 · 7 Jan 2027');

  await tap('Preview');
  expect(visibleText()).toContain('Pick it — Brass 4-pin — best 00:42');
  await tap('Back', /^Session for/, 'Detach session', 'Go back', 'Yellow');
  expect(control('Pick it')).toBeChecked();
  expect(phone.tables().Requirement[0].sessionId).toBeNull();
});

describe('what is typed', () => {
  const stored = () => [
    phone.tables().SubmissionDraft[0]?.intro,
    phone.tables().Requirement[0].proofUrl,
  ];

  beforeEach(async () => {
    await type(INTRO, 'Hello ');
    await type(LINK, 'https://example.com/a');
  });

  test.each([
    ['after a pause', () => settle(SECOND)],
    ['on leaving at once', () => tapQuickly('Go back')],
    ['on going back a step', () => tapQuickly('Back')],
    ['when the app goes to the background', () => phone.setAppState('background')],
  ])('is saved %s', async (_, happen) => {
    expect(stored()).toEqual([undefined, null]);
    await happen();
    expect(stored()).toEqual(['Hello', 'https://example.com/a']);
  });

  test('is not trimmed under the cursor', async () => {
    await settle(SECOND);
    expect(visibleText()).toContain('Draft saved');
    expect(field(INTRO).props.value).toBe('Hello ');
  });

  test('is not lost when saving fails on the way out', async () => {
    phone.failNextWrite();
    await tap('Go back');
    expect(toasts()).toEqual(["Couldn't save — try again"]);
    await tap('Cancel', 'Go back');
    expect(stored()).toEqual(['Hello', 'https://example.com/a']);
  });

  test('belongs to its own belt, and an earned belt can be chosen too', async () => {
    await tap('Back', 'White', 'Next');
    expect(field(INTRO)).toHaveDisplayValue('');
    await tap('Back', 'Yellow', 'Next');
    expect(field(INTRO)).toHaveDisplayValue('Hello');
  });
});

test('an empty checklist gets a warning, and leads to where items are added and back', async () => {
  await tap('Back', 'Orange', 'Next', 'Preview');
  expect(visibleText()).toContain("This belt's checklist is empty, so the post lists nothing.");

  await tap('Back', 'Add items');
  await type('New item', 'Film it');
  await tap('Done');
  expect(visibleText()).toEqual(expect.arrayContaining(['Orange submission', 'Film it']));
});

test('the Markdown view is exactly what is copied, with its length', async () => {
  await type(INTRO, '*'.repeat(1000));
  await tap('Preview', 'Markdown', 'Copy');
  expect(visibleText()).toContain(phone.clipboard.text);
  expect(phone.clipboard.text).toHaveLength(2056);
  expect(visibleText()).toContain('2,056 characters. Some forums stop at 2,000.');
});

test('a copy that fails says so', async () => {
  jest.spyOn(phone.clipboard, 'copy').mockRejectedValue(new Error('denied'));
  await tap('Preview', 'Copy');
  expect(toasts()).toEqual(["Couldn't copy — try again"]);
});
