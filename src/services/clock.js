/**
 * Clock service
 */

/**
 * Reads both clocks together. The monotonic one cannot be set, but stops while the phone sleeps.
 * @returns {{ monotonic: number, wall: number }} ms since an arbitrary moment, and since 1970
 */
export function now() {
  return { monotonic: performance.now(), wall: Date.now() };
}
