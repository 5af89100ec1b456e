import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The real server, in a process of its own, since it cannot load under this preset. */
export function serverForThisFile() {
  const server = { url: '' };
  let child, exited;

  beforeAll(async () => {
    child = fork(join(__dirname, 'serverProcess.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    exited = once(child, 'exit');
    const [url] = await Promise.race([once(child, 'message'), exited]);
    if (typeof url !== 'string') throw new Error('The server did not start.');
    server.url = url;
  });

  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });

  return server;
}
