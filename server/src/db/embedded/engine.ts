import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

export interface Engine {
  /** Sends PostgreSQL wire messages and gives the whole reply. */
  exchange(request: Uint8Array): Promise<Uint8Array>;
  stop(): Promise<void>;
  stopped: Promise<void>;
}

interface Caller {
  resolve(reply: Uint8Array): void;
  reject(error: Error): void;
}

export async function startEngine(folder: string): Promise<Engine> {
  const worker = new Worker(new URL('./thread.js', import.meta.url), {
    workerData: folder,
    execArgv: [],
  });
  await once(worker, 'message');

  const callers: Caller[] = [];
  let failure: Error | undefined;
  worker.on('message', reply => callers.shift()?.resolve(reply));
  worker.on('error', error => (failure = error));
  const stopped = new Promise<void>(resolve =>
    worker.once('exit', () => {
      failure ??= new Error('The database is closed');
      resolve();
      for (const caller of callers.splice(0)) caller.reject(failure);
    }),
  );

  return {
    stopped,
    exchange: request =>
      new Promise((resolve, reject) => {
        if (failure) return reject(failure);
        callers.push({ resolve, reject });
        // A Buffer is often a view of a larger one, all of which would be copied across.
        const bytes = new Uint8Array(request);
        worker.postMessage(bytes, [bytes.buffer]);
      }),
    stop() {
      worker.postMessage('close');
      return stopped;
    },
  };
}
