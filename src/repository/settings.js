const lastExportAt = (db) => db.value('SELECT lastExportAt FROM Settings');

export function setLastExportAt(db, timestamp) {
  db.run('UPDATE Settings SET lastExportAt = ?', [timestamp]);
}

export const reads = { lastExportAt };

export const writes = { setLastExportAt };
