/**
 * Clipboard service. It only writes: reading would make iOS ask for permission.
 */

import Clipboard from '@react-native-clipboard/clipboard';

/**
 * @param {string} text
 * @returns {Promise<void>}
 */
export async function copy(text) {
  Clipboard.setString(text);
}
