/**
 * Durations as text. All of these truncate, so 59,999 ms never reads as a full minute.
 */

export const NO_VALUE = '—';

const twoDigits = (value) => String(Math.floor(value)).padStart(2, '0');

/** "01:12", with minutes that grow past 59. */
export function formatSeconds(ms) {
  return ms === null ? NO_VALUE : `${twoDigits(ms / 60000)}:${twoDigits((ms % 60000) / 1000)}`;
}

/** ".40" */
export function formatHundredths(ms) {
  return `.${twoDigits((ms % 1000) / 10)}`;
}

/** "01:12.40" */
export function formatPrecise(ms) {
  return ms === null ? NO_VALUE : formatSeconds(ms) + formatHundredths(ms);
}

/** The gap between two times: "6.55 s", or "01:12.40" from a minute up. */
export function formatMargin(ms) {
  if (ms < 10) return 'Less than 0.01 s';
  return ms < 60000 ? `${Math.floor(ms / 1000)}${formatHundredths(ms)} s` : formatPrecise(ms);
}
