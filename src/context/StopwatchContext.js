/**
 * The one stopwatch. It lives above the navigator, so no change of screen can touch it.
 */

import {
  createContext, useContext, useEffect, useState, useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import PropTypes from 'prop-types';
import { MAX_DURATION_MS } from '../rules/stopwatch';
import createStopwatch from './createStopwatch';
import { useServices } from './ServicesContext';

const StopwatchContext = createContext(null);

export function StopwatchProvider({ children }) {
  const { repository, clock, screenAwake } = useServices();
  const [stopwatch] = useState(() => createStopwatch({ repository, clock }));
  const attempt = useSyncExternalStore(stopwatch.subscribe, stopwatch.getAttempt);

  useEffect(() => repository.subscribe(stopwatch.noteCommit), [repository, stopwatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', stopwatch.noteAppStateChange);
    return () => subscription.remove();
  }, [stopwatch]);

  // Each AppState change publishes the attempt anew, so the screen is held again on return.
  useEffect(() => {
    if (attempt.state !== 'running') return undefined;
    screenAwake.hold();
    // With the digits out of sight, nothing else would read the stopwatch at its limit.
    const limit = setTimeout(stopwatch.read, MAX_DURATION_MS - stopwatch.read() + 1000);
    return () => {
      clearTimeout(limit);
      screenAwake.release();
    };
  }, [attempt, screenAwake, stopwatch]);

  return <StopwatchContext value={stopwatch}>{children}</StopwatchContext>;
}

StopwatchProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

export function useStopwatch() {
  return useContext(StopwatchContext);
}

/** The attempt in hand, or the part of it that `select` picks. It does not change on a tick. */
export function useAttempt(select = (attempt) => attempt) {
  const stopwatch = useStopwatch();
  return useSyncExternalStore(stopwatch.subscribe, () => select(stopwatch.getAttempt()));
}
