import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import useQuery from './useQuery';

const PAGE_SIZE = 50;

function withNextPage(log, filter, sessions) {
  const page = log.list({ ...filter, olderThan: sessions.at(-1), limit: PAGE_SIZE });
  return { sessions: [...sessions, ...page], hasMore: page.length === PAGE_SIZE };
}

// Reading down to the same session again, rather than starting over, keeps the scroll position.
function readAgain(log, filter, { sessions, hasMore }) {
  const reached = sessions.at(-1);
  const fresh = reached
    ? log.list({ ...filter, downTo: reached, limit: sessions.length + PAGE_SIZE })
    : [];
  return hasMore && fresh.length >= PAGE_SIZE
    ? { sessions: fresh, hasMore }
    : withNextPage(log, filter, fresh);
}

/**
 * Sessions that match `{ lockId, outcome }`, newest first, a page at a time.
 * The filter is fixed: to change it, give the component a new key.
 */
export default function useSessionPages(filter) {
  const { log } = useServices().repository;
  const revision = useQuery((repository) => repository.revision(), []);
  const [pages, setPages] = useState(() => ({ revision, ...withNextPage(log, filter, []) }));

  if (pages.revision !== revision) setPages({ revision, ...readAgain(log, filter, pages) });

  const loadMore = () => {
    if (pages.hasMore) setPages({ ...pages, ...withNextPage(log, filter, pages.sessions) });
  };

  return { sessions: pages.sessions, loadMore };
}
