import { isOnDevice, takingsIn, type Period } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { moneyApi } from '../../../services/api/money.api';
import { useRows, useToday } from '../../../services/sync';

/** A period's takings, from the device if it has them all and else from the server. Undefined until they are whole. */
export function useTakings({ from, to }: Period) {
  const isLocal = isOnDevice({ from, to }, useToday());
  const local = useRows(
    rows => (isLocal ? takingsIn(rows, { from, to }) : undefined),
    [isLocal, from, to],
  );
  const { data, error, refetch } = useQuery({
    queryKey: ['takings', from, to],
    queryFn: ({ signal }) => moneyApi.takings({ from, to }, signal),
    enabled: !isLocal,
  });
  return { takings: local ?? data?.takings, error, retry: () => refetch() };
}
