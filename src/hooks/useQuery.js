import { useCallback } from 'react';
import isEqual from 'react-fast-compare';
import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useServices } from '../context/ServicesContext';

/**
 * The result of `read(repository)`. It is read again after each commit and when `deps` change, and
 * the caller renders only if it differs. A screen out of sight reads when it is next shown, so a
 * tap never waits for screens that nobody is looking at.
 */
export default function useQuery(read, deps) {
  const { repository } = useServices();
  const navigation = useNavigation();

  const subscribe = useCallback((notify) => {
    const stops = [
      repository.subscribe(() => navigation.isFocused() && notify()),
      navigation.addListener('focus', notify),
    ];
    return () => stops.forEach((stop) => stop());
  }, [repository, navigation]);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- the linter checks deps at each call
  const select = useCallback(() => read(repository), [repository, ...deps]);

  return useSyncExternalStoreWithSelector(subscribe, repository.revision, null, select, isEqual);
}
