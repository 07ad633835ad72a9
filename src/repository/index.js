/**
 * The repository: everything that the app stores, over any database service.
 *
 * Each area lists its `reads` and `writes`. A read answers at once. A write runs in one
 * transaction, and either resolves with an object that says what changed, which subscribers get
 * too, or rejects having changed nothing.
 */

import { createEmitter } from '../utils/emitter';
import { mapValues } from '../utils/objects';
import * as attempt from './attempt';
import * as badges from './badges';
import * as belts from './belts';
import { connect } from './connection';
import * as drafts from './drafts';
import * as everything from './everything';
import * as locks from './locks';
import * as log from './log';
import { migrate } from './migrations';
import * as requirements from './requirements';
import * as sessions from './sessions';
import * as settings from './settings';

export function createRepository(database, clock) {
  const db = connect(database, clock);
  migrate(db);

  const { subscribe, emit } = createEmitter();
  let revision = 0;

  const asRead = (read) => (...args) => read(db, ...args);

  const asQuietWrite = (write) => async (...args) => db.transaction(() => write(db, ...args));

  const asWrite = (write) => async (...args) => {
    const change = db.transaction(() => write(db, ...args)) ?? {};
    revision += 1;
    emit(change);
    return change;
  };

  const bind = ({ reads = {}, writes = {}, quietWrites = {} }) => ({
    ...mapValues(reads, asRead),
    ...mapValues(writes, asWrite),
    ...mapValues(quietWrites, asQuietWrite),
  });

  return {
    attempt: bind(attempt),
    badges: bind(badges),
    belts: bind(belts),
    drafts: bind(drafts),
    everything: bind(everything),
    locks: bind(locks),
    log: bind(log),
    requirements: bind(requirements),
    sessions: bind(sessions),
    settings: bind(settings),

    revision: () => revision,
    subscribe,
  };
}
