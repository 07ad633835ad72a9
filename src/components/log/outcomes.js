/**
 * How each outcome is shown.
 */

export const OUTCOMES = {
  success: { label: 'Success', icon: 'lock-open', tone: 'success' },
  fail: { label: 'Fail', icon: 'close', tone: 'danger' },
};
