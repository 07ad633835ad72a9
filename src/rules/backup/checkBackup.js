/**
 * Checks the contents of an export file, row by row, and stops at the first fault.
 */

import * as v from 'valibot';
import { mapValues } from '../../utils/objects';
import { BELTS } from '../ladder';
import Refusal from '../Refusal';
import { FILE_SCHEMA, ROW_SCHEMAS } from './rowSchemas';

// A table comes after those that it refers to.
const TABLES = {
  belts: { label: 'Belt', unique: ['id', 'order'] },
  locks: { label: 'Lock', unique: ['id'], references: { beltTag: 'belts' } },
  sessions: { label: 'Session', unique: ['id'], references: { lockId: 'locks' } },
  requirements: {
    label: 'Requirement',
    unique: ['id'],
    references: { beltId: 'belts', lockId: 'locks', sessionId: 'sessions' },
  },
  badges: { label: 'Badge', unique: ['key'] },
  submissionDrafts: { label: 'Draft', unique: ['id', 'beltId'], references: { beltId: 'belts' } },
};

function refuse(place, fault) {
  throw new Refusal(`${place}: ${fault}`);
}

function parse(schema, input, place) {
  if (input === null || typeof input !== 'object') refuse(place, 'must be a set of fields');
  const { output, issues } = v.safeParse(schema, input, { abortEarly: true });
  return issues ? refuse(place, `${issues[0].path[0].key} ${issues[0].message}`) : output;
}

const withEmptySet = (field) => [field, new Set()];

/** `seen` collects the values of each table's unique fields. */
function checkTable(name, rows, seen) {
  const { label, unique, references = {} } = TABLES[name];
  const links = Object.entries(references);

  return rows.map((input, index) => {
    const place = `${label} ${index + 1}`;
    const row = parse(ROW_SCHEMAS[name], input, place);
    unique.forEach((field) => {
      const values = seen[name][field];
      if (values.has(row[field])) {
        refuse(place, `${field} repeats an earlier ${label.toLowerCase()}'s`);
      }
      values.add(row[field]);
    });
    links.forEach(([field, target]) => {
      if (row[field] !== null && !seen[target].id.has(row[field])) {
        refuse(place, `${field} matches no ${TABLES[target].label.toLowerCase()} in the file`);
      }
    });
    return row;
  });
}

function checkLadder(belts) {
  if (belts.length !== BELTS.length) {
    refuse('Belts', `there must be ${BELTS.length}, not ${belts.length}`);
  }

  return belts.map((belt, index) => {
    const place = `Belt ${index + 1}`;
    const { name } = BELTS[belt.order - 1];
    const below = belts.find((other) => other.order === belt.order - 1);
    if (belt.name.trim().toLowerCase() !== name.toLowerCase()) {
      refuse(place, `name must be ${name}`);
    }
    if (belt.earnedAt && below?.earnedAt === null) {
      refuse(place, 'earnedAt is set, but the belt below it is not earned');
    }
    return { ...belt, name };
  });
}

/** Returns the contents in their stored form, or throws a Refusal that names the row and field. */
export default function checkBackup(contents) {
  const file = parse(FILE_SCHEMA, contents, 'File');
  const seen = mapValues(TABLES, ({ unique }) => Object.fromEntries(unique.map(withEmptySet)));
  const tables = mapValues(TABLES, (_, name) => {
    const rows = checkTable(name, file[name], seen);
    return name === 'belts' ? checkLadder(rows) : rows;
  });
  return { ...file, ...tables };
}
