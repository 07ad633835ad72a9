import { useState } from 'react';
import { useStopwatch } from '../context/StopwatchContext';
import { SHORT_ATTEMPT_MS } from '../rules/stopwatch';
import useSingleFlight from './useSingleFlight';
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

/**
 * The two ways that an attempt ends, Save and Reset. `asked` is the question that one of them is
 * waiting on, and `lastSaved` is what the repository said about the session just saved.
 */
export default function useAttemptEnding() {
  const stopwatch = useStopwatch();
  const write = useWrite();
  const [asked, setAsked] = useState(null);
  const [lastSaved, setLastSaved] = useState(null);

  const end = useSingleFlight(async (action) => {
    const change = await write(action);
    if (!change) return;
    setAsked(null);
    setLastSaved(change);
  });

  const endOrAsk = (action, question) => {
    if (question) setAsked({ question, onConfirm: () => end(action) });
    else end(action);
  };

  const isShort = () => stopwatch.read() < SHORT_ATTEMPT_MS;

  return {
    asked,
    lastSaved,
    save: () => endOrAsk(stopwatch.save, isShort() && SAVE_ANYWAY),
    reset: () => endOrAsk(stopwatch.reset, !isShort() && DISCARD_ATTEMPT),
    cancel: () => setAsked(null),
  };
}
