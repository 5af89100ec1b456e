import {
  connectionTo,
  serviceNouns,
  type ServiceName,
} from '@pilotlight/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { connectionsApi } from '../../../services/api/connections.api';
import { useRows } from '../../../services/sync';
import { confirm, notify } from '../../../shared/components';

const queryKey = ['connections'];

/** Never from a cache, since a form takes its first values from it. */
export const useSavedConnections = () =>
  useQuery({ queryKey, queryFn: connectionsApi.list, gcTime: 0 });

export function useConnection(service: ServiceName) {
  const queries = useQueryClient();
  const noun = serviceNouns[service];
  const refresh = () => queries.invalidateQueries({ queryKey });

  return {
    connection: useRows(rows => connectionTo(rows, service), [service]),

    async store(settings: object) {
      await connectionsApi.save(service, settings);
      await refresh();
    },

    async test() {
      await connectionsApi.test(service);
      notify(
        service === 'mail'
          ? 'A test email was sent to your address.'
          : `The ${noun} works.`,
      );
    },

    /** Gives whether the person went through with it. */
    async disconnect() {
      const isSure = await confirm({
        title: `Disconnect the ${noun}?`,
        message: 'Its settings are forgotten, and nothing more is sent to it.',
        confirmLabel: 'Disconnect',
        tone: 'danger',
        icon: 'unlink-outline',
      });
      if (isSure) await connectionsApi.remove(service).then(refresh);
      return isSure;
    },
  };
}
