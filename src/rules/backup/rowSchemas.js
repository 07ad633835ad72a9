/**
 * The rows of an export file. Derived fields may be left out, since an import recomputes them.
 */

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { BADGES } from '../badges';
import {
  flag, id, lockFields, oneOf, optionalText, orNull, requirementText, sessionFields, wholeNumber,
} from '../fields';
import { BELTS } from '../ladder';

// Without its offset, a time would mean something different in every zone.
const WITH_OFFSET = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-][01]\d(:?\d\d)?)$/;
const NOT_A_TIMESTAMP = 'must be a date and time like 2027-01-07T19:08:00Z';

const timestamp = v.pipe(
  v.string(NOT_A_TIMESTAMP),
  v.regex(WITH_OFFSET, NOT_A_TIMESTAMP),
  v.transform((text) => parseISO(text)),
  v.transform((date) => (isValid(date) ? date.toISOString() : '')),
  // An offset can also carry a date out of the four-digit years, where text no longer sorts.
  v.regex(WITH_OFFSET, 'is not a real date'),
);

function explainKey({ expected }) {
  return expected === 'never' ? 'is not a field that Last Pin knows' : 'is missing';
}

const fields = (entries) => v.strictObject(entries, explainKey);

export const ROW_SCHEMAS = {
  belts: fields({
    id,
    order: wholeNumber(1, BELTS.length),
    name: v.string('must be text'),
    colorHex: v.pipe(v.string('must be text'), v.hexColor('must be a colour like #F2CC2F')),
    earnedAt: orNull(timestamp),
  }),
  locks: fields({
    id, ...lockFields.entries, opened: orNull(flag), createdAt: timestamp,
  }),
  sessions: fields({
    id, startedAt: timestamp, ...sessionFields.entries, isBest: orNull(flag),
  }),
  requirements: fields({
    id,
    beltId: id,
    order: wholeNumber(0, Number.MAX_SAFE_INTEGER),
    text: requirementText,
    done: flag,
    lockId: orNull(id),
    sessionId: orNull(id),
    proofUrl: optionalText,
  }),
  badges: fields({ key: oneOf(BADGES.map((badge) => badge.key)), unlockedAt: orNull(timestamp) }),
  submissionDrafts: fields({
    id, beltId: id, intro: optionalText, updatedAt: timestamp,
  }),
};

export const FILE_SCHEMA = fields({
  app: v.string(),
  schemaVersion: v.pipe(
    v.number('must be a whole number'),
    v.integer('must be a whole number'),
    v.minValue(1, 'must be 1 or more'),
  ),
  lastExportAt: orNull(timestamp),
  ...v.entriesFromList(Object.keys(ROW_SCHEMAS), v.custom(Array.isArray, 'must be a list')),
});
