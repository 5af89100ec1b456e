import { Duplex } from 'node:stream';
import type { Logger } from 'pino';
import { createPool, drain } from '../pool';
import { startEngine, type Engine } from './engine';

const terminateMessage = 'X'.charCodeAt(0);

/** What pg takes for a socket. No port is opened, so no other program can connect. */
class EngineSocket extends Duplex {
  private engine: Engine | undefined;

  constructor(private readonly starting: Promise<Engine>) {
    super();
  }

  connect() {
    this.starting.then(
      engine => {
        this.engine = engine;
        this.emit('connect');
      },
      error => this.destroy(error),
    );
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  override _read() {}

  // pg corks the socket around a query's messages. Being done at once keeps each query in a write of its own.
  override _writev(writes: { chunk: Buffer }[], done: () => void) {
    const request = Buffer.concat(writes.map(({ chunk }) => chunk));
    if (request[0] !== terminateMessage) {
      this.engine?.exchange(request).then(
        reply => this.push(reply),
        error => this.destroy(error),
      );
    }
    done();
  }

  override _final(done: () => void) {
    this.push(null);
    done();
  }
}

/** A pg pool of one over the database in `folder`. An engine that crashes is started again. */
export async function connect(folder: string, log: Logger) {
  let running: Promise<Engine> | undefined;
  const forget = () => (running = undefined);

  function engine() {
    if (!running) {
      running = startEngine(folder);
      running.then(({ stopped }) => stopped.then(forget), forget);
    }
    return running;
  }

  await engine();
  const pool = createPool(
    {
      stream: () => new EngineSocket(engine()),
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      // Turns asking for a second connection while holding the first into an error, not a hang.
      connectionTimeoutMillis: 90_000,
    },
    log,
  );

  return {
    pool,
    async close() {
      await drain(pool);
      await (await running)?.stop();
    },
  };
}
