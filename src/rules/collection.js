/**
 * Describing, ordering and searching locks.
 */

import { countOf, foldText, joinParts } from '../utils/text';

const makerAndModel = (lock) => joinParts([lock.maker, lock.model], ' ');

/** The maker and model, or '' where they would only repeat the name. */
export function productOf(lock) {
  const padded = (text) => ` ${foldText(text).split(/\s+/).join(' ')} `;
  return padded(lock.name).includes(padded(makerAndModel(lock))) ? '' : makerAndModel(lock);
}

/** "Master Lock 140 · 4 pins" */
export function describeLock(lock) {
  return joinParts([productOf(lock), lock.pinCount && countOf(lock.pinCount, 'pin')]);
}

const compare = (a, b) => Number(a > b) - Number(a < b);

/** Sorts on keys made once, since localeCompare is slow on Android. "No. 3" precedes "No. 40". */
export function sortByName(locks) {
  const keyOf = (lock) => foldText(lock.name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  return locks
    .map((lock) => ({ lock, key: keyOf(lock) }))
    .sort((a, b) => compare(a.key, b.key))
    .map(({ lock }) => lock);
}

/** Locks that were never timed keep their order, after the rest. */
export function recentlyTimedFirst(locks) {
  return [...locks].sort((a, b) => compare(b.lastTimedAt ?? '', a.lastTimedAt ?? ''));
}

/** The locks whose name, maker and model hold every word of the query, in any order. */
export function searchLocks(locks, query) {
  const words = foldText(query).match(/\S+/g);
  if (!words) return locks;
  return locks.filter((lock) => {
    const searchable = foldText(`${lock.name} ${makerAndModel(lock)}`);
    return words.every((word) => searchable.includes(word));
  });
}
