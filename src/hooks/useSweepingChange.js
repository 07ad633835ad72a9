import { useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useShowToast } from '../context/ToastContext';
import useWrite from './useWrite';

/**
 * Holds a proposed `{ apply, step, done }` until the user confirms or cancels it.
 * If it fails it stays proposed, ready for another try.
 */
export default function useSweepingChange(run) {
  const navigation = useNavigation();
  const route = useRoute();
  const write = useWrite();
  const showToast = useShowToast();
  const [proposal, propose] = useState(null);

  const cancel = () => propose(null);

  async function carryOut() {
    const change = await write(proposal.apply);
    if (!change) return;
    propose(null);
    showToast(proposal.done);
    // New tabs, so that no filter or search outlives the data that it was for.
    if (change.replacedAll) navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, route] });
  }

  return {
    proposal, propose, cancel, confirm: () => run(proposal.step, carryOut),
  };
}
