/**
 * Files service: exports go out through the share sheet, and imports come in through the system's
 * document picker. Neither needs a permission.
 */

import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick as pickDocument,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

const EXPORTS = `${CachesDirectoryPath}/exports`;

/**
 * Deletes the temporary export. Never call it right after sharing: on Android the other app may
 * not have read the file yet.
 */
export async function clearExports() {
  if (await exists(EXPORTS)) await unlink(EXPORTS);
}

/**
 * Writes a temporary export.
 * @returns {Promise<{ path: string, size: number }>}
 */
export async function writeExport(name, text) {
  const path = `${EXPORTS}/${name}`;
  await mkdir(EXPORTS);
  await writeFile(path, text, 'utf8');
  return { path, size: (await stat(path)).size };
}

/** Opens the share sheet. It rejects only if that fails, and on Android it may never settle. */
export async function share(path) {
  await Share.open({
    url: `file://${encodeURI(path)}`,
    type: 'application/json',
    failOnCancel: false,
  });
}

/**
 * Lets the user choose a file of any type, since providers often label JSON as something else.
 * @returns {Promise<?object>} what `read` takes, or null if they cancel
 */
export async function pick() {
  try {
    const [picked] = await pickDocument({ type: types.allFiles });
    return picked;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/**
 * Reads a picked file as UTF-8.
 * @param {(bytes: number) => void} checkSize throws to stop the file from being read
 * @returns {Promise<string>}
 */
export async function read({ uri, size }, checkSize) {
  if (size !== null) checkSize(size);
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);

  const path = decodeURIComponent(copy.localUri);
  try {
    checkSize((await stat(path)).size);
    return await readFile(path, 'utf8');
  } finally {
    await unlink(path);
  }
}
