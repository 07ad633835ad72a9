/**
 * Version 1 of the database, one statement per string.
 */

export default [
  `CREATE TABLE Belt (
    id TEXT PRIMARY KEY,
    "order" INTEGER NOT NULL UNIQUE CHECK ("order" BETWEEN 1 AND 9),
    name TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    earnedAt TEXT
  ) STRICT`,

  `CREATE TABLE Lock (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    maker TEXT,
    model TEXT,
    type TEXT NOT NULL CHECK (type IN ('padlock', 'deadbolt', 'knob', 'cabinet', 'other')),
    pinCount INTEGER CHECK (pinCount BETWEEN 1 AND 12),
    hasSecurityPins INTEGER NOT NULL CHECK (hasSecurityPins IN (0, 1)),
    beltTag TEXT REFERENCES Belt (id),
    owned INTEGER NOT NULL DEFAULT 1 CHECK (owned IN (0, 1)),
    opened INTEGER NOT NULL DEFAULT 0 CHECK (opened IN (0, 1)),
    notes TEXT,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE Session (
    id TEXT PRIMARY KEY,
    lockId TEXT NOT NULL REFERENCES Lock (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    durationMs INTEGER NOT NULL CHECK (durationMs BETWEEN 0 AND 14400000),
    outcome TEXT NOT NULL CHECK (outcome IN ('success', 'fail')),
    note TEXT,
    isBest INTEGER NOT NULL DEFAULT 0 CHECK (isBest IN (0, 1))
  ) STRICT`,

  // One index for each combination of the Log's filters. The last also covers a lock's stats.
  'CREATE INDEX SessionByTime ON Session (startedAt, id)',
  'CREATE INDEX SessionByOutcome ON Session (outcome, startedAt, id)',
  'CREATE INDEX SessionByLock ON Session (lockId, startedAt, id)',
  'CREATE INDEX SessionByLockAndOutcome ON Session (lockId, outcome, startedAt, id, durationMs)',

  `CREATE INDEX OpenByDuration ON Session (lockId, durationMs, startedAt, id)
    WHERE outcome = 'success'`,
  'CREATE UNIQUE INDEX BestOfLock ON Session (lockId) WHERE isBest = 1',

  `CREATE TABLE Requirement (
    id TEXT PRIMARY KEY,
    beltId TEXT NOT NULL REFERENCES Belt (id),
    "order" INTEGER NOT NULL,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
    done INTEGER NOT NULL DEFAULT 0 CHECK (done IN (0, 1)),
    lockId TEXT REFERENCES Lock (id) ON DELETE SET NULL,
    sessionId TEXT REFERENCES Session (id) ON DELETE SET NULL,
    proofUrl TEXT
  ) STRICT`,

  // Each deleted session looks here for a proof to detach.
  'CREATE INDEX RequirementBySession ON Requirement (sessionId)',

  `CREATE TABLE Badge (
    key TEXT PRIMARY KEY,
    unlockedAt TEXT
  ) STRICT`,

  `CREATE TABLE SubmissionDraft (
    id TEXT PRIMARY KEY,
    beltId TEXT NOT NULL UNIQUE REFERENCES Belt (id),
    intro TEXT,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schemaVersion INTEGER NOT NULL,
    lastExportAt TEXT
  ) STRICT`,
  'INSERT INTO Settings (id, schemaVersion) VALUES (1, 1)',

  `CREATE TABLE Attempt (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lockId TEXT NOT NULL REFERENCES Lock (id) ON DELETE CASCADE,
    state TEXT NOT NULL CHECK (state IN ('idle', 'running', 'stopped')),
    startedAt TEXT CHECK ((startedAt IS NULL) = (state = 'idle')),
    elapsedMs INTEGER NOT NULL DEFAULT 0 CHECK (elapsedMs BETWEEN 0 AND 14400000),
    readAt TEXT,
    outcome TEXT CHECK (outcome IN ('success', 'fail')),
    note TEXT
  ) STRICT`,
];
