import { SCHEMA_VERSION } from '../rules/backup/file';
import Refusal from '../rules/Refusal';
import { seedBadges } from './badges';
import { seedBelts } from './belts';
import schemaV1 from './schemaV1';

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
const MIGRATIONS = [schemaV1];

function storedVersion(db) {
  const isEmpty = db.value('SELECT count(*) FROM sqlite_schema') === 0;
  return isEmpty ? 0 : db.value('SELECT schemaVersion FROM Settings');
}

/** Brings the database up to date in one transaction, and seeds it if it is new. */
export function migrate(db) {
  const version = storedVersion(db);
  if (version === SCHEMA_VERSION) return;
  if (version > SCHEMA_VERSION) {
    throw new Refusal('It was saved by a newer version of Last Pin. Update the app to open it.');
  }

  db.transaction(() => {
    MIGRATIONS.slice(version).flat().forEach((statement) => db.run(statement));
    db.run('UPDATE Settings SET schemaVersion = ?', [SCHEMA_VERSION]);
    if (version === 0) {
      seedBelts(db);
      seedBadges(db);
    }
  });
}
