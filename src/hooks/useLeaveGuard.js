import { useEffect, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Holds back every way off a screen that has unsaved changes: its Back button, the system's, and
 * the swipe. Unless `trySaving` then succeeds, `isAsking` is true until `stay` or `leave`.
 * `leave` itself never asks.
 */
export default function useLeaveGuard(hasChanges, trySaving) {
  const navigation = useNavigation();
  const [phase, setPhase] = useState('staying');

  usePreventRemove(hasChanges && phase !== 'leaving', async () => {
    setPhase(await trySaving?.() ? 'leaving' : 'asking');
  });

  useEffect(() => {
    if (phase === 'leaving') navigation.goBack();
  }, [phase, navigation]);

  return {
    isAsking: phase === 'asking',
    stay: () => setPhase('staying'),
    leave: () => setPhase('leaving'),
  };
}
