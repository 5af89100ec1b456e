import {
  Connection,
  connectionTo,
  isConnected,
  noteAnswer,
  RowSet,
  Shop,
  shopOf,
  type ServiceName,
  type ServiceSettings,
} from '@pilotlight/domain';
import { selectRows } from '../db/tables';
import { asShop } from '../db/transaction';
import type { Services } from '../services';
import { onBehalfOf } from '../store';
import { accountingGateway } from './accounting';
import { cardGateway } from './cards';
import type { Endpoint } from './endpoint';
import { GatewayError } from './errors';
import { fileStore } from './fileStore';
import { mailGateway } from './mail';
import { pushRelay } from './push';
import { loadSettings } from './settings';
import { textGateway } from './texts';

/** The app waits 15 seconds, and must hear why a call failed before then. */
const usualTimeLimitMs = 10_000;

function watchedExchange(
  { writer, log }: Services,
  shopId: string,
  { service, status, problem }: Connection,
): Endpoint<unknown>['exchange'] {
  let known = status === 'untested' ? undefined : problem;

  async function note(latest: string | null) {
    if (latest === known) return;
    known = latest;
    // A charge that went through must not look failed because its status could not be noted.
    await writer
      .change(onBehalfOf(shopId), change => noteAnswer(change, service, latest))
      .catch(error =>
        log.warn(
          { err: error, service },
          'Could not note a connection’s status',
        ),
      );
  }

  return async (work, timeLimitMs = usualTimeLimitMs) => {
    try {
      const result = await work(AbortSignal.timeout(timeLimitMs));
      await note(null);
      return result;
    } catch (error) {
      if (error instanceof GatewayError && error.fate !== 'rejected')
        await note(error.message);
      throw error;
    }
  };
}

export type Gateways = Awaited<ReturnType<typeof gatewaysOf>>;

/**
 * A shop's outside services, each null unless it is connected and switched on. `evenIfOff` is
 * for testing one, and for finishing what was begun while it was on. Use none inside a transaction.
 */
export async function gatewaysOf(
  services: Services,
  shopId: string,
  { evenIfOff = false } = {},
) {
  const rows = new RowSet();
  const saved = await asShop(services.database, shopId, async sql => {
    for (const shop of await selectRows(sql, Shop)) rows.put(Shop, shop);
    for (const connection of await selectRows(sql, Connection))
      rows.put(Connection, connection);
    return loadSettings(sql, services.secrets, shopId);
  });

  function open<Name extends ServiceName, T>(
    service: Name,
    adapter: (endpoint: Endpoint<ServiceSettings[Name]>, shop: Shop) => T,
  ): T | null {
    const settings: ServiceSettings[Name] | undefined = saved[service];
    const connection = connectionTo(rows, service);
    if (!settings || !connection || !(evenIfOff || isConnected(rows, service)))
      return null;
    return adapter(
      {
        service,
        shopId,
        settings,
        allowPrivate: services.config.allowPrivateGateways,
        exchange: watchedExchange(services, shopId, connection),
      },
      shopOf(rows),
    );
  }

  return {
    mail: open('mail', mailGateway),
    texts: open('phoneLine', textGateway),
    cards: open('cardProcessor', cardGateway),
    accounting: open('accounting', accountingGateway),
    files: open('fileStore', fileStore),
    push: open('push', pushRelay),
  };
}
