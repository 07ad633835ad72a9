/**
 * What the stack and the tabs both give their screens.
 */

import CrashBoundary from '../components/frame/CrashBoundary';

export const screenOptions = { headerShown: false };

export function screenLayout({ children }) {
  return <CrashBoundary>{children}</CrashBoundary>;
}
