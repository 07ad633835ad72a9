import { readBackup } from '../../src/rules/backup/file';
import { readFixture } from '../support/fixtures';

const TEXT = readFixture('v1/export.json').toString();
const FILE = JSON.parse(TEXT);

const withFields = (changes) => JSON.stringify({ ...FILE, ...changes });

function withRow(table, number, changes) {
  const row = { ...FILE[table][number - 1], ...changes };
  return withFields({ [table]: FILE[table].with(number - 1, row) });
}

const rewritten = (change) => JSON.stringify(FILE, change);
const timesAs = (spell) => rewritten((key, value) => (key.endsWith('At') && value ? spell(value) : value));
const savedAs = (encoding, text = TEXT) => Buffer.from(text, encoding).toString('utf8');
const isRecord = (value) => value && typeof value === 'object' && !Array.isArray(value);

test.each(
  Object.entries({
    'a byte-order mark': `\uFEFF${TEXT}`,
    'tabs and Windows line ends': `\r\n${JSON.stringify(FILE, null, '\t').replaceAll(
      '\n',
      '\r\n',
    )}\r\n`,
    'another key order': rewritten((_, value) => (isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value)),
    'timestamps without milliseconds': timesAs((time) => time.replace('.000', '')),
    'timestamps with an offset': timesAs((time) => new Date(Date.parse(time) + 19800000).toISOString().replace('Z', '+05:30')),
    'null fields left out': rewritten((_, value) => value ?? undefined),
  }),
)('a file with %s reads as the clean one does', (_, text) => {
  expect(text).not.toBe(TEXT);
  expect(readBackup(text)).toEqual(readBackup(TEXT));
});

test('derived fields may be left out, and a belt may be earned on a future day', () => {
  expect(readBackup(withRow('sessions', 1, { isBest: undefined })).sessions).toHaveLength(3);
  expect(readBackup(withRow('locks', 1, { opened: undefined })).locks).toHaveLength(2);
  const earnedAt = '2999-01-01T12:00:00.000Z';
  expect(readBackup(withRow('belts', 1, { earnedAt })).belts[0]).toMatchObject({ earnedAt });
});

test.each([
  ['sessions', 2, { durationMs: '42' }, 'Session 2: durationMs must be a whole number'],
  ['sessions', 2, { durationMs: -1 }, 'Session 2: durationMs must be from 0 to 14,400,000'],
  ['sessions', 3, { outcome: 'open' }, 'Session 3: outcome must be one of success, fail'],
  ['sessions', 1, { outcome: undefined }, 'Session 1: outcome is missing'],
  ['sessions', 1, { tool: 'rake' }, 'Session 1: tool is not a field that Last Pin knows'],
  ['sessions', 1, { startedAt: '2026-02-30T10:00:00Z' }, 'Session 1: startedAt is not a real date'],
  ['sessions', 1, { startedAt: '2026-02-03T10:00:00' }, 'Session 1: startedAt must be a date and'],
  ['sessions', 3, { id: FILE.sessions[0].id }, "Session 3: id repeats an earlier session's"],
  ['sessions', 2, { lockId: 'gone' }, 'Session 2: lockId matches no lock in the file'],
  ['locks', 1, { name: ' ' }, "Lock 1: name can't be empty"],
  ['locks', 2, { pinCount: 13 }, 'Lock 2: pinCount must be from 1 to 12'],
  ['locks', 2, { owned: 1 }, 'Lock 2: owned must be true or false'],
  ['locks', 2, { beltTag: 'gone' }, 'Lock 2: beltTag matches no belt in the file'],
  ['requirements', 1, { text: 'x'.repeat(201) }, 'Requirement 1: text must be 200 characters'],
  ['requirements', 1, { sessionId: 'gone' }, 'Requirement 1: sessionId matches no session'],
  ['badges', 1, { key: 'sub-5' }, 'Badge 1: key must be one of first-pick, '],
  ['submissionDrafts', 1, { beltId: 'gone' }, 'Draft 1: beltId matches no belt in the file'],
  ['belts', 9, { order: 10 }, 'Belt 9: order must be from 1 to 9'],
  ['belts', 9, { order: 8 }, "Belt 9: order repeats an earlier belt's"],
  ['belts', 2, { name: 'Pink' }, 'Belt 2: name must be Yellow'],
  ['belts', 4, { earnedAt: '2026-12-01T12:00:00Z' }, 'Belt 4: earnedAt is set, but the belt below'],
])('%s row %d with %j is refused', (table, number, changes, message) => {
  expect(() => readBackup(withRow(table, number, changes))).toThrow(message);
});

test.each([
  ['empty', '', 'This file is empty.'],
  ['blank', '\uFEFF \n', 'This file is empty.'],
  ['cut off', TEXT.slice(0, 900), 'This file is cut off'],
  ['cut inside a character', `${TEXT.split('ä')[0]}\uFFFD`, 'This file is cut off'],
  ['CSV', 'name,best\nBrass,42', "This file isn't JSON"],
  ['Latin-1', savedAs('latin1'), "This file isn't UTF-8"],
  ['UTF-16', savedAs('utf16le', `\uFEFF${TEXT}`), "This file isn't UTF-8"],
  ['UTF-16 with no mark', savedAs('utf16le', '{"app":"last-pin"}'), "This file isn't UTF-8"],
  ["another app's", '{"session1":[]}', "This file wasn't exported by Last Pin."],
  ['null', 'null', "This file wasn't exported by Last Pin."],
  ['newer', withFields({ schemaVersion: 99, tools: [] }), 'comes from a newer version'],
  ['without sessions', withFields({ sessions: undefined }), 'File: sessions is missing'],
  ['holding a null row', withFields({ sessions: [null] }), 'Session 1: must be a set of fields'],
  ['short of a belt', withFields({ belts: FILE.belts.slice(0, 8) }), 'there must be 9, not 8'],
])('a file that is %s is refused', (_, text, message) => {
  expect(() => readBackup(text)).toThrow(message);
});
