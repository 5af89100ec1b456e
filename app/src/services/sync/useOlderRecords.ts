import type { OlderRecords } from '@pilotlight/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLayoutEffect, useState } from 'react';
import { api } from '../api';
import { useWorkspace } from '../session/hooks';
import { useOnline } from './statusHooks';

export interface RecordSearch {
  /** A route that answers with `OlderRecords`. */
  path: string;
  params: Record<string, string | undefined>;
}

const limits = [100, 500, 2000];

/** Finds a record by id, or records by a link such as `customerId`. */
export const recordsOf = (
  entity: { name: string },
  field: string,
  value: string,
): RecordSearch => ({
  path: `/records/${entity.name}`,
  params: { field, value },
});

/**
 * Borrows records from beyond the working set while the component is mounted. They show up
 * in `useRows` like any other row. Unless the status is `complete`, say that some may be missing.
 */
export function useOlderRecords(search: RecordSearch | null) {
  const { store } = useWorkspace();
  const online = useOnline();
  const [step, setStep] = useState(0);
  const params = { ...search?.params, limit: limits[step] };
  const { data, isError, isPlaceholderData } = useQuery({
    queryKey: ['olderRecords', search?.path, params],
    async queryFn({ signal }) {
      await store.loadRest();
      return api.get<OlderRecords>(search?.path ?? '', { params, signal });
    },
    enabled: !!search && online,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  useLayoutEffect(() => data && store.borrow(data.records), [store, data]);

  const statusOf = () => {
    if (!search) return 'complete';
    if (data && !isPlaceholderData) return data.more ? 'more' : 'complete';
    return isError || !online ? 'unavailable' : 'loading';
  };
  const canLoadMore = data?.more && step < limits.length - 1;
  return {
    status: statusOf(),
    loadMore: canLoadMore ? () => setStep(step + 1) : undefined,
  } as const;
}
