import { pino } from 'pino';
import { readConfig } from '../../server/src/config';
import { startServer } from '../../server/src/server';
import { freshDatabase } from './database';

/** The real server on a database of its own. `LOG_LEVEL=debug` shows what it logs. */
export async function startTestServer(
  settings: Record<string, string> = {},
  log = pino({ level: process.env.LOG_LEVEL ?? 'error' }),
) {
  const database = await freshDatabase();
  const env = {
    PORT: '0',
    ALLOW_PRIVATE_GATEWAYS: 'true',
    ...database.env,
    ...settings,
  };
  const config = readConfig(env);
  const server = await startServer(config, log);
  if (!('PUBLIC_URL' in settings)) config.publicUrl = server.url;
  return { ...server, env, close: () => server.close().then(database.dispose) };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** For Jest: one server for the whole file. Each test opens its own shop on it. */
export function serverForThisFile(
  settings?: Record<string, string>,
): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(settings));
  });
  afterAll(() => server.close());
  return server;
}
