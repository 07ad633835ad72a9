/**
 * The clipboard service on the browser's clipboard.
 */

export async function copy(text) {
  await navigator.clipboard.writeText(text);
}
