/**
 * Screen-awake service. The system does not count callers, so only the stopwatch uses it.
 */

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Stops the screen from timing out. */
export function hold() {
  activateKeepAwake();
}

/** Lets the screen time out again. */
export function release() {
  deactivateKeepAwake();
}
