import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

export interface Queryable {
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
}

/** Makes pg-boss run a call on our pool, or inside one of our transactions. */
export const through = (sql: Queryable) => ({
  db: {
    executeSql: (text: string, values: unknown[]) => sql.query(text, values),
  },
});

/** Starts pg-boss, which installs or upgrades its own schema. Call it inside `exclusively`. */
export function startBoss(
  sql: Queryable,
  log: Logger,
  options?: PgBoss.ConstructorOptions,
) {
  const boss = new PgBoss({
    ...through(sql),
    // After its usual 14 days a waiting task would vanish, as when the server was off for a holiday.
    retentionDays: 36_500,
    archiveCompletedAfterSeconds: 120,
    deleteAfterMinutes: 5,
    cronWorkerIntervalSeconds: 30,
    ...options,
  });
  boss.on('error', err =>
    log.warn({ err }, 'The task queue could not be kept up'),
  );
  return boss.start();
}

export async function ensureQueues(boss: PgBoss, names: string[]) {
  const existing = new Set((await boss.getQueues()).map(queue => queue.name));
  for (const name of names) {
    // Under this policy only one task with a given key can be waiting.
    if (!existing.has(name))
      await boss.createQueue(name, { name, policy: 'short' });
  }
}
