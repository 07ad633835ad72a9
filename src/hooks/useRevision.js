import { useCallback, useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../context/ServicesContext';

/**
 * A number that changes with each commit. A screen out of sight hears of it when it is next
 * shown, so a tap never waits for screens that nobody is looking at.
 */
export default function useRevision() {
  const { repository } = useServices();
  const navigation = useNavigation();

  const subscribe = useCallback((notify) => {
    const stops = [
      repository.subscribe(() => navigation.isFocused() && notify()),
      navigation.addListener('focus', notify),
    ];
    return () => stops.forEach((stop) => stop());
  }, [repository, navigation]);

  return useSyncExternalStore(subscribe, repository.revision);
}
