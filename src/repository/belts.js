import uuid from 'react-native-uuid';
import { BELTS, describeLadder } from '../rules/ladder';

export function seedBelts(db) {
  BELTS.forEach((belt, index) => db.insert('Belt', { id: uuid.v4(), order: index + 1, ...belt }));
}

function list(db) {
  return db.run(`
    SELECT Belt.*, count(Requirement.id) AS itemCount, coalesce(sum(done), 0) AS doneCount
    FROM Belt LEFT JOIN Requirement ON beltId = Belt.id
    GROUP BY Belt.id ORDER BY Belt."order"`);
}

const ladder = (db) => describeLadder(list(db));

export const reads = { list, ladder };
