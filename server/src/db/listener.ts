import pg from 'pg';
import type { Logger } from 'pino';

const reconnectMs = 1000;

interface Subscription {
  channel: string;
  onMessage(payload: string): void;
  onResume(): void;
}

/** One connection outside the pool that carries every LISTEN, and comes back when it is lost. */
export function createListener(connection: pg.ClientConfig, log: Logger) {
  const subscriptions: Subscription[] = [];
  let current: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const subscribe = (client: pg.Client, channel: string) =>
    client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);

  async function connect() {
    const client = new pg.Client(connection);
    client.on('error', error =>
      log.warn(`Live updates paused: ${error.message}`),
    );
    client.once('end', () => {
      if (!closed) retry = setTimeout(reconnect, reconnectMs);
    });
    client.on('notification', ({ channel, payload = '' }) => {
      for (const each of subscriptions)
        if (each.channel === channel) each.onMessage(payload);
    });
    try {
      await client.connect();
      for (const { channel } of subscriptions) await subscribe(client, channel);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  function reconnect() {
    current = connect();
    current.then(
      () => subscriptions.forEach(each => each.onResume()),
      err => log.debug({ err }, 'The database is still away'),
    );
  }

  return {
    async listen(
      channel: string,
      onMessage: (payload: string) => void,
      onResume: () => void,
    ) {
      subscriptions.push({ channel, onMessage, onResume });
      current ??= connect();
      await subscribe(await current, channel);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      const client = await current?.catch(() => null);
      await client?.end();
    },
  };
}
