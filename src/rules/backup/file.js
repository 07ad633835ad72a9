/**
 * The export file as text.
 */

import { toDay, toTimestamp } from '../../utils/dates';
import Refusal from '../Refusal';
import checkBackup from './checkBackup';

const APP_ID = 'last-pin';
const MAX_MEGABYTES = 30;

/** The version of both the database and the file. */
export const SCHEMA_VERSION = 1;

export const MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024;

// What a UTF-8 decoder leaves in place of bytes that it cannot read.
const UNREADABLE = '\uFFFD';

const REFUSALS = {
  empty: 'This file is empty.',
  tooLarge: `This file is over ${MAX_MEGABYTES} MB, which is more than Last Pin can import.`,
  cutOff: 'This file is cut off, or an edit has broken its JSON. Try a fresh copy of the export.',
  notJson: "This file isn't JSON. Choose one that Last Pin exported.",
  notUtf8: "This file isn't UTF-8 JSON. If you edited an export, save it again as UTF-8.",
  otherApp: "This file wasn't exported by Last Pin.",
  newer: 'This file comes from a newer version of Last Pin. Update the app to import it.',
};

export function writeBackup(tables, exportedAt) {
  const contents = {
    app: APP_ID, schemaVersion: SCHEMA_VERSION, lastExportAt: toTimestamp(exportedAt), ...tables,
  };
  return {
    name: `${APP_ID}-${toDay(exportedAt)}.json`,
    // Escaped, so that a raw one always means that the file was damaged after it left.
    text: JSON.stringify(contents).replaceAll(UNREADABLE, '\\ufffd'),
  };
}

export function checkFileSize(bytes) {
  if (bytes === 0) throw new Refusal(REFUSALS.empty);
  if (bytes > MAX_FILE_BYTES) throw new Refusal(REFUSALS.tooLarge);
}

function parseJson(text) {
  if (text === '') throw new Refusal(REFUSALS.empty);
  // The last character is exempt, since a cut can fall in the middle of it. NULs mean UTF-16.
  const isUnreadable = text.slice(0, -3).includes(UNREADABLE) || text.slice(0, 2).includes('\0');
  if (isUnreadable) throw new Refusal(REFUSALS.notUtf8);
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(text.startsWith('{') ? REFUSALS.cutOff : REFUSALS.notJson);
  }
}

/** Returns a file's checked contents, or throws a Refusal that says what is wrong with it. */
export function readBackup(text) {
  // trim() also removes a byte-order mark.
  const contents = parseJson(text.trim());
  if (contents?.app !== APP_ID) throw new Refusal(REFUSALS.otherApp);
  if (contents.schemaVersion > SCHEMA_VERSION) throw new Refusal(REFUSALS.newer);
  return checkBackup(contents);
}
