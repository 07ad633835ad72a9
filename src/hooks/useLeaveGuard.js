import { useEffect, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Holds back every way off a screen that has unsaved changes: its Back button, the system's, and
 * the swipe. `isAsking` is then true until `stay` or `leave`. `leave` itself never asks.
 */
export default function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const [phase, setPhase] = useState('staying');

  usePreventRemove(hasChanges && phase !== 'leaving', () => setPhase('asking'));

  useEffect(() => {
    if (phase === 'leaving') navigation.goBack();
  }, [phase, navigation]);

  return {
    isAsking: phase === 'asking',
    stay: () => setPhase('staying'),
    leave: () => setPhase('leaving'),
  };
}
