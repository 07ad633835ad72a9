/**
 * Wording that more than one dialog uses.
 */

export const DISCARD_CHANGES = {
  title: 'Discard changes?',
  message: "What you changed here hasn't been saved.",
  confirmLabel: 'Discard',
};

export const ATTEMPT_GOES_TOO = 'The attempt on the Timer will be discarded.';
