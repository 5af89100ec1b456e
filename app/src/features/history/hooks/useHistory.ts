import type { HistoryFilter } from '@pilotlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { historyApi } from '../../../services/api/history.api';
import { flushOutbox } from '../../../services/sync';

export function useHistory(filter: HistoryFilter) {
  const query = useInfiniteQuery({
    queryKey: ['history', filter],
    async queryFn({ pageParam, signal }) {
      await flushOutbox();
      return historyApi.page(
        { ...filter, before: pageParam || undefined },
        signal,
      );
    },
    initialPageParam: '',
    getNextPageParam: page => page.next,
    // Coming back from a record fetches again, and so shows what was just changed there.
    enabled: useIsFocused(),
    gcTime: 0,
  });
  const { data, hasNextPage, isFetching } = query;

  return {
    entries: data?.pages.flatMap(page => page.entries),
    about: data?.pages[0]?.about,
    loading: query.isPending || query.isFetchingNextPage,
    error: query.error,
    retry: () =>
      query.isFetchNextPageError ? query.fetchNextPage() : query.refetch(),
    loadOlder:
      hasNextPage && !isFetching ? () => query.fetchNextPage() : undefined,
  };
}
