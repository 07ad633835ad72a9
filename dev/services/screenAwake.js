/**
 * The screen-awake service on the browser's wake lock, which a hidden page is refused.
 */

let request = null;

export function hold() {
  request = navigator.wakeLock.request('screen').catch(() => null);
}

export function release() {
  request?.then((wakeLock) => wakeLock?.release());
}
