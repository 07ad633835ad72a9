import { useLayoutEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useAttempt, useStopwatch } from '../context/StopwatchContext';

/** The stopwatch's time. While it runs in sight, the caller renders on every frame. */
export default function useElapsed() {
  const stopwatch = useStopwatch();
  const attempt = useAttempt();
  const isTicking = useIsFocused() && attempt.state === 'running';
  const [lastFrameMs, setLastFrameMs] = useState(0);

  useLayoutEffect(() => {
    if (!isTicking) return undefined;
    let frame;
    function tick() {
      setLastFrameMs(stopwatch.read());
      frame = requestAnimationFrame(tick);
    }
    tick();
    return () => cancelAnimationFrame(frame);
  }, [isTicking, stopwatch]);

  return attempt.state === 'running' ? lastFrameMs : attempt.accumulatedMs;
}
