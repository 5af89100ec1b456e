import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './db/database';
import type { Secrets } from './db/secrets';
import type { Tasks } from './db/tasks';
import type { RateLimits } from './http/rateLimits';
import type { Wakeups, Writer } from './store';

/** What routes and tasks have to work with. */
export interface Services {
  config: Config;
  log: Logger;
  database: Database;
  secrets: Secrets;
  tasks: Tasks;
  rateLimits: RateLimits;
  wakeups: Wakeups;
  writer: Writer;
}
