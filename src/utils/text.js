import deburr from 'lodash.deburr';

const PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

const replaceHalf = (match) => (match.length === 2 ? match : '\uFFFD');

/** Text as it is stored. SQLite would cut it at a NUL, and UTF-8 cannot hold half an emoji. */
export function cleanText(text) {
  return text.replaceAll('\0', '').replace(PAIR_OR_HALF, replaceHalf).trim();
}

/** Counts code points, as SQLite's length() does. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Drops case and accents, for searching and sorting. */
export function foldText(text) {
  return deburr(text.normalize('NFD')).toLowerCase();
}

export function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 lock", "1,200 sessions". */
export function countOf(count, noun) {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present. */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).join(separator);
}
