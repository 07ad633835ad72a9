/**
 * What a person does and sees, found by role and text.
 */

import {
  act, fireEvent, screen, userEvent, within,
} from '@testing-library/react-native';
import { Modal } from 'react-native';

const CONTROL = /^(button|tab|radio|checkbox|switch)$/;
const ICON_GLYPH = /[\uE000-\uF8FF]/g;

// Longer than the double-tap guard and the animations, and shorter than the autosave delay.
const PAUSE_MS = 430;
const FRAMES_MS = 120;

/** Runs timers in two goes, so that those set by the first one's renders run too. */
export async function settle(ms = PAUSE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(Math.min(ms, FRAMES_MS)));
  if (ms > FRAMES_MS) await act(() => jest.advanceTimersByTimeAsync(ms - FRAMES_MS));
}

/** Queries for the dialog or sheet if one is open, and otherwise for the screen. */
export function inFront() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal ? within(modal) : screen;
}

export const control = (name) => inFront().getByRole(CONTROL, { name });

export const hasControl = (name) => inFront().queryAllByRole(CONTROL, { name }).length > 0;

export const field = (label) => inFront().getByLabelText(label);

// The responder system offers a touch to each ancestor first, and userEvent leaves that out.
function isCaptured({ props, parent }) {
  return props.onStartShouldSetResponderCapture?.() || (parent !== null && isCaptured(parent));
}

/** One tap, with no pause after it. */
export async function tapQuickly(name) {
  const target = control(name);
  if (!isCaptured(target)) await userEvent.setup({ advanceTimers: settle }).press(target);
  await settle(0);
}

export async function tap(...names) {
  for (const name of names) {
    await tapQuickly(name);
    await settle();
  }
}

export const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));

export function textOf(node) {
  return typeof node === 'string'
    ? node.replace(ICON_GLYPH, '')
    : node.children.map(textOf).join('');
}

const textsIn = (queries) => queries.queryAllByText(/./).map(textOf);

export const visibleText = () => textsIn(screen);

export const toasts = () => screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.role === 'log').flatMap(
  (outlet) => textsIn(within(outlet)),
);

export const digits = () => textOf(screen.getByRole('timer'));

/** The spoken labels that match a pattern, in order. */
export const labels = (pattern) => inFront()
  .queryAllByLabelText(pattern)
  .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

export const logRows = () => labels(/, (Success|Fail)$/);
