import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Tour } from '../../support/tour';

/** The real server, in a process of its own, since it cannot load under this preset. */
export function serverForThisFile() {
  let child, exited;

  const nextMessage = () =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      exited.then(() => Promise.reject(new Error('The server has stopped.'))),
    ]);

  const server = {
    url: '',
    /** Opens a shop with a row of every entity. */
    planTour(): Promise<Tour> {
      child.send('planTour');
      return nextMessage();
    },
  };

  beforeAll(async () => {
    child = fork(join(__dirname, 'serverProcess.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    exited = once(child, 'exit');
    server.url = await nextMessage();
  });

  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });

  return server;
}
