import { useEffect } from 'react';
import { useOlderRecords } from '../../services/sync';

/** Goes on fetching until the server has no more, for a view that must be whole. */
export function useAllOlderRecords(
  search: Parameters<typeof useOlderRecords>[0],
) {
  const { status, loadMore } = useOlderRecords(search);
  useEffect(() => {
    if (status === 'more') loadMore?.();
  }, [status, loadMore]);
  return { status, loadMore };
}
