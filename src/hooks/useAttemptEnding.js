import { useState } from 'react';
import { useStopwatch } from '../context/StopwatchContext';
import { SHORT_ATTEMPT_MS } from '../rules/stopwatch';
import useWrite from './useWrite';

const SAVE_ANYWAY = {
  title: 'Save anyway?',
  message: 'This attempt took less than a second.',
  confirmLabel: 'Save',
  harmless: true,
};

const DISCARD_ATTEMPT = {
  title: 'Discard this attempt?',
  message: "Its time won't be saved.",
  confirmLabel: 'Discard',
};

/** The two ways that an attempt ends. `asked` is the question that one of them is waiting on. */
export default function useAttemptEnding() {
  const stopwatch = useStopwatch();
  const write = useWrite();
  const [asked, setAsked] = useState(null);

  // The second half of a double tap finds nothing left to end.
  const isOver = () => stopwatch.getAttempt().state === 'idle';
  const isShort = () => stopwatch.read() < SHORT_ATTEMPT_MS;

  async function end(action) {
    if (!isOver() && await write(action)) setAsked(null);
  }

  function endOrAsk(action, question) {
    if (question && !isOver()) setAsked({ question, onConfirm: () => end(action) });
    else end(action);
  }

  return {
    asked,
    save: () => endOrAsk(stopwatch.save, isShort() && SAVE_ANYWAY),
    reset: () => endOrAsk(stopwatch.reset, !isShort() && DISCARD_ATTEMPT),
    cancel: () => setAsked(null),
  };
}
