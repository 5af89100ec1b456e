import type { RowChange } from '@pilotlight/domain';
import type { TaskDefinition } from './db/tasks';
import type { Sql } from './db/transaction';
import type { Route } from './http/route';
import type { Services } from './services';

export interface Written {
  /** The write's own transaction, outside row security: name the shop in every query. */
  sql: Sql;
  shopId: string;
  changes: readonly RowChange[];
  services: Services;
}

export interface ServerFeature {
  routes?: readonly Route[];
  tasks?: readonly TaskDefinition<object, Services>[];
  /** Follows every write while the shop is still locked, typically to queue a task. */
  afterWrite?(written: Written): Promise<void>;
}
