import { useSyncExternalStore, useCallback } from 'react';
import { AppState } from 'react-native';
import { startOfDay } from 'date-fns/startOfDay';
import { useServices } from '../context/ServicesContext';

const CHECK_EVERY_MS = 60000;

function subscribe(notify) {
  const subscription = AppState.addEventListener('change', notify);
  const interval = setInterval(notify, CHECK_EVERY_MS);
  return () => {
    subscription.remove();
    clearInterval(interval);
  };
}

/** The start of today in epoch ms. It follows midnight, and a change of time zone. */
export default function useToday() {
  const { clock } = useServices();
  const getToday = useCallback(() => startOfDay(clock.now().wall).getTime(), [clock]);
  return useSyncExternalStore(subscribe, getToday);
}
