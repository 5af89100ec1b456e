import { setTimeout as delay } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { startLoop } from './loop';
import type { Database } from './pool';

/** Background work. After a crash a task runs again, so running twice must do no harm. */
export interface TaskDefinition<Data extends object, Services> {
  name: string;
  run(data: Data, services: Services): Promise<unknown>;
  /** Tries after the first, each about twice as late as the last. Five unless given. */
  retryLimit?: number;
  /** The wait before the first retry. Five seconds unless given. */
  retryDelaySeconds?: number;
  /** When a try is taken to have died with its process. Ten minutes unless given. */
  timeoutSeconds?: number;
  /** Also run at every start and on this schedule, in UTC, with `{}` as the data. */
  cron?: string;
  onGiveUp?(data: Data, services: Services, error: unknown): Promise<unknown>;
}

const idleMs = 30_000;
const atOncePerTask = 4;
const stopGraceMs = 10_000;

const nextDue = `
  SELECT name, ceil(extract(epoch FROM min(start_after) - now()) * 1000) AS "waitMs"
  FROM pgboss.job WHERE state < 'active' GROUP BY name`;

interface Options<Services> {
  boss: PgBoss;
  database: Database;
  definitions: readonly TaskDefinition<object, Services>[];
  services: Services;
  log: Logger;
}

/**
 * Stands in for pg-boss's `work`, which polls once per queue, and whose unawaited bookkeeping
 * ends the process if the database is away when a task finishes.
 */
export async function startRunner<Services>({
  boss,
  database,
  definitions,
  services,
  log,
}: Options<Services>) {
  type Task = TaskDefinition<object, Services>;
  type Job = PgBoss.JobWithMetadata<object>;
  const active = new Map<Job, Promise<void>>();

  async function attempt(task: Task, { data, retryCount }: Job) {
    const retriesLeft = (task.retryLimit ?? 5) - retryCount;
    try {
      if (retriesLeft < 0) throw new Error('The last try was interrupted');
      await task.run(data, services);
    } catch (err) {
      if (retriesLeft > 0) throw err;
      log.error({ err, task: task.name }, 'Gave up on a task');
      await task.onGiveUp?.(data, services, err);
    }
  }

  function begin(task: Task, job: Job) {
    const finished = attempt(task, job)
      .then(
        () => boss.deleteJob(task.name, job.id),
        err => {
          log.warn({ err, task: task.name }, 'A task will be tried again');
          return boss.fail(task.name, job.id);
        },
      )
      .catch(err =>
        log.warn({ err, task: task.name }, 'Could not record how a task ended'),
      )
      .finally(() => {
        active.delete(job);
        loop.wake();
      });
    active.set(job, finished);
  }

  async function beginDue() {
    const { rows } = await database.pool.query<{
      name: string;
      waitMs: number;
    }>(nextDue);
    let nextMs = idleMs;
    for (const { name, waitMs } of rows) {
      const task = definitions.find(each => each.name === name);
      const batchSize =
        atOncePerTask -
        [...active.keys()].filter(job => job.name === name).length;
      if (!task || !batchSize) continue;
      nextMs = Math.min(nextMs, Math.max(waitMs, 250));
      if (waitMs > 0) continue;
      const jobs = await boss.fetch<object>(name, {
        batchSize,
        includeMetadata: true,
      });
      for (const job of jobs) begin(task, job);
    }
    return nextMs;
  }

  if (database.kind === 'embedded') {
    // No other process can be running these, so they died with the last one.
    const { rows } = await database.pool.query<{ name: string; id: string }>(
      `SELECT name, id FROM pgboss.job WHERE state = 'active' AND name = ANY($1)`,
      [definitions.map(task => task.name)],
    );
    for (const { name, id } of rows) await boss.fail(name, id);
  }
  const loop = startLoop('Looking for tasks', idleMs, log, beginDue);

  return {
    wake: loop.wake,
    async stop() {
      await loop.stop();
      await Promise.race([
        Promise.all(active.values()),
        delay(stopGraceMs, null, { ref: false }),
      ]);
      // Hand back what is unfinished, so that it need not wait for its time-out.
      await Promise.allSettled(
        [...active.keys()].map(job => boss.fail(job.name, job.id)),
      );
    },
  };
}
