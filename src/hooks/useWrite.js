import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import Refusal from '../rules/Refusal';

const SAVE_FAILED = "Couldn't save — try again";

/**
 * Returns `write(action)`, which runs `action(repository)` and tells the user of new badges or of
 * a failure. It resolves with what changed, or with null if nothing did.
 */
export default function useWrite() {
  const { repository } = useServices();
  const showToast = useShowToast();

  return useCallback(async (action) => {
    try {
      const change = await action(repository);
      change.unlocked?.forEach((title) => showToast(`Badge unlocked: ${title}`, 'badge'));
      return change;
    } catch (error) {
      showToast(error instanceof Refusal ? error.message : SAVE_FAILED, 'error');
      return null;
    }
  }, [repository, showToast]);
}
