import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import useRevision from './useRevision';

/** The result of `read(repository)`, read again after each commit and when `deps` change. */
export default function useQuery(read, deps) {
  const { repository } = useServices();
  const revision = useRevision();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the linter checks deps at each call
  return useMemo(() => read(repository), [repository, revision, ...deps]);
}
