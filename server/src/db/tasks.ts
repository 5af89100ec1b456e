import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from './pool';
import { startRunner, type TaskDefinition } from './taskRunner';
import { ensureQueues, startBoss, through, type Queryable } from './taskStore';

export type { TaskDefinition };

const taskChannel = 'pilotlight_tasks';

export const defineTask = <Data extends object, Services = unknown>(
  definition: TaskDefinition<Data, Services>,
) => definition;

export interface QueueOptions {
  startAfterSeconds?: number;
  /** While a task with this key waits for its first try, queueing another does nothing. */
  singletonKey?: string;
}

export interface Tasks {
  /** Starts running these tasks in this process. Call it once, with all of them. */
  work<Services>(
    definitions: readonly TaskDefinition<object, Services>[],
    services: Services,
  ): Promise<void>;
  /** Queues a task in the caller's transaction: it runs only if that commits. */
  queue<Data extends object, Services>(
    sql: Queryable,
    task: TaskDefinition<Data, Services>,
    data: Data,
    options?: QueueOptions,
  ): Promise<void>;
  stop(): Promise<void>;
}

const retryOptions = (task: TaskDefinition<object, unknown>) => ({
  // The runner decides when to give up, so that it can call `onGiveUp` even after a crash.
  retryLimit: 1000,
  retryBackoff: true,
  retryDelay: task.retryDelaySeconds ?? 5,
  expireInSeconds: task.timeoutSeconds ?? 600,
});

export async function startTasks(
  database: Database,
  log: Logger,
): Promise<Tasks> {
  const boss = await database.exclusively(() => startBoss(database.pool, log));
  let names: string[] = [];
  let runner: Awaited<ReturnType<typeof startRunner>> | undefined;

  return {
    async work(definitions, services) {
      names = definitions.map(task => task.name);
      await database.exclusively(() => ensureQueues(boss, names));
      for (const task of definitions) {
        if (!task.cron) continue;
        await boss.schedule(task.name, task.cron, {}, retryOptions(task));
        // A shop's own computer may be off at every time on the schedule.
        await boss.send(
          task.name,
          {},
          { ...retryOptions(task), singletonKey: 'start' },
        );
      }
      runner = await startRunner({
        boss,
        database,
        definitions,
        services,
        log,
      });
      await database.listen(taskChannel, runner.wake, runner.wake);
      runner.wake();
    },

    async queue(
      sql,
      task,
      data,
      { startAfterSeconds, singletonKey = randomUUID() } = {},
    ) {
      // pg-boss would drop it without a word.
      if (!names.includes(task.name))
        throw new Error(`The task ${task.name} is not registered`);
      await boss.send(task.name, data, {
        ...through(sql),
        ...retryOptions(task),
        startAfter: startAfterSeconds,
        singletonKey,
      });
      // Either way the runner looks after the commit: here it has to wait for the one connection.
      if (database.kind === 'embedded') runner?.wake();
      else await sql.query(`NOTIFY ${taskChannel}`, []);
    },

    async stop() {
      await runner?.stop();
      await boss.stop({ graceful: false });
    },
  };
}
