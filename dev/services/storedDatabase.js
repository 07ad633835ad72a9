/**
 * A sql.js database that outlives the page: its file goes to IndexedDB after each commit.
 */

import { openDB } from 'idb';
import debounce from 'lodash.debounce';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import Refusal from '../../src/rules/Refusal';
import { createSqlJsDatabase } from './sqlJsDatabase';

const FILES = 'files';

// Long enough for the tap that caused a commit to be painted first.
const STORE_DELAY_MS = 150;

// On a reload, the old page can hold its lock for a moment longer.
const LOCK_WAIT_MS = 1000;

const claimed = new Set();

/** Each tab has its own copy in memory, so a second one would overwrite the first's data. */
function claimForThisTab(name) {
  return (
    claimed.has(name)
    || new Promise((resolve, reject) => {
      navigator.locks
        .request(`last-pin-${name}`, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
          resolve(claimed.add(name));
          return new Promise(() => {});
        })
        .catch(() => reject(new Refusal('Last Pin is open in another tab. Close that one to use it here.')));
    })
  );
}

export async function openStoredDatabase(name) {
  await claimForThisTab(name);
  const [SQL, storage] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    openDB('last-pin', 1, { upgrade: (created) => created.createObjectStore(FILES) }),
  ]);
  const bytes = await storage.get(FILES, name);
  const memory = createSqlJsDatabase(SQL, bytes);
  let commits = 0;
  let commitsStored = 0;

  const storeSoon = debounce(async () => {
    const [start, commitsInFile] = [performance.now(), commits];
    const transaction = storage.transaction(FILES, 'readwrite');
    const put = transaction.store.put(memory.toBytes(), name);
    // An explicit commit finishes even if the page goes away meanwhile.
    transaction.commit();
    performance.measure('store to IndexedDB', { start });
    await Promise.all([put, transaction.done]);
    commitsStored = commitsInFile;
  }, STORE_DELAY_MS);

  window.addEventListener('beforeunload', (event) => {
    storeSoon.flush();
    if (commitsStored < commits) event.preventDefault();
  });

  function execute(sql, params) {
    const rows = memory.execute(sql, params);
    if (sql === 'COMMIT') {
      commits += 1;
      storeSoon();
      // A hidden page may be on its way out, and has nothing to paint.
      if (document.hidden) storeSoon.flush();
    }
    return rows;
  }

  return { database: { execute }, isNew: !bytes };
}
