import { pino, type Logger } from 'pino';
import { authenticate } from './auth';
import { backupShelf, startBackups } from './backups';
import type { Config } from './config';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { loadSecrets } from './db/secrets';
import { startTasks } from './db/tasks';
import { features } from './features';
import { createApp } from './http/app';
import { health } from './http/health';
import { listen } from './http/listen';
import { RateLimits } from './http/rateLimits';
import { withoutDetails } from './log';
import { withDescription } from './openapi';
import type { Services } from './services';
import { Wakeups, Writer } from './store';

export const routes = withDescription([
  health,
  ...features.flatMap(feature => feature.routes ?? []),
]);

export interface RunningServer {
  url: string;
  services: Services;
  close(): Promise<void>;
}

async function assembleServices(
  config: Config,
  log: Logger,
  database: Database,
): Promise<Services> {
  const secrets = await loadSecrets(database);
  const wakeups = new Wakeups(database, log);
  await wakeups.listen();
  const services: Services = {
    config,
    log,
    database,
    secrets,
    wakeups,
    tasks: await startTasks(database, log),
    rateLimits: new RateLimits(database, secrets),
    writer: new Writer(database, wakeups, async (sql, shopId, changes) => {
      for (const feature of features)
        await feature.afterWrite?.({ sql, shopId, changes, services });
    }),
  };
  return services;
}

export async function startServer(
  config: Config,
  output: Logger = pino({ level: config.logLevel }),
): Promise<RunningServer> {
  const log = withoutDetails(output);
  const database = await openDatabase(config, log);
  const cleanUps = [() => database.close()];
  const close = async () => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    const backUp = () =>
      backupShelf(config.dataDir).add(database, 'before-upgrade');
    await migrate(
      database,
      log,
      database.kind === 'embedded' ? backUp : undefined,
    );
    cleanUps.push(startBackups(database, config, log).stop);
    const services = await assembleServices(config, log, database);
    cleanUps.push(() => services.tasks.stop());
    await services.tasks.work(
      features.flatMap(feature => feature.tasks ?? []),
      services,
    );

    const server = await listen(
      createApp(services, routes, authenticate),
      config,
    );
    cleanUps.push(() => {
      services.wakeups.close();
      return server.close();
    });
    return { url: server.url, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
