import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import debounce from 'lodash.debounce';
import useWrite from './useWrite';

const PAUSE_MS = 600;

/**
 * Saves a belt's draft when typing pauses, when the app leaves the foreground, and on `flush`,
 * which resolves with whether everything is now saved. What fails to save is kept for the next try.
 * `status` is null until the first change, then 'typing', 'saved' or 'failed'.
 */
export default function useDraftAutosave(beltId) {
  const write = useWrite();
  const [status, setStatus] = useState(null);

  const autosave = useMemo(() => {
    let unsaved = null;

    async function flush() {
      const changes = unsaved;
      if (!changes) return true;
      const saved = await write(({ drafts }) => drafts.save(beltId, changes));
      if (unsaved === changes) {
        if (saved) unsaved = null;
        setStatus(saved ? 'saved' : 'failed');
      }
      return Boolean(saved);
    }

    const flushSoon = debounce(flush, PAUSE_MS);

    function change(changes) {
      unsaved = { ...unsaved, ...changes };
      setStatus('typing');
      flushSoon();
    }

    return {
      setIntro: (intro) => change({ intro }),
      setProofUrl: (id, url) => change({ proofUrls: { ...unsaved?.proofUrls, [id]: url } }),
      flush() {
        flushSoon.cancel();
        return flush();
      },
    };
  }, [beltId, write]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosave.flush);
    return () => subscription.remove();
  }, [autosave]);

  return { ...autosave, status, hasUnsaved: status === 'typing' || status === 'failed' };
}
